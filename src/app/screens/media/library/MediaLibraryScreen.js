import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faFolderPlus} from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {useContext, useState} from 'react';
import {Button, IconButton, IsPageFocusedContext, Page, SearchField} from 'app/components';
import {useAndroidBack, useIsPermitted, useSelectionMode} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {usePreference, useRecord, useRecordIds} from 'app/store';
import {useFontScale, useIsCompactLayout} from 'app/theme';
import {UploadQueueCard} from '../../uploads/UploadQueueCard';
import {Breadcrumb} from '../browser/Breadcrumb';
import {FolderOptionsButton} from '../browser/FolderCell';
import {LibraryList} from '../browser/LibraryList';
import {QueryChips} from '../browser/QueryChips';
import {useLibrary} from '../browser/useLibrary';
import {useParentFolderAction} from '../browser/useParentFolderAction';
import {useCreateFolder} from '../useCreateFolder';
import {SelectionActions} from './SelectionActions';
import {StorageSummary} from './StorageSummary';
import {useFolderOptions} from './useFolderOptions';

const VIEW_MODE_ICONS = {grid: faTableCellsLarge, list: faListUl};

/** A component, so that a change of focus does not render the whole library. */
function AndroidBackHandler({onBack}) {
    useAndroidBack(onBack, useContext(IsPageFocusedContext));

    return null;
}

function ViewModeButton() {
    const {t} = useTranslation();
    const [viewMode, setViewMode] = usePreference('mediaViewMode');
    const otherMode = viewMode === 'grid' ? 'list' : 'grid';

    return (
        <IconButton
            icon={VIEW_MODE_ICONS[otherMode]}
            label={t(`media.viewModes.${otherMode}`)}
            onPress={() => setViewMode(otherMode)}
            testID="media-view-mode"
        />
    );
}

/**
 * @param {object} props
 * @param {{folderId: ?string, type: string, sort: string}} props.query
 * @param {(changes: object) => void} props.onChangeQuery
 * @param {number} props.width The width of the page.
 * @param {string} [props.selectedId] The item whose detail is open beside the page.
 */
export function MediaLibraryScreen({query, onChangeQuery, width, selectedId, onOpenMedia, onUpload, onBack}) {
    const {t} = useTranslation();
    const canUpload = useIsPermitted('media.upload');
    const {folderId} = query;
    // Null while the search field is closed.
    const [searchText, setSearchText] = useState(null);
    const library = useLibrary({...query, searchText: searchText ?? ''});
    const isSearching = searchText !== null;
    const allMediaIds = useRecordIds('media');
    // One selection can collect the results of several searches.
    const selection = useSelectionMode(isSearching ? allMediaIds : library.mediaIds);
    const {isSelecting, selectedIds, startSelecting, stopSelecting} = selection;
    const selectAllAction = library.mediaIds.length > 0 && selection.getSelectAllAction(library.mediaIds, {testID: 'media-select-all'});
    const folder = useRecord('folders', folderId);
    const promptNewFolder = useCreateFolder();

    function openFolder(id) {
        setSearchText(null);
        stopSelecting();
        onChangeQuery({folderId: id});
    }

    const openParentFolder = useParentFolderAction(folderId, openFolder);
    const showFolderOptions = useFolderOptions({
        itemCounts: library.itemCounts,
        onDeleted: ({id, parentId}) => id === folderId && openFolder(parentId),
    });
    const fontScale = useFontScale();
    // Large text leaves a phone's header no room for Select all beside the count.
    const isHeaderFull = useIsCompactLayout() && fontScale > 1;

    function getMediaProps(id) {
        return isSelecting
            ? {highlighted: false, checked: selection.checkedIds.has(id), onPress: selection.toggleId}
            : {highlighted: id === selectedId, onPress: onOpenMedia, onLongPress: selection.startSelectingWith};
    }

    function getModeProps() {
        if (isSelecting) {
            return {
                title: t('common.selectedCount', {count: selectedIds.length}),
                onCancel: stopSelecting,
                actions: !isHeaderFull && selectAllAction && <Button variant="link" {...selectAllAction} />,
                footer: <SelectionActions selectedIds={selectedIds} onDone={stopSelecting} />,
            };
        }

        if (isSearching) {
            return {onCancel: () => setSearchText(null), actions: <ViewModeButton />};
        }

        return {
            onBack: openParentFolder ?? onBack,
            actions: (
                <>
                    <IconButton
                        icon={faMagnifyingGlass}
                        label={t('common.search')}
                        onPress={() => setSearchText('')}
                        testID="media-open-search"
                    />
                    <ViewModeButton />
                    <IconButton
                        isWrite
                        icon={faFolderPlus}
                        label={t('mediaActions.folders.new')}
                        onPress={() => promptNewFolder(folderId)}
                        testID="media-new-folder"
                    />
                </>
            ),
            footer: canUpload && <Button isWrite icon={faCamera} label={t('media.upload')} onPress={onUpload} testID="media-upload" />,
        };
    }

    const toolbar = isSearching ? (
        <SearchField autoFocus value={searchText} onChangeText={setSearchText} placeholder={t('media.search')} testID="media-search" />
    ) : (
        <Breadcrumb folderId={folderId} onOpenFolder={openFolder}>
            {folder && <FolderOptionsButton folder={folder} onShowOptions={showFolderOptions} />}
        </Breadcrumb>
    );

    const selectAction = library.mediaIds.length > 0 && {label: t('common.select'), onPress: startSelecting, testID: 'media-select'};
    const header = (
        <>
            {!isSearching && <UploadQueueCard />}
            {(query.sort === 'size' || query.type === 'unused') && <StorageSummary />}
            {library.itemCounts.has(folderId) || isSearching ? (
                <QueryChips
                    query={query}
                    onChangeQuery={onChangeQuery}
                    action={isSelecting ? isHeaderFull && selectAllAction : selectAction}
                />
            ) : null}
        </>
    );

    return (
        <Page wide scrollable={false} title={t('media.title')} toolbar={toolbar} testID="media-library" {...getModeProps()}>
            {openParentFolder && !isSelecting && !isSearching && <AndroidBackHandler onBack={openParentFolder} />}
            <LibraryList
                library={library}
                width={width}
                header={header}
                onChangeQuery={onChangeQuery}
                onOpenFolder={openFolder}
                onShowFolderOptions={showFolderOptions}
                getMediaProps={getMediaProps}
                testID="media-list"
            />
        </Page>
    );
}
