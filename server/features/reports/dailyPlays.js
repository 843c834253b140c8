import {getZonedTime} from '@vitrina/contract';

function createRollupStatement(table, idColumn) {
    return `INSERT INTO ${table} (account_id, date, ${idColumn}, plays, seconds_played)
            SELECT account_id, date, ${idColumn}, sum(plays), sum(seconds_played) FROM deltas GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
            ON CONFLICT (account_id, date, ${idColumn}) DO UPDATE
            SET plays = ${table}.plays + excluded.plays, seconds_played = ${table}.seconds_played + excluded.seconds_played`;
}

// Seconds are rounded once, in daily_plays. The other two tables add the change of that rounded value, so all three have the same sums.
// Every upsert is sorted by its key, so parallel transactions lock rows in the same order.
const ADD_DAILY_PLAYS_STATEMENT = `
    WITH version_additions AS (
        SELECT account_id, date, screen_id, media_id, file_revision, plays, duration_ms FROM json_populate_recordset(NULL::daily_version_plays, $1)
    ), version_totals AS (
        INSERT INTO daily_version_plays (account_id, date, screen_id, media_id, file_revision, plays, duration_ms)
        SELECT * FROM version_additions WHERE file_revision <> 0 ORDER BY 1, 2, 3, 4, 5
        ON CONFLICT (account_id, date, screen_id, media_id, file_revision) DO UPDATE
        SET plays = daily_version_plays.plays + excluded.plays, duration_ms = daily_version_plays.duration_ms + excluded.duration_ms
    ), additions AS (
        SELECT account_id, date, screen_id, media_id, sum(plays)::bigint AS plays, sum(duration_ms)::bigint AS duration_ms
        FROM version_additions GROUP BY 1, 2, 3, 4
    ), totals AS (
        INSERT INTO daily_plays (account_id, date, screen_id, media_id, plays, duration_ms)
        SELECT * FROM additions ORDER BY 1, 2, 3, 4
        ON CONFLICT (account_id, date, screen_id, media_id) DO UPDATE
        SET plays = daily_plays.plays + excluded.plays, duration_ms = daily_plays.duration_ms + excluded.duration_ms
        RETURNING *
    ), deltas AS (
        SELECT account_id, date, screen_id, media_id, additions.plays,
               totals.seconds_played - round((totals.duration_ms - additions.duration_ms) / 1000.0) AS seconds_played
        FROM totals JOIN additions USING (account_id, date, screen_id, media_id)
    ), screen_totals AS (${createRollupStatement('daily_screen_plays', 'screen_id')})
    ${createRollupStatement('daily_media_plays', 'media_id')}`;

/** Adds each play to the totals of its screen's local date at its start. */
export async function addDailyPlays(transaction, batches) {
    const rowsByKey = new Map();

    for (const {accountId, screenId, timeZone, plays} of batches) {
        for (const {mediaId, fileRevision, startedAtMs, durationMs, playCount} of plays) {
            const {date} = getZonedTime(startedAtMs, timeZone);
            const key = date + screenId + mediaId + fileRevision;
            const row = rowsByKey.get(key) ?? {
                account_id: accountId,
                date,
                screen_id: screenId,
                media_id: mediaId,
                file_revision: fileRevision,
                plays: 0,
                duration_ms: 0,
            };

            row.plays += playCount;
            row.duration_ms += Math.round(durationMs);
            rowsByKey.set(key, row);
        }
    }

    await transaction.query({name: 'addDailyPlays', text: ADD_DAILY_PLAYS_STATEMENT, values: [JSON.stringify([...rowsByKey.values()])]});
}
