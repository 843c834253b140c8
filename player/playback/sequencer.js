import {createRetryTracker} from '../retryTracker.js';
import {IDLE_CONTENT} from './content.js';
import {findResumeIndex} from './resumeIndex.js';
import {createStopwatch} from './stopwatch.js';

// Counted from the moment at which the item is due, so a preloaded item also has the whole duration of its predecessor.
const LOAD_TIMEOUT_MS = 8_000;
// How long a removed or failed item may stay visible while its successor loads.
const REMOVAL_TIMEOUT_MS = 1_500;
// An item that has failed counts as recovered when it has played this long, or to its end.
const RECOVERY_DURATION_MS = 2_000;
const RETRY_POLL_INTERVAL_MS = 1_000;
const RETRY_BACKOFF = {baseMs: 5_000, maxMs: 120_000};

/** Items with the same key can share one layer. */
function getSourceKey({mediaId, url, displayMode}) {
    return [mediaId, url, displayMode].join(' ');
}

/**
 * Plays a list of PlayableItems in a loop. An item stays visible until its successor has loaded. Stalled time is not part of its duration.
 *
 * @param {object} options
 * @param {(item: object, events: object) => {playItem: Function, updateItem: Function, dispose: Function}} options.createLayer
 * @param {{startPlay: (mediaId: string) => void, setPaused: (isPaused: boolean) => void, endPlay: () => void}} options.playLog
 * @param {() => void} options.onChange Called whenever what is visible may have changed.
 */
export function createSequencer({createLayer, playLog, onChange}) {
    const retryTracker = createRetryTracker(RETRY_BACKOFF);
    const failureReasonsByKey = new Map();
    let content = IDLE_CONTENT;
    // The index of the current item while it is playing, and otherwise of the item that is due.
    let itemIndex = 0;
    // The status of a slot goes from "loading" to "loaded" while preloaded, then from "playing" to "ended" or "removed".
    let currentSlot = null;
    let preloadedSlot = null;
    let retryTimer;

    function setSlotTimer(slot, callback, delayMs) {
        clearTimeout(slot.timer);
        slot.timer = setTimeout(() => callback(slot), delayMs);
    }

    function disposeSlot(slot) {
        clearTimeout(slot?.timer);
        slot?.layer.dispose();
    }

    function setPreloadedSlot(slot) {
        disposeSlot(preloadedSlot);
        preloadedSlot = slot;
    }

    function createSlot(item) {
        const slot = {key: getSourceKey(item), status: 'loading', stopwatch: createStopwatch()};

        slot.layer = createLayer(item, {
            onLoad: () => handleLoad(slot),
            onEnded: () => handleEnd(slot),
            onError: (reason) => handleError(slot, reason),
            onStallChange: (isStalled) => handleStallChange(slot, isStalled),
        });

        return slot;
    }

    function clearCurrentSlot() {
        playLog.endPlay();
        disposeSlot(currentSlot);
        currentSlot = null;
    }

    function handleRemovalTimeout() {
        clearCurrentSlot();
        reconcileSlots();
    }

    function markCurrentSlotRemoved() {
        if (currentSlot && currentSlot.status !== 'removed') {
            currentSlot.status = 'removed';
            setSlotTimer(currentSlot, handleRemovalTimeout, REMOVAL_TIMEOUT_MS);
        }
    }

    function incrementItemIndex() {
        itemIndex = (itemIndex + 1) % content.items.length;
    }

    function isPlaying() {
        return currentSlot?.status === 'playing';
    }

    function isCurrentSource(item) {
        return Boolean(item.file) && currentSlot?.key === getSourceKey(item) && currentSlot.status !== 'removed';
    }

    function handleLoad(slot) {
        if (slot.status === 'loading') {
            slot.status = 'loaded';
        }

        reconcileSlots();
    }

    function handleEnd(slot) {
        if (slot === currentSlot && isPlaying()) {
            slot.status = 'ended';
            failureReasonsByKey.delete(slot.key);
            incrementItemIndex();
            reconcileSlots();
        }
    }

    function handleStallChange(slot, isStalled) {
        slot.stopwatch.setPaused(isStalled);

        if (slot === currentSlot) {
            playLog.setPaused(isStalled);
            scheduleEnd();
        }
    }

    function handleError(slot, reason = 'decode_failed') {
        if (slot === currentSlot) {
            playLog.endPlay();
            markCurrentSlotRemoved();
        } else if (slot === preloadedSlot) {
            setPreloadedSlot(null);
        } else {
            return;
        }

        failureReasonsByKey.set(slot.key, reason);
        retryTracker.recordFailure(slot.key);
        reconcileSlots();
    }

    function scheduleEnd() {
        if (isPlaying() && currentSlot.stopwatch.isPaused()) {
            clearTimeout(currentSlot.timer);
        } else if (isPlaying()) {
            setSlotTimer(currentSlot, handleEnd, content.items[itemIndex].durationSec * 1_000 - currentSlot.stopwatch.getElapsedMs());
        }
    }

    function playSlot(slot) {
        slot.layer.playItem();

        if (slot === preloadedSlot) {
            clearCurrentSlot();
            preloadedSlot = null;
        }

        currentSlot = Object.assign(slot, {status: 'playing'});
        slot.stopwatch.restart();
        playLog.setPaused(slot.stopwatch.isPaused());
        playLog.startPlay(content.items[itemIndex].mediaId);
        scheduleEnd();
    }

    /** Returns the first index from `startIndex`, wrapping around, whose item has a file and is not waiting for a retry, or -1. */
    function findPlayableIndex(startIndex) {
        const {items} = content;
        const isPlayable = (item) => item.file && retryTracker.isAllowed(getSourceKey(item));
        const offset = items.findIndex((_, step) => isPlayable(items[(startIndex + step) % items.length]));

        return offset === -1 ? -1 : (startIndex + offset) % items.length;
    }

    /** Returns the slot that will show `item`, and starts loading it if necessary. */
    function prepareSlot(item) {
        if (isCurrentSource(item)) {
            setPreloadedSlot(null);
        } else if (preloadedSlot?.key !== getSourceKey(item)) {
            setPreloadedSlot(createSlot(item));
        }

        const slot = preloadedSlot ?? currentSlot;

        slot.layer.updateItem(item);

        return slot;
    }

    function startDueItem() {
        const playableIndex = findPlayableIndex(itemIndex);

        if (playableIndex === -1) {
            setPreloadedSlot(null);
            clearCurrentSlot();
            retryTimer = content.items.length > 0 ? setTimeout(reconcileSlots, RETRY_POLL_INTERVAL_MS) : undefined;

            return;
        }

        itemIndex = playableIndex;

        const slot = prepareSlot(content.items[itemIndex]);

        if (slot.status !== 'loading') {
            playSlot(slot);
        } else if (!slot.timer) {
            setSlotTimer(slot, handleError, LOAD_TIMEOUT_MS);
        }
    }

    /** Brings the slots in line with `content` and `itemIndex`. Safe to call at any time. */
    function reconcileSlots() {
        clearTimeout(retryTimer);

        if (!isPlaying()) {
            startDueItem();
        }

        if (isPlaying()) {
            prepareSlot(content.items[findPlayableIndex(itemIndex + 1)]);
        }

        onChange();
    }

    return {
        /** True when the panel shows an item of the content, or the content has no items. */
        isContentVisible: () => (currentSlot ? currentSlot.status !== 'removed' : content.items.length === 0),

        /** Returns, by mediaId, why each item of the content that has not recovered since has failed. */
        getFailureReasons() {
            if (isPlaying() && currentSlot.stopwatch.getElapsedMs() >= RECOVERY_DURATION_MS) {
                failureReasonsByKey.delete(currentSlot.key);
            }

            return new Map(content.items.map((item) => [item.mediaId, failureReasonsByKey.get(getSourceKey(item))]));
        },

        /** Content with the same id continues from its position. Other content starts from its first item. */
        setContent(nextContent) {
            const {id, items} = nextContent;

            itemIndex = id === content.id ? findResumeIndex(content.items, itemIndex, items) : 0;
            content = nextContent;
            retryTracker.clearFailures();

            if (isPlaying() && items.length > 0 && isCurrentSource(items[itemIndex])) {
                currentSlot.layer.updateItem(items[itemIndex]);
                scheduleEnd();
            } else if (isPlaying() || !items.some(isCurrentSource)) {
                markCurrentSlotRemoved();
            }

            reconcileSlots();
        },
    };
}
