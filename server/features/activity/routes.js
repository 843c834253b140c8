import {
    activityEntrySchema,
    activityQuerySchema,
    activityUsersSchema,
    createPageSchema,
    idParamsSchema,
    REVERT_ACTION,
    revertQuerySchema,
    revertResultSchema,
} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {idempotencyHeadersSchema} from '../../platform/http/schemas.js';
import {readEntryPage} from './entryQueries.js';
import {listAuthors} from './recordNames.js';
import {findLostMediaIds} from './revert/lostFiles.js';
import {revertEntry} from './revert/revertEntry.js';

export function registerActivityRoutes(app, context) {
    app.get(
        '/activity',
        {
            schema: {
                summary: 'Who changed what, newest first',
                querystring: activityQuerySchema,
                response: {200: createPageSchema(activityEntrySchema)},
            },
        },
        (request) => readEntryPage(context, request.session, request.query),
    );

    app.get(
        '/activity/users',
        {schema: {summary: 'The users who have an entry', response: {200: activityUsersSchema}}},
        async (request) => ({items: await listAuthors(context.database, request.session)}),
    );

    app.post(
        '/activity/:id/revert',
        {
            config: {action: REVERT_ACTION},
            schema: {
                summary: 'Undo an entry for each record whose changed fields no later entry has touched',
                headers: idempotencyHeadersSchema,
                params: idParamsSchema,
                querystring: revertQuerySchema,
                response: {200: revertResultSchema},
            },
        },
        async (request) => {
            // revertEntry recognizes a repeated command itself, because it must return the first one's result.
            const options = createCommandOptions(request, {isIdempotent: false});
            const {id} = request.params;
            const lostMediaIds = await findLostMediaIds(context, request.session.accountId, id);
            const {skippedNames, ...counts} = await runCommand(context, options, (command) => revertEntry(command, id, lostMediaIds));

            return {...counts, ...(request.query.names && {skippedNames})};
        },
    );
}
