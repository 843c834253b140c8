import {CALIBRATION_DURATION_MS, isPlayerRestartRequired} from '@vitrina/contract';
import {useCallback} from 'react';
import {useActions, useRecordFields} from 'app/store';
import {useRepeatedCommand} from '../../useRepeatedCommand';

const SCREEN_FIELDS = ['status', 'playerVersion'];

/**
 * Shows unsaved `insets` on the TV, or the numbered frames without them. Returns the result of `useRepeatedCommand` with `isAvailable`,
 * which is false without `screenId` and for a player that is offline or outdated.
 */
export function useCalibration({screenId, insets, isEnabled, enqueueTask}) {
    const {calibrateScreen, stopCalibratingScreen} = useActions();
    const screen = useRecordFields('screens', screenId, SCREEN_FIELDS);
    const isAvailable = screen?.status === 'online' && !isPlayerRestartRequired(screen);

    const command = useRepeatedCommand({
        startCommand: useCallback(() => calibrateScreen(screenId, insets), [calibrateScreen, screenId, insets]),
        stopCommand: useCallback(() => stopCalibratingScreen(screenId), [stopCalibratingScreen, screenId]),
        timeoutMs: CALIBRATION_DURATION_MS,
        isEnabled: isEnabled && isAvailable,
        enqueueTask,
    });

    return {...command, isAvailable};
}
