import {after, afterEach, beforeEach} from 'node:test';
import {startHarness} from './harness.js';

/**
 * Starts the harness of a test file: `const harness = await setUpHarness()`. A test then fails on an error in any page. A page that a test
 * opens is closed after it; one that is opened outside a test stays for the whole file.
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
        } catch (error) {
            // The error of a hook is not reported for a test that has already failed, where it is often the cause.
            testContext.diagnostic(error.message);
            throw error;
        } finally {
            for (const device of [...harness.devices].filter((candidate) => !inheritedDevices.has(candidate))) {
                harness.devices.delete(device);
                await device.close();
            }
        }
    });

    after(() => harness.stop());

    return harness;
}
