import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());

test('each role and scope gets the alerts, the unread count and the notifications of its screens and of the storage', async () => {
    const {operator: owner, addScreen, checkAlerts, adjustStorage} = await createAlertScenario(server);
    const screens = [await addScreen({name: 'Cluj'}), await addScreen({name: 'Arad'})];
    const {id: groupId} = await owner.post('/groups', {name: 'Cluj', screenIds: [screens[0].id]});
    const member = await server.addUser(owner, 'viewer');
    const devicePath = `/push/devices/${randomUUID()}`;
    const listScreenNames = (value) => ['Arad', 'Cluj'].filter((name) => JSON.stringify(value).includes(name));

    await member.put(devicePath, {platform: 'android', token: randomUUID()});
    await adjustStorage(990);
    await checkAlerts(180_000);

    for (const {id} of await checkAlerts(120_000)) {
        await member.patch(`/alerts/${id}`, {read: false});
    }

    assert.deepEqual(listScreenNames(await owner.get(`/alerts?groupId=${groupId}`)), ['Cluj']);

    for (const role of ['viewer', 'editor', 'operator']) {
        for (const [groupIds, expectedNames] of [
            [null, ['Arad', 'Cluj']],
            [[groupId], ['Cluj']],
            [[], []],
        ]) {
            await owner.patch(`/users/${member.session.userId}`, {role, groupIds});

            const dashboard = await member.get('/dashboard');
            const {items: notifications} = await member.get(`${devicePath}/notifications`);

            for (const value of [await member.listAll('/alerts'), dashboard, notifications]) {
                assert.deepEqual(listScreenNames(value), expectedNames);
                assert.ok(JSON.stringify(value).includes('storage_low'));
            }

            assert.equal(dashboard.unreadAlertCount, expectedNames.length + 1);
            assert.equal(notifications.length, expectedNames.length > 0 ? 2 : 1);
        }
    }
});
