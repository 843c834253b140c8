import {useMemo} from 'react';
import {List} from 'app/components';
import {usePreference} from 'app/store';
import {useFontScale, useIsWideLayout} from 'app/theme';
import {FolderCell} from './FolderCell';
import {LibraryEmptyState} from './LibraryEmptyState';
import {MediaCell} from './MediaCell';

const COLUMN_WIDTH = 180;

function useGridColumnCount(width) {
    const fontScale = useFontScale();
    const columnCount = Math.max(useIsWideLayout() ? 3 : 2, Math.floor(width / COLUMN_WIDTH));

    return Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
}

/**
 * The folders and media items of a result of `useLibrary`, in the remembered view mode. Also takes List's props.
 *
 * @param {object} props
 * @param {number} props.width The width of the list, which sets the grid's column count.
 * @param {(changes: Partial<LibraryQuery>) => void} props.onChangeQuery
 * @param {(mediaId: string) => object} props.getMediaProps Further props of a MediaCell. Its callbacks should be stable.
 * @param {(folder: Folder) => void} [props.onShowFolderOptions]
 */
export function LibraryList({library, width, onChangeQuery, onOpenFolder, getMediaProps, onShowFolderOptions, ...listProps}) {
    const {query, scope, folderIds, mediaIds, itemCounts, loadState} = library;
    const isGrid = usePreference('mediaViewMode')[0] === 'grid';
    const gridColumnCount = useGridColumnCount(width);
    const columnCount = isGrid ? gridColumnCount : 1;
    const showsSize = query.sort === 'size';
    // Spacers complete the last row of folders, so that media starts on a row of its own.
    const firstMediaIndex = Math.ceil(folderIds.length / columnCount) * columnCount;

    const cellKeys = useMemo(
        () => Array.from({length: firstMediaIndex}, (_, index) => folderIds[index] ?? `spacer-${index}`).concat(mediaIds),
        [firstMediaIndex, folderIds, mediaIds],
    );

    function renderCell({item: id, index}) {
        const cellProps = {isGrid, showsLocation: scope !== 'folder'};

        return index < firstMediaIndex ? (
            <FolderCell
                {...cellProps}
                folderId={id}
                itemCount={itemCounts.get(id)}
                onOpen={onOpenFolder}
                onShowOptions={onShowFolderOptions}
            />
        ) : (
            <MediaCell {...cellProps} {...getMediaProps(id)} mediaId={id} showsSize={showsSize} />
        );
    }

    return (
        <List
            key={`${isGrid}-${columnCount}`}
            {...listProps}
            variant={isGrid ? 'grid' : 'card'}
            numColumns={columnCount}
            data={loadState.hasData ? cellKeys : []}
            getItemType={(_, index) => (index < firstMediaIndex ? 'folder' : 'media')}
            renderItem={renderCell}
            loadState={loadState}
            emptyState={<LibraryEmptyState library={library} onChangeQuery={onChangeQuery} />}
            scrollResetKey={query}
        />
    );
}
