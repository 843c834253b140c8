import {getTolerantSchema} from 'core/api/tolerantSchema';
import {COLLECTION_SCHEMAS} from '@vitrina/contract';
import {z} from 'zod';

// In characters of JSON. A longer page is split in half, which leaves its records room to grow.
const MAX_PAGE_LENGTH = 128_000;

const manifestSchema = z.object({pageCount: z.int().min(0), responseCount: z.int().min(0), updatedAt: z.number()});
const bucketSchema = z.object({digest: z.string().nullable(), revisionById: z.record(z.string(), z.number())});
// A LoadedPage. One that 1.0 stored has no buckets, so its page is fetched in full.
const responseSchema = z.object({nextCursor: z.string().nullable(), buckets: z.record(z.string(), bucketSchema).default({})});

/** Skips each invalid record. A page that has only invalid records is damaged. */
function createCachedPageSchema(name) {
    const listSchema = getTolerantSchema(z.array(COLLECTION_SCHEMAS[name]));

    return z.union([z.tuple([]), listSchema.refine((records) => records.length > 0)]);
}

/** Stores a collection as a manifest and small pages. A record stays in its page, so one change rewrites one page. */
export function createCollectionCache({name, cache, getRecord}) {
    const manifestName = `${name}:manifest`;
    const getPageName = (pageIndex) => `${name}:${pageIndex}`;
    const getResponseName = (responseIndex) => `${name}:response:${responseIndex}`;
    const idsByPage = [];
    const pageIndexById = new Map();
    const dirtyIds = new Set();
    let updatedAt = null;
    let savedManifestText = null;
    let responses = [];
    let savedResponses = [];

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
        }

        dirtyIds.clear();

        return [...pageIndexes];
    }

    function createPageEntry(pageIndex, serializedRecords) {
        assignPage(pageIndex, serializedRecords);

        return [getPageName(pageIndex), `[${serializedRecords.map(({text}) => text).join(',')}]`];
    }

    function* serializePage(pageIndex) {
        const serializedRecords = [];
        let targetIndex = pageIndex;
        let pageLength = 0;

        for (const id of idsByPage[pageIndex]) {
            if (!getRecord(id)) {
                pageIndexById.delete(id);
                continue;
            }

            const text = JSON.stringify(getRecord(id));

            serializedRecords.push({id, text});
            pageLength += text.length;

            while (pageLength > MAX_PAGE_LENGTH && serializedRecords.length > 1) {
                const firstHalf = serializedRecords.splice(0, Math.floor(serializedRecords.length / 2));

                pageLength -= firstHalf.reduce((length, record) => length + record.text.length, 0);
                yield createPageEntry(targetIndex, firstHalf);
                targetIndex = idsByPage.length;
            }
        }

        yield createPageEntry(targetIndex, serializedRecords);
    }

    function* serializeResponses(currentResponses) {
        for (let index = 0; index < Math.max(currentResponses.length, savedResponses.length); index += 1) {
            if (currentResponses[index] !== savedResponses[index]) {
                yield [getResponseName(index), JSON.stringify(currentResponses[index]) ?? null];
            }
        }

        savedResponses = currentResponses;
    }

    function* serializeChanges() {
        // A digest is written after its records, so a response that arrives during this flush waits for the next one.
        const currentResponses = responses;

        for (const pageIndex of takeDirtyPageIndexes()) {
            yield* serializePage(pageIndex);
        }

        yield* serializeResponses(currentResponses);

        const manifestText = JSON.stringify({pageCount: idsByPage.length, responseCount: currentResponses.length, updatedAt});

        if (manifestText !== savedManifestText) {
            savedManifestText = manifestText;
            yield [manifestName, manifestText];
        }
    }

    async function readResponses(responseCount) {
        savedResponses = await Promise.all(
            Array.from({length: responseCount}, (_, index) => cache.readEntry(getResponseName(index), responseSchema)),
        );
        responses = savedResponses.filter(Boolean);

        return responses;
    }

    return {
        /** Resolves to `{records, responses, updatedAt}`, or to null when a part is absent or damaged. Yields to the UI between pages. */
        async readCollection() {
            const manifest = await cache.readEntry(manifestName, manifestSchema);
            const pageSchema = createCachedPageSchema(name);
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
            savedManifestText = JSON.stringify(manifest);

            return {records: pages.flat(), responses: await readResponses(manifest.responseCount), updatedAt: manifest.updatedAt};
        },
        markDirty(ids) {
            ids.forEach((id) => dirtyIds.add(id));

            if (updatedAt !== null) {
                cache.scheduleWrite(serializeChanges);
            }
        },
        /** Call it once `getRecord` knows every record. Nothing is written before, since a page would lose the others. */
        markLoaded(loadedAt, loadedResponses = responses) {
            responses = loadedResponses;
            updatedAt = loadedAt;
            cache.scheduleWrite(serializeChanges);
        },
    };
}
