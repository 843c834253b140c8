import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {getScheduleRank, listScreenPlaylistIds} from '@vitrina/contract';
import {ListRow} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useRecordGetter} from 'app/store';
import {listAdditionOverlaps} from 'core/screens/playlistChoice';
import {isPlaylistPlaying} from 'core/screens/screenContent';
import {AddPlaylistRow} from '../AddPlaylistRow';
import {describeOverlaps} from '../overlapText';
import {useChoiceToast, useImmediatePlay} from '../usePlaylistChoice';
import {PlaylistTiming} from './PlaylistTiming';

export function ScheduledPlaylistRow({screen, playlist, timingProps, onChange, onEditPlaylist}) {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const getRecord = useRecordGetter();
    const playImmediately = useImmediatePlay();
    const {id, name, schedule, items} = playlist;
    const scheduleText = useScheduleText(schedule);
    const handlers = {
        play: () => playImmediately([screen.id], playlist),
        edit: () => onEditPlaylist(id),
        up: () => onChange({removePlaylistIds: [id], addPlaylistIds: [id]}, t('screenContent.additional.movedFirst', {name})),
        remove: () => onChange({removePlaylistIds: [id]}, t('screenContent.additional.removed', {name})),
    };

    async function openMenu() {
        const canPlay = items.length > 0 && !isPlaylistPlaying(timingProps.forecast[0].content, id);
        // The order decides only between additional playlists of the same rank.
        const canMoveFirst = listAdditionOverlaps([screen], playlist, getRecord, Date.now()).higherPriority.some(
            (other) => other.id !== screen.playlistId && getScheduleRank(other.schedule) === getScheduleRank(schedule),
        );
        const actions = [
            canPlay && {value: 'play', label: t('screenContent.choice.playNow'), icon: faPlay, isWrite: true},
            {value: 'edit', label: t('screens.detail.editPlaylist'), icon: faPen},
            canMoveFirst && {
                value: 'up',
                label: t('screenContent.additional.moveFirst'),
                description: t('screenContent.additional.moveFirstHint'),
                icon: faArrowUp,
                isWrite: true,
            },
            {value: 'remove', label: t('screenContent.additional.remove'), icon: faTrashCan, destructive: true, isWrite: true},
        ];

        handlers[await showActionSheet({title: name, subtitle: scheduleText, actions: actions.filter(Boolean)})]?.();
    }

    return (
        <ListRow
            strong
            label={name}
            numberOfLines={2}
            leading={<PlaylistThumbnail playlist={playlist} size="small" />}
            onPress={openMenu}
            testID={`additional-playlist-${id}`}>
            <PlaylistTiming playlist={playlist} {...timingProps} />
        </ListRow>
    );
}

/** Asks before it adds a playlist that overlaps others or has no schedule. */
export function AddScheduledPlaylistRow({screen, onChange}) {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const getRecord = useRecordGetter();
    const pickPlaylist = usePlaylistPicker();
    const showChoiceToast = useChoiceToast();

    async function addPlaylist() {
        const playlistId = await pickPlaylist({title: t('screenContent.additional.add'), excludedIds: listScreenPlaylistIds(screen)});
        const playlist = getRecord('playlists', playlistId);

        if (!playlist) {
            return;
        }

        const {name} = playlist;
        const overlapText = describeOverlaps(t, {playlist, screenIds: [screen.id], getRecord, nowMs: Date.now()});
        const question = {
            title: t('screenContent.additional.question', {name}),
            confirmLabel: t('screenContent.additional.confirm'),
            isWrite: true,
        };

        if (!overlapText || (await confirm({...question, message: overlapText}))) {
            onChange({addPlaylistIds: [playlistId]}, ({undoAction}) =>
                showChoiceToast({screenIds: [screen.id], playlistId, message: t('screenContent.additional.added', {name}), undoAction}),
            );
        }
    }

    return <AddPlaylistRow onPress={addPlaylist} />;
}
