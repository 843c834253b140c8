import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {z} from 'zod';
import {hashToken} from '../platform/http/tokens.js';
import {assertApiError, createApiClient, createSignedInClient} from '../testing/apiClient.js';
import {openSocket} from '../testing/socketClient.js';
import {waitUntilProcessed} from '../testing/testMedia.js';
import {registerTestPlayer} from '../testing/testPlayer.js';
import {createAccountFixture, createRouteExamples, listFields, replaceField, sendRequest, startRouteServer} from './routeExamples.js';

const server = await startRouteServer();

after(() => server.stop());
// No screen turns offline, however long the tests take.
server.clock.setTime(new Date());

const foreignFixture = await createAccountFixture(server);
const foreignExamples = createRouteExamples(foreignFixture);
const readOnlyFixture = await createFixtureWithViewer();
const expiredClient = await createSignedInClient(server.url, readOnlyFixture.operator.credentials);
const unpairedPlayer = await registerTestPlayer(server.url);

await server.database.query("UPDATE sessions SET access_expires_at = 'epoch' WHERE access_token_hash = $1", [
    hashToken(expiredClient.token),
]);
await waitUntilProcessed(foreignFixture.operator, {id: foreignFixture.ids.webPageId});

const initialForeignData = await readForeignData();

async function createFixtureWithViewer() {
    const fixture = await createAccountFixture(server);

    return {...fixture, viewer: await server.addUser(fixture.operator, 'viewer')};
}

/** Resolves to the response of every authenticated GET route for the other account. */
function readForeignData() {
    const requests = [...foreignExamples].flatMap(([name, example]) =>
        name.startsWith('GET ') && example.access === 'user' ? example.requests : [],
    );

    return Promise.all(requests.map(async (request) => (await sendRequest(foreignFixture.operator, request)).body));
}

/** Returns the dotted path of every field that a JSON Schema declares. */
function listSchemaPaths({properties = {}, items, anyOf = []}, path) {
    return [
        ...Object.entries({...properties, ...(items && {0: items})}).flatMap(([key, schema]) => [
            `${path}.${key}`,
            ...listSchemaPaths(schema, `${path}.${key}`),
        ]),
        ...anyOf.flatMap((schema) => listSchemaPaths(schema, path)),
    ];
}

async function assertTokensRefused(request, access, {operator, player}) {
    const wrongKindToken = access === 'player' ? operator.token : player.token;
    // A response to HEAD has no body.
    const expectedCode = request.routeName.startsWith('HEAD ') ? undefined : 'unauthorized';

    for (const token of [undefined, expiredClient.token, operator.session.refreshToken, unpairedPlayer.playerToken, wrongKindToken]) {
        assertApiError(await sendRequest(createApiClient(server.url, token), request), 401, expectedCode);
    }

    assert.equal((await sendRequest(server.anonymous, {...request, routeName: request.routeName.replace('GET', 'HEAD')})).status, 401);
}

async function assertForeignIdsRefused(request, client, {ids}) {
    for (const {path, value} of listFields(request)) {
        const idName = Object.keys(ids).find((name) => ids[name] === value);

        if (idName) {
            const {status} = await sendRequest(client, replaceField(request, path, foreignFixture.ids[idName]));

            assert.equal(status, request.ignoresUnknownIds ? 204 : 404, `${path.join('.')} of another account returned ${status}`);
        }
    }
}

test('every route, and every field of its schemas, has an example', () => {
    assert.deepEqual([...foreignExamples.keys()].sort(), [...server.routesByName.keys()].sort());

    for (const [routeName, {schema: {params, querystring: query, body} = {}}] of server.routesByName) {
        const examplePaths = foreignExamples
            .get(routeName)
            .requests.flatMap(listFields)
            .map(({path}) => path.join('.'));
        const schemaPaths = Object.entries({params, query, body}).flatMap(([part, schema]) =>
            schema ? listSchemaPaths(z.toJSONSchema(schema, {io: 'input'}), part) : [],
        );

        schemaPaths.forEach((path) => assert.ok(examplePaths.includes(path), `${routeName} has no example of ${path}`));
    }
});

for (const routeName of foreignExamples.keys()) {
    test(`${routeName} has ${foreignExamples.get(routeName).access} access`, async () => {
        const fixture = routeName.startsWith('GET ') ? readOnlyFixture : await createFixtureWithViewer();
        const {access, client, requests} = createRouteExamples(fixture).get(routeName);

        for (const request of requests) {
            if (access !== 'public') {
                await assertTokensRefused(request, access, fixture);
                await assertForeignIdsRefused(request, client, fixture);
                assert.equal((await sendRequest(fixture.viewer, request)).status === 403, access === 'operator');
            }

            const {status, body} = await sendRequest(access === 'public' ? server.anonymous : client, request);
            const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);

            assert.ok(request.expectedStatus ? status === request.expectedStatus : status < 400, `The example returned ${status}: ${text}`);
            Object.entries(foreignFixture.ids).forEach(([name, id]) => assert.ok(!text.includes(id), `The response has a foreign ${name}`));
        }
    });
}

test('each socket closes on an expired token or one of another kind, and sends no data', async () => {
    const {operator, player} = readOnlyFixture;
    const wrongKindTokens = {'/events': [player.token, unpairedPlayer.playerToken], '/player/socket': [operator.token]};

    for (const [path, tokens] of Object.entries(wrongKindTokens)) {
        for (const token of [...tokens, expiredClient.token, operator.session.refreshToken]) {
            const {messages, sendMessage, waitForClose} = await openSocket(server.url, path);

            sendMessage({type: 'hello', playerVersion: '1.0.0', resolution: '800x600', playerToken: token, accessToken: token});
            assert.equal(await waitForClose(), UNAUTHORIZED_CLOSE_CODE);
            assert.deepEqual(messages, path === '/events' ? [] : [{type: 'unknownToken'}]);
        }
    }
});

test("deleting an account's row deletes its records", async () => {
    const {accountId} = readOnlyFixture.operator;
    const {folderId, parentId, imageId, screenId} = readOnlyFixture.ids;

    await readOnlyFixture.operator.patch(`/folders/${folderId}`, {parentId});
    await readOnlyFixture.operator.patch(`/media/${imageId}`, {folderId});
    await server.database.query("INSERT INTO alerts (account_id, screen_id, type, created_at) VALUES ($1, $2, 'screen_offline', now())", [
        accountId,
        screenId,
    ]);
    await server.database.query('DELETE FROM accounts WHERE id = $1', [accountId]);

    for (const table of [
        'users',
        'folders',
        'media',
        'playlists',
        'screens',
        'players',
        'alerts',
        'activity_entries',
        'activity_record_sets',
    ]) {
        assert.deepEqual(await server.database.queryRows(`SELECT * FROM ${table} WHERE account_id = $1`, [accountId]), []);
    }
});

test("no request above changed the other account's data", async () => {
    assert.deepEqual(await readForeignData(), initialForeignData);
});
