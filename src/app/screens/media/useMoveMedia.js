import {useTranslation} from 'react-i18next';
import {useActions, useRecordGetter} from 'app/store';
import {useBulkWrite} from './useBulkWrite';
import {useFolderPicker} from './useFolderPicker';

/** Returns `[moveItems, progress]`. `moveItems(mediaIds)` asks for a folder, and resolves to the ids that are in it afterwards. */
export function useMoveMedia() {
    const {t} = useTranslation();
    const {updateMedia} = useActions();
    const {writeItems, progress, showResultToast} = useBulkWrite('media.move.partial');
    const pickFolder = useFolderPicker();
    const getRecord = useRecordGetter();

    async function restoreFolders(mediaIds, folderIdByMediaId) {
        const result = await writeItems(mediaIds, (id) => updateMedia(id, {folderId: folderIdByMediaId.get(id)}));

        showResultToast(result, {totalCount: mediaIds.length, message: t('media.move.undone')});
    }

    async function moveItems(mediaIds) {
        const count = mediaIds.length;
        const name = count === 1 && getRecord('media', mediaIds[0])?.name;
        const folderIdByMediaId = new Map(mediaIds.map((id) => [id, getRecord('media', id)?.folderId]));
        const sourceFolderIds = [...new Set(folderIdByMediaId.values())];
        const folderId = await pickFolder({
            title: name ? t('media.move.titleNamed', {name}) : t('media.move.title', {count}),
            sourceFolderId: sourceFolderIds.length === 1 ? sourceFolderIds[0] : undefined,
        });

        if (folderId === undefined) {
            return [];
        }

        const folder = getRecord('folders', folderId)?.name ?? t('media.rootFolder');
        const result = await writeItems(mediaIds, (id) => updateMedia(id, {folderId}));

        showResultToast(result, {
            totalCount: count,
            message: name ? t('media.move.doneNamed', {name, folder}) : t('media.move.done', {count, folder}),
            action: {label: t('common.undo'), isWrite: true, onPress: () => restoreFolders(result.succeededIds, folderIdByMediaId)},
        });

        return result.succeededIds;
    }

    return [moveItems, progress];
}
