import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {runner as migrateSchema} from 'node-pg-migrate';
import {createToken, hashToken} from '../../../platform/http/tokens.js';
import {assertApiError, createApiClient} from '../../../testing/apiClient.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {createTestStorage} from '../../../testing/testStorage.js';

async function insertAccountUsers(database, roles) {
    const rows = await database.queryRows(
        `WITH account AS (INSERT INTO accounts (storage_quota_bytes) VALUES (1000) RETURNING id)
         INSERT INTO users (account_id, email, display_name, role, locale, password_hash)
         SELECT id, gen_random_uuid() || '@example.com', 'Ana Pop', role, 'en', 'hash' FROM account, unnest($1::text[]) AS role RETURNING id`,
        [roles],
    );

    return rows.map(({id}) => id);
}

test('a session of version 1.0.0 keeps its tokens and its push device, and only a sole operator becomes an owner', async (context) => {
    const storage = await createTestStorage();
    const {database} = storage;
    const readRows = () =>
        Promise.all(['sessions', 'push_devices', 'accounts'].map((table) => database.queryRow(`TABLE ${table} ORDER BY 1`)));
    let server;

    context.after(async () => {
        await server?.stop();
        await storage.destroy();
    });
    await migrateSchema({
        databaseUrl: storage.environment.DATABASE_URL,
        dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
        direction: 'up',
        count: 9,
        migrationsTable: 'migrations',
        log: () => {},
    });

    const [userId] = await insertAccountUsers(database, ['operator', 'viewer']);
    const tokens = {accessToken: createToken(), refreshToken: createToken()};
    const {id: sessionId} = await database.queryRow(
        `INSERT INTO sessions (user_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
         VALUES ($1, $2, now() + '1 hour', $3, now() + '90 days') RETURNING id`,
        [userId, hashToken(tokens.accessToken), hashToken(tokens.refreshToken)],
    );

    await database.query(
        "INSERT INTO push_devices (session_id, installation_id, platform, token) VALUES ($1, 'installation', 'android', 'token')",
        [sessionId],
    );

    await insertAccountUsers(database, ['operator', 'operator']);

    const [sessionRow, deviceRow, ...otherRows] = await readRows();

    server = await startServerProcess(storage, {CHROMIUM_PATH: '/missing/chromium'});
    assert.deepEqual(await readRows(), [
        {...sessionRow, write_epoch: 0, created_at: null, device_name: null},
        {...deviceRow, locale: null},
        ...otherRows,
    ]);
    assert.deepEqual(await database.queryRows('SELECT id FROM users WHERE is_owner'), [{id: userId}]);

    const client = createApiClient(server.url, tokens.accessToken);
    const sendWrite = (epoch) => client.request('PATCH', '/me', {locale: 'hu'}, {headers: {'write-epoch': epoch}});

    assert.equal((await sendWrite('1')).status, 200);
    assertApiError(await sendWrite('0'), 409, 'write_epoch_stale');
    assert.equal((await client.post('/auth/refresh', {refreshToken: tokens.refreshToken})).userId, userId);
});
