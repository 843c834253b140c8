import {Keyboard} from 'react-native';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useChangeConfirmation} from 'app/screens/activity/useChangeConfirmation';
import {useRecordGetter, useRecordsGetter} from 'app/store';
import {listAssignmentTransitions, listSavedScreens, UNSAVED_PLAYLIST_ID} from 'core/playlists/affectedPlaylists';
import {useClearingOffer} from 'app/screens/groups/useClearingOffer';
import {describeBlockedScreens} from 'app/screens/screenManagement/screenText';
import {useChoiceToast} from 'app/screens/screenManagement/usePlaylistChoice';
import {ConflictSheet} from './ConflictSheet';

/**
 * @param {object} options
 * @param {(playlist: Playlist) => void} options.onSaved
 * @param {() => void} options.onInterrupted Called when a change made elsewhere has prevented the save.
 */
export function useSaveDraft({editor, playlistId, onSaved, onInterrupted}) {
    const {t} = useTranslation();
    const {haptics} = useAdapters();
    const {showOverlay, showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const showChoiceToast = useChoiceToast();
    const getRecords = useRecordsGetter();
    const confirmChange = useChangeConfirmation();
    const offerClearing = useClearingOffer();
    const hasConflicts = () => editor.getDraft().conflicts.length > 0;

    function showSavedToast(draft, savedId, clearedPlaylistIds) {
        if (draft.screenIds.length + draft.groupIds.length === 0) {
            const isRemoved = draft.isAssignmentChanged || draft.areGroupsChanged;

            showToast({message: isRemoved ? t('playlists.editor.savedRemoved') : t('playlists.editor.savedUnassigned')});

            return;
        }

        const screens = listSavedScreens(draft, {playlistId: savedId, getRecord, instant: Date.now(), clearedPlaylistIds});
        const message = [t('playlists.editor.saved'), ...describeBlockedScreens(t, screens)].join('\n');

        showChoiceToast({screenIds: screens.map(({id}) => id), screens, playlistId: savedId, message});
    }

    const [sendDraft, isSaving] = useWriteAction(async (clearedPlaylistIds) => {
        const draft = editor.getDraft();
        const context = {playlistId: playlistId ?? UNSAVED_PLAYLIST_ID, getRecord, instant: Date.now()};

        // The offer to clear the members' playlists has already said what is replaced.
        if (!hasConflicts() && clearedPlaylistIds.length === 0) {
            await confirmChange(listAssignmentTransitions(draft, getRecords('screens').records, context), {
                [context.playlistId]: draft.name,
            });
        }

        const playlist = await editor.saveDraft({clearedPlaylistIds});

        if (playlist) {
            haptics.triggerFeedback('success');
            showSavedToast(draft, playlist.id, clearedPlaylistIds);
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
        const choices = await showOverlay(ConflictSheet, {playlistId, conflicts: editor.getDraft().conflicts, isSave});

        editor.resolveConflicts(choices ?? []);

        return Boolean(choices);
    }

    /** The screens that get the draft directly lose their everyday playlist in any case. */
    function askClearedPlaylistIds() {
        const {name, schedule, addedMemberIds, addedScreenIds} = editor.getDraft();
        const addedIdSet = new Set(addedScreenIds);
        const memberIds = schedule || hasConflicts() ? [] : addedMemberIds.filter((id) => !addedIdSet.has(id));

        return offerClearing({playlistId, name: name.trim(), memberIds});
    }

    async function saveDraft() {
        Keyboard.dismiss();

        const clearedPlaylistIds = await askClearedPlaylistIds();

        if (clearedPlaylistIds && (await sendDraft(clearedPlaylistIds)) && hasConflicts() && (await resolveConflicts({isSave: true}))) {
            await saveDraft();
        }
    }

    return {saveDraft, resolveConflicts: () => resolveConflicts({isSave: false}), isSaving};
}
