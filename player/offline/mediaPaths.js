import {getOrientation} from '@vitrina/contract';
import {listOverrideItems} from '../playback/content.js';

export const MEDIA_CACHE_NAME = 'vitrina-media';

/**
 * Returns the path of the file that shows `item`. It is loaded from the page's own origin, not from the server's PUBLIC_URL, so that
 * caching and canvas capture work under any host name.
 */
export function getMediaPath(item, settings) {
    return new URL(item.type === 'webpage' ? item.snapshotUrls[getOrientation(settings)] : item.url).pathname;
}

/** Returns the paths of all files that `config` can play, with videos last so that they delay no picture. */
export function listMediaPaths(config, panelSize) {
    const {playlists, rotation} = config;
    const items = listOverrideItems(config).concat(...playlists.map((playlist) => playlist.items));
    const orderedItems = [...items.filter(({type}) => type !== 'video'), ...items.filter(({type}) => type === 'video')];

    return [...new Set(orderedItems.map((item) => getMediaPath(item, {panelSize, rotation})))];
}
