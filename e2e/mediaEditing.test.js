import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS, waitUntilProcessed} from '../server/testing/testMedia.js';
import {clickControls} from './support/clickControls.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();

/** Drags between two points, in fractions of the element `testId`. */
async function dragWithin(app, testId, [fromX, fromY], [toX, toY]) {
    const element = app.getByTestId(testId);

    // Waits for the end of the sheet's animation.
    await app.getByTestId('edit-save').hover();

    const {x, y, width, height} = await element.boundingBox();

    await app.page.mouse.move(x + fromX * width, y + fromY * height);
    await app.page.mouse.down();
    await app.page.mouse.move(x + toX * width, y + toY * height, {steps: 8});
    await app.page.mouse.up();
}

function assertNear(actualValues, expectedValues, tolerance) {
    for (const [name, expectedValue] of Object.entries(expectedValues)) {
        assert.ok(
            Math.abs(actualValues[name] - expectedValue) <= tolerance,
            `Expected ${name} ${expectedValue}, got ${actualValues[name]}`,
        );
    }
}

test('a photo is cropped by dragging, from its row in the upload queue', async () => {
    const operator = await harness.server.createOperator();
    const app = await harness.openApp({user: operator, path: '/media'});
    const file = {name: 'Cake.png', mimeType: 'image/png', buffer: await createTestImage({width: 400, height: 300})};

    await clickControls(app, 'media-upload');
    await app.chooseFiles(app.getByTestId('action-library'), [file]);
    await app.getByTestId('uploads-add-to-playlist').waitFor();
    await app.getByTestId('upload-row').getByText('Cake').click();
    await clickControls(app, 'action-edit');
    await dragWithin(app, 'crop-picture', [1, 1], [0.5, 0.6]);
    await dragWithin(app, 'crop-picture', [0.25, 0.3], [0.55, 0.3]);
    await app.checkScreen();
    await clickControls(app, 'edit-save');
    await waitForText(app, 'toast', 'Crop saved');

    const item = await waitUntilProcessed(operator, (await operator.listAll('/media'))[0]);

    assertNear(item.edits.crop, {x: 0.3, y: 0, width: 0.5, height: 0.6}, 0.07);
    assertNear(item, {width: 400 * item.edits.crop.width, height: 300 * item.edits.crop.height}, 1);
});

test('a video is trimmed by dragging on its frames', VIDEO_TEST_OPTIONS, async () => {
    const operator = await harness.server.createOperator();
    const video = await uploadTestVideo(operator, {durationSec: 8});
    const app = await harness.openApp({user: operator, path: `/media/${video.id}`});

    await clickControls(app, 'media-edit');
    await app.getByTestId('trim-strip').locator('img').first().waitFor({state: 'attached'});
    await dragWithin(app, 'trim-strip', [0.02, 0.5], [0.25, 0.5]);
    await dragWithin(app, 'trim-strip', [0.98, 0.5], [0.75, 0.5]);
    await app.checkScreen();
    await clickControls(app, 'edit-save');
    await waitForText(app, 'toast', 'Video changes saved');
    assertNear((await waitUntilProcessed(operator, video)).edits.trim, {startSec: 2, endSec: 6}, 0.4);
});
