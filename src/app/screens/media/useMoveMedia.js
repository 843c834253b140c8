import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {useFolderPicker} from './useFolderPicker';

/** Returns `[moveItems, isMoving]`. `moveItems(mediaIds)` asks for a folder, and resolves to true when it has moved them. */
export function useMoveMedia() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {moveMedia} = useActions();
    const pickFolder = useFolderPicker();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();
    const listRecords = (mediaIds) => mediaIds.map((id) => getRecord('media', id)).filter(Boolean);

    const [sendMove, isMoving] = useWriteAction(async (mediaIds, folderId, message) => {
        // An item that has been deleted since would fail the whole request.
        const existingIds = listRecords(mediaIds).map(({id}) => id);

        showToast({message, action: existingIds.length > 0 && createUndoAction(await moveMedia(existingIds, folderId))});
    });

    async function moveItems(mediaIds) {
        const count = mediaIds.length;
        const name = count === 1 && getRecord('media', mediaIds[0])?.name;
        const sourceFolderIds = [...new Set(listRecords(mediaIds).map((media) => media.folderId))];
        const folderId = await pickFolder({
            title: name ? t('mediaActions.move.titleNamed', {name}) : t('mediaActions.move.title', {count}),
            sourceFolderId: sourceFolderIds.length === 1 ? sourceFolderIds[0] : undefined,
        });

        if (folderId === undefined) {
            return false;
        }

        const folder = getRecord('folders', folderId)?.name ?? t('media.rootFolder');
        const message = name
            ? t('mediaActions.move.doneNamed', {name, folder})
            : t('mediaActions.move.done', {count: listRecords(mediaIds).length, folder});

        return sendMove(mediaIds, folderId, message);
    }

    return [moveItems, isMoving];
}
