import {createOverrideMatcher, listOverrideMediaIds, stopOverridesRequestSchema, stopOverridesResponseSchema} from '@vitrina/contract';
import {createCommandOptions} from '../../platform/commands/requestCommands.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {assertRecordsExist} from './references.js';
import {updateScreens} from './screenChanges.js';

/** Ends the override of each screen on which it equals one of `contentOverrides`. Resolves to `[{contentOverride, screenIds}]`. */
async function stopOverrides(command, contentOverrides) {
    const field = 'contentOverrides';

    await assertRecordsExist(command, {table: 'media', field, ids: contentOverrides.flatMap(listOverrideMediaIds)});
    await assertRecordsExist(command, {table: 'playlists', field, ids: contentOverrides.flatMap(({playlistId}) => playlistId ?? [])});

    const isRequested = createOverrideMatcher(contentOverrides);
    const rows = await queryInScope(command.transaction, command.actor, {
        text: (formatScopeSql) =>
            `SELECT content_override AS "contentOverride", json_agg(id ORDER BY id) AS "screenIds"
             FROM screens WHERE ${formatScopeSql('screens')} AND content_override IS NOT NULL GROUP BY 1 ORDER BY 1`,
    });
    const items = rows.filter(({contentOverride}) => isRequested(contentOverride));

    await updateScreens(command, {screenIds: items.flatMap(({screenIds}) => screenIds), changes: {contentOverride: null}});

    return items;
}

export function registerOverrideRoutes(app, context) {
    app.post(
        '/screens/stop-overrides',
        {
            config: {action: 'screens.update'},
            schema: {
                summary: 'End the given overrides on every screen that still has one of them',
                body: stopOverridesRequestSchema,
                response: {200: stopOverridesResponseSchema},
            },
        },
        async (request) => ({
            items: await runCommand(context, createCommandOptions(request), (command) =>
                stopOverrides(command, request.body.contentOverrides),
            ),
        }),
    );
}
