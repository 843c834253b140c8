import {LIMITS} from '@vitrina/contract';
import {diffValues} from '../../platform/commands/changes.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {ApiError, createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {removePlaylistUsage, setPlaylistScreens, updateAssignedScreens} from './assignments.js';
import {clearMemberPlaylists, PLAYLIST_GROUP_IDS, storePlaylistGroups} from './groupAssignments.js';
import {readStoredItems, resolveItems, storeItems} from './playlistItems.js';
import {markPlaylistsUpdated} from './playlistRecords.js';

async function readStoredPlaylist({transaction, actor}, playlistId) {
    const [playlist] = await queryInScope(transaction, actor, {
        text: (formatScopeSql) =>
            `SELECT name, schedule, revision, updated_at AS "updatedAt", ${PLAYLIST_GROUP_IDS} AS "groupIds",
                    (SELECT display_name FROM users WHERE id = updated_by) AS "userName"
             FROM playlists WHERE ${formatScopeSql('playlists')} AND id = $2`,
        values: [playlistId],
    });

    if (!playlist) {
        throw createNotFoundError('playlistId', playlistId);
    }

    return playlist;
}

/** Creates the playlist `command.id`. */
export async function createPlaylist(command, request) {
    const {name, items: requestedItems, schedule = null, groupIds = [], clearedPlaylistIds, ...assignment} = request;
    const {id: playlistId, transaction, accountId, now} = command;
    const {rowCount} = await transaction.query(
        `INSERT INTO playlists (account_id, id, name, schedule, updated_at)
         SELECT $1, $2, $3, $4, $5 WHERE (SELECT count(*) FROM playlists WHERE account_id = $1) < $6`,
        [accountId, playlistId, name, schedule, now, LIMITS.playlistsPerAccount],
    );

    if (rowCount === 0) {
        throw createLimitError('playlistsPerAccount');
    }

    const items = await resolveItems(command, requestedItems, []);

    await storeItems(transaction, playlistId, items);
    await storePlaylistGroups(command, {playlistId, groupIds});
    command.recordChange({resource: 'playlists', ids: [playlistId], before: null, after: {name, schedule, items, groupIds}});

    if (assignment.screenIds) {
        await setPlaylistScreens(command, {...assignment, playlistId, isNew: true});
    }

    await clearMemberPlaylists(command, {groupIds, clearedPlaylistIds});
}

export async function updatePlaylist(command, playlistId, changes) {
    const {transaction} = command;
    const stored = await readStoredPlaylist(command, playlistId);
    const {name = stored.name, schedule = stored.schedule, items: requestedItems, updatedAt, clearedPlaylistIds, ...assignment} = changes;

    if (updatedAt && Date.parse(updatedAt) !== stored.updatedAt.getTime()) {
        throw new ApiError('playlist_conflict', `updatedAt is ${stored.updatedAt.toISOString()}, got ${updatedAt}`, {
            userName: stored.userName,
        });
    }

    const storedItems = requestedItems && (await readStoredItems(transaction, playlistId));
    const items = requestedItems && (await resolveItems(command, requestedItems, storedItems));
    const {groupIds, addedGroupIds} = await storePlaylistGroups(command, {
        playlistId,
        groupIds: changes.groupIds ?? stored.groupIds,
        storedGroupIds: stored.groupIds,
    });
    const {before, after} = diffValues({...stored, items: storedItems}, {name, schedule, items, groupIds});
    const isContentChanged = 'items' in after || 'schedule' in after;

    if ('items' in after) {
        await storeItems(transaction, playlistId, items);
    }

    if ('name' in after || 'schedule' in after) {
        await transaction.query('UPDATE playlists SET name = $2, schedule = $3 WHERE id = $1', [playlistId, name, schedule]);
    }

    await markPlaylistsUpdated(command, [playlistId]);
    command.recordChange({resource: 'playlists', ids: [playlistId], before, after, affectsPlayers: isContentChanged});

    if (assignment.screenIds) {
        await setPlaylistScreens(command, {...assignment, playlistId, isContentChanged});
    } else if (isContentChanged) {
        await updateAssignedScreens(command, [playlistId]);
    }

    await clearMemberPlaylists(command, {groupIds: addedGroupIds, clearedPlaylistIds});
}

export async function deletePlaylist(command, playlistId) {
    const {name, schedule, groupIds, revision} = await readStoredPlaylist(command, playlistId);
    const items = await readStoredItems(command.transaction, playlistId);

    await command.transaction.query('DELETE FROM playlists WHERE id = $1', [playlistId]);
    command.recordChange({resource: 'playlists', ids: [playlistId], before: {name, schedule, items, groupIds, revision}, after: null});
    await removePlaylistUsage(command, playlistId);
}
