import {alertChangesSchema, alertSchema, createPageSchema, idParamsSchema, MS_PER_HOUR, pageQuerySchema} from '@vitrina/contract';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createAlertMonitor} from './alertMonitor.js';
import {readAlertPage, readAlerts} from './alertRecords.js';
import {deleteExpiredAlerts} from './alertWrites.js';
import {markAllAlertsRead, setAlertRead} from './readState.js';

export async function registerAlertRoutes(app, context) {
    const {clock, database, recordSources, scheduler} = context;

    recordSources.set('alerts', {isPerUser: true, readRecords: (scope) => readAlerts(database, scope)});
    scheduler.addTask('checkAlerts', 3_000, createAlertMonitor(context));
    scheduler.addTask('deleteExpiredAlerts', MS_PER_HOUR, () => deleteExpiredAlerts(database, clock.now()));

    app.get(
        '/alerts',
        {schema: {summary: 'List alerts, newest first', querystring: pageQuerySchema, response: {200: createPageSchema(alertSchema)}}},
        ({session, query}) => readAlertPage(database, session, query),
    );

    app.patch(
        '/alerts/:id',
        {
            config: {access: 'user'},
            schema: {
                summary: 'Mark an alert read or unread for the user',
                params: idParamsSchema,
                body: alertChangesSchema,
                response: {200: alertSchema},
            },
        },
        ({session, params, body}) =>
            database.runAccountTransaction(session.accountId, (transaction) =>
                setAlertRead(transaction, session, {id: params.id, isRead: body.read}),
            ),
    );

    app.post(
        '/alerts/read-all',
        {config: {access: 'user'}, schema: {summary: 'Mark every alert read for the user', response: NO_CONTENT_RESPONSE}},
        async ({session}, reply) => {
            await database.runAccountTransaction(session.accountId, (transaction) => markAllAlertsRead(transaction, session));

            return reply.code(204).send();
        },
    );
}
