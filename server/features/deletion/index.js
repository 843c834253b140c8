import {registerDeletionPages} from './pages.js';
import {registerDeletionRoutes} from './routes.js';

export const deletionFeature = {
    async register(app, context) {
        registerDeletionRoutes(app, context);
        await app.register(registerDeletionPages, {context});
    },
};
