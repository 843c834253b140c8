import {listJobFlags} from './queueAdmission.js';

/**
 * Adds a job when `executor`'s transaction commits. A job runs at least once, so its task must be idempotent.
 * A job with the `jobKey` of a waiting job replaces it. A queue serves each `accountId` in turn, and within a round a lower `priority` first.
 * A job without an `accountId` yields to those with one.
 */
export async function enqueueJob(
    executor,
    taskName,
    payload,
    {accountId, jobKey = null, delayMs = 0, maxAttempts = null, priority = null} = {},
) {
    await executor.query(
        `SELECT FROM graphile_worker.add_job(
             $1, $2, job_key => $3, run_at => now() + $4 * interval '1 millisecond', max_attempts => $5, priority => $6, flags => $7
         )`,
        [taskName, JSON.stringify(payload), jobKey, delayMs, maxAttempts, priority, listJobFlags(taskName, accountId)],
    );
}
