import {nameSchema, newEmailSchema, newPasswordSchema} from '@vitrina/contract';
import {z} from 'zod';
import {createAccount} from '../accounts/accounts.js';
import {readUser} from '../accounts/users.js';
import {createAuthenticator} from '../auth/credentials.js';
import {requireEmailConfirmation} from '../emailAddresses/emailChanges.js';
import {ApiError} from '../../platform/http/apiError.js';
import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {enablePages, getPageLocale, PAGE_ROUTE_OPTIONS, parseForm, redirectToPage, sendPage} from '../../platform/pages/pages.js';
import {MESSAGES} from './messages.js';

const FIELDS = {displayName: 'name', email: 'email', password: 'newPassword'};
const accountSchema = z.object({displayName: nameSchema, email: newEmailSchema, password: newPasswordSchema});

function sendForm(reply, statusCode, {values, errors} = {}) {
    return sendPage(reply, statusCode, (locale) => {
        const {form, submit, signInHint, errors: errorMessages} = MESSAGES[locale];

        return {...form, form: {fields: FIELDS, submit, values, errors, errorMessages}, footnote: signInHint};
    });
}

function sendClosedPage(reply, statusCode) {
    return sendPage(reply, statusCode, (locale) => ({...MESSAGES[locale].closed, icon: 'locked'}));
}

export async function registerSignupRoutes(app, context) {
    const {database} = context;
    const {isSignupEnabled} = context.config;
    const limiter = createRateLimiter(database, {name: 'signups', limit: 10, windowSec: 3_600});
    const authenticateUser = createAuthenticator(database);

    /** Idempotent, since a double tap submits twice and shows the second response: a user with the same three fields is a success. */
    async function signUpUser(request, fields) {
        try {
            await createAccount(database, {...fields, locale: getPageLocale(request)}, ({transaction, accountId, userId}) =>
                requireEmailConfirmation({context, transaction, accountId}, userId),
            );
        } catch (error) {
            const user = error.code === 'email_taken' && (await authenticateUser(request, fields).catch(() => null));

            if (!user || (await readUser(database, user.id))?.displayName !== fields.displayName) {
                throw error;
            }
        }
    }

    await enablePages(app);

    app.get('/signup', PAGE_ROUTE_OPTIONS, (_request, reply) => (isSignupEnabled ? sendForm(reply, 200) : sendClosedPage(reply, 200)));

    app.get('/signup/complete', PAGE_ROUTE_OPTIONS, (_request, reply) =>
        isSignupEnabled ? sendPage(reply, 200, (locale) => ({...MESSAGES[locale].complete, icon: 'success'})) : sendClosedPage(reply, 200),
    );

    app.post('/signup', PAGE_ROUTE_OPTIONS, async (request, reply) => {
        if (!isSignupEnabled) {
            return sendClosedPage(reply, 403);
        }

        const {values, data, errors} = parseForm(request, accountSchema);

        if (errors) {
            return sendForm(reply, 400, {values, errors});
        }

        try {
            await limiter.countEvent(getClientNetwork(request));
            await signUpUser(request, data);
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }

            return sendForm(reply, error.statusCode, {values, errors: {[error.code === 'email_taken' ? 'email' : 'form']: error.code}});
        }

        return redirectToPage(reply, '/signup/complete');
    });
}
