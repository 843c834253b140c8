import {registerAccountRoutes} from './accounts/routes.js';
import {registerAuthRoutes} from './auth/routes.js';
import {registerEventRoutes} from './events/routes.js';
import {registerFileRoutes} from './files/routes.js';
import {registerPlayerPageRoutes} from './players/pageRoutes.js';
import {registerPlayerRoutes} from './players/routes.js';
import {registerPlaylistRoutes} from './playlists/routes.js';
import {registerScreenRoutes} from './screens/routes.js';
import {registerSystemRoutes} from './system/routes.js';

/** Fastify plugins. Each receives the server's context as its options. */
export const FEATURES = [
    registerAccountRoutes,
    registerAuthRoutes,
    registerEventRoutes,
    registerFileRoutes,
    registerPlayerPageRoutes,
    registerPlayerRoutes,
    registerPlaylistRoutes,
    registerScreenRoutes,
    registerSystemRoutes,
];
