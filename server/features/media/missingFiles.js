import pLimit from 'p-limit';

const CONCURRENCY = 8;
const STARTUP_SAMPLE_SIZE = 100;
// No file has this key.
const PROBE_KEY = 'public/probe.txt';

/**
 * Checks the files of up to `maxItemCount` media items. Rejects when the store cannot be read, also if there is no item.
 *
 * @param {import('../../platform/storage/fileStore.js').FileStore} mediaStore
 * @returns {Promise<{itemCount: number, incompleteItems: {id: string, accountId: string, name: string, missingKeys: string[]}[]}>}
 */
export async function checkMediaFiles(executor, mediaStore, {maxItemCount = null} = {}) {
    const readItems = (ids) =>
        executor.queryRows(
            `SELECT id, account_id AS "accountId", name,
                    ARRAY(SELECT key FROM renditions WHERE media_id = media.id ORDER BY version, kind) AS keys
             FROM media WHERE $1::uuid[] IS NULL OR id = ANY($1) ORDER BY id LIMIT $2`,
            [ids, maxItemCount],
        );

    async function checkItem({keys, ...item}) {
        const metadata = await Promise.all(keys.map(mediaStore.readMetadata));

        return {...item, missingKeys: keys.filter((_, index) => metadata[index] === null)};
    }

    async function selectIncompleteItems(items) {
        const runLimited = pLimit(CONCURRENCY);
        const results = await Promise.all(items.map((item) => runLimited(checkItem, item))).finally(runLimited.clearQueue);

        return results.filter(({missingKeys}) => missingKeys.length > 0);
    }

    await mediaStore.readMetadata(PROBE_KEY);

    const items = await readItems(null);
    const candidateIds = (await selectIncompleteItems(items)).map(({id}) => id);

    // The second pass excludes items that a running server deleted or replaced during the first.
    return {itemCount: items.length, incompleteItems: await selectIncompleteItems(await readItems(candidateIds))};
}

/** Logs an error when a sample of the media items lacks files, as it does on a volume that is not mounted. Never rejects. */
export async function logMissingMedia({database, logger, mediaStore}) {
    try {
        const {itemCount, incompleteItems} = await checkMediaFiles(database, mediaStore, {maxItemCount: STARTUP_SAMPLE_SIZE});

        if (incompleteItems.length > 0) {
            logger.error(
                `Files of ${incompleteItems.length} of ${itemCount} sampled media items are missing from ${mediaStore.location}. ` +
                    'Check that setting and the storage behind it; "npm run admin -- check-media" lists the items.',
            );
        }
    } catch (error) {
        logger.error({err: error}, `Could not check ${mediaStore.location}`);
    }
}
