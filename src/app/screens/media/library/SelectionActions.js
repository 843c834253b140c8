import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {Button, ProgressBar, Row, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useRecordGetter} from 'app/store';
import {useAddToPlaylist} from '../../playlists/useAddToPlaylist';
import {useDeleteMedia} from '../useDeleteMedia';
import {useMoveMedia} from '../useMoveMedia';

/** The footer of the selection mode. After an action, `onSelect` gets the ids that it did not apply to. */
export function SelectionActions({selectedIds, onSelect}) {
    const {t} = useTranslation();
    const [moveItems, moveProgress] = useMoveMedia();
    const [deleteItems, deleteProgress] = useDeleteMedia();
    const addToPlaylist = useAddToPlaylist();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const progress = moveProgress ?? deleteProgress;

    async function addItems(ids) {
        // A video's length, and so its duration in a playlist, is unknown until it is ready.
        const unreadyMedia = ids.map((id) => getRecord('media', id)).find((media) => media && media.status !== 'ready');

        if (unreadyMedia) {
            showToast({message: t('media.selection.notReady', {name: unreadyMedia.name}), isError: true});
        }

        return !unreadyMedia && (await addToPlaylist(ids)) ? ids : [];
    }

    function getButtonProps(applyAction) {
        async function onPress() {
            const doneIds = new Set(await applyAction(selectedIds));

            onSelect(selectedIds.filter((id) => !doneIds.has(id)));
        }

        return {isWrite: true, disabled: selectedIds.length === 0, onPress};
    }

    if (progress) {
        const label = t('media.selection.progress', progress);

        return (
            <>
                <Text variant="bodyStrong">{label}</Text>
                <ProgressBar label={label} ratio={progress.doneCount / progress.totalCount} testID="selection-progress" />
            </>
        );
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
                    testID="selection-move"
                />
                <Button
                    fill
                    {...getButtonProps(deleteItems)}
                    variant="outline"
                    color="error"
                    icon={faTrash}
                    label={t('common.delete')}
                    testID="selection-delete"
                />
            </Row>
            <Button {...getButtonProps(addItems)} icon={faListUl} label={t('media.addToPlaylist')} testID="selection-add-to-playlist" />
        </>
    );
}
