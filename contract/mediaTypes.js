/**
 * What the items of one media type can do.
 *
 * @typedef {object} MediaType
 * @property {boolean} isFile The item is an uploaded file: it can be replaced, and a failure is final.
 * @property {boolean} isPicture `url` is a picture.
 * @property {boolean} isRotatable `POST /media/{id}/rotate` accepts the item.
 * @property {boolean} hasOwnDuration `url` is a video, whose `durationSec` is the default and the maximum in a playlist.
 * @property {boolean} hasPages The item's `pageCount` pages share its duration, and `url` is the first.
 * @property {boolean} hasSnapshots `snapshotUrls` has a picture for each orientation.
 * @property {boolean} isLaidOutPerScreen Each rendition is drawn anew for the size of a screen, so their aspect ratios differ.
 * @property {boolean} isCropAllowedByDefault The `cropAllowed` of an item on which it was never set.
 * @property {string[]} fileEdits The fields of `PATCH /media/{id}/edits` that apply to it.
 * @property {string[]} editableFields The fields of `PATCH /media/{id}` that it has beside those of every item.
 */

/** @type {MediaType} */
const DEFAULT_MEDIA_TYPE = {
    isFile: false,
    isPicture: false,
    isRotatable: false,
    hasOwnDuration: false,
    hasPages: false,
    hasSnapshots: false,
    isLaidOutPerScreen: false,
    isCropAllowedByDefault: true,
    fileEdits: [],
    editableFields: [],
};

const MEDIA_TYPES = {
    image: {...DEFAULT_MEDIA_TYPE, isFile: true, isPicture: true, isRotatable: true, fileEdits: ['crop']},
    video: {...DEFAULT_MEDIA_TYPE, isFile: true, hasOwnDuration: true, fileEdits: ['trim', 'isMuted']},
    document: {...DEFAULT_MEDIA_TYPE, isFile: true, isPicture: true, hasPages: true, isCropAllowedByDefault: false},
    webpage: {...DEFAULT_MEDIA_TYPE, hasSnapshots: true, editableFields: ['url', 'hideOverlays', 'zoom']},
    sign: {...DEFAULT_MEDIA_TYPE, isPicture: true, isLaidOutPerScreen: true, isCropAllowedByDefault: false, editableFields: ['sign']},
};

export const MEDIA_TYPE_NAMES = Object.keys(MEDIA_TYPES);

/**
 * @param {{type: string}} [media] A media item, a config item or a row.
 * @returns {MediaType} One that can do nothing when `media` is undefined or its `type` is unknown.
 */
export function getMediaType(media) {
    return MEDIA_TYPE_NAMES.includes(media?.type) ? MEDIA_TYPES[media.type] : DEFAULT_MEDIA_TYPE;
}

/** Returns a web page whose address is a file with the `type` and `url` of that file, and any other `media` as it is. */
export function resolveLinkedFile(media) {
    return media?.linkedFile ? {...media, ...media.linkedFile} : media;
}
