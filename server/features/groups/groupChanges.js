import {LIMITS} from '@vitrina/contract';
import {createLimitError} from '../../platform/http/apiError.js';
import {removeGroupAssignments} from '../playlists/groupAssignments.js';
import {updateScreens} from '../screens/screenChanges.js';
import {readGroup, readMemberIds} from './groupRecords.js';

/** Creates the group `command.id`. */
export async function createGroup(command, {name, screenIds}) {
    const {id: groupId, transaction, accountId} = command;
    const {rowCount} = await transaction.query(
        'INSERT INTO groups (account_id, id, name) SELECT $1, $2, $3 WHERE (SELECT count(*) FROM groups WHERE account_id = $1) < $4',
        [accountId, groupId, name, LIMITS.groupsPerAccount],
    );

    if (rowCount === 0) {
        throw createLimitError('groupsPerAccount');
    }

    command.recordChange({resource: 'groups', ids: [groupId], before: null, after: {name}});

    if (screenIds) {
        await updateScreens(command, {screenIds, changes: {addGroupIds: [groupId]}});
    }
}

export async function renameGroup(command, groupId, name) {
    const group = await readGroup(command.transaction, command.actor, groupId);

    if (name !== group.name) {
        await command.transaction.query('UPDATE groups SET name = $2, revision = revision + 1 WHERE id = $1', [groupId, name]);
        command.recordChange({resource: 'groups', ids: [groupId], before: {name: group.name}, after: {name}});
    }
}

/** Its members stay paired, and lose the playlists that they had through it. */
export async function deleteGroup(command, groupId) {
    const {transaction, actor} = command;
    const {name} = await readGroup(transaction, actor, groupId);

    command.recordChange({resource: 'groups', ids: [groupId], before: {name}, after: null});
    await updateScreens(command, {screenIds: await readMemberIds(transaction, actor, groupId), changes: {removeGroupIds: [groupId]}});
    await removeGroupAssignments(command, groupId);
    await transaction.query('DELETE FROM groups WHERE id = $1', [groupId]);
}
