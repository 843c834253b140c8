import {assertRecordsExist} from '../screens/references.js';

export function assertGroupsExist(command, groupIds) {
    return assertRecordsExist(command, {table: 'groups', field: 'groupIds', ids: groupIds ?? []});
}

/** Removes each deleted group from users and invitations. The last one leaves an empty list, which is no screens. */
export async function removeDeletedGroups(command) {
    const {transaction, accountId} = command;

    for (const groupId of command.listChanges('groups').flatMap(({ids, after}) => (after === null ? ids : []))) {
        for (const table of ['users', 'invitations']) {
            const rows = await transaction.queryRows(
                `UPDATE ${table} SET group_ids = array_remove(group_ids, $2) ${table === 'users' ? ', revision = revision + 1' : ''}
                 WHERE account_id = $1 AND $2 = ANY(group_ids) RETURNING id, group_ids AS "groupIds"`,
                [accountId, groupId],
            );

            for (const {id, groupIds} of rows) {
                command.recordChange({resource: table, ids: [id], before: {groupIds: [...groupIds, groupId]}, after: {groupIds}});
            }
        }
    }
}
