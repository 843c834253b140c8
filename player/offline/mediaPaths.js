import {getMediaType, getOrientation, rankRenditions} from '@vitrina/contract';

/**
 * @typedef {object} MediaFile
 * @property {string} path
 * @property {number} rotation The rotation that is baked in.
 * @property {number} sizeBytes 0 when the config does not state it.
 * @property {number} [width]
 * @property {number} [height]
 */

export const MEDIA_CACHE_NAME = 'vitrina-media';

/** Files are loaded from the page's own origin, not from PUBLIC_URL, so that storage and canvas capture work under any host name. */
function getFilePath(url) {
    return new URL(url).pathname;
}

/** @returns {MediaFile[]} The files that can show the config item, the best for the RenditionTarget `target` first. */
export function listItemFiles(item, target) {
    const {hasSnapshots} = getMediaType(item);

    if (hasSnapshots || !item.renditions?.length) {
        return [{path: getFilePath(hasSnapshots ? item.snapshotUrls[getOrientation(target)] : item.url), rotation: 0, sizeBytes: 0}];
    }

    return rankRenditions(item, target).map(({url, ...format}) => ({...format, path: getFilePath(url)}));
}

/** Identifies what needs one file: a media item, or one page of a document. */
export function getFileKey({mediaId, page}) {
    return page ? `${mediaId}/${page}` : mediaId;
}

/** Returns null unless the item's backdrop is a picture. */
export function getBackdropPath({backdrop}) {
    return backdrop?.url ? getFilePath(backdrop.url) : null;
}

/** Returns the path of the server's upright picture of a video, or null for another item. */
export function getFramePath({frameUrl, thumbnailUrl}) {
    const url = frameUrl ?? thumbnailUrl;

    return url ? getFilePath(url) : null;
}
