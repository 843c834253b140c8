import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useReducer} from 'react';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';
import {buildContent, getDraftFields} from 'core/playlists/playlistDraft';
import {ScreenImpact, useAffectedScreensGetter} from '../media/ScreenImpact';
import {usePlaylistNames} from './usePlaylistNames';

/**
 * Returns `openMenu({playlist, isDirty, extraActions})`, which offers Duplicate and Delete when `playlist` is defined. Each of
 * `extraActions` is an ActionSheet action with `onChoose`.
 */
export function usePlaylistMenu({onOpen, onDeleted}) {
    const {t} = useTranslation();
    const {confirm, showActionSheet, showToast} = useOverlays();
    const {createPlaylist, deletePlaylist} = useActions();
    const {suggestCopyName} = usePlaylistNames();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();
    const getAffectedScreens = useAffectedScreensGetter();
    const [deriveKey, renewKeys] = useReducer(createKeyDeriver, null, createKeyDeriver);

    const [duplicatePlaylist] = useWriteAction(async (playlist) => {
        const content = buildContent({...getDraftFields(playlist, getRecord), name: suggestCopyName(playlist.name)}, getRecord);
        const copy = await createPlaylist(content, deriveKey(playlist.id));

        renewKeys();
        showToast({message: t('playlists.actions.duplicated', {name: copy.name})});
        onOpen(copy.id);
    });

    function describeScreens(screens) {
        return screens.length > 0 ? t('playlists.delete.assigned', {count: screens.length}) : t('playlists.delete.unassigned');
    }

    const [confirmAndDelete] = useWriteAction(
        async ({id, name}) => {
            const screens = getAffectedScreens({playlistId: id});
            const isConfirmed = await confirm({
                title: t('playlists.delete.title', {name}),
                message: `${describeScreens(screens)} ${t('playlists.delete.mediaKept')}`,
                children: <ScreenImpact screens={screens} />,
                confirmLabel: t('common.delete'),
                destructive: true,
                isWrite: true,
            });

            if (isConfirmed) {
                const activityId = await deletePlaylist(id);

                showToast({message: t('playlists.delete.done', {name}), action: createUndoAction(activityId)});
                onDeleted(id);
            }
        },
        {allowsOverlap: true},
    );

    function listPlaylistActions({playlist, isDirty}) {
        const getLatestPlaylist = () => getRecord('playlists', playlist.id) ?? playlist;
        const duplicateBlockReason = isDirty
            ? t('playlists.actions.saveFirst')
            : playlist.items.length === 0 && t('errors.validation.playlist_empty');

        return [
            {
                value: 'duplicate',
                icon: faClone,
                label: t('playlists.actions.duplicate'),
                description: duplicateBlockReason,
                disabled: Boolean(duplicateBlockReason),
                isWrite: true,
                onChoose: () => duplicatePlaylist(getLatestPlaylist()),
            },
            {
                value: 'delete',
                icon: faTrashCan,
                label: t('common.delete'),
                destructive: true,
                isWrite: true,
                permission: {action: 'playlists.delete', records: [playlist]},
                onChoose: () => confirmAndDelete(getLatestPlaylist()),
            },
        ];
    }

    return async function openMenu({extraActions = [], ...target}) {
        const actions = [...extraActions, ...(target.playlist ? listPlaylistActions(target) : [])];
        const choice = await showActionSheet({
            title: target.playlist?.name ?? t('playlists.new'),
            actions: actions.map(({onChoose, ...action}) => action),
        });

        await actions.find(({value}) => value === choice)?.onChoose();
    };
}
