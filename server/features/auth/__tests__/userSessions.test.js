import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MS_PER_DAY} from '@vitrina/contract';
import {assertApiError, createSignedInClient} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());

const signInPhone = ({credentials}, deviceName) => createSignedInClient(server.url, {...credentials, deviceName});

test('the list has the current session first, then the latest active, and no expired one', async () => {
    server.clock.setTime('2026-01-01T08:00:00Z');

    const expiredClient = await server.createOperator();

    server.clock.advanceTime(89 * MS_PER_DAY);

    const tablet = await signInPhone(expiredClient, 'iPad');

    await signInPhone(expiredClient);
    server.clock.advanceTime(2 * MS_PER_DAY);

    const phone = await signInPhone(expiredClient, ' Pixel 8 ');

    server.clock.advanceTime(60_000);
    await server.anonymous.post('/auth/refresh', {refreshToken: tablet.session.refreshToken});

    assert.deepEqual(
        (await phone.get('/me/sessions')).items.map(({deviceName, isCurrent, createdAt, lastActiveAt}) => [
            deviceName,
            isCurrent,
            createdAt,
            lastActiveAt,
        ]),
        [
            ['Pixel 8', true, '2026-04-02T08:00:00.000Z', '2026-04-02T08:00:00.000Z'],
            ['iPad', false, '2026-03-31T08:00:00.000Z', '2026-04-02T08:01:00.000Z'],
            [null, false, '2026-03-31T08:00:00.000Z', '2026-03-31T08:00:00.000Z'],
        ],
    );
});

test("a user ends another of their sessions with its push registration, and never another user's", async () => {
    const owner = await server.createOperator();
    const viewer = await server.addUser(owner, 'viewer');
    const lostPhone = await signInPhone(viewer, 'iPhone 15');
    const [{id}] = (await lostPhone.get('/me/sessions')).items;

    await lostPhone.put('/push/devices/lost', {platform: 'ios', token: 'token'});
    assertApiError(await owner.request('DELETE', `/me/sessions/${id}`), 404, 'not_found');
    await viewer.delete(`/me/sessions/${id}`);

    assertApiError(await lostPhone.request('GET', '/me'), 401, 'unauthorized');
    assertApiError(await lostPhone.request('POST', '/auth/refresh', {refreshToken: lostPhone.session.refreshToken}), 401, 'unauthorized');
    assert.deepEqual(await server.database.queryRows('SELECT FROM push_devices'), []);

    const [ownSession] = (await viewer.get('/me/sessions')).items;

    await viewer.delete(`/me/sessions/${ownSession.id}`, undefined, {headers: {'write-epoch': '1'}});
    assertApiError(await viewer.request('GET', '/me'), 401, 'unauthorized');
});
