import {useTranslation} from 'app/i18n';
import {useRecords} from 'app/store';
import {getFolderTree} from 'core/media/folderTree';

export function useFolderTree() {
    return getFolderTree(useRecords('folders'));
}

/** Returns `formatFolderPath(folderId, maxDepth)`, which gives the last `maxDepth` names, such as "Café › Menus", or the root's name. */
export function useFolderPathFormatter() {
    const {t} = useTranslation();
    const tree = useFolderTree();

    return (folderId, maxDepth = Infinity) => {
        const names = tree.getPath(folderId).map(({name}) => name);

        return names.slice(-maxDepth).join(' › ') || t('media.rootFolder');
    };
}
