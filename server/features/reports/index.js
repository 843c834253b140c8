import {allowFinalPlays} from './finalPlays.js';
import {storeReplacedVersions} from './replacedVersions.js';
import {deleteExpiredPlays} from './retention.js';
import {registerReportRoutes} from './routes.js';

export const reportsFeature = {
    async register(app, context) {
        const {clock, maintenanceDatabase, scheduler} = context;

        scheduler.addTask('deleteExpiredPlays', 900_000, () => deleteExpiredPlays(maintenanceDatabase, clock.now()));
        await registerReportRoutes(app, context);
    },

    async reactToChanges(command) {
        await allowFinalPlays(command);
        await storeReplacedVersions(command);
    },
};
