import {
    applyScreenChanges,
    getScreenChangesAction,
    isFailedFile,
    listOverrideMediaIds,
    mergeHiddenGroupIds,
    normalizeOverride,
} from '@vitrina/contract';
import {assertActionAllowed} from '../../platform/commands/actors.js';
import {assertRecordsExist, assertScreensFound} from './references.js';
import {assertGroupLimit, assertPlaylistLimit, loadPlaylistLookup, readScreenBatches, writeScreenBatches} from './screenBatches.js';

async function assertReferencesExist(command, changes) {
    const {playlistId, additionalPlaylistIds = [], addPlaylistIds = [], groupIds = [], addGroupIds = [], contentOverride} = changes;
    const references = [
        {table: 'playlists', field: 'playlistId', ids: [playlistId]},
        {table: 'playlists', field: 'additionalPlaylistIds', ids: additionalPlaylistIds},
        {table: 'playlists', field: 'addPlaylistIds', ids: addPlaylistIds},
        {table: 'groups', field: 'groupIds', ids: groupIds},
        {table: 'groups', field: 'addGroupIds', ids: addGroupIds},
        {table: 'media', field: 'contentOverride.mediaId', ids: [contentOverride?.mediaId]},
        {table: 'media', field: 'contentOverride.mediaIds', ids: contentOverride?.mediaIds ?? []},
        {table: 'playlists', field: 'contentOverride.playlistId', ids: [contentOverride?.playlistId]},
    ];

    for (const {table, field, ids} of references) {
        await assertRecordsExist(command, {table, field, ids: ids.filter(Boolean)});
    }
}

async function listFailedMediaIds(transaction, contentOverride) {
    const mediaIds = listOverrideMediaIds(contentOverride);
    const media =
        mediaIds.length > 0 ? await transaction.queryRows('SELECT id, type, status FROM media WHERE id = ANY($1)', [mediaIds]) : [];

    return media.filter(isFailedFile).map(({id}) => id);
}

/** Sets only the fields in `changes`, on all of `screenIds` or on none. */
export async function updateScreens(command, {screenIds, changes}) {
    const {transaction, now} = command;

    assertActionAllowed(command.actor, getScreenChangesAction(changes));
    await assertReferencesExist(command, changes);

    const normalizedChanges = normalizeOverride(changes, await listFailedMediaIds(transaction, changes.contentOverride));
    const batches = await readScreenBatches(command, {
        scope: command.actor,
        condition: 'id = ANY($2)',
        values: [screenIds],
        extraFields: changes.name && {name: 'name'},
    });
    const ruleContext = {getPlaylist: changes.addPlaylistIds && (await loadPlaylistLookup(transaction, batches)), instant: now};
    const updates = batches.map(({ids, screen}) => {
        const nextScreen = applyScreenChanges(screen, normalizedChanges, ruleContext);

        return {
            ids,
            screen,
            nextScreen: nextScreen && {...nextScreen, groupIds: mergeHiddenGroupIds(command.actor, screen.groupIds, nextScreen.groupIds)},
        };
    });

    assertScreensFound(screenIds, batches);
    assertPlaylistLimit(updates);
    assertGroupLimit(updates);
    await writeScreenBatches(command, updates);
}
