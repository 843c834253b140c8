import {getDenialReason, getRecordDenialReason} from '@vitrina/contract';
import {createContext, useContext} from 'react';

/**
 * An action of ROLES_BY_ACTION, alone or with the playlists, media items or folders that it writes to.
 *
 * @typedef {string | {action: string, records: object[]}} Permission
 */

/** The signed-in user's `{id, role, isOwner, groupIds}`. Null until the user has loaded, and nothing is denied then. */
export const UserAccessContext = createContext(null);

function findDenialReason(user, permission) {
    const {action, records} = typeof permission === 'string' ? {action: permission, records: []} : permission;

    return getDenialReason(user, action) ?? records.map((record) => getRecordDenialReason(user, action, record)).find(Boolean) ?? null;
}

/**
 * Returns one of DENIAL_REASONS, or null when the user has `permission` or none is needed.
 *
 * @param {?Permission} permission
 */
export function useDenialReason(permission) {
    const user = useContext(UserAccessContext);

    return user && permission ? findDenialReason(user, permission) : null;
}

/** For a control that is hidden, rather than disabled, without `permission`. */
export function useIsPermitted(permission) {
    return useDenialReason(permission) === null;
}

/** True for a user whose `groupIds` is empty, as after the deletion of their last group. They can neither see nor pair a screen. */
export function useHasEmptyScope() {
    return useContext(UserAccessContext)?.groupIds?.length === 0;
}
