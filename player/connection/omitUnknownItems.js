import {MEDIA_TYPE_NAMES} from '@vitrina/contract';

/** Returns `config` without the items whose `type` only a newer player can show. */
export function omitUnknownItems(config) {
    const isKnownItem = (item) => MEDIA_TYPE_NAMES.includes(item?.type);

    return {
        ...config,
        playlists: config.playlists.map((playlist) => ({...playlist, items: playlist.items.filter(isKnownItem)})),
        overrideItem: isKnownItem(config.overrideItem) ? config.overrideItem : null,
        overrideItems: config.overrideItems?.filter(isKnownItem),
    };
}
