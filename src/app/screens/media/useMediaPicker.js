import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useCallback, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button, Row, SearchField} from 'app/components';
import {useCheckedIds, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordGetter, useUploadQueue, useUploadSettlementListener, useUploadsListener} from 'app/store';
import {SIZES} from 'app/theme';
import {DEFAULT_QUERY} from 'core/media/libraryQuery';
import {isReady, isSettled} from 'core/uploads/upload';
import {UploadQueueCard} from '../uploads/UploadQueueCard';
import {useUploadSheet} from '../uploads/useUploadSheet';
import {Breadcrumb} from './browser/Breadcrumb';
import {FolderSheet} from './browser/FolderSheet';
import {LibraryList} from './browser/LibraryList';
import {QueryChips} from './browser/QueryChips';
import {useLibrary} from './browser/useLibrary';

function useLibraryBrowser(type) {
    const [query, setQuery] = useState({...DEFAULT_QUERY, isReadyOnly: true, ...(type && {type, isTypeFixed: true})});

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

function UploadButton({folderId}) {
    const {t} = useTranslation();
    const openUploadSheet = useUploadSheet();

    return (
        <Button
            fill
            isWrite
            variant="subtle"
            icon={faCamera}
            label={t('media.upload')}
            onPress={() => openUploadSheet({folderId})}
            testID="picker-upload"
        />
    );
}

function SingleMediaPicker({type, allowsUpload, onClose, ...sheetProps}) {
    const browser = useLibraryBrowser(type);
    const uploadProps = allowsUpload && {
        header: <UploadQueueCard hidesReady />,
        footer: (
            <Row>
                <UploadButton folderId={browser.query.folderId} />
            </Row>
        ),
    };

    return <LibrarySheet {...sheetProps} {...uploadProps} browser={browser} getMediaProps={() => ({onPress: onClose})} />;
}

/**
 * Checks the item of each upload that starts after mounting. The upload's id holds its index among the checked ids until the item is ready.
 * Finished uploads leave the queue, since the list shows them.
 */
function useCheckNewUploads(setCheckedIds) {
    const {userUploads, removeUploads} = useUploadQueue();
    const [seenIds] = useState(() => new Set(userUploads.getValue().map(({id}) => id)));

    useUploadsListener((uploads) => {
        const newIds = uploads.map(({id}) => id).filter((id) => !seenIds.has(id));

        if (newIds.length > 0) {
            newIds.forEach((id) => seenIds.add(id));
            setCheckedIds((ids) => new Set([...ids, ...newIds]));
        }
    });

    useUploadSettlementListener((upload, uploads) => {
        if (isReady(upload)) {
            setCheckedIds((ids) => new Set([...ids].map((id) => (id === upload.id ? upload.mediaId : id))));
        }

        if (uploads.every(isSettled)) {
            removeUploads(uploads.filter(isReady));
        }
    });
}

function MultiMediaPicker({onClose, ...sheetProps}) {
    const {t} = useTranslation();
    const browser = useLibraryBrowser();
    const {checkedIds, setCheckedIds, toggleId, getSelectAllAction} = useCheckedIds();
    const {mediaIds} = browser.library;
    const getRecord = useRecordGetter();
    const existingIds = useDerivedValue(
        'media',
        useCallback(() => [...checkedIds].filter((id) => getRecord('media', id)), [checkedIds, getRecord]),
    );

    useCheckNewUploads(setCheckedIds);

    const footer = (
        <Row wrap gap="sm">
            <UploadButton folderId={browser.query.folderId} />
            <Button
                fill
                label={existingIds.length > 0 ? t('media.picker.addCount', {count: existingIds.length}) : t('media.picker.add')}
                disabled={existingIds.length === 0}
                onPress={() => onClose(existingIds)}
                testID="picker-confirm"
            />
        </Row>
    );

    return (
        <LibrarySheet
            {...sheetProps}
            browser={browser}
            getMediaProps={(mediaId) => ({checked: checkedIds.has(mediaId), onPress: toggleId})}
            chipAction={mediaIds.length > 0 && getSelectAllAction(mediaIds, {testID: 'media-select-all'})}
            header={<UploadQueueCard hidesReady />}
            footer={footer}
        />
    );
}

/**
 * Both pickers list the ready items, as `media-item-<id>`, take Sheet's `title`, and resolve to undefined when they are dismissed.
 * - `pickMediaItem({type, allowsUpload})` resolves to an id. With `type`, it lists only items of that type.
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
