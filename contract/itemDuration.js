import {getMediaType, resolveLinkedFile} from './mediaTypes.js';

const DEFAULT_DURATION_SEC = 10;
const MAX_STILL_DURATION_SEC = 3_600;

/** Returns 1 for an item without pages. */
export function getPageCount(media) {
    return media?.pageCount ?? 1;
}

/** Returns the allowed and the default `durationSec` of a playlist item that shows `media`. */
export function getItemDurationRange(media) {
    if (getMediaType(resolveLinkedFile(media)).hasOwnDuration && media.durationSec) {
        const videoLengthSec = Math.ceil(media.durationSec);

        return {minSec: 1, maxSec: videoLengthSec, defaultSec: videoLengthSec};
    }

    const pageCount = getPageCount(media);

    return {minSec: pageCount, maxSec: pageCount * MAX_STILL_DURATION_SEC, defaultSec: pageCount * DEFAULT_DURATION_SEC};
}

/** True until the conversion of a video or a document has found what its default duration depends on. */
export function isDurationPending(media) {
    const {hasOwnDuration, hasPages} = getMediaType(media);

    return (hasOwnDuration && !media.durationSec) || (hasPages && !media.pageCount);
}

export function computeTotalDurationSec(items) {
    return items.reduce((totalSec, item) => totalSec + item.durationSec, 0);
}
