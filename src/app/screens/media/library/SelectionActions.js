import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {SelectionBar} from 'app/components';
import {useOverlays, useSingleFlight} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter, useRecordsById} from 'app/store';
import {useAddToPlaylist} from 'app/screens/playlists/picker/useAddToPlaylist';
import {useShowOnScreen} from 'app/screens/uploads/useShowOnScreen';
import {useDeleteMedia} from '../useDeleteMedia';
import {useMoveMedia} from '../useMoveMedia';

/** The footer of the selection mode. `onDone` follows an action that succeeded. */
export function SelectionActions({selectedIds, onDone}) {
    const {t} = useTranslation();
    const [moveItems, isMoving] = useMoveMedia();
    const [deleteItems, isDeleting] = useDeleteMedia();
    const addToPlaylist = useAddToPlaylist();
    const showOnScreen = useShowOnScreen();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const records = useRecordsById('media', selectedIds);

    async function addItems(ids) {
        // A video's length, and so its duration in a playlist, is unknown until it is ready.
        const unreadyMedia = ids.map((id) => getRecord('media', id)).find((media) => media && media.status !== 'ready');

        if (unreadyMedia) {
            showToast({message: t('media.selection.notReady', {name: unreadyMedia.name}), isError: true});
        }

        return !unreadyMedia && addToPlaylist(ids);
    }

    const applyAction = useSingleFlight(async (action) => (await action(selectedIds)) && onDone());

    const actions = [
        {
            icon: faTv,
            label: t('media.showOnScreen'),
            onPress: () => applyAction((ids) => showOnScreen(...ids)),
            testID: 'selection-show-on-screen',
        },
        {icon: faListUl, label: t('media.addToPlaylist'), onPress: () => applyAction(addItems), testID: 'selection-add-to-playlist'},
        {
            icon: faFolderOpen,
            label: t('mediaActions.move.action'),
            busy: isMoving,
            onPress: () => applyAction(moveItems),
            testID: 'selection-move',
        },
        {
            icon: faTrashCan,
            color: 'error',
            label: t('common.delete'),
            busy: isDeleting,
            onPress: () => applyAction(deleteItems),
            permission: {action: 'media.delete', records},
            testID: 'selection-delete',
        },
    ];

    return <SelectionBar actions={actions} disabled={selectedIds.length === 0 || isMoving || isDeleting} />;
}
