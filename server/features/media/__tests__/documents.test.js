import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {after, test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {decodeImage, readColorName} from '../../../testing/pixels.js';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createDocument, createTestDocument} from '../../../testing/testDocuments.js';
import {createTestImage, createUploadForm, uploadTestFile, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {runDocumentProcess} from '../conversion/documents/documentConverter.js';

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

const readFile = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const postFile = (bytes) => operator.post('/media', createUploadForm(bytes));
const createPlaylist = ({id}, durations) =>
    operator.post('/playlists', {name: 'Menu', items: durations.map((durationSec) => ({mediaId: id, durationSec}))});
const readDurations = async ({id}) => (await operator.get(`/playlists/${id}`)).items.map(({durationSec}) => durationSec);

async function replaceFile({id}, bytes) {
    await operator.request('PUT', `/media/${id}/file`, createUploadForm(bytes));

    return waitUntilProcessed(operator, {id});
}

test('each page keeps its order and its shape, and a screen gets a rendition of each in its own size', async () => {
    const item = await uploadTestFile(operator, await createTestDocument(['red', {color: 'blue', size: [100, 200]}]));
    const pages = await Promise.all(item.pageUrls.map(readFile));

    assertFields(item, {type: 'document', pageCount: 2, cropAllowed: false, url: item.pageUrls[0], width: 3_840, height: 2_160});
    assert.deepEqual(await Promise.all(pages.map((page) => readColorName(page))), ['red', 'blue']);
    assertFields(await decodeImage(pages[1]), {width: 1_920, height: 3_840});
    assert.equal(await readColorName(await readFile(item.thumbnailUrl)), 'red');

    const player = await pairTestPlayer(operator);

    await operator.patch(`/screens/${player.screen.id}`, {contentOverride: {mediaId: item.id}});

    const {overrideItem} = await player.takeConfig((config) => config.overrideItem?.renditions.length === 4);

    assertFields(overrideItem, {pageCount: 2, durationSec: 20});
    assert.deepEqual(
        overrideItem.renditions.map(({page, width, height}) => `${page}: ${width}x${height}`),
        ['1: 3840x2160', '1: 1920x1080', '2: 1920x3840', '2: 540x1080'],
    );
});

test('text in a font that is not embedded is drawn, on white, and a PDF that only restricts printing opens', async () => {
    const drawPages = (pdf) =>
        pdf
            .addPage({size: [100, 100], margin: 0})
            .font('Helvetica-Bold')
            .fontSize(80)
            .text('I', 39, 20, {lineBreak: false});
    const page = await readFile((await uploadTestFile(operator, await createDocument(drawPages, {ownerPassword: 'owner'}))).url);

    assert.deepEqual([await readColorName(page), await readColorName(page, 0.1, 0.1)], ['black', 'white']);
});

test('a default duration follows the page count, and a replacement keeps the time per page', async () => {
    const pendingItem = await postFile(await createTestDocument(['red', 'lime', 'blue']));
    const playlist = await createPlaylist(pendingItem, [undefined, 12, 7]);
    const item = await waitUntilProcessed(operator, pendingItem);

    assert.deepEqual(await readDurations(playlist), [30, 12, 7]);
    assertApiError(
        await operator.request('POST', '/playlists', {name: 'Menu', items: [{mediaId: item.id, durationSec: 2}]}),
        400,
        'validation_failed',
    );

    assertFields(await replaceFile(item, await createTestDocument(['blue', 'red'])), {pageCount: 2});
    assert.deepEqual(await readDurations(playlist), [20, 8, 5]);

    assertFields(await replaceFile(item, await createTestImage()), {type: 'image', pageCount: undefined, pageUrls: undefined});
    assert.deepEqual(await readDurations(playlist), [10, 4, 3]);
});

const FAILURES = [
    ['document_encrypted', () => createTestDocument(['red'], {userPassword: 'secret'})],
    ['document_too_long', () => createTestDocument(Array(LIMITS.documentPages + 1).fill('red'))],
    ['file_corrupt', async () => (await createTestDocument(['red'])).subarray(0, 200)],
];

for (const [failureCode, createBytes] of FAILURES) {
    test(`a PDF fails with ${failureCode}`, async () => {
        const item = await waitUntilProcessed(operator, await postFile(await createBytes()));

        assertFields(item, {type: 'document', status: 'failed', failureCode, pageCount: null, sizeBytes: 0});
    });
}

/** The picture takes 4 bytes a pixel once it is decoded. */
function drawBlackPicture(pdf, sidePixels) {
    const picture = pdf.ref({Subtype: 'Image', Width: sidePixels, Height: sidePixels, BitsPerComponent: 1, ColorSpace: 'DeviceGray'});

    picture.end(Buffer.alloc(sidePixels ** 2 / 8));
    pdf.addPage({size: [160, 90]}).addContent('160 0 0 90 0 0 cm /Picture Do').page.xobjects.Picture = picture;
}

for (const limits of [{maxMemoryMb: 300}, {timeoutMs: 50}]) {
    test(`a PDF that exceeds ${Object.keys(limits)} fails as file_too_complex, and gives no blank page`, () =>
        runWithTemporaryPath('poster.pdf', async (sourcePath) => {
            const outputs = [{kind: 'primary', page: 1, path: `${sourcePath}.jpg`}];

            await fs.writeFile(sourcePath, await createDocument((pdf) => drawBlackPicture(pdf, 12_000)));
            await assert.rejects(runDocumentProcess({sourcePath}, outputs, limits), {code: 'file_too_complex'});
        }));
}
