import {createUptimeCalculator, createUptimeReport, MS_PER_DAY} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {iterateInTimeSlices} from '../../platform/iterateInTimeSlices.js';
import {formatSettingSql} from '../screens/screenConfigs.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';
import {listDowntimes} from './serverDowntime.js';

const formatEpochMsSql = (column) => `(date_part('epoch', ${column}) * 1000)::bigint`;

// A screen's outages do not overlap, so the first one that ends after the range is the last that can start in it.
const OUTAGE_VALUES_SQL = `(
    SELECT to_json(array_agg(ARRAY[${formatEpochMsSql('started_at')}, ${formatEpochMsSql('ended_at')}, (type = 'failing')::integer]))
    FROM outages WHERE screen_id = screens.id AND ended_at > $2
        AND ended_at <= coalesce((SELECT min(ended_at) FROM outages WHERE screen_id = screens.id AND ended_at >= $3), 'infinity')
)`;

const PREVIOUS_HOURS_SQL = `to_json(ARRAY(
    SELECT hours || jsonb_build_object('endMs', ${formatEpochMsSql('ended_at')})
    FROM previous_opening_hours WHERE screen_id = screens.id AND ended_at > $2 ORDER BY ended_at
))`;

/** @returns {import('@vitrina/contract').UptimeScreen} */
function convertRow({outageValues, lastSeenAt, failingSince, ...screen}, now) {
    const outages = (outageValues ?? []).map(([startMs, endMs, isFailure]) => ({type: isFailure ? 'failing' : 'offline', startMs, endMs}));
    const isOffline = lastSeenAt < getOfflineCutoff(now);

    if (failingSince) {
        outages.push({type: 'failing', startMs: failingSince.getTime(), endMs: isOffline ? lastSeenAt.getTime() : null});
    }

    if (isOffline) {
        outages.push({type: 'offline', startMs: lastSeenAt.getTime(), endMs: null});
    }

    return {...screen, outages};
}

/**
 * Resolves to the uptime report of the paired screens in `filter`.
 *
 * @param {import('../reports/reportQueries.js').ReportFilter} filter
 * @param {{now: Date, maxListedOutages?: number}} options
 */
export async function readUptimeReport(executor, {scope, from, to, screenId, memberIds}, {now, maxListedOutages}) {
    // Covers the local dates in every time zone.
    const start = new Date(Date.parse(from) - MS_PER_DAY);
    const end = new Date(Date.parse(to) + 2 * MS_PER_DAY);
    const rows = await queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT id, name, ${formatSettingSql('timeZone')} AS "timeZone", ${formatSettingSql('operatingHours')} AS "operatingHours",
                 player.*, ${PREVIOUS_HOURS_SQL} AS "previousHours", ${OUTAGE_VALUES_SQL} AS "outageValues"
             FROM screens, LATERAL (
                 SELECT ${formatEpochMsSql('started_at')} AS "recordStartMs", last_seen_at AS "lastSeenAt", failing_since AS "failingSince"
                 FROM players JOIN uptime_records USING (screen_id) WHERE screen_id = screens.id LIMIT 1
             ) AS player
             WHERE ${formatScopeSql('screens')} AND ($4::uuid IS NULL OR id = $4) AND ($5::uuid[] IS NULL OR id = ANY($5))
             ORDER BY name, id`,
        values: [start, end, screenId, memberIds],
    });
    const downtimes = await listDowntimes(executor, start, end);
    const computeUptime = createUptimeCalculator({downtimes, from, to, nowMs: now.getTime(), maxListedOutages});
    const items = [];

    for await (const row of iterateInTimeSlices(rows)) {
        items.push(computeUptime(convertRow(row, now)));
    }

    return createUptimeReport(items);
}
