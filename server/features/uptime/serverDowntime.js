export const SERVER_HEARTBEAT_INTERVAL_MS = 5_000;

// A shorter interruption cannot make a screen offline.
const MIN_DOWNTIME_MS = 4 * SERVER_HEARTBEAT_INTERVAL_MS;

/**
 * Records a downtime when no process has run this for MIN_DOWNTIME_MS, as after a stop, a database failure or a restore. All processes use
 * the database's clock, and the row lock lets only one of them see each gap.
 */
export function recordServerHeartbeat(executor) {
    return executor.query(
        `WITH heartbeat AS (
             UPDATE server_heartbeat SET last_seen_at = clock_timestamp()
             FROM (SELECT last_seen_at FROM server_heartbeat FOR UPDATE) AS previous
             RETURNING previous.last_seen_at AS started_at, server_heartbeat.last_seen_at AS ended_at
         )
         INSERT INTO server_downtimes SELECT * FROM heartbeat WHERE ended_at - started_at > interval '${MIN_DOWNTIME_MS} ms'`,
    );
}

/** Resolves to the downtimes that overlap `start` to `end`, as sorted `[startMs, endMs]` pairs. */
export async function listDowntimes(executor, start, end) {
    const rows = await executor.queryRows('SELECT * FROM server_downtimes WHERE ended_at > $1 AND started_at < $2 ORDER BY started_at', [
        start,
        end,
    ]);

    return rows.map((row) => [row.started_at.getTime(), row.ended_at.getTime()]);
}
