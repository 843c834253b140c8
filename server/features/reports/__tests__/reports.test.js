import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {LIMITS, listRangeDates} from '@vitrina/contract';
import fc from 'fast-check';
import {assertApiError} from '../../../testing/apiClient.js';
import {insertMediaRow, insertScreen} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {recordPlayBatches} from '../recordPlays.js';

const NOW = new Date('2027-03-30T12:00:00Z');
const RANGE = 'from=2027-03-27&to=2027-03-29';
const MS_PER_DAY = 86_400_000;
const server = await startTestServer();
const {database, clock} = server;

beforeEach(() => clock.setTime(NOW));
after(() => server.stop());

async function createFixture() {
    const operator = await server.createOperator();
    const screen = await insertScreen(database, operator, {timeZone: 'Europe/Bucharest'});

    return {operator, screen, mediaId: await insertMediaRow(database, operator)};
}

const createPlay = (mediaId, startedAt = '2027-03-28T12:00:00Z', durationMs = 10_000) => ({mediaId, startedAt, durationMs});
const sendPlays = (screen, plays, batchId = randomUUID()) => screen.player.post('/player/plays', {batchId, plays});
const readSummary = (operator, query = RANGE) => operator.get(`/reports/summary?${query}`);
const sumTotals = (rows) => ({
    plays: rows.reduce((total, row) => total + row.plays, 0),
    secondsPlayed: rows.reduce((total, row) => total + row.secondsPlayed, 0),
});

test("a play counts on its screen's local date, and a day without plays is a zero bar, across a daylight-saving change", async () => {
    const {operator, screen, mediaId} = await createFixture();

    // 00:30 on the 27th and the 29th in Bucharest, and one minute outside each end of the range.
    await sendPlays(
        screen,
        ['2027-03-26T22:30:00Z', '2027-03-29T00:30:00+03:00', '2027-03-26T21:59:00Z', '2027-03-29T21:00:00Z'].map((startedAt) =>
            createPlay(mediaId, startedAt),
        ),
    );

    assert.deepEqual(await readSummary(operator), {
        days: [
            {date: '2027-03-27', plays: 1, secondsPlayed: 10},
            {date: '2027-03-28', plays: 0, secondsPlayed: 0},
            {date: '2027-03-29', plays: 1, secondsPlayed: 10},
        ],
        topMedia: [{mediaId, name: 'Menu', deleted: false, plays: 2, secondsPlayed: 20}],
        screens: [{screenId: screen.id, name: 'Lobby', deleted: false, plays: 2, secondsPlayed: 20}],
        totals: {plays: 2, secondsPlayed: 20},
    });
});

test('six offline hours of plays arrive once, with their own times, when every batch is sent twice', async () => {
    const {operator, screen, mediaId} = await createFixture();
    const startMs = Date.parse('2027-03-28T22:00:00+03:00');
    const plays = Array.from({length: 2_160}, (_, index) => createPlay(mediaId, new Date(startMs + index * 10_000).toISOString()));

    await Promise.all(
        [0, 0, 1_000, 2_000, 1_000, 2_000].map((offset) => sendPlays(screen, plays.slice(offset, offset + 1_000), `batch ${offset}`)),
    );

    assert.deepEqual(
        (await readSummary(operator)).days.map((day) => day.plays),
        [0, 720, 1_440],
    );
});

test('a batchId is scoped to its screen', async () => {
    const {operator, screen, mediaId} = await createFixture();

    await sendPlays(screen, [createPlay(mediaId)], '1');
    await sendPlays(await insertScreen(database, operator), [createPlay(mediaId)], '1');

    assert.equal((await readSummary(operator)).totals.plays, 2);
});

test("unknown media, another account's media and out-of-range times are ignored, and the rest of the batch counts", async () => {
    const [{operator, screen, mediaId}, other] = await Promise.all([createFixture(), createFixture()]);

    await sendPlays(screen, []);
    await sendPlays(screen, [
        ...[randomUUID(), other.mediaId, screen.id, mediaId.toUpperCase()].map((id) => createPlay(id)),
        ...['1970-01-01T00:00:09Z', '2010-01-01T00:00:00Z', '2999-01-01T00:00:00Z'].map((startedAt) => createPlay(mediaId, startedAt)),
    ]);

    assert.deepEqual(await database.queryRows('SELECT date, plays FROM daily_plays WHERE screen_id = $1', [screen.id]), [
        {date: '2027-03-28', plays: 1},
    ]);
    assert.equal((await operator.get('/dashboard')).playsLast24h, 0);
    assert.equal((await readSummary(other.operator)).totals.plays, 0);
});

test('plays follow a rename, stay under the last name after deletion, and still count when they arrive late', async () => {
    const {operator, screen, mediaId} = await createFixture();

    await sendPlays(screen, [createPlay(mediaId)]);
    await database.query("UPDATE media SET name = 'Spring menu' WHERE id = $1", [mediaId]);
    assert.equal((await readSummary(operator)).topMedia[0].name, 'Spring menu');

    await database.query('DELETE FROM media WHERE id = $1', [mediaId]);
    await sendPlays(screen, [createPlay(mediaId)]);
    await operator.delete(`/screens/${screen.id}`);

    const {topMedia, screens} = await readSummary(operator, `${RANGE}&screenId=${screen.id}&mediaId=${mediaId}`);

    assert.deepEqual(topMedia, [{mediaId, name: 'Spring menu', deleted: true, plays: 2, secondsPlayed: 20}]);
    assert.deepEqual(screens, [{screenId: screen.id, name: 'Lobby', deleted: true, plays: 2, secondsPlayed: 20}]);
    assert.deepEqual(await operator.listAll(`/reports/plays?${RANGE}`), [
        {date: '2027-03-28', screenId: screen.id, screenName: 'Lobby', mediaId, mediaName: 'Spring menu', plays: 2, secondsPlayed: 20},
    ]);
});

test('fractions of a second add up across batches', async () => {
    const {operator, screen, mediaId} = await createFixture();

    for (let index = 0; index < 5; index += 1) {
        await sendPlays(screen, [createPlay(mediaId, undefined, 400.2)]);
    }

    assert.deepEqual((await readSummary(operator)).totals, {plays: 5, secondsPlayed: 2});
});

test('after parallel transactions, every list and every page agrees with the totals under every filter', async () => {
    const operator = await server.createOperator();
    const screenIds = await Promise.all(['A', 'B', 'C'].map(async (name) => (await insertScreen(database, operator, {name})).id));
    const mediaIds = await Promise.all([...'ABCDEFGH'].map((name) => insertMediaRow(database, {accountId: operator.accountId, name})));
    const startedAtArbitrary = fc.constantFrom(
        '2027-03-27T09:00:00Z',
        '2027-03-28T09:00:00Z',
        '2027-03-29T13:00:00Z',
        '2027-03-29T14:00:00Z',
    );
    const playArbitrary = fc.record({mediaId: fc.constantFrom(...mediaIds), startedAt: startedAtArbitrary, durationMs: fc.nat(20_000)});
    const batches = fc
        .sample(fc.record({screenId: fc.constantFrom(...screenIds), plays: fc.array(playArbitrary, {minLength: 10})}), {
            seed: 7,
            numRuns: 60,
        })
        .map((batch, index) => ({...batch, batchId: String(index)}));

    // Each batch is part of up to three transactions.
    await Promise.all(batches.map((_, index) => recordPlayBatches(database, batches.slice(index, index + 3), NOW)));

    for (const filter of [{}, {screenId: screenIds[1]}, {mediaId: mediaIds[2]}, {screenId: screenIds[0], mediaId: mediaIds[0]}]) {
        const query = `${RANGE}&${new URLSearchParams(filter)}`;
        const {days, topMedia, screens, totals} = await readSummary(operator, query);
        const expectedPlays = batches
            .flatMap(({screenId, plays}) => plays.map((play) => ({...play, screenId})))
            .filter((play) => Object.entries(filter).every(([field, id]) => play[field] === id));

        assert.equal(totals.plays, expectedPlays.length);
        assert.deepEqual(
            [days, topMedia, screens, await operator.listAll(`/reports/plays?${query}`, 5)].map(sumTotals),
            Array(4).fill(totals),
        );
        assert.deepEqual(
            topMedia,
            topMedia.toSorted((left, right) => right.plays - left.plays),
        );
    }
});

test('the CSV keeps accents, separators and formula characters as text', async () => {
    const operator = await server.createOperator();
    const screen = await insertScreen(database, operator, {name: 'Recepție; előtér'});
    const cellsByName = {'=1+1': "'=1+1", '+40': "'+40", '-50%': "'-50%", '@bar': "'@bar", 'ședință "ő", ű': '"ședință ""ő"", ű"'};
    const expectedLines = [];

    for (const [name, cell] of Object.entries(cellsByName)) {
        const mediaId = await insertMediaRow(database, {accountId: operator.accountId, name});

        await sendPlays(screen, [createPlay(mediaId)]);
        expectedLines.push(`2027-03-28,"Recepție; előtér",${cell},1,10,${screen.id},${mediaId}`);
    }

    const {headers, body} = await operator.request('GET', `/reports/plays.csv?${RANGE}`);
    const [header, ...lines] = body.toString().trimEnd().split('\r\n');

    assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.equal(header, '\ufeffdate,screenName,mediaName,plays,secondsPlayed,screenId,mediaId');
    assert.deepEqual(lines.sort(), expectedLines.sort());
    assert.equal(String(await operator.get('/reports/plays.csv?from=2027-01-01&to=2027-01-01')), `${header}\r\n`);
});

test('a Romanian or Hungarian CSV has headings in that language, and semicolons', async () => {
    const operator = await server.createOperator();
    const screen = await insertScreen(database, operator, {name: 'Bar; terasă'});
    const mediaId = await insertMediaRow(database, {accountId: operator.accountId, name: 'Kávé,=1+1'});

    await sendPlays(screen, [createPlay(mediaId)]);

    for (const [locale, expectedHeader] of Object.entries({
        ro: 'Data;Ecran;Fișier media;Redări;Secunde pe ecran;ID ecran;ID fișier media',
        hu: 'Dátum;Kijelző;Médiafájl;Lejátszások;Lejátszási idő (mp);Kijelző azonosítója;Médiafájl azonosítója',
    })) {
        assert.equal(
            String(await operator.get(`/reports/plays.csv?${RANGE}&locale=${locale}`)),
            `\ufeff${expectedHeader}\r\n2027-03-28;"Bar; terasă";"Kávé,'=1+1";1;10;${screen.id};${mediaId}\r\n`,
        );
    }
});

test('a CSV at the row limit is compressed, and one more row is refused only when bounded', async () => {
    const {operator, screen, mediaId} = await createFixture();

    await database.query(
        `INSERT INTO daily_plays (account_id, screen_id, media_id, plays, duration_ms, date)
         SELECT $1, $2, lpad(row_index::text, 32, '0')::uuid, 1, 1000, '2027-03-27' FROM generate_series(1, $3::int) AS row_index`,
        [operator.accountId, screen.id, LIMITS.reportExportRows],
    );
    await database.query('ANALYZE daily_plays');

    const {headers, body} = await operator.request('GET', `/reports/plays.csv?${RANGE}&bounded=true`, undefined, {
        headers: {'accept-encoding': 'gzip'},
    });

    assert.equal(headers.get('content-encoding'), 'gzip');
    assert.equal(body.toString().split('\r\n').slice(1, -1).length, LIMITS.reportExportRows);

    await sendPlays(screen, [createPlay(mediaId)]);
    assertApiError(await operator.request('GET', `/reports/plays.csv?${RANGE}&bounded=true`), 409, 'limit_exceeded');
    assert.equal(
        String(await operator.get(`/reports/plays.csv?${RANGE}`))
            .split('\r\n')
            .slice(1, -1).length,
        LIMITS.reportExportRows + 1,
    );
    await database.query('DELETE FROM daily_plays WHERE account_id = $1', [operator.accountId]);
});

test('a CSV of several pages has each row once', async () => {
    const {operator, screen} = await createFixture();
    const mediaIds = await Promise.all([...'ABCDEF'].map((name) => insertMediaRow(database, {accountId: operator.accountId, name})));
    const plays = listRangeDates('2026-03-29', '2027-03-29').flatMap((date) => mediaIds.map((id) => createPlay(id, `${date}T10:00:00Z`)));

    await recordPlayBatches(database, [{screenId: screen.id, batchId: 'history', plays}], NOW);

    const lines = String(await operator.get('/reports/plays.csv?from=2026-03-29&to=2027-03-29'))
        .split('\r\n')
        .slice(1, -1);

    assert.deepEqual([lines.length, new Set(lines).size], [366 * 6, 366 * 6]);
});

test("an invalid range names its field, and another account's id is not found", async () => {
    const [{operator}, other] = await Promise.all([createFixture(), createFixture()]);

    for (const path of ['/reports/summary', '/reports/plays', '/reports/plays.csv']) {
        const requestReport = (query) => operator.request('GET', `${path}?${query}`);

        assert.equal(
            (await requestReport('from=2026-03-28&to=2027-03-29')).body.error.message,
            'to: must give a range of at most 366 days',
        );
        assert.equal((await requestReport('from=2027-03-02&to=2027-03-01')).body.error.message, 'to: must be on or after from');
        assertApiError(await requestReport('from=2027-02-30&to=2027-03-09'), 400, 'validation_failed');
        assertApiError(await requestReport(`${RANGE}&screenId=${other.screen.id}`), 404, 'not_found');
        assertApiError(await requestReport(`${RANGE}&mediaId=${other.mediaId}`), 404, 'not_found');
    }
});

test('cleanup keeps three years of totals, and the newest batch ids of a screen however long it is offline', async () => {
    const {operator, screen, mediaId} = await createFixture();
    const countRows = async (table) => (await database.queryRow(`SELECT count(*) FROM ${table} WHERE screen_id = $1`, [screen.id])).count;
    const runCleanupAfter = async (dayCount) => {
        clock.setTime(NOW.getTime() + dayCount * MS_PER_DAY);
        await server.context.scheduler.runTask('deleteExpiredPlays');
        await operator.signIn();
    };

    await database.query(
        "INSERT INTO play_batches SELECT $1, $2::timestamptz - age * interval '1 second', age FROM generate_series(1, 150) AS age",
        [screen.id, NOW],
    );
    await sendPlays(screen, [createPlay(mediaId)], 'unacknowledged');
    await runCleanupAfter(1_090);
    await sendPlays(screen, [createPlay(mediaId)], 'unacknowledged');

    assert.deepEqual([(await readSummary(operator)).totals.plays, await countRows('play_batches')], [1, 100]);

    await operator.delete(`/screens/${screen.id}`);
    await runCleanupAfter(1_100);

    assert.deepEqual(await Promise.all(['daily_plays', 'daily_screen_plays', 'play_batches'].map(countRows)), [0, 0, 0]);
    assert.deepEqual((await readSummary(operator)).topMedia, []);
});
