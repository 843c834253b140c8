import {computeTotalDurationSec} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {buildRequestItems, normalizeDuration} from 'core/playlists/draftItems';

/**
 * A draft is a set of edits over the stored playlist, so a field that was not edited follows the server.
 *
 * @typedef {object} DraftState
 * @property {object} base The playlist as it was at the first edit.
 * @property {{name?: string, schedule?: ?object, items?: DraftItem[], assignment?: Assignment}} edits
 *
 * @typedef {{addedIds: string[], removedIds: string[], keepExisting: boolean}} Assignment
 */

const EMPTY_ASSIGNMENT = {addedIds: [], removedIds: [], keepExisting: true};

function subtractIds(ids, excludedIds) {
    const excludedIdSet = new Set(excludedIds);

    return ids.filter((id) => !excludedIdSet.has(id));
}

/** @returns {Assignment} */
export function createAssignment(storedIds, selectedIds, keepExisting) {
    return {addedIds: subtractIds(selectedIds, storedIds), removedIds: subtractIds(storedIds, selectedIds), keepExisting};
}

/** Skips an added screen that has been unpaired since. */
export function applyAssignment(storedIds, {addedIds, removedIds}, getRecord) {
    if (addedIds.length === 0 && removedIds.length === 0) {
        return storedIds;
    }

    return [...subtractIds(storedIds, removedIds), ...subtractIds(addedIds, storedIds).filter((id) => getRecord('screens', id))];
}

/** True when an added screen keeps its main playlist as an additional one. */
export function shouldKeepExisting({schedule, assignment}) {
    return Boolean(schedule) && assignment.keepExisting;
}

/** Returns the value of each editable field of `playlist` before any edit. */
export function getDraftFields({name, schedule, items}, getRecord) {
    return {
        name,
        schedule,
        items: items.map(({id, mediaId, durationSec}) => ({
            key: id,
            mediaId,
            durationSec: normalizeDuration(durationSec, getRecord('media', mediaId)),
        })),
        assignment: EMPTY_ASSIGNMENT,
    };
}

/**
 * Returns what the editor shows. `content` is its name, schedule and items as a request, and `changes` those that differ from the stored ones.
 *
 * @param {DraftState} state
 * @param {{playlist?: object, storedScreenIds: string[], getRecord: Function}} sources `playlist` is undefined when it is new or deleted.
 */
export function resolveDraft({base, edits}, {playlist, storedScreenIds, getRecord}) {
    const getMedia = (mediaId) => getRecord('media', mediaId);
    const storedMediaIds = new Set(playlist?.items.map(({mediaId}) => mediaId));
    // The server removes deleted media from the playlist, so unknown media that is still in it has only not loaded yet.
    const hasMedia = ({mediaId}) => storedMediaIds.has(mediaId) || Boolean(getMedia(mediaId));
    const buildContent = ({name, schedule, items}) => ({
        name: name.trim(),
        schedule,
        items: buildRequestItems(items.filter(hasMedia), getMedia),
    });

    const storedFields = getDraftFields(playlist ?? base, getRecord);
    const storedContent = buildContent(storedFields);
    const fields = {...storedFields, ...edits};
    const content = buildContent(fields);
    const changedEntries = Object.entries(content).filter(([fieldName, value]) => !isEqual(value, storedContent[fieldName]));
    const screenIds = applyAssignment(storedScreenIds, fields.assignment, getRecord);
    const isAssignmentChanged = !isEqual(screenIds, storedScreenIds);
    const isDirty = changedEntries.length > 0 || isAssignmentChanged;

    return {
        ...fields,
        items: fields.items.filter(hasMedia),
        totalDurationSec: computeTotalDurationSec(content.items.filter(({durationSec}) => durationSec)),
        screenIds,
        storedScreenIds,
        content,
        changes: Object.fromEntries(changedEntries),
        isAssignmentChanged,
        isDirty,
        // Deleting media also raises updatedAt, so only a difference in the remaining content is someone else's edit.
        hasConflict:
            isDirty &&
            (playlist ?? base).updatedAt !== base.updatedAt &&
            !isEqual(storedContent, buildContent(getDraftFields(base, getRecord))),
        deletedItemCount: (edits.items ?? base.items).filter((item) => !hasMedia(item)).length,
    };
}
