import {clampValue} from '@vitrina/contract';
import {createLoader} from 'core/sync/loader';

const PAGE_SIZE = 50;
const MAX_REFRESHED_COUNT = 500;

/**
 * The entries that match `query`, a page at a time. They are not cached, because whether one can be undone changes with every write.
 *
 * @param {{screenId?: string, userId?: string}} query
 */
export function createActivityFeed(api, query) {
    let isLoadingMore = false;

    // A refresh covers the loaded entries, so that the list keeps its scroll position.
    const loader = createLoader(
        () => api.listActivity({...query, limit: clampValue(getState().items.length, PAGE_SIZE, MAX_REFRESHED_COUNT)}),
        {items: [], nextCursor: null},
    );
    const getState = loader.state.getValue;

    async function loadMore() {
        const {items, nextCursor: cursor} = getState();

        if (!cursor || isLoadingMore) {
            return;
        }

        isLoadingMore = true;

        const fields = await api.listActivity({...query, limit: PAGE_SIZE, cursor}).then(
            (page) => ({items: [...items, ...page.items], nextCursor: page.nextCursor, error: null}),
            (error) => ({error}),
        );

        isLoadingMore = false;

        // A refresh may have replaced the entries meanwhile.
        if (getState().items === items) {
            loader.state.patchValue(fields);
        }
    }

    return {loader, loadMore};
}
