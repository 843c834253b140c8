import {once} from 'node:events';
import http from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';
import {setTimeout as delay} from 'node:timers/promises';
import WebSocket, {WebSocketServer} from 'ws';
import {createRandom} from '../../dev/seed/createRandom.js';

const MAX_REQUEST_DELAY_MS = 200;
const MAX_REPLY_DELAY_MS = 600;
const RESPONSE_CUT_PROBABILITY = 0.2;
const SOCKET_CUT_PROBABILITY = 0.05;

/** The route of the event socket's messages. The route of a response is such as "GET /screens". */
export const EVENTS_ROUTE = 'WS /events';

/** Starts a loopback proxy to `targetUrl`. It delays requests, and delays or cuts replies: responses and socket messages. */
export async function startUnreliableProxy(targetUrl) {
    const replyRuleByRoute = new Map();
    const requestRuleByRoute = new Map();
    let getRandom = null;

    /** Calls `sendRequest` when the request is due, whether or not its client still waits. */
    function scheduleRequest(route, sendRequest) {
        if (requestRuleByRoute.has(route)) {
            return requestRuleByRoute.get(route)(sendRequest);
        }

        return getRandom ? delay(getRandom() * MAX_REQUEST_DELAY_MS).then(sendRequest) : sendRequest();
    }

    /** Resolves when the reply is due: to true when it must be delivered, and to false when its connection must be cut. */
    async function scheduleReply(route, cutProbability) {
        if (replyRuleByRoute.has(route) || !getRandom) {
            return replyRuleByRoute.get(route)?.() ?? true;
        }

        return delay(getRandom() * MAX_REPLY_DELAY_MS, getRandom() >= cutProbability);
    }

    async function forwardRequest(request, response) {
        const url = new URL(targetUrl + request.url);
        const route = `${request.method} ${url.pathname}`;
        const requestBody = await readBuffer(request);
        const [upstreamResponse] = await scheduleRequest(route, () =>
            once(http.request(url, {method: request.method, headers: request.headers, agent: false}).end(requestBody), 'response'),
        );
        const body = await readBuffer(upstreamResponse);

        if (await scheduleReply(route, RESPONSE_CUT_PROBABILITY)) {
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
        /** Delays each request and reply by a random time, which reorders them, and cuts some replies. */
        startRandomFaults(seed) {
            getRandom = createRandom(seed);
        },
        cutReplies: (route) => replyRuleByRoute.set(route, () => false),
        /** Returns a live array with a function for each held reply, which delivers it. */
        holdReplies(route) {
            const releaseFunctions = [];

            replyRuleByRoute.set(route, () => new Promise((resolve) => releaseFunctions.push(() => resolve(true))));

            return releaseFunctions;
        },
        /** Holds the next request of `route`. Resolves on its arrival to a function that forwards it and resolves to the server's status. */
        holdRequest: (route) =>
            new Promise((resolveHold) => {
                requestRuleByRoute.set(route, (sendRequest) => {
                    requestRuleByRoute.delete(route);

                    return new Promise((resolveResponse) => {
                        resolveHold(async () => {
                            const pendingResponse = sendRequest();

                            resolveResponse(pendingResponse);

                            return (await pendingResponse)[0].statusCode;
                        });
                    });
                });
            }),
        /** Applies to later requests and replies. A held one stays held. */
        clearFaults() {
            replyRuleByRoute.clear();
            requestRuleByRoute.clear();
            getRandom = null;
        },
        async stop() {
            socketServer.clients.forEach((client) => client.terminate());
            server.closeAllConnections();
            await once(server.close(), 'close');
        },
    };
}
