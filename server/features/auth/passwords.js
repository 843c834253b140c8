import {hash, verify} from '@node-rs/argon2';

/** Argon2id with the library's defaults, which are OWASP's parameters. */
export function hashPassword(password) {
    return hash(password);
}

/** Without `passwordHash` it does the same work and resolves to false, so the response time does not reveal which emails exist. */
export function verifyPassword(passwordHash, password) {
    return passwordHash ? verify(passwordHash, password) : hash(password).then(() => false);
}
