import {storeConversionProgress} from './conversionState.js';

// Each write is sent to every app of the account. A conversion that ends sooner reports nothing.
const REPORT_INTERVAL_MS = 2_000;
// The item is not ready when its encoder has finished.
const MAX_PERCENT = 99;

/** Calls `operation(onProgress)`, and meanwhile stores the latest ratio that it passed to `onProgress` in the item `row`. */
export async function runWithProgress(context, row, operation) {
    let latestPercent;
    let storedPercent;
    let pendingWrite = null;

    const timer = setInterval(() => {
        if (!pendingWrite && latestPercent !== storedPercent) {
            storedPercent = latestPercent;
            pendingWrite = storeConversionProgress(context, row, storedPercent / 100)
                .catch((error) => context.logger.warn({err: error, mediaId: row.id}, 'Could not store the conversion progress'))
                .finally(() => (pendingWrite = null));
        }
    }, REPORT_INTERVAL_MS);

    try {
        return await operation((ratio) => (latestPercent = Math.min(MAX_PERCENT, Math.floor(ratio * 100))));
    } finally {
        clearInterval(timer);
        await pendingWrite;
    }
}
