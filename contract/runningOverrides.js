import {isOverrideActive, listOverrideMediaIds} from './activeContent.js';
import {groupByKey} from './primitives.js';

const DASHBOARD_OVERRIDE_COUNT = 20;

/**
 * @typedef {{contentOverride: ContentOverride, timeZone: string, screenCount: number}} OverrideUsage
 *
 * @typedef {object} RunningOverride The overrides that show the same files or the same playlist.
 * @property {string} name Of the playlist or of the first file.
 * @property {?string} thumbnailUrl
 * @property {OverrideUsage[]} usages
 */

/** Two overrides have the same key when they show the same files or the same playlist. */
export function getOverrideContentKey(contentOverride) {
    return contentOverride.playlistId ?? listOverrideMediaIds(contentOverride).join();
}

/** Returns the `usages` of each RunningOverride on the Dashboard, in the order of their first occurrence. */
export function groupOverrideUsages(usages, instant) {
    const activeUsages = usages.filter(({contentOverride}) => isOverrideActive(contentOverride, instant));
    const usagesByKey = groupByKey(activeUsages, ({contentOverride}) => getOverrideContentKey(contentOverride));

    return [...usagesByKey.values()].slice(0, DASHBOARD_OVERRIDE_COUNT);
}

/** Returns a function that tests whether an override equals one of `contentOverrides`. An absent field equals its default. */
export function createOverrideMatcher(contentOverrides) {
    const serializeOverride = ({expiresAt, mode = 'replace', showWhenClosed = false, ...content}) =>
        [getOverrideContentKey(content), Date.parse(expiresAt), mode, showWhenClosed].join(' ');
    const keys = new Set(contentOverrides.map(serializeOverride));

    return (contentOverride) => Boolean(contentOverride) && keys.has(serializeOverride(contentOverride));
}
