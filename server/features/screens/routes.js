import {
    bulkRestartResponseSchema,
    bulkScreenChangesSchema,
    createPageSchema,
    idParamsSchema,
    MS_PER_HOUR,
    pageQuerySchema,
    pairingRequestSchema,
    screenChangesSchema,
    screenSchema,
    screenSelectionSchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {ApiError} from '../../platform/http/apiError.js';
import {createRecordId} from '../../platform/http/idempotency.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {deleteExpiredCommands, sendCommand} from './commands.js';
import {pairScreen, unpairScreen} from './pairing.js';
import {createPairingLimiter} from './pairingLimiter.js';
import {updateScreens} from './screenChanges.js';
import {readScreen, readScreenPage, readScreens} from './screenRecords.js';

const PAGE_RESPONSE = {200: createPageSchema(screenSchema)};
const commandQuerySchema = z.object({confirm: z.stringbool().default(false).describe('Waits until the player confirms the command.')});
const COMMAND_SUMMARIES = {
    restart: 'Restart the player',
    identify: "Show the screen's name and edge marks on its panel",
    'stop-identify': 'Remove the name and the edge marks before their timeout',
    screenshot: 'Request a new screenshot',
};

export async function registerScreenRoutes(app, context) {
    const limitPairingAttempt = createPairingLimiter(context.database);
    const sendRequestedCommand = (request, name, screenIds) =>
        sendCommand(context, {
            accountId: request.session.accountId,
            screenIds,
            name,
            commandId: createRecordId(request),
            needsConfirmation: request.query.confirm,
        });

    context.scheduler.addTask('deleteExpiredCommands', MS_PER_HOUR, () => deleteExpiredCommands(context.database, context.clock.now()));
    context.recordSources.set('screens', {readRecords: (scope) => readScreens(context, scope)});
    // A screen whose player has had this process's reply must already be online, and accept commands.
    app.addHook('preHandler', async () => context.playerHub.waitForStatusChanges());

    app.get(
        '/screens',
        {schema: {summary: 'List screens by name', querystring: pageQuerySchema, response: PAGE_RESPONSE}},
        ({session, query}) => readScreenPage(context, {accountId: session.accountId, pageQuery: query}),
    );

    app.patch(
        '/screens',
        {schema: {summary: 'Change several screens, all or none', body: bulkScreenChangesSchema, response: PAGE_RESPONSE}},
        async ({session: {accountId}, body}) => {
            await updateScreens(context, {accountId, ...body});

            return {items: await readScreens(context, {accountId, ids: body.screenIds}), nextCursor: null};
        },
    );

    app.post(
        '/screens/pair',
        {
            schema: {
                summary: "Pair a player with a new screen, or replace a screen's player",
                headers: idempotencyHeadersSchema,
                body: pairingRequestSchema,
                response: {201: screenSchema},
            },
        },
        async (request, reply) => {
            const {accountId, userId, locale} = request.session;
            const screen = await limitPairingAttempt(userId, () =>
                pairScreen(context, {accountId, locale, pairingId: createRecordId(request), pairing: request.body}),
            );

            return reply.code(201).send(screen);
        },
    );

    app.post(
        '/screens/restart',
        {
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
        readScreen(context, {accountId: session.accountId, screenId: params.id}),
    );

    app.patch(
        '/screens/:id',
        {schema: {summary: 'Change a screen', params: idParamsSchema, body: screenChangesSchema, response: {200: screenSchema}}},
        async ({session: {accountId}, params, body}) => {
            await updateScreens(context, {accountId, screenIds: [params.id], changes: body});

            return readScreen(context, {accountId, screenId: params.id});
        },
    );

    app.delete(
        '/screens/:id',
        {schema: {summary: 'Unpair and delete a screen', params: idParamsSchema, response: NO_CONTENT_RESPONSE}},
        async ({session, params}, reply) => {
            await unpairScreen(context, {accountId: session.accountId, screenId: params.id});

            return reply.code(204).send();
        },
    );

    for (const [name, summary] of Object.entries(COMMAND_SUMMARIES)) {
        app.post(
            `/screens/:id/${name}`,
            {
                schema: {
                    summary,
                    headers: idempotencyHeadersSchema,
                    params: idParamsSchema,
                    querystring: commandQuerySchema,
                    response: NO_CONTENT_RESPONSE,
                },
            },
            async (request, reply) => {
                const {unconfirmedIds, offlineIds} = await sendRequestedCommand(request, name, [request.params.id]);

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
