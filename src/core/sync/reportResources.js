import {MS_PER_MINUTE, reportSummarySchema, uptimeReportSchema} from '@vitrina/contract';
import {z} from 'zod';
import {DEFAULT_RANGE_SELECTION, resolveRange} from 'core/reports/reportRange';
import {createResource} from 'core/sync/resource';

const RETAINED_REPORT_COUNT = 6;
const INDEX_ENTRY_NAME = 'reportIndex';
const DEFAULT_ENTRY_NAME = 'defaultReport';
const MIN_PREFETCH_INTERVAL_MS = 15 * MS_PER_MINUTE;
// A report has a row for each screen and media item. A larger one is prefetched once per launch.
const MAX_REPEATED_PREFETCH_ROWS = 1_000;

const getEntryName = ({from, to, screenId, mediaId, groupId, isUptime}) =>
    [isUptime ? 'uptime' : 'report', from, to, screenId, mediaId].concat(groupId ?? []).join(':');

/**
 * One resource per report query, of plays or, with `isUptime`, of uptime.
 *
 * The most recently opened ones are retained, in memory and in the cache. The default report is always
 * retained, under a name without dates so that it also opens offline on a later date. Its data can therefore be of an earlier range.
 */
export function createReportResources({api, cache, screens}) {
    const getDefaultQuery = () => resolveRange(DEFAULT_RANGE_SELECTION, Date.now(), screens.recordSet.getRecords());
    const reportByName = new Map();
    const defaultReport = createReport(DEFAULT_ENTRY_NAME, reportSummarySchema, () => api.getReportSummary(getDefaultQuery()));
    let recentNames = null;

    async function markRecent(name) {
        const storedNames = recentNames ?? (await cache.readEntry(INDEX_ENTRY_NAME, z.array(z.string())));
        const names = [...new Set([name, ...(recentNames ?? storedNames ?? [])])];
        const evictedNames = names.slice(RETAINED_REPORT_COUNT).filter((other) => !reportByName.get(other)?.isWatched());

        recentNames = names.filter((other) => !evictedNames.includes(other));

        for (const evictedName of evictedNames) {
            reportByName.get(evictedName)?.loader.cancelFetch();
            reportByName.delete(evictedName);
        }

        cache.scheduleWrite(() => [[INDEX_ENTRY_NAME, JSON.stringify(recentNames)], ...evictedNames.map((other) => [other, null])]);
    }

    function createReport(name, schema, fetchValue) {
        const resource = createResource({name, schema, fetchValue, cache});
        let watcherCount = 0;

        return {
            loader: resource.loader,
            // The server sends no event for new plays.
            isAlwaysPolled: true,
            discardData: resource.discardData,
            isWatched: () => watcherCount > 0,
            /** Loads the report, and includes it in each refetch until the returned function is called. */
            watchReport() {
                watcherCount += 1;
                resource.hydrateFromCache().then(resource.loader.invalidateData);

                if (name !== DEFAULT_ENTRY_NAME) {
                    markRecent(name);
                }

                return () => {
                    watcherCount -= 1;
                };
            },
        };
    }

    return {
        getReport(query) {
            const name = getEntryName(query);

            if (name === getEntryName(getDefaultQuery())) {
                return defaultReport;
            }

            if (!reportByName.has(name)) {
                const {isUptime, ...requestQuery} = query;

                reportByName.set(
                    name,
                    isUptime
                        ? createReport(name, uptimeReportSchema, () => api.getUptimeReport(requestQuery))
                        : createReport(name, reportSummarySchema, () => api.getReportSummary(requestQuery)),
                );
            }

            return reportByName.get(name);
        },
        prefetchDefaultReport() {
            const {data, updatedAt} = defaultReport.loader.state.getValue();
            const isLarge = data && data.screens.length + data.topMedia.length > MAX_REPEATED_PREFETCH_ROWS;

            if (!isLarge && !defaultReport.loader.isFetching() && Math.abs(Date.now() - updatedAt) >= MIN_PREFETCH_INTERVAL_MS) {
                defaultReport.loader.invalidateData();
            }
        },
        /** Erases every report, and fetches the watched ones again. */
        async discardReports() {
            for (const report of [defaultReport, ...reportByName.values()]) {
                report.discardData();

                if (report.isWatched()) {
                    report.loader.invalidateData();
                }
            }

            const storedNames = recentNames ?? (await cache.readEntry(INDEX_ENTRY_NAME, z.array(z.string()))) ?? [];

            cache.scheduleWrite(() => storedNames.filter((name) => !reportByName.has(name)).map((name) => [name, null]));
        },

        listWatchedReports: () => [defaultReport, ...reportByName.values()].filter((report) => report.isWatched()),
    };
}
