import {LIMITS} from './limits.js';

/** @typedef {{playlistId: string, groupId: string}} GroupAssignment */

/**
 * Returns the `groupPlaylistIds` of a screen with `groupIds`.
 *
 * @param {GroupAssignment[]} assignments The latest first.
 */
export function listGroupPlaylistIds(groupIds, assignments) {
    return [...new Set(assignments.filter(({groupId}) => groupIds.includes(groupId)).map(({playlistId}) => playlistId))];
}

export function isInAnyGroup({groupIds}, requestedGroupIds) {
    return groupIds.some((groupId) => requestedGroupIds.includes(groupId));
}

export function exceedsGroupLimit({groupIds}) {
    return groupIds.length > LIMITS.groupsPerScreen;
}
