import {listOverrideItems} from './content.js';

/** Returns one item for each page of a document, with `page`, that page's renditions and an equal share of the duration. */
function listPageItems(item) {
    return Array.from({length: item.pageCount}, (_, index) => {
        const renditions = item.renditions.filter(({page}) => page === index + 1);
        const {width, height} = renditions.reduce((largest, rendition) => (rendition.width > largest.width ? rendition : largest));

        return {...item, page: index + 1, durationSec: item.durationSec / item.pageCount, renditions, width, height};
    });
}

function expandItems(items) {
    return [].concat(...items.map((item) => (item.pageCount ? listPageItems(item) : item)));
}

/** Returns `config` with each document replaced by its pages. `overrideItem` moves into `overrideItems`. */
export function expandDocuments(config) {
    return {
        ...config,
        playlists: config.playlists.map((playlist) => ({...playlist, items: expandItems(playlist.items)})),
        overrideItem: null,
        overrideItems: expandItems(listOverrideItems(config)),
    };
}
