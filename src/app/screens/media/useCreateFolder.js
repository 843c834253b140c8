import {v4 as createUuid} from 'uuid';
import {useErrorToast, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {findParentError} from 'core/media/folderTree';
import {useFolderTree} from './browser/useFolderTree';
import {useFolderNameWarning} from './useFolderNameWarning';

/** Returns `promptNewFolder(parentId)`, which asks for a name and resolves to the new folder, or to undefined. */
export function useCreateFolder() {
    const {t} = useTranslation();
    const {prompt} = useOverlays();
    const {createFolder} = useActions();
    const showErrorToast = useErrorToast();
    const tree = useFolderTree();
    const getNameWarning = useFolderNameWarning();

    return async function promptNewFolder(parentId) {
        const parentError = findParentError(tree, parentId);
        const idempotencyKey = createUuid();
        let folder;

        if (parentError) {
            showErrorToast(parentError);
        } else {
            await prompt({
                title: t('mediaActions.folders.new'),
                confirmLabel: t('common.create'),
                getWarning: (name) => getNameWarning({name, parentId}),
                onSubmit: async (name) => (folder = await createFolder({name, parentId}, idempotencyKey)),
            });
        }

        return folder;
    };
}
