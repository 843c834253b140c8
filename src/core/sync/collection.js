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

/** Connects the records of the collection `name` to the API and to the persisted cache. */
export function createCollection({name, api, cache}) {
    const {getSortKey, pageSize, initialPageLimit, canBeRenamed} = OPTIONS_BY_NAME[name] ?? DEFAULT_OPTIONS;
    const recordSet = createRecordSet(getSortKey);
    const collectionCache = createCollectionCache({name, cache, getRecord: recordSet.getConfirmedRecord});
    const loader = createLoader(fetchPages, {hasMore: false});
    let pageLimit = initialPageLimit;
    let loadedPages = [];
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
        loadedPages = cached.responses;
        loader.setCached({updatedAt: cached.updatedAt, hasMore: Boolean(cached.responses.at(-1)?.nextCursor)});
    }

    const hydrateFromCache = () => (hydration ??= loadCachedRecords());

    async function fetchPage(cursor, loadedPage) {
        const knownBuckets = listIntactBuckets(loadedPage, recordSet.getConfirmedRecord);
        const knownDigests = knownBuckets.map(([bucketKey, {digest}]) => [bucketKey, digest]);
        const requestTime = recordSet.beginRead();
        const delta = await api.listRecords(name, {limit: pageSize, cursor, knownDigests});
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

    async function fetchPages(isCurrent) {
        // The cached records must be present before the list can remove those that were deleted.
        await hydrateFromCache();

        const requestTime = recordSet.beginRead();
        const pages = [];
        let cursor = null;

        while (isCurrent()) {
            // Pages are matched by index: one insertion changes every later cursor, but only two records of each later page.
            const page = await fetchPage(cursor, loadedPages[pages.length]);

            pages.push(page);
            cursor = page.nextCursor;

            if (cursor === null || pages.length >= pageLimit) {
                break;
            }
        }

        if (!isCurrent()) {
            return null;
        }

        const updatedAt = Date.now();

        loadedPages = pages;
        await removeUnlistedRecords(pages, requestTime);
        collectionCache.markLoaded(updatedAt, pages);

        return {updatedAt, hasMore: cursor !== null};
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

    /** Extends the list to `pageCount` pages, if the server has more. */
    const loadPages = deduplicateCalls(async (pageCount) => {
        if (!loader.state.getValue().hasMore || pageCount <= loadedPages.length) {
            return null;
        }

        pageLimit = Math.max(pageLimit, pageCount);

        return loader.refreshData();
    });

    return {recordSet, loader, hydrateFromCache, refreshRecord, loadPages, loadMore: () => loadPages(loadedPages.length + 1)};
}
