import {getOrCreate, isInAnyGroup} from '@vitrina/contract';

/**
 * The fields of a screen write that change its groups and leave the others alone.
 *
 * @typedef {{addGroupIds?: string[], removeGroupIds?: string[]}} MembershipChanges
 */

/** Returns a Map from a group's id to the ids of those of `screens` that are in it. It has no entry for a group without any. */
export function mapMemberIdsByGroup(screens) {
    const memberIdsByGroup = new Map();

    for (const {id, groupIds} of screens) {
        for (const groupId of groupIds) {
            getOrCreate(memberIdsByGroup, groupId, () => []).push(id);
        }
    }

    return memberIdsByGroup;
}

export function listMembers(screens, groupIds) {
    return groupIds.length > 0 ? screens.filter((screen) => isInAnyGroup(screen, groupIds)) : [];
}

/** Returns all of `screens` when `groupId` is nullish. */
export function filterByGroup(screens, groupId) {
    return groupId ? listMembers(screens, [groupId]) : screens;
}

/**
 * Returns the next value of a group's edit: true adds all `screenCount` screens, false removes them, and undefined keeps each as it is.
 * A group that has only some of them passes through all three values.
 */
export function getNextMembershipEdit(edit, {memberCount, screenCount}) {
    if (edit === undefined) {
        return memberCount < screenCount;
    }

    return edit && memberCount > 0 ? false : undefined;
}

/**
 * @param {Object<string, boolean | undefined>} editByGroupId
 * @param {string[]} existingGroupIds The edits of other groups are dropped.
 * @returns {MembershipChanges} Without empty lists.
 */
export function buildMembershipChanges(editByGroupId, existingGroupIds) {
    const [addGroupIds, removeGroupIds] = [true, false].map((edit) => existingGroupIds.filter((id) => editByGroupId[id] === edit));

    return {...(addGroupIds.length > 0 && {addGroupIds}), ...(removeGroupIds.length > 0 && {removeGroupIds})};
}
