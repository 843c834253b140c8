import {diffScreens, exceedsGroupLimit, mapScreenSettings} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createLimitError} from '../../platform/http/apiError.js';
import {formatScreenFieldsSql} from './screenConfigs.js';

// $3 maps a screen's id to its index in $2, and omits index 0, which is the only one in most writes. A lookup, unlike a join, has no slow
// plan when the statistics are stale. Without OFFSET 0 the planner repeats the lookup for each use of `patch`.
const UPDATE_SCREENS = `
    UPDATE screens SET revision = revision + 1,
        (name, playlist_id, additional_playlist_ids, content_override, group_ids, config_changed_at, settings, config_version) = (
            SELECT name, playlist_id, additional_playlist_ids, content_override, group_ids, config_changed_at,
                screens.settings || (patch -> 'settings'), screens.config_version + (patch -> 'versionStep')::integer
            FROM (SELECT $2::jsonb -> coalesce(($3::jsonb ->> screens.id::text)::integer, 0) AS patch OFFSET 0) AS patches,
                jsonb_populate_record(screens, patch -> 'columns')
        )
    WHERE id = ANY($1)`;

/**
 * Screens with equal settings, to which a rule of the contract is applied once, however many they are.
 *
 * @typedef {object} ScreenBatch
 * @property {string[]} ids
 * @property {object} screen The settings, the playlists, the groups, the override and the `extraFields` of readScreenBatches.
 */

/**
 * @param {object} query
 * @param {import('../../platform/database/scopedQuery.js').Scope} [query.scope] By default the whole account, whatever the actor's groups,
 *     since a playlist or a media item can be on any screen.
 * @param {string} query.condition SQL, in which `values` are numbered from $2.
 * @param {Object<string, string>} [query.extraFields] The SQL expression of each further field on which a batch's screens agree.
 * @returns {Promise<ScreenBatch[]>}
 */
export async function readScreenBatches({transaction, accountId}, {scope = {accountId}, condition, values, extraFields = {}}) {
    const extraColumns = Object.entries(extraFields).map(([field, expression]) => `${expression} AS "${field}"`);
    const rows = await queryInScope(transaction, scope, {
        text: (formatScopeSql) =>
            `SELECT json_agg(id) AS ids, ${[formatScreenFieldsSql(), ...extraColumns]}
         FROM screens WHERE ${formatScopeSql('screens')} AND (${condition})
         GROUP BY ${['settings, playlist_id, additional_playlist_ids, content_override, group_ids, group_playlist_ids', ...Object.values(extraFields)]}`,
        values,
    });

    return rows.map(({ids, ...screen}) => ({ids, screen}));
}

/** Resolves to a `getPlaylist` for the additional playlists of `batches`. */
export async function loadPlaylistLookup(transaction, batches) {
    const playlistIds = new Set(batches.flatMap(({screen}) => screen.additionalPlaylistIds));
    const playlists = await transaction.queryRows('SELECT id, schedule FROM playlists WHERE id = ANY($1)', [[...playlistIds]]);
    const playlistsById = new Map(playlists.map((playlist) => [playlist.id, playlist]));

    return (playlistId) => playlistsById.get(playlistId);
}

function assertScreenLimit(batches, limitName, isExceeded) {
    const screenIds = batches.filter(({nextScreen}) => isExceeded(nextScreen)).flatMap(({ids}) => ids);

    if (screenIds.length > 0) {
        throw createLimitError(limitName, {screenIds: screenIds.sort()});
    }
}

/** Throws `limit_exceeded` with the ids of the batches whose `nextScreen` is null. */
export function assertPlaylistLimit(batches) {
    assertScreenLimit(batches, 'additionalPlaylists', (nextScreen) => !nextScreen);
}

/** Throws `limit_exceeded` with the ids of the batches whose `nextScreen` has too many groups. */
export function assertGroupLimit(batches) {
    assertScreenLimit(batches, 'groupsPerScreen', exceedsGroupLimit);
}

/** Returns an element of UPDATE_SCREENS's $2. JSON omits the undefined values, so their columns and settings stay. */
function createPatch({after, affectsPlayers}, now) {
    return {
        columns: {
            name: after.name,
            playlist_id: after.playlistId,
            additional_playlist_ids: after.additionalPlaylistIds,
            content_override: after.contentOverride,
            group_ids: after.groupIds,
            config_changed_at: affectsPlayers ? now : undefined,
        },
        settings: mapScreenSettings((_setting, name) => after[name]),
        versionStep: Number(affectsPlayers),
    };
}

/**
 * Stores the `nextScreen` of each batch in one statement, and records one Change for each batch that differs.
 *
 * @param {Array<ScreenBatch & {nextScreen: object, isContentChanged?: boolean}>} batches `isContentChanged` is as in diffScreens.
 */
export async function writeScreenBatches(command, batches) {
    const changes = batches.flatMap(({ids, screen, nextScreen, isContentChanged}) => {
        const {isChanged, ...difference} = diffScreens(screen, nextScreen, {isContentChanged});

        return isChanged ? {resource: 'screens', ids, ...difference} : [];
    });

    if (changes.length > 0) {
        await command.transaction.query(UPDATE_SCREENS, [
            changes.flatMap(({ids}) => ids),
            JSON.stringify(changes.map((change) => createPatch(change, command.now))),
            Object.fromEntries(changes.slice(1).flatMap(({ids}, index) => ids.map((id) => [id, index + 1]))),
        ]);
        changes.forEach(command.recordChange);
    }
}
