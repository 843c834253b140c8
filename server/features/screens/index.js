import {MS_PER_HOUR} from '@vitrina/contract';
import {updateOverridesUsingMedia} from './mediaOverrides.js';
import {registerOverrideRoutes} from './overrideRoutes.js';
import {deleteExpiredCommands} from './playerCommands.js';
import {purgeRegistrations} from './registrations.js';
import {registerScreenRoutes} from './routes.js';
import {readScreens} from './screenRecords.js';

export const screensFeature = {
    async register(app, context) {
        const {clock, database, recordSources, scheduler} = context;

        recordSources.set('screens', {readRecords: ({ids, ...scope}) => readScreens(context, scope, ids)});
        scheduler.addTask('deleteExpiredCommands', MS_PER_HOUR, () => deleteExpiredCommands(database, clock.now()));
        scheduler.addTask('purgePlayerRegistrations', 600_000, () => purgeRegistrations(database, clock.now()));
        await registerScreenRoutes(app, context);
        registerOverrideRoutes(app, context);
    },
    reactToChanges: updateOverridesUsingMedia,
};
