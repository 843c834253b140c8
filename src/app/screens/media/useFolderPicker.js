import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faFolderPlus} from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import {useCallback, useState} from 'react';
import {Button, EmptyState, List, Row, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {countFolderItems, findParentError} from 'core/media/folderTree';
import {Breadcrumb} from './browser/Breadcrumb';
import {FolderCell} from './browser/FolderCell';
import {FolderSheet} from './browser/FolderSheet';
import {useFolderTree} from './browser/useFolderTree';
import {useCreateFolder} from './useCreateFolder';

function FolderPicker({title, sourceFolderId, movedFolderId, onClose}) {
    const {t} = useTranslation();
    const tree = useFolderTree();
    const itemCounts = useDerivedValue(['folders', 'media'], countFolderItems);
    const promptNewFolder = useCreateFolder();
    const [openedFolderId, setOpenedFolderId] = useState(sourceFolderId);
    const folderId = tree.hasFolder(openedFolderId) ? openedFolderId : null;
    const folderProps = {folderId, onOpenFolder: setOpenedFolderId};
    const parentError = movedFolderId && findParentError(tree, folderId, movedFolderId);
    const disabledReason =
        folderId === sourceFolderId ? t('mediaActions.move.alreadyHere') : parentError && getErrorMessage(t, parentError);

    const footer = (
        <>
            {disabledReason ? (
                <Text variant="caption" color="textSecondary" align="center" testID="folder-picker-reason">
                    {disabledReason}
                </Text>
            ) : null}
            <Row wrap gap="sm">
                <Button
                    fill
                    isWrite
                    variant="subtle"
                    icon={faFolderPlus}
                    label={t('mediaActions.folders.new')}
                    onPress={async () => setOpenedFolderId((await promptNewFolder(folderId))?.id ?? folderId)}
                    testID="folder-picker-new"
                />
                <Button
                    fill
                    isWrite
                    label={t('mediaActions.move.confirm')}
                    disabled={disabledReason}
                    onPress={() => onClose(folderId)}
                    testID="folder-picker-confirm"
                />
            </Row>
        </>
    );

    return (
        <FolderSheet {...folderProps} title={title} toolbar={<Breadcrumb {...folderProps} />} footer={footer} testID="folder-picker">
            <List
                variant="edgeToEdge"
                data={tree.listChildren(folderId).filter(({id}) => id !== movedFolderId)}
                renderItem={({item: {id}}) => <FolderCell folderId={id} itemCount={itemCounts.get(id)} onOpen={setOpenedFolderId} />}
                emptyState={<EmptyState icon={faFolderOpen} tone="neutral" title={t('mediaActions.folders.noSubfolders')} />}
                scrollResetKey={folderId}
            />
        </FolderSheet>
    );
}

/**
 * Returns `pickFolder({title, sourceFolderId, movedFolderId})`, which resolves to the destination's id, to null for the root, or to
 * undefined when the sheet is dismissed. Omit `sourceFolderId` for items from several folders.
 */
export function useFolderPicker() {
    const {showOverlay} = useOverlays();

    return useCallback((options) => showOverlay(FolderPicker, options), [showOverlay]);
}
