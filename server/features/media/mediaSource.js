import {getMediaType} from '@vitrina/contract';
import {KEYS_BY_KIND_COLUMN} from './renditions.js';
import {TYPE_MODULES} from './types/index.js';

/** The columns that the functions below read. */
export const MEDIA_SOURCE_COLUMNS = `media.type, media.width, media.height, media.page_url, media.display_mode, ${KEYS_BY_KIND_COLUMN}`;

/** Returns the `mediaSourceSchema` fields of a row that has MEDIA_SOURCE_COLUMNS. */
export function formatMediaSource(row, files) {
    const {type, width, height} = row;

    return {type, url: files.getFileUrl(row.keys_by_kind?.primary), width, height, ...TYPE_MODULES[type].formatSource?.(row, files)};
}

export function getThumbnailUrl(row, files) {
    return files.getFileUrl(row.keys_by_kind?.thumbnail);
}

/** Like formatMediaSource, for an item of a player's config. A video also has its thumbnail. */
export function formatPlayerSource(row, files) {
    return {...formatMediaSource(row, files), thumbnailUrl: getMediaType(row).hasOwnDuration ? getThumbnailUrl(row, files) : undefined};
}
