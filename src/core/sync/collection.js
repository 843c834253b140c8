import {LIMITS} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {createCollectionCache} from 'core/cache/collectionCache';
import {deduplicateCalls} from 'core/primitives/tasks';
import {applyPageDelta, listIntactBuckets, listPageIds} from 'core/sync/loadedPage';
import {createLoader} from 'core/sync/loader';
import {getNameSortKey} from 'core/sync/recordKeys';
import {createRecordSet} from 'core/sync/recordSet';

const DEFAULT_OPTIONS = {getSortKey: getNameSortKey, pageSize: LIMITS.maxPageSize, initialPageLimit: Infinity, canBeRenamed: true};
const OPTIONS_BY_NAME = {
    alerts: {getSortKey: (alert) => -Date.parse(alert.createdAt), pageSize: LIMITS.defaultPageSize, initialPageLimit: 1},
    media: {...DEFAULT_OPTIONS, getSortKey: (media) => -Date.parse(media.uploadedAt)},
};
const HYDRATION_CHUNK_SIZE = 2_000;
const MAX_VERIFIED_RECORD_COUNT = 20;
const FILTERED_PAGE_LIMIT = 25;

const hasNextPage = (pages) => Boolean(pages.at(-1)?.nextCursor);

/** Connects the records of the collection `name` to the API and to the persisted cache. */
export function createCollection({name, api, cache}) {
    const {getSortKey, pageSize, initialPageLimit, canBeRenamed} = OPTIONS_BY_NAME[name] ?? DEFAULT_OPTIONS;
    const recordSet = createRecordSet(getSortKey);
    const collectionCache = createCollectionCache({name, cache, getRecord: recordSet.getConfirmedRecord});
    const loader = createLoader(fetchLists, {hasMore: false, isFilterComplete: false});
    const mainList = {query: {}, pageLimit: initialPageLimit, pages: []};
    let filteredList = null;
    let hydration = null;

    recordSet.subscribeToConfirmedChanges(({changes, source}) => {
        if (source !== 'cache') {
            collectionCache.markDirty(changes.map(({id}) => id));
        }
    });

    async function loadCachedRecords() {
        const cached = await collectionCache.readCollection();

        // Records that the dashboard's entry supplied may be absent from the pages.
        collectionCache.markDirty(recordSet.getIds());

        if (!cached) {
            return;
        }

        for (let startIndex = 0; startIndex < cached.records.length; startIndex += HYDRATION_CHUNK_SIZE) {
            if (startIndex > 0) {
                await new Promise((resolve) => setTimeout(resolve));
            }

            recordSet.mergeCached(cached.records.slice(startIndex, startIndex + HYDRATION_CHUNK_SIZE));
            // The index is updated per chunk, so that the first render does not sort all records at once.
            recordSet.updateIndex();
        }

        // Removes from the cache the records that were deleted during `readCollection`.
        collectionCache.markDirty(cached.records.map(({id}) => id).filter((id) => !recordSet.getConfirmedRecord(id)));
        collectionCache.markLoaded(cached.updatedAt);
        mainList.pages = cached.responses;
        loader.setCached({updatedAt: cached.updatedAt, hasMore: hasNextPage(cached.responses)});
    }

    const hydrateFromCache = () => (hydration ??= loadCachedRecords());

    async function fetchPage(query, loadedPage) {
        const knownBuckets = listIntactBuckets(loadedPage, recordSet.getConfirmedRecord);
        const knownDigests = knownBuckets.map(([bucketKey, {digest}]) => [bucketKey, digest]);
        const requestTime = recordSet.beginRead();
        const delta = await api.listRecords(name, {...query, limit: pageSize, knownDigests});
        const page = applyPageDelta(knownBuckets, delta);

        recordSet.mergeRead(delta.items, requestTime);
        recordSet.updateIndex();

        // An equal page keeps its identity, so that the cache does not write it again.
        return isEqual(page, loadedPage) ? loadedPage : page;
    }

    async function removeUnlistedRecords(pages, requestTime) {
        const unlistedIds = recordSet.findUnlistedIds(new Set(pages.flatMap(listPageIds)), requestTime);

        // A record that is renamed between two pages can be absent from both.
        if (canBeRenamed && pages.length > 1 && unlistedIds.length <= MAX_VERIFIED_RECORD_COUNT) {
            await Promise.all(unlistedIds.map((id) => refreshRecord(id)));
        } else {
            recordSet.removeRecords(unlistedIds);
        }
    }

    /** Resolves to the LoadedPages of `list`, which are incomplete once `isCurrent()` is false. */
    async function fetchPages({query, pageLimit, pages: loadedPages}, isCurrent) {
        const pages = [];

        while (isCurrent() && pages.length < pageLimit && (pages.length === 0 || hasNextPage(pages))) {
            // Pages are matched by index: one insertion changes every later cursor, but only two records of each later page.
            pages.push(await fetchPage({...query, cursor: pages.at(-1)?.nextCursor}, loadedPages[pages.length]));
        }

        return pages;
    }

    async function fetchLists(isCurrent) {
        // The cached records must be present before the list can remove those that were deleted.
        await hydrateFromCache();

        const requestTime = recordSet.beginRead();
        const pages = await fetchPages(mainList, isCurrent);
        const filteredPages = filteredList && hasNextPage(pages) ? await fetchPages(filteredList, isCurrent) : [];

        if (!isCurrent()) {
            return null;
        }

        const updatedAt = Date.now();
        const isFilterComplete = filteredPages.length > 0 && !hasNextPage(filteredPages);

        mainList.pages = pages;
        filteredList &&= {...filteredList, pages: filteredPages};
        await removeUnlistedRecords([...pages, ...filteredPages], requestTime);
        collectionCache.markLoaded(updatedAt, pages);

        return {updatedAt, hasMore: hasNextPage(pages), isFilterComplete};
    }

    /** Fetches one record, and removes it when the server no longer has it. Never rejects. */
    const refreshRecord = deduplicateCalls(async (id) => {
        const requestTime = recordSet.beginRead();

        try {
            recordSet.mergeRead([await api.getRecord(name, id)], requestTime);
        } catch (error) {
            if (error.code === 'not_found') {
                recordSet.removeRecords([id]);
            }
        }
    });

    /** Also loads up to FILTERED_PAGE_LIMIT pages of the records that match `query`, however old they are. Null drops them. */
    function setFilter(query) {
        filteredList = query && {query, pageLimit: FILTERED_PAGE_LIMIT, pages: []};
        loader.state.patchValue({isFilterComplete: false});

        return loader.refreshData();
    }

    /** Extends the filtered list, or else the main one, by a page. */
    const loadMore = deduplicateCalls(async () => {
        const list = filteredList ?? mainList;
        const {hasMore, isFilterComplete} = loader.state.getValue();

        if (!hasMore || isFilterComplete) {
            return null;
        }

        list.pageLimit = Math.max(list.pageLimit, list.pages.length + 1);

        return loader.refreshData();
    });

    return {recordSet, loader, hydrateFromCache, refreshRecord, setFilter, loadMore};
}
