import {readFolders} from './folders.js';
import {registerFolderRoutes} from './routes.js';

export {assertFolderExists} from './folders.js';

export const foldersFeature = {
    async register(app, context) {
        context.recordSources.set('folders', {isShared: true, readRecords: (scope) => readFolders(context.database, scope, scope.ids)});
        registerFolderRoutes(app, context);
    },
};
