import {computeTotalDurationSec, playlistChangesSchema} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {listMembers} from 'core/groups/membership';
import {buildRequestItems, normalizeDuration} from 'core/playlists/draftItems';
import {describeConflict, mergeFields} from 'core/playlists/playlistMerge';

/**
 * A draft is the merge of `local` with the stored playlist, so whatever the operator did not edit follows the server.
 *
 * @typedef {object} DraftState
 * @property {DraftFields} base The stored playlist at the last edit.
 * @property {DraftFields} local The draft after the last edit.
 * @property {ConflictKey[]} conflictKeys The conflicts that were unresolved at the last edit.
 * @property {Assignment} assignment
 * @property {IdEdits} groupAssignment
 *
 * @typedef {{addedIds: string[], removedIds: string[]}} IdEdits
 *
 * @typedef {object} Assignment
 * @property {string[]} addedIds
 * @property {string[]} removedIds
 * @property {boolean} keepsOverlapping False removes the scheduled playlists that the draft overlaps from the added screens.
 */

const EMPTY_ASSIGNMENT = {addedIds: [], removedIds: [], keepsOverlapping: true};

function subtractIds(ids, excludedIds) {
    const excludedIdSet = new Set(excludedIds);

    return ids.filter((id) => !excludedIdSet.has(id));
}

/** @returns {IdEdits} */
export function createIdEdits(storedIds, selectedIds) {
    return {addedIds: subtractIds(selectedIds, storedIds), removedIds: subtractIds(storedIds, selectedIds)};
}

/** @returns {Assignment} */
export function createAssignment(storedIds, selectedIds, keepsOverlapping) {
    return {...createIdEdits(storedIds, selectedIds), keepsOverlapping};
}

/** Skips an added record of `collectionName` that has been deleted since. */
export function applyAssignment(storedIds, {addedIds, removedIds}, getRecord, collectionName = 'screens') {
    if (addedIds.length === 0 && removedIds.length === 0) {
        return storedIds;
    }

    return [...subtractIds(storedIds, removedIds), ...subtractIds(addedIds, storedIds).filter((id) => getRecord(collectionName, id))];
}

/** @returns {DraftState} */
export function createDraftState(fields) {
    return {base: fields, local: fields, conflictKeys: [], assignment: EMPTY_ASSIGNMENT, groupAssignment: createIdEdits([], [])};
}

/**
 * An item whose stored values are those in `baseItems` keeps its form there, because a video's new length can arrive before the
 * playlist's new duration.
 *
 * @returns {DraftFields}
 */
export function getDraftFields({name, schedule, items}, getRecord, baseItems = []) {
    const baseItemsByKey = new Map(baseItems.map((item) => [item.key, item]));

    function convertItem({id, mediaId, durationSec: storedDurationSec, schedule: itemSchedule = null}) {
        const baseItem = baseItemsByKey.get(id);

        const item =
            baseItem?.mediaId === mediaId && baseItem.storedDurationSec === storedDurationSec
                ? baseItem
                : {key: id, mediaId, durationSec: normalizeDuration(storedDurationSec, getRecord('media', mediaId)), storedDurationSec};

        return isEqual(item.schedule, itemSchedule) ? item : {...item, schedule: itemSchedule};
    }

    return {name, schedule, items: items.map(convertItem)};
}

/** Converts DraftFields to the fields of a request. */
export function buildContent({name, schedule, items}, getRecord) {
    return {name: name.trim(), schedule, items: buildRequestItems(items, (mediaId) => getRecord('media', mediaId))};
}

/** `memberIds` are the screens of `groupIds`, and `addedMemberIds` those of the groups that the draft adds. */
function resolveGroups(groupAssignment, {storedGroupIds, screens, getRecord}) {
    const groupIds = applyAssignment(storedGroupIds, groupAssignment, getRecord, 'groups');
    const addedGroupIds = subtractIds(groupIds, storedGroupIds);
    const [memberIds, addedMemberIds] = [groupIds, addedGroupIds].map((ids) => listMembers(screens, ids).map(({id}) => id));

    return {
        groupAssignment,
        storedGroupIds,
        groupIds,
        addedGroupIds,
        memberIds,
        addedMemberIds,
        areGroupsChanged: !isEqual(groupIds, storedGroupIds),
    };
}

/**
 * Returns what the editor shows. `content` is its `fields` as a request, and `changes` those that differ from the stored ones.
 *
 * @param {DraftState} state
 * @param {object} sources
 * @param {Playlist} [sources.playlist] Undefined when it is new or deleted.
 * @param {object[]} sources.sentContents The `content` of each save that the server may have applied without a response.
 */
export function resolveDraft(state, {playlist, screens = [], storedScreenIds, sentContents, getRecord}) {
    const storedMediaIds = new Set(playlist?.items.map(({mediaId}) => mediaId));
    // The server removes deleted media from the playlist, so unknown media that is still in it has only not loaded yet.
    const hasMedia = ({mediaId}) => storedMediaIds.has(mediaId) || Boolean(getRecord('media', mediaId));
    const [base, local] = [state.base, state.local].map((fields) => ({...fields, items: fields.items.filter(hasMedia)}));

    const storedFields = playlist ? getDraftFields(playlist, getRecord, base.items) : base;
    const storedContent = buildContent(storedFields, getRecord);
    const isOwnVersion = sentContents.some((sentContent) => isEqual(sentContent, storedContent));
    const {fields, conflictKeys} = mergeFields(isOwnVersion ? storedFields : base, local, storedFields);
    const content = buildContent(fields, getRecord);
    const changedEntries = Object.entries(content).filter(([fieldName, value]) => !isEqual(value, storedContent[fieldName]));
    const screenIds = applyAssignment(storedScreenIds, state.assignment, getRecord);
    const isAssignmentChanged = !isEqual(screenIds, storedScreenIds);
    const groupFields = resolveGroups(state.groupAssignment, {storedGroupIds: playlist?.groupIds ?? [], screens, getRecord});

    return {
        ...fields,
        ...groupFields,
        storedFields,
        assignment: state.assignment,
        totalDurationSec: computeTotalDurationSec(content.items.filter(({durationSec}) => durationSec)),
        screenIds,
        storedScreenIds,
        addedScreenIds: isAssignmentChanged ? subtractIds(screenIds, storedScreenIds) : [],
        content,
        changes: Object.fromEntries(changedEntries),
        isAssignmentChanged,
        isDirty: changedEntries.length > 0 || isAssignmentChanged || groupFields.areGroupsChanged,
        conflicts: [...new Set([...state.conflictKeys, ...conflictKeys])]
            .map((key) => playlist && describeConflict(key, fields, storedFields))
            .filter(Boolean),
        invalidItem: fields.items.find(({invalidDurationText}) => invalidDurationText),
        deletedItemCount: state.local.items.length - local.items.length,
    };
}

/** Returns the result of `safeParse`. A playlist that the deletion of its media has emptied can still be removed from screens. */
export function validateDraft({content, changes, isAssignmentChanged, addedScreenIds, areGroupsChanged, addedGroupIds}) {
    const isUnassignOnly =
        (isAssignmentChanged || areGroupsChanged) &&
        addedScreenIds.length + addedGroupIds.length === 0 &&
        Object.keys(changes).length === 0;

    return playlistChangesSchema.safeParse(isUnassignOnly ? {} : content);
}
