import {accountsFeature} from './accounts/index.js';
import {activityFeature} from './activity/index.js';
import {alertMailFeature} from './alertMail/index.js';
import {alertsFeature} from './alerts/index.js';
import {authFeature} from './auth/index.js';
import {dashboardFeature} from './dashboard/index.js';
import {deletionFeature} from './deletion/index.js';
import {emailAddressesFeature} from './emailAddresses/index.js';
import {foldersFeature} from './folders/index.js';
import {groupsFeature} from './groups/index.js';
import {mediaFeature} from './media/index.js';
import {playersFeature} from './players/index.js';
import {playlistsFeature} from './playlists/index.js';
import {pushFeature} from './push/index.js';
import {recoveryFeature} from './recovery/index.js';
import {renditionsFeature} from './renditions/index.js';
import {reportsFeature} from './reports/index.js';
import {screensFeature} from './screens/index.js';
import {signsFeature} from './signs/index.js';
import {signupFeature} from './signup/index.js';
import {systemFeature} from './system/index.js';
import {uptimeFeature} from './uptime/index.js';
import {usersFeature} from './users/index.js';
import {webPagesFeature} from './webPages/index.js';

/**
 * @typedef {object} Feature
 * @property {(app: import('fastify').FastifyInstance, context: object) => Promise<void>} register A Fastify plugin that adds the feature's
 *     routes, jobs and periodic tasks.
 * @property {(command: import('../platform/commands/runCommand.js').Command) => Promise<void>} [reactToChanges] Runs in the transaction of
 *     every command, after the lower features' reactions.
 */

/**
 * From the lowest to the highest, as in SERVER_FEATURES of .eslintrc.js. A feature imports, and reacts to, only those before it.
 *
 * @type {Feature[]}
 */
export const FEATURES = [
    authFeature,
    accountsFeature,
    emailAddressesFeature,
    foldersFeature,
    mediaFeature,
    screensFeature,
    playlistsFeature,
    groupsFeature,
    usersFeature,
    recoveryFeature,
    webPagesFeature,
    renditionsFeature,
    signsFeature,
    playersFeature,
    activityFeature,
    reportsFeature,
    uptimeFeature,
    alertsFeature,
    pushFeature,
    alertMailFeature,
    dashboardFeature,
    signupFeature,
    deletionFeature,
    systemFeature,
];

export const REACTIONS = FEATURES.flatMap(({reactToChanges}) => reactToChanges ?? []);
