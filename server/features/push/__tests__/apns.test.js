import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startApnsMock} from '../../../testing/apnsMock.js';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {insertScreen} from '../../../testing/testRecords.js';
import {createTestStorage} from '../../../testing/testStorage.js';
import {waitUntil} from '../../../testing/waitUntil.js';

// The library itself tries 4 times, so the next request comes from the job's retry.
const UNAVAILABLE_REQUEST_COUNT = 4;
const REJECTIONS_BY_TOKEN = {unregistered: {status: 410, reason: 'Unregistered'}, 'not%20hex%3F': {status: 400, reason: 'BadDeviceToken'}};

const listRequests = (token) => apns.requests.filter((request) => request.token === token);
const apns = await startApnsMock(({token}) =>
    token === 'retried' && listRequests(token).length <= UNAVAILABLE_REQUEST_COUNT
        ? {status: 503, reason: 'ServiceUnavailable'}
        : REJECTIONS_BY_TOKEN[token],
);
const storage = await createTestStorage();
const servers = await Promise.all([startServerProcess(storage, apns.environment), startServerProcess(storage, apns.environment)]);

after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([apns.stop(), storage.destroy()]);
});

/** Registers `tokens`, raises an alert, and resolves to it once all of its jobs have finished. */
async function deliverAlert(tokens) {
    const operator = await servers[0].createOperator({locale: 'ro'});

    for (const [index, token] of tokens.entries()) {
        await operator.put(`/push/devices/phone-${index}`, {platform: 'ios', token});
    }

    const screen = await insertScreen(storage.database, operator, {name: 'Recepție', playerVersion: '0.1.0', lastSeenAt: '2999-01-01'});

    await waitUntil(() =>
        storage.database.queryRow(
            'SELECT FROM alerts WHERE screen_id = $1 AND is_notified AND NOT EXISTS (SELECT FROM graphile_worker.jobs)',
            [screen.id],
        ),
    );

    return (await operator.listAll('/alerts'))[0];
}

test('two processes send a notification to APNs once', async () => {
    const alert = await deliverAlert(['a1b2']);
    const [{headers, payload}, ...repeatedRequests] = listRequests('a1b2');

    assert.deepEqual(repeatedRequests, []);
    assert.deepEqual(payload, {
        id: headers['apns-collapse-id'],
        type: 'player_update',
        alertId: alert.id,
        screenId: alert.screenId,
        aps: {
            alert: {title: 'Actualizare de player pentru „Recepție”', body: 'Repornește playerul ca să treacă la noua versiune.'},
            sound: 'default',
            'thread-id': 'player_update',
        },
    });
    assert.deepEqual([headers['apns-topic'], headers['apns-push-type']], ['com.vitrina.app', 'alert']);
    assert.equal(JSON.parse(Buffer.from(headers.authorization.split('.')[1], 'base64url')).iss, apns.environment.APNS_TEAM_ID);
});

test('an invalid token is removed, and a temporary failure is retried for its own device only', async () => {
    await deliverAlert(['unregistered', 'not hex?', 'retried', 'accepted']);

    assert.deepEqual(await storage.database.queryRows('SELECT token FROM push_devices ORDER BY id'), [
        {token: 'retried'},
        {token: 'accepted'},
    ]);
    assert.deepEqual(
        ['unregistered', 'retried', 'accepted'].map((token) => listRequests(token).length),
        [1, UNAVAILABLE_REQUEST_COUNT + 1, 1],
    );
});
