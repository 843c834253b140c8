import {waitUntil} from '../../server/testing/waitUntil.js';

/** Waits until the visible element `testId` of `app` contains `text`, a string or a RegExp. */
export function waitForText(app, testId, text) {
    return app.getByTestId(testId).filter({hasText: text}).waitFor();
}

/** Repeats `runAssertion` until it resolves, and resolves to its result. On timeout it rejects with the last error. */
export async function waitForAssertion(runAssertion) {
    let lastError;

    async function runAttempt() {
        try {
            return {result: await runAssertion()};
        } catch (error) {
            lastError = error;

            return null;
        }
    }

    return (await waitUntil(runAttempt, {intervalMs: 100}).catch(() => Promise.reject(lastError))).result;
}
