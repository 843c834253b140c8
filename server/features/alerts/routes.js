import {alertChangesSchema, alertFilterSchema, alertSchema, createPageSchema, idParamsSchema, pageQuerySchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {readAlertPage} from './alertRecords.js';
import {markAllAlertsRead, setAlertRead} from './readState.js';

export async function registerAlertRoutes(app, context) {
    app.get(
        '/alerts',
        {
            schema: {
                summary: 'List alerts, newest first',
                querystring: pageQuerySchema.extend(alertFilterSchema.shape),
                response: {200: createPageSchema(alertSchema)},
            },
        },
        ({session, query}) => readAlertPage(context.database, session, query),
    );

    app.patch(
        '/alerts/:id',
        {
            config: {action: 'alerts.markRead'},
            schema: {
                summary: 'Mark an alert read or unread for the user',
                params: idParamsSchema,
                body: alertChangesSchema,
                response: {200: alertSchema},
            },
        },
        (request) =>
            runCommand(context, createCommandOptions(request), (command) =>
                setAlertRead(command, {id: request.params.id, isRead: request.body.read}),
            ),
    );

    app.post(
        '/alerts/read-all',
        {config: {action: 'alerts.markRead'}, schema: {summary: 'Mark every alert read for the user', response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            await runCommand(context, createCommandOptions(request), (command) => markAllAlertsRead(command));

            return reply.code(204).send();
        },
    );
}
