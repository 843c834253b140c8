const CHECK_INTERVAL_MS = 250;
// A hardware decoder can update currentTime less often than it is checked.
const MIN_STALLED_CHECK_COUNT = 3;
const MAX_STALLED_CHECK_COUNT = 5_000 / CHECK_INTERVAL_MS;

/**
 * Reports when a started video does not advance. A frozen decoder fires no `waiting` event, so the position is polled too.
 *
 * @param {HTMLVideoElement} video
 * @param {{onStallChange: (isStalled: boolean) => void, onTimeout: () => void}} events
 */
export function startStallMonitor(video, {onStallChange, onTimeout}) {
    let lastPositionSec = video.currentTime;
    let stalledCheckCount = 0;
    let isStalled = false;

    function setStalled(nextIsStalled) {
        if (nextIsStalled !== isStalled) {
            isStalled = nextIsStalled;
            onStallChange(isStalled);
        }
    }

    function checkProgress() {
        // Chromium pauses silent video in a background tab, which is no fault of the item.
        const isAdvancing = document.hidden || video.ended || (video.currentTime !== lastPositionSec && !video.seeking);

        lastPositionSec = video.currentTime;
        stalledCheckCount = isAdvancing ? 0 : stalledCheckCount + 1;

        if (isAdvancing || stalledCheckCount >= MIN_STALLED_CHECK_COUNT) {
            setStalled(!isAdvancing);
        }

        if (stalledCheckCount === MAX_STALLED_CHECK_COUNT) {
            onTimeout();
        }
    }

    const timer = setInterval(checkProgress, CHECK_INTERVAL_MS);
    const handleStall = () => setStalled(true);

    Object.assign(video, {onwaiting: handleStall, onemptied: handleStall, onplaying: () => setStalled(false)});
    setStalled(video.readyState < video.HAVE_FUTURE_DATA);

    return function stopMonitor() {
        clearInterval(timer);
        Object.assign(video, {onwaiting: null, onemptied: null, onplaying: null});
    };
}
