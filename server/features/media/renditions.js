/**
 * One file of a media item.
 *
 * @typedef {object} Rendition
 * @property {'original' | 'primary' | 'thumbnail' | 'landscape_snapshot' | 'portrait_snapshot'} kind `primary` is the item's `url`.
 * @property {string} key
 * @property {number} sizeBytes
 * @property {number} [width] Of the stored pixels. Absent for an original.
 * @property {number} [height]
 * @property {number} [page=1]
 * @property {number} [bakedRotation=0] Clockwise degrees from the item's upright picture to the stored pixels.
 */

// Players and apps keep loading a superseded URL until they receive the new one.
const SUPERSEDED_FILE_DELAY_MS = 10_000;

/** Maps each kind to the key of the current version's first page, or is null. Triggers copy it from `renditions`. */
export const KEYS_BY_KIND_COLUMN = 'media.keys_by_kind';

/** @param {Rendition[]} renditions Files that were written in `files.runWithFiles`. */
async function insertRenditions({transaction, context}, {mediaId, version}, renditions) {
    await transaction.query(
        `INSERT INTO renditions (media_id, version, key, kind, page, width, height, baked_rotation, size_bytes)
         SELECT $1, $2, key, kind, coalesce(page, 1), width, height, coalesce("bakedRotation", 0), "sizeBytes"
         FROM json_to_recordset($3)
             AS files(key text, kind text, page integer, width integer, height integer, "bakedRotation" integer, "sizeBytes" bigint)`,
        [mediaId, version, JSON.stringify(renditions)],
    );
    await context.files.retainFiles(
        transaction,
        renditions.map(({key}) => key),
    );
}

async function deleteRenditions({transaction, context}, {condition, values, delayMs}) {
    const rows = await transaction.queryRows(`DELETE FROM renditions WHERE ${condition} RETURNING key`, values);

    await context.files.releaseFiles(
        transaction,
        rows.map(({key}) => key),
        {delayMs},
    );
}

/** Stores the StoredFile `original` as the input of the next version of the item `row`. */
export function insertPendingOriginal(command, row, original) {
    return insertRenditions(command, {mediaId: row.id, version: row.version + 1}, [{...original, kind: 'original'}]);
}

export function deletePendingOriginal(command, row) {
    return deleteRenditions(command, {condition: 'media_id = $1 AND version > $2', values: [row.id, row.version]});
}

/**
 * Replaces the files of the item `row` with `renditions`. It keeps its original unless another one is pending. Resolves to the `version`
 * that `command` must store in the item.
 */
export async function storeNextVersion(command, row, renditions) {
    const version = row.version + 1;

    await command.transaction.query(
        `UPDATE renditions SET version = $3 WHERE media_id = $1 AND version = $2 AND kind = 'original'
             AND NOT EXISTS (SELECT FROM renditions WHERE media_id = $1 AND version = $3)`,
        [row.id, row.version, version],
    );
    await insertRenditions(command, {mediaId: row.id, version}, renditions);
    await deleteRenditions(command, {
        condition: 'media_id = $1 AND version = $2',
        values: [row.id, row.version],
        delayMs: SUPERSEDED_FILE_DELAY_MS,
    });

    return version;
}

export function deleteMediaRenditions(command, mediaIds) {
    return deleteRenditions(command, {condition: 'media_id = ANY($1)', values: [mediaIds]});
}
