import {MS_PER_HOUR} from '@vitrina/contract';
import {registerEventRoutes} from '../../platform/events/routes.js';
import {registerAuthRoutes} from './routes.js';
import {registerSessionRoutes} from './sessionRoutes.js';
import {deleteExpiredSessions, findSession} from './sessions.js';
import {deleteExpiredUserLinks} from './userLinks.js';

export const authFeature = {
    async register(app, context) {
        const {clock, database, scheduler} = context;

        scheduler.addTask('deleteExpiredSessions', MS_PER_HOUR, () => deleteExpiredSessions(database, clock.now()));
        scheduler.addTask('deleteExpiredUserLinks', MS_PER_HOUR, () => deleteExpiredUserLinks(database, clock.now()));
        registerSessionRoutes(app, context);
        await registerAuthRoutes(app, context);
        await registerEventRoutes(app, context, (accessToken) => findSession(database, accessToken, clock.now()));
    },
};
