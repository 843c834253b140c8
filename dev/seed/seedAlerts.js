import {MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {LATEST_PLAYER_VERSION} from '../../server/features/screens/latestPlayerVersion.js';

function listAlertRows(screens, now) {
    const subtractMinutes = (minuteCount) => new Date(now - minuteCount * MS_PER_MINUTE);
    const getScreenColumns = (name) => ({screen_id: screens.find((screen) => screen.name === name).id, screen_name: name});

    function createOutageRow(screenName, ageMinutes, durationMinutes) {
        return {
            ...getScreenColumns(screenName),
            type: 'screen_offline',
            offline_since: subtractMinutes(ageMinutes),
            created_at: subtractMinutes(ageMinutes - OFFLINE_THRESHOLD_MS / MS_PER_MINUTE),
            resolved_at: durationMinutes && subtractMinutes(ageMinutes - durationMinutes),
        };
    }

    function createUpdateRow({name}) {
        return {
            ...getScreenColumns(name),
            type: 'player_update',
            available_version: LATEST_PLAYER_VERSION,
            created_at: subtractMinutes(190),
        };
    }

    return [
        {
            type: 'storage_low',
            storage_percent: 92,
            created_at: subtractMinutes(4.3 * MINUTES_PER_DAY),
            resolved_at: subtractMinutes(4.2 * MINUTES_PER_DAY),
        },
        createOutageRow('Lobby', 6.4 * MINUTES_PER_DAY, 9),
        createOutageRow('Café counter', 2.5 * MINUTES_PER_DAY, 14),
        ...screens.filter((screen) => screen.playerVersion).map(createUpdateRow),
        ...screens.filter((screen) => screen.offlineMinutes).map((screen) => createOutageRow(screen.name, screen.offlineMinutes)),
        {...getScreenColumns('Conference foyer'), type: 'playback_failed', created_at: subtractMinutes(7)},
    ];
}

/** Writes the account's alert history, and dates each offline screen's last contact to the start of its outage. */
export async function seedAlerts({database, client, screens, now}) {
    // The server's monitor may already have raised the update alert.
    await database.runAccountTransaction(client.accountId, (transaction) =>
        transaction.query(
            `WITH inserted AS (
                 INSERT INTO alerts (account_id, is_notified, type, screen_id, screen_name, offline_since, available_version, storage_percent,
                                     created_at, resolved_at)
                 SELECT $1, true, type, screen_id, screen_name, offline_since, available_version, storage_percent, created_at, resolved_at
                 FROM json_populate_recordset(NULL::alerts, $2) ORDER BY created_at
                 ON CONFLICT (screen_id, available_version) DO UPDATE SET created_at = excluded.created_at
                 RETURNING *
             )
             UPDATE players SET last_seen_at = offline_since, screenshot_at = offline_since
             FROM inserted WHERE players.screen_id = inserted.screen_id AND is_open AND type = 'screen_offline'`,
            [client.accountId, JSON.stringify(listAlertRows(screens, now))],
        ),
    );

    for (const alert of await client.listAll('/alerts')) {
        if (now - Date.parse(alert.createdAt) > MS_PER_DAY) {
            await client.patch(`/alerts/${alert.id}`, {read: true});
        }
    }
}
