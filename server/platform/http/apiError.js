import {ERROR_STATUSES, LIMITS} from '@vitrina/contract';

/** An error whose `code`, `message` and `details` are sent to the client. `code` is a key of ERROR_STATUSES. */
export class ApiError extends Error {
    constructor(code, message, details, options) {
        super(message, options);
        this.code = code;
        this.statusCode = ERROR_STATUSES[code];
        this.details = details;
    }
}

/** @param {{field: string, message: string, reason?: string}[]} issues `field` is a dotted path such as "items.0.durationSec". */
export function createValidationError(issues) {
    return new ApiError('validation_failed', issues.map(({field, message}) => `${field}: ${message}`).join('; '), {issues});
}

/** @param {string} field The parameter that holds `id`, such as "playlistId". */
export function createNotFoundError(field, id) {
    return new ApiError('not_found', `${field} ${id} was not found`, {field, id});
}

/** @param {string} limitName A key of LIMITS. */
export function createLimitError(limitName, details) {
    return new ApiError('limit_exceeded', `${limitName} is limited to ${LIMITS[limitName]}`, {
        limitName,
        limit: LIMITS[limitName],
        ...details,
    });
}
