import {
    createPageSchema,
    idParamsSchema,
    pageQuerySchema,
    playlistChangesSchema,
    playlistRequestSchema,
    playlistSchema,
} from '@vitrina/contract';
import {createRecordId} from '../../platform/http/idempotency.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPlaylist, deletePlaylist, updatePlaylist} from './playlistChanges.js';
import {readPlaylist, readPlaylistPage, readPlaylists} from './playlistRecords.js';

function getPlaylistKey({session, params}) {
    return {accountId: session.accountId, playlistId: params.id};
}

export async function registerPlaylistRoutes(app, context) {
    const {database, recordSources} = context;

    recordSources.set('playlists', {readRecords: (scope) => readPlaylists(database, scope)});

    app.get(
        '/playlists',
        {schema: {summary: 'List playlists by name', querystring: pageQuerySchema, response: {200: createPageSchema(playlistSchema)}}},
        ({session, query}) => readPlaylistPage(database, {accountId: session.accountId, pageQuery: query}),
    );

    app.post(
        '/playlists',
        {
            schema: {
                summary: 'Create a playlist',
                headers: idempotencyHeadersSchema,
                body: playlistRequestSchema,
                response: {201: playlistSchema},
            },
        },
        async (request, reply) => {
            const playlistKey = {accountId: request.session.accountId, playlistId: createRecordId(request)};

            await createPlaylist(context, playlistKey, request.body);

            return reply.code(201).send(await readPlaylist(database, playlistKey));
        },
    );

    app.get('/playlists/:id', {schema: {summary: 'A playlist', params: idParamsSchema, response: {200: playlistSchema}}}, (request) =>
        readPlaylist(database, getPlaylistKey(request)),
    );

    app.patch(
        '/playlists/:id',
        {schema: {summary: 'Change a playlist', params: idParamsSchema, body: playlistChangesSchema, response: {200: playlistSchema}}},
        async (request) => {
            await updatePlaylist(context, getPlaylistKey(request), request.body);

            return readPlaylist(database, getPlaylistKey(request));
        },
    );

    app.delete(
        '/playlists/:id',
        {schema: {summary: 'Delete a playlist and take it from its screens', params: idParamsSchema, response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            await deletePlaylist(context, getPlaylistKey(request));

            return reply.code(204).send();
        },
    );
}
