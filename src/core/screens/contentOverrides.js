import {getZonedDayBounds, isOverrideActive, listOverrideMediaIds, MS_PER_HOUR, removeOverrideMedia} from '@vitrina/contract';
import {groupScreenUpdates} from 'core/screens/screenChanges';

export const OVERRIDE_DURATIONS = ['today', 'hour', 'indefinite'];

function computeExpiry(duration, timeZone, nowMs) {
    if (duration === 'indefinite') {
        return null;
    }

    return new Date(duration === 'hour' ? nowMs + MS_PER_HOUR : getZonedDayBounds(nowMs, timeZone).endMs).toISOString();
}

export function selectScreensShowing(screens, mediaId, nowMs) {
    return screens.filter(
        ({contentOverride}) => isOverrideActive(contentOverride, nowMs) && listOverrideMediaIds(contentOverride).includes(mediaId),
    );
}

/** Returns the one of OVERRIDE_DURATIONS that the override of `screen` was set with. */
export function inferOverrideDuration({contentOverride: {expiresAt}, timeZone}, nowMs) {
    if (expiresAt === null) {
        return 'indefinite';
    }

    return Date.parse(expiresAt) === getZonedDayBounds(nowMs, timeZone).endMs ? 'today' : 'hour';
}

/**
 * Returns the bulk `updates` that start the item on the newly selected screens and stop it on the deselected ones. Today ends in each
 * screen's own time zone.
 *
 * @param {object} request
 * @param {string[]} request.screenIds The selection.
 * @param {string[]} [request.initialIds] The selection before the edit. Defaults to the screens that show the item.
 * @param {boolean} [request.isDurationChosen] Also gives `duration` to the screens that already show the item.
 * @returns {{startedScreens: Screen[], stoppedScreens: Screen[], updates: object[]}} `startedScreens` are those that get `duration`.
 */
export function planOverride(screens, {mediaId, screenIds, initialIds, duration, isDurationChosen}, nowMs) {
    const selectedIds = new Set(screenIds);
    const showingScreens = new Set(selectScreensShowing(screens, mediaId, nowMs));
    const initialIdSet = new Set(initialIds ?? [...showingScreens].map(({id}) => id));
    const startedScreens = screens.filter(
        (screen) => selectedIds.has(screen.id) && (showingScreens.has(screen) ? isDurationChosen : !initialIdSet.has(screen.id)),
    );
    const stoppedScreens = [...showingScreens].filter(({id}) => initialIdSet.has(id) && !selectedIds.has(id));
    const timeZones = [...new Set(startedScreens.map(({timeZone}) => timeZone))];
    const expiryByTimeZone = new Map(timeZones.map((timeZone) => [timeZone, computeExpiry(duration, timeZone, nowMs)]));

    function getOverride(screen) {
        if (!selectedIds.has(screen.id)) {
            return removeOverrideMedia(screen, [mediaId]).contentOverride;
        }

        return {...(showingScreens.has(screen) ? screen.contentOverride : {mediaId}), expiresAt: expiryByTimeZone.get(screen.timeZone)};
    }

    return {
        startedScreens,
        stoppedScreens,
        updates: groupScreenUpdates([...startedScreens, ...stoppedScreens], (screen) => ({contentOverride: getOverride(screen)})),
    };
}
