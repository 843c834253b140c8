import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {runner as migrateSchema} from 'node-pg-migrate';
import {migrateDatabase} from '../../../platform/database/migrate.js';
import {createTestStorage} from '../../../testing/testStorage.js';

const createSchedule = (startTime, endTime, fields) => ({
    startDate: null,
    endDate: null,
    days: [1, 2, 3, 4, 5, 6, 7],
    startTime,
    endTime,
    ...fields,
});

const SCHEDULES_BY_NAME = {
    Welcome: null,
    Offers: null,
    Breakfast: createSchedule('07:00', '11:00'),
    Lunch: createSchedule('11:00', '15:00'),
    Sale: createSchedule('12:00', '24:00', {endDate: '2999-01-01'}),
    Ended: createSchedule('00:00', '24:00', {endDate: '2020-01-01'}),
    Sunday: createSchedule('22:00', '02:00', {days: [7]}),
    Monday: createSchedule('01:00', '03:00', {days: [1], endDate: '2999-01-01'}),
};
// Each list is `playlistId` and then `additionalPlaylistIds`.
const SCREENS = [
    {name: 'Café', stored: ['Breakfast', 'Lunch', 'Welcome', 'Offers'], expected: ['Welcome', 'Breakfast', 'Lunch', 'Offers']},
    {name: 'No main', stored: [null, 'Lunch', 'Welcome'], expected: ['Welcome', 'Lunch']},
    {name: 'Unassigned', stored: [null]},
    {name: 'Blocked', stored: ['Welcome', 'Lunch', 'Ended'], revealedName: 'Lunch'},
    {name: 'Disjoint', stored: ['Breakfast', 'Sale']},
    {name: 'Overlapping', stored: ['Lunch', 'Sale'], revealedName: 'Sale'},
    {name: 'Overnight', stored: ['Sunday', 'Monday'], revealedName: 'Monday'},
];
const EXPIRES_AT = '2999-01-02T03:04:05.678Z';

const storage = await createTestStorage();
const {database} = storage;
const warnings = [];

after(() => storage.destroy());

await migrateSchema({
    databaseUrl: storage.environment.DATABASE_URL,
    dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
    direction: 'up',
    count: 10,
    migrationsTable: 'migrations',
    log: () => {},
});

const {id: accountId} = await database.queryRow('INSERT INTO accounts (storage_quota_bytes) VALUES (1) RETURNING id');
const [{id: mediaId}, {id: failedMediaId}] = await database.queryRows(
    `INSERT INTO media (account_id, name, type, status, uploaded_at)
     VALUES ($1, 'Menu', 'image', 'ready', now()), ($1, 'Menu', 'image', 'failed', now()) RETURNING id`,
    [accountId],
);
const playlists = await database.queryRows(
    `INSERT INTO playlists (account_id, name, schedule, updated_at)
     SELECT $1, key, nullif(value, 'null'), now() FROM jsonb_each($2) RETURNING id, name`,
    [accountId, SCHEDULES_BY_NAME],
);
const listPlaylistIds = (names) => names.map((name) => playlists.find((playlist) => playlist.name === name)?.id ?? null);
const readScreenRow = (name) => database.queryRow('SELECT * FROM screens WHERE name = $1', [name]);

function insertScreenRow({name, stored = [null], overrideMediaId, overrideExpiresAt}) {
    const [playlistId, ...additionalPlaylistIds] = listPlaylistIds(stored);

    return database.query(
        `INSERT INTO screens (account_id, name, playlist_id, additional_playlist_ids, override_media_id, override_expires_at, config_changed_at)
         VALUES ($1, $2, $3, $4, $5, $6, now())`,
        [accountId, name, playlistId, additionalPlaylistIds, overrideMediaId, overrideExpiresAt],
    );
}

await database.query('INSERT INTO playlist_items (playlist_id, position, media_id, duration_sec) SELECT id, 0, $1, 10 FROM playlists', [
    mediaId,
]);
await Promise.all(SCREENS.map(insertScreenRow));
await insertScreenRow({name: 'Timed', overrideMediaId: mediaId, overrideExpiresAt: EXPIRES_AT});
await insertScreenRow({name: 'Untimed', overrideMediaId: mediaId});
await insertScreenRow({name: 'Failed', overrideMediaId: failedMediaId});
await migrateDatabase(storage.environment.DATABASE_URL, {warn: (message) => warnings.push(message)});

test('the first unscheduled playlist becomes the main one, and only a changed screen gets a new version', async () => {
    for (const {name, stored, expected} of SCREENS) {
        const row = await readScreenRow(name);

        assert.deepEqual([row.playlist_id, ...row.additional_playlist_ids], listPlaylistIds(expected ?? stored), name);
        assert.deepEqual([row.revision, row.config_version], expected ? [2, 2] : [1, 1], name);
    }
});

test('the migration logs each screen on which a hidden playlist now plays', async () => {
    const expectedWarnings = SCREENS.filter(({revealedName}) => revealedName).map(async ({name, revealedName}) => {
        const {id} = await readScreenRow(name);

        return `Screen "${name}" (id ${id}, account ${accountId}) now plays playlists that were hidden: ["${revealedName}"]`;
    });

    assert.deepEqual(warnings, await Promise.all(expectedWarnings));
});

test('an override keeps its file and its expiry, unless the file has failed', async () => {
    const rows = await Promise.all(['Timed', 'Untimed', 'Failed'].map(readScreenRow));

    assert.deepEqual(
        rows.map((row) => row.content_override),
        [{mediaId, expiresAt: EXPIRES_AT}, {mediaId, expiresAt: null}, null],
    );
});
