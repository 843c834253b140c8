import {MS_PER_HOUR} from '@vitrina/contract';
import {registerEventRoutes} from '../../platform/events/routes.js';
import {registerAuthRoutes} from './routes.js';
import {deleteExpiredSessions, findSession} from './sessions.js';

export const authFeature = {
    async register(app, context) {
        const {clock, database, scheduler} = context;

        scheduler.addTask('deleteExpiredSessions', MS_PER_HOUR, () => deleteExpiredSessions(database, clock.now()));
        await registerAuthRoutes(app, context);
        await registerEventRoutes(app, context, (accessToken) => findSession(database, accessToken, clock.now()));
    },
};
