import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {addCalendarDays, listRangeDates} from '@vitrina/contract';
import {recordPlayBatches} from '../server/features/reports/recordPlays.js';
import {uploadTestImage} from '../server/testing/testMedia.js';
import {insertMediaRow, insertScreen} from '../server/testing/testRecords.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {createItems, openPairedPlayer} from './player/pairedPlayer.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();
const {server} = harness;
const {database} = server;
const startDate = new Date().toISOString().slice(0, 10);
const getDate = (dayOffset) => addCalendarDays(startDate, dayOffset);

/** Creates an account with one screen. `recordPlays(mediaId, dates)` adds one play of 10 s for each entry of `dates`. */
async function createFixture(mediaNames) {
    const operator = await server.createOperator();
    const screen = await insertScreen(database, operator, {name: 'Recepție; előtér'});
    const mediaIds = await Promise.all(mediaNames.map((name) => insertMediaRow(database, {accountId: operator.accountId, name})));

    function recordPlays(mediaId, dates) {
        const plays = dates.map((date) => ({mediaId, startedAt: `${date}T12:00:00Z`, durationMs: 10_000}));

        return recordPlayBatches(database, [{screenId: screen.id, batchId: randomUUID(), plays}], new Date());
    }

    return {operator, screen, mediaIds, recordPlays};
}

async function openReport(user, from, to, options) {
    const app = await harness.openApp({user, path: '/reports', ...options});

    await app.getByTestId('report-range').click();
    await app.page.getByTestId('range-from').fill(from);
    await app.page.getByTestId('range-to').fill(to);
    await app.getByTestId('range-apply').click();
    await waitUntil(async () => (await app.getByTestId('chart-bar').count()) === listRangeDates(from, to).length);

    return app;
}

function readBarPlays(app) {
    return app.getByTestId('chart-bar').evaluateAll((bars) => bars.map(({ariaLabel}) => Number(ariaLabel.match(/ (\d+) plays?,/)[1])));
}

/** Resolves to the plays of each media row, followed by those of each screen row. */
async function readRowPlays(app) {
    return (await app.getByTestId(/^report-row/).allInnerTexts()).map((text) => Number(text.split('\n')[1]));
}

async function exportCsv(app) {
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.getByTestId('report-export').click()]);

    return {fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8')};
}

const waitForDayDetails = (app, hasText) => waitForText(app, 'chart-details', hasText);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test('acceptance check 11: Reports', async () => {
    const {operator, mediaIds, recordPlays} = await createFixture(['Menu', 'Offer']);

    await recordPlays(mediaIds[0], [-6, -5, -5, -5, -3, -2].map(getDate));
    await recordPlays(mediaIds[1], [-5, -5, -3].map(getDate));

    const app = await openReport(operator, getDate(-5), getDate(-3));

    assert.deepEqual(await readBarPlays(app), [5, 0, 2]);
    assert.equal(await app.getByTestId('report-plays-value').textContent(), '7');
    assert.equal(await app.getByTestId('report-time-value').textContent(), '1 min 10 s');
    assert.deepEqual(await readRowPlays(app), [4, 3, 7]);

    await app.getByTestId('chart-bar').nth(1).click();
    await waitForDayDetails(app, '0 plays0 s');
    await app.getByTestId('chart-previous').click();
    await waitForDayDetails(app, '5 plays50 s');
    await app.checkScreen();
});

test('the report shows what the real player played', async () => {
    const operator = await server.createOperator();
    const mediaItems = await Promise.all(['red', 'blue'].map((color) => uploadTestImage(operator, {color})));
    const player = await openPairedPlayer(harness, operator, {items: createItems(mediaItems, 1), width: 320, height: 180});
    const [from, to] = [-1, 2].map(getDate);

    await waitUntil(async () => (await operator.get(`/reports/summary?from=${from}&to=${to}`)).topMedia.length === 2);
    await player.close();

    const app = await openReport(operator, from, to, {path: `/reports?screenId=${player.screen.id}`});
    const [firstPlays, secondPlays, screenPlays] = await readRowPlays(app);

    await Promise.all([...mediaItems, player.screen].map(({id}) => app.getByTestId(`report-row-${id}`).waitFor()));
    await waitForText(app, 'report-filter-screens', 'Lobby');
    assert.ok(secondPlays > 0);
    assert.equal(firstPlays + secondPlays, screenPlays);
    assert.equal(sumValues(await readBarPlays(app)), screenPlays);
});

test('the exported file has a byte order mark, intact names and no formula', async () => {
    const {operator, screen, mediaIds, recordPlays} = await createFixture(['Ședință "ő", ű', '=1+1']);
    const [from, to] = [-3, -2].map(getDate);

    await recordPlays(mediaIds[0], [from, from]);
    await recordPlays(mediaIds[1], [to]);

    assert.deepEqual(await exportCsv(await openReport(operator, from, to)), {
        fileName: `vitrina-plays_${from}_${to}.csv`,
        text: [
            '\ufeffDate,Screen,Media,Plays,Seconds on screen,Screen ID,Media ID\r\n',
            `${from},"Recepție; előtér","Ședință ""ő"", ű",2,20,${screen.id},${mediaIds[0]}\r\n`,
            `${to},"Recepție; előtér",'=1+1,1,10,${screen.id},${mediaIds[1]}\r\n`,
        ].join(''),
    });
});

test("the exported file follows the app's language", async () => {
    const app = await harness.openApp({user: await server.createOperator(), path: '/reports', locale: 'hu-HU'});

    assert.match((await exportCsv(app)).text, /^\ufeffDátum;Kijelző;/);
});

test('366 days fit a narrow phone, a drag reaches the last one, and their export has each row once', async () => {
    const {operator, mediaIds, recordPlays} = await createFixture([...'ABCDEFGHIJKLMN']);
    const [from, to] = [-366, -1].map(getDate);

    for (const mediaId of mediaIds) {
        await recordPlays(mediaId, [...listRangeDates(from, to), to]);
    }

    const app = await openReport(operator, from, to, {width: 320});

    await app.getByTestId('chart').hover();

    const {y, height} = await app.getByTestId('chart').boundingBox();

    await app.page.mouse.down();
    // In a browser, gesture-handler drops the move event that leaves the view, so several steps end outside the chart.
    await app.page.mouse.move(316, y + height / 2, {steps: 16});
    await app.page.mouse.up();
    await waitForDayDetails(app, '28 plays');

    const lines = (await exportCsv(app)).text.split('\r\n').slice(1, -1);

    assert.deepEqual([lines.length, new Set(lines).size], [366 * 14, 366 * 14]);
});
