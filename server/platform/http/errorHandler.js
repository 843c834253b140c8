import {ApiError, createValidationError} from './apiError.js';

const MAX_REPORTED_ISSUES = 10;
const FILE_SYSTEM_ERROR_CODES = new Set([
    'EACCES',
    'EDQUOT',
    'EEXIST',
    'EFBIG',
    'EIO',
    'ENOENT',
    'ENOSPC',
    'ENOTDIR',
    'EPERM',
    'EROFS',
    'ESTALE',
]);

function convertError(error, request) {
    if (error instanceof ApiError) {
        return error;
    }

    if (error.validationContext === 'params' || error.statusCode === 404) {
        return new ApiError('not_found', 'No resource matches the id in the path');
    }

    if (error.validation) {
        return createValidationError(
            error.validation.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
                field: issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
                message: issue.message,
                reason: issue.params.params?.reason,
            })),
        );
    }

    if (error.statusCode === 413) {
        return new ApiError('body_too_large', `body must have at most ${request.routeOptions.bodyLimit} bytes`);
    }

    if (error.statusCode === 415) {
        return new ApiError('unsupported_media_type', 'This route does not accept the Content-Type of the request');
    }

    if (error.statusCode >= 400 && error.statusCode < 500) {
        return Object.assign(new ApiError('validation_failed', error.message), {statusCode: error.statusCode});
    }

    if (FILE_SYSTEM_ERROR_CODES.has(error.code)) {
        return new ApiError('storage_unavailable', `MEDIA_DIRECTORY cannot be accessed (${error.code})`, undefined, {cause: error});
    }

    return new ApiError('internal_error', 'Internal server error', undefined, {cause: error});
}

/** Responds to a request that Node's HTTP parser refused, such as one whose URL or headers are too long. */
export function handleParserError(error, socket) {
    const body = JSON.stringify({error: {code: 'validation_failed', message: `The request is not valid HTTP: ${error.message}`}});

    if (socket.writable) {
        socket.write(
            `HTTP/1.1 400 Bad Request\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
        );
    }

    socket.destroy();
}

export function handleError(error, request, reply) {
    const {statusCode, code, message, details, cause} = convertError(error, request);

    if (statusCode >= 500) {
        request.log.error({err: cause ?? error, method: request.method, route: request.routeOptions.url}, message);
    }

    if (details?.retryAfterSec) {
        reply.header('retry-after', details.retryAfterSec);
    }

    // Fastify would close the connection, and a client that is still sending would see a reset instead of this response.
    if (code === 'body_too_large') {
        reply.removeHeader('connection');
    }

    reply.code(statusCode).type('application/json').send({error: {code, message, details}});
}
