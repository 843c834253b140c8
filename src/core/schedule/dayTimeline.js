import {getZonedDayBounds, getZonedTime, MINUTES_PER_DAY, MS_PER_MINUTE} from '@vitrina/contract';
import {listBoundaryMinutes} from 'core/schedule/weeklySchedule';
import {getActiveContent, getContentKey, listContentSchedules} from 'core/screens/screenContent';

// A UTC offset changes only at a multiple of this interval, so wall-clock time is linear within one.
const INTERVAL_MINUTES = 15;

/** Returns the instants of the screen's local day at which its content can change, in ascending order. */
function listBoundaryInstants(screen, getRecord, nowMs) {
    const {startMs, endMs} = getZonedDayBounds(nowMs, screen.timeZone);
    const scheduleMinutes = listBoundaryMinutes(listContentSchedules(screen, getRecord));
    const instants = [nowMs, Date.parse(screen.contentOverride?.expiresAt)];

    for (let intervalStartMs = startMs; intervalStartMs < endMs; intervalStartMs += INTERVAL_MINUTES * MS_PER_MINUTE) {
        const {minuteOfDay} = getZonedTime(intervalStartMs, screen.timeZone);
        const offsets = scheduleMinutes.map((minute) => minute - minuteOfDay).filter((offset) => offset > 0 && offset < INTERVAL_MINUTES);

        instants.push(...[0, ...offsets].map((offset) => intervalStartMs + offset * MS_PER_MINUTE));
    }

    return instants.filter((instant) => instant >= startMs && instant < endMs).sort((left, right) => left - right);
}

/**
 * Splits the screen's local day that contains `nowMs` by what plays. An override has no recorded start, so it starts at `nowMs`.
 *
 * @returns {Array<{content: object, contentId?: string, startMs: number, startMinute: number, endMinute: number}>} `content` is the
 *     result of `getActiveContent`. The minutes are wall-clock minutes in the screen's time zone.
 */
export function buildDayTimeline(screen, getRecord, nowMs) {
    const screenWithoutOverride = {...screen, contentOverride: null};
    const segments = [];

    for (const startMs of listBoundaryInstants(screen, getRecord, nowMs)) {
        const content = getActiveContent(startMs < nowMs ? screenWithoutOverride : screen, getRecord, startMs);
        const contentId = content.playlist?.id ?? content.mediaId;

        if (segments.length === 0 || getContentKey(segments.at(-1).content) !== getContentKey(content)) {
            segments.push({content, contentId, startMs, startMinute: getZonedTime(startMs, screen.timeZone).minuteOfDay});
        }
    }

    return segments.map((segment, index) => ({...segment, endMinute: segments[index + 1]?.startMinute ?? MINUTES_PER_DAY}));
}
