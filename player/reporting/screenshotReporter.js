import {computeBackoffMs} from '@vitrina/contract';
import {createSerialTask} from '../serialTask.js';

// Merges a burst of changes into one screenshot.
const DEBOUNCE_MS = 200;
// With jitter, a screenshot is sent every 2.5 to 5 minutes.
const MAX_INTERVAL_MS = 300_000;
const RETRY_BASE_MS = 5_000;

/**
 * Sends screenshots periodically and on request.
 *
 * @param {object} options
 * @param {() => boolean} options.isOnline
 * @param {() => Promise<?Blob>} options.captureScreenshot Resolves to null when there is nothing to capture yet.
 * @param {(jpegBlob: Blob) => Promise} options.sendScreenshot
 */
export function createScreenshotReporter({isOnline, captureScreenshot, sendScreenshot}) {
    let retryCount = 0;
    let debounceTimer;
    let intervalTimer;

    function scheduleReport(baseMs) {
        clearTimeout(intervalTimer);
        intervalTimer = setTimeout(reportScreenshot, computeBackoffMs(retryCount, {baseMs, maxMs: MAX_INTERVAL_MS}));
    }

    // Reporting stops while offline. The config of the next connection requests a screenshot, which resumes it.
    const reportScreenshot = createSerialTask(async () => {
        if (!isOnline()) {
            return;
        }

        let isSent = false;

        try {
            const jpegBlob = await captureScreenshot();

            if (jpegBlob) {
                await sendScreenshot(jpegBlob);
                isSent = true;
            }
        } finally {
            scheduleReport(isSent ? MAX_INTERVAL_MS : RETRY_BASE_MS);
            retryCount = isSent ? 0 : retryCount + 1;
        }
    });

    return {
        requestScreenshot() {
            clearTimeout(debounceTimer);
            debounceTimer = setTimeout(reportScreenshot, DEBOUNCE_MS);
        },
    };
}
