import {renameScreenAlerts} from '../alerts/alertWrites.js';
import {publishRecordChanges} from '../database/changeBus.js';
import {encodeIdArray} from '../database/idArray.js';
import {assertRecordsExist, assertScreensExist} from './references.js';
import {updateScreenConfigs} from './screenConfigs.js';

async function assertReferencesExist(transaction, accountId, {playlistId, additionalPlaylistIds = [], contentOverride}) {
    const references = [
        {table: 'playlists', field: 'playlistId', ids: playlistId ? [playlistId] : []},
        {table: 'playlists', field: 'additionalPlaylistIds', ids: additionalPlaylistIds},
        {table: 'media', field: 'contentOverride.mediaId', ids: contentOverride ? [contentOverride.mediaId] : []},
    ];

    for (const reference of references) {
        await assertRecordsExist(transaction, {accountId, ...reference});
    }
}

/** Returns a Map from each column that `changes` sets to its SQL expression. `addValue` returns the placeholder of a value. */
function createColumnExpressions(changes, addValue) {
    const {playlistId, additionalPlaylistIds} = changes;
    // Choosing a playlist ends an override.
    const {contentOverride = playlistId === undefined ? undefined : null} = changes;
    const columnValues = Object.entries({
        name: changes.name,
        rotation: changes.rotation,
        resize_mode: changes.resizeMode,
        sound_enabled: changes.soundEnabled,
        time_zone: changes.timeZone,
        playlist_id: playlistId,
        additional_playlist_ids: additionalPlaylistIds,
        override_media_id: contentOverride && contentOverride.mediaId,
        override_expires_at: contentOverride && contentOverride.expiresAt && new Date(contentOverride.expiresAt),
    });
    const expressions = new Map(
        columnValues.filter(([, value]) => value !== undefined).map(([column, value]) => [column, addValue(value)]),
    );

    // The main playlist is never also an additional one.
    if (playlistId || additionalPlaylistIds) {
        const getExpression = (column) => expressions.get(column) ?? column;

        expressions.set(
            'additional_playlist_ids',
            `array_remove(${getExpression('additional_playlist_ids')}::uuid[], ${getExpression('playlist_id')})`,
        );
    }

    return expressions;
}

/** Skips the screens that already have these values, so that their configVersion stays. */
async function updateChangedConfigs(transaction, scope, {screenIds, changes}) {
    const values = [encodeIdArray(screenIds)];
    const expressions = createColumnExpressions(changes, (value) => `$${values.push(value) + 2}`);

    if (expressions.size === 0) {
        return [];
    }

    return updateScreenConfigs(transaction, scope, {
        assignments: [...expressions].map(([column, expression]) => `${column} = ${expression}`),
        condition: `id = ANY($3) AND (${[...expressions.keys()]}) IS DISTINCT FROM (${[...expressions.values()]})`,
        values,
    });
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

        await assertScreensExist(transaction, {accountId, screenIds, screenConfigs});

        if (changes.name) {
            await renameScreenAlerts(transaction, {accountId, screenIds, name: changes.name});
        }

        if (changes.operatingHours !== undefined) {
            await updateOperatingHours(transaction, {accountId, screenIds, operatingHours: changes.operatingHours});
        }

        return screenConfigs;
    });
}
