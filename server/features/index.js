import {registerAccountRoutes} from './accounts/routes.js';
import {registerAlertRoutes} from './alerts/routes.js';
import {registerAuthRoutes} from './auth/routes.js';
import {registerDashboardRoutes} from './dashboard/routes.js';
import {registerEventRoutes} from '../platform/events/routes.js';
import {registerFileRoutes} from '../platform/storage/routes.js';
import {foldersFeature} from './folders/index.js';
import {mediaFeature} from './media/index.js';
import {registerPlayerPageRoutes} from './players/pageRoutes.js';
import {registerPlayerRoutes} from './players/routes.js';
import {reactToMediaChanges} from './playlists/mediaUsage.js';
import {registerPlaylistRoutes} from './playlists/routes.js';
import {registerPushRoutes} from './push/routes.js';
import {registerReportRoutes} from './reports/routes.js';
import {registerScreenRoutes} from './screens/routes.js';
import {registerSignupRoutes} from './signup/routes.js';
import {registerSystemRoutes} from './system/routes.js';
import {webPagesFeature} from './webPages/index.js';

/** Fastify plugins. Each receives the server's context as its options. */
export const FEATURES = [
    registerAccountRoutes,
    registerAlertRoutes,
    registerAuthRoutes,
    registerDashboardRoutes,
    registerEventRoutes,
    registerFileRoutes,
    foldersFeature.register,
    mediaFeature.register,
    registerPlayerPageRoutes,
    registerPlayerRoutes,
    registerPlaylistRoutes,
    registerPushRoutes,
    registerReportRoutes,
    registerScreenRoutes,
    registerSignupRoutes,
    registerSystemRoutes,
    webPagesFeature.register,
];

export const REACTIONS = [reactToMediaChanges];
