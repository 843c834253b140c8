/** Runs in the page. Resolves once the DOM has been unchanged for `idleMs` and no picture is loading, or after `timeoutMs`. */
function waitUntilIdle({idleMs, timeoutMs}) {
    const startMs = performance.now();
    let changedAtMs = startMs;
    const observer = new MutationObserver(() => (changedAtMs = performance.now()));

    observer.observe(document, {subtree: true, childList: true, attributes: true, characterData: true});

    return new Promise((resolve) => {
        function checkFrame() {
            const nowMs = performance.now();
            const isLoaded = document.fonts.status === 'loaded' && Array.from(document.images).every((image) => image.complete);

            if ((isLoaded && nowMs - changedAtMs >= idleMs) || nowMs - startMs >= timeoutMs) {
                observer.disconnect();
                resolve();
            } else {
                requestAnimationFrame(checkFrame);
            }
        }

        checkFrame();
    });
}

/** Resolves to a PNG of `page` at rest, and writes it to `path` when that is given. */
export async function takeScreenshot(page, path) {
    await page.evaluate(waitUntilIdle, {idleMs: 200, timeoutMs: 3_000});

    return page.screenshot({path, animations: 'disabled'});
}

/** Waits until the element `testId` is visible and no skeleton is. */
export async function waitForContent(app, testId) {
    await app.getByTestId(testId).first().waitFor();
    await app.getByTestId('skeleton').first().waitFor({state: 'detached'});
}
