import {DEFAULT_SCREEN_SETTINGS, filterVisibleGroupIds, isPlayerOutdated, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {formatInstantSql} from '../../platform/database/instantSql.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {LATEST_PLAYER_VERSION} from './latestPlayerVersion.js';

/** A screen is offline when its `last_seen_at`, which starts as the time of pairing, precedes the result. */
export function getOfflineCutoff(now) {
    return new Date(now.getTime() - OFFLINE_THRESHOLD_MS);
}

/** SQL for the status of a row of `players`. The statement's $2 must be the result of getOfflineCutoff. */
export const SCREEN_STATUS = `CASE WHEN last_seen_at < $2 THEN 'offline' WHEN is_pending THEN 'pending' ELSE 'online' END`;

/** Turning offline adds 1 to a Screen's revision without any write, so a write that can end an outage must add this much. */
export const PLAYER_REVISION_STEP = 2;

// Most of these arrays are empty, and a null costs neither PostgreSQL nor pg anything.
const formatArraySql = (column) => `to_json(nullif(${column}, '{}')) AS ${column}`;

const SCREEN_COLUMNS = `
    screens.id, screens.revision + players.revision + (${SCREEN_STATUS} = 'offline')::integer AS revision, name, settings::text,
    playlist_id, content_override, ${['additional_playlist_ids', 'group_ids', 'group_playlist_ids', 'clone_codes'].map(formatArraySql)},
    config_version, applied_config_version, ${formatInstantSql('config_changed_at')} AS config_changed_at,
    ${SCREEN_STATUS} AS status, ${formatInstantSql('last_seen_at')} AS last_seen_at,
    connection_owner_ids <> '{}' AND last_seen_at >= $2 AS is_connected, CASE WHEN last_seen_at >= $2 THEN playback END AS playback,
    player_version, resolution, sound_blocked, offline_capable, device,
    screenshot_key, screenshot_thumbnail_key, ${formatInstantSql('screenshot_at')} AS screenshot_at`;

/** Returns a Map from each distinct value of `column` in `rows` to `convertValue(value)`. */
function mapDistinctValues(rows, column, convertValue) {
    return new Map([...new Set(rows.map((row) => row[column]))].map((value) => [value, convertValue(value)]));
}

function formatScreens(rows, scope, files) {
    const settingsByText = mapDistinctValues(rows, 'settings', (text) => ({...DEFAULT_SCREEN_SETTINGS, ...JSON.parse(text)}));
    const isOutdatedByVersion = mapDistinctValues(rows, 'player_version', (version) => isPlayerOutdated(version, LATEST_PLAYER_VERSION));

    return rows.map((row) => ({
        id: row.id,
        revision: row.revision,
        name: row.name,
        playlistId: row.playlist_id,
        additionalPlaylistIds: row.additional_playlist_ids ?? [],
        contentOverride: row.content_override,
        groupIds: filterVisibleGroupIds(scope, row.group_ids ?? []),
        groupPlaylistIds: row.group_playlist_ids ?? [],
        configVersion: row.config_version,
        appliedConfigVersion: row.applied_config_version,
        configChangedAt: row.config_changed_at,
        status: row.status,
        lastSeenAt: row.last_seen_at,
        isConnected: row.is_connected,
        playback: row.playback,
        playerVersion: row.player_version,
        updateAvailable: isOutdatedByVersion.get(row.player_version),
        resolution: row.resolution,
        soundBlocked: row.sound_blocked,
        offlineCapable: row.offline_capable,
        device: row.device,
        cloneCodes: row.clone_codes ?? [],
        screenshotUrl: files.getFileUrl(row.screenshot_key),
        screenshotThumbnailUrl: files.getFileUrl(row.screenshot_thumbnail_key),
        screenshotAt: row.screenshot_at,
        ...settingsByText.get(row.settings),
    }));
}

/**
 * Resolves to the Screens in `scope`.
 *
 * @param {{database: object, clock: object, files: object}} context `database` may be any executor.
 * @param {object} query
 * @param {string} query.clauses SQL that follows the scope's condition, such as "AND … ORDER BY … LIMIT …". It may use SCREEN_STATUS.
 * @param {Array} [query.values] Numbered from $3.
 * @param {string} [query.statementName] Makes it a prepared statement.
 */
async function queryScreens({database, clock, files}, scope, {clauses, values = [], statementName}) {
    const rows = await queryInScope(database, scope, {
        name: statementName,
        text: (formatScopeSql) =>
            `SELECT ${SCREEN_COLUMNS} FROM screens JOIN players ON players.screen_id = screens.id WHERE ${formatScopeSql('screens')} ${clauses}`,
        values: [getOfflineCutoff(clock.now()), ...values],
    });

    return formatScreens(rows, scope, files);
}

export function readScreens(context, scope, ids) {
    return queryScreens(context, scope, {clauses: 'AND id = ANY($3) ORDER BY name, id', values: [ids]});
}

export async function readScreen(context, scope, screenId) {
    const [screen] = await queryScreens(context, scope, {clauses: 'AND id = $3', values: [screenId], statementName: 'readScreen'});

    if (!screen) {
        throw createNotFoundError('screenId', screenId);
    }

    return screen;
}

export function readScreenPage(context, scope, pageQuery) {
    return readPageByName(pageQuery, ({afterName, afterId, rowCount}) =>
        queryScreens(context, scope, {
            clauses: `AND (name, id) > ($3, $4) ORDER BY name, id ${formatLimitSql('$5')}`,
            values: [afterName, afterId, rowCount],
            statementName: 'readScreenPage',
        }),
    );
}
