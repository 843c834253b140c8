import {useEffect, useState} from 'react';
import {computeRemainingReportMs, getApplyState, isAwaitingReport, REPORT_TIMEOUT_MS} from 'core/screens/applyState';

/** Returns `getApplyState` for `screen`, and renders again when the player's report becomes overdue. */
export function useApplyState(screen, {isSaving, hasFailed} = {}) {
    const {configChangedAt} = screen;
    const awaitedVersion = isAwaitingReport(screen) ? screen.configVersion : null;
    const [initialVersion] = useState(awaitedVersion);
    const [overdueVersion, setOverdueVersion] = useState(null);

    useEffect(() => {
        if (awaitedVersion === null) {
            return undefined;
        }

        // A change or a reconnection seen on this device is timed from now, which needs no agreement between clocks.
        const delayMs = awaitedVersion === initialVersion ? computeRemainingReportMs(configChangedAt, Date.now()) : REPORT_TIMEOUT_MS;
        const overdueTimer = setTimeout(() => setOverdueVersion(awaitedVersion), delayMs);

        return () => {
            clearTimeout(overdueTimer);
            setOverdueVersion(null);
        };
    }, [awaitedVersion, initialVersion, configChangedAt]);

    return getApplyState(screen, {isSaving, hasFailed, isOverdue: overdueVersion === awaitedVersion});
}
