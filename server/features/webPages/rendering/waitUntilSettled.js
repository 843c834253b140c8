// A document with a stalled or endless request is captured as it is after these.
const LOAD_STATE_TIMEOUTS_MS = {load: 10_000, networkidle: 3_000};
// For content and dialogs that a document adds on a timer.
const SETTLE_DELAY_MS = 2_000;

export async function waitUntilSettled(frame) {
    await frame.waitForLoadState('domcontentloaded');

    const waitForResources = async () => {
        for (const [state, timeout] of Object.entries(LOAD_STATE_TIMEOUTS_MS)) {
            await Promise.allSettled([frame.waitForLoadState(state, {timeout})]);
        }
    };

    await Promise.all([waitForResources(), frame.waitForTimeout(SETTLE_DELAY_MS)]);
}
