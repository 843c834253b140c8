// Each `get…DenialReason` returns null when the user may do it, and otherwise one of DENIAL_REASONS.

/**
 * @typedef {object} Access A User, an Invitation and the server's session each have these fields.
 * @property {string} role
 * @property {boolean} [isOwner]
 * @property {?string[]} [groupIds] Null for all screens. Otherwise only the screens of these groups exist for the user.
 */

/** The values of `details.reason` in a `forbidden` error. The app has a translation for each. */
export const DENIAL_REASONS = Object.freeze([
    'read_only',
    'operator_required',
    'owner_required',
    'all_screens_required',
    'affects_other_screens',
    'not_creator',
    'group_required',
]);

const OPERATORS = ['operator'];
const EDITORS = [...OPERATORS, 'editor'];
// For actions that change only the user's own data.
const ALL_ROLES = [...EDITORS, 'viewer'];

/** The roles that may perform each write of the API, and each restricted read. */
export const ROLES_BY_ACTION = Object.freeze({
    'account.delete': OPERATORS,
    // Also needs the action of the entry that it reverts.
    'activity.revert': EDITORS,
    'alerts.markRead': ALL_ROLES,
    'folders.create': EDITORS,
    'folders.delete': EDITORS,
    'folders.update': EDITORS,
    'groups.create': OPERATORS,
    'groups.delete': OPERATORS,
    'groups.update': OPERATORS,
    'invitations.create': OPERATORS,
    'invitations.delete': OPERATORS,
    'invitations.list': OPERATORS,
    'me.changeEmail': ALL_ROLES,
    'me.changePassword': ALL_ROLES,
    'me.delete': ALL_ROLES,
    'me.revokeSession': ALL_ROLES,
    'me.update': ALL_ROLES,
    'media.create': EDITORS,
    'media.delete': EDITORS,
    'media.edit': EDITORS,
    'media.move': EDITORS,
    'media.replaceFile': EDITORS,
    'media.retry': EDITORS,
    'media.rotate': EDITORS,
    'media.update': EDITORS,
    'media.upload': EDITORS,
    'notificationPrefs.update': ALL_ROLES,
    'playlists.create': EDITORS,
    'playlists.delete': EDITORS,
    'playlists.update': EDITORS,
    'pushDevices.delete': ALL_ROLES,
    'pushDevices.register': ALL_ROLES,
    'screens.calibrate': OPERATORS,
    'screens.identify': EDITORS,
    'screens.pair': OPERATORS,
    'screens.requestScreenshot': EDITORS,
    'screens.restart': OPERATORS,
    'screens.unpair': OPERATORS,
    // What a screen plays. Every other field also needs screens.updateSettings, and a change of groupIds screens.updateGroups.
    'screens.update': EDITORS,
    'screens.updateGroups': OPERATORS,
    'screens.updateSettings': OPERATORS,
    'signs.preview': ALL_ROLES,
    'users.createResetLink': OPERATORS,
    'users.delete': OPERATORS,
    'users.list': OPERATORS,
    'users.update': OPERATORS,
});

const OWNER_ACTION_PATTERN = /^(account|invitations|users)\./;
const ALL_SCREENS_ACTION_PATTERN = /^(groups\.|screens\.updateGroups$)/;

const SCREEN_CONTENT_FIELDS = ['playlistId', 'additionalPlaylistIds', 'addPlaylistIds', 'removePlaylistIds', 'contentOverride'];

/** @param {Access} user */
export function isLimitedToGroups({groupIds}) {
    return Array.isArray(groupIds);
}

/**
 * @param {Access} user
 * @param {string} action A key of ROLES_BY_ACTION.
 */
export function getDenialReason(user, action) {
    if (OWNER_ACTION_PATTERN.test(action) && !user.isOwner) {
        return 'owner_required';
    }

    if (!ROLES_BY_ACTION[action].includes(user.role)) {
        return user.role === 'editor' ? 'operator_required' : 'read_only';
    }

    return ALL_SCREENS_ACTION_PATTERN.test(action) && isLimitedToGroups(user) ? 'all_screens_required' : null;
}

export function isActionAllowed(user, action) {
    return getDenialReason(user, action) === null;
}

/** Returns the action that the body of `PATCH /screens/{id}` needs. */
export function getScreenChangesAction(changes) {
    const hasSetting = Object.keys(changes).some((field) => changes[field] !== undefined && !SCREEN_CONTENT_FIELDS.includes(field));

    return hasSetting ? 'screens.updateSettings' : 'screens.update';
}

/**
 * For a write to one playlist, media item or folder.
 *
 * @param {Access & {id: string}} user
 * @param {{createdBy?: ?string, isUsedOnOtherScreens?: boolean}} record As the API gives it to `user`.
 */
export function getRecordDenialReason(user, action, record) {
    const actionReason = getDenialReason(user, action);

    if (actionReason || !isLimitedToGroups(user)) {
        return actionReason;
    }

    if (action.endsWith('.delete') && record.createdBy !== user.id) {
        return 'not_creator';
    }

    return record.isUsedOnOtherScreens && action !== 'media.move' ? 'affects_other_screens' : null;
}

/** Returns those of `groupIds` that exist for `user`. */
export function filterVisibleGroupIds(user, groupIds) {
    return isLimitedToGroups(user) ? groupIds.filter((id) => user.groupIds.includes(id)) : groupIds;
}

/** Returns the list that a write of `requestedIds` by `user` stores: the groups that are hidden from them stay. */
export function mergeHiddenGroupIds(user, storedIds, requestedIds) {
    if (!isLimitedToGroups(user)) {
        return requestedIds;
    }

    return [...new Set([...storedIds.filter((id) => requestedIds.includes(id) || !user.groupIds.includes(id)), ...requestedIds])];
}

/**
 * For reverting an activity entry, which needs what the change itself would.
 *
 * @param {{action: string, userId: ?string, changes: Array<{resource: string, after: ?object}>}} entry
 */
export function getRevertDenialReason(user, {action, userId, changes}) {
    // A limited user deletes only what they created, and so restores only what they deleted.
    const deletionReason = isLimitedToGroups(user) && action.endsWith('.delete') && userId !== user.id ? 'not_creator' : null;
    const screenActions = changes
        .filter(({resource, after}) => resource === 'screens' && after)
        .flatMap(({after}) => [getScreenChangesAction(after), ...('groupIds' in after ? ['screens.updateGroups'] : [])]);

    return [action, ...screenActions].map((name) => getDenialReason(user, name)).find(Boolean) ?? deletionReason;
}

/** For pairing a new screen into `groupIds`. */
export function getPairingDenialReason(user, groupIds = []) {
    const isOutOfScope = isLimitedToGroups(user) && !groupIds.some((id) => user.groupIds.includes(id));

    return getDenialReason(user, 'screens.pair') ?? (isOutOfScope ? 'group_required' : null);
}

/**
 * Applies the body of `PATCH /users/{id}`. An owner is an operator with all screens, so `isOwner: true` sets both, and another role or a
 * list of groups ends the ownership.
 *
 * @param {Access} access
 * @returns {Required<Access>}
 */
export function applyAccessChanges(access, changes) {
    if (changes.isOwner) {
        return {role: 'operator', isOwner: true, groupIds: null};
    }

    const {role = access.role, isOwner = access.isOwner, groupIds = access.groupIds} = changes;

    return {role, isOwner: isOwner && role === 'operator' && groupIds === null, groupIds};
}
