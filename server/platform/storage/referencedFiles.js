import pLimit from 'p-limit';

const CONCURRENCY = 8;
const STARTUP_SAMPLE_SIZE = 100;

/**
 * A FROM item whose `keys` are those of the current row of `table`: the values of its columns named `*_key`. It names no column, so it also
 * works on a database that has not been migrated yet.
 */
function createKeysSql(table) {
    return `LATERAL (SELECT ARRAY(SELECT value FROM json_each_text(to_json(${table})) WHERE key ~ '_key$' AND value IS NOT NULL) AS keys) AS files`;
}

/** Resolves to the key of every file that a record refers to. */
export async function listReferencedKeys(executor) {
    const queries = ['media', 'players'].map((table) => `SELECT unnest(keys) AS key FROM ${table}, ${createKeysSql(table)}`);

    return (await executor.queryRows(queries.join(' UNION '))).map(({key}) => key);
}

/**
 * Checks the files of up to `maxItemCount` media items.
 *
 * @param {import('./fileStore.js').FileStore} mediaStore
 * @returns {Promise<{itemCount: number, incompleteItems: {id: string, accountId: string, name: string, missingKeys: string[]}[]}>}
 */
export async function checkMediaFiles(executor, mediaStore, {maxItemCount = null} = {}) {
    const readItems = (ids) =>
        executor.queryRows(
            `SELECT id, account_id AS "accountId", name, keys FROM media, ${createKeysSql('media')}
             WHERE $1::uuid[] IS NULL OR id = ANY($1) ORDER BY id LIMIT $2`,
            [ids, maxItemCount],
        );

    async function checkItem({keys, ...item}) {
        const sizes = await Promise.all(keys.map(mediaStore.readFileSize));

        return {...item, missingKeys: keys.filter((_, index) => sizes[index] === null)};
    }

    async function selectIncompleteItems(items) {
        const runLimited = pLimit(CONCURRENCY);
        const results = await Promise.all(items.map((item) => runLimited(checkItem, item)));

        return results.filter(({missingKeys}) => missingKeys.length > 0);
    }

    const items = await readItems(null);
    const candidateIds = (await selectIncompleteItems(items)).map(({id}) => id);

    // The second pass excludes items that a running server deleted or replaced during the first.
    return {itemCount: items.length, incompleteItems: await selectIncompleteItems(await readItems(candidateIds))};
}

/** Logs an error when a sample of the media items lacks files, as it does on a volume that is not mounted. Never rejects. */
export async function logMissingMedia({config, database, logger}, mediaStore) {
    try {
        const {itemCount, incompleteItems} = await checkMediaFiles(database, mediaStore, {maxItemCount: STARTUP_SAMPLE_SIZE});

        if (incompleteItems.length > 0) {
            logger.error(
                `Files of ${incompleteItems.length} of ${itemCount} sampled media items are missing from MEDIA_DIRECTORY ` +
                    `(${config.mediaDirectory}). Check the setting and its volume; "npm run admin -- check-media" lists the items.`,
            );
        }
    } catch (error) {
        logger.error({err: error}, `Could not check MEDIA_DIRECTORY (${config.mediaDirectory})`);
    }
}
