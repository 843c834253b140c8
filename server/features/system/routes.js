import fs from 'node:fs';
import {serverInfoSchema} from '@vitrina/contract';
import {z} from 'zod';
import {registerPageAssets} from '../../platform/pages/pages.js';
import {registerPrivacyPage} from './privacy/routes.js';

const {version: SERVER_VERSION} = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

export async function registerSystemRoutes(app, {config: serverConfig, database, mailer, getPublicUrl}) {
    const config = {access: 'public'};

    // A TV's remote control is slow to type with, so the bare address opens the player too.
    app.get('/', {config, schema: {hide: true}}, (_request, reply) => reply.redirect('/player'));

    app.get(
        '/health',
        {config, schema: {summary: 'Succeeds when the database is reachable', response: {200: z.object({status: z.literal('ok')})}}},
        async () => {
            await database.query('SELECT');

            return {status: 'ok'};
        },
    );

    app.get('/server-info', {config, schema: {summary: 'What this server is and offers', response: {200: serverInfoSchema}}}, async () => ({
        product: 'vitrina',
        version: SERVER_VERSION,
        isSignupEnabled: serverConfig.isSignupEnabled,
        isMailEnabled: mailer.isEnabled,
        supportUrl: serverConfig.supportUrl ?? null,
        privacyUrl: serverConfig.privacyUrl ?? `${getPublicUrl()}/privacy`,
    }));

    app.register(registerPageAssets);
    app.register(async (pageApp) => registerPrivacyPage(pageApp, serverConfig));
    app.get('/openapi.json', {config, schema: {hide: true}}, async () => app.swagger());
}
