import {idParamsSchema, mediaItemSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {createValidationError} from '../../platform/http/apiError.js';
import {enqueueRender, presentMediaItem, readCommandMediaRow, updateMediaRow} from '../media/index.js';

/** Queues a render, and resolves to the row. */
async function retryWebPage(command, id) {
    const row = await readCommandMediaRow(command, id);

    if (row.type !== 'webpage') {
        throw createValidationError([{field: 'id', message: `must refer to a webpage, got type ${row.type}`}]);
    }

    return updateMediaRow(command, row, await enqueueRender(command, row));
}

/** The media routes create, change and delete web page items. */
export function registerWebPageRoutes(app, context) {
    app.post(
        '/media/:id/retry',
        {
            config: {action: 'media.retry'},
            schema: {summary: 'Render a web page again', params: idParamsSchema, response: {200: mediaItemSchema}},
        },
        async (request) => {
            const row = await runCommand(context, createCommandOptions(request), (command) => retryWebPage(command, request.params.id));

            return presentMediaItem(context, request.session, row);
        },
    );
}
