import {
    accessChangesSchema,
    accountUserSchema,
    applyAccessChanges,
    deletionRequestSchema,
    invitationAcceptanceSchema,
    invitationRequestSchema,
    invitationSchema,
    LIMITS,
    MS_PER_DAY,
} from '@vitrina/contract';
import {buildUser, createId, getCurrentInstant} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {issueTokens} from './auth.js';

export function createUserRoutes({database, sessions, deletionByRefreshToken}) {
    const {users} = database;
    const deletedUserIds = new Set();
    let invitations = [];

    const listOpenInvitations = () => invitations.filter(({expiresAt}) => expiresAt > getCurrentInstant());

    function findById(records, id) {
        const record = records.find((other) => other.id === id);

        if (!record) {
            throw new HttpError('not_found');
        }

        return record;
    }

    function endOwnership(user) {
        if (user.isOwner && !users.some((other) => other.isOwner && other !== user)) {
            throw new HttpError('last_owner');
        }

        invitations = invitations.filter(({createdBy}) => createdBy !== user.id);
    }

    function deleteSession(session, deletedSubject) {
        sessions.delete(session);
        deletionByRefreshToken.set(session.refreshToken, {deletedSubject});
    }

    function removeUser(user) {
        endOwnership(user);
        users.splice(users.indexOf(user), 1);
        deletedUserIds.add(user.id);
        [...sessions].filter((session) => session.user === user).forEach((session) => deleteSession(session, 'user'));
    }

    function assertPassword(user, body) {
        if (parseInput(deletionRequestSchema, body).password !== user.password) {
            throw new HttpError('password_incorrect');
        }
    }

    return {
        'GET /users': () => ({
            items: users.map((user) => accountUserSchema.parse(user)).sort((a, b) => a.displayName.localeCompare(b.displayName)),
            nextCursor: null,
        }),
        'PATCH /users/:id': ({id, body}) => {
            const changes = parseInput(accessChangesSchema, body);
            const user = findById(users, id);
            const access = applyAccessChanges(user, changes);

            if (!access.isOwner) {
                endOwnership(user);
            }

            return accountUserSchema.parse(database.updateUserAccess(id, access));
        },
        'DELETE /users/:id': ({id}) => removeUser(findById(users, id)),
        'POST /me/delete': ({user, body}) => {
            assertPassword(user, body);
            removeUser(user);
        },
        'POST /account/delete': ({user, body}) => {
            assertPassword(user, body);
            users.splice(0).forEach(({id}) => deletedUserIds.add(id));
            sessions.forEach((session) => deleteSession(session, 'account'));
        },
        'GET /auth/deletions/:id': ({id}) => ({isDeleted: deletedUserIds.has(id)}),
        'GET /invitations': () => ({
            items: listOpenInvitations().map((invitation) => invitationSchema.parse(invitation)),
            nextCursor: null,
        }),
        'POST /invitations': ({user, body}) => {
            const token = `invitation-${createId()}`;
            const invitation = {
                ...parseInput(invitationRequestSchema, body),
                id: createId(),
                token,
                url: `https://signs.example.com/invitation?token=${token}`,
                createdAt: getCurrentInstant(),
                expiresAt: new Date(Date.now() + LIMITS.invitationDays * MS_PER_DAY).toISOString(),
            };

            invitations.unshift({...invitation, createdBy: user.id});

            return invitation;
        },
        'DELETE /invitations/:id': ({id}) => {
            invitations.splice(invitations.indexOf(findById(invitations, id)), 1);
        },
        'POST /auth/accept-invitation': ({body}) => {
            const {token, ...fields} = parseInput(invitationAcceptanceSchema, body);
            const invitation = listOpenInvitations().find((other) => other.token === token);

            if (!invitation) {
                throw new HttpError('invitation_invalid');
            }

            if (users.some(({email}) => email === fields.email)) {
                throw new HttpError('email_taken');
            }

            const session = {user: buildUser({...fields, role: invitation.role, isOwner: false, groupIds: invitation.groupIds})};

            invitations.splice(invitations.indexOf(invitation), 1);
            users.push(session.user);
            sessions.add(session);

            return issueTokens(session);
        },
    };
}
