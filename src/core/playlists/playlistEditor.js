import isEqual from 'fast-deep-equal/es6';
import {listReplacedPlaylistIds, planRetentionUpdates} from 'core/playlists/affectedPlaylists';
import {removeItem} from 'core/playlists/draftItems';
import {
    applyAssignment,
    createAssignment,
    createDraftState,
    createIdEdits,
    resolveDraft,
    validateDraft,
} from 'core/playlists/playlistDraft';
import {copyPart, mergeFields} from 'core/playlists/playlistMerge';
import {createObservable} from 'core/primitives/observable';
import {groupScreenIdsByPlaylist} from 'core/sync/selectors';

const OUTDATED_ERROR_CODES = ['playlist_conflict', 'not_found'];

const getFields = ({name, schedule, items}) => ({name, schedule, items});
const getGroupFields = ({areGroupsChanged, groupIds}, clearedPlaylistIds) =>
    areGroupsChanged && {groupIds, ...(clearedPlaylistIds?.length > 0 && {clearedPlaylistIds})};

/**
 * Holds the draft of one playlist and saves it.
 *
 * @param {object} options
 * @param {string} [options.playlistId] Undefined for a new playlist, which starts with `suggestedName`.
 * @param {string} options.idempotencyKey Sent with every attempt to create the playlist.
 */
export function createPlaylistEditor({store, actions, playlistId, suggestedName, idempotencyKey}) {
    const {api, collections} = store;
    const state = createObservable(createDraftState({name: suggestedName, schedule: null, items: []}));
    // The drafts that were sent since the last confirmed save. The server may have applied any of them.
    let sentDrafts = [];
    const getRecord = (name, id) => collections[name].recordSet.getRecord(id);
    const getPlaylist = () => getRecord('playlists', playlistId);

    function getDraft(draftState = state.getValue()) {
        const screens = collections.screens.recordSet.getRecords();
        const storedScreenIds = groupScreenIdsByPlaylist(screens).get(playlistId) ?? [];
        const sentContents = sentDrafts.map(({content}) => content);

        return resolveDraft(draftState, {playlist: getPlaylist(), screens, storedScreenIds, sentContents, getRecord});
    }

    /** An overlay passes the draft that it opened with as `initialDraft`, so that a save made meanwhile is merged. */
    function applyEdits({assignment, groupAssignment, ...edits}, initialDraft) {
        const draft = getDraft();
        const base = initialDraft ?? draft;
        const {fields, conflictKeys} = mergeFields(base, {...base, ...edits}, draft);

        state.setValue({
            base: draft.storedFields,
            local: fields,
            conflictKeys: [...draft.conflicts.map(({key}) => key), ...conflictKeys],
            assignment: assignment ?? draft.assignment,
            groupAssignment: groupAssignment ?? draft.groupAssignment,
        });
    }

    function updateItems(computeItems) {
        applyEdits({items: computeItems(getDraft().items)});
    }

    function removeDraftItem(itemKey) {
        const [previousState, previousDraft] = [state.getValue(), getDraft()];

        updateItems((items) => removeItem(items, itemKey));

        return function restoreItem() {
            const source = [getDraft(previousState), previousDraft].find(({items}) => items.some(({key}) => key === itemKey));

            applyEdits(copyPart(itemKey, getDraft(), source ?? previousDraft));
        };
    }

    function resolveConflicts(choices) {
        for (const {conflict, side} of choices) {
            const draft = getDraft();
            const isCurrent = draft.conflicts.some((other) => isEqual(other, conflict));

            if (isCurrent) {
                state.setValue({
                    base: draft.storedFields,
                    local: {...getFields(draft), ...(side === 'remote' && copyPart(conflict.key, draft, draft.storedFields))},
                    conflictKeys: draft.conflicts.map(({key}) => key).filter((key) => key !== conflict.key),
                    assignment: draft.assignment,
                    groupAssignment: draft.groupAssignment,
                });
            }
        }
    }

    /** Resolves to the assignment's fields of the request. */
    async function prepareAssignment(draft, storedScreenIds) {
        const context = {playlistId, getRecord, instant: Date.now()};
        const replacedPlaylistIds = listReplacedPlaylistIds(draft, context);

        for (const {screenIds, changes} of planRetentionUpdates(draft, context)) {
            await actions.updateScreens(screenIds, changes);
        }

        return {
            screenIds: applyAssignment(storedScreenIds, draft.assignment, getRecord),
            keepExisting: Boolean(draft.schedule),
            ...(replacedPlaylistIds.length > 0 && {replacedPlaylistIds}),
        };
    }

    async function createFromDraft(draft, clearedPlaylistIds) {
        sentDrafts.push(draft);

        const request = {...draft.content, ...getGroupFields(draft, clearedPlaylistIds), ...(await prepareAssignment(draft, []))};
        const playlist = await actions.createPlaylist(request, idempotencyKey);
        const isUnedited = sentDrafts.every((sent) =>
            ['content', 'screenIds', 'groupIds'].every((field) => isEqual(sent[field], draft[field])),
        );

        if (isUnedited || !getRecord('playlists', playlist.id)) {
            return playlist;
        }

        // The server ignores the body of a retry when an earlier attempt succeeded without a response, so an update follows.
        const sentScreenIds = sentDrafts.flatMap(({screenIds}) => screenIds);

        playlistId = playlist.id;
        state.setValue({
            ...createDraftState(getFields(sentDrafts[0])),
            local: getFields(draft),
            assignment: {...createAssignment(sentScreenIds, draft.screenIds, draft.assignment.keepsOverlapping), addedIds: draft.screenIds},
            groupAssignment: createIdEdits(playlist.groupIds, draft.groupIds),
        });

        return saveDraft({clearedPlaylistIds});
    }

    async function updateFromDraft(draft, clearedPlaylistIds) {
        const {updatedAt} = getPlaylist();
        // screenIds replaces the whole set, and an assignment made on a screen does not raise updatedAt, so the current set is read first.
        const assignmentFields =
            draft.isAssignmentChanged && (await prepareAssignment(draft, (await api.getRecord('playlists', playlistId)).screenIds));

        if (draft.isDirty) {
            sentDrafts.push(draft);
        }

        // A failed update can still reach the server, which refuses it only after another one, so a reverted draft is sent too.
        const playlist =
            sentDrafts.length > 0
                ? await actions.updatePlaylist(playlistId, {
                      ...draft.changes,
                      ...assignmentFields,
                      ...getGroupFields(draft, clearedPlaylistIds),
                      updatedAt,
                  })
                : getPlaylist();

        sentDrafts = [];
        state.setValue(createDraftState(getDraft().storedFields));

        return playlist;
    }

    async function saveDraft({clearedPlaylistIds, isRetry = false} = {}) {
        // Makes the merged draft `local`, which replaces this save's content if only an event confirms it.
        applyEdits({});

        const draft = getDraft();
        const isStored = Boolean(getPlaylist());

        if (draft.conflicts.length > 0 || draft.invalidItem || !validateDraft(draft).success) {
            return null;
        }

        try {
            return await (isStored ? updateFromDraft : createFromDraft)(draft, clearedPlaylistIds);
        } catch (error) {
            if (isRetry || !OUTDATED_ERROR_CODES.includes(error.code)) {
                throw error;
            }

            await Promise.all(['playlists', 'media', 'screens', 'groups'].map((name) => collections[name].loader.refreshData()));

            const {deletedItemCount, addedScreenIds, addedGroupIds, schedule} = getDraft();
            const hasNewDeletion = deletedItemCount > 0 || isStored !== Boolean(getPlaylist());
            // The schedule decides which playlists an assignment replaces.
            const hasNewEffect = addedScreenIds.length + addedGroupIds.length > 0 && !isEqual(schedule, draft.schedule);

            return hasNewDeletion || hasNewEffect ? null : saveDraft({clearedPlaylistIds, isRetry: true});
        }
    }

    return {
        state,
        getDraft,
        applyEdits,
        updateItems,
        /** Returns a function that restores the item, with any duration that another user has saved for it since. */
        removeItem: removeDraftItem,
        /** Takes `[{conflict, side: 'local' | 'remote'}]`. A conflict whose values have changed since stays unresolved. */
        resolveConflicts,
        /**
         * Takes `{clearedPlaylistIds}`, as in the API. Resolves to the saved playlist, or to null when the draft is invalid or has a change
         * that the operator must see first.
         */
        saveDraft,
    };
}
