import {activityRoutes} from './activityRoutes';
import {alertRoutes} from './alertRoutes';
import {authRoutes} from './authRoutes';
import {dashboardRoutes} from './dashboardRoutes';
import {mediaRoutes} from './mediaRoutes';
import {peopleRoutes} from './peopleRoutes';
import {playlistRoutes} from './playlistRoutes';
import {reportRoutes} from './reportRoutes';
import {screenRoutes} from './screenRoutes';
import {settingsRoutes} from './settingsRoutes';
import {signRoutes} from './signRoutes';
import {webPageRoutes} from './webPageRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {string} path Its deep link, such as "screens/:screenId". Other params go in the query string, so params are strings.
 * @property {(props: {navigation: object, route: object}) => object} component Passes data and callbacks to a screen.
 * @property {?Permission} [writePermission] Sets WritePermissionContext for the page, but not for its overlays.
 */

/** @type {RouteDefinition[]} */
export const SIGNED_OUT_ROUTES = authRoutes;

/** @type {RouteDefinition[]} The first one is the home route. */
export const SIGNED_IN_ROUTES = [
    ...dashboardRoutes,
    ...alertRoutes,
    ...screenRoutes,
    ...mediaRoutes,
    ...webPageRoutes,
    ...signRoutes,
    ...playlistRoutes,
    ...reportRoutes,
    ...activityRoutes,
    ...settingsRoutes,
    ...peopleRoutes,
];
