import {applyScreenChanges, isFailedFile, listOverrideMediaIds, removeOverrideMedia} from '@vitrina/contract';
import {renameScreenAlerts} from '../alerts/alertWrites.js';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {encodeIdArray} from '../../platform/database/idArray.js';
import {assertRecordsExist, assertScreensFound} from './references.js';
import {assertPlaylistLimit, loadPlaylistLookup, readScreenBatches, writeScreenBatches} from './screenBatches.js';

async function assertReferencesExist(
    transaction,
    accountId,
    {playlistId, additionalPlaylistIds = [], addPlaylistIds = [], contentOverride},
) {
    const references = [
        {table: 'playlists', field: 'playlistId', ids: [playlistId]},
        {table: 'playlists', field: 'additionalPlaylistIds', ids: additionalPlaylistIds},
        {table: 'playlists', field: 'addPlaylistIds', ids: addPlaylistIds},
        {table: 'media', field: 'contentOverride.mediaId', ids: [contentOverride?.mediaId]},
        {table: 'media', field: 'contentOverride.mediaIds', ids: contentOverride?.mediaIds ?? []},
        {table: 'playlists', field: 'contentOverride.playlistId', ids: [contentOverride?.playlistId]},
    ];

    for (const {table, field, ids} of references) {
        await assertRecordsExist(transaction, {accountId, table, field, ids: ids.filter(Boolean)});
    }
}

/** Returns `changes` with its override as it is stored. A file that has already failed is left out, as if it had failed after the write. */
async function normalizeOverride(transaction, changes) {
    if (!changes.contentOverride) {
        return changes;
    }

    const {expiresAt} = changes.contentOverride;
    const contentOverride = {...changes.contentOverride, expiresAt: expiresAt && new Date(expiresAt).toISOString()};
    const media = await transaction.queryRows('SELECT id, type, status FROM media WHERE id = ANY($1)', [
        listOverrideMediaIds(contentOverride),
    ]);
    const failedMediaIds = media.filter(isFailedFile).map(({id}) => id);

    return removeOverrideMedia({...changes, contentOverride}, failedMediaIds);
}

async function updateChangedConfigs(transaction, scope, {screenIds, changes}) {
    const normalizedChanges = await normalizeOverride(transaction, changes);
    const batches = await readScreenBatches(transaction, scope.accountId, {
        condition: 'id = ANY($2)',
        values: [encodeIdArray(screenIds)],
        extraFields: changes.name && {name: 'name'},
    });
    const context = changes.addPlaylistIds && {getPlaylist: await loadPlaylistLookup(transaction, batches), instant: scope.now};
    const updates = batches.map((batch) => ({...batch, nextScreen: applyScreenChanges(batch.screen, normalizedChanges, context)}));

    assertScreensFound(screenIds, batches);
    assertPlaylistLimit(updates);

    return writeScreenBatches(transaction, scope, updates);
}

/** Players do not know the operating hours, so these leave the configVersion as it is. */
async function updateOperatingHours(transaction, {accountId, screenIds, operatingHours}) {
    const screens = await transaction.queryRows(
        `UPDATE screens SET revision = revision + 1, operating_hours = $3
         WHERE account_id = $1 AND id = ANY($2) AND operating_hours IS DISTINCT FROM $3
         RETURNING id`,
        [accountId, screenIds, operatingHours],
    );

    await publishRecordChanges(transaction, {accountId, collection: 'screens', ids: screens.map(({id}) => id)});
}

/** Sets only the fields in `changes`, on all of `screenIds` or on none. */
export function updateScreens({clock, playerHub}, {accountId, screenIds, changes}) {
    return playerHub.runConfigTransaction(accountId, async (transaction) => {
        await assertReferencesExist(transaction, accountId, changes);

        const screenConfigs = await updateChangedConfigs(transaction, {accountId, now: clock.now()}, {screenIds, changes});

        if (changes.name) {
            await renameScreenAlerts(transaction, {accountId, screenIds, name: changes.name});
        }

        if (changes.operatingHours !== undefined) {
            await updateOperatingHours(transaction, {accountId, screenIds, operatingHours: changes.operatingHours});
        }

        return screenConfigs;
    });
}
