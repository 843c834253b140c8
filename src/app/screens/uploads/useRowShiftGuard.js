import {useMemo, useRef} from 'react';

const SHIFT_TIMEOUT_MS = 500;

/**
 * For a list whose rows move up when one leaves: the second tap of a double tap hits the next row. After `reportShift(rowId)`,
 * `isPressAllowed` is false for every other row during SHIFT_TIMEOUT_MS.
 */
export function useRowShiftGuard() {
    const lastShiftRef = useRef({rowId: null, timeMs: 0});

    return useMemo(
        () => ({
            reportShift(rowId) {
                lastShiftRef.current = {rowId, timeMs: Date.now()};
            },
            isPressAllowed: (rowId) =>
                rowId === lastShiftRef.current.rowId || Math.abs(Date.now() - lastShiftRef.current.timeMs) >= SHIFT_TIMEOUT_MS,
        }),
        [],
    );
}
