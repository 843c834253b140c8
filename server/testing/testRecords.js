// Inserts single rows directly, for tests that need exact names, settings and heartbeat times, and no socket.

import {createApiClient} from './apiClient.js';
import {insertMediaRow, insertScreens} from './testScreens.js';

/** Resolves to `{id, player, setLastSeenAt}`, where `player` is an API client with the player's token. */
export function insertScreen(database, {accountId, baseUrl}, options = {}) {
    const {name = 'Lobby', timeZone = 'UTC', operatingHours, playerVersion, lastSeenAt} = options;

    return database.runTransaction(async (transaction) => {
        const [id] = await insertScreens(transaction, {accountId, count: 1, now: lastSeenAt});

        await transaction.query(
            `WITH updated AS (UPDATE players SET player_version = coalesce($5, player_version) WHERE screen_id = $1)
             UPDATE screens SET name = $2, time_zone = $3, operating_hours = $4 WHERE id = $1`,
            [id, name, timeZone, operatingHours, playerVersion],
        );

        return {
            id,
            player: createApiClient(baseUrl, id),
            setLastSeenAt: (instant) => database.query('UPDATE players SET last_seen_at = $2 WHERE screen_id = $1', [id, instant]),
        };
    });
}

/** Resolves to the id of an image that has no files. */
export async function insertNamedMedia(database, {accountId}, name = 'Menu') {
    const id = await insertMediaRow(database, {accountId});

    await database.query('UPDATE media SET name = $2 WHERE id = $1', [id, name]);

    return id;
}
