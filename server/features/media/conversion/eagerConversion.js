import {randomUUID} from 'node:crypto';
import {runConversion} from './conversionJobs.js';
import {enqueueConversionJob} from './conversionState.js';

const TASK_NAME = 'convertImage';
// Longer than a JPEG takes, so that the job has work only after a crash.
const FALLBACK_DELAY_MS = 3_000;

/**
 * While this process converts nothing else, it renders a JPEG during the fsync and the transaction of its upload. The result is stored only
 * after that transaction commits. The queued job handles every failure.
 */
export function createEagerConverter(context, {hasRunningJobs}) {
    const {database, files, logger} = context;
    let activeConversion = null;

    async function convertUpload({accountId, conversionId, key}, commitPromise) {
        const row = {account_id: accountId, conversion_id: conversionId, pending_original_key: key, pending_rotation: 0};

        try {
            await runConversion(context, {taskName: TASK_NAME, row, commitPromise});
        } catch {
            await commitPromise;
            await enqueueConversionJob(database, TASK_NAME, conversionId);
        }
    }

    return {
        waitUntilIdle: async () => activeConversion,

        /** Flushes the original to disk, then resolves to `storeUpload(upload)`, which must pass its argument to enqueueUploadConversion. */
        commitUpload(accountId, receivedUpload, storeUpload) {
            const isEager = receivedUpload.key.endsWith('.jpg') && !activeConversion && !hasRunningJobs();
            const upload = {...receivedUpload, accountId, conversionId: randomUUID(), delayMs: isEager ? FALLBACK_DELAY_MS : 0};
            const commitPromise = files.syncFiles([upload.key]).then(() => storeUpload(upload));

            if (isEager) {
                activeConversion = convertUpload(upload, commitPromise)
                    .catch((error) => logger.debug({err: error}, 'Discarded an eager conversion'))
                    .finally(() => (activeConversion = null));
            }

            return commitPromise;
        },
    };
}
