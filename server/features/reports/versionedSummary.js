import {queryInScope} from '../../platform/database/scopedQuery.js';
import {readReplacedVersions, readVersionPictures} from './replacedVersions.js';
import {formatFilterSql, readReportSummary} from './reportQueries.js';

const MAX_THUMBNAIL_COUNT = 20;

function queryFilter(executor, {scope, from, to, screenId, mediaId, memberIds}, text) {
    return queryInScope(executor, scope, {text, values: [from, to, screenId, mediaId, memberIds]});
}

/** Resolves to the totals of each version of `filter.mediaId` that has played, newest first. */
function readVersionTotals(executor, filter) {
    return queryFilter(
        executor,
        filter,
        (formatScopeSql) =>
            `WITH later AS (SELECT * FROM ${formatFilterSql(formatScopeSql, 'daily_version_plays')}), days AS (
                 SELECT file_revision, date, sum(plays) AS plays, sum(seconds_played) AS seconds_played FROM (
                     SELECT 0 AS file_revision, date, plays, duration_ms, seconds_played FROM ${formatFilterSql(formatScopeSql)}
                     UNION ALL SELECT 0, date, -plays, -duration_ms, -seconds_played FROM later
                     UNION ALL SELECT file_revision, date, plays, duration_ms, seconds_played FROM later
                 ) AS terms GROUP BY 1, 2 HAVING sum(plays) > 0 OR sum(duration_ms) > 0
             )
             SELECT file_revision AS "fileRevision", min(date) AS "firstDate", max(date) AS "lastDate", sum(plays) AS plays,
                 greatest(sum(seconds_played), 0) AS "secondsPlayed"
             FROM days GROUP BY 1 ORDER BY 1 DESC`,
    );
}

async function readVersions(executor, filter, replacedVersions) {
    const rows = await readVersionTotals(executor, filter);
    const pictures = await readVersionPictures(
        executor,
        filter.mediaId,
        rows.slice(0, MAX_THUMBNAIL_COUNT).map(({fileRevision}) => fileRevision),
    );

    return rows.map((row) => {
        const smallPicture = pictures.get(row.fileRevision)?.smallPicture;

        return {
            ...row,
            replacedAt: replacedVersions.find(({fileRevision}) => fileRevision === row.fileRevision)?.replacedAt.toISOString() ?? null,
            thumbnailUrl: smallPicture ? `data:image/jpeg;base64,${smallPicture.toString('base64')}` : null,
        };
    });
}

async function addReplacedPlays(executor, filter, {topMedia, versionsByMediaId}) {
    const rows = await queryFilter(
        executor,
        filter,
        (formatScopeSql) =>
            `SELECT media_id, json_object_agg(file_revision, plays) AS plays_by_revision FROM (
                 SELECT media_id, file_revision, sum(plays) AS plays FROM ${formatFilterSql(formatScopeSql, 'daily_version_plays')} GROUP BY 1, 2
             ) AS totals GROUP BY 1`,
    );
    const playsByMediaId = new Map(rows.map((row) => [row.media_id, row.plays_by_revision]));

    return topMedia.map((row) => {
        const currentRevision = versionsByMediaId.get(row.mediaId)?.at(-1).nextFileRevision ?? 0;
        const playsByRevision = playsByMediaId.get(row.mediaId) ?? {};
        const replacedPlays =
            currentRevision === 0
                ? Object.values(playsByRevision).reduce((sum, plays) => sum + plays, 0)
                : row.plays - (playsByRevision[currentRevision] ?? 0);

        return replacedPlays > 0 ? {...row, replacedPlays} : row;
    });
}

/**
 * Like readReportSummary, and separates the plays of replaced files. All reads share one snapshot, so their totals agree.
 *
 * @param {import('./reportQueries.js').ReportFilter} filter
 */
export function readVersionedSummary(database, filter) {
    return database.runTransaction(async (transaction) => {
        await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');

        const summary = await readReportSummary(transaction, filter);
        const {topMedia} = summary;
        const versionsByMediaId = await readReplacedVersions(
            transaction,
            topMedia.map(({mediaId}) => mediaId),
        );

        if (versionsByMediaId.size === 0) {
            return summary;
        }

        return {
            ...summary,
            topMedia: await addReplacedPlays(transaction, filter, {topMedia, versionsByMediaId}),
            ...(filter.mediaId && {versions: await readVersions(transaction, filter, versionsByMediaId.get(topMedia[0].mediaId))}),
        };
    });
}
