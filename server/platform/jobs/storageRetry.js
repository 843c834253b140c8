import {enqueueJob} from './enqueueJob.js';
import {parseAccountId} from './queueAdmission.js';

const RETRY_DELAY_MS = 5_000;

/** Wraps a task. While the media store is unavailable, a new job replaces the failed one, so that the outage uses up no attempt. */
export function addStorageRetry(executeTask, {database, logger}) {
    return async (payload, helpers) => {
        try {
            await executeTask(payload, helpers);
        } catch (error) {
            if (error.code !== 'storage_unavailable') {
                throw error;
            }

            const {job} = helpers;

            logger.warn({err: error}, `${job.task_identifier} runs again in ${RETRY_DELAY_MS} ms`);
            await enqueueJob(database, job.task_identifier, payload, {
                accountId: parseAccountId(job),
                jobKey: job.key,
                delayMs: RETRY_DELAY_MS,
                maxAttempts: job.max_attempts,
                priority: job.priority,
            });
        }
    };
}
