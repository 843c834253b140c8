import {idParamsSchema, mediaItemSchema} from '@vitrina/contract';
import {formatMediaItem} from '../media/mediaItems.js';
import {registerRenderJobs} from './renderJobs.js';
import {retryWebPage} from './webPageEdits.js';

/** The media routes create, change and delete web page items. */
export async function registerWebPageRoutes(app, context) {
    app.addHook('preClose', registerRenderJobs(context));

    app.post(
        '/media/:id/retry',
        {schema: {summary: 'Render a web page again', params: idParamsSchema, response: {200: mediaItemSchema}}},
        async ({session, params}) =>
            formatMediaItem(await retryWebPage(context, {accountId: session.accountId, id: params.id}), context.files),
    );
}
