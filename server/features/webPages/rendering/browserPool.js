import {chromium} from 'playwright-core';
import {ConversionError} from '../../media/index.js';
import {findChromium} from './findChromium.js';
import {isSandboxSupported} from './sandboxPolicy.js';

const CHROMIUM_ARGUMENTS = [
    // Chromium itself reaches only the filtering proxy, which resolves every name.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    '--disable-quic',
    // The full browser reads the first switch, and the headless shell the second.
    '--webrtc-ip-handling-policy=disable_non_proxied_udp',
    '--force-webrtc-ip-handling-policy=disable_non_proxied_udp',
];
// Other variables, such as DATABASE_URL, stay out of a process that runs untrusted pages.
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|TMPDIR|LANG|LD_LIBRARY_PATH|(LC|XDG|FONTCONFIG|CHROME|CHROMIUM)_\w+)$/;

async function launchBrowser(chromiumPath) {
    try {
        return await chromium.launch({
            executablePath: findChromium(chromiumPath),
            args: CHROMIUM_ARGUMENTS,
            env: Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name))),
            chromiumSandbox: isSandboxSupported(),
            handleSIGHUP: false,
            handleSIGINT: false,
            handleSIGTERM: false,
        });
    } catch (error) {
        throw new ConversionError('renderer_unavailable', error.message);
    }
}

/** Shares one Chromium between renders. It is launched on demand, again after a crash, and closed when idle. */
export function createBrowserPool({chromiumPath, idleTimeoutMs}) {
    let browserPromise = null;
    let userCount = 0;
    let isStopped = false;
    let idleTimer;

    function getBrowser() {
        if (isStopped) {
            throw new Error('The browser pool is stopped');
        }

        if (!browserPromise) {
            const launchPromise = launchBrowser(chromiumPath);
            const discardBrowser = () => browserPromise === launchPromise && (browserPromise = null);

            browserPromise = launchPromise;
            launchPromise.then((browser) => browser.once('disconnected', discardBrowser), discardBrowser);
        }

        return browserPromise;
    }

    async function closeBrowser() {
        const closePromise = browserPromise?.then((browser) => browser.close());

        clearTimeout(idleTimer);
        browserPromise = null;
        await Promise.allSettled([closePromise]);
    }

    return {
        stop() {
            isStopped = true;

            return closeBrowser();
        },

        async runWithBrowser(operation) {
            clearTimeout(idleTimer);
            userCount++;

            try {
                return await operation(await getBrowser());
            } finally {
                if (--userCount === 0) {
                    idleTimer = setTimeout(closeBrowser, idleTimeoutMs).unref();
                }
            }
        },
    };
}
