import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {z} from 'zod';
import {ROOT_DIRECTORY} from '../../config.js';

const PAGE_HEADERS = {
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            // Older browsers do not match WebSockets with 'self'. A web page's reachability is tested before it is framed.
            connectSrc: ["'self'", 'ws:', 'wss:', 'https:'],
            styleSrc: ["'unsafe-inline'"],
            imgSrc: ["'self'", 'blob:', 'data:'],
            mediaSrc: ["'self'", 'blob:', 'data:'],
            frameSrc: ['https:'],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
        },
    },
    // Kiosk launchers show the player in a frame, and it has no control that a framing page could misuse.
    xFrameOptions: false,
    // Embeddable video players refuse a request without a referrer.
    referrerPolicy: {policy: 'strict-origin'},
};

/** Serves the build of the player workspace. */
export async function registerPlayerPageRoutes(app) {
    const options = {config: {access: 'public'}, schema: {hide: true}};
    const sendMutableFile = (reply, name) => reply.header('cache-control', 'no-cache').sendFile(name, {cacheControl: false});

    await app.register(fastifyStatic, {root: path.join(ROOT_DIRECTORY, 'player/dist'), serve: false});

    for (const url of ['/player', '/player/']) {
        app.get(url, {...options, config: {access: 'public', helmet: PAGE_HEADERS}}, (_request, reply) =>
            sendMutableFile(reply, 'index.html'),
        );
    }

    // A TV's keyboard capitalizes. The service worker's scope is case-sensitive, and a cached redirect also works offline.
    for (const url of ['/Player', '/Player/', '/PLAYER', '/PLAYER/']) {
        app.get(url, options, (_request, reply) => reply.header('cache-control', 'max-age=31536000').redirect('/player', 301));
    }

    app.get('/player/service-worker.js', options, (_request, reply) =>
        sendMutableFile(reply.header('service-worker-allowed', '/player'), 'service-worker.js'),
    );

    app.get(
        '/player/assets/:name',
        {...options, schema: {hide: true, params: z.object({name: z.string().regex(/^[\w-]+\.\w+$/)})}},
        ({params}, reply) => reply.sendFile(`assets/${params.name}`, {immutable: true, maxAge: '365d'}),
    );
}
