import {
    createPageSchema,
    idParamsSchema,
    pageQuerySchema,
    playlistChangesSchema,
    playlistRequestSchema,
    playlistSchema,
} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema, NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPlaylist, deletePlaylist, updatePlaylist} from './playlistChanges.js';
import {readPlaylist, readPlaylistPage} from './playlistRecords.js';

export async function registerPlaylistRoutes(app, context) {
    const {database} = context;

    app.get(
        '/playlists',
        {schema: {summary: 'List playlists by name', querystring: pageQuerySchema, response: {200: createPageSchema(playlistSchema)}}},
        ({session, query}) => readPlaylistPage(database, session, query),
    );

    app.post(
        '/playlists',
        {
            config: {action: 'playlists.create'},
            schema: {
                summary: 'Create a playlist',
                headers: idempotencyHeadersSchema,
                body: playlistRequestSchema,
                response: {201: playlistSchema},
            },
        },
        async (request, reply) => {
            const options = createCommandOptions(request);

            await runCommand(context, options, (command) => createPlaylist(command, request.body));

            return reply.code(201).send(await readPlaylist(database, request.session, options.id));
        },
    );

    app.get('/playlists/:id', {schema: {summary: 'A playlist', params: idParamsSchema, response: {200: playlistSchema}}}, (request) =>
        readPlaylist(database, request.session, request.params.id),
    );

    app.patch(
        '/playlists/:id',
        {
            config: {action: 'playlists.update'},
            schema: {summary: 'Change a playlist', params: idParamsSchema, body: playlistChangesSchema, response: {200: playlistSchema}},
        },
        async (request) => {
            await runCommand(context, createCommandOptions(request), (command) => updatePlaylist(command, request.params.id, request.body));

            return readPlaylist(database, request.session, request.params.id);
        },
    );

    app.delete(
        '/playlists/:id',
        {
            config: {action: 'playlists.delete'},
            schema: {summary: 'Delete a playlist and take it from its screens', params: idParamsSchema, response: NO_CONTENT_RESPONSE},
        },
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => deletePlaylist(command, request.params.id));

            return reply.code(204).send();
        },
    );
}
