import {IncomingMessage} from 'node:http';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, {LogController} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {ApiError} from './apiError.js';
import {handleError, handleParserError} from './errorHandler.js';
import {registerOpenApi} from './openApi.js';
import {enablePageDeltas} from './pageDeltas.js';
import {respondToPings} from './sockets.js';

const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Ignores an offer of any protocol but WebSocket, such as the `Upgrade: h2c` that Java's HTTP client adds to ordinary requests. */
class WebSocketUpgradeMessage extends IncomingMessage {
    get upgrade() {
        return this.isUpgradeOffered && this.headers.upgrade?.toLowerCase() === 'websocket';
    }

    set upgrade(isOffered) {
        this.isUpgradeOffered = isOffered;
    }
}

export function createApp(config) {
    return Fastify({
        logger: {
            level: config.logLevel,
            // Libraries log a request's URL, in which a client may have put a token.
            redact: ['path', 'req.url'],
            // Only these fields of an error are logged: others, such as a PostgreSQL error's detail, can hold stored values.
            serializers: {err: ({code, message, stack}) => ({code, message, stack})},
        },
        logController: new LogController({disableRequestLogging: true}),
        trustProxy: config.trustedProxies,
        http: {IncomingMessage: WebSocketUpgradeMessage},
        bodyLimit: 1_000_000,
        connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
        return503OnClosing: false,
        frameworkErrors: handleError,
        clientErrorHandler: handleParserError,
    });
}

/** Lets requests in flight finish at shutdown, and closes each keep-alive connection as soon as it is idle. */
function drainConnections(server) {
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50).unref();
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();

    server.once('close', () => {
        clearInterval(idleTimer);
        clearTimeout(shutdownTimer);
    });
}

/** Registers the plugins and hooks that apply to every route. */
export function registerSharedPlugins(app) {
    app.setValidatorCompiler(validatorCompiler);
    // Response schemas document the API. Tests check each response against them; checking here would double the cost of a list.
    // A string would be encoded three times: for the ETag, for Content-Length and for the socket.
    app.setSerializerCompiler(() => (payload) => Buffer.from(JSON.stringify(payload)));
    app.setErrorHandler(handleError);
    app.setNotFoundHandler((request) => {
        throw new ApiError('not_found', `No ${request.method} route matches the path`);
    });

    // No cookies are used, so any origin may call the API with a bearer token.
    app.register(cors, {
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['ETag', 'Retry-After'],
        maxAge: 86_400,
    });
    app.register(helmet, {
        crossOriginResourcePolicy: {policy: 'cross-origin'},
        strictTransportSecurity: {includeSubDomains: false},
        // A server on a local network is reached over plain HTTP.
        contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
    });
    app.register(etag);
    // Most of a compressed list is random ids, which no higher level shrinks.
    app.register(compress, {encodings: ['gzip'], zlibOptions: {level: 2}, globalDecompression: false});
    app.register(websocket, {
        options: {maxPayload: 4_096, closeTimeout: 2_000, autoPong: false},
        errorHandler: (_error, socket) => socket.terminate(),
    });
    registerOpenApi(app);

    app.addHook('onRoute', enablePageDeltas);
    app.addHook('onReady', async () => {
        app.websocketServer.on('connection', respondToPings);
    });
    app.addHook('preClose', async () => drainConnections(app.server));
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');

        // HTTP clients commonly declare a Content-Type on a request without a body, which Fastify would refuse.
        if (!request.headers['transfer-encoding'] && !Number(request.headers['content-length'])) {
            delete request.headers['content-type'];
        }
    });
}
