import isEqual from 'fast-deep-equal/es6';
import {clampValue} from 'core/primitives/clampValue';

/** How long a player may take to report a change or to respond to a command. */
export const REPORT_TIMEOUT_MS = 15_000;

function hasUnappliedConfig(screen) {
    return screen.appliedConfigVersion < screen.configVersion;
}

export function isAwaitingReport(screen) {
    return hasUnappliedConfig(screen) && screen.status !== 'offline';
}

/** Returns the time left for the report of the latest change. It is clamped, because the device's clock can differ from the server's. */
export function computeRemainingReportMs(configChangedAt, nowMs) {
    return clampValue(Date.parse(configChangedAt) + REPORT_TIMEOUT_MS - nowMs, 0, REPORT_TIMEOUT_MS);
}

/** @returns {'applying' | 'applied' | 'unconfirmed' | 'queued' | null} Null for an offline screen with no change to apply. */
export function getApplyState(screen, {isSaving, isOverdue}) {
    if (screen.status === 'offline') {
        return isSaving || hasUnappliedConfig(screen) ? 'queued' : null;
    }

    if (isSaving) {
        return 'applying';
    }

    if (!hasUnappliedConfig(screen)) {
        return 'applied';
    }

    return isOverdue ? 'unconfirmed' : 'applying';
}

/** Returns the group of settings in which two copies of a screen differ: 'content', 'sound', 'settings', or null. */
export function findChangedGroup(previousScreen, screen) {
    const hasChanged = (...fields) => fields.some((field) => !isEqual(previousScreen[field], screen[field]));

    if (hasChanged('playlistId', 'contentOverride')) {
        return 'content';
    }

    if (hasChanged('name', 'rotation', 'resizeMode', 'timeZone', 'additionalPlaylistIds')) {
        return 'settings';
    }

    return hasChanged('soundEnabled') ? 'sound' : null;
}
