import {serverInfoSchema} from '@vitrina/contract';
import {ApiError} from 'core/api/ApiError';
import {parseServerAddress} from 'core/servers/serverAddress';

export const SERVER_ERROR_CODES = [
    'server_address_invalid',
    'server_not_https',
    'server_unreachable',
    'server_tls_failed',
    'server_unavailable',
    'server_not_vitrina',
];

const createServerError = (code) => new ApiError({code, message: `Server verification failed with code ${code}`});

function classifyFailure({code, status, details}) {
    if (!status) {
        return details.isTlsFailure ? 'server_tls_failed' : 'server_unreachable';
    }

    return status >= 500 || code === 'rate_limited' ? 'server_unavailable' : 'server_not_vitrina';
}

function requireOrigin(address, {isCleartextAllowed}) {
    const origin = parseServerAddress(address);

    if (!origin) {
        throw createServerError('server_address_invalid');
    }

    if (origin.startsWith('http:') && !isCleartextAllowed) {
        throw createServerError('server_not_https');
    }

    return origin;
}

/**
 * Requests `/server-info` from the typed `address`, without credentials. Rejects with an ApiError of SERVER_ERROR_CODES.
 *
 * @param {string} address
 * @param {Adapters} adapters
 * @returns {Promise<{apiUrl: string, serverInfo: object}>} `apiUrl` is the origin after redirects, which would turn each POST into a GET.
 */
export async function verifyServer(address, adapters) {
    const baseUrl = requireOrigin(address, adapters);
    const {body, url} = await adapters
        .createHttpClient({baseUrl})
        .sendRequest({method: 'GET', path: '/server-info', isAnonymous: true})
        .catch((error) => Promise.reject(createServerError(classifyFailure(error))));
    const serverInfo = serverInfoSchema.safeParse(body).data;

    if (!serverInfo) {
        throw createServerError('server_not_vitrina');
    }

    return {apiUrl: requireOrigin(url || baseUrl, adapters), serverInfo};
}
