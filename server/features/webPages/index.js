import {registerRenderJobs} from './renderJobs.js';
import {registerWebPageRoutes} from './routes.js';

export const webPagesFeature = {
    async register(app, context) {
        app.addHook('preClose', registerRenderJobs(context));
        registerWebPageRoutes(app, context);
    },
};
