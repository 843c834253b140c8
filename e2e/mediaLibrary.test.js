import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestImage, uploadTestFile, uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../server/testing/testMedia.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {createItems, openPairedPlayer} from './player/pairedPlayer.js';
import {assertPatternLayout, createPatternImage, rotateUpright} from './player/pixels.js';
import {clickControls} from './support/clickControls.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();

async function submitPrompt(app, text) {
    await app.getByTestId('dialog-input').fill(text);
    await clickControls(app, 'dialog-confirm');
    await app.getByTestId('dialog').waitFor({state: 'detached'});
}

test('files are moved into a new folder, found by search, renamed and deleted with their folder', async () => {
    const operator = await harness.server.createOperator();
    const menu = await uploadTestImage(operator, {name: 'Meniu de prânz'});

    await uploadTestImage(operator, {name: 'Welcome'});

    const app = await harness.openApp({user: operator, path: '/media'});

    await clickControls(app, 'media-new-folder');
    await submitPrompt(app, ' Café ');

    const [folder] = await operator.listAll('/folders');

    await clickControls(app, 'media-select', 'media-select-all');
    await app.checkScreen();
    await clickControls(app, 'selection-move');
    await clickControls(app.getByTestId('folder-picker'), `folder-${folder.id}`, 'folder-picker-confirm');
    await waitForText(app, 'toast', 'Moved 2 items to Café');
    await waitForText(app, `folder-${folder.id}`, '2 items');

    await clickControls(app, 'media-open-search');
    await app.getByTestId('media-search').fill('pranz');
    await waitForText(app, `media-item-${menu.id}`, 'Café');
    await clickControls(app, `media-item-${menu.id}`, 'media-rename');
    await submitPrompt(app, '50% off #1?');

    const {name, folderId} = await operator.get(`/media/${menu.id}`);

    assert.deepEqual([name, folderId], ['50% off #1?', folder.id]);

    await clickControls(app, 'page-back', 'page-cancel', `folder-${folder.id}`);
    await clickControls(app, 'media-select', 'media-select-all', 'selection-delete', 'dialog-confirm');
    await waitForText(app, 'toast', 'Deleted 2 items');
    await clickControls(app, `folder-options-${folder.id}`, 'action-delete', 'dialog-confirm');
    await app.getByText('No media yet').waitFor();
    assert.deepEqual([await operator.listAll('/media'), await operator.listAll('/folders')], [[], []]);
});

test('a player shows a rotated photo turned clockwise, and drops it when it is deleted', async () => {
    const operator = await harness.server.createOperator();
    const photo = await uploadTestFile(operator, await createPatternImage(), {name: 'Special'});
    const nextImage = await uploadTestImage(operator, {color: 'white'});
    const player = await openPairedPlayer(harness, operator, {items: createItems([photo, nextImage])});
    const app = await harness.openApp({user: operator, path: '/media', width: 1024, height: 768});

    await clickControls(app, `media-item-${photo.id}`);
    await waitForText(app, 'media-showing', 'On 1 screen now');
    await app.checkScreen();

    await clickControls(app, 'media-rotate', 'action-90');
    await waitForText(app, 'media-fact-dimensions', '400 × 600');
    await player.waitUntilApplied();
    await assertPatternLayout(await rotateUpright(await player.page.screenshot(), 90), {resizeMode: 'fit'});

    await clickControls(app, 'media-delete');
    await waitForText(app, 'deletion-playlists', player.playlist.name);
    await waitForText(app, 'deletion-screens', player.screen.name);
    await clickControls(app, 'dialog-confirm');
    await app.getByTestId('media-placeholder').waitFor();
    await player.waitForCenterColor('white');

    const {items} = await operator.get(`/playlists/${player.playlist.id}`);

    assert.deepEqual(
        items.map(({mediaId}) => mediaId),
        [nextImage.id],
    );
});

test('a video plays in the page and in full screen', VIDEO_TEST_OPTIONS, async () => {
    const operator = await harness.server.createOperator();
    const video = await uploadTestVideo(operator, {durationSec: 300, frameRate: 1});
    const app = await harness.openApp({user: operator, path: `/media/${video.id}`});

    for (const [buttonId, containerId] of [
        ['media-preview-button', 'media-preview'],
        ['media-full-screen', 'full-screen'],
    ]) {
        await clickControls(app, buttonId);
        await waitUntil(() =>
            app
                .getByTestId(containerId)
                .locator('video')
                .evaluate(({currentTime}) => currentTime > 0),
        );
        assert.equal(await app.page.locator('video').count(), 1);
    }
});

test('a library of 5,000 items renders only the visible ones, and scrolls, searches and selects all of them', async () => {
    const operator = await harness.server.createOperator();

    await harness.server.database.query(
        `INSERT INTO media (account_id, name, type, status, uploaded_at)
         SELECT $1, 'Poster ' || number, 'image', 'ready', now() - make_interval(mins => number) FROM generate_series(1, 5000) AS number`,
        [operator.accountId],
    );

    const app = await harness.openApp({user: operator, path: '/media'});
    const cells = app.getByTestId(/^media-item-/);

    await app.getByText('Poster 1', {exact: true}).hover();
    await waitUntil(async () => {
        await app.page.mouse.wheel(0, 1_000_000);

        return app.getByText('Poster 5000').isVisible();
    });
    assert.ok((await cells.count()) < 100);

    await clickControls(app, 'media-upload');
    await app.chooseFiles(app.getByTestId('action-library'), {name: 'Special.png', mimeType: 'image/png', buffer: await createTestImage()});
    // The new item is rendered only once the upload has scrolled the list back to its top.
    await cells.filter({hasText: 'Special'}).waitFor();

    await clickControls(app, 'media-open-search');
    await app.getByTestId('media-search').fill('4321');
    await app.getByText('Poster 4321').waitFor();
    assert.equal(await cells.count(), 1);

    await clickControls(app, 'page-cancel', 'media-select', 'media-select-all');
    await waitForText(app, 'page-title', '5,001 selected');
});
