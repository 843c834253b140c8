import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {LIMITS} from '@vitrina/contract';
import {Icon, ListRow, RowGroup, SectionHeader, Stack, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/usePlaylistPicker';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useRecord, useRecordsById} from 'app/store';
import {findBlockingPlaylist} from 'core/screens/screenContent';

function PlaylistRow({playlist, blockingPlaylist, onPress}) {
    const {t} = useTranslation();

    return (
        <ListRow
            strong
            isWrite
            label={playlist.name}
            description={useScheduleText(playlist.schedule)}
            leading={<PlaylistThumbnail playlist={playlist} size="small" />}
            trailing={<Icon icon={faEllipsisVertical} size={16} />}
            chevron="none"
            onPress={onPress}
            testID={`additional-playlist-${playlist.id}`}>
            {blockingPlaylist && (
                <Text variant="caption" color="warningText">
                    {t('screens.additional.blocked', {name: blockingPlaylist.name})}
                </Text>
            )}
        </ListRow>
    );
}

/** Lists, adds, orders and removes the playlist ids in `value`, which is undefined for several screens that differ. */
export function AdditionalPlaylists({value, mainPlaylistId, onChange}) {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();
    const pickPlaylist = usePlaylistPicker();
    const mainPlaylist = useRecord('playlists', mainPlaylistId);
    const playlists = useRecordsById('playlists', value ?? []);
    const playlistIds = value ?? [];
    const isFull = playlistIds.length >= LIMITS.additionalPlaylists;

    async function addPlaylist() {
        const playlistId = await pickPlaylist({title: t('screens.additional.add'), excludedIds: [mainPlaylistId, ...playlistIds]});

        if (playlistId) {
            onChange([...playlistIds, playlistId]);
        }
    }

    async function editPlaylistEntry({id, name}) {
        const index = playlistIds.indexOf(id);
        const otherIds = playlistIds.filter((otherId) => otherId !== id);
        const actions = [
            index > 0 && {value: 'up', label: t('screens.additional.moveUp'), icon: faArrowUp},
            index < otherIds.length && {value: 'down', label: t('screens.additional.moveDown'), icon: faArrowDown},
            {value: 'remove', label: t('screens.additional.remove'), icon: faTrashCan, destructive: true},
        ];
        const action = await showActionSheet({title: name, actions: actions.filter(Boolean)});

        if (action === 'remove') {
            onChange(otherIds);
        } else if (action) {
            const newIndex = action === 'up' ? index - 1 : index + 1;

            onChange([...otherIds.slice(0, newIndex), id, ...otherIds.slice(newIndex)]);
        }
    }

    const clearAction = {
        label: t('screens.additional.removeAll'),
        onPress: () => onChange([]),
        isWrite: true,
        testID: 'additional-playlists-clear',
    };

    return (
        <Stack>
            <SectionHeader title={t('screens.additional.title')} action={value ? undefined : clearAction} />
            <RowGroup>
                {playlists.map((playlist, index) => (
                    <PlaylistRow
                        key={playlist.id}
                        playlist={playlist}
                        blockingPlaylist={findBlockingPlaylist([mainPlaylist, ...playlists.slice(0, index)])}
                        onPress={() => editPlaylistEntry(playlist)}
                    />
                ))}
                <ListRow
                    strong
                    isWrite
                    color="accent"
                    label={t('screens.additional.add')}
                    description={isFull ? t('errors.limits.additionalPlaylists', {limit: LIMITS.additionalPlaylists}) : undefined}
                    leading={<Icon icon={faPlus} size={16} color={isFull ? 'textDisabled' : 'accent'} />}
                    chevron="none"
                    disabled={isFull}
                    onPress={addPlaylist}
                    testID="additional-playlists-add"
                />
            </RowGroup>
            <Text variant="caption" color="textSecondary">
                {value ? t('screens.additional.hint') : t('screens.additional.mixedHint')}
            </Text>
        </Stack>
    );
}
