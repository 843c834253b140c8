import {createHash} from 'node:crypto';
import {createPageDelta, getDenialReason, getScreenChangesAction, KNOWN_DIGESTS_HEADER} from '@vitrina/contract';
import {createActivityLog} from './activityLog.js';
import {HttpError, HttpResponse} from './httpError.js';
import {ACTION_BY_ROUTE} from './routeActions.js';
import {createActivityRoutes} from './routes/activity.js';
import {createAuthRoutes} from './routes/auth.js';
import {createCollectionRoutes} from './routes/collections.js';
import {createGroupRoutes} from './routes/groups.js';
import {createMediaRoutes} from './routes/media.js';
import {createPlaylistRoutes} from './routes/playlists.js';
import {createProfileRoutes} from './routes/profile.js';
import {createReportRoutes} from './routes/reports.js';
import {createScreenRoutes} from './routes/screens.js';
import {createSignRoutes} from './routes/signs.js';
import {createUptimeRoutes} from './routes/uptime.js';
import {createUserRoutes} from './routes/users.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const PUBLIC_PATH_PATTERN = /^\/(auth|health|server-info)/;
const CREATE_ROUTES = ['POST /screens/pair', 'POST /playlists', 'POST /groups', 'POST /folders', 'POST /media', 'POST /invitations'];

const hashText = (text) => createHash('sha1').update(text).digest('base64url');

/** Returns a request's route, such as "PATCH /screens/:id". */
export const getRoute = ({method, path}) => `${method} ${path.replace(ID_PATTERN, ':id')}`;

/**
 * Returns `handleRequest({method, path, query, headers, body, file})`, which returns `{status, headers, body}`. Header names are in lower
 * case. `file` is an upload's `{name, type, sizeBytes}`, and `body` then holds its multipart fields.
 */
export function createRouter(context) {
    const activityLog = createActivityLog(context.database);
    const deletionByRefreshToken = new Map();
    const routeFactories = [
        createActivityRoutes,
        createAuthRoutes,
        createProfileRoutes,
        createCollectionRoutes,
        createScreenRoutes,
        createPlaylistRoutes,
        createGroupRoutes,
        createMediaRoutes,
        createSignRoutes,
        createReportRoutes,
        createUptimeRoutes,
        createUserRoutes,
    ];
    const handlers = Object.assign(
        {'GET /health': () => ({status: 'ok'})},
        ...routeFactories.map((createRoutes) => createRoutes({...context, activityLog, deletionByRefreshToken})),
    );
    const createdRecordByKey = new Map();

    function dispatchRequest({query = {}, headers = {}, ...request}, session) {
        const {path} = request;
        const route = getRoute(request);

        if (!handlers[route]) {
            throw new HttpError('not_found');
        }

        if (!session && !PUBLIC_PATH_PATTERN.test(path)) {
            throw new HttpError('unauthorized');
        }

        const action = route.startsWith('PATCH /screens')
            ? getScreenChangesAction(request.body?.changes ?? request.body ?? {})
            : ACTION_BY_ROUTE[route];
        const reason = action && getDenialReason(session.user, action);

        if (reason) {
            throw new HttpError('forbidden', {reason});
        }

        if (Number(headers['write-epoch']) < session?.writeEpoch) {
            throw new HttpError('write_epoch_stale', {currentEpoch: session.writeEpoch});
        }

        const callHandler = (recordChange) =>
            handlers[route]({...request, query, headers, session, recordChange, user: session?.user, id: path.match(ID_PATTERN)?.[0]});
        const author = {id: headers['activity-id'], action: ACTION_BY_ROUTE[route], user: session?.user};
        const runHandler = () => (author.action ? activityLog.runLoggedWrite(author, callHandler) : callHandler());

        if (CREATE_ROUTES.includes(route)) {
            const key = headers['idempotency-key'] ?? Symbol();

            createdRecordByKey.set(key, createdRecordByKey.get(key) ?? runHandler());

            return {status: 201, headers: {}, body: createdRecordByKey.get(key)};
        }

        const body = runHandler();

        if (body instanceof HttpResponse) {
            return body;
        }

        if (body === undefined) {
            return {status: 204, headers: {}};
        }

        if (headers[KNOWN_DIGESTS_HEADER]) {
            return {status: 200, headers: {}, body: createPageDelta(body, headers[KNOWN_DIGESTS_HEADER], hashText)};
        }

        const etag = `"${hashText(JSON.stringify(body))}"`;

        return headers['if-none-match'] === etag ? {status: 304, headers: {etag}} : {status: 200, headers: {etag}, body};
    }

    return function handleRequest(request) {
        const {authorization, 'write-epoch': writeEpoch} = request.headers ?? {};
        const session = context.findSession(authorization?.replace('Bearer ', ''));

        try {
            const response = dispatchRequest(request, session);

            if (session && writeEpoch) {
                session.writeEpoch = Number(writeEpoch);
            }

            return response;
        } catch (error) {
            if (error instanceof HttpError) {
                return error.response;
            }

            throw error;
        }
    };
}
