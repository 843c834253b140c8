import {useFolderTree} from './useFolderTree';

/** Returns a function that opens the parent of `folderId`, or undefined at the root. */
export function useParentFolderAction(folderId, onOpenFolder) {
    const parentId = useFolderTree().getPath(folderId).at(-2)?.id ?? null;

    return folderId ? () => onOpenFolder(parentId) : undefined;
}
