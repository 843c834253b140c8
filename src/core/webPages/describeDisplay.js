/**
 * Returns how screens show a web page item and why, or null for one that never loaded.
 *
 * @returns {?{mode: 'preparing' | 'live' | 'snapshot' | 'file', reason: string}} `reason` is a key of `webPages.reasons`.
 */
export function describeDisplay({status, updatePending, displayMode, hideOverlays, failureCode, linkedFile}) {
    if (status === 'failed') {
        return null;
    }

    if (status !== 'ready' || updatePending) {
        return {mode: 'preparing', reason: 'preparing'};
    }

    if (linkedFile) {
        return {mode: 'file', reason: failureCode ? 'fileOutdated' : 'file'};
    }

    if (displayMode === 'live') {
        return {mode: 'live', reason: 'live'};
    }

    if (failureCode) {
        return {mode: 'snapshot', reason: 'outdated'};
    }

    return {mode: 'snapshot', reason: hideOverlays ? 'overlaysHidden' : 'framingRefused'};
}
