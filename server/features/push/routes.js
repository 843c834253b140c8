import {
    idSchema,
    instantSchema,
    MS_PER_HOUR,
    notificationPrefsSchema,
    pendingNotificationsSchema,
    pushDeviceSchema,
    textSchema,
} from '@vitrina/contract';
import {z} from 'zod';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {deleteDevice, registerDevice, requireDeviceId} from './devices.js';
import {deleteExpiredNotifications, listPendingNotifications} from './notifications.js';
import {readPreferences, savePreferences} from './preferences.js';

export async function registerPushRoutes(app, context) {
    const {clock, database, jobs, scheduler} = context;
    const config = {access: 'user'};
    const params = z.object({installationId: textSchema.min(1).max(100)});
    const requireOwnDeviceId = (request) => requireDeviceId(database, {...request.params, userId: request.session.userId});

    if (context.config.apns) {
        // The library is slow to load, so a server without APNs starts without it.
        const {createApnsSender} = await import('./apnsSender.js');
        const apnsSender = createApnsSender(context);

        jobs.addQueue({concurrency: 4, tasks: {sendApnsNotification: apnsSender.sendNotification}});
        app.addHook('onClose', apnsSender.close);
    }

    scheduler.addTask('deleteExpiredNotifications', MS_PER_HOUR, () => deleteExpiredNotifications(database, clock.now()));

    app.get(
        '/me/notification-prefs',
        {config, schema: {summary: 'The alert types that notify the user', response: {200: notificationPrefsSchema}}},
        ({session}) => readPreferences(database, session.userId),
    );

    app.put(
        '/me/notification-prefs',
        {
            config,
            schema: {
                summary: 'Choose the alert types that notify the user',
                body: notificationPrefsSchema,
                response: {200: notificationPrefsSchema},
            },
        },
        async ({session, body}) => {
            await database.runTransaction((transaction) => savePreferences(transaction, session, body));

            return body;
        },
    );

    app.put(
        '/push/devices/:installationId',
        {
            config,
            schema: {summary: 'Register a phone until its session ends', params, body: pushDeviceSchema, response: {200: pushDeviceSchema}},
        },
        async (request) => {
            const device = {...request.params, ...request.body, sessionId: request.session.id};

            await database.runTransaction((transaction) => registerDevice(transaction, device));

            return request.body;
        },
    );

    app.delete(
        '/push/devices/:installationId',
        {config, schema: {summary: 'Stop notifications to a phone', params, response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            const deviceId = await requireOwnDeviceId(request);

            await database.runSingleWrite((executor) => deleteDevice(executor, deviceId));

            return reply.code(204).send();
        },
    );

    app.get(
        '/push/devices/:installationId/notifications',
        {
            config,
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
