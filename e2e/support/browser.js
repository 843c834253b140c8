import {setTimeout as delay} from 'node:timers/promises';
import {chromium} from 'playwright-core';
import {findChromium} from '../../server/features/webPages/rendering/findChromium.js';

const CLOSE_TIMEOUT_MS = 10_000;
const CHROMIUM_ARGUMENTS = [
    '--disable-background-networking',
    // No page under test can reach another machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
];

export function launchBrowser(extraArguments = []) {
    return chromium.launch({executablePath: findChromium(process.env.CHROMIUM_PATH), args: [...CHROMIUM_ARGUMENTS, ...extraArguments]});
}

/** Chromium may never confirm the closing of a context in which a page is reloading. Such a context ends with its browser. */
export function closeContext(context) {
    return Promise.race([context.close(), delay(CLOSE_TIMEOUT_MS, undefined, {ref: false})]);
}
