import {isOverrideActive, isScheduleActive, resolveActiveContent} from '@vitrina/contract';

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
 * outside its own schedule keeps its index, and has `isOutOfSchedule`. Each item has its `playlistSchedule`, or its override's `expiresAt`
 * and the screen's main playlist as `overriddenPlaylistId`.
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

    const markItems = (items, limits) =>
        items.map((item) => ({
            ...item,
            ...limits,
            ...(!isScheduleActive(item.schedule, instant, config.timeZone) && {isOutOfSchedule: true}),
        }));
    const listScheduledItems = ({items, schedule}) => markItems(items, {playlistSchedule: schedule});

    if (type === 'playlist') {
        return {id: playlist.id, items: listScheduledItems(playlist)};
    }

    const {id, items} = playlist ?? {id: 'override', items: overrideItems};
    const expiringItems = markItems(items, {expiresAt: config.contentOverride.expiresAt, overriddenPlaylistId: config.playlistId});

    return basePlaylist
        ? {id: basePlaylist.id, items: [...listScheduledItems(basePlaylist), ...(basePlaylist === playlist ? [] : expiringItems)]}
        : {id, items: expiringItems};
}

/**
 * True when the override, the playlist's schedule or the own schedule of an item from selectContent no longer allows it at `instant`. An
 * override that `config` replaces by another one, or by a new main playlist, was not stopped.
 */
export function hasItemEnded({expiresAt, overriddenPlaylistId, playlistSchedule, schedule}, instant, config) {
    const isOverrideStopped = !config.contentOverride && overriddenPlaylistId === config.playlistId;

    return (
        isOverrideStopped ||
        !isOverrideActive({expiresAt}, instant) ||
        ![playlistSchedule, schedule].every((limit) => isScheduleActive(limit, instant, config.timeZone))
    );
}
