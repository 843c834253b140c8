import {MS_PER_HOUR} from '@vitrina/contract';
import {recordEntry} from './recordEntry.js';
import {deleteExpiredEntries} from './retention.js';
import {registerActivityRoutes} from './routes.js';

export const activityFeature = {
    async register(app, context) {
        context.scheduler.addTask('deleteExpiredActivity', MS_PER_HOUR, () => deleteExpiredEntries(context));
        registerActivityRoutes(app, context);
    },

    reactToChanges: recordEntry,
};
