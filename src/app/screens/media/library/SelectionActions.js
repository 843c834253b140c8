import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {Button, Row} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useRecordGetter} from 'app/store';
import {useAddToPlaylist} from '../../playlists/useAddToPlaylist';
import {useDeleteMedia} from '../useDeleteMedia';
import {useMoveMedia} from '../useMoveMedia';

/** The footer of the selection mode. `onDone` follows an action that succeeded. */
export function SelectionActions({selectedIds, onDone}) {
    const {t} = useTranslation();
    const [moveItems, isMoving] = useMoveMedia();
    const [deleteItems, isDeleting] = useDeleteMedia();
    const addToPlaylist = useAddToPlaylist();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();

    async function addItems(ids) {
        // A video's length, and so its duration in a playlist, is unknown until it is ready.
        const unreadyMedia = ids.map((id) => getRecord('media', id)).find((media) => media && media.status !== 'ready');

        if (unreadyMedia) {
            showToast({message: t('media.selection.notReady', {name: unreadyMedia.name}), isError: true});
        }

        return !unreadyMedia && addToPlaylist(ids);
    }

    function getButtonProps(applyAction) {
        return {
            isWrite: true,
            disabled: selectedIds.length === 0 || isMoving || isDeleting,
            onPress: async () => (await applyAction(selectedIds)) && onDone(),
        };
    }

    return (
        <>
            <Row wrap gap="sm">
                <Button
                    fill
                    {...getButtonProps(moveItems)}
                    variant="outline"
                    icon={faFolderOpen}
                    label={t('media.move.action')}
                    busy={isMoving}
                    testID="selection-move"
                />
                <Button
                    fill
                    {...getButtonProps(deleteItems)}
                    variant="outline"
                    color="error"
                    icon={faTrash}
                    label={t('common.delete')}
                    busy={isDeleting}
                    testID="selection-delete"
                />
            </Row>
            <Button {...getButtonProps(addItems)} icon={faListUl} label={t('media.addToPlaylist')} testID="selection-add-to-playlist" />
        </>
    );
}
