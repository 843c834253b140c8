import {filterVisibleGroupIds, isLimitedToGroups} from '@vitrina/contract';
import {HttpError} from './httpError.js';

/** Returns `database` as `user` reads it. Writes and events are not limited; the real server's tests cover those rules. */
export function limitDatabase(database, user) {
    if (!isLimitedToGroups(user)) {
        return database;
    }

    const isScreenVisible = (screen) => filterVisibleGroupIds(user, screen.groupIds).length > 0;
    const visibleScreenIds = database.listRecords('screens').flatMap((screen) => (isScreenVisible(screen) ? screen.id : []));
    const predicatesByName = {
        screens: isScreenVisible,
        groups: ({id}) => user.groupIds.includes(id),
        alerts: ({type, screenId}) => type === 'storage_low' || visibleScreenIds.includes(screenId),
    };
    const isVisible = (name, record) => predicatesByName[name]?.(record) ?? true;

    return {
        ...database,
        listRecords: (name) => database.listRecords(name).filter((record) => isVisible(name, record)),
        getRecord(name, id) {
            if (!isVisible(name, database.getRecord(name, id))) {
                throw new HttpError('not_found');
            }

            return database.getRecord(name, id);
        },
    };
}
