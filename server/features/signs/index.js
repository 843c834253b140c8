import {createSignRenderer} from './rendering/signRenderer.js';
import {registerRenderJobs} from './renderJobs.js';
import {registerSignRoutes} from './routes.js';
import {updateSignsUsingPhotos} from './signPhotos.js';

export const signsFeature = {
    async register(app, context) {
        const renderer = createSignRenderer(context.logger);

        app.addHook('onClose', renderer.close);
        registerRenderJobs(context, renderer);
        registerSignRoutes(app, context, renderer);
    },
    reactToChanges: updateSignsUsingPhotos,
};
