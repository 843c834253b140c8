import {createStopwatch} from './stopwatch.js';

/**
 * A layer and its state in the sequencer.
 *
 * @typedef {object} Slot
 * @property {string} key
 * @property {string} mediaId
 * @property {number} fileRevision
 * @property {number} [page]
 * @property {string} status From "loading" to "loaded" while preloaded, then from "playing" to "ended" or "removed".
 * @property {?number} startTimeMs The Unix time of the item's position 0 in synchronized content, and otherwise null.
 */

/** Items with the same key can share one layer. */
export function getSourceKey({mediaId, url, displayMode, page}) {
    return [mediaId, url, displayMode, page].join(' ');
}

/** @returns {Slot} Each of `handlers` gets the slot as its first argument. */
export function createSlot(item, {createLayer, getTime, handlers}) {
    const {mediaId, page, fileRevision = 0} = item;
    const slot = {key: getSourceKey(item), mediaId, page, fileRevision, status: 'loading', startTimeMs: null, stopwatch: createStopwatch()};

    slot.layer = createLayer(item, {
        onLoad: () => handlers.handleLoad(slot),
        onEnded: () => handlers.handleEnd(slot),
        onError: (reason) => handlers.handleError(slot, reason),
        onStallChange: (isStalled) => handlers.handleStallChange(slot, isStalled),
        getSyncPositionSec: () => (slot.startTimeMs === null ? null : (getTime() - slot.startTimeMs) / 1_000),
    });

    return slot;
}

export function setSlotTimer(slot, callback, delayMs) {
    clearTimeout(slot.timer);
    slot.timer = setTimeout(() => callback(slot), delayMs);
}

export function disposeSlot(slot) {
    clearTimeout(slot?.timer);
    slot?.layer.dispose();
}

/** True when `slot` shows a later page of the document in `previousSlot`, so that both belong to one play. */
export function isSamePass(previousSlot, slot) {
    return previousSlot?.mediaId === slot.mediaId && previousSlot.status !== 'removed' && slot.page > previousSlot.page;
}
