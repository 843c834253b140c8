import {runCommand} from '../../platform/commands/runCommand.js';
import {removeAccountUser} from '../users/userAccess.js';
import {deleteAccount} from './deleteAccount.js';

/** @typedef {{action: string, operation: (command: object) => Promise}} Deletion */

/** The actor must be the user, for whom the activity log then keeps no name. */
export const USER_DELETION = {action: 'me.delete', operation: (command) => removeAccountUser(command, command.actor.userId)};

export const ACCOUNT_DELETION = {action: 'account.delete', operation: deleteAccount};

/**
 * Takes no write epoch: the deletion leaves no session to hold it.
 *
 * @param {Deletion} deletion
 */
export function runDeletion(context, actor, {action, operation}) {
    return runCommand(context, {actor, action}, operation);
}
