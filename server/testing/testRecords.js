// Inserts rows directly, for tests that need many screens or exact heartbeat times and no socket.

import {createToken, hashToken} from '../auth/tokens.js';
import {LATEST_PLAYER_VERSION} from '../players/latestVersion.js';
import {createApiClient} from './apiClient.js';

/** Resolves to `{id, player, setLastSeenAt}`, where `player` is an API client with the player's token. */
export async function insertScreen(database, {accountId, baseUrl}, options = {}) {
    const {name = 'Lobby', timeZone = 'UTC', operatingHours, playerVersion = LATEST_PLAYER_VERSION, lastSeenAt = new Date()} = options;
    const playerToken = createToken();
    const {id} = await database.queryRow(
        `WITH screen AS (
             INSERT INTO screens (account_id, name, time_zone, operating_hours, config_changed_at) VALUES ($1, $2, $3, $4, $5) RETURNING id
         )
         INSERT INTO players (screen_id, account_id, token_hash, player_version, resolution, is_pending, last_seen_at)
         SELECT id, $1, $6, $7, '1920x1080', false, $5 FROM screen RETURNING screen_id AS id`,
        [accountId, name, timeZone, operatingHours, lastSeenAt, hashToken(playerToken), playerVersion],
    );

    return {
        id,
        player: createApiClient(baseUrl, playerToken),
        setLastSeenAt: (instant) => database.query('UPDATE players SET last_seen_at = $2 WHERE screen_id = $1', [id, instant]),
    };
}

/** Resolves to the id of an image that has no files. */
export async function insertMediaRow(database, {accountId}, name = 'Menu') {
    const {id} = await database.queryRow(
        "INSERT INTO media (account_id, name, type, status, uploaded_at) VALUES ($1, $2, 'image', 'ready', now()) RETURNING id",
        [accountId, name],
    );

    return id;
}
