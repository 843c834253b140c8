import {computeBackoffMs} from '@vitrina/contract';
import {createSerialTask} from '../serialTask.js';

// Merges a burst of changes into one screenshot.
const DEBOUNCE_MS = 200;
const RETRY_BACKOFF = {baseMs: 5_000, maxMs: 300_000};
const SMALL_FORMAT = {maxLongSide: 640, quality: 0.7};
const FULL_FORMAT = {maxLongSide: 1_920, quality: 0.85};

/**
 * Sends a small screenshot when the content has changed, and a full one on request. A retry is always small.
 *
 * @param {object} options
 * @param {() => boolean} options.isOnline
 * @param {() => string} options.getContentKey Identifies the content and its settings. The items of one loop share a key.
 * @param {(format: {maxLongSide: number, quality: number}) => Promise<?Blob>} options.captureScreenshot Resolves to null when there is
 *     nothing to capture yet.
 * @param {(jpegBlob: Blob) => Promise} options.sendScreenshot
 */
export function createScreenshotReporter({isOnline, getContentKey, captureScreenshot, sendScreenshot}) {
    let reportedKey = null;
    let isFullRequested = false;
    let retryCount = 0;
    let debounceTimer;
    let retryTimer;

    // Reporting stops while offline. The config of the next connection calls reportChange, which resumes it.
    const reportScreenshot = createSerialTask(async () => {
        if (!isOnline() || (getContentKey() === reportedKey && !isFullRequested)) {
            return;
        }

        const contentKey = getContentKey();
        const isFull = isFullRequested;

        clearTimeout(retryTimer);
        reportedKey = null;
        isFullRequested = false;

        try {
            const jpegBlob = await captureScreenshot(isFull ? FULL_FORMAT : SMALL_FORMAT);

            if (jpegBlob) {
                await sendScreenshot(jpegBlob);
                reportedKey = contentKey;
                retryCount = 0;
            }
        } finally {
            if (reportedKey === null) {
                retryTimer = setTimeout(reportScreenshot, computeBackoffMs(retryCount++, RETRY_BACKOFF));
            }
        }
    });

    function reportChange() {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(reportScreenshot, DEBOUNCE_MS);
    }

    return {
        /** To be called when the result of `getContentKey` may have changed. */
        reportChange,

        requestFullScreenshot() {
            isFullRequested = true;
            reportChange();
        },
    };
}
