import {filterVisibleGroupIds, isPlayerOutdated, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {formatInstantSql} from '../../platform/database/instantSql.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {LATEST_PLAYER_VERSION} from './latestPlayerVersion.js';
import {formatScreenFieldsSql} from './screenConfigs.js';

/** A screen is offline when its `last_seen_at`, which starts as the time of pairing, precedes the result. */
export function getOfflineCutoff(now) {
    return new Date(now.getTime() - OFFLINE_THRESHOLD_MS);
}

/** SQL for the status of a row of `players`. The statement's $2 must be the result of getOfflineCutoff. */
export const SCREEN_STATUS = `CASE WHEN last_seen_at < $2 THEN 'offline' WHEN is_pending THEN 'pending' ELSE 'online' END`;

/** Turning offline adds 1 to a Screen's revision without any write, so a write that can end an outage must add this much. */
export const PLAYER_REVISION_STEP = 2;

const SCREEN_COLUMNS = `
    screens.id, screens.revision + players.revision + (${SCREEN_STATUS} = 'offline')::integer AS revision,
    name, ${formatScreenFieldsSql()}, config_version AS "configVersion",
    ${SCREEN_STATUS} AS status, ${formatInstantSql('last_seen_at')} AS "lastSeenAt",
    connection_owner_ids <> '{}' AND last_seen_at >= $2 AS "isConnected",
    player_version AS "playerVersion", resolution, sound_blocked AS "soundBlocked", offline_capable AS "offlineCapable",
    CASE WHEN last_seen_at >= $2 THEN playback END AS playback, device, to_json(clone_codes) AS "cloneCodes",
    screenshot_key AS "screenshotUrl", screenshot_thumbnail_key AS "screenshotThumbnailUrl",
    ${formatInstantSql('screenshot_at')} AS "screenshotAt", ${formatInstantSql('config_changed_at')} AS "configChangedAt",
    applied_config_version AS "appliedConfigVersion"`;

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
    const screens = await queryInScope(database, scope, {
        name: statementName,
        text: (formatScopeSql) =>
            `SELECT ${SCREEN_COLUMNS} FROM screens JOIN players ON players.screen_id = screens.id WHERE ${formatScopeSql('screens')} ${clauses}`,
        values: [getOfflineCutoff(clock.now()), ...values],
    });
    const versions = [...new Set(screens.map((screen) => screen.playerVersion))];
    const outdatedVersions = new Set(versions.filter((version) => isPlayerOutdated(version, LATEST_PLAYER_VERSION)));

    for (const screen of screens) {
        screen.screenshotUrl = files.getFileUrl(screen.screenshotUrl);
        screen.screenshotThumbnailUrl = files.getFileUrl(screen.screenshotThumbnailUrl);
        screen.groupIds = filterVisibleGroupIds(scope, screen.groupIds);
        screen.updateAvailable = outdatedVersions.has(screen.playerVersion);
    }

    return screens;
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
