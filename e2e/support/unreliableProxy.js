import {once} from 'node:events';
import http from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';
import {setTimeout as delay} from 'node:timers/promises';
import WebSocket, {WebSocketServer} from 'ws';
import {createRandom} from '../../dev/seed/createRandom.js';

const MAX_DELAY_MS = 600;
const RESPONSE_CUT_PROBABILITY = 0.2;
const SOCKET_CUT_PROBABILITY = 0.05;

/** The route of the event socket's messages. The route of a response is such as "GET /screens". */
export const EVENTS_ROUTE = 'WS /events';

/** Starts a loopback proxy to `targetUrl`. Every request reaches the server; only responses and socket messages are delayed or cut. */
export async function startUnreliableProxy(targetUrl) {
    const ruleByRoute = new Map();
    let getRandom = null;

    /** Resolves when the reply is due: to true when it must be delivered, and to false when its connection must be cut. */
    async function scheduleReply(route, cutProbability) {
        if (ruleByRoute.has(route) || !getRandom) {
            return ruleByRoute.get(route)?.() ?? true;
        }

        return delay(getRandom() * MAX_DELAY_MS, getRandom() >= cutProbability);
    }

    async function forwardRequest(request, response) {
        const url = new URL(targetUrl + request.url);
        const upstreamRequest = http.request(url, {method: request.method, headers: request.headers, agent: false});
        const [upstreamResponse] = await once(request.pipe(upstreamRequest), 'response');
        const body = await readBuffer(upstreamResponse);

        if (await scheduleReply(`${request.method} ${url.pathname}`, RESPONSE_CUT_PROBABILITY)) {
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).end(body);
        } else {
            // Like Android's HTTP client, Chromium then resends the request by itself if the connection was a reused one.
            response.destroy();
        }
    }

    function forwardSocket(client, request) {
        const upstream = new WebSocket(targetUrl + request.url);
        const cutSockets = () => [client, upstream].forEach((socket) => socket.terminate());

        [client, upstream].forEach((socket) => socket.on('close', cutSockets).on('error', cutSockets));
        client.pause();
        client.on('message', (data) => upstream.send(String(data)));
        upstream.on('open', () => client.resume());
        upstream.on('message', async (data) =>
            (await scheduleReply(EVENTS_ROUTE, SOCKET_CUT_PROBABILITY)) ? client.send(String(data)) : cutSockets(),
        );
    }

    const server = http.createServer((request, response) => forwardRequest(request, response).catch(() => response.destroy()));
    const socketServer = new WebSocketServer({server}).on('connection', forwardSocket);

    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        /** Delays each reply by a random time, which reorders them, and cuts some. */
        startRandomFaults(seed) {
            getRandom = createRandom(seed);
        },
        cutReplies: (route) => ruleByRoute.set(route, () => false),
        /** Returns a live array with a function for each held reply, which delivers it. */
        holdReplies(route) {
            const releaseFunctions = [];

            ruleByRoute.set(route, () => new Promise((resolve) => releaseFunctions.push(() => resolve(true))));

            return releaseFunctions;
        },
        /** Applies to later replies. A held one stays held. */
        clearFaults() {
            ruleByRoute.clear();
            getRandom = null;
        },
        async stop() {
            socketServer.clients.forEach((client) => client.terminate());
            server.closeAllConnections();
            await once(server.close(), 'close');
        },
    };
}
