import {resolveActiveContent} from '@vitrina/contract';

export const IDLE_CONTENT = {id: 'idle', items: []};

/** Returns the ready items of the override's `mediaId` or `mediaIds`. */
function listOverrideItems({overrideItem, overrideItems = []}) {
    return overrideItem ? [overrideItem] : overrideItems;
}

/** Returns every item that `config` can play. */
export function listConfigItems(config) {
    return listOverrideItems(config).concat(...config.playlists.map(({items}) => items));
}

/** Returns the items that `config` plays at `instant`, with an id that stays the same when their playlist is edited or appended to. */
export function selectContent(config, instant) {
    const overrideItems = listOverrideItems(config);
    const isOverrideReady = overrideItems.length > 0 || Boolean(config.contentOverride?.playlistId);
    const {type, playlist, basePlaylist} = resolveActiveContent({
        screen: isOverrideReady ? config : {...config, contentOverride: null},
        getPlaylist: (playlistId) => config.playlists.find(({id}) => id === playlistId),
        // The config lists only ready media.
        isMediaPlayable: () => true,
        instant,
    });

    if (type === 'idle') {
        return IDLE_CONTENT;
    }

    const content = playlist ?? {id: 'override', items: overrideItems};

    return basePlaylist && basePlaylist !== content ? {id: basePlaylist.id, items: [...basePlaylist.items, ...content.items]} : content;
}
