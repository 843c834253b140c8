import {
    idSchema,
    instantSchema,
    notificationPrefsSchema,
    pendingNotificationsSchema,
    pushDeviceSchema,
    textSchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {deleteDevice, registerDevice, requireDeviceId} from './devices.js';
import {listPendingNotifications} from './notifications.js';
import {readPreferences, savePreferences} from './preferences.js';

export async function registerPushRoutes(app, context) {
    const {database} = context;
    const runUserCommand = (request, operation) => runCommand(context, createCommandOptions(request, {locksAccount: false}), operation);
    const params = z.object({installationId: textSchema.min(1).max(100)});
    const requireOwnDeviceId = (request) => requireDeviceId(database, {...request.params, userId: request.session.userId});

    app.get(
        '/me/notification-prefs',
        {schema: {summary: 'The alert types that notify the user', response: {200: notificationPrefsSchema}}},
        ({session}) => readPreferences(database, session.userId),
    );

    app.put(
        '/me/notification-prefs',
        {
            config: {action: 'notificationPrefs.update'},
            schema: {
                summary: 'Choose the alert types that notify the user',
                body: notificationPrefsSchema,
                response: {200: notificationPrefsSchema},
            },
        },
        async (request) => {
            await runUserCommand(request, (command) => savePreferences(command, request.body));

            return request.body;
        },
    );

    app.put(
        '/push/devices/:installationId',
        {
            config: {action: 'pushDevices.register'},
            schema: {summary: 'Register a phone until its session ends', params, body: pushDeviceSchema, response: {200: pushDeviceSchema}},
        },
        async (request) => {
            const device = {...request.params, ...request.body, sessionId: request.session.id};

            await runUserCommand(request, ({transaction}) => registerDevice(transaction, device));

            return request.body;
        },
    );

    app.delete(
        '/push/devices/:installationId',
        {config: {action: 'pushDevices.delete'}, schema: {summary: 'Stop notifications to a phone', params, response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            const deviceId = await requireOwnDeviceId(request);

            await runUserCommand(request, ({transaction}) => deleteDevice(transaction, deviceId));

            return reply.code(204).send();
        },
    );

    app.get(
        '/push/devices/:installationId/notifications',
        {
            schema: {
                summary: "An Android phone's notifications, oldest first",
                params,
                querystring: z.object({after: z.string().optional(), announcedUntil: instantSchema.optional()}),
                response: {200: pendingNotificationsSchema},
            },
        },
        async (request) => ({
            items: await listPendingNotifications(database, {
                deviceId: await requireOwnDeviceId(request),
                afterId: idSchema.safeParse(request.query.after).data,
                announcedUntil: request.query.announcedUntil,
            }),
        }),
    );
}
