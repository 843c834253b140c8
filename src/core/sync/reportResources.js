import {reportSummarySchema} from '@vitrina/contract';
import {z} from 'zod';
import {createResource} from 'core/sync/resource';

const RETAINED_REPORT_COUNT = 6;
const INDEX_ENTRY_NAME = 'reportIndex';

const getEntryName = ({from, to, screenId, mediaId}) => ['report', from, to, screenId, mediaId].join(':');

/** One resource per report query. The most recently opened ones are retained, in memory and in the cache. */
export function createReportResources({api, cache}) {
    const reportByName = new Map();
    let recentNames = null;

    async function markRecent(name) {
        const storedNames = recentNames ?? (await cache.readEntry(INDEX_ENTRY_NAME, z.array(z.string())));
        const names = [...new Set([name, ...(recentNames ?? storedNames ?? [])])];
        const evictedNames = names.slice(RETAINED_REPORT_COUNT).filter((other) => !reportByName.get(other)?.isWatched());

        recentNames = names.filter((other) => !evictedNames.includes(other));

        for (const evictedName of evictedNames) {
            reportByName.get(evictedName)?.cancelFetch();
            reportByName.delete(evictedName);
        }

        cache.scheduleWrite(() => [[INDEX_ENTRY_NAME, JSON.stringify(recentNames)], ...evictedNames.map((other) => [other, null])]);
    }

    function createReport(name, query) {
        const resource = createResource({name, schema: reportSummarySchema, fetchValue: () => api.getReportSummary(query), cache});
        let watcherCount = 0;

        return {
            ...resource,
            isWatched: () => watcherCount > 0,
            /** Loads the report, and includes it in each refetch until the returned function is called. */
            watchReport() {
                watcherCount += 1;
                resource.hydrate().then(resource.invalidate);
                markRecent(name);

                return () => {
                    watcherCount -= 1;
                };
            },
        };
    }

    return {
        getReport(query) {
            const name = getEntryName(query);

            if (!reportByName.has(name)) {
                reportByName.set(name, createReport(name, query));
            }

            return reportByName.get(name);
        },
        listWatchedReports: () => [...reportByName.values()].filter((report) => report.isWatched()),
    };
}
