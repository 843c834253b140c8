import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {MS_PER_HOUR, TUS_HEADERS, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {deleteExpiredSessions, REFRESH_TOKEN_TTL_MS} from '../features/auth/sessions.js';
import {recordPlayBatches} from '../features/reports/recordPlays.js';
import {enqueueJob} from '../platform/jobs/enqueueJob.js';
import {runAdminProcess} from '../testing/adminCommand.js';
import {openEventSocket} from '../testing/socketClient.js';
import {createTestImage, uploadTestImage, waitUntilProcessed} from '../testing/testMedia.js';
import {pairTestPlayer} from '../testing/testPlayer.js';
import {insertScreen} from '../testing/testRecords.js';
import {waitUntil} from '../testing/waitUntil.js';
import {createAccountFixture, startRouteServer} from './routeExamples.js';

// The hash of a revoked token or of a user's id is what tells an offline TV or phone to erase its content. The others expire, and
// hold only hashes or a pairing code.
const ACCOUNT_INDEPENDENT_TABLES = ['revoked_player_tokens', 'deleted_sessions', 'deleted_users', 'rate_limits', 'player_registrations'];

const server = await startRouteServer();
const {database, storage} = server;

after(() => server.stop());

/** Resolves to the rows of every table of the schema, and the job queue's, as text by table name. */
async function readAllRows() {
    const tables = await database.queryRows('SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema()');
    const rowsByTable = {};

    for (const name of [...tables.map((table) => table.name), 'graphile_worker.jobs']) {
        rowsByTable[name] = (await database.queryRows(`SELECT record::text AS text FROM ${name} AS record`)).map(({text}) => text);
    }

    return rowsByTable;
}

async function countRowsByTable() {
    const entries = Object.entries(await readAllRows()).filter(([name]) => !ACCOUNT_INDEPENDENT_TABLES.includes(name));

    return Object.fromEntries(entries.map(([name, rows]) => [name, rows.length]));
}

async function listTablesContaining(text) {
    return Object.entries(await readAllRows()).flatMap(([name, rows]) => (rows.some((row) => row.includes(text)) ? name : []));
}

const hasUser = async ({session}) => Boolean(await database.queryRow('SELECT FROM users WHERE id = $1', [session.userId]));
const submitForm = (path, {email, password}) => server.anonymous.request('POST', path, new URLSearchParams({email, password}));

async function createUsedAccount() {
    const fixture = await createAccountFixture(server);
    const {operator, ids, plays, player} = fixture;
    const unpairedScreen = await insertScreen(database, operator);
    const deletedImage = await uploadTestImage(operator);
    const chunkHeaders = {...TUS_HEADERS, 'upload-offset': 0, 'content-type': 'application/offset+octet-stream'};

    await Promise.all([ids.webPageId, ids.signId].map((id) => waitUntilProcessed(operator, {id})));
    await operator.patch(`/screens/${ids.screenId}`, {playlistId: ids.playlistId});
    await operator.patch(`/playlists/${ids.playlistId}`, {groupIds: [ids.groupId]});
    await unpairedScreen.player.post('/player/plays', {batchId: 'first', plays});
    await operator.request('DELETE', `/screens/${unpairedScreen.id}`);
    await operator.request('DELETE', `/media/${deletedImage.id}`);
    await operator.patch(`/uploads/${ids.uploadId}`, (await createTestImage({format: 'jpeg'})).subarray(0, 100), {headers: chunkHeaders});
    await enqueueJob(database, 'renderWebPage', {}, {accountId: operator.accountId, delayMs: MS_PER_HOUR});

    // The second screenshot leaves the first waiting for its delayed deletion.
    for (const color of ['red', 'blue']) {
        await player.post('/player/screenshot', await createTestImage({format: 'jpeg', color}), {headers: {'content-type': 'image/jpeg'}});
    }

    return fixture;
}

test('deleting an account unpairs its players, ends its sessions and leaves no row, job or file, and spares another account', async () => {
    const otherOwner = await server.createOperator();
    const otherImage = await uploadTestImage(otherOwner);

    await waitUntil(async () => (await countRowsByTable())['graphile_worker.jobs'] === 0);

    const [initialCounts, initialKeys] = [await countRowsByTable(), await storage.listFileKeys()];
    const {operator} = await createUsedAccount();
    const player = await pairTestPlayer(operator);
    const events = await openEventSocket(await server.addUser(operator, 'viewer'));
    const usedCounts = await countRowsByTable();

    for (const name of ['upload_parts', 'daily_plays', 'hourly_screen_plays', 'content_usage', 'tombstones', 'graphile_worker.jobs']) {
        assert.ok(usedCounts[name] > initialCounts[name], `The fixture has no row in ${name}`);
    }

    await operator.post('/account/delete', {password: operator.credentials.password});

    await player.takeMessage(({type}) => type === 'unpaired');
    assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.equal((await operator.request('GET', '/me')).status, 401);
    await waitUntil(async () => (await countRowsByTable()).unreferenced_files === 0);
    assert.deepEqual(await countRowsByTable(), initialCounts);
    assert.deepEqual(await storage.listFileKeys(), initialKeys);
    assert.equal((await otherOwner.get(`/media/${otherImage.id}`)).status, 'ready');
});

test('plays that are being stored during the deletion, or arrive after it, leave no row', async () => {
    const owner = await server.createOperator();
    const {accountId} = owner;
    const [screen, image] = [await insertScreen(database, owner), await uploadTestImage(owner)];
    const plays = [{mediaId: image.id, startedAt: new Date().toISOString(), durationMs: 1_000}];
    const batch = {screenId: screen.id, accountId, timeZone: 'UTC', plays};
    const isWaitingForLock = () =>
        database.queryRow("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'");
    let deletion;
    let isDeleted = false;

    await database.runTransaction(async (transaction) => {
        await recordPlayBatches({runTransaction: (operation) => operation(transaction)}, [{...batch, batchId: 'during'}], new Date());
        deletion = owner.post('/account/delete', {password: owner.credentials.password}).then(() => (isDeleted = true));
        await waitUntil(async () => isDeleted || isWaitingForLock());
    });
    await deletion;
    await recordPlayBatches(database, [{...batch, batchId: 'after'}], new Date());
    assert.deepEqual([await listTablesContaining(accountId), await listTablesContaining(screen.id)], [[], []]);
});

test('a deleted user leaves neither name nor email, and their work stays', async () => {
    const owner = await server.createOperator();
    const credentials = {email: `${randomUUID()}@example.com`, password: randomUUID()};
    const displayName = randomUUID();
    const {token} = await owner.post('/invitations', {role: 'editor'});
    const {accessToken} = await owner.post('/auth/accept-invitation', {...credentials, displayName, token});
    const options = {headers: {authorization: `Bearer ${accessToken}`}};

    await server.anonymous.post('/folders', {name: 'Menus'}, options);
    await server.anonymous.post('/me/delete', {password: credentials.password}, options);

    assert.deepEqual([await listTablesContaining(displayName), await listTablesContaining(credentials.email)], [[], []]);
    assert.equal((await owner.listAll('/folders'))[0].name, 'Menus');
});

test('a refused refresh names the deletion that ended the session, until that would have expired, and a user id tells it too', async () => {
    const owner = await server.createOperator();
    const [viewer, signedOutUser] = [await server.addUser(owner, 'viewer'), await server.addUser(owner, 'viewer')];

    async function readRefusalDetails({session: {refreshToken}}) {
        const {status, body} = await server.anonymous.request('POST', '/auth/refresh', {refreshToken});

        assert.equal(status, 401);

        return body.error.details;
    }

    // The phone still has the previous token after a lost response.
    await server.anonymous.post('/auth/refresh', {refreshToken: viewer.session.refreshToken});
    await signedOutUser.post('/auth/logout', {});
    await submitForm('/delete-user', viewer.credentials);
    await submitForm('/delete-account', owner.credentials);

    assert.deepEqual(await Promise.all([viewer, owner, signedOutUser].map(readRefusalDetails)), [
        {deletedSubject: 'user'},
        {deletedSubject: 'account'},
        undefined,
    ]);

    for (const [userId, isDeleted] of [
        [viewer.session.userId, true],
        [signedOutUser.session.userId, true],
        [randomUUID(), false],
    ]) {
        assert.deepEqual(await server.anonymous.get(`/auth/deletions/${userId}`), {isDeleted});
    }

    await database.query("UPDATE deleted_sessions SET expires_at = expires_at - $1 * interval '1 millisecond'", [REFRESH_TOKEN_TTL_MS]);
    await deleteExpiredSessions(database, new Date());
    assert.equal(await readRefusalDetails(owner), undefined);
});

test("it refuses a wrong password, a non-owner's deletion of the account and the last owner's of their user", async () => {
    const owner = await server.createOperator();
    const operator = await server.addUser(owner, 'operator');

    for (const [client, path, password, expectedCode] of [
        [owner, '/account/delete', 'wrong', 'password_incorrect'],
        [operator, '/me/delete', 'wrong', 'password_incorrect'],
        [operator, '/account/delete', operator.credentials.password, 'forbidden'],
        [owner, '/me/delete', owner.credentials.password, 'last_owner'],
    ]) {
        assert.equal((await client.request('POST', path, {password})).body.error.code, expectedCode);
    }

    assert.deepEqual([await hasUser(owner), await hasUser(operator)], [true, true]);
});

test('the pages say what goes, name each refusal, and delete', async () => {
    const owner = await server.createOperator();
    const viewer = await server.addUser(owner, 'viewer');

    assert.match(String(await server.anonymous.get('/delete-account')), /Every TV is unpaired/);
    assert.match(String((await submitForm('/delete-account', {...owner.credentials, password: 'wrong'})).body), /password is incorrect/);
    assert.match(String((await submitForm('/delete-account', viewer.credentials)).body), /Only an owner can delete/);
    assert.match(String((await submitForm('/delete-user', owner.credentials)).body), /only owner/);

    assert.equal((await submitForm('/delete-user', viewer.credentials)).headers.get('location'), '/delete-user/complete');
    assert.deepEqual([await hasUser(owner), await hasUser(viewer)], [true, false]);

    assert.equal((await submitForm('/delete-account', owner.credentials)).headers.get('location'), '/delete-account/complete');
    assert.deepEqual(await listTablesContaining(owner.accountId), []);
});

test('the privacy page links to the deletion page, for someone without the app', async () => {
    const html = await (await fetch(`${server.url}/privacy?lang=hu`)).text();

    assert.match(html, /<a href="[^"]*delete-user\?lang[^"]*hu">Az adataid törlése</);
});

test('the admin commands delete only after a confirmation', async () => {
    const owner = await server.createOperator();
    const viewer = await server.addUser(owner, 'viewer');
    const displayName = randomUUID();
    const accountArgs = ['delete-account', '--account-email', owner.credentials.email];

    await viewer.patch('/me', {displayName});
    await assert.rejects(runAdminProcess(storage, accountArgs), {stderr: /Nothing was deleted.*users: 2, screens: 0/});

    await runAdminProcess(storage, ['delete-user', '--email', viewer.credentials.email, '--confirm', 'yes']);
    assert.deepEqual(await listTablesContaining(displayName), []);

    await runAdminProcess(storage, [...accountArgs, '--confirm', 'yes']);
    assert.deepEqual(await listTablesContaining(owner.accountId), []);
});
