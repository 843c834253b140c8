import {chromium} from 'playwright-core';
import {findChromium} from '../../server/features/webPages/rendering/findChromium.js';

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
