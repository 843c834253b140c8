// Each check first finds the affected accounts without a lock, then evaluates its condition again in a command. So a check
// with nothing to do is one query, and processes that find the same change write it once.

import {isPlayerOutdated, isScheduleActive, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {LATEST_PLAYER_VERSION} from '../screens/latestPlayerVersion.js';
import {formatSettingSql} from '../screens/screenConfigs.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';
import {writeAlertsPerAccount} from './alertWrites.js';

// The time that a TV has to start up after the opening hours begin.
const OPENING_GRACE_MS = 120_000;
const FAILING_THRESHOLD_MS = 60_000;

// PostgreSQL runs each of these subqueries as one index lookup per row. A plain join takes quadratic time just after a mass outage, when the
// planner's statistics still show no offline player and no open alert.
const PLAYERS_WITH_SCREENS = `players CROSS JOIN LATERAL (
    SELECT id, account_id, name, ${formatSettingSql('timeZone')} AS time_zone, ${formatSettingSql('operatingHours')} AS operating_hours
    FROM screens WHERE id = screen_id LIMIT 1
) AS screens`;
const OFFLINE_CONDITION = `last_seen_at < $1
    AND (SELECT id FROM alerts WHERE alerts.screen_id = players.screen_id AND is_open AND type = 'screen_offline') IS NULL`;
const OTHER_VERSION_CONDITION = `player_version <> $1
    AND (SELECT id FROM alerts WHERE alerts.screen_id = players.screen_id AND available_version = $1) IS NULL`;
// $1 is the current time. An offline screen has no playback, and an alert of its own.
const FAILING_CONDITION = `failing_since <= $1::timestamptz - interval '${FAILING_THRESHOLD_MS} ms'
    AND last_seen_at >= $1::timestamptz - interval '${OFFLINE_THRESHOLD_MS} ms'
    AND (SELECT id FROM alerts WHERE alerts.screen_id = players.screen_id AND is_open AND type = 'playback_failed') IS NULL`;
const PLAYBACK_STATE = `(SELECT playback ->> 'state' FROM players WHERE players.screen_id = alerts.screen_id)`;
const PLAYER_LAST_SEEN_AT = '(SELECT last_seen_at FROM players WHERE players.screen_id = alerts.screen_id AND NOT is_pending)';
const PLAYER_VERSION = '(SELECT player_version FROM players WHERE players.screen_id = alerts.screen_id)';

function isWithinOpeningHours({operating_hours: operatingHours, time_zone: timeZone}, now) {
    return [now, now - OPENING_GRACE_MS].every((instant) => isScheduleActive(operatingHours, instant, timeZone));
}

/** Screens with equal settings are evaluated as one group, so thousands of TVs that are off for the night cost a few rows. */
async function raiseAlerts(context, {type, now, condition, conditionValue, expressionsByColumn = {}, matchesGroup = () => true}) {
    const columns = {screen_id: 'screens.id', screen_name: 'name', ...expressionsByColumn};
    const groups = await context.database.queryRows(
        `SELECT DISTINCT screens.account_id, time_zone, operating_hours, player_version
         FROM ${PLAYERS_WITH_SCREENS} WHERE ${condition}`,
        [conditionValue],
    );

    await writeAlertsPerAccount(
        context,
        groups.filter((group) => matchesGroup(group) && isWithinOpeningHours(group, now)),
        `INSERT INTO alerts (account_id, type, created_at, ${Object.keys(columns)})
         SELECT screens.account_id, $2, $3, ${Object.values(columns)}
         FROM ${PLAYERS_WITH_SCREENS}
         JOIN jsonb_to_recordset($4) AS groups (time_zone jsonb, operating_hours jsonb, player_version text)
             USING (time_zone, player_version)
         WHERE screens.account_id = $5 AND ${condition}
             AND screens.operating_hours = coalesce(groups.operating_hours, 'null')
         ORDER BY name DESC`,
        (accountId, accountGroups) => [conditionValue, type, now, JSON.stringify(accountGroups), accountId],
    );
}

export function raiseOfflineAlerts(context, now) {
    return raiseAlerts(context, {
        type: 'screen_offline',
        now,
        condition: OFFLINE_CONDITION,
        conditionValue: getOfflineCutoff(now),
        expressionsByColumn: {offline_since: 'last_seen_at'},
    });
}

export function raisePlaybackAlerts(context, now) {
    return raiseAlerts(context, {type: 'playback_failed', now, condition: FAILING_CONDITION, conditionValue: now});
}

export function raiseUpdateAlerts(context, now) {
    return raiseAlerts(context, {
        type: 'player_update',
        now,
        condition: OTHER_VERSION_CONDITION,
        conditionValue: LATEST_PLAYER_VERSION,
        expressionsByColumn: {available_version: '$1'},
        matchesGroup: (group) => isPlayerOutdated(group.player_version, LATEST_PLAYER_VERSION),
    });
}

export async function resolveOfflineAlerts(context) {
    const condition = `is_open AND type = 'screen_offline' AND ${PLAYER_LAST_SEEN_AT} > offline_since`;

    await writeAlertsPerAccount(
        context,
        await context.database.queryRows(`SELECT DISTINCT account_id FROM alerts WHERE ${condition}`),
        `UPDATE alerts SET resolved_at = greatest(created_at, ${PLAYER_LAST_SEEN_AT}), revision = revision + 1
         WHERE account_id = $1 AND ${condition}`,
        (accountId) => [accountId],
    );
}

export async function resolvePlaybackAlerts(context, now) {
    const condition = `is_open AND type = 'playback_failed' AND ${PLAYBACK_STATE} = 'playing'`;

    await writeAlertsPerAccount(
        context,
        await context.database.queryRows(`SELECT DISTINCT account_id FROM alerts WHERE ${condition}`),
        `UPDATE alerts SET resolved_at = greatest(created_at, $2), revision = revision + 1 WHERE account_id = $1 AND ${condition}`,
        (accountId) => [accountId, now],
    );
}

export async function resolveUpdateAlerts(context, now) {
    const groups = await context.database.queryRows(
        `SELECT DISTINCT account_id, available_version, ${PLAYER_VERSION} FROM alerts WHERE is_open AND type = 'player_update'`,
    );

    await writeAlertsPerAccount(
        context,
        groups.filter((group) => !isPlayerOutdated(group.player_version, group.available_version)),
        `UPDATE alerts SET resolved_at = $2, revision = revision + 1
         WHERE account_id = $1 AND is_open AND type = 'player_update' AND (available_version, ${PLAYER_VERSION}) IN (
             SELECT * FROM jsonb_to_recordset($3) AS groups (available_version text, player_version text)
         )`,
        (accountId, accountGroups) => [accountId, now, JSON.stringify(accountGroups)],
    );
}
