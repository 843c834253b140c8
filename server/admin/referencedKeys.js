/**
 * Resolves to the key of every file that a record refers to. It looks up the columns, because a backup also reads a database that has not
 * been migrated, in which `media` holds the keys.
 */
export async function listReferencedKeys(executor) {
    const queries = await executor.queryRows(
        `SELECT format('SELECT %1$I AS key FROM %2$I WHERE %1$I IS NOT NULL', column_name, table_name) AS text
         FROM information_schema.columns
         WHERE table_schema = current_schema() AND table_name IN ('media', 'players', 'renditions', 'retained_media', 'upload_parts')
           AND column_name ~ '(^|_)key$'`,
    );

    return (await executor.queryRows(queries.map(({text}) => text).join(' UNION '))).map(({key}) => key);
}
