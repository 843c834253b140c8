import {deduplicateActions} from 'core/actions/deduplicateActions';
import {createOverrideActions} from 'core/actions/overrideActions';
import {createRecordWriter} from 'core/actions/recordWriter';
import {addIdempotencyKey, applyEditsOnRetry, watchFields} from 'core/actions/retryAttempts';
import {createScreenUpdateActions} from 'core/actions/screenUpdates';

// A player that has restarted reports its version and sends a screenshot.
const RESTART_EFFECT_FIELDS = ['status', 'playerVersion', 'screenshotAt'];

export function createScreenActions(store) {
    const {api} = store;
    const writer = createRecordWriter(store, 'screens');
    const {screens} = store.collections;

    function watchRestart(ids) {
        const onlineScreens = ids.map(screens.recordSet.getConfirmedRecord).filter((screen) => screen?.status === 'online');

        return watchFields(screens, onlineScreens, RESTART_EFFECT_FIELDS);
    }

    return {
        ...createScreenUpdateActions(store, writer),
        ...createOverrideActions(store),
        calibrateScreen: (id, insets) => api.calibrateScreen(id, insets),
        stopCalibratingScreen: (id) => api.sendScreenCommand(id, 'stop-calibrate'),
        ...deduplicateActions({
            pairScreen: applyEditsOnRetry((request, key) => writer.writeRecord(request.screenId, () => api.pairScreen(request, key)), {
                updateRecord: writer.updateRecord,
                fields: ['name', 'playlistId'],
            }),
            deleteScreen: (id) => writer.deleteRecord(id),
            restartScreen: addIdempotencyKey((key, id) => api.sendScreenCommand(id, 'restart', key), {
                watchEffect: (id) => watchRestart([id]),
            }),
            restartScreens: addIdempotencyKey((key, ids) => api.restartScreens(ids, key), {watchEffect: watchRestart}),
            identifyScreen: (id) => api.sendScreenCommand(id, 'identify'),
            stopIdentifyingScreen: (id) => api.sendScreenCommand(id, 'stop-identify'),
            requestScreenshot: (id) => api.sendScreenCommand(id, 'screenshot'),
        }),
    };
}
