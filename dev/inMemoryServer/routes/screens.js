import {isDeepStrictEqual} from 'node:util';
import {
    applyScreenChanges,
    bulkScreenChangesSchema,
    canReceiveCommand,
    createOverrideMatcher,
    DEFAULT_SCREEN_SETTINGS,
    diffScreens,
    exceedsGroupLimit,
    isFailedFile,
    LIMITS,
    listGroupPlaylistIds,
    normalizeOverride,
    pairingRequestSchema,
    screenChangesSchema,
    screenSelectionSchema,
    stopOverridesRequestSchema,
} from '@vitrina/contract';
import {buildScreen, getCurrentInstant} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';

/** No player runs here, so a test sets `appliedConfigVersion` itself. */
const createNextVersion = ({configVersion}) => ({configVersion: configVersion + 1, configChangedAt: getCurrentInstant()});

function assertScreenLimit(updates, limitName, isExceeded) {
    const screenIds = updates.filter(({nextScreen}) => isExceeded(nextScreen)).map(({screen}) => screen.id);

    if (screenIds.length > 0) {
        throw new HttpError('limit_exceeded', {limitName, limit: LIMITS[limitName], screenIds});
    }
}

/**
 * Stores `transformScreen(screen)` for each screen that it changes. Changes nothing when it returns null for any, for lack of room.
 *
 * @param {(screen: object) => boolean} [hasChangedContent] True when a playlist or media item in the screen's config has changed.
 */
export function transformScreens(database, transformScreen, hasChangedContent) {
    const updates = database.listRecords('screens').map((screen) => ({screen, nextScreen: transformScreen(screen)}));

    assertScreenLimit(updates, 'additionalPlaylists', (nextScreen) => !nextScreen);
    assertScreenLimit(updates, 'groupsPerScreen', exceedsGroupLimit);

    for (const {screen, nextScreen} of updates) {
        const groupPlaylistIds = listGroupPlaylistIds(nextScreen.groupIds, database.groupAssignments);
        const isContentChanged = hasChangedContent?.(screen) || !isDeepStrictEqual(groupPlaylistIds, screen.groupPlaylistIds);
        const {after, isChanged, affectsPlayers} = diffScreens(screen, nextScreen, {isContentChanged});

        if (isChanged) {
            database.updateRecord('screens', screen.id, {...after, groupPlaylistIds, ...(affectsPlayers && createNextVersion(screen))});
        }
    }
}

export function createScreenRoutes({database, pairingCodes}) {
    const getScreen = (id) => database.getRecord('screens', id);
    const canRestart = (id) => canReceiveCommand(getScreen(id), 'restart');
    const isConnected = (id) => getScreen(id).isConnected;

    function assertGroupsExist({groupIds = [], addGroupIds = []}) {
        [...groupIds, ...addGroupIds].forEach((id) => database.getRecord('groups', id));
    }

    function updateScreens(screenIds, requestedChanges) {
        assertGroupsExist(requestedChanges);

        const selectedScreens = new Set(screenIds.map(getScreen));
        const failedMedia = database.listRecords('media').filter(isFailedFile);
        const changes = normalizeOverride(
            requestedChanges,
            failedMedia.map(({id}) => id),
        );
        const context = {getPlaylist: (id) => database.getRecord('playlists', id), instant: Date.now()};

        transformScreens(database, (screen) => (selectedScreens.has(screen) ? applyScreenChanges(screen, changes, context) : screen));

        return screenIds.map(getScreen);
    }

    function sendPlayerCommand({id, path, query}) {
        if (!canReceiveCommand(getScreen(id), path.split('/').at(-1))) {
            throw new HttpError('screen_offline');
        }

        if (query.confirm && !isConnected(id)) {
            throw new HttpError('command_unconfirmed');
        }
    }

    return {
        'POST /screens/pair': ({body}) => {
            const {code, screenId, ...fields} = parseInput(pairingRequestSchema, body);
            const clonedScreen = database.listRecords('screens').find(({cloneCodes}) => cloneCodes.includes(code));
            const groupPlaylistIds = listGroupPlaylistIds(fields.groupIds ?? [], database.groupAssignments);

            assertGroupsExist(fields);

            if (clonedScreen) {
                database.updateRecord('screens', clonedScreen.id, {cloneCodes: clonedScreen.cloneCodes.filter((other) => other !== code)});
            } else if (pairingCodes.get(code)?.isExpired !== false) {
                throw new HttpError(pairingCodes.has(code) ? 'pairing_code_expired' : 'pairing_code_invalid');
            }

            const playerFields = {status: 'pending', isConnected: false, appliedConfigVersion: 0, playback: null, device: null};

            pairingCodes.delete(code);

            return screenId
                ? database.updateRecord('screens', screenId, {...playerFields, ...createNextVersion(getScreen(screenId))})
                : database.insertRecord('screens', buildScreen({...DEFAULT_SCREEN_SETTINGS, ...fields, ...playerFields, groupPlaylistIds}));
        },
        'PATCH /screens': ({body}) => {
            const {screenIds, changes} = parseInput(bulkScreenChangesSchema, body);

            return {items: updateScreens(screenIds, changes), nextCursor: null};
        },
        'POST /screens/stop-overrides': ({body}) => {
            const isRequested = createOverrideMatcher(parseInput(stopOverridesRequestSchema, body).contentOverrides);
            const itemsByJson = new Map();

            for (const {id, contentOverride} of database.listRecords('screens').filter((screen) => isRequested(screen.contentOverride))) {
                const json = JSON.stringify(contentOverride);

                itemsByJson.set(json, {contentOverride, screenIds: [...(itemsByJson.get(json)?.screenIds ?? []), id]});
            }

            itemsByJson.forEach(({screenIds}) => updateScreens(screenIds, {contentOverride: null}));

            return {items: [...itemsByJson.values()]};
        },
        'POST /screens/restart': ({body, query}) => {
            const {screenIds} = parseInput(screenSelectionSchema, body);
            const onlineIds = screenIds.filter(canRestart);
            const offlineScreenIds = screenIds.filter((id) => !canRestart(id));

            return query.confirm
                ? {
                      restartedScreenIds: onlineIds.filter(isConnected),
                      offlineScreenIds,
                      unconfirmedScreenIds: onlineIds.filter((id) => !isConnected(id)),
                  }
                : {restartedScreenIds: onlineIds, offlineScreenIds};
        },
        'PATCH /screens/:id': ({id, body}) => updateScreens([id], parseInput(screenChangesSchema, body))[0],
        'DELETE /screens/:id': ({id}) => {
            const alerts = database.listRecords('alerts').filter((alert) => alert.screenId === id);

            database.deleteRecord('screens', id);
            alerts.forEach((alert) => database.updateRecord('alerts', alert.id, {screenId: null}));
        },
        'POST /screens/:id/restart': sendPlayerCommand,
        'POST /screens/:id/identify': sendPlayerCommand,
        'POST /screens/:id/stop-identify': sendPlayerCommand,
        'POST /screens/:id/calibrate': sendPlayerCommand,
        'POST /screens/:id/stop-calibrate': sendPlayerCommand,
        'POST /screens/:id/screenshot': sendPlayerCommand,
    };
}
