import {Keyboard} from 'react-native';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordGetter} from 'app/store';
import {listSavedScreens} from 'core/playlists/affectedPlaylists';
import {describeBlockedScreens} from 'app/screens/screenManagement/screenText';
import {useChoiceToast} from 'app/screens/screenManagement/usePlaylistChoice';
import {ConflictSheet} from './ConflictSheet';

/**
 * @param {object} options
 * @param {(playlist: Playlist) => void} options.onSaved
 * @param {() => void} options.onInterrupted Called when a change made elsewhere has prevented the save.
 */
export function useSaveDraft({editor, onSaved, onInterrupted}) {
    const {t} = useTranslation();
    const {haptics} = useAdapters();
    const {showOverlay, showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const showChoiceToast = useChoiceToast();
    const hasConflicts = () => editor.getDraft().conflicts.length > 0;

    function showSavedToast(draft, playlistId) {
        if (draft.screenIds.length === 0) {
            showToast({message: draft.isAssignmentChanged ? t('playlists.editor.savedRemoved') : t('playlists.editor.savedUnassigned')});

            return;
        }

        const screens = listSavedScreens(draft, {playlistId, getRecord, instant: Date.now()});
        const message = [t('playlists.editor.saved'), ...describeBlockedScreens(t, screens)].join('\n');

        showChoiceToast({screenIds: screens.map(({id}) => id), screens, playlistId, message});
    }

    const [sendDraft, isSaving] = useWriteAction(async () => {
        const draft = editor.getDraft();
        const playlist = await editor.saveDraft();

        if (playlist) {
            haptics.triggerFeedback('success');
            showSavedToast(draft, playlist.id);
            onSaved(playlist);

            return;
        }

        if (!hasConflicts()) {
            showToast({message: t('playlists.editor.interrupted'), isError: true});
        }

        onInterrupted();
    });

    /** Resolves to false when the sheet is dismissed. */
    async function resolveConflicts({isSave}) {
        const choices = await showOverlay(ConflictSheet, {conflicts: editor.getDraft().conflicts, isSave});

        editor.resolveConflicts(choices ?? []);

        return Boolean(choices);
    }

    async function saveDraft() {
        Keyboard.dismiss();

        if ((await sendDraft()) && hasConflicts() && (await resolveConflicts({isSave: true}))) {
            await saveDraft();
        }
    }

    return {saveDraft, resolveConflicts: () => resolveConflicts({isSave: false}), isSaving};
}
