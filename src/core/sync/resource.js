import isEqual from 'fast-deep-equal/es6';
import {z} from 'zod';
import {createLoader} from 'core/sync/loader';

/**
 * One value from the server, persisted as the cache entry `name`. Its state is a LoadState with `data`, which is null until loaded.
 *
 * @param {object} options
 * @param {string} options.name
 * @param {object} options.schema Validates the cached value.
 * @param {() => Promise<object>} options.fetchValue
 * @param {object} options.cache
 * @param {Function} [options.enqueueWrite] The task queue for `saveChanges`.
 */
export function createResource({name, schema, fetchValue, cache, enqueueWrite}) {
    const loader = createLoader(fetchData, {data: null});
    const optimisticLayers = new Set();
    let confirmed = null;
    let hydration = null;

    const serializeEntry = () => [[name, confirmed && JSON.stringify(confirmed)]];

    function computeVisibleData() {
        const previousData = loader.state.getValue().data;
        const data = confirmed && Object.assign({}, confirmed.data, ...optimisticLayers);

        return isEqual(data, previousData) ? previousData : data;
    }

    function confirmData(data) {
        confirmed = {data, updatedAt: Date.now()};
        cache.scheduleWrite(serializeEntry);
    }

    async function fetchData(isCurrent) {
        const data = await fetchValue();

        if (!isCurrent()) {
            return null;
        }

        confirmData(data);

        return {data: computeVisibleData(), updatedAt: confirmed.updatedAt};
    }

    function hydrateFromCache() {
        hydration ??= cache.readEntry(name, z.object({data: schema, updatedAt: z.number()})).then((cached) => {
            if (cached && !confirmed) {
                confirmed = cached;
                loader.setCached({data: computeVisibleData(), updatedAt: cached.updatedAt});
            }
        });

        return hydration;
    }

    /** Erases the value, also from the cache, and ignores a request in flight. */
    function discardData() {
        confirmed = null;
        hydration = Promise.resolve();
        loader.cancelFetch();
        loader.state.patchValue({isLoading: true, hasData: false, isFromCache: false, error: null, updatedAt: null, data: null});
        cache.scheduleWrite(serializeEntry);
    }

    async function sendChanges(changes, saveValue) {
        const previous = confirmed;
        const data = await saveValue({...confirmed?.data, ...changes});
        const hasOverlappingRead = confirmed !== previous || loader.isFetching();

        if (!(data.revision < confirmed?.data.revision)) {
            confirmData(data);
        }

        // The server may have handled the two requests in either order, so a new read supersedes both.
        if (hasOverlappingRead) {
            loader.refreshData();
        }

        return data;
    }

    /** Shows `changes` at once and passes the whole changed value to `saveValue`, which resolves to the stored one. Rolls back on failure. */
    async function saveChanges(changes, saveValue) {
        const layer = {...changes};

        optimisticLayers.add(layer);
        loader.state.patchValue({data: computeVisibleData()});

        try {
            return await enqueueWrite(() => sendChanges(changes, saveValue), [name]);
        } finally {
            optimisticLayers.delete(layer);
            loader.state.patchValue({data: computeVisibleData()});
        }
    }

    return {loader, hydrateFromCache, saveChanges, discardData};
}
