import isEqual from 'fast-deep-equal/es6';
import {applyAssignment, createAssignment, getDraftFields, resolveDraft, shouldKeepExisting} from 'core/playlists/playlistDraft';
import {createObservable} from 'core/primitives/observable';
import {groupScreenIdsByPlaylist} from 'core/sync/selectors';

const OUTDATED_ERROR_CODES = ['playlist_conflict', 'not_found'];

/**
 * Holds the draft of one playlist and saves it.
 *
 * @param {object} options
 * @param {string} [options.playlistId] Undefined for a new playlist, which starts with `suggestedName`.
 * @param {string} options.idempotencyKey Sent with every attempt to create the playlist.
 */
export function createPlaylistEditor({store, actions, playlistId, suggestedName, idempotencyKey}) {
    const {api, collections} = store;
    const state = createObservable({base: {name: suggestedName, schedule: null, items: []}, edits: {}});
    const createRequests = [];
    let hasUnconfirmedUpdate = false;
    const getRecord = (name, id) => collections[name].getRecord(id);
    const getPlaylist = () => getRecord('playlists', playlistId);

    function getDraft(draftState = state.getValue()) {
        const storedScreenIds = groupScreenIdsByPlaylist(collections.screens.getRecords()).get(playlistId) ?? [];

        return resolveDraft(draftState, {playlist: getPlaylist(), storedScreenIds, getRecord});
    }

    function applyEdits(newEdits) {
        const currentState = state.getValue();
        const {base, edits} = getDraft().isDirty ? currentState : {base: getPlaylist() ?? currentState.base, edits: {}};
        const storedFields = getDraftFields(getPlaylist() ?? base, getRecord);
        const editedEntries = Object.entries({...edits, ...newEdits}).filter(
            ([fieldName, value]) => !isEqual(value, storedFields[fieldName]),
        );

        state.setValue({base, edits: Object.fromEntries(editedEntries)});
    }

    function discardEdits() {
        const discardedState = state.getValue();

        state.setValue({base: getPlaylist() ?? discardedState.base, edits: {}});

        return () => state.setValue(discardedState);
    }

    function buildAssignmentFields(draft, storedScreenIds) {
        return {screenIds: applyAssignment(storedScreenIds, draft.assignment, getRecord), keepExisting: shouldKeepExisting(draft)};
    }

    /** Makes `draft` an edit of the created `playlist`. Content that no attempt has sent is another user's, and so a conflict. */
    function rebaseDraft({name, schedule, items, screenIds, assignment}, playlist) {
        playlistId = playlist.id;

        const {content} = getDraft({base: playlist, edits: {}});
        const isOwnContent = createRequests.some((request) => isEqual(request, {...request, ...content}));
        const sentScreenIds = createRequests.flatMap((request) => request.screenIds);

        state.setValue({
            base: isOwnContent ? playlist : state.getValue().base,
            edits: {
                name,
                schedule,
                items,
                assignment: {...createAssignment(sentScreenIds, screenIds, assignment.keepExisting), addedIds: screenIds},
            },
        });
    }

    async function createFromDraft(draft) {
        const request = {...draft.content, ...buildAssignmentFields(draft, [])};

        createRequests.push(request);

        const playlist = await actions.createPlaylist(request, idempotencyKey);

        if (createRequests.every((other) => isEqual(other, request)) || !getRecord('playlists', playlist.id)) {
            return playlist;
        }

        // The server ignores the body of a retry when an earlier attempt succeeded without a response.
        rebaseDraft(draft, playlist);

        return saveDraft();
    }

    async function updateFromDraft(draft) {
        const {updatedAt} = getPlaylist();
        // screenIds replaces the whole set, and an assignment made on a screen does not raise updatedAt, so the current set is read first.
        const assignmentFields =
            draft.isAssignmentChanged && buildAssignmentFields(draft, (await api.getRecord('playlists', playlistId)).screenIds);

        // A failed update can still reach the server, which refuses it only after another one, so a reverted draft is sent too.
        hasUnconfirmedUpdate ||= draft.isDirty;

        const playlist = hasUnconfirmedUpdate
            ? await actions.updatePlaylist(playlistId, {...draft.changes, ...assignmentFields, updatedAt})
            : getPlaylist();

        hasUnconfirmedUpdate = false;
        discardEdits();

        return playlist;
    }

    async function saveDraft({overwrites = false, isRetry = false} = {}) {
        const draft = getDraft();
        const isStored = Boolean(getPlaylist());

        if (draft.hasConflict && !overwrites) {
            return null;
        }

        try {
            return await (isStored ? updateFromDraft(draft) : createFromDraft(draft));
        } catch (error) {
            if (isRetry || !OUTDATED_ERROR_CODES.includes(error.code)) {
                throw error;
            }

            await Promise.all(['playlists', 'media', 'screens'].map((name) => collections[name].refresh()));

            const hasNewDeletion = getDraft().deletedItemCount > draft.deletedItemCount || isStored !== Boolean(getPlaylist());

            return hasNewDeletion ? null : saveDraft({isRetry: true});
        }
    }

    return {
        state,
        getDraft,
        applyEdits,
        updateItems: (computeItems) => applyEdits({items: computeItems(getDraft().items)}),
        /** Returns a function that restores the edits. */
        discardEdits,
        /** Resolves to the saved playlist, or to null when the draft has a conflict or a deletion that the operator must see first. */
        saveDraft,
    };
}
