import {getZonedDayBounds, isOverrideActive, MS_PER_MINUTE} from '@vitrina/contract';

export const OVERRIDE_DURATIONS = ['today', 'hour', 'indefinite'];

function computeExpiry(duration, timeZone, nowMs) {
    if (duration === 'indefinite') {
        return null;
    }

    return new Date(duration === 'hour' ? nowMs + 60 * MS_PER_MINUTE : getZonedDayBounds(nowMs, timeZone).endMs).toISOString();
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

/** Returns one `{screenIds, contentOverride}` per distinct result of `getOverride(screen)`. */
function groupByOverride(screens, getOverride) {
    const groupByKey = new Map();

    for (const screen of screens) {
        const contentOverride = getOverride(screen);
        const key = JSON.stringify(contentOverride);

        if (!groupByKey.has(key)) {
            groupByKey.set(key, {screenIds: [], contentOverride});
        }

        groupByKey.get(key).screenIds.push(screen.id);
    }

    return [...groupByKey.values()];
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
