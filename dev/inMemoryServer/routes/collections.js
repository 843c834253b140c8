import {alertChangesSchema, COLLECTION_SCHEMAS, pageQuerySchema} from '@vitrina/contract';
import {parseInput} from '../httpError.js';
import {limitDatabase} from '../userScope.js';

export function selectPage(items, query) {
    const {limit, cursor = 0} = parseInput(pageQuerySchema, query);
    const endIndex = Number(cursor) + limit;

    return {items: items.slice(Number(cursor), endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null};
}

export function listNewestAlerts(database) {
    return database.listRecords('alerts').sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

function listAlerts(database, {groupId}) {
    const group = groupId && database.getRecord('groups', groupId);
    const isMember = (screenId) => screenId && database.getRecord('screens', screenId).groupIds.includes(group.id);

    return listNewestAlerts(database).filter(({screenId}) => !group || isMember(screenId));
}

/** The reads of every collection, and the writes of alerts. */
export function createCollectionRoutes({database}) {
    const readRoutes = Object.keys(COLLECTION_SCHEMAS).flatMap((name) => [
        [`GET /${name}`, ({query, user}) => selectPage(limitDatabase(database, user).listRecords(name), query)],
        [`GET /${name}/:id`, ({id, user}) => limitDatabase(database, user).getRecord(name, id)],
    ]);

    return {
        ...Object.fromEntries(readRoutes),
        'GET /alerts': ({query, user}) => selectPage(listAlerts(limitDatabase(database, user), query), query),
        'PATCH /alerts/:id': ({id, body}) => database.updateRecord('alerts', id, parseInput(alertChangesSchema, body)),
        'POST /alerts/read-all': () => {
            database.listRecords('alerts').forEach(({id, read}) => read || database.updateRecord('alerts', id, {read: true}));
        },
    };
}
