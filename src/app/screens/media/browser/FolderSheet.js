import {useContext} from 'react';
import {Sheet} from 'app/components';
import {OverlayEntryContext} from 'app/components/overlays/OverlayFrame';
import {useAndroidBack} from 'app/hooks';
import {useParentFolderAction} from './useParentFolderAction';

/** A tall Sheet in which Android's back action opens the parent of `folderId` before it dismisses. */
export function FolderSheet({folderId, onOpenFolder, ...sheetProps}) {
    const {isOpen} = useContext(OverlayEntryContext);
    const openParentFolder = useParentFolderAction(folderId, onOpenFolder);

    useAndroidBack(openParentFolder, isOpen && Boolean(openParentFolder));

    return <Sheet tall {...sheetProps} />;
}
