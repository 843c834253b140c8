import {MS_PER_DAY, MS_PER_MINUTE} from '@vitrina/contract';

const RECORD_DAY_COUNT = 30;
// The screen's name, the type, the age in days and the length in minutes. The first two are also in the alert history.
const OUTAGES = [
    ['Lobby', 'offline', 6.4, 9],
    ['Café counter', 'offline', 2.5, 14],
    ['Café counter', 'offline', 4.1, 72],
    ['Terrace', 'offline', 4.6, 910],
    ['Terrace', 'offline', 17.2, 240],
    ['Pool', 'offline', 12.8, 1_100],
    ['Conference foyer', 'failing', 3.3, 95],
];

/** Starts each screen's uptime record a month ago, and writes its past outages. */
export async function seedOutages(database, screens, now) {
    const rows = OUTAGES.map(([screenName, type, ageDays, durationMinutes]) => ({
        screen_id: screens.find(({name}) => name === screenName).id,
        type,
        started_at: new Date(now - ageDays * MS_PER_DAY),
        ended_at: new Date(now - ageDays * MS_PER_DAY + durationMinutes * MS_PER_MINUTE),
    }));

    await database.query(
        `WITH records AS (UPDATE uptime_records SET started_at = $2 WHERE screen_id = ANY($3))
         INSERT INTO outages SELECT * FROM json_populate_recordset(NULL::outages, $1)`,
        [JSON.stringify(rows), new Date(now - RECORD_DAY_COUNT * MS_PER_DAY), screens.map(({id}) => id)],
    );
}
