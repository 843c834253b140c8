import {MS_PER_HOUR} from '@vitrina/contract';
import {createNotifications} from './createNotifications.js';
import {deleteExpiredNotifications} from './notifications.js';
import {registerPushRoutes} from './routes.js';

export const pushFeature = {
    async register(app, context) {
        const {clock, config, database, jobs, localEvents, scheduler} = context;

        if (config.apns) {
            // The library is slow to load, so a server without APNs starts without it.
            const {createApnsSender} = await import('./apnsSender.js');
            const apnsSender = createApnsSender(context);

            jobs.addQueue({concurrency: 4, tasks: {sendApnsNotification: apnsSender.sendNotification}});
            app.addHook('onClose', apnsSender.closeProvider);
        }

        localEvents.addListener('alertsChecked', (check) => createNotifications(context, check));
        scheduler.addTask('deleteExpiredNotifications', MS_PER_HOUR, () => deleteExpiredNotifications(database, clock.now()));
        await registerPushRoutes(app, context);
    },
};
