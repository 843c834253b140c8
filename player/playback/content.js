import {resolveActiveContent} from '@vitrina/contract';

export const IDLE_CONTENT = {id: 'idle', items: []};

/** Returns the items that `config` plays at `instant`, with an id that stays the same across edits of their playlist. */
export function selectContent(config, instant) {
    const content = resolveActiveContent({
        screen: {...config, contentOverride: config.overrideItem && config.contentOverride},
        getPlaylist: (playlistId) => config.playlists.find(({id}) => id === playlistId),
        // The config lists only ready media.
        isMediaPlayable: () => true,
        instant,
    });

    if (content.type === 'override') {
        return {id: content.mediaId, items: [config.overrideItem]};
    }

    return content.playlist ?? IDLE_CONTENT;
}
