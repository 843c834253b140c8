import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '@vitrina/contract';
import {uploadTestImage} from '../server/testing/testMedia.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();

async function createLibrary() {
    const operator = await harness.server.createOperator();
    const media = await Promise.all(['Soup', 'Cake', 'Coffee'].map((name) => uploadTestImage(operator, {name})));

    return {operator, media};
}

/** Returns a finger with the methods of Playwright's mouse. */
async function createTouchPointer({context, page}) {
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
    let point = {x: 0, y: 0};
    let isDown = false;

    function setDown(value) {
        isDown = value;

        return isDown ? dispatchTouch('touchStart', [point]) : dispatchTouch('touchEnd', []);
    }

    return {
        down: () => setDown(true),
        up: () => setDown(false),
        async move(x, y, {steps = 1} = {}) {
            for (let remainingSteps = steps; remainingSteps > 0; remainingSteps--) {
                point = {x, y: point.y + (y - point.y) / remainingSteps};
                await (isDown && dispatchTouch('touchMove', [point]));
            }
        },
    };
}

/** A lifted row is scaled up. */
function waitForDraggedRowCount(app, expectedCount) {
    const countScaled = (handles) => handles.filter((handle) => handle.getBoundingClientRect().width > handle.offsetWidth * 1.01).length;

    return waitUntil(async () => (await app.getByTestId('item-drag-handle').evaluateAll(countScaled)) === expectedCount);
}

/** Presses the part `testId` of the row at `itemIndex` until the row is lifted. Resolves to the pointer's x coordinate. */
async function startRowDrag(app, itemIndex, {pointer = app.page.mouse, testId = 'item-drag-handle'} = {}) {
    const target = app.getByTestId(testId).nth(itemIndex);

    await target.hover();

    const {x, y, width, height} = await target.boundingBox();

    await pointer.move(x + width / 2, y + height / 2);
    await pointer.down();
    await waitForDraggedRowCount(app, 1);

    return x + width / 2;
}

/** Lifts a row and moves the pointer to `targetY` without releasing it. Takes the options of startRowDrag. */
async function startDrag(app, itemIndex, targetY, {pointer = app.page.mouse, testId} = {}) {
    await pointer.move(await startRowDrag(app, itemIndex, {pointer, testId}), targetY, {steps: 20});
}

/** Opens a playlist whose first item is Soup, followed by Cakes, with the durations 1, 2, 3 and so on. */
async function openLongPlaylist(itemCount, appOptions) {
    const {operator, media} = await createLibrary();
    const items = Array.from({length: itemCount}, (_, index) => ({mediaId: media[Math.sign(index)].id, durationSec: index + 1}));
    const path = `/playlists/${(await operator.post('/playlists', {name: 'Long', items})).id}`;
    const app = await harness.openApp({user: operator, path, ...appOptions});

    await app.getByText('Soup').waitFor();

    return {
        app,
        list: app.getByTestId('playlist-items'),
        durations: items.map(({durationSec}) => durationSec),
        renamePlaylist: (name) => operator.patch(path, {name}),
        readSavedDurations: async () => (await operator.get(path)).items.map(({durationSec}) => durationSec),
    };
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
    await app.relaunchApp('/playlists');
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
    await app.relaunchApp('/screens');

    for (const [index, {id}] of screens.entries()) {
        await app.getByTestId(`screen-row-${id}`).getByText('Lunch').waitFor();
        await players[index].page.locator(`[data-media-id="${media[0].id}"]`).filter({visible: true}).first().waitFor();
    }
});

test('a drag scrolls the longest playlist at the edge, and the save keeps every other item in order', async () => {
    const {app, list, durations, readSavedDurations} = await openLongPlaylist(LIMITS.playlistItems);
    const {y, height} = await list.boundingBox();

    await startDrag(app, 0, y + height - 20);
    await waitUntil(() => list.evaluate((element) => element.scrollTop > element.clientHeight));
    await app.page.mouse.move(40, y + height / 2, {steps: 10});
    await dropAndWaitForFirstItem(app, 'Cake');
    await savePlaylist(app);

    const savedDurations = await readSavedDurations();

    assert.ok(savedDurations.indexOf(1) > 6, `expected an index beyond the first viewport, got ${savedDurations.indexOf(1)}`);
    assert.deepEqual(
        savedDurations.filter((durationSec) => durationSec !== 1),
        durations.slice(1),
    );
});

for (const testId of ['item-drag-handle', 'item-menu']) {
    test(`a finger scrolls the list, and reorders it with a drag of ${testId}`, async () => {
        const {app, list, durations, readSavedDurations} = await openLongPlaylist(20, {hasTouch: true, isMobile: true});
        const pointer = await createTouchPointer(app);
        const thirdItemTop = await getItemTop(app, 2);

        await startDrag(app, 0, thirdItemTop + 44, {pointer, testId});
        await waitUntil(async () => (await getItemTop(app, 2)) < thirdItemTop);
        await pointer.up();
        await app.getByTestId('item-name').nth(2).filter({hasText: 'Soup'}).waitFor();

        await pointer.move(8, thirdItemTop);
        await pointer.down();
        await pointer.move(8, thirdItemTop - 200, {steps: 5});
        await waitUntil(() => list.evaluate((element) => element.scrollTop > 100));
        await pointer.up();
        await savePlaylist(app);

        assert.deepEqual(await readSavedDurations(), [2, 3, 1, ...durations.slice(3)]);
    });
}

test('after a press and a swipe that moved nothing, a drag in the scrolled list drops under the pointer', async () => {
    const {app, list, durations, readSavedDurations} = await openLongPlaylist(20);
    const {mouse} = app.page;

    async function pressHandle(itemIndex) {
        await startRowDrag(app, itemIndex);
        await mouse.up();
        await waitForDraggedRowCount(app, 0);
    }

    await pressHandle(1);
    await mouse.move(8, 400);
    await mouse.down();
    await mouse.move(8, 540, {steps: 10});
    await mouse.up();
    await app.getByTestId('playlist-item').nth(19).waitFor();
    await list.evaluate((element) => (element.scrollTop = 600));
    await pressHandle(8);

    const targetTop = await getItemTop(app, 10);

    await startDrag(app, 8, targetTop + 44);
    await waitUntil(async () => (await getItemTop(app, 10)) < targetTop);
    await mouse.up();
    await waitForDraggedRowCount(app, 0);
    await savePlaylist(app);

    assert.deepEqual(await readSavedDurations(), durations.toSpliced(8, 3, 10, 11, 9));
});

test('after a notice has moved the rows, a drag drops under the pointer', async () => {
    const {app, renamePlaylist} = await openLongPlaylist(8, {height: 1_200});
    const findSoupIndex = async () => (await app.getByTestId('item-name').allTextContents()).indexOf('Soup');

    async function moveSoup(fromIndex, toIndex) {
        await startDrag(app, fromIndex, (await getItemTop(app, toIndex)) + 44);
        await app.page.mouse.up();
        await waitUntil(async () => (await findSoupIndex()) !== fromIndex);
        assert.equal(await findSoupIndex(), toIndex);
    }

    await app.getByTestId('playlist-name').fill('Mine');
    await renamePlaylist('Theirs');
    await app.getByTestId('playlist-conflict').waitFor();
    // A drop measures only the moved rows again, so the second drag is the one that compares old and new offsets.
    await moveSoup(0, 1);
    await moveSoup(1, 3);
});

test('the preview plays the unsaved draft', async () => {
    const {operator, media} = await createLibrary();
    const playlist = await operator.post('/playlists', {name: 'Menu', items: media.map(({id}) => ({mediaId: id, durationSec: 3_600}))});
    const app = await harness.openApp({user: operator, path: `/playlists/${playlist.id}`});

    await app.page.getByLabel('Duration of Soup').fill('1');
    await app.getByTestId('playlist-preview').click();
    await waitForText(app, 'preview-item-name', 'Cake');
    await app.checkScreen();
});

test('a long name keeps its end in the list, and within its row in the editor', async () => {
    const operator = await harness.server.createOperator();
    const name = 'Ground floor restaurant and terrace, weekday lunch menu board left';
    const {id} = await operator.post('/playlists', {name, items: [{mediaId: (await uploadTestImage(operator, {name})).id}]});
    const app = await harness.openApp({user: operator, path: '/playlists'});
    const truncatedName = /^Ground.+….+ left$/;

    await app.getByTestId(`playlist-row-${id}`).getByText(truncatedName).click();
    await app.getByTestId('item-name').filter({hasText: truncatedName}).waitFor();

    const [nameBox, rowBox] = await Promise.all(['item-name', 'item-menu'].map((testId) => app.getByTestId(testId).boundingBox()));

    assert.ok(nameBox.y >= rowBox.y && nameBox.y + nameBox.height <= rowBox.y + rowBox.height);
});
