import {getOrCreate, isLimitedToGroups, MS_PER_MINUTE} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';

const WINDOW_HOURS = 24;
const WINDOW_MINUTES = WINDOW_HOURS * 60;

function getEpochMinute(instant) {
    return Math.floor(instant / MS_PER_MINUTE);
}

// Each upsert is sorted by its key, so parallel transactions lock rows in the same order.
const ADD_MINUTE_PLAYS_STATEMENT = `
    WITH screen_totals AS (
        INSERT INTO hourly_screen_plays SELECT * FROM json_populate_recordset(NULL::hourly_screen_plays, $2) ORDER BY 1, 2
        ON CONFLICT (screen_id, epoch_hour) DO UPDATE SET plays_by_minute = ARRAY(
            SELECT stored + added FROM unnest(hourly_screen_plays.plays_by_minute, excluded.plays_by_minute) AS counts (stored, added)
        )
    )
    INSERT INTO minute_plays (account_id, epoch_minute, plays)
    SELECT account_id, epoch_minute, sum(plays) FROM json_populate_recordset(NULL::minute_plays, $1) GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (account_id, epoch_minute) DO UPDATE SET plays = minute_plays.plays + excluded.plays`;

/** Counts the plays of the last 24 hours by minute. A play from a clock that runs ahead counts in the current minute. */
export async function addMinutePlays(transaction, batches, now) {
    const currentMinute = getEpochMinute(now);
    const accountRowsByKey = new Map();
    const screenRowsByKey = new Map();

    for (const {accountId, screenId, plays} of batches) {
        for (const {startedAtMs, playCount} of plays) {
            const minute = Math.min(getEpochMinute(startedAtMs), currentMinute);
            const hour = Math.floor(minute / 60);

            if (playCount > 0 && minute > currentMinute - WINDOW_MINUTES) {
                const createAccountRow = () => ({account_id: accountId, epoch_minute: minute, plays: 0});
                const createScreenRow = () => ({screen_id: screenId, epoch_hour: hour, plays_by_minute: Array(60).fill(0)});

                getOrCreate(accountRowsByKey, accountId + minute, createAccountRow).plays += playCount;
                getOrCreate(screenRowsByKey, screenId + hour, createScreenRow).plays_by_minute[minute % 60] += playCount;
            }
        }
    }

    await transaction.query({
        name: 'addMinutePlays',
        text: ADD_MINUTE_PLAYS_STATEMENT,
        values: [accountRowsByKey, screenRowsByKey].map((rowsByKey) => JSON.stringify([...rowsByKey.values()])),
    });
}

/** Selects `epoch_minute` and `plays`. */
function formatMinutePlaysSql(scope, formatScopeSql) {
    return isLimitedToGroups(scope)
        ? `SELECT epoch_hour * 60 + ordinality::integer - 1 AS epoch_minute, plays::bigint
           FROM hourly_screen_plays, unnest(plays_by_minute) WITH ORDINALITY AS minutes (plays) WHERE ${formatScopeSql('hourly_screen_plays')}`
        : `SELECT epoch_minute, plays FROM minute_plays WHERE ${formatScopeSql('minute_plays')}`;
}

/** Resolves to the play counts of the 24 hours that end with the current minute, oldest first. */
export async function readPlaysPerHour(executor, scope, now) {
    const playsPerHour = Array(WINDOW_HOURS).fill(0);
    const currentMinute = getEpochMinute(now);
    const rows = await queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT (epoch_minute - $2) / 60 AS "hourIndex", sum(plays) AS plays
             FROM (${formatMinutePlaysSql(scope, formatScopeSql)}) AS minutes WHERE epoch_minute BETWEEN $2 AND $3 GROUP BY 1`,
        values: [currentMinute - WINDOW_MINUTES + 1, currentMinute],
    });

    rows.forEach(({hourIndex, plays}) => (playsPerHour[hourIndex] = plays));

    return playsPerHour;
}

export function deleteExpiredMinutePlays(executor, now) {
    return executor.query(
        'WITH deleted AS (DELETE FROM hourly_screen_plays WHERE epoch_hour < $1::integer / 60) DELETE FROM minute_plays WHERE epoch_minute < $1',
        [getEpochMinute(now) - WINDOW_MINUTES],
    );
}
