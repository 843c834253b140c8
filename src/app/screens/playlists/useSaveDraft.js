import {faFloppyDisk} from '@fortawesome/free-solid-svg-icons/faFloppyDisk';
import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import {Keyboard} from 'react-native';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';

/**
 * @param {object} options
 * @param {?string} options.invalidReason Why the draft cannot be saved.
 * @param {(playlist: object) => void} options.onSaved
 * @param {() => void} options.onInterrupted Called when a notice explains why nothing was saved.
 */
export function useSaveDraft({editor, invalidReason, onSaved, onInterrupted}) {
    const {t} = useTranslation();
    const {haptics} = useAdapters();
    const {showActionSheet, showToast} = useOverlays();

    const [sendDraft, isSaving] = useWriteAction(async (options) => {
        const isAssigned = editor.getDraft().screenIds.length > 0;
        const playlist = await editor.saveDraft(options);

        if (playlist) {
            haptics.triggerFeedback('success');
            showToast({message: isAssigned ? t('playlists.editor.saved') : t('playlists.editor.savedUnassigned')});
            onSaved(playlist);
        } else {
            onInterrupted();
        }
    });

    async function resolveConflict() {
        const choice = await showActionSheet({
            title: t('playlists.conflict.title'),
            actions: [
                {
                    value: 'overwrite',
                    icon: faFloppyDisk,
                    label: t('playlists.conflict.overwrite'),
                    description: invalidReason ?? t('playlists.conflict.overwriteHint'),
                    disabled: Boolean(invalidReason),
                    isWrite: true,
                },
                {value: 'reload', icon: faRotate, label: t('playlists.conflict.reload'), description: t('playlists.conflict.reloadHint')},
            ],
        });

        if (choice === 'overwrite') {
            await sendDraft({overwrites: true});
        } else if (choice === 'reload') {
            const restoreEdits = editor.discardEdits();

            showToast({message: t('playlists.conflict.reloaded'), action: {label: t('common.undo'), onPress: restoreEdits}});
        }
    }

    async function saveDraft() {
        Keyboard.dismiss();

        if ((await sendDraft()) && editor.getDraft().hasConflict) {
            await resolveConflict();
        }
    }

    return {saveDraft, resolveConflict, isSaving};
}
