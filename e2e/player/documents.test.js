import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestDocument} from '../../server/testing/testDocuments.js';
import {uploadTestFile, uploadTestImage} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {openPairedPlayer} from './pairedPlayer.js';
import {readPixels, recordCenterColors} from './pixels.js';

const harness = await setUpHarness();
const operator = await harness.server.createOperator();

test('the pages of a PDF play in order and uncropped, and one pass is one play', async () => {
    const menu = await uploadTestFile(operator, await createTestDocument(['red', 'lime', {color: 'blue', size: [90, 160]}]));
    const [opening, closing] = await Promise.all(['yellow', 'cyan'].map((color) => uploadTestImage(operator, {color})));
    const player = await openPairedPlayer(harness, operator, {width: 480, height: 270, items: [{mediaId: opening.id, durationSec: 3_600}]});

    await player.updateScreen({resizeMode: 'fill', background: 'black'});
    await player.waitForCenterColor('yellow');

    const colors = await recordCenterColors(player.page);

    await player.updatePlaylist({
        items: [
            {mediaId: menu.id, durationSec: 6},
            {mediaId: closing.id, durationSec: 3_600},
        ],
    });
    await waitUntil(() => colors.includes('blue'));

    const {getColor} = await readPixels(await player.page.screenshot());

    assert.deepEqual([getColor(0.25, 0.5), getColor(0.5, 0.02)], ['black', 'blue']);
    await waitUntil(() => colors.includes('cyan'));
    assert.deepEqual(colors, ['yellow', 'red', 'lime', 'blue', 'cyan']);

    // A restart sends the pending plays, and would begin the playlist again.
    await player.updateScreen({playlistId: null});
    await player.sendCommand('restart');

    const [from, to] = [-1, 1].map((dayOffset) => new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10));
    const totals = await waitUntil(async () => {
        const {topMedia} = await operator.get(`/reports/summary?from=${from}&to=${to}&screenId=${player.screen.id}`);

        return topMedia.some(({mediaId}) => mediaId === closing.id) && topMedia.find(({mediaId}) => mediaId === menu.id);
    });

    assert.equal(totals.plays, 1);
});
