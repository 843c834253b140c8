/**
 * Removes the waiting jobs that were enqueued with `accountId`, whose key ends with it, or whose key is one of `jobKeys`. A running job
 * ends by itself once its records are gone.
 */
export async function removeAccountJobs(executor, accountId, jobKeys) {
    await executor.query(
        `SELECT FROM graphile_worker.complete_jobs(ARRAY(
             SELECT id FROM graphile_worker.jobs WHERE flags ? (task_identifier || $1) OR key LIKE '%' || $1 OR key = ANY($2)
         ))`,
        [`:${accountId}`, jobKeys],
    );
}
