import assert from 'node:assert/strict';
import {buildPreview} from '../../dev/preview/buildPreview.js';
import {DEV_TOOLS_PAGE, startPreviewServer} from '../../dev/preview/startPreviewServer.js';
import {seedDatabase} from '../../dev/seed/seedDatabase.js';
import {startSimulatedPlayers} from '../../dev/simulatedPlayers/simulatedPlayers.js';
import {TEST_LOGINS} from '../../dev/testLogins.js';
import {createSignedInClient} from '../../server/testing/apiClient.js';
import {startTestServer} from '../../server/testing/testServer.js';
import {launchApp} from './appDriver.js';
import {closeContext, launchBrowser} from './browser.js';
import {checkScreen} from './pageChecks.js';
import {collectPageErrors} from './pageErrors.js';

/**
 * Starts a real server, the preview against it and one Chromium. A test file uses setUpHarness instead; a script calls `stop` itself.
 *
 * @param {object} [options]
 * @param {'development' | 'production'} [options.mode] The app's bundle, which is built at the first `openApp`.
 * @param {object} [options.environment] Variables for the server.
 * @param {string[]} [options.chromiumArguments]
 * @param {number} [options.timeoutMs] The default timeout of page actions.
 * @param {(serverUrl: string) => Promise<{url: string, stop: Function}>} [options.startProxy] The app reaches the server through its result.
 */
export async function startHarness({mode, environment, chromiumArguments, timeoutMs = 60_000, startProxy} = {}) {
    const browser = await launchBrowser(chromiumArguments);
    const server = await startTestServer(environment).catch(async (error) => {
        await browser.close();
        throw error;
    });
    const devices = new Set();
    let bundlePromise;
    let simulatedPlayers;

    const getBundle = () => (bundlePromise ??= buildPreview(mode));
    const proxy = await startProxy?.(server.url);
    const preview = await startPreviewServer({
        apiUrl: (proxy ?? server).url,
        hasDevTools: true,
        async serveBundle(request, reply) {
            const bundle = request.url.includes(DEV_TOOLS_PAGE.entry) ? buildPreview(mode, 'devTools') : getBundle();

            return reply.type('text/javascript; charset=utf-8').send(await bundle);
        },
    });

    /** Opens a page with storage of its own. Other options are those of Playwright's newContext. */
    async function openDevice({width, height, ...contextOptions}) {
        const context = await browser.newContext({
            viewport: {width, height},
            locale: 'en-GB',
            timezoneId: 'Europe/Bucharest',
            ...contextOptions,
        });
        const device = {...collectPageErrors(context), context, page: await context.newPage(), close: () => closeContext(context)};

        context.setDefaultTimeout(timeoutMs);
        devices.add(device);

        return device;
    }

    return {
        browser,
        server,
        proxy,
        devices,
        previewUrl: preview.url,

        /**
         * Opens the app on a new phone. Other options, such as `colorScheme`, `locale` and `hasTouch`, go to Playwright's newContext.
         *
         * @param {object} [options]
         * @param {{credentials: object}} [options.user] An API client. The app starts signed in as its user, in a session of its own.
         * @param {boolean} [options.biometricEnabled] Whether that session starts at the biometric lock.
         * @param {object} [options.controls] The stand-ins' initial controls.
         * @param {(page: object) => Promise} [options.preparePage] Runs before the app loads, such as to intercept its first requests.
         */
        async openApp({user, biometricEnabled = false, path = '/', controls = {}, preparePage, ...options} = {}) {
            await getBundle();

            const session = user && {...(await server.anonymous.post('/auth/login', user.credentials)), biometricEnabled};
            const device = await openDevice({width: 390, height: 844, baseURL: preview.url, serviceWorkers: 'block', ...options});

            await preparePage?.(device.page);

            const driver = await launchApp(device.page, {path, controls, session}).catch((cause) => {
                throw new Error(['The app did not start.', ...device.takeErrors()].join('\n'), {cause});
            });

            return Object.assign(device, driver);
        },

        /** Opens the real player on a new TV. `preparePage` runs before the player loads from `serverUrl`. */
        async openPlayer({preparePage, serverUrl = server.url, ...options} = {}) {
            const device = await openDevice({width: 960, height: 540, ...options});

            async function readPairingCode() {
                const text = await device.page.getByTestId('pairing-code').filter({hasText: /\w/, visible: true}).textContent();

                return text.replace(/\s/g, '');
            }

            await preparePage?.(device.page);
            await device.page.goto(`${serverUrl}/player`);

            return Object.assign(device, {
                readPairingCode,
                /** Pairs through the API and resolves to the Screen. */
                pairScreen: async (client, fields) =>
                    client.post('/screens/pair', {code: await readPairingCode(), name: 'Lobby', ...fields}),
            });
        },

        /** Seeds the server, which must have no account yet, and starts the simulated players. Resolves to an API client per test login. */
        async seedServer() {
            assert.ok(await seedDatabase(server), 'seedServer must run before any account is created');
            simulatedPlayers = await startSimulatedPlayers(server);

            const signInUser = async ([name, {email, password}]) => [name, await createSignedInClient(server.url, {email, password})];

            return Object.fromEntries(await Promise.all(Object.entries(TEST_LOGINS).map(signInUser)));
        },

        /** Fails when any page has had an unexpected console error or an uncaught exception since the previous call. */
        assertNoPageErrors() {
            const errors = [...devices].flatMap((device) => device.takeErrors());

            assert.ok(errors.length === 0, `Unexpected errors in the browser:\n\n${errors.join('\n\n')}`);
        },

        /** Fails on horizontal overflow or an axe-core violation in any page that shows the app. */
        async checkAppPages() {
            for (const {page} of devices) {
                if (!page.isClosed() && page.url().startsWith(preview.url)) {
                    await checkScreen(page);
                }
            }
        },

        async closeDevices(closedDevices) {
            closedDevices.forEach((device) => devices.delete(device));
            await Promise.all(closedDevices.map((device) => device.close()));
        },

        async stop() {
            await Promise.all([browser.close(), simulatedPlayers?.stop()]);
            await Promise.all([preview.close(), proxy?.stop(), server.stop()]);
        },
    };
}
