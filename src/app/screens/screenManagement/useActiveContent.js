import {listScreenPlaylistIds} from '@vitrina/contract';
import {useCallback} from 'react';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useClosedText} from 'app/screens/schedule/useClosedText';
import {useDerivedValue, useRecord, useRecordGetter} from 'app/store';
import {getActiveContent} from 'core/screens/screenContent';
import {formatLoopName} from './screenText';

/** Returns `getActiveContent` for now, and renders again when a schedule, a playlist or a media item changes it. */
export function useActiveContent(screen) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();

    return useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => getActiveContent(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
}

/**
 * Returns one line of text for `useActiveContent(screen)`. An idle or closed screen names its first playlist. With `includesMain`, the
 * name of the main playlist follows that of another one.
 */
export function useActiveContentText(screen, {includesMain} = {}) {
    const {t} = useTranslation();
    const content = useActiveContent(screen);
    const {type} = content;
    const name = formatLoopName(t, content);
    const [firstPlaylistId] = listScreenPlaylistIds(screen);
    const firstPlaylist = useRecord('playlists', firstPlaylistId);
    const formatClosed = useClosedText();
    const nowMs = useNow();

    if (type === 'closed') {
        return [formatClosed(screen, nowMs), firstPlaylist?.name].filter(Boolean).join(' · ');
    }

    if (includesMain && type === 'playlist' && firstPlaylist?.id === screen.playlistId && content.playlist.id !== screen.playlistId) {
        return t('screens.content.withMain', {name, mainName: firstPlaylist.name});
    }

    if (name) {
        return type === 'override' ? t('screens.content.override', {name}) : name;
    }

    if (type === 'idle' && !firstPlaylistId) {
        return t('screens.content.noPlaylist');
    }

    return type === 'idle' && firstPlaylist ? t('screens.content.inactive', {name: firstPlaylist.name}) : t('common.loading');
}
