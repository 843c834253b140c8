import fastifyStatic from '@fastify/static';
import {z} from 'zod';

export async function registerFileRoutes(app, {files}) {
    await app.register(fastifyStatic, {
        root: files.getFilePath('public'),
        serve: false,
        suppressWarning: true,
        immutable: true,
        maxAge: '365d',
    });

    app.get(
        '/files/:name',
        {
            config: {access: 'public'},
            schema: {
                summary: 'A rendition, thumbnail or screenshot',
                params: z.object({name: z.string().regex(/^[0-9a-f]{32}\.[a-z0-9]+$/)}),
            },
        },
        (request, reply) => reply.sendFile(request.params.name),
    );
}
