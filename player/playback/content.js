import {isScheduleActive, resolveActiveContent} from '@vitrina/contract';

export const IDLE_CONTENT = {id: 'idle', items: []};
export const CLOSED_CONTENT = {id: 'closed', items: []};

/** Returns the ready items of the override's `mediaId` or `mediaIds`. */
export function listOverrideItems({overrideItem, overrideItems = []}) {
    return overrideItem ? [overrideItem] : overrideItems;
}

/** Returns every item that `config` can play. */
export function listConfigItems(config) {
    return listOverrideItems(config).concat(...config.playlists.map(({items}) => items));
}

/** Returns the items of a result of selectContent that are in schedule. */
export function listDueItems({items}) {
    return items.filter(({isOutOfSchedule}) => !isOutOfSchedule);
}

/**
 * Returns the loop that `config` plays at `instant`, with an id that stays the same when its playlist is edited or appended to. An item
 * outside its own schedule keeps its index, and has `isOutOfSchedule`.
 */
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

    if (type === 'idle' || type === 'closed') {
        return type === 'idle' ? IDLE_CONTENT : CLOSED_CONTENT;
    }

    const content = playlist ?? {id: 'override', items: overrideItems};
    const loop =
        basePlaylist && basePlaylist !== content ? {id: basePlaylist.id, items: [...basePlaylist.items, ...content.items]} : content;
    const markItem = (item) => (isScheduleActive(item.schedule, instant, config.timeZone) ? item : {...item, isOutOfSchedule: true});

    return {...loop, items: loop.items.map(markItem)};
}
