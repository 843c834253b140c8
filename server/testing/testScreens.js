import {LATEST_PLAYER_VERSION} from '../players/latestVersion.js';

/** Inserts `count` online screens named "Till 1" and so on. Resolves to their ids; each id is also the token of the screen's player. */
export async function insertScreens(database, {accountId, count, now = new Date()}) {
    const rows = await database.queryRows(
        `WITH inserted AS (
             INSERT INTO screens (account_id, name, config_changed_at) SELECT $1, 'Till ' || generate_series(1, $2), $3 RETURNING id
         )
         INSERT INTO players (screen_id, account_id, token_hash, player_version, resolution, is_pending, last_seen_at)
         SELECT id, $1, sha256(id::text::bytea), $4, '1920x1080', false, $3 FROM inserted
         RETURNING screen_id AS id`,
        [accountId, count, now, LATEST_PLAYER_VERSION],
    );

    return rows.map(({id}) => id);
}

/** Inserts a media item that has no file on disk, and resolves to its id. */
export async function insertMediaRow(database, {accountId, type = 'image', status = 'ready', durationSec = null}) {
    const {id} = await database.queryRow(
        `INSERT INTO media (account_id, name, type, status, duration_sec, width, height, uploaded_at, rendition_key)
         VALUES ($1, 'Menu', $2, $3, $4, 1920, 1080, now(), 'public/' || md5(random()::text) || '.jpg')
         RETURNING id`,
        [accountId, type, status, durationSec],
    );

    return id;
}

/** Resolves to the ids of `count` new playlists that each show one image. */
export async function createTestPlaylists(database, operator, count) {
    const items = [{mediaId: await insertMediaRow(database, operator)}];

    return Promise.all(Array.from({length: count}, async () => (await operator.post('/playlists', {name: 'Menu', items})).id));
}
