import {MS_PER_DAY} from '@vitrina/contract';
import {encodeJpegCopies, THUMBNAIL_SIZE} from '../media/conversion/images/imageRendering.js';

/** @typedef {{fileRevision: number, nextFileRevision: number, replacedAt: Date}} ReplacedVersion */

const SMALL_PICTURE_SIZE = 168;
// A deletion can be undone for 7 days.
const DELETED_PICTURE_RETENTION_MS = 7 * MS_PER_DAY;

/** Resolves to no picture for a damaged thumbnail, since replacing the file is the remedy for that. */
async function copyThumbnail({logger}, mediaId, thumbnail) {
    try {
        return thumbnail ? await encodeJpegCopies(thumbnail, [THUMBNAIL_SIZE, SMALL_PICTURE_SIZE]) : [];
    } catch (error) {
        logger.warn({err: error, mediaId}, 'Could not copy the replaced thumbnail');

        return [];
    }
}

/** Stores each version that `command` has replaced, with its picture. */
export async function storeReplacedVersions({transaction, accountId, context, now, listChanges}) {
    for (const {ids, before, after} of listChanges('fileVersions')) {
        const [picture, smallPicture] = await copyThumbnail(context, ids[0], before.thumbnail);

        await transaction.query(
            `INSERT INTO replaced_versions (media_id, file_revision, next_file_revision, account_id, replaced_at, picture, small_picture)
             VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
            [ids[0], before.fileRevision, after.fileRevision, accountId, now, picture, smallPicture],
        );
    }
}

/** @returns {Promise<Map<string, ReplacedVersion[]>>} Oldest first, for those of `mediaIds` that have any. */
export async function readReplacedVersions(executor, mediaIds) {
    const rows = await executor.queryRows(
        `SELECT media_id AS "mediaId", file_revision AS "fileRevision", next_file_revision AS "nextFileRevision", replaced_at AS "replacedAt"
         FROM replaced_versions WHERE media_id = ANY($1) ORDER BY file_revision`,
        [mediaIds],
    );
    const versionsByMediaId = new Map(rows.map(({mediaId}) => [mediaId, []]));

    rows.forEach(({mediaId, ...version}) => versionsByMediaId.get(mediaId).push(version));

    return versionsByMediaId;
}

/** Resolves to a Map from each of `fileRevisions` to its `{picture, smallPicture}`. A deleted item has none. */
export async function readVersionPictures(executor, mediaId, fileRevisions) {
    const rows = await executor.queryRows(
        `SELECT file_revision, picture, small_picture AS "smallPicture" FROM replaced_versions
         WHERE media_id = $1 AND file_revision = ANY($2) AND picture IS NOT NULL AND EXISTS (SELECT FROM media WHERE id = $1)`,
        [mediaId, fileRevisions],
    );

    return new Map(rows.map((row) => [row.file_revision, row]));
}

/**
 * Returns the version of a play: the one that its player names, or otherwise the one that was current at `startedAt`.
 *
 * @param {ReplacedVersion[]} [replacedVersions]
 */
export function resolveFileRevision({fileRevision, startedAt}, replacedVersions) {
    if (!replacedVersions) {
        return 0;
    }

    if (replacedVersions.some((version) => version.fileRevision === fileRevision || version.nextFileRevision === fileRevision)) {
        return fileRevision;
    }

    return (
        replacedVersions.find(({replacedAt}) => replacedAt > Date.parse(startedAt))?.fileRevision ??
        replacedVersions.at(-1).nextFileRevision
    );
}

/** Erases the pictures of deleted items, and of versions that were replaced before `cutoff`. */
export function deleteExpiredVersionPictures(executor, {now, cutoff}) {
    return executor.query(
        `UPDATE replaced_versions SET picture = NULL, small_picture = NULL
         WHERE picture IS NOT NULL AND (replaced_at < $1 OR EXISTS (SELECT FROM tombstones WHERE id = media_id AND deleted_at < $2))`,
        [cutoff, new Date(now - DELETED_PICTURE_RETENTION_MS)],
    );
}
