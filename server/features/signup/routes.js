import path from 'node:path';
import accepts from '@fastify/accepts';
import formBody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import {LOCALES, nameSchema, newEmailSchema, newPasswordSchema} from '@vitrina/contract';
import {z} from 'zod';
import {createAccount} from '../accounts/accounts.js';
import {readUser} from '../accounts/users.js';
import {createAuthenticator} from '../auth/credentials.js';
import {ROOT_DIRECTORY} from '../../config.js';
import {ApiError} from '../../platform/http/apiError.js';
import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {renderSignupPage} from './page.js';

// A missing or repeated field counts as empty.
const fieldSchema = z.string().catch('');
const submissionSchema = z.object({displayName: fieldSchema, email: fieldSchema, password: fieldSchema});
const accountSchema = z.object({displayName: nameSchema, email: newEmailSchema, password: newPasswordSchema});

function getLocale(request) {
    return request.language([...LOCALES]) || LOCALES[0];
}

function sendPage(reply, statusCode, page) {
    return reply
        .code(statusCode)
        .type('text/html; charset=utf-8')
        .send(renderSignupPage({...page, locale: getLocale(reply.request)}));
}

export async function registerSignupRoutes(app, {config: {isSignupEnabled}, database}) {
    const limiter = createRateLimiter(database, {name: 'signups', limit: 10, windowSec: 3_600});
    const config = {access: 'public'};
    const pageOptions = {config, schema: {hide: true}};
    const authenticateUser = createAuthenticator(database);

    /** Idempotent, since a double tap submits twice and shows the second response: a user with the same three fields is a success. */
    async function signUpUser(request, fields) {
        try {
            await createAccount(database, {...fields, locale: getLocale(request)});
        } catch (error) {
            const user = error.code === 'email_taken' && (await authenticateUser(request, fields).catch(() => null));

            if (!user || (await readUser(database, user.id))?.displayName !== fields.displayName) {
                throw error;
            }
        }
    }

    app.removeAllContentTypeParsers();
    await app.register(formBody);
    await app.register(accepts);
    await app.register(fastifyStatic, {root: path.join(ROOT_DIRECTORY, 'assets/fonts'), serve: false, maxAge: '30d'});

    app.get('/signup', pageOptions, (_request, reply) => sendPage(reply, 200, {state: isSignupEnabled ? 'form' : 'closed'}));
    app.get('/signup/complete', pageOptions, (_request, reply) => sendPage(reply, 200, {state: isSignupEnabled ? 'complete' : 'closed'}));

    app.get(
        '/signup/fonts/:name',
        {config, schema: {hide: true, params: z.object({name: z.string().regex(/^Manrope-[A-Za-z]+\.ttf$/)})}},
        (request, reply) => reply.sendFile(request.params.name),
    );

    app.post('/signup', pageOptions, async (request, reply) => {
        if (!isSignupEnabled) {
            return sendPage(reply, 403, {state: 'closed'});
        }

        const values = submissionSchema.parse({...request.body});
        const validation = accountSchema.safeParse(values);

        if (!validation.success) {
            // Reversed, so that each field keeps its first issue.
            const errors = Object.fromEntries(validation.error.issues.map((issue) => [issue.path[0], issue.params.reason]).reverse());

            return sendPage(reply, 400, {state: 'form', values, errors});
        }

        try {
            await limiter.countEvent(getClientNetwork(request));
            await signUpUser(request, validation.data);
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }

            return sendPage(reply, error.statusCode, {
                state: 'form',
                values,
                errors: {[error.code === 'email_taken' ? 'email' : 'form']: error.code},
            });
        }

        return reply.redirect('/signup/complete', 303);
    });
}
