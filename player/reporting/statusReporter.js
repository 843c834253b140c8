// Merges a burst of changes, such as a resized window or many small downloads, into one message.
const THROTTLE_MS = 500;

/** Sends the `status` message whenever the result of `getStatus` has changed. */
export function createStatusReporter({isOnline, getStatus, sendMessage}) {
    let reportedJson = null;
    let throttleTimer = null;

    function sendChangedStatus() {
        const status = getStatus();

        if (JSON.stringify(status) !== reportedJson) {
            reportedJson = JSON.stringify(status);
            sendMessage({type: 'status', ...status});
        }
    }

    function reportChange() {
        throttleTimer ??= setTimeout(() => {
            throttleTimer = null;

            if (isOnline()) {
                sendChangedStatus();
            }
        }, THROTTLE_MS);
    }

    return {
        reportChange,

        /** Sends the status again, as each new connection requires. */
        resetStatus() {
            reportedJson = null;
            reportChange();
        },
    };
}
