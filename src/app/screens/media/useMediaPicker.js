import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button, SearchField} from 'app/components';
import {useOverlays} from 'app/hooks';
import {SIZES} from 'app/theme';
import {DEFAULT_QUERY} from 'core/media/libraryQuery';
import {Breadcrumb} from './browser/Breadcrumb';
import {FolderSheet} from './browser/FolderSheet';
import {LibraryList} from './browser/LibraryList';
import {QueryChips} from './browser/QueryChips';
import {useCheckedIds} from './browser/useCheckedIds';
import {useLibrary} from './browser/useLibrary';

function useLibraryBrowser(initialQuery) {
    const [query, setQuery] = useState(initialQuery);

    return {query, library: useLibrary(query), changeQuery: (changes) => setQuery((currentQuery) => ({...currentQuery, ...changes}))};
}

function LibrarySheet({browser: {query, library, changeQuery}, getMediaProps, chipAction, header, ...sheetProps}) {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const folderProps = {folderId: query.folderId, onOpenFolder: (folderId) => changeQuery({folderId, searchText: ''})};

    const toolbar = (
        <>
            <SearchField
                value={query.searchText}
                onChangeText={(searchText) => changeQuery({searchText})}
                placeholder={t('media.search')}
                testID="picker-search"
            />
            {library.scope !== 'library' && <Breadcrumb {...folderProps} />}
        </>
    );

    return (
        <FolderSheet title={t('media.picker.title')} testID="media-picker" {...sheetProps} {...folderProps} toolbar={toolbar}>
            <LibraryList
                library={library}
                width={Math.min(width, SIZES.sheetWidth)}
                onChangeQuery={changeQuery}
                onOpenFolder={folderProps.onOpenFolder}
                getMediaProps={getMediaProps}
                header={
                    <>
                        {header}
                        <QueryChips query={query} onChangeQuery={changeQuery} action={chipAction} />
                    </>
                }
            />
        </FolderSheet>
    );
}

function SingleMediaPicker({selectedValue, noneLabel, onClose, ...sheetProps}) {
    return (
        <LibrarySheet
            {...sheetProps}
            browser={useLibraryBrowser(DEFAULT_QUERY)}
            getMediaProps={(mediaId) => ({choiceRole: 'radio', checked: mediaId === selectedValue, onPress: onClose})}
            footer={noneLabel && <Button variant="subtle" label={noneLabel} onPress={() => onClose(null)} testID="picker-none" />}
        />
    );
}

function MultiMediaPicker({onClose, ...sheetProps}) {
    const {t} = useTranslation();
    const browser = useLibraryBrowser({...DEFAULT_QUERY, excludedStatus: 'failed'});
    const {checkedIds, toggleId, selectAllAction} = useCheckedIds(browser.library.mediaIds);

    const footer = (
        <Button
            label={checkedIds.size > 0 ? t('media.picker.addCount', {count: checkedIds.size}) : t('media.picker.add')}
            disabled={checkedIds.size === 0}
            onPress={() => onClose([...checkedIds])}
            testID="picker-confirm"
        />
    );

    return (
        <LibrarySheet
            {...sheetProps}
            browser={browser}
            getMediaProps={(mediaId) => ({choiceRole: 'checkbox', checked: checkedIds.has(mediaId), onPress: toggleId})}
            chipAction={selectAllAction}
            footer={footer}
        />
    );
}

/**
 * Both pickers take Sheet's `title` and `subtitle`, and resolve to undefined when they are dismissed. An item's testID is `media-item-<id>`.
 * - `pickMediaItem({selectedValue, noneLabel})` resolves to an id. `noneLabel` adds a button, `picker-none`, whose value is null.
 * - `pickMediaItems()` resolves to the ids in the order in which they were checked. Its button is `picker-confirm`.
 */
export function useMediaPicker() {
    const {showOverlay} = useOverlays();

    return useMemo(
        () => ({
            pickMediaItem: (options) => showOverlay(SingleMediaPicker, options),
            pickMediaItems: (options) => showOverlay(MultiMediaPicker, options),
        }),
        [showOverlay],
    );
}
