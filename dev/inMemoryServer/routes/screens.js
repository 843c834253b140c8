import {
    applyScreenChanges,
    bulkScreenChangesSchema,
    isFailedFile,
    LIMITS,
    pairingRequestSchema,
    removeOverrideMedia,
    screenChangesSchema,
    screenSelectionSchema,
} from '@vitrina/contract';
import {buildScreen, getCurrentInstant} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';

/** Raises `configVersion`. No player runs here, so a test sets `appliedConfigVersion` itself. */
function configureScreen(database, id, changes) {
    const screen = database.getRecord('screens', id);
    const failedMediaIds = database
        .listRecords('media')
        .filter(isFailedFile)
        .map((media) => media.id);

    return database.updateRecord('screens', id, {
        ...applyScreenChanges(screen, removeOverrideMedia(changes, failedMediaIds)),
        configVersion: screen.configVersion + 1,
        configChangedAt: getCurrentInstant(),
    });
}

/** Stores `transformScreen(screen)` for each screen that it changes. */
export function transformScreens(database, transformScreen) {
    for (const screen of database.listRecords('screens')) {
        const nextScreen = transformScreen(screen);

        if (JSON.stringify(nextScreen) !== JSON.stringify(screen)) {
            configureScreen(database, screen.id, nextScreen);
        }
    }
}

/** Changes nothing when it throws. */
function updateScreens(database, screenIds, changes) {
    const context = {getPlaylist: (id) => database.getRecord('playlists', id), instant: Date.now()};
    const nextScreens = screenIds.map((id) => applyScreenChanges(database.getRecord('screens', id), changes, context));
    const fullScreenIds = screenIds.filter((_, index) => !nextScreens[index]);

    if (fullScreenIds.length > 0) {
        throw new HttpError('limit_exceeded', {
            limitName: 'additionalPlaylists',
            limit: LIMITS.additionalPlaylists,
            screenIds: fullScreenIds,
        });
    }

    return nextScreens.map((screen) => configureScreen(database, screen.id, screen));
}

export function createScreenRoutes({database, pairingCodes}) {
    const isOnline = (id) => database.getRecord('screens', id).status === 'online';
    const isConnected = (id) => database.getRecord('screens', id).isConnected;

    function runCommand({id, query}) {
        if (!isOnline(id)) {
            throw new HttpError('screen_offline');
        }

        if (query.confirm && !isConnected(id)) {
            throw new HttpError('command_unconfirmed');
        }
    }

    return {
        'POST /screens/pair': ({body}) => {
            const {code, screenId, ...fields} = parseInput(pairingRequestSchema, body);

            if (pairingCodes.get(code)?.isExpired !== false) {
                throw new HttpError(pairingCodes.has(code) ? 'pairing_code_expired' : 'pairing_code_invalid');
            }

            const playerFields = {status: 'pending', isConnected: false, appliedConfigVersion: 0};

            pairingCodes.delete(code);

            return screenId
                ? database.updateRecord('screens', screenId, playerFields)
                : database.insertRecord('screens', buildScreen({...fields, ...playerFields}));
        },
        'PATCH /screens': ({body}) => {
            const {screenIds, changes} = parseInput(bulkScreenChangesSchema, body);

            return {items: updateScreens(database, screenIds, changes), nextCursor: null};
        },
        'POST /screens/restart': ({body, query}) => {
            const {screenIds} = parseInput(screenSelectionSchema, body);
            const onlineIds = screenIds.filter(isOnline);
            const offlineScreenIds = screenIds.filter((id) => !isOnline(id));

            return query.confirm
                ? {
                      restartedScreenIds: onlineIds.filter(isConnected),
                      offlineScreenIds,
                      unconfirmedScreenIds: onlineIds.filter((id) => !isConnected(id)),
                  }
                : {restartedScreenIds: onlineIds, offlineScreenIds};
        },
        'PATCH /screens/:id': ({id, body}) => updateScreens(database, [id], parseInput(screenChangesSchema, body))[0],
        'DELETE /screens/:id': ({id}) => {
            const alerts = database.listRecords('alerts').filter((alert) => alert.screenId === id);

            database.deleteRecord('screens', id);
            alerts.forEach((alert) => database.updateRecord('alerts', alert.id, {screenId: null}));
        },
        'POST /screens/:id/restart': runCommand,
        'POST /screens/:id/identify': runCommand,
        'POST /screens/:id/stop-identify': runCommand,
        'POST /screens/:id/screenshot': runCommand,
    };
}
