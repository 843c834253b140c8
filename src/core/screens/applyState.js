import {clampValue, isPlayerRestartRequired, PLAYER_SETTING_NAMES} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {getLivePlayback} from 'core/screens/playback';

/** How long a player may take to report a change or to respond to a command. */
export const REPORT_TIMEOUT_MS = 15_000;

function hasUnappliedConfig(screen) {
    return screen.appliedConfigVersion < screen.configVersion;
}

/** False during a download, which has no timeout. */
export function isAwaitingReport(screen) {
    return hasUnappliedConfig(screen) && screen.status !== 'offline' && getLivePlayback(screen)?.state !== 'downloading';
}

/** Returns the time left for the report of the latest change. It is clamped, because the device's clock can differ from the server's. */
export function computeRemainingReportMs(configChangedAt, nowMs) {
    return clampValue(Date.parse(configChangedAt) + REPORT_TIMEOUT_MS - nowMs, 0, REPORT_TIMEOUT_MS);
}

/**
 * @param {{isSaving?: boolean, isOverdue?: boolean, hasFailed?: boolean}} [flags] `hasFailed` is true when the latest write was not saved.
 * @returns {'applying' | 'downloading' | 'applied' | 'failed' | 'unconfirmed' | 'queued' | 'restartRequired' | null} Null for a screen
 *     that is failing, or that is not connected and has no change to apply.
 */
export function getApplyState(screen, {isSaving, isOverdue, hasFailed} = {}) {
    if (isSaving) {
        return screen.status === 'offline' ? 'queued' : 'applying';
    }

    if (screen.status === 'offline') {
        return hasUnappliedConfig(screen) ? 'queued' : null;
    }

    if (hasFailed) {
        return 'failed';
    }

    if (isPlayerRestartRequired(screen)) {
        return 'restartRequired';
    }

    const playbackState = getLivePlayback(screen)?.state;

    if (playbackState === 'failing') {
        return null;
    }

    if (!hasUnappliedConfig(screen)) {
        return screen.isConnected === false ? null : 'applied';
    }

    if (playbackState === 'downloading') {
        return 'downloading';
    }

    return isOverdue || (screen.status === 'online' && screen.isConnected === false) ? 'unconfirmed' : 'applying';
}

/** Counts the screens that cannot apply a change now, each under its first reason. */
export function countBlockedScreens(screens) {
    const otherScreens = screens.filter(({status}) => status !== 'offline');
    const connectedScreens = otherScreens.filter(({isConnected}) => isConnected !== false);

    return {
        offlineCount: screens.length - otherScreens.length,
        disconnectedCount: otherScreens.length - connectedScreens.length,
        restartCount: connectedScreens.filter(isPlayerRestartRequired).length,
    };
}

/** Returns the state of the first of `screens` that has not applied its config, or else 'applied'. A download counts as 'applying'. */
export function getCombinedApplyState(screens) {
    const states = screens.map((screen) => getApplyState(screen, {isSaving: screen.isSaving}) ?? 'unconfirmed');
    const firstState = states.find((state) => state !== 'applied') ?? 'applied';

    return firstState === 'downloading' ? 'applying' : firstState;
}

/** Returns the group of settings in which two copies of a screen differ: 'content', 'sound', 'settings', or null. */
export function findChangedGroup(previousScreen, screen) {
    const hasChanged = (...fields) => fields.some((field) => !isEqual(previousScreen[field], screen[field]));

    if (hasChanged('playlistId', 'contentOverride')) {
        return 'content';
    }

    if (
        hasChanged('name', 'additionalPlaylistIds', 'groupPlaylistIds', ...PLAYER_SETTING_NAMES.filter((name) => name !== 'soundEnabled'))
    ) {
        return 'settings';
    }

    return hasChanged('soundEnabled') ? 'sound' : null;
}
