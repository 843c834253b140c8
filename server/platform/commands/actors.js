import {getDenialReason} from '@vitrina/contract';
import {reloadUserAccess} from '../database/userAccess.js';
import {ApiError} from '../http/apiError.js';

/**
 * Who makes a write. `request.session` is the actor of type `user`.
 *
 * @typedef {object} Actor
 * @property {'user' | 'player' | 'system' | 'admin'} type `system` is a job or a periodic task, and `admin` the admin command.
 * @property {string} accountId
 * @property {string} [id] A user's session id.
 * @property {string} [userId]
 * @property {string} [role]
 * @property {boolean} [isOwner]
 * @property {?string[]} [groupIds]
 */

export const createSystemActor = (accountId) => ({type: 'system', accountId});

/** Resolves to `actor` as it is now, since its access can change while a request waits for its body or for the account's lock. */
export async function authorizeActor(executor, actor, action) {
    const currentActor = actor.type === 'user' ? await reloadUserAccess(executor, actor) : actor;

    if (!currentActor) {
        throw new ApiError('unauthorized', 'The user of accessToken was removed');
    }

    assertActionAllowed(currentActor, action);

    return currentActor;
}

/** Throws `forbidden` unless `reason`, the result of a `get…DenialReason` function, is null. */
export function assertNotDenied(reason) {
    if (reason) {
        throw new ApiError('forbidden', "You don't have permission for this.", {reason});
    }
}

/** Throws `forbidden` when `actor` is a user who may not perform `action`. */
export function assertActionAllowed(actor, action) {
    if (actor.type === 'user') {
        assertNotDenied(getDenialReason(actor, action));
    }
}
