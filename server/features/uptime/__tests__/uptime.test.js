import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {OFFLINE_THRESHOLD_MS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer, waitForScreen} from '../../../testing/testPlayer.js';
import {insertScreen} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {recordServerHeartbeat} from '../serverDowntime.js';

const RANGE = 'from=2031-03-03&to=2031-03-03';
const server = await startTestServer();
const {database, clock} = server;

const getInstant = (time) => new Date(`2031-03-03T${time}Z`);
const readItems = async (operator, query = '') => (await operator.get(`/reports/uptime?${RANGE}${query}`)).items;

beforeEach(async () => {
    clock.setTime(getInstant('12:00'));
    await database.query('DELETE FROM server_downtimes');
});
after(() => server.stop());

/** Inserts a screen that was paired at the first of `times`, and heard from only at the others. */
async function insertScreenSeenAt(operator, times, options) {
    const screen = await insertScreen(database, operator, {...options, lastSeenAt: getInstant(times[0])});

    for (const time of times.slice(1)) {
        await screen.setLastSeenAt(getInstant(time));
    }

    return screen;
}

test("a player's failure and its later disconnection are recorded separately, from its pairing on", async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const screenId = player.screen.id;
    const playback = {state: 'failing', failedMediaIds: [], storedFileCount: 0, fileCount: 1};
    const status = {type: 'status', resolution: '1920x1080', soundBlocked: false, offlineCapable: true};

    async function sendAt(time, message) {
        clock.setTime(getInstant(time));
        player.sendMessage(message);
        await waitForScreen(operator, screenId, ({lastSeenAt}) => Date.parse(lastSeenAt) >= getInstant(time).getTime());
    }

    await sendAt('12:01', {...status, playback});
    await sendAt('12:02:30', {type: 'heartbeat'});
    await sendAt('12:10', {...status, playback: {...playback, state: 'playing'}});

    const [item] = await readItems(operator, `&screenId=${screenId}`);
    const roundSeconds = (seconds) => Math.round(seconds / 30) * 30;

    assert.deepEqual([item.openSec, item.offlineSec, item.failingSec].map(roundSeconds), [600, 450, 90]);
    assert.deepEqual(
        item.outages.map(({type}) => type),
        ['offline', 'failing'],
    );
    assertFields(item, {outageCount: 1, failureCount: 1});
    await player.disconnect();
});

test('only a gap above OFFLINE_THRESHOLD_MS writes a row', async () => {
    const screen = await insertScreenSeenAt(await server.createOperator(), ['11:00']);
    const startMs = getInstant('11:00').getTime();
    const listOutages = () => database.queryRows('SELECT type FROM outages WHERE screen_id = $1', [screen.id]);

    await screen.setLastSeenAt(new Date(startMs + OFFLINE_THRESHOLD_MS));
    assert.deepEqual(await listOutages(), []);
    await screen.setLastSeenAt(new Date(startMs + 2 * OFFLINE_THRESHOLD_MS + 1));
    assert.deepEqual(await listOutages(), [{type: 'offline'}]);
});

test('lists the worst screen first, within opening hours, and exports screens and outages in local time', async () => {
    const operator = await server.createOperator();
    const operatingHours = {
        days: [1],
        startTime: '09:00',
        endTime: '10:00',
        additionalWindows: [{days: [1], startTime: '13:00', endTime: '18:00'}],
    };

    await insertScreenSeenAt(operator, ['11:59'], {name: 'Bar'});

    const {id} = await insertScreenSeenAt(operator, ['06:00', '07:30', '07:31', '11:30'], {
        name: '=Terasă',
        timeZone: 'Europe/Bucharest',
        operatingHours,
    });
    const items = await readItems(operator);
    const readLines = async (name, query) => (await operator.get(`/reports/${name}.csv?${RANGE}${query}`)).toString().trim().split('\r\n');

    assertFields(items[0], {screenId: id, openSec: 7_200, offlineSec: 7_140, outageCount: 3, recordedSince: '2031-03-03T06:00:00.000Z'});
    assertFields(items[1], {name: 'Bar', offlineSec: 0, outageCount: 0});
    assert.equal((await readLines('uptime', '&locale=ro'))[1], `'=Terasă;"0,8";7200;7140;3;0;2031-03-03 08:00;${id}`);
    assert.deepEqual((await readLines('outages', '&locale=hu')).slice(1), [
        `'=Terasă;Offline;2031-03-03 13:30;;1800;${id}`,
        `'=Terasă;Offline;2031-03-03 09:31;2031-03-03 13:30;3540;${id}`,
        `'=Terasă;Offline;2031-03-03 08:00;2031-03-03 09:30;1800;${id}`,
    ]);
});

test('a change of the opening hours or of the time zone applies from then on', async () => {
    const operator = await server.createOperator();
    const createHours = (startTime, endTime) => ({days: [1], startTime, endTime});
    const {id} = await insertScreenSeenAt(operator, ['06:00'], {operatingHours: createHours('08:00', '10:00')});
    const readMinutes = async () =>
        (await readItems(operator)).flatMap(({openSec, offlineSec}) => [openSec, offlineSec].map((seconds) => Math.round(seconds / 60)));

    await operator.patch(`/screens/${id}`, {operatingHours: createHours('06:00', '14:30')});
    assert.deepEqual(await readMinutes(), [120, 120]);

    // It is then 14:20 in Bucharest, 10 minutes before closing.
    clock.setTime(getInstant('12:20'));
    await operator.patch('/screens', {screenIds: [id], changes: {timeZone: 'Europe/Bucharest'}});
    clock.setTime(getInstant('12:50'));
    assert.deepEqual(await readMinutes(), [150, 150]);
});

test('an outage that spans the whole range counts', async () => {
    const operator = await server.createOperator();
    const screen = await insertScreen(database, operator, {lastSeenAt: new Date('2031-02-01')});

    await screen.setLastSeenAt(getInstant('12:00'));

    const {items} = await operator.get('/reports/uptime?from=2031-02-10&to=2031-02-10');

    assertFields(items[0], {openSec: 86_400, offlineSec: 86_400, outageCount: 1});
});

test("the server's downtime is not counted, but the time that a screen stays away after it is", async () => {
    const operator = await server.createOperator();

    await database.query('INSERT INTO server_downtimes VALUES ($1, $2)', [getInstant('11:00'), getInstant('11:57')]);
    await insertScreenSeenAt(operator, ['10:59:30', '11:58', '11:59'], {name: 'Returned'});
    await insertScreenSeenAt(operator, ['10:59:30'], {name: 'Absent'});

    const [absent, returned] = await readItems(operator);

    assertFields(absent, {name: 'Absent', offlineSec: 60, outageCount: 1});
    assertFields(returned, {offlineSec: 0, outageCount: 0, serverDownSec: 3_420});
});

test('processes that start together record one downtime, and none while any of them runs', async () => {
    const runProcesses = () => Promise.all([1, 2, 3].map(() => recordServerHeartbeat(database)));
    const listDowntimes = () => database.queryRows("SELECT date_part('hour', ended_at - started_at) AS hours FROM server_downtimes");

    await runProcesses();
    await database.query('DELETE FROM server_downtimes');
    await runProcesses();
    assert.deepEqual(await listDowntimes(), []);
    await database.query("UPDATE server_heartbeat SET last_seen_at = now() - interval '1 hour'");
    await runProcesses();
    assert.deepEqual(await listDowntimes(), [{hours: 1}]);
});

test("groupId and a user's groups limit the screens", async () => {
    const operator = await server.createOperator();
    const member = await insertScreenSeenAt(operator, ['11:00']);
    const other = await insertScreenSeenAt(operator, ['10:00']);
    const group = await operator.post('/groups', {name: 'Cluj', screenIds: [member.id]});
    const limitedUser = await server.addUser(operator, 'viewer', [group.id]);

    for (const items of [await readItems(operator, `&groupId=${group.id}`), await readItems(limitedUser)]) {
        assert.deepEqual(
            items.map(({screenId}) => screenId),
            [member.id],
        );
    }

    assertApiError(await limitedUser.request('GET', `/reports/uptime?${RANGE}&screenId=${other.id}`), 404, 'not_found');
});
