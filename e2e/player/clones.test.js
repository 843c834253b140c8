import assert from 'node:assert/strict';
import {test} from 'node:test';
import {uploadTestImage} from '../../server/testing/testMedia.js';
import {waitForScreen} from '../../server/testing/testPlayer.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';

const harness = await setUpHarness();

test('a copy of the storage shows a code and can take the screen while both play on, and a second tab does not', async () => {
    const operator = await harness.server.createOperator();
    const sentMessages = [];
    const original = await openPairedPlayer(harness, operator, {
        items: createItems([await uploadTestImage(operator, {color: 'red'})]),
        preparePage: (page) =>
            page.on('websocket', (socket) => socket.on('framesent', ({payload}) => sentMessages.push(JSON.parse(payload)))),
    });
    const screenId = original.screen.id;
    const secondTab = await original.context.newPage();

    await secondTab.goto(original.page.url());
    assert.equal((await waitUntil(() => sentMessages.find(({type}) => type === 'markerChecked'))).isFound, true);
    await secondTab.close();

    const clone = await harness.openPlayer({storageState: await original.context.storageState({indexedDB: true}), width: 800, height: 450});
    const code = await clone.readPairingCode();

    // A screenshot or a batch of plays can be in flight when the two exchange their roles.
    original.allowError(/status of 401/);
    await clone.page.getByTestId('current-item').waitFor();
    await waitForScreen(operator, screenId, ({cloneCodes, resolution}) => cloneCodes.includes(code) && resolution === '960x540');
    assert.equal(await original.page.getByTestId('pairing-code').count(), 0);

    await operator.post('/screens/pair', {code, screenId});

    const originalCode = await original.readPairingCode();

    await waitForScreen(
        operator,
        screenId,
        ({cloneCodes, resolution, playback}) =>
            String(cloneCodes) === originalCode && resolution === '800x450' && playback?.state === 'playing',
    );
    assert.equal(await clone.page.getByTestId('pairing-code').count(), 0);
    assert.equal(await original.readCenterColor(), 'red');
});
