// Resizing a window fires an event for every frame.
const DEBOUNCE_MS = 200;

/** Sends the `status` message whenever the result of `getStatus` has changed. */
export function createStatusReporter({getStatus, sendMessage}) {
    let reportedJson = null;
    let debounceTimer;

    function sendChangedStatus() {
        const status = getStatus();

        if (JSON.stringify(status) !== reportedJson) {
            reportedJson = JSON.stringify(status);
            sendMessage({type: 'status', ...status});
        }
    }

    function reportChange() {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(sendChangedStatus, DEBOUNCE_MS);
    }

    return {
        reportChange,

        /** Sends the status again, as each new connection requires. */
        reset() {
            reportedJson = null;
            reportChange();
        },
    };
}
