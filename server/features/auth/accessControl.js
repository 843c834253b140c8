import {assertActionAllowed} from '../../platform/commands/actors.js';
import {ApiError} from '../../platform/http/apiError.js';
import {createPlayerFinder} from './playerTokens.js';
import {findSession} from './sessions.js';
import {getBearerToken} from './tokens.js';

const WRITE_METHODS = new Set(['POST', 'PUT', 'PATCH', 'DELETE']);

function throwUnauthorizedError(tokenName) {
    throw new ApiError('unauthorized', `Authorization must carry a valid ${tokenName}`);
}

/** True for a route that writes on behalf of `request.session`. */
export const isSessionWrite = ({method, config}) => WRITE_METHODS.has(method) && !['public', 'player'].includes(config?.access);

/**
 * Authenticates each request by its route's `config.access`:
 *
 * - `account` (the default): an access token; only an operator may write. Sets `request.session`.
 * - `user`: an access token; the route writes only the caller's own data, so a viewer may too. Sets `request.session`.
 * - `player`: a paired player's token. Sets `request.player`.
 * - `public`: none.
 */
export function registerAccessControl(app, {database, clock}) {
    const findPairedPlayer = createPlayerFinder(database);

    app.decorateRequest('session', null);
    app.decorateRequest('player', null);

    app.addHook('onRequest', async (request) => {
        const {access = 'account', action} = request.routeOptions.config;

        if (access === 'public' || request.is404) {
            return;
        }

        if (access === 'player') {
            request.player = (await findPairedPlayer(getBearerToken(request))) ?? throwUnauthorizedError('playerToken');
            return;
        }

        request.session = (await findSession(database, getBearerToken(request), clock.now())) ?? throwUnauthorizedError('accessToken');

        if (action) {
            assertActionAllowed(request.session, action);
        } else if (access !== 'user' && request.session.role !== 'operator' && WRITE_METHODS.has(request.method)) {
            throw new ApiError('forbidden', "You don't have permission for this.");
        }
    });
}
