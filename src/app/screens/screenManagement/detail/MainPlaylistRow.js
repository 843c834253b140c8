import {useEffect, useState} from 'react';
import {ListRow, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useRecord, useRecordGetter} from 'app/store';
import {isPlaylistPlaying} from 'core/screens/screenContent';
import {useChoiceToast} from '../usePlaylistChoice';
import {PlaylistTiming} from './PlaylistTiming';

/** Returns `awaitPlayback({playlist, undoAction})`, which shows "Now playing" if the player's next report confirms that. */
function usePlaybackConfirmation(applyState, content) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const [choice, setChoice] = useState(null);
    const [confirmedChoice, setConfirmedChoice] = useState(null);

    if (choice && applyState !== 'applying' && applyState !== 'downloading') {
        setChoice(null);

        if (applyState === 'applied' && isPlaylistPlaying(content, choice.playlist.id)) {
            setConfirmedChoice({message: t('screenContent.playlist.nowPlaying', {name: choice.playlist.name}), action: choice.undoAction});
        }
    }

    useEffect(() => {
        if (confirmedChoice) {
            showToast(confirmedChoice);
        }
    }, [confirmedChoice, showToast]);

    return setChoice;
}

/** The everyday playlist. A press opens the picker, whose choice is saved at once. */
export function MainPlaylistRow({screen, timingProps, applyState, badge, onChange}) {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const pickPlaylist = usePlaylistPicker();
    const showChoiceToast = useChoiceToast();
    const [{content}] = timingProps.forecast;
    const awaitPlayback = usePlaybackConfirmation(applyState, content);
    const playlist = useRecord('playlists', screen.playlistId);
    const hasGroupPlaylists = screen.groupPlaylistIds.length > 0;
    const noPlaylistLabel = hasGroupPlaylists ? t('groups.noOwnPlaylist') : t('screens.content.noPlaylist');
    const emptyLabel = screen.playlistId ? t('common.loading') : noPlaylistLabel;
    const hasOtherPlaylists = screen.additionalPlaylistIds.length > 0 || hasGroupPlaylists;
    const hasIdleTime = timingProps.forecast.some((entry) => entry.content.type === 'idle');
    const showsTiming = playlist && (playlist.schedule || (hasOtherPlaylists && isPlaylistPlaying(content, playlist.id)));

    function reportChoice(playlistId, {undoAction}) {
        const chosenPlaylist = getRecord('playlists', playlistId);
        const messageKey = undoAction ? 'screenContent.playlist.changed' : 'screenContent.playlist.unchanged';
        const message = chosenPlaylist ? t(messageKey, {name: chosenPlaylist.name}) : t('screenContent.playlist.removed');

        if (undoAction || (chosenPlaylist && !isPlaylistPlaying(content, playlistId))) {
            showChoiceToast({screenIds: [screen.id], playlistId, message, undoAction});
            awaitPlayback(chosenPlaylist && {playlist: chosenPlaylist, undoAction});
        }
    }

    async function changePlaylist() {
        const playlistId = await pickPlaylist({selectedValue: screen.playlistId, allowsNone: true});

        // An unchanged playlistId is sent too, so that the server refuses an earlier request that timed out.
        if (playlistId !== undefined) {
            onChange({playlistId}, (result) => reportChoice(playlistId, result));
        }
    }

    return (
        <ListRow
            strong
            isWrite
            label={playlist?.name ?? emptyLabel}
            description={hasOtherPlaylists ? t('screenContent.playlist.main') : t('screenSettings.fields.playlist')}
            numberOfLines={2}
            leading={<PlaylistThumbnail playlist={playlist} size="small" />}
            trailing={badge}
            chevron="down"
            onPress={changePlaylist}
            testID="screen-playlist">
            {showsTiming && <PlaylistTiming playlist={playlist} {...timingProps} />}
            {playlist && hasIdleTime && (
                <Text variant="caption">
                    {content.type === 'idle' ? t('screenContent.playlist.notPlaying') : t('screenContent.playlist.gaps')}
                </Text>
            )}
        </ListRow>
    );
}
