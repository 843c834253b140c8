import {eventAuthenticationSchema} from '@vitrina/contract';
import {z} from 'zod';
import {parseMessage} from '../http/sockets.js';
import {createEventHub} from './eventHub.js';

const AUTHENTICATION_TIMEOUT_MS = 15_000;

// Besides the app's `{accessToken}`, other clients may send `{token}` or the bare token.
const accessTokenSchema = z.union([
    eventAuthenticationSchema.transform(({accessToken}) => accessToken),
    z.object({token: z.string()}).transform(({token}) => token),
    z.string().trim(),
]);

/** `findSession(accessToken)` resolves to `{id, accountId, userId, expiresAt}`, or to undefined. */
export async function registerEventRoutes(app, context, findSession) {
    const hub = createEventHub(context, findSession);

    // The first message carries the token: a browser cannot set a header on a WebSocket, and proxies log URLs.
    app.get('/events', {websocket: true, config: {access: 'public'}}, (socket) => {
        const timer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);

        socket.once('close', () => clearTimeout(timer));
        socket.once('message', (data) => {
            clearTimeout(timer);
            hub.authenticateSocket(socket, parseMessage(data, accessTokenSchema).data ?? '');
        });
    });
}
