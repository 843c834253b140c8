import {useTranslation} from 'app/i18n';
import {findRecordByName} from 'core/primitives/names';
import {useFolderTree} from './browser/useFolderTree';

/** Returns `getNameWarning({id?, name, parentId})`, which returns a message when another child of `parentId` has that name. */
export function useFolderNameWarning() {
    const {t} = useTranslation();
    const tree = useFolderTree();

    return ({id, name, parentId}) => findRecordByName(tree.listChildren(parentId), name, id) && t('mediaActions.folders.duplicateName');
}
