import {computeTotalDurationSec, getIsoWeekday, getZonedDayBounds, getZonedTime, isScheduleActive, MS_PER_MINUTE} from '@vitrina/contract';
import {recordPlayBatches} from '../../server/features/reports/recordPlays.js';
import {createRandom} from './createRandom.js';
import {createDailySchedule, TIME_ZONE} from './hotel.js';

const DAY_COUNT = 30;
const INTERVAL_MS = 15 * MS_PER_MINUTE;
// How much earlier than `poweredHours` the TVs are switched off, from Monday to Sunday.
const EARLY_SHUTDOWN_MINUTES = [210, 170, 130, 90, 20, 0, 70];
const MAX_SHUTDOWN_JITTER_MINUTES = 60;

/** Returns the plays of one interval, all dated at its start. */
function listIntervalPlays(screen, startMs) {
    const [mainPlaylist, ...scheduledPlaylists] = screen.playlists;
    const {items} = scheduledPlaylists.find(({schedule}) => isScheduleActive(schedule, startMs, TIME_ZONE)) ?? mainPlaylist;
    const startedAt = new Date(startMs).toISOString();
    const cyclePlays = items.map(({mediaId, durationSec}) => ({mediaId, startedAt, durationMs: durationSec * 1_000}));
    const playCount = Math.floor((items.length * INTERVAL_MS) / (computeTotalDurationSec(items) * 1_000));

    return Array.from({length: playCount}, (_, playIndex) => cyclePlays[playIndex % items.length]);
}

function listDayPlays(screen, {startMs, endMs, earlyShutdownMs}) {
    const poweredHours = createDailySchedule(screen.poweredHours);
    const plays = [];

    for (let timeMs = startMs; timeMs + INTERVAL_MS <= endMs; timeMs += INTERVAL_MS) {
        if ([timeMs + earlyShutdownMs, timeMs].every((instant) => isScheduleActive(poweredHours, instant, TIME_ZONE))) {
            plays.push(...listIntervalPlays(screen, timeMs));
        }
    }

    return plays;
}

/** Records what each screen would have played on each of the last DAY_COUNT days, today included. */
export async function seedPlays(database, screens, now) {
    const getRandom = createRandom(DAY_COUNT);
    let dayInstant = now;

    for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
        const {date} = getZonedTime(dayInstant, TIME_ZONE);
        const {startMs, endMs} = getZonedDayBounds(dayInstant, TIME_ZONE);
        const batches = screens.map((screen) => {
            const earlyShutdownMs =
                (EARLY_SHUTDOWN_MINUTES[getIsoWeekday(date) - 1] + getRandom() * MAX_SHUTDOWN_JITTER_MINUTES) * MS_PER_MINUTE;
            const lastSeenMs = now - (screen.offlineMinutes ?? 0) * MS_PER_MINUTE;

            return {
                screenId: screen.id,
                batchId: date,
                plays: listDayPlays(screen, {startMs, endMs: Math.min(endMs, lastSeenMs), earlyShutdownMs}),
            };
        });

        await recordPlayBatches(database, batches, now);
        dayInstant = startMs - 1;
    }
}
