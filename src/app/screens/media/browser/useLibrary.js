import {useCallback, useDeferredValue, useMemo} from 'react';
import {useNow} from 'app/hooks';
import {useCollectionStatus, useDerivedValue, useRefresh} from 'app/store';
import {countFolderItems} from 'core/media/folderTree';
import {findMatches, getQueryScope, sortMatches} from 'core/media/libraryQuery';
import {collectUsedMediaIds} from 'core/media/mediaUsage';

const COLLECTION_NAMES = ['folders', 'media'];
const USAGE_COLLECTION_NAMES = [...COLLECTION_NAMES, 'playlists', 'screens'];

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
    const needsUsage = type === 'unused';
    const collectionNames = needsUsage ? USAGE_COLLECTION_NAMES : COLLECTION_NAMES;
    const nowMs = useNow();
    // An override expires without an event. Other queries do not depend on the time.
    const instant = needsUsage ? nowMs : null;
    const matches = useDerivedValue(
        collectionNames,
        useCallback(
            (folders, mediaItems, playlists, screens) =>
                findMatches(folders, mediaItems, query, playlists && collectUsedMediaIds({playlists, screens, instant})),
            [query, instant],
        ),
    );
    const mediaStatus = useCollectionStatus('media');
    const usageStatuses = [useCollectionStatus('playlists'), useCollectionStatus('screens')];
    // Until the playlists and screens have loaded, every item would look unused.
    const pendingStatus = [useCollectionStatus('folders'), ...(needsUsage ? usageStatuses : [])].find(({hasData}) => !hasData);

    return {
        query,
        scope: getQueryScope(query),
        folderIds: matches.folderIds,
        mediaIds: useMemo(() => sortMatches(matches), [matches]),
        itemCounts: useDerivedValue(COLLECTION_NAMES, countFolderItems),
        loadState: {...(pendingStatus ?? mediaStatus), ...useRefresh(collectionNames)},
    };
}
