import {emailChangeSchema, MS_PER_DAY, passwordResetRequestSchema, signupFieldsSchema} from '@vitrina/contract';
import {buildUser, createId} from '../factories.js';
import {HttpError, HttpResponse, parseInput} from '../httpError.js';

export function createProfileRoutes({database, sessions, serverInfo, mails}) {
    const isEmailTaken = (email) => database.users.some((user) => user.email === email);
    const listSessions = (user) => [...sessions].filter((session) => session.user === user);
    const updateUser = (user, changes) => database.serializeUser(Object.assign(user, changes, {revision: user.revision + 1}));

    function sendMail(type, to) {
        if (serverInfo.isMailEnabled && to) {
            mails.push({type, to});
        }
    }

    return {
        'POST /auth/signup': ({body}) => {
            const fields = parseInput(signupFieldsSchema, body);

            if (!serverInfo.isSignupEnabled) {
                throw new HttpError('forbidden', {reason: 'signup_closed'});
            }

            if (!isEmailTaken(fields.email)) {
                // This server has one account, which the new user joins.
                database.users.push(buildUser({...fields, locale: body.locale}));
            } else if (!database.users.some((user) => Object.keys(fields).every((name) => user[name] === fields[name]))) {
                throw new HttpError('email_taken');
            }
        },
        'POST /auth/request-password-reset': ({body}) => {
            const {email} = parseInput(passwordResetRequestSchema, body);

            sendMail('passwordReset', isEmailTaken(email) && email);
        },
        'POST /users/:id/password-reset-link': ({id}) => {
            const user = database.users.find((other) => other.id === id);

            if (!user || user.isOwner || serverInfo.isMailEnabled) {
                throw new HttpError(user ? 'forbidden' : 'not_found');
            }

            return new HttpResponse({
                status: 201,
                body: {
                    url: `https://vitrina.test/reset-password?lang=${user.locale}&token=${createId()}`,
                    expiresAt: new Date(Date.now() + MS_PER_DAY).toISOString(),
                },
            });
        },
        'POST /me/email': ({user, body}) => {
            const {email, password} = parseInput(emailChangeSchema, body);

            if (password !== user.password) {
                throw new HttpError('password_incorrect');
            }

            if (email === user.email) {
                return updateUser(user, {pendingEmail: null});
            }

            if (isEmailTaken(email)) {
                throw new HttpError('email_taken');
            }

            sendMail('emailConfirmation', email);

            return updateUser(user, serverInfo.isMailEnabled ? {pendingEmail: email} : {email, isEmailConfirmed: false});
        },
        'DELETE /me/pending-email': ({user}) => updateUser(user, {pendingEmail: null}),
        'POST /me/email-confirmation': ({user}) =>
            sendMail('emailConfirmation', user.pendingEmail ?? (!user.isEmailConfirmed && user.email)),
        'GET /me/sessions': ({user, session}) => ({
            items: listSessions(user)
                .map(({id, deviceName = null, createdAt, lastActiveAt}) => ({
                    id,
                    deviceName,
                    createdAt,
                    lastActiveAt,
                    isCurrent: id === session.id,
                }))
                .sort((first, second) => second.isCurrent - first.isCurrent || second.lastActiveAt.localeCompare(first.lastActiveAt)),
            nextCursor: null,
        }),
        'DELETE /me/sessions/:id': ({user, id}) => {
            if (!sessions.delete(listSessions(user).find((session) => session.id === id))) {
                throw new HttpError('not_found');
            }
        },
    };
}
