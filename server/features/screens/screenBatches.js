import {isDeepStrictEqual} from 'node:util';
import {encodeIdArray} from '../../platform/database/idArray.js';
import {createLimitError} from '../../platform/http/apiError.js';
import {COLUMN_BY_SETTING, SCREEN_SETTINGS_COLUMNS, updateScreenConfigs} from './screenConfigs.js';

const COLUMN_BY_FIELD = {name: 'name', ...COLUMN_BY_SETTING};

/**
 * Screens with equal settings, to which a rule of the contract is applied once, however many they are.
 *
 * @typedef {object} ScreenBatch
 * @property {string[]} ids
 * @property {object} screen The settings, and the `extraFields` of readScreenBatches.
 */

/**
 * @param {object} query
 * @param {string} query.condition SQL, in which `values` are numbered from $2.
 * @param {Object<string, string>} [query.extraFields] The SQL expression of each further field on which a batch's screens agree.
 * @returns {Promise<ScreenBatch[]>}
 */
export async function readScreenBatches(transaction, accountId, {condition, values, extraFields = {}}) {
    const extraColumns = Object.entries(extraFields).map(([field, expression]) => `${expression} AS "${field}"`);
    const rows = await transaction.queryRows(
        `SELECT json_agg(id) AS ids, ${[SCREEN_SETTINGS_COLUMNS, ...extraColumns]}
         FROM screens WHERE account_id = $1 AND (${condition})
         GROUP BY ${[...Object.values(COLUMN_BY_SETTING), ...Object.keys(extraFields).map((field) => `"${field}"`)]}`,
        [accountId, ...values],
    );

    return rows.map(({ids, ...screen}) => ({ids, screen}));
}

/** Resolves to a `getPlaylist` for the additional playlists of `batches`. */
export async function loadPlaylistLookup(transaction, batches) {
    const playlistIds = new Set(batches.flatMap(({screen}) => screen.additionalPlaylistIds));
    const playlists = await transaction.queryRows('SELECT id, schedule FROM playlists WHERE id = ANY($1)', [[...playlistIds]]);
    const playlistsById = new Map(playlists.map((playlist) => [playlist.id, playlist]));

    return (playlistId) => playlistsById.get(playlistId);
}

/** Throws `limit_exceeded` with the ids of the batches whose `nextScreen` is null. */
export function assertPlaylistLimit(batches) {
    const screenIds = batches.filter(({nextScreen}) => !nextScreen).flatMap(({ids}) => ids);

    if (screenIds.length > 0) {
        throw createLimitError('additionalPlaylists', {screenIds: screenIds.sort()});
    }
}

function pickChangedColumns(screen, nextScreen) {
    const changedFields = Object.keys(COLUMN_BY_FIELD).filter((field) => !isDeepStrictEqual(screen[field], nextScreen[field]));

    return Object.fromEntries(changedFields.map((field) => [COLUMN_BY_FIELD[field], nextScreen[field]]));
}

/**
 * Stores the `nextScreen` of each batch in one statement, and resolves like updateScreenConfigs. A batch whose fields stay the same keeps
 * its configVersion, unless `isContentChanged` says that a playlist or media item in its config has changed.
 *
 * @param {Array<ScreenBatch & {nextScreen: object, isContentChanged?: boolean}>} batches
 */
export async function writeScreenBatches(transaction, scope, batches) {
    const updates = batches
        .map((batch) => ({...batch, row: pickChangedColumns(batch.screen, batch.nextScreen)}))
        .filter(({row, isContentChanged}) => isContentChanged || Object.keys(row).length > 0);

    if (updates.length === 0) {
        return [];
    }

    const columns = Object.values(COLUMN_BY_FIELD);
    // Omits index 0, which is the only one in most writes. A lookup, unlike a join, has no slow plan when the statistics are stale.
    const rowIndexById = Object.fromEntries(updates.slice(1).flatMap(({ids}, index) => ids.map((id) => [id, index + 1])));
    const changedRow = '$4::jsonb -> coalesce(($5::jsonb ->> screens.id::text)::integer, 0)';

    return updateScreenConfigs(transaction, scope, {
        assignments: [`(${columns}) = (SELECT ${columns} FROM jsonb_populate_record(screens, ${changedRow}))`],
        condition: 'id = ANY($3)',
        values: [encodeIdArray(updates.flatMap(({ids}) => ids)), JSON.stringify(updates.map(({row}) => row)), rowIndexById],
    });
}
