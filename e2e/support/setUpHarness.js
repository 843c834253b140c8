import {after, afterEach, beforeEach} from 'node:test';
import {startHarness} from './harness.js';

/**
 * Starts the harness of a test file: `const harness = await setUpHarness()`. A test then fails on an error in any page, and on
 * horizontal overflow or an axe-core violation in any page of the app that is open at its end. A page that a test opens is closed after it;
 * one that is opened outside a test stays for the whole file.
 */
export async function setUpHarness(options) {
    const harness = await startHarness(options);
    // A stack, because subtests inherit the hooks.
    const inheritedDeviceSets = [];

    beforeEach(() => inheritedDeviceSets.push(new Set(harness.devices)));

    afterEach(async (testContext) => {
        const inheritedDevices = inheritedDeviceSets.pop();

        try {
            harness.assertNoPageErrors();
            await harness.checkAppPages();
        } catch (error) {
            // The error of a hook is not reported for a test that has already failed, where it is often the cause.
            testContext.diagnostic(error.message);
            throw error;
        } finally {
            await harness.closeDevices([...harness.devices].filter((device) => !inheritedDevices.has(device)));
        }
    });

    after(() => harness.stop());

    return harness;
}
