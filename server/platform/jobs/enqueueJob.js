/**
 * Adds a job when `executor`'s transaction commits. A job runs at least once, so its task must be idempotent.
 * A job with the `jobKey` of a waiting job replaces it. A lower `priority` runs first.
 */
export async function enqueueJob(executor, taskName, payload, {jobKey = null, delayMs = 0, maxAttempts = null, priority = null} = {}) {
    await executor.query(
        `SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + $4 * interval '1 millisecond', max_attempts => $5, priority => $6)`,
        [taskName, JSON.stringify(payload), jobKey, delayMs, maxAttempts, priority],
    );
}
