import {
    bulkRestartResponseSchema,
    bulkScreenChangesSchema,
    calibrationRequestSchema,
    createPageSchema,
    idParamsSchema,
    pageQuerySchema,
    pairingRequestSchema,
    screenChangesSchema,
    screenSchema,
    screenSelectionSchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {ApiError} from '../../platform/http/apiError.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {pairScreen, replacePlayer, unpairScreen} from './pairing.js';
import {createPairingLimiter} from './pairingLimiter.js';
import {sendPlayerCommand} from './playerCommands.js';
import {updateScreens} from './screenChanges.js';
import {readScreen, readScreenPage, readScreens} from './screenRecords.js';

const PAGE_RESPONSE = {200: createPageSchema(screenSchema)};
const commandQuerySchema = z.object({confirm: z.stringbool().default(false).describe('Waits until the player confirms the command.')});
const PLAYER_COMMANDS = {
    restart: {action: 'screens.restart', summary: 'Restart the player'},
    identify: {action: 'screens.identify', summary: "Show the screen's name and edge marks on its panel"},
    'stop-identify': {action: 'screens.identify', summary: 'Remove the name and the edge marks before their timeout'},
    calibrate: {
        action: 'screens.calibrate',
        summary: 'Show numbered frames, or unsaved insets, on the panel',
        body: calibrationRequestSchema,
    },
    'stop-calibrate': {action: 'screens.calibrate', summary: 'End the calibration before its timeout'},
    screenshot: {action: 'screens.requestScreenshot', summary: 'Request a new screenshot'},
};

/** Resolves to the Screen as it is before its player responds. */
function runPairing(context, request) {
    const {body, session} = request;
    const options = createCommandOptions(request, {
        targetIds: body.screenId && [body.screenId],
        readResult: ({id, transaction}) => readScreen({...context, database: transaction}, session, body.screenId ?? id),
    });

    return runCommand(context, options, (command) => (body.screenId ? replacePlayer : pairScreen)(command, body));
}

export async function registerScreenRoutes(app, context) {
    const limitPairingAttempt = createPairingLimiter(context.database);
    const runUpdate = (request, update) => runCommand(context, createCommandOptions(request), (command) => updateScreens(command, update));
    const sendRequestedCommand = (request, name, screenIds, parameters) =>
        sendPlayerCommand(context, createCommandOptions(request), {screenIds, name, parameters, needsConfirmation: request.query.confirm});

    app.addHook('preHandler', async () => {
        await context.localEvents.emitEvent('screensRequested');
    });

    app.get(
        '/screens',
        {schema: {summary: 'List screens by name', querystring: pageQuerySchema, response: PAGE_RESPONSE}},
        ({session, query}) => readScreenPage(context, session, query),
    );

    app.patch(
        '/screens',
        {
            config: {action: 'screens.update'},
            schema: {summary: 'Change several screens, all or none', body: bulkScreenChangesSchema, response: PAGE_RESPONSE},
        },
        async (request) => {
            await runUpdate(request, request.body);

            return {items: await readScreens(context, request.session, request.body.screenIds), nextCursor: null};
        },
    );

    app.post(
        '/screens/pair',
        {
            config: {action: 'screens.pair'},
            schema: {
                summary: "Pair a player with a new screen, or replace a screen's player",
                headers: idempotencyHeadersSchema,
                body: pairingRequestSchema,
                response: {201: screenSchema},
            },
        },
        async (request, reply) => {
            const screen = await limitPairingAttempt(request.session.userId, () => runPairing(context, request));

            return reply.code(201).send(screen);
        },
    );

    app.post(
        '/screens/restart',
        {
            config: {action: 'screens.restart'},
            schema: {
                summary: 'Restart the online players of several screens',
                headers: idempotencyHeadersSchema,
                querystring: commandQuerySchema,
                body: screenSelectionSchema,
                response: {200: bulkRestartResponseSchema},
            },
        },
        async (request) => {
            const {succeededIds, unconfirmedIds, offlineIds} = await sendRequestedCommand(request, 'restart', request.body.screenIds);

            return {
                restartedScreenIds: succeededIds,
                offlineScreenIds: offlineIds,
                ...(request.query.confirm && {unconfirmedScreenIds: unconfirmedIds}),
            };
        },
    );

    app.get('/screens/:id', {schema: {summary: 'A screen', params: idParamsSchema, response: {200: screenSchema}}}, ({session, params}) =>
        readScreen(context, session, params.id),
    );

    app.patch(
        '/screens/:id',
        {
            config: {action: 'screens.update'},
            schema: {summary: 'Change a screen', params: idParamsSchema, body: screenChangesSchema, response: {200: screenSchema}},
        },
        async (request) => {
            await runUpdate(request, {screenIds: [request.params.id], changes: request.body});

            return readScreen(context, request.session, request.params.id);
        },
    );

    app.delete(
        '/screens/:id',
        {
            config: {action: 'screens.unpair'},
            schema: {summary: 'Unpair and delete a screen', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => unpairScreen(command, request.params.id));

            return reply.code(204).send();
        },
    );

    for (const [name, {action, ...commandSchema}] of Object.entries(PLAYER_COMMANDS)) {
        app.post(
            `/screens/:id/${name}`,
            {
                config: {action},
                schema: {
                    ...commandSchema,
                    headers: idempotencyHeadersSchema,
                    params: idParamsSchema,
                    querystring: commandQuerySchema,
                    response: NO_CONTENT_RESPONSE,
                },
            },
            async (request, reply) => {
                const parameters = commandSchema.body && request.body;
                const {unconfirmedIds, offlineIds} = await sendRequestedCommand(request, name, [request.params.id], parameters);

                if (offlineIds.length > 0) {
                    throw new ApiError('screen_offline', `screenId ${request.params.id} is not online`);
                }

                if (unconfirmedIds.length > 0) {
                    throw new ApiError(
                        'command_unconfirmed',
                        `The player of screenId ${request.params.id} did not confirm ${name} in time`,
                    );
                }

                return reply.code(204).send();
            },
        );
    }
}
