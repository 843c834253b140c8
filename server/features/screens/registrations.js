import {randomInt} from 'node:crypto';
import {MS_PER_DAY, PAIRING_CODE_LENGTH, PAIRING_CODE_TTL_MS} from '@vitrina/contract';
import {createToken, hashToken} from '../../platform/http/tokens.js';
import {ApiError} from '../../platform/http/apiError.js';

// Without 0, O, 1 and I.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const MAX_CODE_ATTEMPTS = 20;
const MAX_UNPAIRED_PER_ADDRESS = 1_000;
const EXPIRED_RETENTION_MS = MS_PER_DAY;

/** How long a clone's token and code outlast its connection. Only one account can pair the code, so it need not expire sooner. */
export const CLONE_TTL_MS = 90 * MS_PER_DAY;

function createPairingCode() {
    return Array.from({length: PAIRING_CODE_LENGTH}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Counts the address's valid codes. Pairing deletes a registration, so a paired player never counts. */
async function assertRegistrationAllowed(executor, {addressHash, now}) {
    const {count, firstExpiresAt} = await executor.queryRow(
        'SELECT count(*), min(expires_at) AS "firstExpiresAt" FROM player_registrations WHERE address_hash = $1 AND expires_at > $2',
        [addressHash, now],
    );

    if (count >= MAX_UNPAIRED_PER_ADDRESS) {
        const retryAfterSec = Math.ceil((firstExpiresAt - now) / 1_000);

        throw new ApiError('rate_limited', `An address is limited to ${MAX_UNPAIRED_PER_ADDRESS} unpaired players`, {retryAfterSec});
    }
}

/** Resolves to `{pairingCode, expiresAt}`. */
async function insertRegistration(executor, {tokenHash, playerVersion, resolution, address, clonedScreenId = null, now}) {
    const addressHash = hashToken(address);
    const expiresAt = new Date(now.getTime() + (clonedScreenId ? CLONE_TTL_MS : PAIRING_CODE_TTL_MS));

    await assertRegistrationAllowed(executor, {addressHash, now});

    for (let attemptIndex = 0; attemptIndex < MAX_CODE_ATTEMPTS; attemptIndex += 1) {
        const pairingCode = createPairingCode();
        // An expired code can be issued again, so that retained registrations cannot exhaust the codes.
        const {rowCount} = await executor.query(
            `INSERT INTO player_registrations (pairing_code, token_hash, address_hash, player_version, resolution, expires_at, cloned_screen_id)
             VALUES ($1, $2, $3, $4, $5, $6, $8)
             ON CONFLICT (pairing_code) DO UPDATE
             SET (token_hash, address_hash, player_version, resolution, expires_at, cloned_screen_id) = ($2, $3, $4, $5, $6, $8)
             WHERE player_registrations.expires_at <= $7`,
            [pairingCode, tokenHash, addressHash, playerVersion, resolution, expiresAt, now, clonedScreenId],
        );

        if (rowCount > 0) {
            return {pairingCode, expiresAt};
        }
    }

    throw new ApiError('service_unavailable', `No unused pairing code was found in ${MAX_CODE_ATTEMPTS} attempts`);
}

export async function createRegistration(executor, {playerToken = createToken(), ...request}) {
    return {playerToken, ...(await insertRegistration(executor, {...request, tokenHash: hashToken(playerToken)}))};
}

/**
 * Registers `tokenHash` as a clone of the screen. Resolves to false when `copiedTokenHash` is no longer that screen's. The row lock makes a
 * concurrent revocation of that token wait, so that it includes this clone.
 */
export async function registerClone(transaction, {screenId, copiedTokenHash, tokenHash, now}) {
    const player = await transaction.queryRow(
        'SELECT player_version AS "playerVersion", resolution FROM players WHERE screen_id = $1 AND token_hash = $2 FOR KEY SHARE',
        [screenId, copiedTokenHash],
    );

    if (player) {
        // As the address, screenId limits the clones of one screen.
        await insertRegistration(transaction, {...player, tokenHash, address: screenId, clonedScreenId: screenId, now});
    }

    return Boolean(player);
}

/**
 * Gives a pairing code to a token that the database does not know as a screen's. The player keeps that token, so a database that is restored
 * later recognizes it. A repeated call extends the same code.
 */
export function registerExistingToken(database, request) {
    const {playerToken, now} = request;
    const tokenHash = hashToken(playerToken);

    return database.runTransaction(async (transaction) => {
        await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [tokenHash.toString('hex')]);

        // Precedes the check of `players`, because it waits for a transaction that is pairing this registration.
        const registration = await transaction.queryRow(
            `UPDATE player_registrations SET expires_at = greatest(expires_at, $2) WHERE token_hash = $1
             RETURNING pairing_code AS "pairingCode", expires_at AS "expiresAt"`,
            [tokenHash, new Date(now.getTime() + PAIRING_CODE_TTL_MS)],
        );
        const isUsed = await transaction.queryRow(
            'SELECT FROM players WHERE token_hash = $1 UNION ALL SELECT FROM revoked_player_tokens WHERE token_hash = $1',
            [tokenHash],
        );

        if (isUsed) {
            throw new ApiError('unauthorized', 'playerToken is paired or revoked');
        }

        return registration ? {playerToken, ...registration} : createRegistration(transaction, request);
    });
}

/**
 * Deletes the registration of `code` and resolves to `{tokenHash, playerVersion, resolution, clonedScreenId}`. A rollback keeps the code valid.
 * A clone's code is valid only for the account of the screen that it was copied from.
 */
export async function claimRegistration(transaction, {code, accountId, now}) {
    const registration = await transaction.queryRow(
        `DELETE FROM player_registrations WHERE pairing_code = $1
             AND (cloned_screen_id IS NULL OR EXISTS (SELECT FROM screens WHERE id = cloned_screen_id AND account_id = $2))
         RETURNING token_hash AS "tokenHash", player_version AS "playerVersion", resolution, expires_at AS "expiresAt",
             cloned_screen_id AS "clonedScreenId"`,
        [code, accountId],
    );

    if (!registration) {
        throw new ApiError('pairing_code_invalid', 'code does not belong to an unpaired player');
    }

    if (registration.expiresAt <= now) {
        throw new ApiError('pairing_code_expired', `code expired at ${registration.expiresAt.toISOString()}`);
    }

    return registration;
}

export function purgeRegistrations(executor, now) {
    return executor.query(
        `DELETE FROM player_registrations
         WHERE pairing_code IN (SELECT pairing_code FROM player_registrations WHERE expires_at < $1 FOR UPDATE SKIP LOCKED)`,
        [new Date(now.getTime() - EXPIRED_RETENTION_MS)],
    );
}
