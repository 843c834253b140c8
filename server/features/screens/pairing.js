import {LIMITS, mapScreenSettings} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {assertRecordsExist} from './references.js';
import {claimRegistration, registerClone} from './registrations.js';
import {formatScreenFieldsSql, raiseConfigVersions} from './screenConfigs.js';
import {PLAYER_REVISION_STEP} from './screenRecords.js';

// A Change of the resource `players` has the screen's id. Its `after` is `{tokenHash}`, and its `before` also has the screen's `timeZone`.

async function readPairedScreen({transaction, actor}, screenId) {
    const [row] = await queryInScope(transaction, actor, {
        text: (formatScopeSql) =>
            `SELECT token_hash AS "tokenHash", name, ${formatScreenFieldsSql()}
             FROM screens JOIN players ON screen_id = id WHERE ${formatScopeSql('screens')} AND id = $2`,
        values: [screenId],
    });

    if (!row) {
        throw createNotFoundError('screenId', screenId);
    }

    const {tokenHash, ...screen} = row;

    return {screen, player: {tokenHash, timeZone: screen.timeZone}};
}

async function removeCloneCode(command, {screenId, code}) {
    await command.transaction.query(
        'UPDATE players SET clone_codes = array_remove(clone_codes, $2), revision = revision + 1 WHERE screen_id = $1',
        [screenId, code],
    );
    command.recordChange({resource: 'screens', ids: [screenId], before: {}, after: {}});
}

async function attachPlayer(command, {screenId, code, previousPlayer}) {
    const {transaction, accountId, now} = command;
    const {tokenHash, playerVersion, resolution, clonedScreenId} = await claimRegistration(transaction, {code, accountId, now});

    if (clonedScreenId) {
        await removeCloneCode(command, {screenId: clonedScreenId, code});
    }

    // The two devices exchange their roles, so both go on playing.
    if (clonedScreenId === screenId) {
        await registerClone(transaction, {screenId, copiedTokenHash: previousPlayer.tokenHash, tokenHash: previousPlayer.tokenHash, now});
    }

    await transaction.query(
        `INSERT INTO players (account_id, screen_id, token_hash, player_version, resolution, last_seen_at) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (screen_id) DO UPDATE SET
             (token_hash, player_version, resolution, last_seen_at) = ($3, $4, $5, $6),
             revision = players.revision + ${PLAYER_REVISION_STEP}, applied_config_version = DEFAULT, sound_blocked = DEFAULT,
             offline_capable = DEFAULT, is_pending = DEFAULT, is_offline_published = DEFAULT, connection_owner_ids = DEFAULT,
             playback = DEFAULT, device = DEFAULT, failing_since = DEFAULT`,
        [accountId, screenId, tokenHash, playerVersion, resolution, now],
    );
    command.recordChange({resource: 'players', ids: [screenId], before: previousPlayer, after: {tokenHash}});
}

/** Creates the screen `command.id` for the player that shows `pairing.code`. */
export async function pairScreen(command, pairing) {
    const {id: screenId, transaction, actor, accountId, now} = command;
    const {code, name, playlistId = null, groupIds = []} = pairing;
    const settings = mapScreenSettings(({defaultValue}, settingName) => pairing[settingName] ?? defaultValue);

    await assertRecordsExist(command, {table: 'playlists', field: 'playlistId', ids: playlistId ? [playlistId] : []});
    await assertRecordsExist(command, {table: 'groups', field: 'groupIds', ids: groupIds});

    const {rowCount} = await transaction.query(
        `INSERT INTO screens (account_id, id, name, playlist_id, group_ids, settings, locale, config_changed_at)
         SELECT $1, $2, $3, $4, $5, $6, $7, $8 WHERE (SELECT screen_count FROM accounts WHERE id = $1) < $9`,
        [accountId, screenId, name, playlistId, groupIds, settings, actor.locale, now, LIMITS.screensPerAccount],
    );

    if (rowCount === 0) {
        throw createLimitError('screensPerAccount');
    }

    command.recordChange({
        resource: 'screens',
        ids: [screenId],
        before: null,
        after: {name, playlistId, groupIds, ...settings},
        affectsPlayers: true,
    });
    await attachPlayer(command, {screenId, code, previousPlayer: null});
}

/** Gives the screen to the player that shows `code`. Raises the configVersion, since that player has not applied the current one. */
export async function replacePlayer(command, {screenId, code}) {
    const {player} = await readPairedScreen(command, screenId);

    await raiseConfigVersions(command, {condition: 'id = $4', values: [screenId]});
    await attachPlayer(command, {screenId, code, previousPlayer: player});
}

export async function unpairScreen(command, screenId) {
    const {transaction, context} = command;
    const {screen, player} = await readPairedScreen(command, screenId);
    const {screenshotKeys} = await transaction.queryRow(
        'DELETE FROM players WHERE screen_id = $1 RETURNING ARRAY[screenshot_key, screenshot_thumbnail_key] AS "screenshotKeys"',
        [screenId],
    );

    await transaction.query('DELETE FROM screens WHERE id = $1', [screenId]);
    await context.files.releaseFiles(transaction, screenshotKeys);
    await context.files.expireReleasedFiles(transaction, screenId);
    command.recordChange({resource: 'screens', ids: [screenId], before: screen, after: null, affectsPlayers: true});
    command.recordChange({resource: 'players', ids: [screenId], before: player, after: null});
}
