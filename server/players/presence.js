import {OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {publishRecordChanges} from '../database/changeBus.js';
import {getOfflineCutoff, PLAYER_REVISION_STEP} from '../screens/screenRecords.js';
import {createSerialTask} from './serialTask.js';

const FLUSH_INTERVAL_MS = 1_000;
const OFFLINE_CHECK_INTERVAL_MS = 2_000;
// After this much silence the screen is offline, or could be before the next periodic flush.
const URGENT_SILENCE_MS = OFFLINE_THRESHOLD_MS - 5 * FLUSH_INTERVAL_MS;

// Reports are matched by token, so that a replaced player cannot change its former screen. A delayed report never lowers last_seen_at.
const STORE_REPORTS = `
    UPDATE players SET
        last_seen_at = least(greatest(last_seen_at, reports.seen_at), $3), is_pending = false, is_offline_published = false,
        player_version = reports.player_version, resolution = reports.resolution, sound_blocked = reports.sound_blocked,
        offline_capable = reports.offline_capable, applied_config_version = reports.applied_config_version,
        revision = revision + ${PLAYER_REVISION_STEP} * is_changed::integer
    FROM (
        SELECT screen_id, to_timestamp("seenAtMs" / 1000) AS seen_at, merged.*,
            is_pending OR is_offline_published OR last_seen_at < $2 OR ROW(merged.*) IS DISTINCT FROM
                (stored.player_version, stored.resolution, stored.sound_blocked, stored.offline_capable, stored.applied_config_version)
            AS is_changed
        FROM json_to_recordset($1) AS report("tokenHash" text, "seenAtMs" double precision, "playerVersion" text, resolution text,
            "soundBlocked" boolean, "offlineCapable" boolean, "configVersion" integer)
        JOIN players AS stored ON token_hash = decode("tokenHash", 'hex'),
        LATERAL (
            SELECT coalesce("playerVersion", player_version) AS player_version, coalesce(report.resolution, stored.resolution) AS resolution,
                coalesce("soundBlocked", sound_blocked) AS sound_blocked, coalesce("offlineCapable", offline_capable) AS offline_capable,
                greatest("configVersion", applied_config_version) AS applied_config_version
        ) AS merged
        ORDER BY screen_id FOR NO KEY UPDATE OF stored
    ) AS reports
    WHERE players.screen_id = reports.screen_id
    RETURNING account_id, players.screen_id, is_changed`;

const MARK_OFFLINE = `
    UPDATE players SET is_offline_published = true
    WHERE screen_id IN (
        SELECT screen_id FROM players WHERE NOT (is_pending OR is_offline_published) AND last_seen_at < $1 FOR NO KEY UPDATE SKIP LOCKED
    )
    RETURNING account_id, screen_id, true AS is_changed`;

function updatePlayers(database, statement, values) {
    return database.runTransaction(async (transaction) => {
        const changes = await transaction.queryRows(
            `WITH updated AS (${statement})
             SELECT account_id AS "accountId", json_agg(screen_id) AS ids FROM updated WHERE is_changed GROUP BY account_id`,
            values,
        );

        for (const {accountId, ids} of changes) {
            await publishRecordChanges(transaction, {accountId, collection: 'screens', ids});
        }
    });
}

/** Stores what this process's players report, one statement per batch, and publishes each change of status. */
export function createPresenceTracker({clock, database, logger, scheduler}) {
    let reportsByTokenHash = new Map();
    let lastStatusFlush = Promise.resolve();

    const flushReports = createSerialTask(async () => {
        const reports = [...reportsByTokenHash.values()];
        const now = clock.now();

        if (reports.length === 0) {
            return;
        }

        reportsByTokenHash = new Map();

        try {
            await updatePlayers(database, STORE_REPORTS, [JSON.stringify(reports), getOfflineCutoff(now), now]);
        } catch (error) {
            logger.warn({err: error}, 'Could not store player reports');
            reports.forEach((report) => reportsByTokenHash.set(report.tokenHash, {...report, ...reportsByTokenHash.get(report.tokenHash)}));
        }
    });

    scheduler.addTask('flushPlayerReports', FLUSH_INTERVAL_MS, flushReports);
    scheduler.addTask('publishOfflineScreens', OFFLINE_CHECK_INTERVAL_MS, () =>
        updatePlayers(database, MARK_OFFLINE, [getOfflineCutoff(clock.now())]),
    );

    return {
        flushReports,

        /** Resolves once the reports of players that have just connected or returned are stored. */
        waitForStatusChanges: () => lastStatusFlush,

        /** Queues what `connection` has received, once it has a config. Only a heartbeat that changes no status waits for the periodic flush. */
        reportConnection(connection) {
            const {tokenHash, seenAtMs, reportedAtMs, unreportedFields, sentConfigVersion} = connection;

            if (sentConfigVersion === 0 || seenAtMs === null) {
                return;
            }

            if (unreportedFields?.configVersion > sentConfigVersion) {
                delete unreportedFields.configVersion;
            }

            reportsByTokenHash.set(tokenHash, {...reportsByTokenHash.get(tokenHash), ...unreportedFields, tokenHash, seenAtMs});
            connection.reportedAtMs = seenAtMs;
            connection.unreportedFields = null;

            if (seenAtMs - reportedAtMs > URGENT_SILENCE_MS) {
                lastStatusFlush = flushReports();
            } else if (unreportedFields) {
                flushReports();
            }
        },
    };
}
