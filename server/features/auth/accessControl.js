import {idSchema, ROLES_BY_ACTION} from '@vitrina/contract';
import {z} from 'zod';
import {assertActionAllowed} from '../../platform/commands/actors.js';
import {writeEpochSchema} from '../../platform/commands/writeEpoch.js';
import {ApiError} from '../../platform/http/apiError.js';
import {getBearerToken, hashToken} from '../../platform/http/tokens.js';
import {createPlayerFinder} from './playerTokens.js';
import {findSession} from './sessions.js';

const WRITE_METHODS = new Set(['POST', 'PUT', 'PATCH', 'DELETE']);
const WRITE_HEADERS = {
    'write-epoch': writeEpochSchema,
    'activity-id': idSchema.optional().describe('The id of the activity entry. Consecutive writes with one id form one entry.'),
};

function throwUnauthorizedError(tokenName) {
    throw new ApiError('unauthorized', `Authorization must carry a valid ${tokenName}`);
}

function prepareSessionWrite(route) {
    const {method, url, config, schema} = route;

    if (!ROLES_BY_ACTION[config?.action]) {
        throw new Error(`config.action of ${method} ${url} must be a key of ROLES_BY_ACTION, got ${config?.action}`);
    }

    route.schema = {...schema, headers: (schema.headers ?? z.looseObject({})).extend(WRITE_HEADERS)};
}

/**
 * Authenticates each request by its route's `config.access`:
 *
 * - absent: an access token. Sets `request.session`. A write names its `config.action`, which is authorized before the body is read.
 * - `player`: a paired player's token. Sets `request.player`.
 * - `public`: none.
 */
export function registerAccessControl(app, {database, clock}) {
    const findPairedPlayer = createPlayerFinder(database);

    app.decorateRequest('session', null);
    app.decorateRequest('player', null);

    app.addHook('onRoute', (route) => {
        if (WRITE_METHODS.has(route.method) && !['public', 'player'].includes(route.config?.access)) {
            prepareSessionWrite(route);
        }
    });

    app.addHook('onRequest', async (request) => {
        const {access, action} = request.routeOptions.config;

        if (access === 'public' || request.is404) {
            return;
        }

        if (access === 'player') {
            request.player = (await findPairedPlayer(hashToken(getBearerToken(request)))) ?? throwUnauthorizedError('playerToken');
            return;
        }

        request.session = (await findSession(database, getBearerToken(request), clock.now())) ?? throwUnauthorizedError('accessToken');

        if (action) {
            assertActionAllowed(request.session, action);
        }
    });
}
