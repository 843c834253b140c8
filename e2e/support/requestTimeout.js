const REQUEST_TIMEOUT_MS = 15_000;

/** The `preparePage` option of an app that `expireRequests` is used on. */
export const installClock = (page) => page.clock.install();

/** Makes the requests that `app` has in flight time out at once. */
export const expireRequests = (app) => app.page.clock.fastForward(REQUEST_TIMEOUT_MS);
