import {createEmitter} from 'core/primitives/observable';
import {createThrottle} from 'core/primitives/tasks';

const PUBLISH_INTERVAL_MS = 250;
const RATE_WINDOW_MS = 8_000;
// The first bytes only fill the socket's buffer, so an earlier estimate would be far too low.
const MIN_SAMPLE_DURATION_MS = 1_500;

/** Returns null while the rate is unknown. `samples` are `{timeMs, ratio}`, oldest first. */
function estimateRemainingSec(samples) {
    const [first] = samples;
    const last = samples.at(-1);
    const durationMs = last.timeMs - first.timeMs;

    if (durationMs < MIN_SAMPLE_DURATION_MS || last.ratio <= first.ratio) {
        return null;
    }

    return Math.round(((1 - last.ratio) / (last.ratio - first.ratio)) * (durationMs / 1_000));
}

/** The progress of each running transfer. It is apart from the uploads, so that a report renders one row and writes nothing. */
export function createProgressTracker() {
    const progressById = new Map();
    const changes = createEmitter();

    function trackTransfer(id, initialRatio) {
        let samples = [];
        let ratio = initialRatio;

        const throttle = createThrottle(() => {
            const timeMs = Date.now();

            // A request that is repeated after a token refresh lowers the ratio.
            samples = [...samples.filter((sample) => timeMs - sample.timeMs <= RATE_WINDOW_MS && sample.ratio <= ratio), {timeMs, ratio}];
            progressById.set(id, {ratio, remainingSec: estimateRemainingSec(samples)});
            samples = ratio > initialRatio ? samples : [];
            changes.emit();
        }, PUBLISH_INTERVAL_MS);

        progressById.set(id, {ratio, remainingSec: null});
        changes.emit();

        return {
            reportProgress({sentBytes, totalBytes}) {
                ratio = totalBytes > 0 ? sentBytes / totalBytes : 0;
                throttle.requestCall();
            },
            stopTracking() {
                throttle.cancelPendingCall();
                progressById.delete(id);
                changes.emit();
            },
        };
    }

    return {
        trackTransfer,
        /** Returns `{ratio, remainingSec}`, or undefined unless the upload is being sent. */
        getProgress: (id) => progressById.get(id),
        subscribeToProgress: changes.subscribe,
    };
}
