import {
    createPageSchema,
    dateSchema,
    finalPlayBatchSchema,
    idSchema,
    pageQuerySchema,
    playBatchSchema,
    playRecordSchema,
    proofQuerySchema,
    reportExportQuerySchema,
    reportQuerySchema,
    reportSummarySchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {createBatchedOperation} from '../../platform/database/batchedOperation.js';
import {createPage, decodeCursor} from '../../platform/http/pagination.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createProcessPool} from '../../platform/processPool.js';
import {createPlayerFinder} from '../auth/playerTokens.js';
import {createCsvStream} from './csvExport.js';
import {resolveFinalBatch} from './finalPlays.js';
import {readProof} from './proof/readProof.js';
import {recordPlayBatches} from './recordPlays.js';
import {sendReportFile} from './reportFiles.js';
import {assertExportSize, getPlayRecordSortKey, readPlayRecords, resolveReportFilter} from './reportQueries.js';
import {readVersionedSummary} from './versionedSummary.js';

const sortKeySchema = z.tuple([dateSchema, idSchema, idSchema]);

export async function registerReportRoutes(app, context) {
    const {database, clock, localEvents, logger} = context;
    // All screens of an account update the same totals, so separate transactions would only wait for each other.
    const recordBatch = createBatchedOperation((batches) => recordPlayBatches(database, batches, clock.now()));
    const findPairedPlayer = createPlayerFinder(database);
    const proofRenderer = createProcessPool(new URL('./proof/renderProof.js', import.meta.url), logger);

    app.addHook('onClose', () => proofRenderer.destroy());

    // A socket outlives its token for a moment. Its batch then stays unacknowledged, and arrives as final plays.
    localEvents.addListener('playsReceived', async ({tokenHash, batch}) => {
        const player = await findPairedPlayer(tokenHash);

        if (player) {
            await recordBatch({...batch, screenId: player.screenId});
        }

        return player !== null;
    });

    app.post(
        '/player/plays',
        {
            config: {access: 'player'},
            schema: {summary: 'Report plays; a repeated batchId counts once', body: playBatchSchema, response: NO_CONTENT_RESPONSE},
        },
        async ({player, body}, reply) => {
            await recordBatch({...body, screenId: player.screenId});

            return reply.code(204).send();
        },
    );

    app.post(
        '/player/final-plays',
        {
            config: {access: 'public'},
            schema: {summary: 'Report the plays that were unsent at unpairing', body: finalPlayBatchSchema, response: NO_CONTENT_RESPONSE},
        },
        async ({body}, reply) => {
            await recordBatch(await resolveFinalBatch(database, body, clock.now()));

            return reply.code(204).send();
        },
    );

    app.get(
        '/reports/summary',
        {
            schema: {
                summary: 'Plays per day, per media item and per screen',
                querystring: reportQuerySchema,
                response: {200: reportSummarySchema},
            },
        },
        async (request) => readVersionedSummary(database, await resolveReportFilter(database, request)),
    );

    app.get(
        '/reports/plays',
        {
            schema: {
                summary: 'One row per date, screen and media item, oldest first',
                querystring: reportQuerySchema.safeExtend(pageQuerySchema.shape),
                response: {200: createPageSchema(playRecordSchema)},
            },
        },
        async (request) => {
            const {cursor, limit} = request.query;
            const filter = await resolveReportFilter(database, request);
            const records = await readPlayRecords(database, filter, {afterKey: decodeCursor(cursor, sortKeySchema), rowCount: limit + 1});

            return createPage(records, limit, getPlayRecordSortKey);
        },
    );

    app.get(
        '/reports/plays.csv',
        {schema: {summary: 'All rows of /reports/plays as a CSV file', querystring: reportExportQuerySchema}},
        async (request, reply) => {
            const filter = await resolveReportFilter(database, request);

            if (request.query.bounded) {
                await assertExportSize(database, filter);
            }

            return sendReportFile(reply, {name: 'plays', extension: 'csv', body: createCsvStream(database, filter, request.query.locale)});
        },
    );

    app.get(
        '/reports/proof.pdf',
        {schema: {summary: "A one-page PDF of a media item's plays", querystring: proofQuerySchema}},
        async (request, reply) => {
            const proof = await readProof(context, await resolveReportFilter(database, request));
            const body = Buffer.from(await proofRenderer.run(proof));

            return request.query.encoding ? body.toString('base64') : sendReportFile(reply, {name: 'proof', extension: 'pdf', body});
        },
    );
}
