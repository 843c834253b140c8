import {z} from 'zod';

export async function registerSystemRoutes(app, {database}) {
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

    app.get('/openapi.json', {config, schema: {hide: true}}, async () => app.swagger());
}
