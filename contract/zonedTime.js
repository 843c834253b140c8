// Uses only numeric Intl.DateTimeFormat output. Time zone libraries need `longOffset`, which Hermes and the Chromium of older TVs lack.

import {MS_PER_DAY, MS_PER_MINUTE} from './timeUnits.js';

// Every UTC offset in use, and every transition between two, is a multiple of 15 minutes.
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;
// Zones that the time zone data of an older phone or TV lacks, each with an older zone that has the same rules.
const OLDER_EQUIVALENT_ZONES = {
    'America/Ciudad_Juarez': 'America/Denver',
    'America/Coyhaique': 'America/Punta_Arenas',
    'America/Nuuk': 'America/Godthab',
    'Europe/Kyiv': 'Europe/Kiev',
    'Pacific/Kanton': 'Pacific/Enderbury',
};
const zoneCache = new Map();

function createFormatter(timeZone) {
    return new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
    });
}

/** Returns undefined, which selects the runtime's own zone, when the runtime knows neither `timeZone` nor an equivalent. */
function findSupportedZone(timeZone) {
    return [timeZone, OLDER_EQUIVALENT_ZONES[timeZone]].find((candidate) => candidate && normalizeTimeZone(candidate));
}

function floorToOffsetInterval(instantMs) {
    return Math.floor(instantMs / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
}

function getUtcOffsetMs(instantMs, timeZone) {
    if (!zoneCache.has(timeZone)) {
        zoneCache.set(timeZone, {formatter: createFormatter(findSupportedZone(timeZone)), intervalStartMs: null, offsetMs: 0});
    }

    const zone = zoneCache.get(timeZone);
    const intervalStartMs = floorToOffsetInterval(instantMs);

    if (zone.intervalStartMs !== intervalStartMs) {
        const [month, day, year, hour, minute] = zone.formatter.format(intervalStartMs).match(/\d+/g).map(Number);

        // With hour12 false, some engines print midnight as hour 24.
        zone.offsetMs = Date.UTC(year, month - 1, day, hour % 24, minute) - intervalStartMs;
        zone.intervalStartMs = intervalStartMs;
    }

    return zone.offsetMs;
}

/**
 * @param {Date | number} instant
 * @returns {{date: string, minuteOfDay: number}} The wall-clock date and time in `timeZone`.
 */
export function getZonedTime(instant, timeZone) {
    const wallClock = new Date(Number(instant) + getUtcOffsetMs(Number(instant), timeZone));

    return {date: wallClock.toISOString().slice(0, 10), minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes()};
}

/** Splits the time between two UTC midnights at each change of `timeZone`'s offset, into `{startMs, endMs, offsetMs}` periods. */
export function listUtcOffsetPeriods(startMs, endMs, timeZone) {
    const periods = [{startMs, endMs, offsetMs: getUtcOffsetMs(startMs, timeZone)}];

    for (let dayEndMs = startMs + MS_PER_DAY; dayEndMs <= endMs; dayEndMs += MS_PER_DAY) {
        const lastPeriod = periods[periods.length - 1];
        const offsetMs = getUtcOffsetMs(dayEndMs, timeZone);

        if (offsetMs !== lastPeriod.offsetMs) {
            lastPeriod.endMs = dayEndMs;

            while (getUtcOffsetMs(lastPeriod.endMs - OFFSET_INTERVAL_MS, timeZone) === offsetMs) {
                lastPeriod.endMs -= OFFSET_INTERVAL_MS;
            }

            periods.push({startMs: lastPeriod.endMs, endMs, offsetMs});
        }
    }

    return periods;
}

/** Returns the first instant of the local day that contains `instant`, and the first instant of the next one. */
export function getZonedDayBounds(instant, timeZone) {
    const {date} = getZonedTime(instant, timeZone);
    let startMs = floorToOffsetInterval(Number(instant));
    let endMs = startMs;

    while (getZonedTime(startMs - OFFSET_INTERVAL_MS, timeZone).date === date) {
        startMs -= OFFSET_INTERVAL_MS;
    }

    while (getZonedTime(endMs, timeZone).date === date) {
        endMs += OFFSET_INTERVAL_MS;
    }

    return {startMs, endMs};
}

/** Returns the first instant after the local `date` in `timeZone`. */
export function getZonedDateEndMs(date, timeZone) {
    const utcNoonMs = Date.parse(date) + MS_PER_DAY / 2;

    return getZonedDayBounds(utcNoonMs - getUtcOffsetMs(utcNoonMs, timeZone), timeZone).endMs;
}

/** Returns the IANA name with its case corrected, or null when `timeZone` is unknown. */
export function normalizeTimeZone(timeZone) {
    if (!/^[a-z]/i.test(timeZone)) {
        return null;
    }

    try {
        const resolvedName = createFormatter(timeZone).resolvedOptions().timeZone;

        // ICU resolves some current names to older aliases (Europe/Kyiv to Europe/Kiev); those stay as given.
        return resolvedName.toLowerCase() === timeZone.toLowerCase() ? resolvedName : timeZone;
    } catch {
        return null;
    }
}
