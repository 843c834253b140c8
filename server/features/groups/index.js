import {updateGroupPlaylists} from './groupPlaylists.js';
import {readGroups} from './groupRecords.js';
import {registerGroupRoutes} from './routes.js';

export const groupsFeature = {
    async register(app, context) {
        context.recordSources.set('groups', {readRecords: ({ids, ...scope}) => readGroups(context.database, scope, ids)});
        registerGroupRoutes(app, context);
    },
    reactToChanges: updateGroupPlaylists,
};
