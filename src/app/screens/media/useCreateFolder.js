import {useErrorToast, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';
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
        const deriveKey = createKeyDeriver();
        let folder;

        if (parentError) {
            showErrorToast(parentError);
        } else {
            await prompt({
                title: t('media.folders.new'),
                confirmLabel: t('common.create'),
                getWarning: (name) => getNameWarning({name, parentId}),
                onSubmit: async (name) => (folder = await createFolder({name, parentId}, deriveKey(name))),
            });
        }

        return folder;
    };
}
