import {
    getZonedDateEndMs,
    getZonedDayBounds,
    getZonedTime,
    groupScreenUpdates,
    isOverrideActive,
    isScreenClosed,
    LIMITS,
    listOverrideMediaIds,
    MS_PER_HOUR,
    removeOverrideMedia,
} from '@vitrina/contract';
import {getCombinedApplyState} from 'core/screens/applyState';

/**
 * The choices of Show on screen.
 *
 * @typedef {object} OverrideOptions
 * @property {'today' | 'hour' | 'date' | 'indefinite'} duration
 * @property {string} [endDate] The last day of the duration `date`.
 * @property {'replace' | 'append'} mode
 * @property {boolean} showWhenClosed
 */

export const OVERRIDE_DURATIONS = ['today', 'hour', 'date', 'indefinite'];

/** @type {OverrideOptions} */
export const DEFAULT_OVERRIDE_OPTIONS = {duration: 'today', mode: 'replace', showWhenClosed: false};

function computeExpiry({duration, endDate}, timeZone, nowMs) {
    if (duration === 'indefinite') {
        return null;
    }

    const lastDate = duration === 'date' ? endDate : getZonedTime(nowMs, timeZone).date;

    return new Date(duration === 'hour' ? nowMs + MS_PER_HOUR : getZonedDateEndMs(lastDate, timeZone)).toISOString();
}

/** Returns the screens whose running override has all of `mediaIds`. */
export function selectScreensShowing(screens, mediaIds, nowMs) {
    return screens.filter(
        ({contentOverride}) =>
            isOverrideActive(contentOverride, nowMs) && mediaIds.every((id) => listOverrideMediaIds(contentOverride).includes(id)),
    );
}

/** Returns the screens whose override waits for their opening hours. */
export function selectDarkScreens(screens, nowMs) {
    return screens.filter((screen) => isScreenClosed(screen, nowMs) && !screen.contentOverride?.showWhenClosed);
}

/** Returns `getCombinedApplyState` for a result of selectScreensShowing, with 'closed' in place of 'applied' while a screen is dark. */
export function getShowingState(screens, nowMs) {
    const applyState = getCombinedApplyState(screens);

    return applyState === 'applied' && selectDarkScreens(screens, nowMs).length > 0 ? 'closed' : applyState;
}

function inferDuration(expiresAt, timeZone, nowMs) {
    const expiryMs = Date.parse(expiresAt);

    if (expiresAt === null || expiryMs === getZonedDayBounds(nowMs, timeZone).endMs) {
        return {duration: expiresAt ? 'today' : 'indefinite'};
    }

    return expiryMs <= nowMs + MS_PER_HOUR ? {duration: 'hour'} : {duration: 'date', endDate: getZonedTime(expiryMs - 1, timeZone).date};
}

/** Returns the OverrideOptions on which the overrides of all of `screens` agree. */
export function inferOverrideOptions(screens, nowMs) {
    const readers = [
        ({contentOverride, timeZone}) => inferDuration(contentOverride.expiresAt, timeZone, nowMs),
        ({contentOverride: {mode = 'replace'}}) => ({mode}),
        ({contentOverride: {showWhenClosed = false}}) => ({showWhenClosed}),
    ];
    const distinctScreens = groupScreenUpdates(screens, ({contentOverride, timeZone}) => ({contentOverride, timeZone})).map(
        ({changes}) => changes,
    );
    const groupLists = readers.map((readOptions) => groupScreenUpdates(distinctScreens, readOptions));

    return Object.assign({}, ...groupLists.map((groups) => groups.length === 1 && groups[0].changes));
}

/** Omits the fields that have their default. */
function buildOverride(mediaIds, {expiresAt, mode, showWhenClosed}) {
    return {
        ...(mediaIds.length === 1 ? {mediaId: mediaIds[0]} : {mediaIds}),
        expiresAt,
        ...(mode === 'append' && {mode}),
        ...(showWhenClosed && {showWhenClosed}),
    };
}

/** A screen has one override, so files that were added to its loop earlier can stay only when they have the same `fields`. */
function joinAppendedMedia(current, mediaIds, fields) {
    const allIds = [...new Set([...listOverrideMediaIds(current), ...mediaIds])];
    const isCompatible =
        fields.mode === 'append' &&
        current?.mode === 'append' &&
        current.expiresAt === fields.expiresAt &&
        Boolean(current.showWhenClosed) === fields.showWhenClosed;

    return isCompatible && allIds.length <= LIMITS.overrideMedia ? allIds : mediaIds;
}

/**
 * Returns the bulk `updates` that start the files on the newly selected screens and stop them on the deselected ones. A day ends in each
 * screen's own time zone.
 *
 * @param {object} request
 * @param {string[]} request.mediaIds
 * @param {string[]} request.screenIds The selection.
 * @param {string[]} [request.initialIds] The selection before the edit. Defaults to the screens that show the files.
 * @param {OverrideOptions} request.options
 * @param {string[]} [request.editedNames] The options that the screens which already show the files get too.
 * @returns {{startedScreens: Screen[], stoppedScreens: Screen[], updates: object[]}} `startedScreens` are those that get any option.
 */
export function planOverride(screens, {mediaIds, screenIds, initialIds, options, editedNames = []}, nowMs) {
    const selectedIds = new Set(screenIds);
    const showingScreens = new Set(selectScreensShowing(screens, mediaIds, nowMs));
    const initialIdSet = new Set(initialIds ?? [...showingScreens].map(({id}) => id));
    const startedScreens = screens.filter(
        (screen) => selectedIds.has(screen.id) && (showingScreens.has(screen) ? editedNames.length > 0 : !initialIdSet.has(screen.id)),
    );
    const stoppedScreens = [...showingScreens].filter(({id}) => initialIdSet.has(id) && !selectedIds.has(id));
    const timeZones = [...new Set(startedScreens.map(({timeZone}) => timeZone))];
    const expiryByTimeZone = new Map(timeZones.map((timeZone) => [timeZone, computeExpiry(options, timeZone, nowMs)]));

    function getOverride(screen) {
        const {contentOverride: current} = screen;
        const fields = {...options, expiresAt: expiryByTimeZone.get(screen.timeZone)};
        const isEdited = ([name]) => editedNames.includes(name === 'expiresAt' ? 'duration' : name);

        if (!selectedIds.has(screen.id)) {
            return removeOverrideMedia(screen, mediaIds).contentOverride;
        }

        return showingScreens.has(screen)
            ? buildOverride(listOverrideMediaIds(current), {...current, ...Object.fromEntries(Object.entries(fields).filter(isEdited))})
            : buildOverride(joinAppendedMedia(current, mediaIds, fields), fields);
    }

    return {
        startedScreens,
        stoppedScreens,
        updates: groupScreenUpdates([...startedScreens, ...stoppedScreens], (screen) => ({contentOverride: getOverride(screen)})),
    };
}

const getExpiryMs = (override) => (override?.expiresAt ? Date.parse(override.expiresAt) : Infinity);

/**
 * Takes a screen before and after a write. Returns the override that the write ended, if the operator may expect it to continue: it or its
 * successor is an appended one, or it would have outlasted its successor.
 */
export function findDisplacedOverride({contentOverride: previous}, {contentOverride: current}, nowMs) {
    const isRetained = !previous?.playlistId && listOverrideMediaIds(previous).every((id) => listOverrideMediaIds(current).includes(id));
    const isExpectedToContinue = [previous?.mode, current?.mode].includes('append') || getExpiryMs(previous) > getExpiryMs(current);

    return isOverrideActive(previous, nowMs) && !isRetained && isExpectedToContinue ? previous : null;
}
