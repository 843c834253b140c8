import {isDeepStrictEqual} from 'node:util';
import {LIMITS} from '@vitrina/contract';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {ApiError, createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {removePlaylistUsage, setPlaylistScreens, updateAssignedScreens} from './assignments.js';
import {replacePlaylistItems} from './playlistItems.js';
import {markPlaylistsUpdated} from './playlistRecords.js';

function findPlaylist(transaction, {accountId, playlistId}) {
    return transaction.queryRow('SELECT name, schedule, updated_at AS "updatedAt" FROM playlists WHERE account_id = $1 AND id = $2', [
        accountId,
        playlistId,
    ]);
}

/** Changes nothing when `playlistId` exists, as it does for a retry. */
export function createPlaylist({clock, playerHub}, {accountId, playlistId}, {name, items, schedule, ...assignment}) {
    return playerHub.runConfigTransaction(accountId, async (transaction) => {
        if (await findPlaylist(transaction, {accountId, playlistId})) {
            return [];
        }

        const now = clock.now();
        const {rowCount} = await transaction.query(
            `INSERT INTO playlists (account_id, id, name, schedule, updated_at)
             SELECT $1, $2, $3, $4, $5 WHERE (SELECT count(*) FROM playlists WHERE account_id = $1) < $6`,
            [accountId, playlistId, name, schedule, now, LIMITS.playlistsPerAccount],
        );

        if (rowCount === 0) {
            throw createLimitError('playlistsPerAccount');
        }

        await replacePlaylistItems(transaction, {accountId, playlistId, items});
        await publishRecordChanges(transaction, {accountId, collection: 'playlists', ids: [playlistId]});

        return assignment.screenIds ? setPlaylistScreens(transaction, {accountId, now}, {...assignment, playlistId, isNew: true}) : [];
    });
}

export function updatePlaylist({clock, playerHub}, {accountId, playlistId}, changes) {
    return playerHub.runConfigTransaction(accountId, async (transaction) => {
        const scope = {accountId, now: clock.now()};
        const stored = await findPlaylist(transaction, {accountId, playlistId});

        if (!stored) {
            throw createNotFoundError('playlistId', playlistId);
        }

        const {name = stored.name, schedule = stored.schedule, items, updatedAt, ...assignment} = changes;

        if (updatedAt && Date.parse(updatedAt) !== stored.updatedAt.getTime()) {
            throw new ApiError('playlist_conflict', `updatedAt is ${stored.updatedAt.toISOString()}, got ${updatedAt}`);
        }

        const areItemsChanged = items && (await replacePlaylistItems(transaction, {accountId, playlistId, items}));
        const isScheduleChanged = !isDeepStrictEqual(schedule, stored.schedule);
        const isContentChanged = areItemsChanged || isScheduleChanged;

        if (isScheduleChanged || name !== stored.name) {
            await transaction.query('UPDATE playlists SET name = $2, schedule = $3 WHERE id = $1', [playlistId, name, schedule]);
        }

        await markPlaylistsUpdated(transaction, {...scope, playlistIds: [playlistId]});

        if (assignment.screenIds) {
            return setPlaylistScreens(transaction, scope, {...assignment, playlistId, isContentChanged});
        }

        return isContentChanged ? updateAssignedScreens(transaction, scope, playlistId) : [];
    });
}

export function deletePlaylist({clock, playerHub}, {accountId, playlistId}) {
    return playerHub.runConfigTransaction(accountId, async (transaction) => {
        const {rowCount} = await transaction.query('DELETE FROM playlists WHERE account_id = $1 AND id = $2', [accountId, playlistId]);

        if (rowCount === 0) {
            throw createNotFoundError('playlistId', playlistId);
        }

        await publishRecordChanges(transaction, {accountId, collection: 'playlists', ids: [playlistId]});

        return removePlaylistUsage(transaction, {accountId, now: clock.now()}, playlistId);
    });
}
