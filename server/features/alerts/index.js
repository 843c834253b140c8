import {MS_PER_HOUR} from '@vitrina/contract';
import {createAlertMonitor} from './alertMonitor.js';
import {readAlerts} from './alertRecords.js';
import {deleteExpiredAlerts, updateScreenAlerts} from './alertWrites.js';
import {registerAlertRoutes} from './routes.js';
import {updateStorageAlert} from './storageAlerts.js';

export const alertsFeature = {
    async register(app, context) {
        const {database, recordSources, scheduler} = context;

        recordSources.set('alerts', {isPerUser: true, readRecords: ({ids, ...user}) => readAlerts(database, user, ids)});
        scheduler.addTask('checkAlerts', 3_000, createAlertMonitor(context));
        scheduler.addTask('deleteExpiredAlerts', MS_PER_HOUR, () => deleteExpiredAlerts(context));
        await registerAlertRoutes(app, context);
    },

    async reactToChanges(command) {
        for (const change of command.listChanges('screens')) {
            await updateScreenAlerts(command, change);
        }

        // Only the final value counts: a finished upload releases its reservation before it adds its file.
        for (const {after} of command.listChanges('storage').slice(-1)) {
            await updateStorageAlert(command, after);
        }
    },
};
