import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {MS_PER_DAY, PAIRING_CODE_TTL_MS, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {createToken} from '../../../platform/http/tokens.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {createTestImage} from '../../../testing/testMedia.js';
import {pairTestPlayer, registerTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const REVOCATIONS = {
    unpairing: (operator, {screen}) => operator.delete(`/screens/${screen.id}`),
    'Replace player': async (operator, {screen}) =>
        operator.post('/screens/pair', {code: (await registerTestPlayer(server.url)).pairingCode, screenId: screen.id}),
};

afterEach(() => server.clock.resetTime());
after(() => server.stop());

function requestCode(playerToken) {
    return server.anonymous.request('POST', '/player/register', {playerToken, playerVersion: '1.1.0', resolution: '1920x1080'});
}

async function assertHelloRefused(player, expectedType, helloFields) {
    await player.connect(helloFields);
    assert.equal(await player.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.deepEqual(player.messages, [{type: expectedType}]);
}

for (const [name, revokeToken] of Object.entries({
    ...REVOCATIONS,
    "the account's deletion": ({accountId}) => server.database.query('DELETE FROM accounts WHERE id = $1', [accountId]),
})) {
    test(`a player that was offline during ${name} gets \`unpaired\` years later, and no code for its token`, async () => {
        const operator = await server.createOperator();
        const player = await pairTestPlayer(operator);

        await player.disconnect();
        await revokeToken(operator, player);
        server.clock.advanceTime(2_000 * MS_PER_DAY);
        await Promise.all(['purgePlayerRegistrations', 'deleteExpiredPlays'].map((task) => server.context.scheduler.runTask(task)));

        await assertHelloRefused(player, 'unpaired');
        assertApiError(await requestCode(player.playerToken), 401, 'unauthorized');
        assert.deepEqual(await server.database.queryRows('SELECT * FROM final_play_grants'), []);
    });
}

for (const [name, revokeToken] of Object.entries(REVOCATIONS)) {
    test(`a play that is in progress at ${name} counts once, with all of its seconds`, async () => {
        server.clock.setTime('2027-01-04T23:00:00Z');

        const operator = await server.createOperator();
        const player = await pairTestPlayer(operator, {timeZone: 'Asia/Tokyo'});
        const play = {mediaId: await insertMediaRow(server.database, operator), startedAt: '2027-01-04T22:59:00Z', durationMs: 52_400};
        const plays = [
            {...play, durationMs: 7_400, isContinuation: true},
            {...play, startedAt: '2027-01-04T23:01:00Z'},
        ];
        const postFinalPlays = () =>
            server.anonymous.request('POST', '/player/final-plays', {playerToken: player.playerToken, batchId: 'last', plays});
        const readTotals = async () => (await operator.get('/reports/summary?from=2027-01-05&to=2027-01-05')).totals;

        await player.client.post('/player/plays', {batchId: 'first', plays: [play]});
        assertApiError(await postFinalPlays(), 401, 'unauthorized');
        assert.deepEqual(await readTotals(), {plays: 1, secondsPlayed: 52});

        await revokeToken(operator, player);
        assert.deepEqual([(await postFinalPlays()).status, (await postFinalPlays()).status], [204, 204]);
        assert.deepEqual(await readTotals(), {plays: 1, secondsPlayed: 60});
        assert.equal((await operator.get('/dashboard')).playsLast24h, 1);

        server.clock.advanceTime(MS_PER_DAY);
        assertApiError(await postFinalPlays(), 401, 'unauthorized');
    });
}

test('an unknown token gets `unknownToken`, and a code that pairs that same token', async () => {
    const operator = await server.createOperator();
    const player = await registerTestPlayer(server.url);
    const playerToken = createToken();

    await assertHelloRefused(player, 'unknownToken', {playerToken});

    const [{body}, {body: parallelBody}] = await Promise.all([requestCode(playerToken), requestCode(playerToken)]);

    assert.equal(parallelBody.pairingCode, body.pairingCode);
    server.clock.advanceTime(PAIRING_CODE_TTL_MS + 1);
    await requestCode(playerToken);
    await (await operator.signIn()).post('/screens/pair', {code: body.pairingCode, name: 'Recovered'});
    await player.connect({playerToken});

    assert.equal((await player.takeConfig()).name, 'Recovered');
    assertApiError(await requestCode(playerToken), 401, 'unauthorized');
    assertApiError(await requestCode('short'), 400, 'validation_failed');
});

test("unpairing deletes the screen's previous screenshots at once, and no other screen's", async () => {
    const operator = await server.createOperator();
    const [player, otherPlayer] = await Promise.all([pairTestPlayer(operator), pairTestPlayer(operator)]);
    const jpeg = await createTestImage({format: 'jpeg'});
    const urls = [];

    for (const {client, screen} of [player, player, otherPlayer, otherPlayer]) {
        await client.post('/player/screenshot', jpeg, {headers: {'content-type': 'image/jpeg'}});

        const {screenshotUrl, screenshotThumbnailUrl} = await operator.get(`/screens/${screen.id}`);

        urls.push(screenshotUrl, screenshotThumbnailUrl);
    }

    await REVOCATIONS.unpairing(operator, player);

    const statuses = await Promise.all(urls.map(async (url) => (await server.anonymous.request('GET', url)).status));

    assert.deepEqual(statuses, [404, 404, 404, 404, 200, 200, 200, 200]);
});
