import {faArrowRotateLeft} from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useCallback, useState} from 'react';
import {Icon, ListRow, RowGroup, SectionHeader, Stack, Text} from 'app/components';
import {useNow, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useDerivedValue, useRecordGetter, useRecordsById} from 'app/store';
import {countAdditionalPlaylists} from 'core/screens/screenChanges';
import {AddPlaylistRow} from '../AddPlaylistRow';
import {describeOverlaps} from '../overlapText';

const PAGE_SIZE = 20;
const EDIT_COLORS = {addPlaylistIds: 'accent', removePlaylistIds: 'error'};

function OverlapCaption({playlist, screenIds}) {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const nowMs = useNow();
    const text = useDerivedValue(
        ['screens', 'playlists'],
        useCallback(() => describeOverlaps(t, {playlist, screenIds, getRecord, nowMs}), [t, playlist, screenIds, getRecord, nowMs]),
    );

    return text ? (
        <Text variant="caption" color="warningText">
            {text}
        </Text>
    ) : null;
}

function PlaylistRow({playlist, edit, usageCount, screenCount, screenIds, onEdit}) {
    const {t} = useTranslation();
    const {showActionSheet} = useOverlays();

    async function openMenu() {
        // Removing a playlist that only this sheet added cancels the addition.
        const editByAction = {add: 'addPlaylistIds', remove: usageCount > 0 ? 'removePlaylistIds' : null, reset: null};
        const actions = [
            edit && usageCount > 0 && {value: 'reset', label: t('screens.bulk.leaveAsIs'), icon: faArrowRotateLeft},
            edit !== 'addPlaylistIds' && usageCount < screenCount && {value: 'add', label: t('screens.bulk.addToAll'), icon: faPlus},
            edit !== 'removePlaylistIds' && {
                value: 'remove',
                label: usageCount > 0 ? t('screens.bulk.removeFromAll') : t('screens.bulk.cancelAddition'),
                icon: faTrashCan,
                destructive: true,
            },
        ];
        const action = await showActionSheet({title: playlist.name, actions: actions.filter(Boolean)});

        if (action) {
            onEdit(playlist.id, editByAction[action]);
        }
    }

    return (
        <ListRow
            strong
            isWrite
            label={playlist.name}
            description={useScheduleText(playlist.schedule)}
            leading={<PlaylistThumbnail playlist={playlist} size="small" dimmed={edit === 'removePlaylistIds'} />}
            trailing={<Icon icon={faEllipsisVertical} size={16} />}
            chevron="none"
            onPress={openMenu}
            testID={`additional-playlist-${playlist.id}`}>
            <Text variant={edit ? 'captionStrong' : 'caption'} color={EDIT_COLORS[edit] ?? 'textSecondary'}>
                {edit ? t(`screens.bulk.edits.${edit}`) : t('screens.bulk.usage', {count: usageCount})}
            </Text>
            {edit === 'addPlaylistIds' && <OverlapCaption playlist={playlist} screenIds={screenIds} />}
        </ListRow>
    );
}

/**
 * The scheduled playlists of several screens, each of which can be added to all of them or removed from all.
 *
 * @param {{edits: Object<string, 'addPlaylistIds' | 'removePlaylistIds'>}} props `edits` maps a playlist's id to its request field.
 */
export function BulkPlaylists({screenIds, getScreens, edits, onChange}) {
    const {t} = useTranslation();
    const pickPlaylist = usePlaylistPicker();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const {screenCount, countById} = useDerivedValue(
        'screens',
        useCallback(() => ({screenCount: getScreens().length, countById: countAdditionalPlaylists(getScreens())}), [getScreens]),
    );
    const usedIds = [...countById.keys()];
    const playlists = useRecordsById('playlists', [...new Set([...usedIds.slice(0, visibleCount), ...Object.keys(edits)])]);

    function editPlaylist(playlistId, edit) {
        onChange(Object.fromEntries(Object.entries({...edits, [playlistId]: edit}).filter(([, value]) => value)));
    }

    async function addPlaylist() {
        const isOnAllScreens = (id) => (edits[id] ? edits[id] === 'addPlaylistIds' : countById.get(id) === screenCount);
        const excludedIds = [...usedIds, ...Object.keys(edits)].filter(isOnAllScreens);
        const playlistId = await pickPlaylist({title: t('screenContent.additional.add'), excludedIds});

        if (playlistId) {
            editPlaylist(playlistId, countById.get(playlistId) === screenCount ? null : 'addPlaylistIds');
        }
    }

    return (
        <Stack>
            <SectionHeader title={t('screenContent.additional.title')} />
            <RowGroup>
                {playlists.map((playlist) => (
                    <PlaylistRow
                        key={playlist.id}
                        playlist={playlist}
                        edit={edits[playlist.id]}
                        usageCount={countById.get(playlist.id) ?? 0}
                        screenCount={screenCount}
                        screenIds={screenIds}
                        onEdit={editPlaylist}
                    />
                ))}
                {usedIds.length > visibleCount && (
                    <ListRow label={t('screens.bulk.showMore')} chevron="down" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
                )}
                <AddPlaylistRow onPress={addPlaylist} />
            </RowGroup>
            <Text variant="caption" color="textSecondary">
                {t('screenContent.additional.hint')}
            </Text>
        </Stack>
    );
}
