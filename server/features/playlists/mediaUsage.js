import {getItemDurationRange, getMediaType, getPageCount, isDurationPending, resolveLinkedFile} from '@vitrina/contract';
import {updateAssignedScreens} from './assignments.js';
import {markPlaylistsUpdated} from './playlistRecords.js';

/** Each playlist's Change has its `removedItems`, with their former positions. */
async function removeItems(command, mediaIds) {
    const playlists = await command.transaction.queryRows(
        `WITH removed AS (
             DELETE FROM playlist_items WHERE media_id = ANY($1)
             RETURNING playlist_id, json_build_object(
                 'id', id, 'mediaId', media_id, 'position', position, 'durationSec', duration_sec, 'isDurationPending', is_duration_pending,
                 'schedule', schedule
             ) AS item
         )
         SELECT playlist_id AS id, json_agg(item) AS "removedItems" FROM removed GROUP BY playlist_id`,
        [mediaIds],
    );
    const playlistIds = playlists.map(({id}) => id);

    await command.transaction.query(
        `UPDATE playlist_items AS items SET position = ranked.item_index
         FROM (SELECT playlist_id, position, row_number() OVER (PARTITION BY playlist_id ORDER BY position) - 1 AS item_index
               FROM playlist_items WHERE playlist_id = ANY($1)) AS ranked
         WHERE (items.playlist_id, items.position) = (ranked.playlist_id, ranked.position) AND items.position <> ranked.item_index`,
        [playlistIds],
    );
    await markPlaylistsUpdated(command, playlistIds);

    for (const {id, removedItems} of playlists) {
        command.recordChange({resource: 'playlists', ids: [id], before: {removedItems: []}, after: {removedItems}, affectsPlayers: true});
    }
}

/**
 * A picture gets the duration that was last set for a picture. A video plays in full, unless an earlier video of the item was trimmed.
 * A document keeps the time per page, or the total that was requested before its pages were counted.
 * Leaves `updatedAt` as it is, so that a video that finishes processing causes no conflict for an operator who is editing.
 */
async function adjustItemDurations(command, {ids, before: previousMedia, after: media}) {
    const playlists = await command.transaction.queryRows(
        `WITH retained AS (
             SELECT playlist_id, position,
                    CASE WHEN $2 THEN still_duration_sec
                         ELSE duration_sec::numeric / CASE WHEN $8 AND NOT is_duration_pending THEN $7::integer ELSE $6 END END AS still_sec,
                    CASE WHEN $2 AND NOT is_duration_pending AND duration_sec < $3 THEN duration_sec ELSE trimmed_duration_sec END AS trimmed_sec
             FROM playlist_items WHERE media_id = ANY($1)
         ), adjusted_items AS (
             UPDATE playlist_items AS items
             SET duration_sec = least(CASE WHEN $4 THEN trimmed_sec 
                                       ELSE greatest(coalesce(still_sec, trimmed_sec, duration_sec), 1) * $7 END, $5),
                 still_duration_sec = still_sec, trimmed_duration_sec = trimmed_sec, is_duration_pending = false
             FROM retained WHERE (items.playlist_id, items.position) = (retained.playlist_id, retained.position)
             RETURNING items.playlist_id
         )
         UPDATE playlists SET revision = revision + 1 WHERE id IN (SELECT playlist_id FROM adjusted_items) RETURNING id`,
        [
            ids,
            getMediaType(previousMedia).hasOwnDuration,
            getItemDurationRange(previousMedia).maxSec,
            getMediaType(media).hasOwnDuration,
            getItemDurationRange(media).maxSec,
            getPageCount(previousMedia),
            getPageCount(media),
            isDurationPending(previousMedia),
        ],
    );

    command.recordChange({resource: 'playlists', ids: playlists.map(({id}) => id), affectsPlayers: true});
}

/** Updates the playlists that have media which `command` deleted, made ready or gave another file, and the configVersion of their screens. */
export async function updatePlaylistsUsingMedia(command) {
    const changes = command.listChanges('media').filter(({before, after, affectsPlayers}) => before && (affectsPlayers || !after));

    if (changes.length === 0) {
        return;
    }

    const deletedIds = changes.filter(({after}) => !after).flatMap(({ids}) => ids);
    const {playlistIds} = await command.transaction.queryRow(
        'SELECT json_agg(DISTINCT playlist_id) AS "playlistIds" FROM playlist_items WHERE media_id = ANY($1)',
        [changes.flatMap(({ids}) => ids)],
    );

    if (!playlistIds) {
        return;
    }

    if (deletedIds.length > 0) {
        await removeItems(command, deletedIds);
    }

    for (const change of changes.filter(({after}) => after)) {
        const [before, after] = [change.before, change.after].map(resolveLinkedFile);

        if ([before, after].map(getMediaType).some(({hasOwnDuration, hasPages}) => hasOwnDuration || hasPages)) {
            await adjustItemDurations(command, {ids: change.ids, before, after});
        }
    }

    await updateAssignedScreens(command, playlistIds);
}
