import {applyAccessChanges} from '@vitrina/contract';
import {diffValues} from '../../platform/commands/changes.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {ApiError, createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {deleteUser} from '../accounts/users.js';
import {assertGroupsExist} from './groupLimits.js';
import {deleteUserInvitations} from './invitations.js';

const USER_COLUMNS = 'id, revision, email, display_name AS "displayName", role, is_owner AS "isOwner", group_ids AS "groupIds"';

export function readUserPage(executor, scope, query) {
    const readUsers = ({afterName, afterId, rowCount}) =>
        queryInScope(executor, scope, {
            text: (formatScopeSql) =>
                `SELECT ${USER_COLUMNS} FROM users
                 WHERE ${formatScopeSql('users')} AND (display_name COLLATE natural_order, id) > ($2, $3)
                 ORDER BY display_name COLLATE natural_order, id ${formatLimitSql('$4')}`,
            values: [afterName, afterId, rowCount],
        });

    return readPageByName(query, readUsers, 'displayName');
}

async function requireAccountUser({transaction, actor}, userId) {
    const [user] = await queryInScope(transaction, actor, {
        text: (formatScopeSql) => `SELECT ${USER_COLUMNS} FROM users WHERE ${formatScopeSql('users')} AND id = $2`,
        values: [userId],
    });

    if (!user) {
        throw createNotFoundError('id', userId);
    }

    return user;
}

async function assertNotLastOwner({transaction, accountId}, {id, isOwner}) {
    if (isOwner && !(await transaction.queryRow('SELECT FROM users WHERE account_id = $1 AND is_owner AND id <> $2', [accountId, id]))) {
        throw new ApiError('last_owner', `User ${id} is the account's last owner`);
    }
}

/** Applies `{role?, isOwner?, groupIds?}`, and resolves to the item of `GET /users`. */
export async function updateUserAccess(command, userId, changes) {
    const user = await requireAccountUser(command, userId);
    const access = applyAccessChanges(user, changes);
    const {before, after} = diffValues(user, access);

    if (Object.keys(after).length === 0) {
        return user;
    }

    await assertGroupsExist(command, after.groupIds);

    if (after.isOwner === false) {
        await assertNotLastOwner(command, user);
        await deleteUserInvitations(command, userId);
    }

    command.recordChange({resource: 'users', ids: [userId], before, after});

    return command.transaction.queryRow(
        `UPDATE users SET role = $2, is_owner = $3, group_ids = $4, revision = revision + 1 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
        [userId, access.role, access.isOwner, access.groupIds],
    );
}

/** Throws `last_owner` for the account's last owner. */
export async function removeAccountUser(command, userId) {
    await assertNotLastOwner(command, await requireAccountUser(command, userId));
    await deleteUser(command, userId);
}
