import {LIMITS} from '@vitrina/contract';
import {memoizeByReference} from 'core/primitives/memoizeByReference';

function buildFolderTree(folders) {
    const folderById = new Map(folders.map((folder) => [folder.id, folder]));
    const childrenById = new Map([null, ...folderById.keys()].map((id) => [id, []]));

    folders.forEach((folder) => childrenById.get(folder.parentId)?.push(folder));

    const listChildren = (folderId) => childrenById.get(folderId) ?? [];

    // Both traversals stop at the depth limit, because two moves that arrive out of order form a temporary cycle.
    function getPath(folderId) {
        const path = [];

        for (let folder = folderById.get(folderId); folder && path.length < LIMITS.folderDepth; folder = folderById.get(folder.parentId)) {
            path.unshift(folder);
        }

        return path;
    }

    function listSubtreeLevels(folderId) {
        const levels = [];

        for (
            let ids = [folderId];
            ids.length > 0 && levels.length <= LIMITS.folderDepth;
            ids = ids.flatMap(listChildren).map(({id}) => id)
        ) {
            levels.push(ids);
        }

        return levels;
    }

    return {
        hasFolder: (folderId) => childrenById.has(folderId),
        listChildren,
        /** Returns the folders from the top level down to `folderId`. */
        getPath,
        /** Returns one array of ids per level, starting with `[folderId]`. */
        listSubtreeLevels,
    };
}

/** Returns the index of `folders`, which is built once per array. The id of the root is null. */
export const getFolderTree = memoizeByReference(buildFolderTree);

/** Returns the error with which the server would refuse `folderId` as a child of `parentId`, or null. Omit `folderId` for a new folder. */
export function findParentError(tree, parentId, folderId) {
    const path = tree.getPath(parentId);

    if (path.some(({id}) => id === folderId)) {
        return {code: 'folder_cycle'};
    }

    return path.length + tree.listSubtreeLevels(folderId).length > LIMITS.folderDepth
        ? {code: 'limit_exceeded', details: {limitName: 'folderDepth', limit: LIMITS.folderDepth}}
        : null;
}

/** Returns a Map from a folder's id to the number of media items and folders directly in it. An empty folder has no entry. */
export function countFolderItems(folders, mediaItems) {
    const countById = new Map();
    const incrementCount = (id) => countById.set(id, (countById.get(id) ?? 0) + 1);

    folders.forEach(({parentId}) => incrementCount(parentId));
    mediaItems.forEach(({folderId}) => incrementCount(folderId));

    return countById;
}
