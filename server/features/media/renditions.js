import {getMediaType} from '@vitrina/contract';
import {retainMedia} from './retainedMedia.js';

/**
 * One file of a media item.
 *
 * @typedef {object} Rendition
 * @property {string} kind `original`; `primary`, the item's `url`; `variant`, made on demand; `superseded`, a former `url`; `thumbnail`;
 *     `frame`, the first of a video; `backdrop`; `landscape_snapshot` or `portrait_snapshot`; `unedited` and `frame_strip`, for the editors.
 * @property {string} key
 * @property {number} sizeBytes
 * @property {number} [width] Of the stored pixels. Absent for an original.
 * @property {number} [height]
 * @property {number} [page=1]
 * @property {number} [bakedRotation=0] Clockwise degrees from the item's upright picture to the stored pixels.
 */

/**
 * How a media type makes the files that screens need. `context.renditionRenderers` has one for each such type.
 *
 * @typedef {object} RenditionRenderer
 * @property {(input: RenderInput) => Promise<Rendition[]>} renderRendition Resolves to one `variant` rendition, or to none.
 * @property {(input: RenderInput) => Promise<Rendition[]>} [upgradePrimary]
 *     For a primary whose width is not recorded. Resolves to that primary with its size, or to a new one, and to any missing files.
 *
 * @typedef {object} RenderInput
 * @property {object} row Of `media`.
 * @property {Rendition} primary Of the page to render.
 * @property {?string} originalKey
 * @property {?import('@vitrina/contract').RenditionFormat} format Null for upgradePrimary.
 * @property {AbortSignal} signal
 * @property {import('../../platform/storage/fileStore.js').FileStore['withLocalFile']} withLocalFile
 * @property {import('./conversion/renditionWriter.js').RenditionWriter} writeRenditions
 */

// Players and apps keep loading a superseded URL until they receive the new one.
const SUPERSEDED_FILE_DELAY_MS = 10_000;

/** Maps each kind to the key of the current version's first page, or is null. Triggers copy it from `renditions`. */
export const KEYS_BY_KIND_COLUMN = 'media.keys_by_kind';

/** The `primary` and `variant` Renditions of every page of a `media` row. */
export const PLAYABLE_RENDITIONS_COLUMN = `(
    SELECT coalesce(json_agg(files ORDER BY page, kind, width, "bakedRotation"), '[]') FROM (
        SELECT key, kind, page, width, height, baked_rotation AS "bakedRotation", size_bytes AS "sizeBytes" FROM renditions
        WHERE renditions.media_id = media.id AND version = media.version AND kind IN ('primary', 'variant')
    ) AS files
) AS renditions`;

/** Returns the size from which the renditions of a page are computed: a video's original, and otherwise the page's `primary`. */
export function getSourceSize(row, primary) {
    const {width, height} = getMediaType(row).hasOwnDuration || !primary.width ? row : primary;

    return {width, height};
}

/** @param {Rendition[]} renditions Files that were written in `files.runWithFiles`. */
export async function insertRenditions({transaction, context}, {mediaId, version}, renditions) {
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

/** Resolves to the key of the item's original, followed by that of a pending one. */
export async function listOriginalKeys(executor, mediaId) {
    const rows = await executor.queryRows("SELECT key FROM renditions WHERE media_id = $1 AND kind = 'original' ORDER BY version", [
        mediaId,
    ]);

    return rows.map(({key}) => key);
}

/** Stores the StoredFile `original` as the input of the next version of the item `row`. */
export function insertPendingOriginal(command, row, original) {
    return insertRenditions(command, {mediaId: row.id, version: row.version + 1}, [{...original, kind: 'original'}]);
}

export function deleteOriginals(command, row) {
    return deleteRenditions(command, {condition: "media_id = $1 AND kind = 'original'", values: [row.id]});
}

export function deletePendingOriginal(command, row) {
    return deleteRenditions(command, {condition: 'media_id = $1 AND version > $2', values: [row.id, row.version]});
}

/**
 * Replaces the files of the item `row` with `renditions`. It keeps its original, which a pending one sends to `retained_media`. Resolves to the `version`
 * that `command` must store in the item.
 */
export async function storeNextVersion(command, row, renditions) {
    const version = row.version + 1;

    if (!row.page_url && (await listOriginalKeys(command.transaction, row.id)).length > 1) {
        await retainMedia(command, [row.id], {isDeleted: false});
    }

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

/** Stores the result of upgradePrimary in the item's current version, and sends no config. A replaced primary keeps its URL. */
export async function storeUpgradedRenditions(command, row, {renditions, backdropColor}) {
    const {transaction} = command;
    const formerKey = row.keys_by_kind.primary;
    const retained = renditions.find(({key}) => key === formerKey);
    const {kind = 'superseded', width, height, sizeBytes} = retained ?? {};

    await transaction.query('UPDATE renditions SET (kind, width, height, size_bytes) = ($2, $3, $4, $5) WHERE key = $1', [
        formerKey,
        kind,
        width,
        height,
        sizeBytes,
    ]);
    await insertRenditions(
        command,
        {mediaId: row.id, version: row.version},
        renditions.filter((rendition) => rendition !== retained),
    );
    await transaction.query('UPDATE media SET revision = revision + 1, backdrop_color = $2 WHERE id = $1', [row.id, backdropColor]);
    command.recordChange({resource: 'media', ids: [row.id]});
}

export function deleteRenditionsByKey(command, keys) {
    return deleteRenditions(command, {condition: 'key = ANY($1)', values: [keys]});
}

export function deleteMediaRenditions(command, mediaIds) {
    return deleteRenditions(command, {condition: 'media_id = ANY($1)', values: [mediaIds]});
}
