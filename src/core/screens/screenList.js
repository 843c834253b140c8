import {createNameMatcher} from 'core/sync/recordKeys';

export const SCREEN_FILTERS = ['all', 'online', 'offline'];

/**
 * @param {Screen[]} screens In name order.
 * @returns {{screenIds: string[], counts: object, totalCount: number}} The matches with the offline ones first, the number of matches of
 *     `query` under each filter, and the number of all screens. A pending screen counts only under `all`.
 */
export function filterScreens(screens, {filter, query}) {
    const matchingScreens = screens.filter(createNameMatcher(query));
    const counts = {all: matchingScreens.length, online: 0, offline: 0, pending: 0};
    const offlineIds = [];
    const otherIds = [];

    for (const {id, status} of matchingScreens) {
        counts[status] = (counts[status] ?? 0) + 1;

        if (filter === 'all' || filter === status) {
            (status === 'offline' ? offlineIds : otherIds).push(id);
        }
    }

    return {screenIds: offlineIds.concat(otherIds), counts, totalCount: screens.length};
}
