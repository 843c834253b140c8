import {idParamsSchema, mediaEditChangesSchema, mediaItemSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../../platform/commands/requestCommands.js';
import {runCommand} from '../../../platform/commands/runCommand.js';
import {presentMediaItem} from '../mediaItems.js';
import {editMedia} from './editCommands.js';
import {requestFrameStrip} from './frameStrips.js';

const ITEM_ROUTE_SCHEMA = {params: idParamsSchema, response: {200: mediaItemSchema}};

export function registerEditRoutes(app, context) {
    const createHandler = (operation) => async (request) => {
        const {params, body, session} = request;
        const row = await runCommand(context, createCommandOptions(request), (command) => operation(command, params.id, body));

        return presentMediaItem(context, session, row);
    };

    app.patch(
        '/media/:id/edits',
        {
            config: {action: 'media.edit'},
            schema: {
                ...ITEM_ROUTE_SCHEMA,
                summary: 'Crop an image, or trim or mute a video',
                description: 'The edits apply to the original, and null removes one. The old version plays until `updatePending` is false.',
                body: mediaEditChangesSchema,
            },
        },
        createHandler(editMedia),
    );

    app.post(
        '/media/:id/frame-strip',
        {config: {action: 'media.edit'}, schema: {...ITEM_ROUTE_SCHEMA, summary: 'Have the frameStripUrl of a ready video made'}},
        createHandler(requestFrameStrip),
    );
}
