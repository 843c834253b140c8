import {computeTotalDurationSec, getItemDurationRange, listScreenPlaylistIds} from '@vitrina/contract';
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

/**
 * Returns the playlist's `storedDurationSec`, and as `peers` the `{id, name}` of the screens that are in step with it through another
 * playlist of that duration. Schedules are ignored, because a playlist is often edited outside its hours.
 */
export function findSyncPeers({screens, playlistId, getRecord}) {
    const getDurationSec = (id) => computeTotalDurationSec(getRecord('playlists', id)?.items ?? []);
    const storedDurationSec = getDurationSec(playlistId);
    const syncedScreens = screens.filter(({syncEnabled}) => syncEnabled);
    const hasPlaylist = (screen) => listScreenPlaylistIds(screen).includes(playlistId);
    const isPeer = (screen) => !hasPlaylist(screen) && listScreenPlaylistIds(screen).some((id) => getDurationSec(id) === storedDurationSec);
    const peers = storedDurationSec > 0 && syncedScreens.some(hasPlaylist) ? syncedScreens.filter(isPeer) : [];

    return {storedDurationSec, peers: peers.map(({id, name}) => ({id, name}))};
}
