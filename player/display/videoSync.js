import {hasVideoPlane} from './panel.js';

const CHECK_INTERVAL_MS = 100;
const TOLERANCE_SEC = 0.008;
// A smaller error is corrected through playbackRate, which shows no jump.
const MIN_SEEK_ERROR_SEC = 0.5;
// Longer than the timeout of the stall monitor, which takes a seek for progress.
const SEEK_INTERVAL_MS = 6_000;
const MAX_SEEK_LEAD_SEC = 2;
const RATE_CHANGE_PER_SEC = 3;
const MAX_RATE_CHANGE = 0.2;
// `play()` restarts a video that is at its very end.
const END_MARGIN_SEC = 0.1;

/**
 * Keeps `video` at the position of a synchronized loop.
 *
 * @param {HTMLVideoElement} video
 * @param {() => ?number} getSyncPositionSec Returns null while the video is not playing in such a loop.
 */
export function startVideoSync(video, getSyncPositionSec) {
    let seekStartedAtMs = -Infinity;
    // The duration of the last seek. The next one aims that far ahead.
    let seekLeadSec = 0;
    let appliedRate = 1;

    const clampPosition = (positionSec) => Math.min(positionSec, (video.duration || Infinity) - END_MARGIN_SEC);

    function correctPosition() {
        const positionSec = getSyncPositionSec();
        const isMeasurable = positionSec !== null && !video.seeking && video.readyState >= video.HAVE_CURRENT_DATA;
        const lagSec = isMeasurable ? Math.min(positionSec, video.duration) - video.currentTime : 0;
        // The media pipelines of TVs do not all support fractional rates.
        const rateChange = Math.abs(lagSec) < TOLERANCE_SEC || hasVideoPlane() ? 0 : lagSec * RATE_CHANGE_PER_SEC;
        const playbackRate = 1 + Math.max(-MAX_RATE_CHANGE, Math.min(MAX_RATE_CHANGE, rateChange));

        if (Math.abs(lagSec) >= MIN_SEEK_ERROR_SEC && performance.now() - seekStartedAtMs >= SEEK_INTERVAL_MS) {
            video.currentTime = clampPosition(positionSec + seekLeadSec);
        } else if (playbackRate !== appliedRate) {
            appliedRate = playbackRate;
            video.playbackRate = playbackRate;
        }
    }

    const timer = setInterval(correctPosition, CHECK_INTERVAL_MS);

    // Loading another file resets playbackRate.
    video.addEventListener('emptied', () => (appliedRate = 1));
    video.addEventListener('seeking', () => (seekStartedAtMs = performance.now()));
    video.addEventListener('seeked', () => (seekLeadSec = Math.min(MAX_SEEK_LEAD_SEC, (performance.now() - seekStartedAtMs) / 1_000)));

    return {
        /** Returns the position at which the video starts, which is `defaultSec` outside a synchronized loop. */
        getStartPositionSec(defaultSec) {
            const positionSec = getSyncPositionSec();

            if (positionSec === null) {
                return defaultSec;
            }

            return positionSec < MIN_SEEK_ERROR_SEC ? 0 : clampPosition(positionSec);
        },

        stopSync: () => clearInterval(timer),
    };
}
