import {BYTES_PER_MEGABYTE, playerRegistrationRequestSchema, playerRegistrationSchema} from '@vitrina/contract';
import {getClientNetwork} from '../../platform/http/clientNetwork.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createRegistration, registerExistingToken} from '../screens/registrations.js';
import {createScreenshotReceiver} from './screenshots.js';

const MAX_SCREENSHOT_BYTES = 5 * BYTES_PER_MEGABYTE;

export async function registerPlayerRoutes(app, context, playerHub) {
    const {clock, database} = context;
    const receiveScreenshot = createScreenshotReceiver(context);

    app.addContentTypeParser(['image/jpeg', 'application/octet-stream'], {parseAs: 'buffer'}, async (_request, body) => body);

    app.post(
        '/player/register',
        {
            config: {access: 'public'},
            schema: {summary: 'Get a pairing code', body: playerRegistrationRequestSchema, response: {201: playerRegistrationSchema}},
        },
        async (request, reply) => {
            const address = getClientNetwork(request);
            const registerPlayer = request.body.playerToken ? registerExistingToken : createRegistration;

            return reply.code(201).send(await registerPlayer(database, {...request.body, address, now: clock.now()}));
        },
    );

    app.get('/player/socket', {websocket: true, config: {access: 'public'}}, (socket) => playerHub.acceptSocket(socket));

    app.post(
        '/player/screenshot',
        {
            config: {access: 'player'},
            bodyLimit: MAX_SCREENSHOT_BYTES,
            schema: {summary: "Replace the screen's screenshot with the JPEG body", response: NO_CONTENT_RESPONSE},
        },
        async ({player, body}, reply) => {
            await receiveScreenshot(player, body);

            return reply.code(204).send();
        },
    );
}
