import {clampValue, getItemDurationRange, getMediaType, isDurationPending, resolveLinkedFile} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';

/**
 * @typedef {object} DraftItem
 * @property {string} key The item's id, which a save keeps.
 * @property {string} mediaId
 * @property {?number} durationSec Null for the media's default, so that a video keeps its own length when that becomes known or changes.
 * @property {?Schedule} schedule
 * @property {number} [storedDurationSec] The server's value. Undefined for an unsaved item.
 * @property {string} [invalidDurationText] Typed text that is no duration in the media's range. It blocks a save.
 */

/** @returns {DraftItem} */
export function createDraftItem({mediaId, durationSec = null, schedule = null}) {
    return {key: createUuid(), mediaId, durationSec, schedule};
}

/** Returns the `durationSec` of a DraftItem that shows `media`, which is undefined while it is not loaded. */
export function normalizeDuration(durationSec, media) {
    const {hasOwnDuration, hasPages} = getMediaType(resolveLinkedFile(media));

    return (hasOwnDuration || hasPages) && durationSec === getItemDurationRange(media).defaultSec ? null : durationSec;
}

/** Converts the `durationSec` of a DraftItem to a number in the range of `media`. */
export function resolveDuration(durationSec, media) {
    if (!media) {
        return durationSec;
    }

    const {minSec, maxSec, defaultSec} = getItemDurationRange(media);

    return clampValue(durationSec ?? defaultSec, minSec, maxSec);
}

/** Omits a duration that is not known yet, so that the server fills it in. */
export function buildRequestItems(items, getMedia) {
    return items.map(({key: id, mediaId, durationSec, schedule}) => {
        const media = getMedia(mediaId);
        const requestDurationSec = isDurationPending(media) ? durationSec : resolveDuration(durationSec, media);

        return {id, mediaId, schedule, ...(requestDurationSec !== null && {durationSec: requestDurationSec})};
    });
}

export function insertItem(items, item, index) {
    return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem(items, itemKey) {
    return items.filter(({key}) => key !== itemKey);
}

/** Returns `items` unchanged when none has `itemKey`. */
export function moveItem(items, itemKey, targetIndex) {
    const item = items.find(({key}) => key === itemKey);

    return item ? insertItem(removeItem(items, itemKey), item, targetIndex) : items;
}

export function setItemDurations(items, isMatch, durationSec, invalidDurationText) {
    return items.map((item) => (isMatch(item) ? {...item, durationSec, invalidDurationText} : item));
}

export function setItemSchedule(items, itemKey, schedule) {
    return items.map((item) => (item.key === itemKey ? {...item, schedule} : item));
}
