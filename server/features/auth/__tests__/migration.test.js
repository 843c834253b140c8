import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {runner as migrateSchema} from 'node-pg-migrate';
import {createAccount} from '../../accounts/accounts.js';
import {readPasswordHash} from '../../accounts/users.js';
import {assertApiError, createApiClient} from '../../../testing/apiClient.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {createTestStorage} from '../../../testing/testStorage.js';
import {createSession} from '../sessions.js';

test('a session that version 1.0.0 stored keeps its tokens and its push device, and takes a Write-Epoch', async (context) => {
    const storage = await createTestStorage();
    const {database} = storage;
    const readRows = () =>
        Promise.all(['sessions', 'push_devices', 'users', 'accounts'].map((table) => database.queryRow(`TABLE ${table}`)));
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

    const {userId} = await createAccount(database, {email: 'ana@example.com', password: 'correct horse', displayName: 'Ana Pop'});
    const tokens = await createSession(database, {userId, passwordHash: await readPasswordHash(database, userId), now: new Date()});
    const {id: sessionId} = await database.queryRow('SELECT id FROM sessions');

    await database.query(
        "INSERT INTO push_devices (session_id, installation_id, platform, token) VALUES ($1, 'installation', 'android', 'token')",
        [sessionId],
    );

    const [sessionRow, deviceRow, ...otherRows] = await readRows();

    server = await startServerProcess(storage, {CHROMIUM_PATH: '/missing/chromium'});
    assert.deepEqual(await readRows(), [{...sessionRow, write_epoch: 0}, {...deviceRow, locale: null}, ...otherRows]);

    const client = createApiClient(server.url, tokens.accessToken);
    const sendWrite = (epoch) => client.request('PATCH', '/me', {locale: 'hu'}, {headers: {'write-epoch': epoch}});

    assert.equal((await sendWrite('1')).status, 200);
    assertApiError(await sendWrite('0'), 409, 'write_epoch_stale');
    assert.equal((await client.post('/auth/refresh', {refreshToken: tokens.refreshToken})).userId, userId);
});
