import {MS_PER_MINUTE} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';

const WINDOW_HOURS = 24;
const WINDOW_MINUTES = WINDOW_HOURS * 60;

function getEpochMinute(instant) {
    return Math.floor(instant / MS_PER_MINUTE);
}

/** Counts the plays of the last 24 hours by minute. A play from a clock that runs ahead counts in the current minute. */
export async function addMinutePlays(transaction, batches, now) {
    const currentMinute = getEpochMinute(now);
    const rows = batches.flatMap(({accountId, plays}) => {
        const playCountsByMinute = new Map();

        for (const {startedAtMs, playCount} of plays) {
            const minute = Math.min(getEpochMinute(startedAtMs), currentMinute);

            if (playCount > 0 && minute > currentMinute - WINDOW_MINUTES) {
                playCountsByMinute.set(minute, (playCountsByMinute.get(minute) ?? 0) + playCount);
            }
        }

        return Array.from(playCountsByMinute, ([minute, playCount]) => ({account_id: accountId, epoch_minute: minute, plays: playCount}));
    });

    await transaction.query({
        name: 'addMinutePlays',
        text: `INSERT INTO minute_plays (account_id, epoch_minute, plays)
               SELECT account_id, epoch_minute, sum(plays) FROM json_populate_recordset(NULL::minute_plays, $1) GROUP BY 1, 2 ORDER BY 1, 2
               ON CONFLICT (account_id, epoch_minute) DO UPDATE SET plays = minute_plays.plays + excluded.plays`,
        values: [JSON.stringify(rows)],
    });
}

/** Resolves to the play counts of the 24 hours that end with the current minute, oldest first. */
export async function readPlaysPerHour(executor, scope, now) {
    const playsPerHour = Array(WINDOW_HOURS).fill(0);
    const currentMinute = getEpochMinute(now);
    const rows = await queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT (epoch_minute - $2) / 60 AS "hourIndex", sum(plays) AS plays
             FROM minute_plays WHERE ${formatScopeSql('minute_plays')} AND epoch_minute BETWEEN $2 AND $3 GROUP BY 1`,
        values: [currentMinute - WINDOW_MINUTES + 1, currentMinute],
    });

    rows.forEach(({hourIndex, plays}) => (playsPerHour[hourIndex] = plays));

    return playsPerHour;
}

export function deleteExpiredMinutePlays(executor, now) {
    return executor.query('DELETE FROM minute_plays WHERE epoch_minute < $1', [getEpochMinute(now) - WINDOW_MINUTES]);
}
