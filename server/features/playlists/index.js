import {updatePlaylistsUsingMedia} from './mediaUsage.js';
import {readPlaylists} from './playlistRecords.js';
import {registerPlaylistRoutes} from './routes.js';

export const playlistsFeature = {
    async register(app, context) {
        context.recordSources.set('playlists', {
            isShared: true,
            readRecords: ({ids, ...scope}) => readPlaylists(context.database, scope, ids),
        });
        await registerPlaylistRoutes(app, context);
    },
    reactToChanges: updatePlaylistsUsingMedia,
};
