import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {addCalendarDays, BYTES_PER_MEGABYTE, computeFreeBytes, getZonedTime} from '@vitrina/contract';
import sharp from 'sharp';
import {createSignedInClient} from '../../../server/testing/apiClient.js';
import {startTestServer} from '../../../server/testing/testServer.js';
import {waitUntil} from '../../../server/testing/waitUntil.js';
import {startSimulatedPlayers} from '../../simulatedPlayers/simulatedPlayers.js';
import {TEST_LOGINS} from '../../testLogins.js';
import {TIME_ZONE} from '../hotel.js';
import {seedDatabase} from '../seedDatabase.js';

const server = await startTestServer();
const signIn = ({email, password}) => createSignedInClient(server.url, {email, password});
const listUserIds = () => server.database.queryRows('SELECT id FROM users ORDER BY id');

after(() => server.stop());

test('a database with an account is not seeded', async (context) => {
    const {session} = await server.createOperator();

    context.after(() => server.database.query('DELETE FROM accounts'));
    assert.equal(await seedDatabase(server), false);
    assert.deepEqual(await listUserIds(), [{id: session.userId}]);
});

describe('a seed that follows an interrupted one', () => {
    let operator;
    let players;

    const findScreen = async (name) => (await operator.listAll('/screens')).find((screen) => screen.name === name);

    before(async () => {
        await assert.rejects(
            seedDatabase(server, (step) => assert.doesNotMatch(step, /plays/, 'interrupted')),
            /interrupted/,
        );
        await seedDatabase(server);
        players = await startSimulatedPlayers(server);
        operator = await signIn(TEST_LOGINS.operator);
    });

    after(() => players?.stop());

    test('is kept at the next start', async () => {
        const expectedUserIds = await listUserIds();

        assert.equal(await seedDatabase(server), true);
        assert.deepEqual(await listUserIds(), expectedUserIds);
    });

    test('has 12 screens with screenshots, of which the offline, failing and outdated ones have an open alert', async () => {
        const screens = await operator.listAll('/screens');
        const openAlerts = (await operator.listAll('/alerts')).filter((alert) => !alert.resolvedAt);

        assert.equal(screens.filter((screen) => screen.screenshotUrl).length, 12);
        assert.deepEqual(
            screens.filter((screen) => screen.status === 'offline').map((screen) => screen.name),
            ['Spa entrance', 'Terrace'],
        );
        assert.deepEqual(
            openAlerts.map((alert) => alert.screenName),
            ['Conference foyer', 'Terrace', 'Reception', 'Spa entrance'],
        );
    });

    test('has plays on every day of the last four weeks', async () => {
        const {date} = getZonedTime(Date.now(), TIME_ZONE);
        const {days} = await operator.get(`/reports/summary?from=${addCalendarDays(date, -29)}&to=${addCalendarDays(date, -2)}`);

        assert.equal(days.filter((day) => day.plays > 0).length, 28);
    });

    test('has a viewer, an editor, a limited user, an empty account and one with 10 MB left', async () => {
        const readUser = async (login) => (await signIn(login)).get('/me');

        assert.equal((await readUser(TEST_LOGINS.viewer)).role, 'viewer');
        assert.equal((await readUser(TEST_LOGINS.editor)).role, 'editor');
        assert.equal((await (await signIn(TEST_LOGINS.limited)).listAll('/screens')).length, 5);
        assert.equal((await readUser(TEST_LOGINS.empty)).storageUsedBytes, 0);
        assert.equal(computeFreeBytes(await readUser(TEST_LOGINS.lowStorage)), 10 * BYTES_PER_MEGABYTE);
    });

    test('has file sizes that sum to the storage used', async () => {
        const totalBytes = (await operator.listAll('/media')).reduce((sum, item) => sum + item.sizeBytes, 0);

        assert.equal(totalBytes, (await operator.get('/me')).storageUsedBytes);
    });

    test('has simulated players that apply a rotation and send a portrait screenshot', async () => {
        const {id, screenshotUrl} = await findScreen('Lobby');
        const {configVersion} = await operator.patch(`/screens/${id}`, {rotation: 90});
        const updatedScreen = await waitUntil(async () => {
            const screen = await findScreen('Lobby');

            return screen.appliedConfigVersion === configVersion && screen.screenshotUrl !== screenshotUrl && screen;
        });
        const {width, height} = await sharp(await operator.get(updatedScreen.screenshotUrl)).metadata();

        assert.deepEqual([width, height], [720, 1280]);
    });

    test('has an outdated player that a restart updates for good', async () => {
        const {id, updateAvailable} = await findScreen('Reception');

        assert.equal(updateAvailable, true);
        await operator.post(`/screens/${id}/restart`);
        await waitUntil(async () => !(await findScreen('Reception')).updateAvailable);
        assert.equal((await server.database.queryRows('SELECT DISTINCT "playerVersion" FROM dev.simulated_players')).length, 1);
    });
});
