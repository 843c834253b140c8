import {filterByGroup} from 'core/groups/membership';
import {createNameMatcher} from 'core/sync/recordKeys';

export const SCREEN_FILTERS = ['all', 'online', 'offline'];

/**
 * @param {Screen[]} screens In name order.
 * @returns {{screenIds: string[], counts: object, totalCount: number}} The matches with the failing and then the offline ones first, the
 *     number of matches of `query` and `groupId` under each filter, and the number of all screens. A pending screen counts only under `all`.
 */
export function filterScreens(screens, {filter, query, groupId}) {
    const matchingScreens = filterByGroup(screens, groupId).filter(createNameMatcher(query));
    const counts = {all: matchingScreens.length, online: 0, offline: 0, pending: 0};
    const failingIds = [];
    const offlineIds = [];
    const otherIds = [];

    for (const {id, status, playback} of matchingScreens) {
        counts[status] = (counts[status] ?? 0) + 1;

        if (filter === 'all' || filter === status) {
            const onlineIds = playback?.state === 'failing' ? failingIds : otherIds;

            (status === 'offline' ? offlineIds : onlineIds).push(id);
        }
    }

    return {screenIds: failingIds.concat(offlineIds, otherIds), counts, totalCount: screens.length};
}
