import {listRangeDates} from './calendarDate.js';
import {createOpeningCalendarFactory} from './openingCalendar.js';
import {clampValue} from './primitives.js';
import {HEARTBEAT_INTERVAL_MS, OFFLINE_THRESHOLD_MS} from './protocol.js';

/**
 * @typedef {[startMs: number, endMs: number]} Interval Excludes its end.
 * @typedef {{type: 'offline' | 'failing', startMs: number, endMs: ?number}} Outage `endMs` is null while it lasts.
 *
 * @typedef {object} UptimeScreen Also has a screen's `id`, `name`, `timeZone` and `operatingHours`.
 * @property {import('./openingCalendar.js').PreviousHours[]} [previousHours]
 * @property {number} recordStartMs
 * @property {Outage[]} outages
 */

export const TIMELINE_CODES = {online: '+', offline: 'o', failing: 'f', unrecorded: '-'};
export const MAX_LISTED_OUTAGES = 200;

const TIMELINE_SLICE_COUNT = 168;
const MAX_DAILY_SEGMENTS = 31;
// An outage starts at the last heartbeat, so a TV that is switched off at closing time appears offline for up to one interval before it.
const MAX_IGNORED_MS_BY_TYPE = {offline: HEARTBEAT_INTERVAL_MS, failing: 999};

const convertToSeconds = (durationMs) => Math.round(durationMs / 1_000);
const formatInstant = (instantMs) => (instantMs === null ? null : new Date(instantMs).toISOString());
const sumValues = (records, getValue) => records.reduce((sum, record) => sum + getValue(record), 0);

/** Returns the parts of `interval` outside `exclusions`, which are sorted by their start. */
function subtractIntervals([startMs, endMs], exclusions) {
    const parts = [];
    let cursorMs = startMs;

    for (const [exclusionStartMs, exclusionEndMs] of exclusions) {
        if (exclusionStartMs < endMs && exclusionEndMs > cursorMs) {
            parts.push([cursorMs, exclusionStartMs]);
            cursorMs = exclusionEndMs;
        }
    }

    return [...parts, [cursorMs, endMs]].filter(([partStartMs, partEndMs]) => partEndMs > partStartMs);
}

/** Returns the outages that count, newest first, each with its `parts` as Intervals of open time. */
function measureOutages({outages, recordStartMs}, {getOpenMs, exclusions, nowMs}) {
    const measuredOutages = [];

    for (const outage of outages) {
        const interval = [Math.max(outage.startMs, recordStartMs), Math.min(outage.endMs ?? nowMs, nowMs)];

        if (getOpenMs(interval[1]) > getOpenMs(interval[0])) {
            const parts = subtractIntervals(interval, exclusions).map((part) => part.map(getOpenMs));
            const durationMs = sumValues(parts, ([startMs, endMs]) => endMs - startMs);

            if (durationMs > MAX_IGNORED_MS_BY_TYPE[outage.type]) {
                measuredOutages.push({...outage, startMs: interval[0], parts, durationSec: convertToSeconds(durationMs)});
            }
        }
    }

    return measuredOutages.sort((left, right) => right.startMs - left.startMs);
}

/** Returns one string of TIMELINE_CODES for each of `segments`. All arguments are in open time. A later layer covers an earlier one. */
function formatTimeline(segments, layers) {
    const sliceCount = Math.ceil(TIMELINE_SLICE_COUNT / segments.length);

    return segments.map(([segmentStartMs, segmentEndMs]) => {
        const codes = Array(sliceCount).fill(TIMELINE_CODES.unrecorded);
        const getSliceIndex = (openMs) => ((openMs - segmentStartMs) * sliceCount) / (segmentEndMs - segmentStartMs);

        for (const [state, parts] of Object.entries(layers)) {
            for (const [partStartMs, partEndMs] of parts) {
                const startMs = Math.max(partStartMs, segmentStartMs);
                const endMs = Math.min(partEndMs, segmentEndMs);

                if (endMs > startMs) {
                    codes.fill(TIMELINE_CODES[state], Math.floor(getSliceIndex(startMs)), Math.ceil(getSliceIndex(endMs)));
                }
            }
        }

        return codes.join('');
    });
}

/**
 * Returns a function that computes an UptimeScreen's item of `uptimeReportSchema`, for the local dates `from` to `to`.
 *
 * @param {object} input
 * @param {Interval[]} input.downtimes When no server process ran, sorted by start.
 * @param {number} [input.maxListedOutages=0] Above 0, each item lists this many of its newest `outages`.
 */
export function createUptimeCalculator({downtimes, from, to, nowMs, maxListedOutages = 0}) {
    const dates = listRangeDates(from, to);
    const getCalendar = createOpeningCalendarFactory(
        dates.length <= MAX_DAILY_SEGMENTS ? dates.map((date) => ({from: date, to: date})) : [{from, to}],
    );
    // A player that was online when the server stopped has the same threshold to reconnect after it.
    const exclusions = downtimes.map(([startMs, endMs]) => [startMs - OFFLINE_THRESHOLD_MS, endMs + OFFLINE_THRESHOLD_MS]);

    return (screen) => {
        const {getOpenMs, segments} = getCalendar(screen);
        const getRecordedOpenMs = (instantMs) => getOpenMs(clampValue(instantMs, screen.recordStartMs, nowMs));
        const recordedInterval = [screen.recordStartMs, nowMs].map(getRecordedOpenMs);
        const outages = measureOutages(screen, {getOpenMs, exclusions, nowMs});
        const [offline, failing] = ['offline', 'failing'].map((type) => outages.filter((outage) => outage.type === type));
        const listParts = (typeOutages) => typeOutages.flatMap(({parts}) => parts);

        return {
            screenId: screen.id,
            name: screen.name,
            timeZone: screen.timeZone,
            recordedSince: formatInstant(screen.recordStartMs),
            openSec: convertToSeconds(recordedInterval[1] - recordedInterval[0]),
            offlineSec: sumValues(offline, ({durationSec}) => durationSec),
            outageCount: offline.length,
            failingSec: sumValues(failing, ({durationSec}) => durationSec),
            failureCount: failing.length,
            serverDownSec: convertToSeconds(
                sumValues(downtimes, ([startMs, endMs]) => getRecordedOpenMs(endMs) - getRecordedOpenMs(startMs)),
            ),
            timeline: formatTimeline(segments, {online: [recordedInterval], failing: listParts(failing), offline: listParts(offline)}),
            ...(maxListedOutages > 0 && {
                outages: outages.slice(0, maxListedOutages).map(({type, startMs, endMs, durationSec}) => ({
                    type,
                    startedAt: formatInstant(startMs),
                    endedAt: formatInstant(endMs),
                    durationSec,
                })),
            }),
        };
    };
}

/** Returns the `uptimeReportSchema` record. `items` with an equal result keep their order. */
export function createUptimeReport(items) {
    return {
        items: items.sort((left, right) => right.offlineSec + right.failingSec - left.offlineSec - left.failingSec),
        nextCursor: null,
        recordedSince: items.map(({recordedSince}) => recordedSince).sort()[0] ?? null,
    };
}

/** Returns the online share of `openSec`, or null without open time. It is rounded down to 0.1 %, so any outage gives less than 1. */
export function computeOnlineRatio({openSec, offlineSec}) {
    return openSec > 0 ? Math.floor((Math.max(0, openSec - offlineSec) * 1_000) / openSec) / 1_000 : null;
}
