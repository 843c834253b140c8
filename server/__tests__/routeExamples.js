// Creates the records that routeRequests.js refers to, and sends its requests. The access and bad-input tests vary their fields.

import {randomUUID} from 'node:crypto';
import {runAdminCommand} from '../admin/runAdminCommand.js';
import {setStorageQuota} from '../features/accounts/storage.js';
import {createUploadForm, uploadTestFile} from '../testing/testMedia.js';
import {registerTestPlayer} from '../testing/testPlayer.js';
import {insertScreen} from '../testing/testRecords.js';
import {startTestServer} from '../testing/testServer.js';
import {createRequestsByAccess, CREATION_HEADERS, JPEG, NOTICE, PAGE_URL} from './routeRequests.js';

/** Without Chromium, no generated URL is ever opened. */
export const ROUTE_SERVER_ENVIRONMENT = {CHROMIUM_PATH: '/missing/chromium', SIGNUP_ENABLED: 'true'};

/** `routesByName` is the server's route table, by "METHOD /url". */
export async function startRouteServer() {
    const server = await startTestServer(ROUTE_SERVER_ENVIRONMENT);
    const entries = server.routes.flatMap((route) => [route.method].flat().map((method) => [`${method} ${route.url}`, route]));

    // Fastify derives a HEAD route from each GET route.
    const isDerived = (name) => name.startsWith('HEAD ') && entries.some(([otherName]) => otherName === name.replace('HEAD', 'GET'));

    return Object.assign(server, {routesByName: new Map(entries.filter(([name]) => !isDerived(name)))});
}

/** Adds one record of each kind to the account of `operator`, which must have an alert after the upload. */
export async function createRecordFixture(database, operator, now) {
    const image = await uploadTestFile(operator, JPEG);
    const screen = await insertScreen(database, operator);
    const ids = {
        imageId: image.id,
        screenId: screen.id,
        installationId: randomUUID(),
        alertId: (await operator.get('/alerts?limit=1')).items[0].id,
        folderId: (await operator.post('/folders', {name: 'Menus'})).id,
        parentId: (await operator.post('/folders', {name: 'Archive'})).id,
        groupId: (await operator.post('/groups', {name: 'Windows', screenIds: [screen.id]})).id,
        webPageId: (await operator.post('/media', {type: 'webpage', name: 'Menu', url: PAGE_URL})).id,
        signId: (await operator.post('/media', {type: 'sign', sign: NOTICE})).id,
        playlistId: (await operator.post('/playlists', {name: 'Lunch', items: [{mediaId: image.id}]})).id,
    };
    const {token: memberToken} = await operator.post('/invitations', {role: 'viewer'});
    const {id: invitationId, token: invitationToken} = await operator.post('/invitations', {role: 'viewer'});
    const member = {token: memberToken, email: `${randomUUID()}@example.com`, displayName: 'Dan', password: randomUUID()};
    const {userId} = await operator.post('/auth/accept-invitation', member);
    const {url: resetUrl} = await operator.post(`/users/${userId}/password-reset-link`);
    const {id: sessionId} = await database.queryRow(
        `INSERT INTO sessions (user_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
         VALUES ($1, $2, $3, $2, $3) RETURNING id`,
        [operator.session.userId, randomUUID(), now],
    );
    const activityId = randomUUID();
    const plays = [{mediaId: image.id, startedAt: now.toISOString(), durationMs: 1_000, isContinuation: false, fileRevision: 0}];

    await operator.put(`/push/devices/${ids.installationId}`, {platform: 'android', token: randomUUID()});
    await operator.patch(`/folders/${ids.parentId}`, {name: 'Old menus'}, {headers: {'activity-id': activityId}});
    await screen.player.post('/player/plays', {batchId: 'first', plays});

    return {
        operator,
        ids: {...ids, invitationId, userId, sessionId, activityId},
        resetToken: new URL(resetUrl).searchParams.get('token'),
        invitationToken,
        image,
        plays,
        player: screen.player,
        pairingCode: (await registerTestPlayer(operator.baseUrl)).pairingCode,
    };
}

/** Adds an unfinished upload, which needs free storage, to the result of createRecordFixture. */
export async function addUploadFixture(fixture) {
    const {id: uploadId} = await fixture.operator.post('/uploads', undefined, {headers: CREATION_HEADERS});

    return {...fixture, ids: {...fixture.ids, uploadId}};
}

/** Resolves to a new account with one record of each kind. */
export async function createAccountFixture({clock, database, createOperator}) {
    // The upload fills the quota, which raises an alert.
    const operator = await createOperator({quotaBytes: JPEG.length});
    const {accountId} = operator;
    const fixture = await createRecordFixture(database, operator, clock.now());

    await runAdminCommand({database, clock}, {accountId, action: 'account.setQuota'}, (command) => setStorageQuota(command, 1_000_000));

    return addUploadFixture(fixture);
}

/** Returns a Map from each route's name to `{access, client, requests}`, where `client` may send the requests. */
export function createRouteExamples(fixture) {
    return new Map(
        Object.entries(createRequestsByAccess(fixture)).flatMap(([access, requestsByRouteName]) =>
            Object.entries(requestsByRouteName).map(([routeName, requests]) => [
                routeName,
                {
                    access,
                    client: access === 'player' ? fixture.player : fixture.operator,
                    requests: [requests].flat().map((request) => ({routeName, ...request})),
                },
            ]),
        ),
    );
}

export function sendRequest(client, {routeName, params, query, headers, body, form, upload, jpeg}) {
    const [method, url] = routeName.split(' ');
    const path = url.replace(/:(\w+)/, (_, name) => encodeURIComponent(params[name].toWellFormed()));
    const payload = (form && new URLSearchParams(form)) ?? (upload && createUploadForm(JPEG, upload)) ?? jpeg ?? body;

    return client.request(method, `${path}?${new URLSearchParams(query)}`, payload, {headers});
}

/** Returns `{path, value}` for every field of a request, at every depth. `path` starts with the request's part, such as "body". */
export function listFields({params, query, body, form, upload}) {
    const listDescendants = (value, path) =>
        Object.entries(value instanceof Object ? value : {}).flatMap(([key, child]) => [
            {path: [...path, key], value: child},
            ...listDescendants(child, [...path, key]),
        ]);

    return listDescendants({params, query, body, form, upload}, []).filter(({path}) => path.length > 1);
}

/** Returns a copy of `target` that has `value` at the path. */
export function replaceField(target, [key, ...remainingPath], value) {
    return Object.assign(Array.isArray(target) ? [] : {}, target, {
        [key]: remainingPath.length > 0 ? replaceField(target[key], remainingPath, value) : value,
    });
}
