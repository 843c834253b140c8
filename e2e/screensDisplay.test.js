import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RESIZE_MODES, ROTATIONS} from '@vitrina/contract';
import {uploadTestFile} from '../server/testing/testMedia.js';
import {createItems, openPairedPlayer} from './player/pairedPlayer.js';
import {assertPatternLayout, createPatternImage, readPixels, rotateUpright} from './player/pixels.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForAssertion, waitForText} from './support/waiting.js';

// The preview's short side is about 100 pixels, and an element's screenshot is rounded outwards to whole pixels.
const TOLERANCE = 0.02;
const SAMPLE_POSITIONS = Array.from({length: 46}, (_, index) => 0.05 + index * 0.02);

const harness = await setUpHarness();
const operator = await harness.server.createOperator();
const PLAYER_OPTIONS = {items: createItems([await uploadTestFile(operator, await createPatternImage())]), width: 480, height: 270};

function openSettings({screen}) {
    return harness.openApp({user: operator, path: `/screens/${screen.id}/settings`});
}

/** Compares the aspect ratios, and the colours away from the boundaries in the expected picture. */
async function assertSamePicture(actualBytes, expectedBytes, label) {
    const [actual, expected] = await Promise.all([actualBytes, expectedBytes].map(readPixels));
    const relativeAspectRatio = actual.width / actual.height / (expected.width / expected.height);
    const isInsideCell = ([x, y]) =>
        [-TOLERANCE, TOLERANCE].every((step) => expected.getColor(x + step, y + step) === expected.getColor(x, y));
    const points = SAMPLE_POSITIONS.flatMap((x) => SAMPLE_POSITIONS.map((y) => [x, y])).filter(isInsideCell);
    const mismatchCount = points.filter((point) => actual.getColor(...point) !== expected.getColor(...point)).length;

    assert.ok(Math.abs(relativeAspectRatio - 1) < TOLERANCE, `${label}: relativeAspectRatio is ${relativeAspectRatio}`);
    assert.equal(mismatchCount, 0, `${label}: ${mismatchCount} of ${points.length} samples differ`);
}

test("the preview of unsaved settings matches the player's pixels in all 12 combinations", async () => {
    const player = await openPairedPlayer(harness, operator, PLAYER_OPTIONS);
    const combinations = [];

    for (const rotation of ROTATIONS) {
        for (const resizeMode of RESIZE_MODES) {
            await player.updateScreen({rotation, resizeMode});
            combinations.push({rotation, resizeMode, panelImage: await rotateUpright(await player.page.screenshot(), rotation)});
        }
    }

    const app = await openSettings(player);

    for (const {rotation, resizeMode, panelImage} of combinations) {
        await app.getByTestId(`rotation-${rotation}`).click();
        await app.getByTestId(`resize-mode-${resizeMode}`).click();
        await waitForAssertion(async () => {
            const previewImage = await app.getByTestId('preview-panel').screenshot();

            await assertSamePicture(previewImage, panelImage, `${rotation}, ${resizeMode}`);
            await assertPatternLayout(previewImage, {resizeMode, tolerance: TOLERANCE}, `preview at ${rotation}`);
        });
    }
});

test('"Which side is up?" makes the picture upright however the TV is mounted', async () => {
    const player = await openPairedPlayer(harness, operator, PLAYER_OPTIONS);
    const app = await openSettings(player);
    const marks = player.page.locator('#edge-marks svg');

    // A TV that is turned counterclockwise by mountAngle has this direction of its panel at the top.
    for (const {mountAngle, up} of [
        {mountAngle: 90, up: {x: 1, y: 0}},
        {mountAngle: 180, up: {x: 0, y: 1}},
        {mountAngle: 0, up: {x: 0, y: -1}},
        {mountAngle: 270, up: {x: -1, y: 0}},
    ]) {
        await app.getByTestId('which-side-is-up').click();

        const [topMark] = await waitForAssertion(async () => {
            const visibleMarks = await marks
                .filter({visible: true})
                .evaluateAll((icons) =>
                    icons.map((icon) => ({...icon.getBoundingClientRect().toJSON(), path: icon.querySelector('path').getAttribute('d')})),
                );

            assert.equal(visibleMarks.filter(({width}) => width > 0).length, 4);

            return visibleMarks.sort((first, second) => (second.x - first.x) * up.x + (second.y - first.y) * up.y);
        });

        await app
            .getByTestId('orientation-sheet')
            .getByRole('button')
            .filter({has: app.page.locator(`path[d="${topMark.path}"]`)})
            .click();
        await waitForText(app, 'toast', `Rotation set to ${mountAngle}°`);
        assert.equal((await player.waitUntilApplied()).rotation, mountAngle);
    }

    await waitForAssertion(async () => assertPatternLayout(await rotateUpright(await player.page.screenshot(), 270), {resizeMode: 'fit'}));
});
