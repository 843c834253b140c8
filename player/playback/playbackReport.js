import {LIMITS} from '@vitrina/contract';

/**
 * Returns the `playback` of the status message.
 *
 * @param {object} options
 * @param {object[]} options.dueItems The config items that should play now.
 * @param {boolean} [options.isClosed] The panel is black because of the opening hours.
 * @param {import('../offline/mediaLibrary.js').MediaState[]} options.mediaStates Of all media in the config.
 * @param {Map<string, string>} options.playFailureReasons By mediaId, for media that failed in the sequencer.
 * @param {Set<string>} options.unreachableUrls The live pages whose last load failed.
 * @param {boolean} options.isStorageFull
 */
export function createPlaybackReport({dueItems, isClosed, mediaStates, playFailureReasons, unreachableUrls, isStorageFull}) {
    const reasonsById = new Map(mediaStates.map(({mediaId, failureReason}) => [mediaId, failureReason ?? playFailureReasons.get(mediaId)]));
    // Such a page still shows its picture, so it does not make the state `failing`.
    const unreachableIds = dueItems
        .filter(({displayMode, url}) => displayMode === 'live' && unreachableUrls.has(url))
        .map(({mediaId}) => mediaId);
    const failures = [...reasonsById]
        .filter(([mediaId, reason]) => reason || unreachableIds.includes(mediaId))
        .slice(0, LIMITS.playbackFailures)
        .map(([mediaId, reason = 'page_unreachable']) => ({mediaId, reason}));

    function getPlaybackState() {
        if (isClosed) {
            return 'closed';
        }

        if (dueItems.length > 0 && dueItems.every(({mediaId}) => reasonsById.get(mediaId))) {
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
        storedFileCount: mediaStates.filter(({isStored, isPending}) => isStored && !isPending).length,
        fileCount: mediaStates.length,
        failures,
        isStorageFull,
    };
}
