import {applyScreenChanges, groupChangesSchema, groupRequestSchema, LIMITS} from '@vitrina/contract';
import {buildGroup} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {transformScreens} from './screens.js';

export function createGroupRoutes({database}) {
    return {
        'POST /groups': ({body}) => {
            const {name, screenIds = []} = parseInput(groupRequestSchema, body);
            const group = buildGroup({name});
            const members = new Set(screenIds.map((id) => database.getRecord('screens', id)));

            if (database.listRecords('groups').length >= LIMITS.groupsPerAccount) {
                throw new HttpError('limit_exceeded', {limitName: 'groupsPerAccount', limit: LIMITS.groupsPerAccount});
            }

            transformScreens(database, (screen) => (members.has(screen) ? applyScreenChanges(screen, {addGroupIds: [group.id]}) : screen));

            return database.insertRecord('groups', group);
        },
        'PATCH /groups/:id': ({id, body}) => database.updateRecord('groups', id, parseInput(groupChangesSchema, body)),
        'DELETE /groups/:id': ({id}) => {
            database.deleteRecord('groups', id);
            database.groupAssignments = database.groupAssignments.filter(({groupId}) => groupId !== id);
            transformScreens(database, (screen) => applyScreenChanges(screen, {removeGroupIds: [id]}));

            for (const playlist of database.listRecords('playlists').filter(({groupIds}) => groupIds.includes(id))) {
                database.updateRecord('playlists', playlist.id, {groupIds: playlist.groupIds.filter((groupId) => groupId !== id)});
            }
        },
    };
}
