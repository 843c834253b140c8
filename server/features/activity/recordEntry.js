import {createHash, randomUUID} from 'node:crypto';
import {hasChangedFields, listChangedFields, mergeChanges, MS_PER_MINUTE, summarizeChange} from '@vitrina/contract';
import {v5 as deriveUuid} from 'uuid';
import {isAccessChange, readLoggedChanges, selectLoggedChanges} from './loggedChanges.js';
import {storeDeletedNames} from './recordNames.js';

const LIBRARY_RESOURCES = ['playlists', 'media', 'folders'];
const CONTINUATION_WINDOW_MS = 10 * MS_PER_MINUTE;

/** Returns the id of the entry's user, null for the administrator, and undefined for a job or a player, whose writes are not logged. */
function getAuthorId({actor, action, listChanges}) {
    if (action === 'invitations.accept') {
        return listChanges('users')[0].ids[0];
    }

    return actor.type === 'admin' ? null : actor.userId;
}

function selectAudience(changes) {
    if (changes.some((change) => LIBRARY_RESOURCES.includes(change.resource) && listChangedFields(change)?.join() !== 'groupIds')) {
        return 'everyone';
    }

    return changes.every(isAccessChange) ? 'owners' : 'unlimited';
}

/**
 * Resolves to the `id` of the command's entry and the `earlierChanges` that it continues. The entry of the same user's previous write with
 * this Activity-Id is deleted, since the new one replaces it. An id that any other entry has is ignored.
 */
async function claimEntryId({transaction, accountId, actor, action, now, activityId}) {
    const entry =
        activityId &&
        (await transaction.queryRow(
            `SELECT sequence, user_id = $3 AND action = $4 AND created_at > $5 AND restored_ids = '{}' AS "isContinued"
             FROM activity_entries WHERE account_id = $1 AND id = $2`,
            [accountId, activityId, actor.userId, action, new Date(now.getTime() - CONTINUATION_WINDOW_MS)],
        ));

    if (!entry?.isContinued) {
        return {id: activityId && !entry ? activityId : randomUUID(), earlierChanges: []};
    }

    const earlierChanges = await readLoggedChanges(transaction, entry.sequence);

    await transaction.query('DELETE FROM activity_entries WHERE sequence = $1', [entry.sequence]);

    return {id: activityId, earlierChanges};
}

/** Resolves to the id of the record set of each change. The ids of a known set are not sent again. */
async function storeRecordSets({transaction, accountId, now}, changes) {
    const sets = changes.map(({resource, ids}) => {
        const list = ids.toSorted().join();

        return {id: deriveUuid(createHash('sha256').update(list).digest('hex'), accountId), resource, count: ids.length, list};
    });
    const setIds = sets.map(({id}) => id);
    const knownSets = await transaction.queryRows('UPDATE activity_record_sets SET last_used_at = $2 WHERE id = ANY($1) RETURNING id', [
        setIds,
        now,
    ]);
    const knownIds = new Set(knownSets.map(({id}) => id));

    if (knownIds.size < sets.length) {
        await transaction.query(
            `INSERT INTO activity_record_sets (id, account_id, resource, record_count, record_ids, last_used_at)
             SELECT sets.id, accounts.id, resource, count, string_to_array(list, ',')::uuid[], $2
             FROM accounts, json_to_recordset($3) AS sets(id uuid, resource text, count integer, list text) WHERE accounts.id = $1`,
            [accountId, now, JSON.stringify(sets.filter(({id}) => !knownIds.has(id)))],
        );
    }

    return setIds;
}

async function insertEntry(command, id, changes) {
    const {transaction, accountId, action, now} = command;
    const setIds = await storeRecordSets(command, changes);
    const rows = changes.map(({before, after}, position) => ({
        position,
        setId: setIds[position],
        fields: listChangedFields({before, after}),
        summary: summarizeChange({before, after}),
        before,
        after,
    }));

    // Selecting from `accounts` stores nothing for the command that deletes the account.
    await transaction.query(
        `WITH entry AS (
             INSERT INTO activity_entries (account_id, id, created_at, user_id, action, audience)
             SELECT id, $2, $3, $4, $5, $6 FROM accounts WHERE id = $1 RETURNING sequence, user_id
         )
         INSERT INTO activity_changes (sequence, user_id, position, set_id, fields, summary, before, after)
         SELECT * FROM entry, json_to_recordset($7) AS (position integer, "setId" uuid, fields text[], summary jsonb, before jsonb, after jsonb)`,
        [accountId, id, now, getAuthorId(command), action, selectAudience(changes.filter(hasChangedFields)), JSON.stringify(rows)],
    );
}

/** Stores the entry of a command by a user or the administrator, unless it changed nothing that the log covers. */
export async function recordEntry(command) {
    const changes = getAuthorId(command) === undefined ? [] : mergeChanges(selectLoggedChanges(command.changes));

    if (changes.some(hasChangedFields)) {
        const {id, earlierChanges} = await claimEntryId(command);

        await insertEntry(command, id, earlierChanges.length > 0 ? mergeChanges([...earlierChanges, ...changes]) : changes);
        await storeDeletedNames(command);
    }
}
