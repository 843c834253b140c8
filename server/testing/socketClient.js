import {once} from 'node:events';
import WebSocket from 'ws';
import {waitUntil} from './waitUntil.js';

/** Opens a JSON WebSocket. `takeMessage` removes and returns the first received message that matches, waiting for it if necessary. */
export async function openSocket(baseUrl, path) {
    const socket = new WebSocket(new URL(path, baseUrl));
    const messages = [];
    let closeCode;

    socket.on('message', (data) => messages.push(JSON.parse(data)));
    socket.on('close', (code) => (closeCode = code));
    await once(socket, 'open');

    return {
        socket,
        messages,
        sendMessage: (message) => socket.send(JSON.stringify(message)),
        takeMessage: async (matchesMessage) => {
            const message = await waitUntil(() => messages.find(matchesMessage), {intervalMs: 5});

            return messages.splice(messages.indexOf(message), 1)[0];
        },
        /** Resolves to the close code. */
        waitForClose: () => waitUntil(() => closeCode),
    };
}

export async function openEventSocket(client) {
    const events = await openSocket(client.baseUrl, '/events');

    events.sendMessage({accessToken: client.token});
    await events.takeMessage(({type}) => type === 'ready');

    return events;
}
