import {chromium} from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
    '--disable-background-networking',
    // No page under test can reach another machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
];

export function launchBrowser(extraArguments = []) {
    const executablePath = process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, {nothrow: true})).find(Boolean);

    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
    }

    return chromium.launch({executablePath, args: [...CHROMIUM_ARGUMENTS, ...extraArguments]});
}
