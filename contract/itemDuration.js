import {getMediaType} from './mediaTypes.js';

const DEFAULT_DURATION_SEC = 10;
const MAX_STILL_DURATION_SEC = 3_600;

/** Returns the allowed and the default `durationSec` of a playlist item that shows `media`. */
export function getItemDurationRange(media) {
    if (getMediaType(media).hasOwnDuration && media.durationSec) {
        const videoLengthSec = Math.ceil(media.durationSec);

        return {minSec: 1, maxSec: videoLengthSec, defaultSec: videoLengthSec};
    }

    return {minSec: 1, maxSec: MAX_STILL_DURATION_SEC, defaultSec: DEFAULT_DURATION_SEC};
}

export function computeTotalDurationSec(items) {
    return items.reduce((totalSec, item) => totalSec + item.durationSec, 0);
}
