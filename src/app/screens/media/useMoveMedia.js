import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {groupIdsByFolder} from 'core/media/folderTree';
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

    /** Omits the items that have been deleted since, because one of them would fail the whole request. */
    function sendMove([folderId, mediaIds]) {
        const existingIds = listRecords(mediaIds).map(({id}) => id);

        return existingIds.length > 0 && moveMedia(existingIds, folderId);
    }

    const [applyMoves, isMoving] = useWriteAction(async (moves, toast) => {
        await Promise.all(moves.map(sendMove));
        showToast(toast);
    });

    async function moveItems(mediaIds) {
        const count = mediaIds.length;
        const name = count === 1 && getRecord('media', mediaIds[0])?.name;
        const idsBySourceFolder = groupIdsByFolder(listRecords(mediaIds));
        const sourceFolderIds = [...idsBySourceFolder.keys()];
        const folderId = await pickFolder({
            title: name ? t('mediaActions.move.titleNamed', {name}) : t('mediaActions.move.title', {count}),
            sourceFolderId: sourceFolderIds.length === 1 ? sourceFolderIds[0] : undefined,
        });

        if (folderId === undefined) {
            return false;
        }

        const folder = getRecord('folders', folderId)?.name ?? t('media.rootFolder');
        const undoMove = () => applyMoves([...idsBySourceFolder], {message: t('mediaActions.move.undone')});

        return applyMoves([[folderId, mediaIds]], {
            message: name
                ? t('mediaActions.move.doneNamed', {name, folder})
                : t('mediaActions.move.done', {count: listRecords(mediaIds).length, folder}),
            action: createUndoAction(undoMove, () => listRecords(mediaIds).some((media) => media.folderId !== folderId)),
        });
    }

    return [moveItems, isMoving];
}
