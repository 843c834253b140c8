// Inserts rows directly, for tests that need many records, or exact settings and heartbeat times, and no socket or file.

import {LATEST_PLAYER_VERSION} from '../features/screens/latestPlayerVersion.js';
import {createApiClient} from './apiClient.js';

/** Inserts `count` screens, by default online and named "Till 1" and so on. Resolves to their ids, which are also their players' tokens. */
export async function insertScreens(database, options) {
    const {accountId, count, name, timeZone, operatingHours, playerVersion = LATEST_PLAYER_VERSION, now = new Date()} = options;
    const rows = await database.queryRows(
        `WITH inserted AS (
             INSERT INTO screens (account_id, config_changed_at, name, settings)
             SELECT $1, $3, coalesce($4, 'Till ' || index), $5 FROM generate_series(1, $2) AS index
             RETURNING id
         )
         INSERT INTO players (screen_id, account_id, token_hash, player_version, resolution, is_pending, last_seen_at)
         SELECT id, $1, sha256(id::text::bytea), $6, '1920x1080', false, $3 FROM inserted
         RETURNING screen_id AS id`,
        [accountId, count, now, name, {timeZone, operatingHours}, playerVersion],
    );

    return rows.map(({id}) => id);
}

/** Resolves to `{id, player, setLastSeenAt}`, where `player` is an API client with the player's token. */
export async function insertScreen(database, {accountId, baseUrl}, {name = 'Lobby', lastSeenAt, ...options} = {}) {
    const [id] = await insertScreens(database, {...options, accountId, name, count: 1, now: lastSeenAt});

    return {
        id,
        player: createApiClient(baseUrl, id),
        setLastSeenAt: (instant) => database.query('UPDATE players SET last_seen_at = $2 WHERE screen_id = $1', [id, instant]),
    };
}

/** Inserts a media item that has no file on disk, and resolves to its id. */
export async function insertMediaRow(database, {accountId, name = 'Menu', type = 'image', status = 'ready', durationSec = null}) {
    const {id} = await database.queryRow(
        `WITH inserted AS (
             INSERT INTO media (account_id, name, type, status, duration_sec, width, height, uploaded_at, version)
             VALUES ($1, $2, $3, $4, $5, 1920, 1080, now(), 1) RETURNING id
         )
         INSERT INTO renditions (media_id, version, kind, key, width, height, size_bytes)
         SELECT id, 1, 'primary', 'public/' || md5(random()::text) || '.jpg', 1920, 1080, 1000 FROM inserted
         RETURNING media_id AS id`,
        [accountId, name, type, status, durationSec],
    );

    return id;
}

/** Resolves to the ids of `count` new playlists that each show one image. */
export async function createTestPlaylists(database, operator, count) {
    const items = [{mediaId: await insertMediaRow(database, operator)}];

    return Promise.all(Array.from({length: count}, async () => (await operator.post('/playlists', {name: 'Menu', items})).id));
}
