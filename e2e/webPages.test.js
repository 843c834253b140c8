import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {readColorName} from '../server/testing/pixels.js';
import {waitUntilProcessed} from '../server/testing/testMedia.js';
import {createTestPage, startTestSite} from '../server/testing/testSite.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';

// The white band marks the page's top edge.
const HEADER = '<header style="height: 20vh; background: white">Lunch</header>';
const LATE_DIALOG = `<div id="notice" hidden style="position: fixed; inset: 0; background: #0009">
        <div style="position: absolute; inset: 25%; background: red">We use cookies. <button onclick="fetch('/accepted')">Accept</button></div>
    </div>
    <script>setTimeout(() => {notice.hidden = false; document.body.style.overflow = 'hidden'}, 1000)</script>`;

const site = await startTestSite();
const harness = await setUpHarness({environment: site.environment, chromiumArguments: [site.trustArgument]});
const operator = await harness.server.createOperator();
const player = await harness.openPlayer();
const screen = await player.pairScreen(operator);

after(site.stop);

const updateScreen = (changes) => operator.patch(`/screens/${screen.id}`, changes);
const waitForPanelColor = (expectedColor, ...position) =>
    waitUntil(async () => (await readColorName(await player.page.screenshot(), ...position)) === expectedColor, {intervalMs: 200});

test('a page added in the app plays live, and the switch removes its consent dialog', async () => {
    const url = site.servePage('/lunch-menu', {body: createTestPage(HEADER + LATE_DIALOG)});
    const app = await harness.openApp({user: operator, path: '/add-web-page'});

    await app.getByTestId('add-web-page-url').fill(`${url.replace('https://', '')} `);
    await app.checkScreen();
    await app.getByTestId('add-web-page-submit').click();
    await app.getByText('Shown live').waitFor();

    const [media] = await operator.listAll('/media');

    assert.deepEqual([media.url, media.name], [url, 'Lunch menu – 127.0.0.1']);
    await updateScreen({contentOverride: {mediaId: media.id}});
    await player.page.frameLocator('iframe').getByText('We use cookies').waitFor();
    await waitForPanelColor('red');

    await app.getByTestId('web-page-hide-overlays').click();
    await app.getByText('Shown as a picture').waitFor();
    await waitForPanelColor('lime');
    await waitForPanelColor('white', 0.5, 0.1);
    await app.checkScreen();
    assert.equal(site.listRequests('/accepted').length, 0);
});

for (const [displayMode, headers] of Object.entries({live: {}, snapshot: {'x-frame-options': 'DENY'}})) {
    test(`a ${displayMode} page with the headers ${JSON.stringify(headers)} shows, and turns to portrait at rotation 90`, async () => {
        const url = site.servePage(`/${displayMode}`, {headers, body: createTestPage(HEADER)});
        const media = await waitUntilProcessed(operator, await operator.post('/media', {type: 'webpage', name: displayMode, url}));

        assert.equal(media.displayMode, displayMode);
        await updateScreen({contentOverride: {mediaId: media.id}, rotation: 0});
        await player.page.locator('iframe[style*="opacity: 1"]').waitFor({state: displayMode === 'live' ? 'visible' : 'detached'});
        await waitForPanelColor('lime');

        await updateScreen({rotation: 90});
        await waitForPanelColor('blue', 0.02, 0.02);
        await waitForPanelColor('white', 0.9, 0.5);
    });
}
