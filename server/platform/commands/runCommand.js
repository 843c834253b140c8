import {randomUUID} from 'node:crypto';
import {assertActionAllowed, authorizeActor} from './actors.js';
import {publishChanges} from './changes.js';
import {deleteObsoleteResults, listPendingTargetIds, storeCommandResult} from './commandResults.js';
import {assertChangesInScope} from './scopeRules.js';
import {claimWriteEpoch} from './writeEpoch.js';

/** @typedef {import('./changes.js').Change} Change */

/**
 * @typedef {object} CommandOptions
 * @property {import('./actors.js').Actor} actor
 * @property {string} action Such as "screens.update". For a user, a key of ROLES_BY_ACTION.
 * @property {string} [id] Also the id of the record that the command creates. Random by default.
 * @property {boolean} [isIdempotent] Applies the command with this `id` at most once to each of `targetIds`.
 * @property {string[]} [targetIds] By default `[id]`.
 * @property {boolean} [keepsLatestKeyOnly] Deletes the targets' earlier results of this action.
 * @property {number} [writeEpoch]
 * @property {string} [activityId] The id that the client has chosen for the command's activity entry.
 * @property {boolean} [locksAccount] False only for a write that checks no limit or reference of the account.
 * @property {(command: Command) => Promise<*>} [readResult] Replaces the operation's result. It runs in the transaction, after the
 *     reactions, and also for a repeated command.
 */

/**
 * @typedef {object} Command
 * @property {string} id
 * @property {import('./actors.js').Actor} actor
 * @property {string} action
 * @property {string} accountId
 * @property {string} [activityId]
 * @property {string[]} targetIds Without those to which an earlier attempt was applied.
 * @property {Date} now
 * @property {object} context The server's context. Queries must use `transaction`, not its `database`.
 * @property {object} transaction
 * @property {Change[]} changes
 * @property {(change: Change) => void} recordChange
 * @property {(resource: string) => Change[]} listChanges
 */

function createCommand(fields) {
    const changes = [];

    return {
        ...fields,
        accountId: fields.actor.accountId,
        now: fields.context.clock.now(),
        changes,
        listChanges: (resource) => changes.filter((change) => change.resource === resource),

        recordChange(change) {
            if (change.ids?.length !== 0) {
                changes.push(change);
            }
        },
    };
}

/**
 * Runs a write to an account in one transaction. `operation` records what it changes; it is skipped when an idempotent command has been
 * applied to all of its targets. Each of `context.reactions` then sees the changes so far, and all of them are published to the apps.
 *
 * @param {{database: object, clock: object, reactions: Array<(command: Command) => Promise<void>>}} context
 * @param {CommandOptions} options
 * @param {(command: Command) => Promise<*>} operation
 */
export async function runCommand(context, options, operation) {
    const {actor, action, id = randomUUID(), isIdempotent, writeEpoch, locksAccount = true, readResult} = options;

    async function applyCommand(command) {
        const result = await operation(command);

        await assertChangesInScope(command);

        for (const reactToChanges of context.reactions) {
            await reactToChanges(command);
        }

        await storeCommandResult(command, options);
        await deleteObsoleteResults(command);
        await publishChanges(command.transaction, actor.accountId, command.changes);

        return result;
    }

    async function executeCommand(transaction) {
        const currentActor = await authorizeActor(transaction, actor, action);
        const targetIds = await listPendingTargetIds(transaction, {...options, id});
        const command = createCommand({id, actor: currentActor, action, activityId: options.activityId, targetIds, context, transaction});
        const isRepeated = isIdempotent && targetIds.length === 0;
        const operationResult = isRepeated ? undefined : await applyCommand(command);
        const result = readResult ? await readResult(command) : operationResult;

        if (writeEpoch !== undefined) {
            await claimWriteEpoch(transaction, actor.id, writeEpoch);
        }

        return result;
    }

    assertActionAllowed(actor, action);

    return locksAccount
        ? context.database.runAccountTransaction(actor.accountId, executeCommand)
        : context.database.runTransaction(executeCommand);
}
