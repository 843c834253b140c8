import {getMediaType} from '@vitrina/contract';
import {getFocalPoint} from './editing/editState.js';
import {getSourceSize, KEYS_BY_KIND_COLUMN, PLAYABLE_RENDITIONS_COLUMN} from './renditions.js';
import {TYPE_MODULES} from './types/index.js';

/** The columns that formatMediaSource reads. */
export const MEDIA_SOURCE_COLUMNS = `media.type, media.width, media.height, media.page_url, media.display_mode, media.backdrop_color,
    media.crop_allowed, media.focal_point, media.failure_code, media.page_keys, media.zoom, media.linked_type, ${KEYS_BY_KIND_COLUMN}`;

/** The columns that formatPlayerSource reads. */
export const PLAYER_SOURCE_COLUMNS = `${MEDIA_SOURCE_COLUMNS}, media.file_revision, ${PLAYABLE_RENDITIONS_COLUMN}`;

/** Gives a web page whose address is a file the type of that file. */
const resolveLinkedType = (row) => (row.linked_type ? {...row, type: row.linked_type} : row);

export function isCropAllowed(row) {
    return row.crop_allowed ?? getMediaType(resolveLinkedType(row)).isCropAllowedByDefault;
}

function formatBackdrop({backdrop_color: color, keys_by_kind: keys}, files) {
    if (keys?.backdrop) {
        return {url: files.getFileUrl(keys.backdrop)};
    }

    return color ? {color} : null;
}

/** Returns the `mediaSourceSchema` fields of a row that has MEDIA_SOURCE_COLUMNS. */
export function formatMediaSource(row, files) {
    const {type, width, height} = row;

    return {
        type,
        url: files.getFileUrl(row.keys_by_kind?.primary),
        width,
        height,
        cropAllowed: isCropAllowed(row),
        focalPoint: getFocalPoint(row),
        backdrop: formatBackdrop(row, files),
        ...TYPE_MODULES[type].formatSource?.(row, files),
    };
}

export function getThumbnailUrl(row, files) {
    return files.getFileUrl(row.keys_by_kind?.thumbnail);
}

/** Returns the `renditions` of a config item. A file whose size is not recorded has not been checked for screens. */
function formatRenditions(row, files) {
    return row.renditions
        .filter(({sizeBytes}) => sizeBytes !== null)
        .map(({key, width, height, bakedRotation: rotation, sizeBytes, page}) => ({
            url: files.getFileUrl(key),
            width,
            height,
            rotation,
            sizeBytes,
            ...(getMediaType(row).hasPages && {page}),
        }));
}

/** Like formatMediaSource, for an item of a player's config. */
export function formatPlayerSource(storedRow, files) {
    const row = resolveLinkedType(storedRow);
    const primary = row.renditions.find(({kind}) => kind === 'primary');

    return {
        ...formatMediaSource(row, files),
        ...(row.file_revision > 0 && {fileRevision: row.file_revision}),
        ...(primary && {...getSourceSize(row, primary), renditions: formatRenditions(row, files)}),
        ...(getMediaType(row).hasOwnDuration && {
            thumbnailUrl: getThumbnailUrl(row, files),
            frameUrl: files.getFileUrl(row.keys_by_kind?.frame),
        }),
    };
}
