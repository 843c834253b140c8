import {createHmac} from 'node:crypto';
import {LIMITS, MS_PER_DAY} from '@vitrina/contract';
import {runCommand} from '../../platform/commands/runCommand.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {ApiError, createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {createToken, hashToken} from '../../platform/http/tokens.js';
import {insertUser} from '../accounts/users.js';
import {hashPassword} from '../auth/passwords.js';
import {requireEmailConfirmation} from '../emailAddresses/emailChanges.js';
import {assertGroupsExist} from './groupLimits.js';

const INVITATION_COLUMNS = 'id, role, group_ids AS "groupIds", label, created_at AS "createdAt", expires_at AS "expiresAt"';

const deriveToken = (tokenSalt, tokenSeed) => createHmac('sha256', tokenSalt).update(tokenSeed).digest('base64url');

/** Resolves to the invitations that can still be accepted, newest first. */
export function listInvitations(executor, scope, now) {
    return queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT ${INVITATION_COLUMNS} FROM invitations WHERE ${formatScopeSql('invitations')} AND expires_at > $2
             ORDER BY created_at DESC, id`,
        values: [now],
    });
}

/** `tokenSeed` is not stored. `readCreatedInvitation` needs it again. */
export async function createInvitation(command, {role, groupIds, label}, tokenSeed) {
    const {id, transaction, actor, now} = command;
    const tokenSalt = createToken();
    const expiresAt = new Date(now.getTime() + LIMITS.invitationDays * MS_PER_DAY);

    await assertGroupsExist(command, groupIds);

    if ((await listInvitations(transaction, actor, now)).length >= LIMITS.openInvitations) {
        throw createLimitError('openInvitations');
    }

    await transaction.query(
        `INSERT INTO invitations (id, account_id, created_by, token_hash, token_salt, role, group_ids, label, created_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
        [id, actor.accountId, actor.userId, hashToken(deriveToken(tokenSalt, tokenSeed)), tokenSalt, role, groupIds, label, now, expiresAt],
    );
    command.recordChange({resource: 'invitations', ids: [id], before: null, after: {role, groupIds, label}});
}

export async function readCreatedInvitation({id, transaction, context}, tokenSeed) {
    const {tokenSalt, ...invitation} = await transaction.queryRow(
        `SELECT ${INVITATION_COLUMNS}, token_salt AS "tokenSalt" FROM invitations WHERE id = $1`,
        [id],
    );
    const token = deriveToken(tokenSalt, tokenSeed);

    return {...invitation, token, url: `${context.getPublicUrl()}/invitation?token=${token}`};
}

/** Resolves to the deleted invitations. `condition` numbers its `values` from $2. */
async function deleteInvitations(command, condition, values) {
    const invitations = await queryInScope(command.transaction, command.actor, {
        text: (formatScopeSql) =>
            `DELETE FROM invitations WHERE ${formatScopeSql('invitations')} AND ${condition} RETURNING ${INVITATION_COLUMNS}`,
        values,
    });

    for (const {id, role, groupIds, label} of invitations) {
        command.recordChange({resource: 'invitations', ids: [id], before: {role, groupIds, label}, after: null});
    }

    return invitations;
}

export async function deleteInvitation(command, id) {
    if ((await deleteInvitations(command, 'id = $2', [id])).length === 0) {
        throw createNotFoundError('id', id);
    }
}

export function deleteUserInvitations(command, userId) {
    return deleteInvitations(command, 'created_by = $2', [userId]);
}

export async function deleteExpiredInvitations(executor, now) {
    await executor.query(
        `WITH deleted AS (DELETE FROM invitations WHERE expires_at <= $1 RETURNING id)
         DELETE FROM command_results WHERE record_id IN (SELECT id FROM deleted)`,
        [now],
    );
}

/** Resolves to the Invitation with `accountId` and `inviterName`, or to undefined when `token` is unknown, used, revoked or expired. */
export function findOpenInvitation(executor, token, now) {
    return executor.queryRow(
        `SELECT ${INVITATION_COLUMNS}, account_id AS "accountId",
                (SELECT display_name FROM users WHERE users.id = created_by) AS "inviterName"
         FROM invitations WHERE token_hash = $1 AND expires_at > $2`,
        [hashToken(token), now],
    );
}

function throwInvitationError() {
    throw new ApiError('invitation_invalid', 'token is unknown, used, revoked or expired');
}

/** Creates the user, and resolves to `{userId, passwordHash}`. After `email_taken`, the invitation is still open. */
export async function acceptInvitation(context, {token, password, email, displayName, locale}) {
    const {id, accountId} = (await findOpenInvitation(context.database, token, context.clock.now())) ?? throwInvitationError();
    const passwordHash = await hashPassword(password);

    return runCommand(context, {actor: {type: 'system', accountId}, action: 'invitations.accept'}, async (command) => {
        const {role, groupIds} = (await deleteInvitations(command, 'id = $2', [id]))[0] ?? throwInvitationError();
        const user = {email, displayName, role, groupIds};
        const userId = await insertUser(command.transaction, {...user, accountId, passwordHash, locale});

        command.recordChange({resource: 'users', ids: [userId], before: null, after: user});
        await requireEmailConfirmation(command, userId);

        return {userId, passwordHash};
    });
}
