import {errorResponseSchema} from '@vitrina/contract';
import {parseJson} from 'core/primitives/parseJson';

// For an error response without the API's error body, such as a reverse proxy's.
const FALLBACK_CODE_BY_STATUS = {401: 'unauthorized', 403: 'forbidden', 413: 'body_too_large', 429: 'rate_limited'};

/**
 * The rejection of every API call. `code` is a key of ERROR_STATUSES, or one of the client's own: `timeout`, `network_unavailable`,
 * `invalid_response` and `cancelled`. `status` is null when no response arrived.
 */
export class ApiError extends Error {
    constructor({code, message, status = null, details = {}}) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.status = status;
        this.details = details;
    }
}

/** Returns the ApiError for an HTTP error response. `body` is its text or its parsed JSON. */
export function createResponseError(status, body) {
    const parsedBody = typeof body === 'string' ? parseJson(body, errorResponseSchema) : errorResponseSchema.safeParse(body).data;
    const fallbackCode = FALLBACK_CODE_BY_STATUS[status] ?? (status >= 500 ? 'service_unavailable' : 'invalid_response');

    return new ApiError({status, code: fallbackCode, message: `Request failed with HTTP status ${status}`, ...parsedBody?.error});
}

export function createSessionEndedError() {
    return new ApiError({code: 'unauthorized', status: 401, message: 'Session has ended'});
}

/** True when the server gave no decision on the request, so that a retry can succeed. */
export function isTransientError({code, status}) {
    return !status || status >= 500 || code === 'rate_limited' || code === 'invalid_response';
}
