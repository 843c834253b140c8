import {randomUUID} from 'node:crypto';
import {OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {getOfflineCutoff, PLAYER_REVISION_STEP} from '../screens/screenRecords.js';
import {createSerialTask} from './serialTask.js';

const FLUSH_INTERVAL_MS = 1_000;
const OFFLINE_CHECK_INTERVAL_MS = 2_000;
// After this long without a report the screen is offline, or could be before the next periodic flush.
const IMMEDIATE_FLUSH_THRESHOLD_MS = OFFLINE_THRESHOLD_MS - 5 * FLUSH_INTERVAL_MS;

// Reports are matched by token, so that a replaced player cannot change its former screen. A delayed report never lowers last_seen_at.
// A report without seenAtMs states only whether the process $4 has a socket of the player. A hello, which has a playerVersion, discards the
// playback from before an outage.
const STORE_REPORTS = `
    UPDATE players SET
        last_seen_at = least(greatest(last_seen_at, reports.seen_at), $3), connection_owner_ids = reports.owner_ids,
        is_pending = is_pending AND reports.seen_at IS NULL, is_offline_published = is_offline_published AND reports.seen_at IS NULL,
        player_version = reports.player_version, resolution = reports.resolution, sound_blocked = reports.sound_blocked,
        offline_capable = reports.offline_capable, applied_config_version = reports.applied_config_version,
        playback = reports.playback, device = reports.device,
        failing_since = CASE WHEN reports.playback ->> 'state' = 'failing'
            THEN coalesce(CASE WHEN last_seen_at >= $2 THEN failing_since END, $3) END,
        revision = revision + ${PLAYER_REVISION_STEP} * is_changed::integer
    FROM (
        SELECT screen_id, to_timestamp("seenAtMs" / 1000) AS seen_at, merged.*, owner_ids,
            ("seenAtMs" IS NOT NULL AND (is_pending OR is_offline_published OR last_seen_at < $2))
            OR (owner_ids = '{}') <> (connection_owner_ids = '{}') OR ROW(merged.*) IS DISTINCT FROM
                (stored.player_version, stored.resolution, stored.sound_blocked, stored.offline_capable, stored.applied_config_version,
                    stored.playback, stored.device)
            AS is_changed
        FROM json_to_recordset($1) AS report("tokenHash" text, "seenAtMs" double precision, "playerVersion" text, resolution text,
            "soundBlocked" boolean, "offlineCapable" boolean, "configVersion" integer, "isConnected" boolean,
            playback jsonb, device jsonb)
        JOIN players AS stored ON token_hash = decode("tokenHash", 'hex'),
        LATERAL (
            SELECT coalesce("playerVersion", player_version) AS player_version, coalesce(report.resolution, stored.resolution) AS resolution,
                coalesce("soundBlocked", sound_blocked) AS sound_blocked, coalesce("offlineCapable", offline_capable) AS offline_capable,
                greatest("configVersion", applied_config_version) AS applied_config_version,
                coalesce(report.playback, CASE WHEN "playerVersion" IS NULL OR last_seen_at >= $2 THEN stored.playback END) AS playback,
                coalesce(report.device, stored.device) AS device
        ) AS merged,
        LATERAL (SELECT array_remove(connection_owner_ids, $4) || CASE WHEN "isConnected" THEN ARRAY[$4] END AS owner_ids) AS owners
        ORDER BY screen_id FOR NO KEY UPDATE OF stored
    ) AS reports
    WHERE players.screen_id = reports.screen_id
    RETURNING account_id, players.screen_id, is_changed`;

const MARK_OFFLINE = `
    UPDATE players SET is_offline_published = true
    WHERE screen_id IN (
        SELECT screen_id FROM players WHERE NOT is_offline_published AND last_seen_at < $1 FOR NO KEY UPDATE SKIP LOCKED
    )
    RETURNING account_id, screen_id, true AS is_changed`;

const REMOVE_OWNER = `
    UPDATE players SET connection_owner_ids = array_remove(connection_owner_ids, $1), revision = revision + 1
    WHERE screen_id IN (SELECT screen_id FROM players WHERE $1 = ANY(connection_owner_ids) FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING account_id, screen_id, true AS is_changed`;

/** Runs an UPDATE of `players` that returns `account_id`, `screen_id` and `is_changed`, and publishes the changed Screens. */
export function updatePlayers(database, statement, values) {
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

/**
 * Stores what this process's players report, and publishes each change of `status` and `isConnected`. A batch is one statement across
 * accounts, so it is not a command.
 */
export function createPresenceTracker({bus, clock, database, livenessLocks, logger, scheduler}, {registry}) {
    const ownerId = randomUUID();
    const listDeadOwnerIds = livenessLocks.createDeadOwnerDetector(
        'SELECT unnest(connection_owner_ids) AS owner_id FROM players GROUP BY connection_owner_ids',
    );
    let reportsByTokenHash = new Map();
    let lastStatusFlush = Promise.resolve();

    const flushReports = createSerialTask(async () => {
        const reports = [...reportsByTokenHash.values()].map((report) => ({
            ...report,
            isConnected: registry.findConnections(report.tokenHash).length > 0,
        }));
        const now = clock.now();

        if (reports.length === 0) {
            return;
        }

        reportsByTokenHash = new Map();

        try {
            await updatePlayers(database, STORE_REPORTS, [JSON.stringify(reports), getOfflineCutoff(now), now, ownerId]);
        } catch (error) {
            logger.warn({err: error}, 'Could not store player reports');
            reports.forEach((report) => reportsByTokenHash.set(report.tokenHash, {...report, ...reportsByTokenHash.get(report.tokenHash)}));
        }
    });

    function queueReport({tokenHash, screenId, cloneCode}, fields) {
        if (screenId && !cloneCode) {
            reportsByTokenHash.set(tokenHash, {...reportsByTokenHash.get(tokenHash), ...fields, tokenHash});
        }
    }

    livenessLocks.acquireLock(ownerId);
    // While this process held no lock, another one may have removed its ownerId.
    bus.subscribe('reconnected', () => registry.connections.forEach((connection) => queueReport(connection)));
    scheduler.addTask('removeDeadConnectionOwners', OFFLINE_CHECK_INTERVAL_MS, async () => {
        for (const deadOwnerId of await listDeadOwnerIds()) {
            await updatePlayers(database, REMOVE_OWNER, [deadOwnerId]);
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

        /** Waits for the periodic flush, so a player that reconnects before it causes no event. */
        reportDisconnection: (connection) => queueReport(connection),

        /** Queues what `connection` has received, once it has a config. Only a heartbeat that changes no status waits for the periodic flush. */
        reportConnection(connection) {
            const {seenAtMs, reportedAtMs, unreportedFields, sentConfigVersion} = connection;

            if (sentConfigVersion === 0) {
                return;
            }

            // The socket was opened before the pairing, so the screen is connected but stays pending.
            if (seenAtMs === null) {
                queueReport(connection);
                lastStatusFlush = flushReports();

                return;
            }

            if (unreportedFields?.configVersion > sentConfigVersion) {
                delete unreportedFields.configVersion;
            }

            queueReport(connection, {...unreportedFields, seenAtMs});
            connection.reportedAtMs = seenAtMs;
            connection.unreportedFields = null;

            if (seenAtMs - reportedAtMs > IMMEDIATE_FLUSH_THRESHOLD_MS) {
                lastStatusFlush = flushReports();
            } else if (unreportedFields) {
                flushReports();
            }
        },
    };
}
