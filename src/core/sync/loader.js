import {createObservable} from 'core/primitives/observable';

/**
 * @typedef {object} LoadState
 * @property {boolean} isLoading True while there is neither data nor an error.
 * @property {boolean} hasData
 * @property {boolean} isFromCache True while the data is the persisted copy.
 * @property {?ApiError} error Of the latest request. Earlier data stays available.
 * @property {?number} updatedAt When the data was fetched, in epoch milliseconds.
 */

/**
 * Runs the requests of one collection or resource and holds its LoadState.
 *
 * @param {(isCurrent: () => boolean) => Promise<?object>} fetchData Resolves to further fields of the state. It must discard its
 *     response when `isCurrent()` is false, which means that a later request superseded it.
 * @param {object} initialFields
 */
export function createLoader(fetchData, initialFields) {
    const state = createObservable({isLoading: true, hasData: false, isFromCache: false, error: null, updatedAt: null, ...initialFields});
    let currentRun = null;
    let isRerunQueued = false;

    function setLoaded(fields) {
        state.patchValue({isLoading: false, hasData: true, ...fields});
    }

    async function runFetch() {
        const run = {};
        const isCurrent = () => currentRun === run;

        currentRun = run;
        isRerunQueued = false;

        const [{status, value, reason}] = await Promise.allSettled([fetchData(isCurrent)]);

        if (!isCurrent()) {
            return null;
        }

        currentRun = null;

        if (status === 'fulfilled') {
            setLoaded({isFromCache: false, error: null, ...value});
        } else {
            state.patchValue({isLoading: false, error: reason});
        }

        if (isRerunQueued) {
            runFetch();
        }

        return reason ?? null;
    }

    return {
        state,
        isFetching: () => currentRun !== null,
        /** Fetches now, superseding a request in flight. Never rejects: resolves to the ApiError, or to null. */
        refreshData() {
            if (!state.getValue().hasData) {
                state.patchValue({isLoading: true, error: null});
            }

            return runFetch();
        },
        /** Fetches now, or once more after the request in flight. */
        invalidateData() {
            if (currentRun) {
                isRerunQueued = true;
            } else {
                runFetch();
            }
        },
        cancelFetch() {
            currentRun = null;
            isRerunQueued = false;
        },
        setCached: (fields) => setLoaded({isFromCache: true, ...fields}),
    };
}
