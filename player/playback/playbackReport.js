import {LIMITS} from '@vitrina/contract';
import {getFileKey} from '../offline/mediaPaths.js';

/**
 * Returns the `playback` of the status message.
 *
 * @param {object} options
 * @param {object[]} options.dueItems The config items that should play now.
 * @param {boolean} [options.isClosed] The panel is black because of the opening hours.
 * @param {import('../offline/mediaLibrary.js').MediaState[]} options.mediaStates Of all media in the config. A document counts as one file.
 * @param {Map<string, string>} options.playFailureReasons By getFileKey, for media that failed in the sequencer.
 * @param {Set<string>} options.unreachableUrls The live pages whose last load failed.
 * @param {boolean} options.isStorageFull
 */
export function createPlaybackReport({dueItems, isClosed, mediaStates, playFailureReasons, unreachableUrls, isStorageFull}) {
    const getFailureReason = (state) => state.failureReason ?? playFailureReasons.get(getFileKey(state));
    const failedStates = mediaStates.filter(getFailureReason);
    const failedKeys = new Set(failedStates.map(getFileKey));
    // A later entry replaces an earlier one, so a document has a reason when any of its pages has.
    const reasonsById = new Map([...mediaStates, ...failedStates].map((state) => [state.mediaId, getFailureReason(state)]));
    const unstoredIds = new Set(mediaStates.filter(({isStored, isPending}) => !isStored || isPending).map(({mediaId}) => mediaId));
    // Such a page still shows its picture, so it does not make the state `failing`.
    const unreachableIds = dueItems
        .filter(({displayMode, url, isPageFailing}) => isPageFailing || (displayMode === 'live' && unreachableUrls.has(url)))
        .map(({mediaId}) => mediaId);
    const failures = [...reasonsById]
        .filter(([mediaId, reason]) => reason || unreachableIds.includes(mediaId))
        .slice(0, LIMITS.playbackFailures)
        .map(([mediaId, reason = 'page_unreachable']) => ({mediaId, reason}));
    const isRotationPending = mediaStates.some(
        (state) => state.isRotationPending && dueItems.some(({mediaId}) => mediaId === state.mediaId),
    );

    function getPlaybackState() {
        if (isClosed) {
            return 'closed';
        }

        if (dueItems.length > 0 && dueItems.every((item) => failedKeys.has(getFileKey(item)))) {
            return 'failing';
        }

        if (mediaStates.some(({isPending}) => isPending)) {
            return 'downloading';
        }

        return dueItems.length > 0 ? 'playing' : 'idle';
    }

    return {
        state: getPlaybackState(),
        failedMediaIds: failures.map(({mediaId}) => mediaId),
        storedFileCount: reasonsById.size - unstoredIds.size,
        fileCount: reasonsById.size,
        failures,
        isStorageFull,
        ...(isRotationPending && {isRotationPending}),
    };
}
