import {getZonedDayBounds, isOverrideActive, MS_PER_HOUR} from '@vitrina/contract';
import {groupScreenUpdates} from 'core/screens/screenChanges';

export const OVERRIDE_DURATIONS = ['today', 'hour', 'indefinite'];

function computeExpiry(duration, timeZone, nowMs) {
    if (duration === 'indefinite') {
        return null;
    }

    return new Date(duration === 'hour' ? nowMs + MS_PER_HOUR : getZonedDayBounds(nowMs, timeZone).endMs).toISOString();
}

/** Returns null when the screen has no override, or an expired one. */
function getActiveOverride({contentOverride}, nowMs) {
    return isOverrideActive(contentOverride, nowMs) ? contentOverride : null;
}

export function selectScreensShowing(screens, mediaId, nowMs) {
    return screens.filter((screen) => getActiveOverride(screen, nowMs)?.mediaId === mediaId);
}

/** Returns the one of OVERRIDE_DURATIONS that the override of `screen` was set with. */
export function inferOverrideDuration({contentOverride: {expiresAt}, timeZone}, nowMs) {
    if (expiresAt === null) {
        return 'indefinite';
    }

    return Date.parse(expiresAt) === getZonedDayBounds(nowMs, timeZone).endMs ? 'today' : 'hour';
}

function groupByOverride(screens, getOverride) {
    return groupScreenUpdates(screens, (screen) => ({contentOverride: getOverride(screen)}));
}

/**
 * Returns the bulk `updates` after which exactly the screens of `screenIds` show the item, and the `undoUpdates` that revert them. Today
 * ends in each screen's own time zone.
 */
export function planOverride(screens, {mediaId, screenIds, duration}, nowMs) {
    const selectedIds = new Set(screenIds);
    const selectedScreens = screens.filter(({id}) => selectedIds.has(id));
    const changedScreens = [...new Set([...selectedScreens, ...selectScreensShowing(screens, mediaId, nowMs)])];
    const timeZones = [...new Set(selectedScreens.map(({timeZone}) => timeZone))];
    const expiryByTimeZone = new Map(timeZones.map((timeZone) => [timeZone, computeExpiry(duration, timeZone, nowMs)]));

    return {
        selectedScreens,
        updates: groupByOverride(changedScreens, ({id, timeZone}) =>
            selectedIds.has(id) ? {mediaId, expiresAt: expiryByTimeZone.get(timeZone)} : null,
        ),
        undoUpdates: groupByOverride(changedScreens, (screen) => getActiveOverride(screen, nowMs)),
    };
}
