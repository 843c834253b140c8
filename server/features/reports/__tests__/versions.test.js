import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {after, test} from 'node:test';
import {addCalendarDays} from '@vitrina/contract';
import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import {assertFields} from '../../../testing/assertFields.js';
import {createUploadForm, uploadTestFile, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {recordPlayBatches} from '../recordPlays.js';

const TODAY = new Date().toISOString().slice(0, 10);
const RANGE = `from=${addCalendarDays(TODAY, -3)}&to=${addCalendarDays(TODAY, 1)}`;
const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

const createJpeg = (background) =>
    sharp({create: {width: 64, height: 36, channels: 3, background}})
        .jpeg()
        .toBuffer();
const createPlays = (count, play) => Array(count).fill({startedAt: new Date().toISOString(), durationMs: 10_000, ...play});

async function readProof(mediaId, query = '') {
    const response = await fetch(`${operator.baseUrl}/reports/proof.pdf?${RANGE}&mediaId=${mediaId}${query}`, {
        headers: {authorization: `Bearer ${operator.token}`},
    });
    const document = await getDocument({data: await response.arrayBuffer(), isEvalSupported: false}).promise;
    const page = await document.getPage(1);
    const {items} = await page.getTextContent();
    const {fnArray} = await page.getOperatorList();
    const proof = {
        pageCount: document.numPages,
        pictureCount: fnArray.filter((operation) => operation === OPS.paintImageXObject).length,
        text: items
            .map(({str}) => str)
            .join(' ')
            .replace(/\s+/g, ' '),
    };

    await document.destroy();

    return proof;
}

test('after Replace file, each version has its own picture and plays, also those that an offline TV reports late', async () => {
    const item = await uploadTestFile(operator, await createJpeg('red'));
    const playlist = await operator.post('/playlists', {name: 'Offers', items: [{mediaId: item.id}]});
    const player = await pairTestPlayer(operator);
    const sendPlays = (count, play) =>
        player.client.post('/player/plays', {batchId: randomUUID(), plays: createPlays(count, {mediaId: item.id, ...play})});
    const readSummary = (query = '') => operator.get(`/reports/summary?${RANGE}${query}`);

    await operator.patch(`/screens/${player.screen.id}`, {playlistId: playlist.id});
    await sendPlays(5, {fileRevision: 0});
    assert.equal((await readSummary(`&mediaId=${item.id}`)).versions, undefined);
    await waitUntilProcessed(operator, await operator.put(`/media/${item.id}/file`, createUploadForm(await createJpeg('blue'))));

    const config = await player.takeConfig(({playlists}) => playlists[0]?.items[0].fileRevision);
    const {fileRevision} = config.playlists[0].items[0];

    await sendPlays(2, {fileRevision});
    // An offline TV goes on playing the replaced file.
    await sendPlays(30, {fileRevision: 0});
    // Without a known fileRevision, the start time decides.
    await sendPlays(100, {startedAt: `${addCalendarDays(TODAY, -2)}T12:00:00Z`});
    await sendPlays(1, {fileRevision: 999, startedAt: new Date(Date.now() + 60_000).toISOString()});

    const {versions, totals} = await readSummary(`&mediaId=${item.id}`);
    const {dominant} = await sharp(Buffer.from(versions[1].thumbnailUrl.split(',')[1], 'base64')).stats();

    assert.deepEqual(totals, {plays: 138, secondsPlayed: 1_380});
    assertFields(versions[0], {fileRevision, plays: 3, secondsPlayed: 30, replacedAt: null, thumbnailUrl: null});
    assertFields(versions[1], {fileRevision: 0, plays: 135, secondsPlayed: 1_350, firstDate: addCalendarDays(TODAY, -2)});
    assert.ok(dominant.r > 200 && dominant.b < 50);
    assertFields((await readSummary()).topMedia[0], {plays: 138, replacedPlays: 135});

    const proof = await readProof(item.id);

    assertFields(proof, {pageCount: 1, pictureCount: 2});
    assert.match(proof.text, /Plays 138 .* Current file Plays: 3 · 30 s .* Replaced file Plays: 135 · 22 min 30 s/);

    await player.disconnect();
    await operator.delete(`/playlists/${playlist.id}`);
    await operator.delete(`/media/${item.id}`);
    assertFields(await readProof(item.id), {pictureCount: 0});
});

test('an item whose thumbnail is lost can be replaced', async () => {
    const item = await uploadTestFile(operator, await createJpeg('red'));

    await server.context.mediaStore.deleteFiles([`public/${path.basename(item.thumbnailUrl)}`]);
    await operator.put(`/media/${item.id}/file`, createUploadForm(await createJpeg('blue')));

    const {failureCode, thumbnailUrl} = await waitUntilProcessed(operator, item);

    assert.deepEqual([failureCode, (await operator.request('GET', thumbnailUrl)).status], [null, 200]);
});

test('a proof for 300 screens is one page, with Hungarian and Romanian letters, and accounts for every play', async () => {
    const {accountId} = operator;
    const mediaId = await insertMediaRow(server.database, {accountId, name: 'Őszi fűszerek și țuică'});
    const screenIds = await insertScreens(server.database, {accountId, count: 300});

    await recordPlayBatches(
        server.database,
        screenIds.map((screenId) => ({screenId, batchId: 'first', plays: createPlays(2, {mediaId})})),
        new Date(),
    );

    const {pageCount, text} = await readProof(mediaId, '&locale=hu');
    const [otherCount, otherPlays] = text
        .match(/További kijelzők: (\d+) (\d+)/)
        .slice(1)
        .map(Number);

    assert.equal(pageCount, 1);
    assert.match(text, /Megjelenési igazolás .*Őszi fűszerek și țuică .*Lejátszások 600 .*Kijelzők 300/);
    assert.equal(text.match(/Till \d+/g).length + otherCount, 300);
    assert.equal(otherPlays, 2 * otherCount);
    assert.match((await readProof(mediaId, '&locale=ro')).text, /Dovadă de difuzare .*Fișierul actual/);
});
