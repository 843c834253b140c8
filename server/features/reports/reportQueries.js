import {isLimitedToGroups, LIMITS, listRangeDates} from '@vitrina/contract';
import {NIL as NIL_ID} from 'uuid';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {readMemberIds} from '../groups/groupRecords.js';

/**
 * `memberIds` are the current screens of the requested group.
 *
 * @typedef {{scope: object, from: string, to: string, screenId?: string, mediaId?: string, memberIds?: string[]}} ReportFilter
 */

const COLLECTION_BY_FILTER_FIELD = {screenId: 'screens', mediaId: 'media'};
const SUM_COLUMNS = 'sum(plays) AS plays, sum(seconds_played) AS seconds_played';

const formatRangeSql = (formatScopeSql, table) => `${table} WHERE ${formatScopeSql(table)} AND date BETWEEN $2 AND $3`;

/** Selects from `table` by the values `from`, `to`, `screenId`, `mediaId` and `memberIds`, as $2 to $6. */
export const formatFilterSql = (formatScopeSql, table = 'daily_plays') =>
    `${formatRangeSql(formatScopeSql, table)} AND ($4::uuid IS NULL OR screen_id = $4) AND ($5::uuid IS NULL OR media_id = $5)
     AND ($6::uuid[] IS NULL OR screen_id = ANY($6))`;

/** Selects one row per date, per screen and per media item. A single statement has one snapshot, so the three lists agree. */
function formatTotalsSql(formatScopeSql, isFiltered) {
    return isFiltered
        ? `SELECT date, screen_id, media_id, ${SUM_COLUMNS} FROM ${formatFilterSql(formatScopeSql)}
           GROUP BY GROUPING SETS (date, screen_id, media_id)`
        : `SELECT date, NULL AS screen_id, media_id, ${SUM_COLUMNS} FROM ${formatRangeSql(formatScopeSql, 'daily_media_plays')}
           GROUP BY GROUPING SETS (date, media_id)
           UNION ALL SELECT NULL, screen_id, NULL, ${SUM_COLUMNS} FROM ${formatRangeSql(formatScopeSql, 'daily_screen_plays')}
           GROUP BY screen_id`;
}

/** Resolves to the ReportFilter of a request. Throws `not_found` for a `screenId` or `mediaId` that the account never had, or an unknown `groupId`. */
export async function resolveReportFilter(executor, {session: scope, query}) {
    const text = (formatScopeSql) =>
        `SELECT FROM report_subjects WHERE ${formatScopeSql('report_subjects')} AND id = $2 AND collection = $3`;

    for (const [field, collection] of Object.entries(COLLECTION_BY_FILTER_FIELD)) {
        const id = query[field];

        if (id && (await queryInScope(executor, scope, {text, values: [id, collection]})).length === 0) {
            throw createNotFoundError(field, id);
        }
    }

    return {...query, scope, memberIds: query.groupId && (await readMemberIds(executor, scope, query.groupId))};
}

/** @param {ReportFilter} filter */
export async function readReportSummary(executor, {scope, from, to, screenId, mediaId, memberIds}) {
    const isFiltered = isLimitedToGroups(scope) || Boolean(screenId ?? mediaId ?? memberIds);
    const rows = await queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT totals.*, name, is_deleted FROM (${formatTotalsSql(formatScopeSql, isFiltered)}) AS totals
             LEFT JOIN LATERAL (SELECT name, is_deleted FROM report_subjects WHERE id = coalesce(screen_id, media_id) LIMIT 1) AS subject
                 ON true
             ORDER BY plays DESC, name, screen_id, media_id`,
        values: [from, to, ...(isFiltered ? [screenId, mediaId, memberIds] : [])],
    });
    const daysByDate = new Map(listRangeDates(from, to).map((date) => [date, {date, plays: 0, secondsPlayed: 0}]));
    const summary = {topMedia: [], screens: [], totals: {plays: 0, secondsPlayed: 0}};

    for (const row of rows) {
        const {date, name, plays, seconds_played: secondsPlayed, is_deleted: deleted} = row;

        if (row.media_id) {
            summary.topMedia.push({mediaId: row.media_id, name, deleted, plays, secondsPlayed});
        } else if (row.screen_id) {
            summary.screens.push({screenId: row.screen_id, name, deleted, plays, secondsPlayed});
        } else {
            daysByDate.set(date, {date, plays, secondsPlayed});
            summary.totals.plays += plays;
            summary.totals.secondsPlayed += secondsPlayed;
        }
    }

    return {days: [...daysByDate.values()], ...summary};
}

/** Throws `limit_exceeded` when the ReportFilter has more than LIMITS.reportExportRows PlayRecords. */
export async function assertExportSize(executor, {scope, from, to, screenId, mediaId, memberIds}) {
    const excessRows = await queryInScope(executor, scope, {
        text: (formatScopeSql) => `SELECT FROM ${formatFilterSql(formatScopeSql)} OFFSET $7 LIMIT 1`,
        values: [from, to, screenId, mediaId, memberIds, LIMITS.reportExportRows],
    });

    if (excessRows.length > 0) {
        throw createLimitError('reportExportRows');
    }
}

export function getPlayRecordSortKey({date, screenId, mediaId}) {
    return [date, screenId, mediaId];
}

/**
 * Resolves to the first `rowCount` PlayRecords whose sort key is greater than `afterKey`.
 *
 * @param {ReportFilter} filter
 */
export function readPlayRecords(executor, {scope, from, to, screenId, mediaId, memberIds}, {afterKey = [from, NIL_ID, NIL_ID], rowCount}) {
    // The rest of the cursor's date and the later dates are separate index ranges, so a page's cost does not depend on its offset.
    const formatPageSql = (formatScopeSql) =>
        ['date = $7 AND (screen_id, media_id) > ($8, $9)', 'date > $7']
            .map((range) => `(SELECT * FROM ${formatFilterSql(formatScopeSql)} AND ${range} ORDER BY date, screen_id, media_id LIMIT $10)`)
            .join(' UNION ALL ');

    return queryInScope(executor, scope, {
        text: (formatScopeSql) =>
            `SELECT date, screen_id AS "screenId", (SELECT name FROM report_subjects WHERE id = screen_id LIMIT 1) AS "screenName",
                 media_id AS "mediaId", (SELECT name FROM report_subjects WHERE id = media_id AND collection = 'media' LIMIT 1) AS "mediaName",
                 plays, seconds_played AS "secondsPlayed"
             FROM (${formatPageSql(formatScopeSql)} ORDER BY date, screen_id, media_id LIMIT $10) AS page
             ORDER BY date, screen_id, media_id`,
        values: [from, to, screenId, mediaId, memberIds, ...afterKey, rowCount],
    });
}
