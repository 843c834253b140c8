import {COLLECTION_SCHEMAS} from '@vitrina/contract';
import {z} from 'zod';

// In characters of JSON. A page is split above twice this length, so its records have room to grow.
const TARGET_PAGE_LENGTH = 64_000;

const manifestSchema = z.object({pageCount: z.int().min(0), updatedAt: z.number()});

function splitIntoPages(serializedRecords) {
    if (serializedRecords.reduce((length, {text}) => length + text.length, 0) <= 2 * TARGET_PAGE_LENGTH) {
        return [serializedRecords];
    }

    const pages = [];
    let pageLength = Infinity;

    for (const serializedRecord of serializedRecords) {
        if (pageLength + serializedRecord.text.length > TARGET_PAGE_LENGTH) {
            pages.push([]);
            pageLength = 0;
        }

        pages[pages.length - 1].push(serializedRecord);
        pageLength += serializedRecord.text.length;
    }

    return pages;
}

/** Stores a collection as a manifest and small pages. A record stays in its page, so one change rewrites one page. */
export function createCollectionCache({name, cache, getRecord}) {
    const manifestName = `${name}:manifest`;
    const getPageName = (pageIndex) => `${name}:${pageIndex}`;
    const idsByPage = [];
    const pageIndexById = new Map();
    const dirtyIds = new Set();
    let updatedAt = null;
    let savedManifestText = null;

    function assignPage(pageIndex, records) {
        idsByPage[pageIndex] = records.map(({id}) => id);
        records.forEach(({id}) => pageIndexById.set(id, pageIndex));
    }

    /** Adds the new ids to the page that has the fewest, and returns the indexes of the pages to rewrite. */
    function takeDirtyPageIndexes() {
        const smallestIndex = idsByPage.reduce((minIndex, ids, index) => (ids.length < idsByPage[minIndex].length ? index : minIndex), 0);
        const pageIndexes = new Set();

        for (const id of dirtyIds) {
            if (!pageIndexById.has(id)) {
                (idsByPage[smallestIndex] ??= []).push(id);
            }

            pageIndexes.add(pageIndexById.get(id) ?? smallestIndex);
            pageIndexById.delete(id);
        }

        dirtyIds.clear();

        return [...pageIndexes];
    }

    function serializePage(pageIndex) {
        const serializedRecords = idsByPage[pageIndex].filter(getRecord).map((id) => ({id, text: JSON.stringify(getRecord(id))}));

        return splitIntoPages(serializedRecords).map((page, splitIndex) => {
            const targetIndex = splitIndex === 0 ? pageIndex : idsByPage.length;

            assignPage(targetIndex, page);

            return [getPageName(targetIndex), `[${page.map(({text}) => text).join(',')}]`];
        });
    }

    function serializeChanges() {
        const entries = takeDirtyPageIndexes().flatMap(serializePage);
        const manifestText = JSON.stringify({pageCount: idsByPage.length, updatedAt});

        if (manifestText !== savedManifestText) {
            savedManifestText = manifestText;
            entries.push([manifestName, manifestText]);
        }

        return entries;
    }

    return {
        /** Resolves to `{records, updatedAt}`, or to null when a part is absent or damaged. Yields to the UI between pages. */
        async readCollection() {
            const manifest = await cache.readEntry(manifestName, manifestSchema);
            const pageSchema = z.array(COLLECTION_SCHEMAS[name]);
            const pages = [];
            let isComplete = manifest !== undefined;

            while (isComplete && pages.length < manifest.pageCount) {
                const page = await cache.readEntry(getPageName(pages.length), pageSchema);

                isComplete = page !== undefined;
                pages.push(page);
            }

            if (!isComplete) {
                cache.removeEntries(`${name}:`);

                return null;
            }

            pages.forEach((page, pageIndex) => assignPage(pageIndex, page));
            updatedAt = manifest.updatedAt;

            return {records: pages.flat(), updatedAt};
        },
        markDirty(ids) {
            ids.forEach((id) => dirtyIds.add(id));

            // A collection that was never loaded in full is not stored.
            if (updatedAt !== null) {
                cache.scheduleWrite(serializeChanges);
            }
        },
        markLoaded(loadedAt) {
            updatedAt = loadedAt;
            cache.scheduleWrite(serializeChanges);
        },
    };
}
