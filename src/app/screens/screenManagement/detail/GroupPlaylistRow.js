import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {useCallback} from 'react';
import {ListRow, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useGroupSourceText} from 'app/screens/groups/groupHooks';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {findHiddenGroupPlaylist, planOwnPlaylistRemoval} from 'core/groups/groupPlaylists';
import {isPlaylistPlaying} from 'core/screens/screenContent';
import {useImmediatePlay} from '../usePlaylistChoice';
import {PlaylistTiming} from './PlaylistTiming';

/** A playlist that the screen has only through its groups. */
export function GroupPlaylistRow({screen, playlist, timingProps, onChange, onEditPlaylist}) {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const getRecord = useRecordGetter();
    const playImmediately = useImmediatePlay();
    const {id, name, items, groupIds} = playlist;
    // The source can be a group that is hidden from the user.
    const sourceText = useGroupSourceText(screen.groupIds, groupIds) ?? t('groups.otherSource');
    const isPlaying = isPlaylistPlaying(timingProps.forecast[0].content, id);
    const isGroupFallback = useDerivedValue(
        'playlists',
        useCallback(() => findHiddenGroupPlaylist(screen, getRecord)?.id === id, [screen, id, getRecord]),
    );
    // It still plays while all items of the own playlist are out of their dates.
    const isHidden = isGroupFallback && !isPlaying;
    const handlers = {
        reveal: () => onChange(planOwnPlaylistRemoval(screen, id, getRecord), t('groups.hidden.revealed', {name})),
        play: () => playImmediately([screen.id], playlist),
        edit: () => onEditPlaylist(id),
    };

    async function openMenu() {
        const actions = [
            isHidden && {
                value: 'reveal',
                label: t('groups.hidden.reveal'),
                description: t('groups.hidden.revealHint'),
                icon: faLayerGroup,
                isWrite: true,
            },
            items.length > 0 && !isPlaying && {value: 'play', label: t('screenContent.choice.playNow'), icon: faPlay, isWrite: true},
            {value: 'edit', label: t('screens.detail.editPlaylist'), description: t('groups.editHint'), icon: faPen},
        ];

        handlers[await showActionSheet({title: name, subtitle: sourceText, actions: actions.filter(Boolean)})]?.();
    }

    return (
        <ListRow
            strong
            label={name}
            numberOfLines={2}
            leading={<PlaylistThumbnail playlist={playlist} size="small" dimmed={isHidden} />}
            onPress={openMenu}
            testID={`group-playlist-${id}`}>
            {isHidden ? (
                <Text variant="caption" color="warningText">
                    {t('groups.hidden.caption')}
                </Text>
            ) : (
                <PlaylistTiming playlist={playlist} {...timingProps} />
            )}
            {sourceText && (
                <Text variant="caption" color="textSecondary">
                    {sourceText}
                </Text>
            )}
        </ListRow>
    );
}
