import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {startTestServer} from '../../../testing/testServer.js';

const DOWNTIME_MS = 600_000;
const server = await startTestServer();
const {clock, storage} = server;

after(() => server.stop());

async function assertOnlyAbsentScreenAlerts(startTime, simulateDowntime) {
    const {addScreen, checkAlerts} = await createAlertScenario(server, {startTime});
    const [returningScreen] = await Promise.all([addScreen({name: 'Returning'}), addScreen({name: 'Absent'})]);

    await simulateDowntime();
    assert.deepEqual(await checkAlerts(), []);
    assert.deepEqual(await checkAlerts(60_000), []);

    await returningScreen.setLastSeenAt(clock.now());
    assert.deepEqual(
        (await checkAlerts(61_000)).map(({screenName}) => screenName),
        ['Absent'],
    );
}

test('after 10 minutes without the server, only a screen that stays away alerts', () =>
    assertOnlyAbsentScreenAlerts('2025-06-02T09:00:00Z', () => server.restart(() => clock.advanceTime(DOWNTIME_MS))));

test('after 10 minutes without the database, only a screen that stays away alerts', () =>
    assertOnlyAbsentScreenAlerts('2025-06-03T09:00:00Z', async () => {
        const reconnection = new Promise((resolve) => server.context.bus.subscribe('reconnected', resolve));

        await storage.runDuringOutage(async () => {
            await assert.rejects(server.context.scheduler.runTask('checkAlerts'), {code: 'service_unavailable'});
            clock.advanceTime(DOWNTIME_MS);
        });
        await reconnection;
    }));

test('after the machine was suspended for 10 minutes, only a screen that stays away alerts', ({mock}) =>
    assertOnlyAbsentScreenAlerts('2025-06-04T09:00:00Z', () => {
        const getSystemTimeMs = Date.now;

        clock.advanceTime(DOWNTIME_MS);
        mock.method(Date, 'now', () => getSystemTimeMs() + DOWNTIME_MS);
    }));
