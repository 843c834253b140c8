import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {uploadTestImage} from '../server/testing/testMedia.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';

const harness = await setUpHarness();

async function createLibrary() {
    const operator = await harness.server.createOperator();
    const media = await Promise.all(['Soup', 'Cake', 'Coffee'].map((name) => uploadTestImage(operator, {name})));

    return {operator, media};
}

/** Presses the handle of the row at `itemIndex` and, once the row is lifted, moves the pointer to `targetY` without releasing it. */
async function startDrag(app, itemIndex, targetY) {
    const handle = app.getByTestId('item-drag-handle').nth(itemIndex);

    await handle.hover();

    const {x, width} = await handle.boundingBox();

    await app.page.mouse.down();
    await waitUntil(async () => (await handle.boundingBox()).width > width);
    await app.page.mouse.move(x + width / 2, targetY, {steps: 20});
}

async function getItemTop(app, itemIndex) {
    return (await app.getByTestId('playlist-item').nth(itemIndex).boundingBox()).y;
}

async function dropAndWaitForFirstItem(app, expectedName) {
    await app.page.mouse.up();
    await app.getByTestId('item-name').first().filter({hasText: expectedName}).waitFor();
}

async function savePlaylist(app) {
    await app.getByTestId('playlist-save').click();
    await app.page.getByTestId('playlist-editor').waitFor({state: 'detached'});
}

test('acceptance check 9: Playlist editing', async () => {
    const {operator, media} = await createLibrary();
    const app = await harness.openApp({user: operator, path: '/playlists'});

    await app.getByTestId('playlists-create').click();
    await app.getByTestId('playlist-add-items').click();

    for (const {id} of media) {
        await app.getByTestId(`media-item-${id}`).click();
    }

    await app.getByTestId('picker-confirm').click();

    const firstItemTop = await getItemTop(app, 0);

    await startDrag(app, 2, firstItemTop + 20);
    await waitUntil(async () => (await getItemTop(app, 0)) > firstItemTop);
    await dropAndWaitForFirstItem(app, 'Coffee');
    await app.getByTestId('item-duration').first().fill('20');
    await savePlaylist(app);
    await app.relaunch('/playlists');
    await app.getByText('3 items · 40 s').waitFor();
    await app.checkScreen();
    await app.getByText('Playlist 1').click();
    await app.getByText('Total 40 s').waitFor();
    await app.getByText('Coffee').waitFor();

    assert.deepEqual(await app.getByTestId('item-name').allTextContents(), ['Coffee', 'Soup', 'Cake']);
    assert.equal(await app.getByTestId('item-duration').first().inputValue(), '20 s');
    await app.checkScreen();
});

test('acceptance check 10: Multi-assign', async () => {
    const {operator, media} = await createLibrary();
    const playlist = await operator.post('/playlists', {name: 'Lunch', items: [{mediaId: media[0].id}]});
    const players = [await harness.openPlayer(), await harness.openPlayer()];
    const screens = await Promise.all(players.map((player, index) => player.pairScreen(operator, {name: `Till ${index + 1}`})));
    const app = await harness.openApp({user: operator, path: `/playlists/${playlist.id}`});

    await app.getByTestId('playlist-assign').click();

    for (const {id} of screens) {
        await app.getByTestId(`option-${id}`).click();
    }

    await app.getByTestId('picker-confirm').click();
    await savePlaylist(app);
    await app.relaunch('/screens');

    for (const [index, {id}] of screens.entries()) {
        await app.getByTestId(`screen-row-${id}`).getByText('Lunch').waitFor();
        await players[index].page.locator(`[data-media-id="${media[0].id}"]`).filter({visible: true}).first().waitFor();
    }
});

test('a drag scrolls the longest playlist at the edge, and the save keeps every other item in order', async () => {
    const {operator, media} = await createLibrary();
    const items = Array.from({length: LIMITS.playlistItems}, (_, index) => ({mediaId: media[Math.sign(index)].id, durationSec: index + 1}));
    const playlist = await operator.post('/playlists', {name: 'Long', items});
    const app = await harness.openApp({user: operator, path: `/playlists/${playlist.id}`});
    const list = app.getByTestId('playlist-items');

    await app.getByText('Soup').waitFor();

    const {y, height} = await list.boundingBox();

    await startDrag(app, 0, y + height - 20);
    await waitUntil(() => list.evaluate((element) => element.scrollTop > element.clientHeight));
    await app.page.mouse.move(40, y + height / 2, {steps: 10});
    await dropAndWaitForFirstItem(app, 'Cake');
    await savePlaylist(app);

    const savedDurations = (await operator.get(`/playlists/${playlist.id}`)).items.map(({durationSec}) => durationSec);

    assert.ok(savedDurations.indexOf(1) > 6, `expected an index beyond the first viewport, got ${savedDurations.indexOf(1)}`);
    assert.deepEqual(
        savedDurations.filter((durationSec) => durationSec !== 1),
        items.slice(1).map(({durationSec}) => durationSec),
    );
});

test('the preview plays the unsaved draft', async () => {
    const {operator, media} = await createLibrary();
    const playlist = await operator.post('/playlists', {name: 'Menu', items: media.map(({id}) => ({mediaId: id, durationSec: 3_600}))});
    const app = await harness.openApp({user: operator, path: `/playlists/${playlist.id}`});

    await app.page.getByLabel('Duration of Soup').fill('1');
    await app.getByTestId('playlist-preview').click();
    await app.getByTestId('preview-item-name').filter({hasText: 'Cake'}).waitFor();
    await app.checkScreen();
});
