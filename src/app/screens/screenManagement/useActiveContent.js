import {listScreenPlaylistIds} from '@vitrina/contract';
import {useCallback} from 'react';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue, useRecord, useRecordGetter} from 'app/store';
import {getActiveContent} from 'core/screens/screenContent';

/**
 * Returns what `screen` plays now, and renders again when a schedule, a playlist or a media item changes that.
 *
 * @returns {{type: 'override' | 'playlist' | 'idle', name?: string, playlist?: object, mediaId?: string, media?: object}}
 */
export function useActiveContent(screen) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();

    return useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => getActiveContent(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
}

/** Returns one line of text for `useActiveContent(screen)`. An idle screen names its first playlist. */
export function useActiveContentText(screen) {
    const {t} = useTranslation();
    const {type, name} = useActiveContent(screen);
    const [firstPlaylistId] = listScreenPlaylistIds(screen);
    const firstPlaylist = useRecord('playlists', firstPlaylistId);

    if (name) {
        return type === 'override' ? t('screens.content.override', {name}) : name;
    }

    if (type === 'idle' && !firstPlaylistId) {
        return t('screens.content.noPlaylist');
    }

    return type === 'idle' && firstPlaylist ? t('screens.content.inactive', {name: firstPlaylist.name}) : t('common.loading');
}
