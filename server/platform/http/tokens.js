import {createHash, randomBytes} from 'node:crypto';

export function createToken() {
    return randomBytes(32).toString('base64url');
}

/** Only this hash of a token is stored. */
export function hashToken(token) {
    return createHash('sha256').update(token).digest();
}

/** Returns the request's bearer token, or an empty string, which matches no stored hash. */
export function getBearerToken(request) {
    return /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';
}
