import {v4 as createUuid} from 'uuid';

const TEXTS_BY_TYPE = {
    screen_offline: {title: 'Screen offline', body: 'A screen has stopped responding.'},
    playback_failed: {title: 'Screen not playing', body: 'The TV is on, but cannot play its files.'},
    player_update: {title: 'Player update available', body: 'Restart the player to update it.'},
    storage_low: {title: 'Storage is almost full', body: 'Delete files that you no longer need.'},
};

/** Completes `fields`, of which only `type` is required, to a notification that matches `notificationSchema`. */
export function createNotification(fields) {
    return {id: createUuid(), alertId: null, screenId: null, ...TEXTS_BY_TYPE[fields.type], ...fields};
}
