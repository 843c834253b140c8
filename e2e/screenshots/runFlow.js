import path from 'node:path';
import {checkScreen} from '../support/pageChecks.js';
import {takeScreenshot, waitForContent} from './capture.js';
import {HEIGHT_BY_WIDTH} from './options.js';

/**
 * Runs `flow` in one language and at one width. Each state is reached once, and the colour scheme is switched in place.
 *
 * @param {(context: object) => Promise} flow Gets the fixture, `locale`, `openApp` and `openPlayer`. The last two add
 *     `captureState(name)` to the harness's.
 * @returns {Promise<{pictures: Array<{name: string, group: string, filePath: string}>, failures: string[]}>} `group` is a colour scheme or
 *     "player".
 */
export async function runFlow(flow, {fixture, locale, width, colorSchemes, skipsChecks, outputDirectory}) {
    const {harness} = fixture;
    const pictures = [];
    const failures = [];

    async function savePicture(device, name, group) {
        const filePath = path.join(outputDirectory, `${name}-${group}.png`);

        await takeScreenshot(device.page, filePath);
        pictures.push({name, group, filePath});
        failures.push(...device.takeErrors().map((message) => `${name}: ${message}`));
    }

    async function openApp(options) {
        const app = await harness.openApp({width, height: HEIGHT_BY_WIDTH[width], locale, ...options});

        async function capturePage(name) {
            for (const colorScheme of colorSchemes) {
                await app.page.emulateMedia({colorScheme});
                await savePicture(app, name, colorScheme);

                if (!skipsChecks) {
                    await checkScreen(app.page).catch((error) => failures.push(`${name}, ${colorScheme}: ${error.message}`));
                }
            }
        }

        /** `testId` is an element that only the expected state has. */
        async function captureState(name, testId = name) {
            await (testId === 'skeleton' ? app.getByTestId(testId).first().waitFor() : waitForContent(app, testId));
            await capturePage(name);
        }

        async function pressControls(...testIds) {
            for (const testId of testIds) {
                await app.getByTestId(testId).last().click();
            }
        }

        async function closeOverlay() {
            const button = await app
                .getByTestId(/^(sheet-close|dialog-cancel|full-screen-close)$/)
                .last()
                .elementHandle();

            await button.click();
            await button.waitForElementState('hidden');
        }

        /** Captures the sheet or dialog that pressing `testIds` in order opens, and closes it. */
        async function captureOverlay(name, ...testIds) {
            await pressControls(...testIds);
            await captureState(name, 'overlay-backdrop');
            await closeOverlay();
        }

        /** Captures the end of the scroll view `testId`. */
        async function captureScrollEnd(name, testId) {
            await app.getByTestId(testId).evaluate((element) => (element.scrollTop = element.scrollHeight));
            await captureState(name, testId);
        }

        return Object.assign(app, {capturePage, captureState, captureOverlay, captureScrollEnd, pressControls, closeOverlay});
    }

    async function openPlayer() {
        const player = await harness.openPlayer({locale});

        async function captureState(name, testId) {
            await player.page.getByTestId(testId).waitFor();
            await savePicture(player, name, 'player');
        }

        return Object.assign(player, {captureState});
    }

    try {
        await flow({...fixture, locale, openApp, openPlayer});
        harness.assertNoPageErrors();
    } catch (error) {
        failures.push(`Failed after ${pictures.at(-1)?.name ?? 'the start'}: ${error.message}`);
    }

    await harness.closeDevices([...harness.devices]);

    return {pictures, failures};
}
