import {filterVisibleGroupIds, isLimitedToGroups} from '@vitrina/contract';
import {listScreenIdsInScope} from '../../platform/database/scopedQuery.js';

/** Returns the values of `activity_entries.audience` that `user` reads. */
export function listAudiences({groupIds, isOwner}) {
    return groupIds ? ['everyone'] : ['everyone', 'unlimited', ...(isOwner ? ['owners'] : [])];
}

/** Resolves to the ids of a limited user's screens, or to null for a user with all screens. */
export function listVisibleScreenIds(executor, user) {
    return isLimitedToGroups(user) ? listScreenIdsInScope(executor, user) : null;
}

/** Returns the `before` or `after` of a change without the groups that are hidden from `user`. */
export function omitHiddenGroups(values, user) {
    return values?.groupIds ? {...values, groupIds: filterVisibleGroupIds(user, values.groupIds)} : values;
}

/** True for an edit that added or removed a group that is hidden from `user`, who can therefore revert only a part of it. */
export function hasHiddenGroupChange({before, after}, user) {
    const serializeHiddenIds = ({groupIds = []}) =>
        groupIds
            .filter((id) => !user.groupIds.includes(id))
            .sort()
            .join();

    return isLimitedToGroups(user) && Boolean(before && after) && serializeHiddenIds(before) !== serializeHiddenIds(after);
}
