import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {v4 as createUuid} from 'uuid';
import {useErrorToast, useOverlays, useUndoAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {useFolderNameWarning} from '../useFolderNameWarning';
import {useFolderPicker} from '../useFolderPicker';

/** Returns `showFolderOptions(folder)`, which offers to rename, move or delete it. `onDeleted(folder)` follows a deletion. */
export function useFolderOptions({itemCounts, onDeleted}) {
    const {t} = useTranslation();
    const {confirm, prompt, showActionSheet, showToast} = useOverlays();
    const {updateFolder, deleteFolder} = useActions();
    const showErrorToast = useErrorToast();
    const createUndoAction = useUndoAction();
    const pickFolder = useFolderPicker();
    const getRecord = useRecordGetter();
    const getNameWarning = useFolderNameWarning();

    function promptRename({id, name, parentId}) {
        return prompt({
            title: t('mediaActions.folders.rename'),
            initialValue: name,
            getWarning: (newName) => getNameWarning({id, name: newName, parentId}),
            onSubmit: (newName) => updateFolder(id, {name: newName}),
        });
    }

    async function promptMove({id, name, parentId: sourceFolderId}) {
        const parentId = await pickFolder({title: t('mediaActions.move.titleNamed', {name}), sourceFolderId, movedFolderId: id});

        if (parentId !== undefined) {
            const activityId = createUuid();

            await updateFolder(id, {parentId}, activityId);
            showToast({
                message: t('mediaActions.move.doneNamed', {name, folder: getRecord('folders', parentId)?.name ?? t('media.rootFolder')}),
                action: createUndoAction(activityId),
            });
        }
    }

    async function promptDeletion(folder) {
        const {id, name} = folder;
        const texts = {
            title: t('mediaActions.delete.titleNamed', {name}),
            message: t('mediaActions.folders.deleteMessage'),
            confirmLabel: t('common.delete'),
        };

        if (await confirm({...texts, destructive: true, isWrite: true})) {
            await deleteFolder(id);
            onDeleted(folder);
            showToast({message: t('mediaActions.delete.doneNamed', {name})});
        }
    }

    return async function showFolderOptions(folder) {
        const hasItems = itemCounts.has(folder.id);
        const actionName = await showActionSheet({
            title: folder.name,
            actions: [
                {value: 'rename', icon: faPen, label: t('mediaActions.folders.rename'), isWrite: true},
                {value: 'move', icon: faFolderOpen, label: t('mediaActions.folders.move'), isWrite: true},
                {
                    value: 'delete',
                    icon: faTrashCan,
                    label: t('mediaActions.folders.delete'),
                    description: hasItems && t('errors.codes.folder_not_empty'),
                    disabled: hasItems,
                    permission: {action: 'folders.delete', records: [folder]},
                    destructive: true,
                    isWrite: true,
                },
            ],
        });
        const latestFolder = getRecord('folders', folder.id) ?? folder;

        await {rename: promptRename, move: promptMove, delete: promptDeletion}[actionName]?.(latestFolder).catch(showErrorToast);
    };
}
