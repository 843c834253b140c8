import {
    getRevertDenialReason,
    hasChangedFields,
    isActionRevertible,
    LISTED_TARGET_COUNT,
    REVERT_ACTION,
    selectUntouchedChanges,
} from '@vitrina/contract';
import {assertNotDenied} from '../../../platform/commands/actors.js';
import {ApiError, createNotFoundError} from '../../../platform/http/apiError.js';
import {hasHiddenGroupChange, listAudiences, listVisibleScreenIds} from '../entryAccess.js';
import {readLoggedChanges} from '../loggedChanges.js';
import {readNames} from '../recordNames.js';
import {restoreFolders, restoreMedia} from './restoreMedia.js';
import {deleteCreatedPlaylists, restorePlaylists} from './restorePlaylists.js';
import {restoreScreens} from './restoreScreens.js';

/**
 * Writes the `before` of a change through the features' own operations, which validate and authorize it.
 *
 * @callback Restorer
 * @param {import('../../../platform/commands/runCommand.js').Command} command
 * @param {import('@vitrina/contract').LoggedChange} change
 * @returns {Promise<string[]>} The ids that it restored.
 */

/** A record is restored before those that refer to it, and deleted after them. */
const STEPS = [
    {restore: restoreFolders, isApplicable: ({resource}) => resource === 'folders'},
    {restore: restoreMedia, isApplicable: ({resource, before}) => resource === 'media' && before.type !== 'sign' && !before.sign},
    {restore: restoreMedia, isApplicable: ({resource, before}) => resource === 'media' && (before.type === 'sign' || before.sign)},
    {restore: restorePlaylists, isApplicable: ({resource, before}) => resource === 'playlists' && before},
    {restore: restoreScreens, isApplicable: ({resource}) => resource === 'screens'},
    {restore: deleteCreatedPlaylists, isApplicable: ({resource, before}) => resource === 'playlists' && !before},
];

// A later change has removed what the earlier values refer to, or has made them impossible.
const OUTDATED_ERROR_CODES = ['not_found', 'folder_cycle', 'media_not_ready'];

const countTargets = (changes) => changes.reduce((sum, {ids}) => sum + ids.length, 0);

function filterTargets(changes, isRetained) {
    return changes.map((change) => ({...change, ids: change.ids.filter((id) => isRetained(id, change))})).filter(({ids}) => ids.length > 0);
}

/** Resolves to the entry `id` with the `changes` that the actor sees, and with `hasHiddenTargets`. */
async function readEntry({transaction, accountId, actor}, id) {
    const entry = await transaction.queryRow(
        `SELECT sequence, action, audience, user_id AS "userId", to_json(restored_ids) AS "restoredIds", last_revert AS "lastRevert"
         FROM activity_entries WHERE account_id = $1 AND id = $2`,
        [accountId, id],
    );
    const allChanges = entry ? await readLoggedChanges(transaction, entry.sequence) : [];
    const screenIds = await listVisibleScreenIds(transaction, actor);
    const visibleIds = new Set(screenIds);
    const visibleChanges = filterTargets(
        allChanges,
        (targetId, {resource}) => !screenIds || resource !== 'screens' || visibleIds.has(targetId),
    );
    const isVisible = listAudiences(actor).includes(entry?.audience) || visibleChanges.some(({resource}) => resource === 'screens');

    if (!isVisible && entry?.userId !== actor.userId) {
        throw createNotFoundError('id', id);
    }

    const changes = visibleChanges.filter(hasChangedFields);

    return {...entry, changes, hasHiddenTargets: countTargets(changes) < countTargets(allChanges.filter(hasChangedFields))};
}

/** A revert and the change that it took back cancel out, so that entries can be reverted one after another, newest first. */
function listLaterChanges({transaction, accountId}, {sequence, changes}) {
    return transaction.queryRows(
        `SELECT fields, json_agg(DISTINCT record_id) AS ids FROM (
             SELECT DISTINCT set_id, fields, restored_ids FROM activity_entries JOIN activity_changes USING (sequence)
             WHERE account_id = $1 AND audience IN ('everyone', 'unlimited') AND sequence > $2 AND action <> $3
                 AND fields IS DISTINCT FROM '{}'
         ) AS later JOIN activity_record_sets ON id = set_id,
             LATERAL (SELECT unnest(record_ids) EXCEPT SELECT unnest(restored_ids)) AS records (record_id)
         WHERE record_id = ANY($4) GROUP BY fields`,
        [accountId, sequence, REVERT_ACTION, changes.flatMap(({ids}) => ids)],
    );
}

/** Resolves to the restored ids. An outdated change is skipped, with whatever its Restorer has written so far. */
async function restoreUnlessOutdated(command, restore, change) {
    const {transaction, changes} = command;
    const changeCount = changes.length;

    await transaction.query('SAVEPOINT restoration');

    const restoredIds = await restore(command, change).catch(async (error) => {
        if (!OUTDATED_ERROR_CODES.includes(error.code)) {
            throw error;
        }

        await transaction.query('ROLLBACK TO SAVEPOINT restoration');
        changes.splice(changeCount);

        return [];
    });

    await transaction.query('RELEASE SAVEPOINT restoration');

    return restoredIds;
}

async function restoreChanges(command, changes) {
    const idLists = [];

    for (const {restore, isApplicable} of STEPS) {
        for (const change of changes.filter(isApplicable)) {
            idLists.push(await restoreUnlessOutdated(command, restore, change));
        }
    }

    return idLists.flat();
}

async function listSkippedNames({transaction, actor}, changes, restoredIds) {
    const restoredIdSet = new Set(restoredIds);
    const skippedIds = changes.flatMap(({ids}) => ids).filter((id) => !restoredIdSet.has(id));

    return [...(await readNames(transaction, actor, skippedIds.slice(0, LISTED_TARGET_COUNT))).values()];
}

/** Resolves to `{revertedCount, skippedCount, skippedNames}`, which cover the targets that the actor sees. Skips `lostMediaIds`. */
export async function revertEntry(command, id, lostMediaIds) {
    const entry = await readEntry(command, id);

    if (!isActionRevertible(entry.action)) {
        throw new ApiError('not_revertible', `An entry with action ${entry.action} cannot be reverted`);
    }

    assertNotDenied(getRevertDenialReason({...command.actor, id: command.actor.userId}, entry));
    assertNotDenied(entry.changes.some((change) => hasHiddenGroupChange(change, command.actor)) ? 'affects_other_screens' : null);

    if (entry.lastRevert?.commandId === command.id) {
        return entry.lastRevert.result;
    }

    const formerlyRestoredIds = new Set(entry.restoredIds);
    const pendingChanges = filterTargets(entry.changes, (targetId) => !formerlyRestoredIds.has(targetId) && !lostMediaIds.has(targetId));
    const restoredIds = await restoreChanges(command, selectUntouchedChanges(pendingChanges, await listLaterChanges(command, entry)));
    const result = {
        revertedCount: restoredIds.length,
        skippedCount: countTargets(entry.changes) - restoredIds.length,
        skippedNames: await listSkippedNames(command, entry.changes, restoredIds),
    };

    if (restoredIds.length > 0) {
        await command.transaction.query(
            `UPDATE activity_entries SET restored_ids = restored_ids || $2::uuid[], is_reverted = is_reverted OR $3, reverted_by = $4, last_revert = $5
             WHERE sequence = $1`,
            [entry.sequence, restoredIds, !entry.hasHiddenTargets, command.actor.userId, {result, commandId: command.id}],
        );
    }

    return result;
}
