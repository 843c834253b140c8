import {useCallback, useDeferredValue, useMemo} from 'react';
import {useCollectionStatus, useDerivedValue, useRefresh} from 'app/store';
import {countFolderItems} from 'core/media/folderTree';
import {findMatches, getQueryScope, sortMatches} from 'core/media/libraryQuery';

const COLLECTION_NAMES = ['folders', 'media'];

/**
 * Returns `{query, scope, folderIds, mediaIds, itemCounts, loadState}`. A change within one record does not render the caller.
 *
 * @param {LibraryQuery} query
 */
export function useLibrary({folderId, searchText: typedText, type, sort, isReadyOnly}) {
    const deferredText = useDeferredValue(typedText);
    // Only typing is deferred: a cleared search must not show its results inside the folder that was opened from them.
    const searchText = typedText && deferredText;
    const query = useMemo(() => ({folderId, searchText, type, sort, isReadyOnly}), [folderId, searchText, type, sort, isReadyOnly]);
    const matches = useDerivedValue(
        COLLECTION_NAMES,
        useCallback((folders, mediaItems) => findMatches(folders, mediaItems, query), [query]),
    );
    const folderStatus = useCollectionStatus('folders');
    const mediaStatus = useCollectionStatus('media');

    return {
        query,
        scope: getQueryScope(query),
        folderIds: matches.folderIds,
        mediaIds: useMemo(() => sortMatches(matches), [matches]),
        itemCounts: useDerivedValue(COLLECTION_NAMES, countFolderItems),
        loadState: {...(folderStatus.hasData ? mediaStatus : folderStatus), ...useRefresh(COLLECTION_NAMES)},
    };
}
