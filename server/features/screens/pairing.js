import {LIMITS} from '@vitrina/contract';
import {detachScreenAlerts} from '../alerts/alertWrites.js';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {claimRegistration} from '../players/registrations.js';
import {allowFinalPlays} from '../reports/finalPlays.js';
import {assertRecordsExist} from './references.js';
import {updateScreenConfigs} from './screenConfigs.js';
import {PLAYER_REVISION_STEP, readScreen} from './screenRecords.js';

async function insertScreen(transaction, {accountId, locale, now}, {screenId, name, playlistId, timeZone = 'UTC'}) {
    await assertRecordsExist(transaction, {accountId, table: 'playlists', field: 'playlistId', ids: playlistId ? [playlistId] : []});

    const {rowCount} = await transaction.query(
        `INSERT INTO screens (account_id, id, name, playlist_id, time_zone, locale, config_changed_at)
         SELECT $1, $2, $3, $4, $5, $6, $7 WHERE (SELECT screen_count FROM accounts WHERE id = $1) < $8`,
        [accountId, screenId, name, playlistId, timeZone, locale, now, LIMITS.screensPerAccount],
    );

    if (rowCount === 0) {
        throw createLimitError('screensPerAccount');
    }
}

/** Raises the configVersion, since the new player has not applied the current one. */
async function prepareReplacement(transaction, scope, screenId) {
    const screenConfigs = await updateScreenConfigs(transaction, scope, {condition: 'id = $3', values: [screenId]});

    if (screenConfigs.length === 0) {
        throw createNotFoundError('screenId', screenId);
    }

    await allowFinalPlays(transaction, scope, screenId);
}

function upsertPlayer(transaction, {accountId, now}, {screenId, pairingId, tokenHash, playerVersion, resolution}) {
    return transaction.query(
        `INSERT INTO players (account_id, screen_id, pairing_id, token_hash, player_version, resolution, last_seen_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (screen_id) DO UPDATE SET
             (pairing_id, token_hash, player_version, resolution, last_seen_at) = ($3, $4, $5, $6, $7),
             revision = players.revision + ${PLAYER_REVISION_STEP}, applied_config_version = DEFAULT, sound_blocked = DEFAULT,
             offline_capable = DEFAULT, is_pending = DEFAULT, is_offline_published = DEFAULT, connection_owner_ids = DEFAULT`,
        [accountId, screenId, pairingId, tokenHash, playerVersion, resolution, now],
    );
}

/**
 * Pairs the player that shows `pairing.code` with the screen `pairing.screenId`, or else with a new screen whose id is `pairingId`.
 * A repeated `pairingId` changes nothing. Resolves to the Screen.
 */
export function pairScreen({clock, database, files, playerHub}, {accountId, locale, pairingId, pairing}) {
    const {screenId = pairingId} = pairing;

    return database.runAccountTransaction(accountId, async (transaction) => {
        const scope = {accountId, locale, now: clock.now()};
        const isRetry = await transaction.queryRow(
            'SELECT FROM players WHERE account_id = $1 AND screen_id = $2 AND $3 IN (pairing_id, screen_id)',
            [accountId, screenId, pairingId],
        );

        if (!isRetry) {
            await (pairing.screenId
                ? prepareReplacement(transaction, scope, screenId)
                : insertScreen(transaction, scope, {...pairing, screenId}));

            const registration = await claimRegistration(transaction, {code: pairing.code, now: scope.now});

            await upsertPlayer(transaction, scope, {...registration, screenId, pairingId});
            await publishRecordChanges(transaction, {accountId, collection: 'screens', ids: [screenId]});
            await playerHub.publishPairingChange(transaction, [screenId, registration.tokenHash.toString('hex')]);
        }

        return readScreen({database: transaction, clock, files}, {accountId, screenId});
    });
}

export function unpairScreen({clock, database, files, playerHub}, {accountId, screenId}) {
    return database.runAccountTransaction(accountId, async (transaction) => {
        await allowFinalPlays(transaction, {accountId, now: clock.now()}, screenId);

        const player = await transaction.queryRow(
            'DELETE FROM players WHERE account_id = $1 AND screen_id = $2 RETURNING screenshot_key, screenshot_thumbnail_key',
            [accountId, screenId],
        );

        if (!player) {
            throw createNotFoundError('screenId', screenId);
        }

        await detachScreenAlerts(transaction, {accountId, screenId});
        await transaction.query('DELETE FROM screens WHERE id = $1', [screenId]);
        await files.releaseFiles(transaction, Object.values(player));
        await files.expireReleasedFiles(transaction, screenId);
        await publishRecordChanges(transaction, {accountId, collection: 'screens', ids: [screenId]});
        await playerHub.publishPairingChange(transaction, [screenId]);
    });
}
