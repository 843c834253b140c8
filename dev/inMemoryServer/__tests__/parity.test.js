// The same assertions run against the in-memory server and the real one, so that the two cannot drift apart.

import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {
    COLLECTION_SCHEMAS,
    dashboardSchema,
    DEFAULT_SCREEN_SETTINGS,
    reportSummarySchema,
    sessionSchema,
    TUS_HEADERS,
    userSchema,
} from '@vitrina/contract';
import sharp from 'sharp';
import {waitUntilProcessed} from '../../../server/testing/testMedia.js';
import {startTestServer} from '../../../server/testing/testServer.js';
import {buildUser, createId, createInMemoryServer} from '../index.js';
import {ACTION_BY_ROUTE} from '../routeActions.js';

const image = await sharp({create: {width: 16, height: 9, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
const FILE = {name: 'poster.png', type: 'image', sizeBytes: image.length};

function startInMemoryTarget() {
    const users = [buildUser(), buildUser({email: 'viewer@example.com', role: 'viewer'})];
    const server = createInMemoryServer({users});

    function createPairingCode() {
        server.addPairingCode('AB23');

        return 'AB23';
    }

    return {users, sendRequest: server.sendRequest, createPairingCode};
}

async function startRealTarget() {
    const server = await startTestServer();
    const operator = await server.createOperator();
    const viewer = await server.addUser(operator, 'viewer');

    async function sendRequest({method, path, query, headers, body, file}) {
        const form = new FormData();

        form.append('file', new Blob([image]), FILE.name);

        const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
            method,
            headers: {...headers, ...(body && {'content-type': 'application/json'})},
            body: file ? form : JSON.stringify(body),
        });
        const text = await response.text();

        return {status: response.status, headers: Object.fromEntries(response.headers), body: text ? JSON.parse(text) : undefined};
    }

    async function createPairingCode() {
        return (await server.anonymous.post('/player/register', {playerVersion: '1.1.0', resolution: '1920x1080'})).pairingCode;
    }

    return {
        users: [operator.credentials, viewer.credentials],
        sendRequest,
        createPairingCode,
        waitUntilProcessed: (media) => waitUntilProcessed(operator, media),
        stop: () => server.stop(),
    };
}

for (const [targetName, startTarget] of Object.entries({'in-memory server': startInMemoryTarget, 'real server': startRealTarget})) {
    describe(targetName, () => {
        let target;
        let operatorSession;

        /** Asserts `expected`, which is a status or an error code, and resolves to the response. */
        async function expectResponse(expected, route, {accessToken = operatorSession?.accessToken, headers, ...options} = {}) {
            const [method, path] = route.split(' ');
            const response = await target.sendRequest({
                method,
                path,
                headers: {authorization: `Bearer ${accessToken}`, ...headers},
                ...options,
            });

            assert.deepEqual([route, response.body?.error?.code ?? response.status], [route, expected]);

            return response;
        }

        const expectBody = async (...args) => (await expectResponse(...args)).body;
        const signIn = async ({email, password}) =>
            sessionSchema.parse(await expectBody(200, 'POST /auth/login', {body: {email, password}}));
        const pairScreen = async () => expectBody(201, 'POST /screens/pair', {body: {code: await target.createPairingCode(), name: 'Bar'}});

        before(async () => {
            target = await startTarget();
            operatorSession = await signIn(target.users[0]);
        });
        after(() => target.stop?.());

        test('refuses a wrong password, an unknown token, a write by a viewer and an unknown id', async () => {
            const {accessToken} = await signIn(target.users[1]);

            await expectResponse('invalid_credentials', 'POST /auth/login', {body: {email: target.users[0].email, password: 'wrong'}});
            await expectResponse('unauthorized', 'GET /me', {accessToken: 'unknown'});
            await expectResponse('forbidden', 'POST /folders', {accessToken, body: {name: 'Menus'}});
            await expectResponse(200, 'PATCH /me', {accessToken, body: {locale: 'hu'}});
            await expectResponse(204, 'POST /alerts/read-all', {accessToken});
            await expectResponse('not_found', `GET /screens/${createId()}`);
        });

        test("gives a group's playlists to its members, the latest assigned first, until the group is deleted", async () => {
            const media = await expectBody(201, 'POST /media', {body: {type: 'sign', sign: {template: 'notice', headline: 'Closed'}}});
            const {id} = await pairScreen();
            const group = await expectBody(201, 'POST /groups', {body: {name: 'Cluj', screenIds: [id]}});
            const createPlaylist = async (fields) =>
                (await expectBody(201, 'POST /playlists', {body: {name: 'Menu', items: [{mediaId: media.id}], ...fields}})).id;
            const ownId = await createPlaylist({screenIds: [id]});
            const firstId = await createPlaylist({groupIds: [group.id]});
            const secondId = await createPlaylist({groupIds: [group.id], clearedPlaylistIds: [ownId]});
            const readContent = async () => {
                const {playlistId, groupIds, groupPlaylistIds} = await expectBody(200, `GET /screens/${id}`);

                return [playlistId, groupIds, groupPlaylistIds];
            };

            assert.deepEqual(await readContent(), [null, [group.id], [secondId, firstId]]);
            await expectResponse('not_found', `PATCH /screens/${id}`, {body: {addGroupIds: [createId()]}});
            await expectResponse(204, `DELETE /groups/${group.id}`);
            assert.deepEqual(await readContent(), [null, [], []]);
            assert.deepEqual((await expectBody(200, `GET /playlists/${firstId}`)).groupIds, []);
            await expectResponse(204, `DELETE /screens/${id}`);
        });

        test('accepts a refresh token once, again only with the same Idempotency-Key, and not after sign-out', async () => {
            const {refreshToken} = await signIn(target.users[0]);
            const createOptions = (key) => ({body: {refreshToken}, headers: {'idempotency-key': key}});

            await expectResponse(200, 'POST /auth/refresh', createOptions('first'));

            const session = await expectBody(200, 'POST /auth/refresh', createOptions('first'));

            await expectResponse('unauthorized', 'POST /auth/refresh', createOptions('second'));
            await expectResponse(204, 'POST /auth/logout', {accessToken: session.accessToken});
            await expectResponse('unauthorized', 'POST /auth/refresh', {body: {refreshToken: session.refreshToken}});
        });

        test('reserves the storage of a resumable upload once, until it is cancelled by its Idempotency-Key', async () => {
            const key = createId();
            const headers = {...TUS_HEADERS, 'idempotency-key': key, 'upload-length': '5000', 'upload-metadata': 'name VG91cg=='};
            const readUsedBytes = async () => (await expectBody(200, 'GET /me')).storageUsedBytes;
            const initialBytes = await readUsedBytes();
            const {id} = await expectBody(201, 'POST /uploads', {headers});

            assert.deepEqual(await expectBody(201, 'POST /uploads', {headers}), {id, offset: 0, mediaId: null});
            assert.equal(await readUsedBytes(), initialBytes + 5_000);
            await expectResponse(204, `DELETE /media/uploads/${key}`);
            await expectResponse('not_found', `DELETE /media/uploads/${key}`);
            assert.equal(await readUsedBytes(), initialBytes);
        });

        test('pairs, configures and unpairs a screen', async () => {
            const screen = COLLECTION_SCHEMAS.screens.parse(await pairScreen());
            const rotatedScreen = await expectBody(200, `PATCH /screens/${screen.id}`, {body: {rotation: 90}});

            assert.deepEqual([screen.status, screen.rotation, screen.resizeMode, screen.soundEnabled], ['pending', 0, 'fit', false]);
            assert.deepEqual([rotatedScreen.rotation, rotatedScreen.configVersion], [90, screen.configVersion + 1]);
            assert.ok(rotatedScreen.revision > screen.revision);
            await expectResponse('validation_failed', `PATCH /screens/${screen.id}`, {body: {rotation: 45}});
            await expectResponse('pairing_code_invalid', 'POST /screens/pair', {body: {code: '0000', name: 'Bar'}});
            await expectResponse('screen_offline', `POST /screens/${screen.id}/restart`);
            await expectResponse(204, `DELETE /screens/${screen.id}`);
        });

        test('raises configVersion only for a change that the player gets, and the revision only for a change', async () => {
            let screen = await pairScreen();
            const operatingHours = {days: [1], startTime: '08:00', endTime: '20:00'};

            for (const [body, expectedVersionStep, isRevisionRaised] of [
                [{name: screen.name, rotation: 0, playlistId: null, additionalPlaylistIds: []}, 0, false],
                [{operatingHours}, 0, true],
                [{operatingHours}, 0, false],
                [{name: 'Terrace', soundEnabled: true, operatingHours: null}, 1, true],
            ]) {
                const nextScreen = await expectBody(200, `PATCH /screens/${screen.id}`, {body});

                assert.deepEqual(
                    [body, nextScreen.configVersion - screen.configVersion, nextScreen.revision > screen.revision],
                    [body, expectedVersionStep, isRevisionRaised],
                );
                screen = nextScreen;
            }
        });

        test('keeps additional playlists in order, and raises configVersion once for an edit of their content', async () => {
            const {id} = await pairScreen();
            const items = [{mediaId: (await expectBody(201, 'POST /media', {file: FILE})).id}];
            const createPlaylist = async () => (await expectBody(201, 'POST /playlists', {body: {name: 'Lunch', items}})).id;
            const [firstId, secondId] = [await createPlaylist(), await createPlaylist()];

            await target.waitUntilProcessed?.({id: items[0].mediaId});

            for (const [route, body, expectedIds, expectedVersion] of [
                [`PATCH /screens/${id}`, {addPlaylistIds: [firstId]}, [firstId], 2],
                [`PATCH /screens/${id}`, {addPlaylistIds: [firstId, secondId]}, [secondId, firstId], 3],
                [`PATCH /screens/${id}`, {playlistId: firstId}, [secondId, firstId], 4],
                [`PATCH /playlists/${secondId}`, {name: 'Dinner', items}, [secondId, firstId], 4],
                [`PATCH /playlists/${secondId}`, {items: [...items, ...items]}, [secondId, firstId], 5],
                [`PATCH /playlists/${secondId}`, {items, screenIds: []}, [firstId], 6],
            ]) {
                await expectResponse(200, route, {body});

                const {additionalPlaylistIds, configVersion} = await expectBody(200, `GET /screens/${id}`);

                assert.deepEqual([body, additionalPlaylistIds, configVersion], [body, expectedIds, expectedVersion]);
            }

            await expectResponse(204, `DELETE /media/${items[0].mediaId}`, {query: {force: 'true'}});
        });

        test('gives a new screen the default settings, accepts Identify while it is pending, and versions a replaced player', async () => {
            const screen = await pairScreen();
            const body = {code: await target.createPairingCode(), screenId: screen.id};

            assert.deepEqual(screen, {...screen, ...DEFAULT_SCREEN_SETTINGS, status: 'pending'});
            await expectResponse(204, `POST /screens/${screen.id}/identify`);
            assert.equal((await expectBody(201, 'POST /screens/pair', {body})).configVersion, screen.configVersion + 1);
        });

        test('creates a folder once per key, pages the list with an ETag, and protects the tree', async () => {
            const options = {body: {name: ' Menus '}, headers: {'idempotency-key': 'folder'}};
            const parent = await expectBody(201, 'POST /folders', options);
            const child = await expectBody(201, 'POST /folders', {body: {name: 'Summer', parentId: parent.id}});
            const {headers, body: firstPage} = await expectResponse(200, 'GET /folders', {query: {limit: 1}});
            const lastPage = await expectBody(200, 'GET /folders', {query: {limit: 1, cursor: firstPage.nextCursor}});

            assert.deepEqual(await expectBody(201, 'POST /folders', options), {...parent, name: 'Menus'});
            assert.deepEqual([firstPage.items, lastPage], [[parent], {items: [child], nextCursor: null}]);
            await expectResponse(304, 'GET /folders', {query: {limit: 1}, headers: {'if-none-match': headers.etag}});
            await expectResponse('folder_not_empty', `DELETE /folders/${parent.id}`);
            await expectResponse('folder_cycle', `PATCH /folders/${parent.id}`, {body: {parentId: child.id}});
        });

        test('uploads a file, assigns playlists of it, and deletes them', async () => {
            const media = COLLECTION_SCHEMAS.media.parse(await expectBody(201, 'POST /media', {file: FILE}));
            const screen = await pairScreen();
            const body = {name: 'Lunch', items: [{mediaId: media.id}], screenIds: [screen.id], keepExisting: true};
            const first = COLLECTION_SCHEMAS.playlists.parse(await expectBody(201, 'POST /playlists', {body}));
            const second = await expectBody(201, 'POST /playlists', {body});

            async function getAssignment() {
                const {playlistId, additionalPlaylistIds, contentOverride} = await expectBody(200, `GET /screens/${screen.id}`);

                return [playlistId, additionalPlaylistIds, contentOverride];
            }

            assert.deepEqual([media.name, media.type, media.status], [FILE.name, 'image', 'processing']);
            assert.equal(userSchema.parse(await expectBody(200, 'GET /me')).storageUsedBytes, FILE.sizeBytes);
            assert.deepEqual([first.items[0].durationSec, first.items[0].position, first.screenIds], [10, 0, [screen.id]]);
            assert.deepEqual(await getAssignment(), [null, [second.id, first.id], null]);
            await expectResponse(200, `PATCH /screens/${screen.id}`, {
                body: {playlistId: second.id, contentOverride: {playlistId: second.id}},
            });
            assert.deepEqual(await getAssignment(), [second.id, [second.id, first.id], {playlistId: second.id, expiresAt: null}]);
            await expectResponse(204, `DELETE /playlists/${second.id}`);
            assert.deepEqual(await getAssignment(), [null, [first.id], null]);
            await expectResponse('playlist_conflict', `PATCH /playlists/${first.id}`, {
                body: {name: 'Dinner', updatedAt: '2000-01-01T00:00:00Z'},
            });
            await expectResponse('media_in_use', `DELETE /media/${media.id}`);
            await expectResponse(204, `DELETE /media/${media.id}`, {query: {force: 'true'}});
            assert.deepEqual((await expectBody(200, `GET /playlists/${first.id}`)).items, []);
        });

        test('accepts a replacement without a file only as the repeat of an accepted one', async () => {
            const {id} = await expectBody(201, 'POST /media', {file: FILE});
            const route = `PUT /media/${id}/file`;
            const headers = {'idempotency-key': 'replacement'};

            await expectResponse('unsupported_media_type', route, {headers, body: {}});
            await expectResponse(200, route, {headers, file: FILE});
            assert.equal((await expectBody(200, route, {headers, body: {}})).id, id);
        });

        test('refuses a replacement whose baseRevision precedes another file', async () => {
            const {id, revision} = await expectBody(201, 'POST /media', {file: FILE});
            const options = {query: {baseRevision: String(revision)}, file: FILE};

            await expectResponse(200, `PUT /media/${id}/file`, options);
            await expectResponse('media_conflict', `PUT /media/${id}/file`, options);
        });

        test('refuses a Write-Epoch below that of a committed write', async () => {
            const createOptions = (epoch) => ({headers: {'write-epoch': epoch}, body: {displayName: 'Ana'}});

            await expectResponse(200, 'PATCH /me', createOptions('10'));
            await expectResponse('not_found', `DELETE /folders/${createId()}`, createOptions('11'));
            assert.deepEqual((await expectBody('write_epoch_stale', 'PATCH /me', createOptions('9'))).error.details, {currentEpoch: 10});
            await expectResponse(200, 'PATCH /me', createOptions('10'));
        });

        test('reports zero for each hour and each day without plays', async () => {
            const summary = await expectBody(200, 'GET /reports/summary', {query: {from: '2026-03-01', to: '2026-03-03'}});

            assert.deepEqual(
                reportSummarySchema.parse(summary).days.map(({plays}) => plays),
                [0, 0, 0],
            );
            assert.deepEqual(dashboardSchema.parse(await expectBody(200, 'GET /dashboard')).playsPerHour, Array(24).fill(0));
        });
    });
}

test('both servers authorize each route by the same action', async (context) => {
    const server = await startTestServer();
    const entries = server.routes.map(({method, url, config}) => [`${method} ${url.replace(/:\w+/, ':id')}`, config?.action]);

    context.after(() => server.stop());
    assert.deepEqual(ACTION_BY_ROUTE, Object.fromEntries(entries.filter(([, action]) => action)));
});
