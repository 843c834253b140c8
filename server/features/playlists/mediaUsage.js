import {getItemDurationRange, isFailedFile, removeOverrideMedia} from '@vitrina/contract';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {readScreenBatches, writeScreenBatches} from '../screens/screenBatches.js';
import {CONFIG_PLAYLIST_IDS, formatOverrideHasMediaSql, publishScreenConfigs} from '../screens/screenConfigs.js';
import {markPlaylistsUpdated} from './playlistRecords.js';

/** Resolves to `[{id, name}]`, ordered by name. */
export function listPlaylistsUsingMedia(executor, {accountId, mediaIds}) {
    return executor.queryRows(
        `SELECT id, name FROM playlists
         WHERE account_id = $1 AND id IN (SELECT playlist_id FROM playlist_items WHERE media_id = ANY($2))
         ORDER BY name, id`,
        [accountId, mediaIds],
    );
}

/** Sends a new config to the screens that have one of `playlistIds`, or one of `mediaIds` in their override. */
async function updateScreensUsingMedia(transaction, {accountId, now}, {mediaIds, playlistIds, isRemoved}) {
    const batches = await readScreenBatches(transaction, accountId, {
        // Without playlists, the planner reduces this to an index lookup.
        condition: `${formatOverrideHasMediaSql('$2')} OR (cardinality($3::uuid[]) > 0 AND ${CONFIG_PLAYLIST_IDS} && $3)`,
        values: [mediaIds, playlistIds],
    });
    const updates = batches.map(({ids, screen}) => ({
        ids,
        screen,
        nextScreen: isRemoved ? removeOverrideMedia(screen, mediaIds) : screen,
        isContentChanged: true,
    }));

    await publishScreenConfigs(transaction, {accountId, screenConfigs: await writeScreenBatches(transaction, {accountId, now}, updates)});
}

async function listUsingPlaylistIds(executor, {accountId, mediaIds}) {
    return (await listPlaylistsUsingMedia(executor, {accountId, mediaIds})).map(({id}) => id);
}

/** Call it in the account transaction that makes isFailedFile true for the item. Playlists keep it, and show it as failed. */
export function removeFailedFileFromOverrides(transaction, {accountId, mediaId, now}) {
    return updateScreensUsingMedia(transaction, {accountId, now}, {mediaIds: [mediaId], playlistIds: [], isRemoved: true});
}

/** Removes media items from every playlist and override. Call it in the account transaction that deletes them, before the DELETE. */
export async function removeMediaUsage(transaction, {accountId, mediaIds, now}) {
    const playlistIds = await listUsingPlaylistIds(transaction, {accountId, mediaIds});

    await updateScreensUsingMedia(transaction, {accountId, now}, {mediaIds, playlistIds, isRemoved: true});

    if (playlistIds.length > 0) {
        await transaction.query('DELETE FROM playlist_items WHERE media_id = ANY($1)', [mediaIds]);
        await transaction.query(
            `UPDATE playlist_items AS items SET position = ranked.item_index
             FROM (SELECT playlist_id, position, row_number() OVER (PARTITION BY playlist_id ORDER BY position) - 1 AS item_index
                   FROM playlist_items WHERE playlist_id = ANY($1)) AS ranked
             WHERE (items.playlist_id, items.position) = (ranked.playlist_id, ranked.position) AND items.position <> ranked.item_index`,
            [playlistIds],
        );
        await markPlaylistsUpdated(transaction, {accountId, playlistIds, now});
    }
}

/**
 * A picture gets the duration that was last set for a picture. A video plays in full, unless an earlier video of the item was trimmed.
 * Leaves `updatedAt` as it is, so that a video that finishes processing causes no conflict for an operator who is editing.
 */
async function adjustItemDurations(transaction, {accountId, media, previousMedia}) {
    const playlists = await transaction.queryRows(
        `WITH retained AS (
             SELECT playlist_id, position,
                    CASE WHEN $2 THEN still_duration_sec ELSE duration_sec END AS still_sec,
                    CASE WHEN $2 AND NOT is_duration_pending AND duration_sec < $3 THEN duration_sec ELSE trimmed_duration_sec END AS trimmed_sec
             FROM playlist_items WHERE media_id = $1
         ), adjusted_items AS (
             UPDATE playlist_items AS items
             SET duration_sec = least(CASE WHEN $4 THEN trimmed_sec ELSE coalesce(still_sec, trimmed_sec, duration_sec) END, $5),
                 still_duration_sec = still_sec, trimmed_duration_sec = trimmed_sec, is_duration_pending = false
             FROM retained WHERE (items.playlist_id, items.position) = (retained.playlist_id, retained.position)
             RETURNING items.playlist_id
         )
         UPDATE playlists SET revision = revision + 1 WHERE id IN (SELECT playlist_id FROM adjusted_items) RETURNING id`,
        [
            media.id,
            previousMedia.type === 'video',
            getItemDurationRange(previousMedia).maxSec,
            media.type === 'video',
            getItemDurationRange(media).maxSec,
        ],
    );

    await publishRecordChanges(transaction, {accountId, collection: 'playlists', ids: playlists.map(({id}) => id)});
}

/**
 * Updates the playlists and screens that use a media item. Call it in the account transaction that made the item ready or changed its
 * files, after the UPDATE. `previousMedia` is the item's `{type, durationSec}` before it.
 */
export async function propagateMediaChange(transaction, {accountId, mediaId, now, previousMedia}) {
    const media = await transaction.queryRow(
        `SELECT id, type, duration_sec AS "durationSec",
                EXISTS (SELECT FROM playlist_items WHERE media_id = $2)
                    OR EXISTS (SELECT FROM screens WHERE account_id = $1 AND ${formatOverrideHasMediaSql('ARRAY[$2::uuid]')}) AS "isUsed"
         FROM media WHERE account_id = $1 AND id = $2`,
        [accountId, mediaId],
    );

    if (media.isUsed) {
        if (media.type === 'video' || previousMedia.type === 'video') {
            await adjustItemDurations(transaction, {accountId, media, previousMedia});
        }

        const playlistIds = await listUsingPlaylistIds(transaction, {accountId, mediaIds: [mediaId]});

        await updateScreensUsingMedia(transaction, {accountId, now}, {mediaIds: [mediaId], playlistIds});
    }
}

export async function reactToMediaChanges({transaction, accountId, now, listChanges}) {
    const changes = listChanges('media').filter(({before}) => before);
    const deletedIds = changes.filter(({after}) => !after).flatMap(({ids}) => ids);

    if (deletedIds.length > 0) {
        await removeMediaUsage(transaction, {accountId, mediaIds: deletedIds, now});
    }

    for (const {ids, before, after, affectsPlayers} of changes.filter((change) => change.after)) {
        if (affectsPlayers) {
            await propagateMediaChange(transaction, {accountId, mediaId: ids[0], now, previousMedia: before});
        }

        if (isFailedFile(after) && !isFailedFile(before)) {
            await removeFailedFileFromOverrides(transaction, {accountId, mediaId: ids[0], now});
        }
    }
}
