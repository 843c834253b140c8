import {computeTotalDurationSec, getItemDurationRange} from '@vitrina/contract';
import {getActiveContent} from './screenContent';

function computeLoopSec(screen, getRecord, instant) {
    const {playlist, basePlaylist, mediaIds = []} = getActiveContent(screen, getRecord, instant);
    const items = [...(playlist?.items ?? mediaIds.map((mediaId) => ({mediaId}))), ...(basePlaylist?.items ?? [])]
        .filter(({mediaId}) => getRecord('media', mediaId)?.status === 'ready')
        .map(({mediaId, durationSec}) => ({durationSec: durationSec ?? getItemDurationRange(getRecord('media', mediaId)).defaultSec}));

    return computeTotalDurationSec(items);
}

/**
 * Compares the loop that the first of `screenIds` plays at `instant` with those of the others, and of every screen with `syncEnabled`.
 * Idle screens are left out. An account can have several sets of screens in step, so `hasMismatch` is true only when one of `screenIds`
 * differs, or when all other screens do.
 *
 * @typedef {{id: string, name: string, loopSec: number}} ScreenLoop
 * @returns {{loopSec: number, matchingLoops: ScreenLoop[], differingLoops: ScreenLoop[], hasMismatch: boolean}}
 */
export function compareLoops({screens, screenIds, getRecord, instant}) {
    const selectedIds = new Set(screenIds);
    const isSelected = ({id}) => selectedIds.has(id);
    const loops = screens
        .filter((screen) => screen.syncEnabled || isSelected(screen))
        .map((screen) => ({id: screen.id, name: screen.name, loopSec: computeLoopSec(screen, getRecord, instant)}))
        .filter(({loopSec}) => loopSec > 0);
    const ownLoop = loops.find(isSelected);
    const otherLoops = ownLoop ? loops.filter((loop) => loop !== ownLoop) : [];
    const matchingLoops = otherLoops.filter(({loopSec}) => loopSec === ownLoop.loopSec);
    const differingLoops = otherLoops.filter(({loopSec}) => loopSec !== ownLoop.loopSec);

    return {
        loopSec: ownLoop?.loopSec ?? 0,
        matchingLoops,
        differingLoops,
        hasMismatch: differingLoops.some((loop) => isSelected(loop) || matchingLoops.length === 0),
    };
}
