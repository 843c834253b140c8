import {publishConfigChanges} from './configChanges.js';
import {registerPlayerPageRoutes} from './pageRoutes.js';
import {createPlayerHub} from './playerHub.js';
import {registerPlayerRoutes} from './routes.js';

export const playersFeature = {
    async register(app, context) {
        const playerHub = createPlayerHub(context);

        app.addHook('onClose', async () => playerHub.flushReports());
        app.register(registerPlayerPageRoutes);
        await registerPlayerRoutes(app, context, playerHub);
    },
    reactToChanges: publishConfigChanges,
};
