import {useCallback} from 'react';
import {useTranslation} from 'app/i18n';
import {useOverlays} from './useOverlays';

/** Returns a function that asks whether to discard unsaved changes and resolves to the answer. */
export function useConfirmDiscard() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();

    return useCallback(
        () =>
            confirm({
                title: t('common.unsavedChanges.title'),
                message: t('common.unsavedChanges.message'),
                confirmLabel: t('common.unsavedChanges.discard'),
                cancelLabel: t('common.unsavedChanges.keepEditing'),
                destructive: true,
            }),
        [confirm, t],
    );
}
