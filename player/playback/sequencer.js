import {getFileKey} from '../offline/mediaPaths.js';
import {createRetryTracker} from '../retryTracker.js';
import {IDLE_CONTENT} from './content.js';
import {findResumeIndex} from './resumeIndex.js';
import {createSlot, disposeSlot, getSourceKey, isSamePass, setSlotTimer} from './slots.js';
import {createSyncTimeline} from './syncTimeline.js';

// Counted from the moment at which the item is due, so a preloaded item also has the whole duration of its predecessor.
const LOAD_TIMEOUT_MS = 8_000;
// How long a removed or failed item may stay visible while its successor loads.
const REMOVAL_TIMEOUT_MS = 1_500;
// An item that has failed counts as recovered when it has played this long, or to its end.
const RECOVERY_DURATION_MS = 2_000;
// How soon an item's retry, or a correction of the clock, takes effect.
const POLL_INTERVAL_MS = 1_000;
const RETRY_BACKOFF = {baseMs: 5_000, maxMs: 120_000};

/**
 * Plays a list of PlayableItems in a loop. An item stays visible until its successor has loaded. Stalled time is not part of its duration.
 * In content that `isSynchronized`, only the clock decides which item is due.
 *
 * @param {object} options
 * @param {(item: object, events: object) => {playItem: Function, updateItem: Function, dispose: Function}} options.createLayer
 * @param {() => number} options.getTime The server's Unix time.
 * @param {{startPlay: (mediaId: string, fileRevision: number) => void, setPaused: (isPaused: boolean) => void, endPlay: () => void}} options.playLog
 * @param {() => void} options.onChange Called whenever what is visible may have changed.
 */
export function createSequencer({createLayer, getTime, playLog, onChange}) {
    const slotOptions = {createLayer, getTime, handlers: {handleLoad, handleEnd, handleError, handleStallChange}};
    const findSyncPosition = createSyncTimeline(getTime);
    const retryTracker = createRetryTracker(RETRY_BACKOFF);
    const failureReasonsByKey = new Map();
    let content = IDLE_CONTENT;
    // The index of the current item while it is playing, and otherwise of the item that is due.
    let itemIndex = 0;
    let currentSlot = null;
    let preloadedSlot = null;
    let reconcileTimer;

    const isPlaying = () => currentSlot?.status === 'playing';
    const isPlayable = (item) => item.file && retryTracker.isAllowed(getSourceKey(item));
    const isCurrentSource = (item) => Boolean(item?.file) && currentSlot?.key === getSourceKey(item) && currentSlot.status !== 'removed';

    function setPreloadedSlot(slot) {
        disposeSlot(preloadedSlot);
        preloadedSlot = slot;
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

    function handleLoad(slot) {
        if (slot.status === 'loading') {
            slot.status = 'loaded';
            clearTimeout(slot.timer);
        }

        reconcileSlots();
    }

    function markCurrentSlotEnded() {
        currentSlot.status = 'ended';
        failureReasonsByKey.delete(currentSlot.key);
    }

    function handleEnd(slot) {
        if (slot === currentSlot && isPlaying() && !content.isSynchronized) {
            markCurrentSlotEnded();
            itemIndex = (itemIndex + 1) % content.items.length;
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
        if (isPlaying() && (content.isSynchronized || currentSlot.stopwatch.isPaused())) {
            clearTimeout(currentSlot.timer);
        } else if (isPlaying()) {
            setSlotTimer(currentSlot, handleEnd, content.items[itemIndex].durationSec * 1_000 - currentSlot.stopwatch.getElapsedMs());
        }
    }

    function playSlot(slot, startTimeMs) {
        const isNewPlay = !isSamePass(currentSlot, slot);

        slot.startTimeMs = startTimeMs;
        slot.layer.playItem();

        if (slot === preloadedSlot) {
            disposeSlot(currentSlot);
            preloadedSlot = null;
        }

        currentSlot = Object.assign(slot, {status: 'playing'});
        slot.stopwatch.restart();
        playLog.setPaused(slot.stopwatch.isPaused());
        scheduleEnd();

        if (isNewPlay) {
            playLog.startPlay(slot.mediaId, slot.fileRevision);
        }
    }

    /** Returns the first index from `startIndex`, wrapping around, whose item has a file and is not waiting for a retry, or -1. */
    function findPlayableIndex(startIndex) {
        const {items} = content;
        const offset = items.findIndex((_, step) => isPlayable(items[(startIndex + step) % items.length]));

        return offset === -1 ? -1 : (startIndex + offset) % items.length;
    }

    /** Returns the slot that will show `item`, and starts loading it if necessary. */
    function prepareSlot(item) {
        if (isCurrentSource(item)) {
            setPreloadedSlot(null);
        } else if (preloadedSlot?.key !== getSourceKey(item)) {
            setPreloadedSlot(createSlot(item, slotOptions));
        }

        const slot = preloadedSlot ?? currentSlot;

        slot.layer.updateItem(item);

        return slot;
    }

    /** Plays the item at `index` as soon as it has loaded. An `index` of -1 empties the panel. */
    function startItem(index, startTimeMs = null) {
        if (index === -1) {
            setPreloadedSlot(null);
            clearCurrentSlot();

            return;
        }

        itemIndex = index;

        const slot = prepareSlot(content.items[itemIndex]);

        if (slot.status !== 'loading') {
            playSlot(slot, startTimeMs);
        } else if (!slot.timer) {
            setSlotTimer(slot, handleError, LOAD_TIMEOUT_MS);
        }
    }

    /** Returns the time until the next item is due. After an edit, an item that is still due continues its play at the new position. */
    function followClock(isEdited) {
        const {index, startTimeMs, remainingMs} = findSyncPosition(content.items, isPlayable);

        if (isCurrentSource(content.items[index]) && (isEdited || currentSlot.startTimeMs === startTimeMs)) {
            itemIndex = index;
            Object.assign(currentSlot, {status: 'playing', startTimeMs});
            scheduleEnd();
        } else {
            if (isPlaying()) {
                markCurrentSlotEnded();
            }

            startItem(index, startTimeMs);
        }

        return remainingMs;
    }

    /** Brings the slots in line with `content` and `itemIndex`. Safe to call at any time. */
    function reconcileSlots({isEdited = false} = {}) {
        const remainingMs = content.isSynchronized ? followClock(isEdited) : Infinity;

        if (!content.isSynchronized && !isPlaying()) {
            startItem(findPlayableIndex(itemIndex));
        }

        clearTimeout(reconcileTimer);

        if (content.items.length > 0 && (content.isSynchronized || !currentSlot)) {
            reconcileTimer = setTimeout(reconcileSlots, Math.min(remainingMs, POLL_INTERVAL_MS));
        }

        if (isPlaying()) {
            prepareSlot(content.items[findPlayableIndex(itemIndex + 1)]);
        }

        onChange();
    }

    return {
        /** True when the panel shows an item of the content, or the content has no items. */
        isContentVisible: () => (currentSlot ? currentSlot.status !== 'removed' : content.items.length === 0),

        /** Returns, by getFileKey, why each item of the content that has not recovered since has failed. */
        getFailureReasons() {
            if (isPlaying() && currentSlot.stopwatch.getElapsedMs() >= RECOVERY_DURATION_MS) {
                failureReasonsByKey.delete(currentSlot.key);
            }

            return new Map(content.items.map((item) => [getFileKey(item), failureReasonsByKey.get(getSourceKey(item))]));
        },

        /** Content with the same id continues from its position. Other content starts from its first item. */
        setContent(nextContent) {
            const {id, items} = nextContent;
            const currentItem = items.find(isCurrentSource);

            itemIndex = id === content.id ? findResumeIndex(content.items, itemIndex, items) : 0;
            content = nextContent;
            retryTracker.clearFailures();

            if (isPlaying() && isCurrentSource(items[itemIndex])) {
                currentSlot.startTimeMs = content.isSynchronized ? currentSlot.startTimeMs : null;
                scheduleEnd();
            } else if ((isPlaying() && !content.isSynchronized) || !currentItem) {
                markCurrentSlotRemoved();
            }

            if (currentItem) {
                currentSlot.layer.updateItem(currentItem);
            }

            reconcileSlots({isEdited: true});
        },
    };
}
