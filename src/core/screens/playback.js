/** Returns the screen's Playback, or null when its player is not connected, since the last report may then be out of date. */
export function getLivePlayback({status, isConnected, playback}) {
    return (status === 'online' && isConnected && playback) || null;
}

/** Returns the position of the file that is being downloaded, from 1, and the number of all files. */
export function getDownloadProgress({storedFileCount, fileCount}) {
    return {position: Math.min(storedFileCount + 1, fileCount), total: fileCount};
}

/** Returns `[{reason, mediaIds}]`. The reason is 'unknown' when the player gave none. */
export function groupFailures({failedMediaIds, failures}) {
    const getReason = (id) => failures.find(({mediaId}) => mediaId === id)?.reason ?? 'unknown';

    return [...new Set(failedMediaIds.map(getReason))].map((reason) => ({
        reason,
        mediaIds: failedMediaIds.filter((id) => getReason(id) === reason),
    }));
}

/** @returns {'failing' | 'skipping' | 'storageFull' | 'pageUnreachable' | null} The most severe problem of a connected screen. */
export function getPlaybackProblem(screen) {
    const playback = getLivePlayback(screen);

    if (!playback) {
        return null;
    }

    const reasons = groupFailures(playback).map(({reason}) => reason);
    const problems = {
        failing: playback.state === 'failing',
        skipping: reasons.some((reason) => reason !== 'page_unreachable'),
        storageFull: playback.isStorageFull,
        pageUnreachable: reasons.length > 0,
    };

    return Object.keys(problems).find((name) => problems[name]) ?? null;
}
