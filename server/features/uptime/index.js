import {MS_PER_HOUR} from '@vitrina/contract';
import {PLAY_RETENTION_MS} from '../reports/retention.js';
import {storePreviousHours} from './previousHours.js';
import {registerUptimeRoutes} from './routes.js';
import {recordServerHeartbeat, SERVER_HEARTBEAT_INTERVAL_MS} from './serverDowntime.js';

/** Outages are kept as long as plays. The screen ids make this an index scan. */
function deleteExpiredOutages(executor, now) {
    return executor.query(
        `WITH downtimes AS (DELETE FROM server_downtimes WHERE ended_at < $1::timestamptz - interval '1 day'),
              hours AS (DELETE FROM previous_opening_hours WHERE ended_at < $1::timestamptz - interval '1 day'),
              records AS (UPDATE uptime_records SET started_at = $1 WHERE started_at < $1::timestamptz - interval '1 day')
         DELETE FROM outages WHERE screen_id = ANY(ARRAY(SELECT screen_id FROM uptime_records)) AND ended_at < $1::timestamptz - interval '1 day'`,
        [new Date(now - PLAY_RETENTION_MS)],
    );
}

export const uptimeFeature = {
    async register(app, context) {
        const {clock, database, maintenanceDatabase, scheduler} = context;

        scheduler.addTask('recordServerHeartbeat', SERVER_HEARTBEAT_INTERVAL_MS, () => recordServerHeartbeat(database));
        scheduler.addTask('deleteExpiredOutages', 6 * MS_PER_HOUR, () => deleteExpiredOutages(maintenanceDatabase, clock.now()));
        await registerUptimeRoutes(app, context);
    },
    reactToChanges: storePreviousHours,
};
