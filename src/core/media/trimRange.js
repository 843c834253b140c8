import {clampValue, MIN_TRIM_DURATION_SEC} from '@vitrina/contract';

export const TRIM_EDGES = ['startSec', 'endSec'];

/** Returns the lowest and the highest position of `edge`, one of TRIM_EDGES. */
export function getEdgeRange(trim, edge, durationSec) {
    return edge === 'startSec'
        ? [0, Math.max(0, Math.round((trim.endSec - MIN_TRIM_DURATION_SEC) * 1_000) / 1_000)]
        : [Math.min(durationSec, Math.round((trim.startSec + MIN_TRIM_DURATION_SEC) * 1_000) / 1_000), durationSec];
}

/** Moves `edge` to the tenth of a second that is nearest to `positionSec`, within its range. */
export function moveTrimEdge(trim, edge, positionSec, durationSec) {
    const roundedSec = positionSec >= durationSec ? durationSec : Math.round(positionSec * 10) / 10;

    return {...trim, [edge]: clampValue(roundedSec, ...getEdgeRange(trim, edge, durationSec))};
}
