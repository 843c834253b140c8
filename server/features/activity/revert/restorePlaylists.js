import {clampValue, getItemDurationRange} from '@vitrina/contract';
import {createPlaylist, deletePlaylist, updatePlaylist} from '../../playlists/playlistChanges.js';
import {readStoredItems} from '../../playlists/playlistItems.js';
import {omitHiddenGroups} from '../entryAccess.js';

/** Converts stored items to requested ones, as deletions and replacements of their media would have left them. */
async function adaptItems({transaction}, items) {
    const rows = await transaction.queryRows(
        'SELECT id, coalesce(linked_type, type) AS type, duration_sec AS "durationSec", cardinality(page_keys) AS "pageCount" FROM media WHERE id = ANY($1)',
        [items.map(({mediaId}) => mediaId)],
    );
    const mediaById = new Map(rows.map((media) => [media.id, media]));

    return items
        .filter(({mediaId}) => mediaById.has(mediaId))
        .map(({id, mediaId, durationSec, isDurationPending, schedule}) => {
            const {minSec, maxSec} = getItemDurationRange(mediaById.get(mediaId));

            return {id, mediaId, schedule, durationSec: isDurationPending ? undefined : clampValue(durationSec, minSec, maxSec)};
        });
}

async function reinsertItems(command, playlistId, removedItems) {
    const storedItems = await readStoredItems(command.transaction, playlistId);
    const allItems = [...storedItems];

    removedItems.toSorted((first, second) => first.position - second.position).forEach((item) => allItems.splice(item.position, 0, item));

    const items = await adaptItems(command, allItems);

    if (items.length === storedItems.length) {
        return [];
    }

    await updatePlaylist(command, playlistId, {items});

    return [playlistId];
}

async function recreatePlaylist(command, id, {revision, ...playlist}) {
    const groups = await command.transaction.queryRows('SELECT id FROM groups WHERE id = ANY($1)', [playlist.groupIds]);

    await createPlaylist({...command, id}, {...playlist, groupIds: groups.map((group) => group.id)});
    await command.transaction.query('UPDATE playlists SET revision = revision + $2 WHERE id = $1', [id, revision]);
    // An app ignores the event of a record that it has seen deleted, until it fetches the list again.
    command.recordChange({resource: 'playlists'});
}

/** @type {import('./revertEntry.js').Restorer} */
export async function restorePlaylists(command, {ids, before, after}) {
    const restoredIds = [];

    for (const id of ids) {
        if (after?.removedItems) {
            restoredIds.push(...(await reinsertItems(command, id, after.removedItems)));
        } else {
            const values = {...omitHiddenGroups(before, command.actor), items: before.items && (await adaptItems(command, before.items))};

            await (after ? updatePlaylist : recreatePlaylist)(command, id, values);
            restoredIds.push(id);
        }
    }

    return restoredIds;
}

/**
 * Keeps a playlist that a screen has got since, other than through the groups with which it was created.
 *
 * @type {import('./revertEntry.js').Restorer}
 */
export async function deleteCreatedPlaylists(command, {ids: [id]}) {
    const text = `SELECT FROM screens WHERE account_id = $1 
                  AND $2 = ANY(additional_playlist_ids || playlist_id || (content_override ->> 'playlistId')::uuid) LIMIT 1`;

    if (await command.transaction.queryRow(text, [command.accountId, id])) {
        return [];
    }

    await deletePlaylist(command, id);

    return [id];
}
