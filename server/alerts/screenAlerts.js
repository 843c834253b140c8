// Each check first finds the affected accounts without a lock, then evaluates its condition again in an account transaction. So a check
// with nothing to do is one query, and processes that find the same change write it once.

import {isPlayerOutdated, isScheduleActive} from '@vitrina/contract';
import {LATEST_PLAYER_VERSION} from '../players/latestVersion.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';
import {writeAlerts} from './alertWrites.js';

// The time that a TV has to start up after the opening hours begin.
const OPENING_GRACE_MS = 120_000;

const OFFLINE_CONDITION = `last_seen_at < $1
    AND NOT EXISTS (SELECT FROM alerts WHERE alerts.screen_id = players.screen_id AND is_open AND type = 'screen_offline')`;
const OTHER_VERSION_CONDITION = `player_version <> $1
    AND NOT EXISTS (SELECT FROM alerts WHERE alerts.screen_id = players.screen_id AND available_version = $1)`;
const RETURNED_CONDITION = `players.screen_id = alerts.screen_id AND is_open AND type = 'screen_offline'
    AND NOT is_pending AND last_seen_at > offline_since`;

function isWithinOpeningHours({operating_hours: operatingHours, time_zone: timeZone}, now) {
    return [now, now - OPENING_GRACE_MS].every((instant) => isScheduleActive(operatingHours, instant, timeZone));
}

/** Runs `statement` once for each account in `rows`. Its last parameter, after `values`, is that account's rows as JSON. */
async function writeAlertsPerAccount(database, rows, statement, values) {
    const rowsByAccountId = new Map(rows.map((row) => [row.account_id, []]));

    rows.forEach((row) => rowsByAccountId.get(row.account_id).push(row));

    for (const [accountId, accountRows] of rowsByAccountId) {
        await database.runAccountTransaction(accountId, (transaction) =>
            writeAlerts(transaction, accountId, statement, [...values, JSON.stringify(accountRows)]),
        );
    }
}

/** Screens with equal settings are judged as one group, so thousands of TVs that are off for the night cost a few rows. */
async function raiseAlerts(database, {type, now, condition, conditionValue, detailColumn, detailExpression, matchesGroup = () => true}) {
    const groups = await database.queryRows(
        `SELECT DISTINCT screens.account_id, time_zone, operating_hours, player_version
         FROM players JOIN screens ON screens.id = screen_id WHERE ${condition}`,
        [conditionValue],
    );

    await writeAlertsPerAccount(
        database,
        groups.filter((group) => matchesGroup(group) && isWithinOpeningHours(group, now)),
        `INSERT INTO alerts (account_id, type, created_at, screen_id, screen_name, ${detailColumn})
         SELECT screens.account_id, $2, $3, screens.id, name, ${detailExpression}
         FROM players JOIN screens ON screens.id = screen_id
         JOIN jsonb_to_recordset($4) AS groups (account_id uuid, time_zone text, operating_hours jsonb, player_version text)
             USING (time_zone, player_version)
         WHERE screens.account_id = groups.account_id AND ${condition}
             AND coalesce(screens.operating_hours, 'null') = coalesce(groups.operating_hours, 'null')
         ORDER BY name DESC`,
        [conditionValue, type, now],
    );
}

export function raiseOfflineAlerts(database, now) {
    return raiseAlerts(database, {
        type: 'screen_offline',
        now,
        condition: OFFLINE_CONDITION,
        conditionValue: getOfflineCutoff(now),
        detailColumn: 'offline_since',
        detailExpression: 'last_seen_at',
    });
}

export function raiseUpdateAlerts(database, now) {
    return raiseAlerts(database, {
        type: 'player_update',
        now,
        condition: OTHER_VERSION_CONDITION,
        conditionValue: LATEST_PLAYER_VERSION,
        detailColumn: 'available_version',
        detailExpression: '$1',
        matchesGroup: (group) => isPlayerOutdated(group.player_version, LATEST_PLAYER_VERSION),
    });
}

export async function resolveOfflineAlerts(database) {
    await writeAlertsPerAccount(
        database,
        await database.queryRows(`SELECT alerts.account_id, id FROM alerts JOIN players ON ${RETURNED_CONDITION}`),
        `UPDATE alerts SET resolved_at = greatest(created_at, last_seen_at), revision = alerts.revision + 1
         FROM players, jsonb_to_recordset($1) AS returned (id uuid) WHERE alerts.id = returned.id AND ${RETURNED_CONDITION}`,
        [],
    );
}

export async function resolveUpdateAlerts(database, now) {
    const groups = await database.queryRows(
        `SELECT DISTINCT alerts.account_id, player_version, available_version
         FROM alerts JOIN players USING (screen_id) WHERE is_open AND type = 'player_update'`,
    );

    await writeAlertsPerAccount(
        database,
        groups.filter((group) => !isPlayerOutdated(group.player_version, group.available_version)),
        `UPDATE alerts SET resolved_at = $1, revision = alerts.revision + 1
         FROM players JOIN jsonb_to_recordset($2) AS groups (account_id uuid, player_version text, available_version text)
             USING (account_id, player_version)
         WHERE alerts.screen_id = players.screen_id AND alerts.available_version = groups.available_version AND is_open`,
        [now],
    );
}
