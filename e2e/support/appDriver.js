import {createNotification} from '../../dev/standIns/createNotification.js';
import {checkScreen} from './pageChecks.js';

/** Runs in the page, before the bundle. On the first load only, it sets the stand-ins' state before the app starts. */
function presetStandIns({controls, session}) {
    function applyPreset(standIns) {
        Object.defineProperty(window, 'standIns', {value: standIns});

        if (localStorage.getItem('e2e-preset-applied')) {
            return;
        }

        localStorage.setItem('e2e-preset-applied', 'true');
        standIns.setControls(controls);

        if (session) {
            standIns.adapters.keyValueStore.writeEntries([['installationId', crypto.randomUUID()]]);
            standIns.adapters.secureStore.writeValue({session});
        }
    }

    Object.defineProperty(window, 'standIns', {configurable: true, set: applyPreset});
}

/** Runs in the page. */
function pushHistoryEntry(path) {
    history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
}

/** Loads the app in `page` and returns the actions that a test can take on it. */
export async function launchApp(page, {path, controls, session}) {
    const callStandIn = (name, argument) => page.evaluate((call) => window.standIns[call.name](call.argument), {name, argument});
    const setControls = (changes) => callStandIn('setControls', changes);

    async function loadPath(appPath) {
        await page.goto(appPath);
        await page.locator('#root > *').first().waitFor({state: 'attached'});
    }

    await page.addInitScript(presetStandIns, {controls, session});
    await loadPath(path);

    return {
        /** Changes the simulated phone. dev/standIns/controls.js lists the controls. */
        setControls,
        checkScreen: () => checkScreen(page),
        /** A cold start that keeps the phone's storage and controls. */
        relaunchApp: (appPath = '/') => loadPath(appPath),
        /** Follows a link to `appPath` without a relaunch. */
        openPath: (appPath) => page.evaluate(pushHistoryEntry, appPath),
        /** Like page.getByTestId, without the matches on covered screens. */
        getByTestId: (testId) => page.getByTestId(testId).filter({visible: true}),
        getByText: (text, options) => page.getByText(text, options).filter({visible: true}),

        /** @param {{biometricOffer?: 'decline' | 'accept' | 'ignore'}} [options] `ignore` also suits a sign-in that brings no offer. */
        async signIn({email, password}, {biometricOffer = 'decline'} = {}) {
            await page.getByTestId('sign-in-email').fill(email);
            await page.getByTestId('sign-in-password').fill(password);
            await page.getByTestId('sign-in-submit').click();
            await page.getByTestId('dashboard').waitFor();

            if (biometricOffer !== 'ignore') {
                const button = page.getByTestId(biometricOffer === 'accept' ? 'dialog-confirm' : 'dialog-cancel');

                await button.click();
                await button.waitFor({state: 'detached'});
            }
        },

        /** Moves the app to the background and back, as if `backgroundDurationMs` had passed. */
        async cycleAppState(backgroundDurationMs = 0) {
            await setControls({isForeground: false, backgroundDurationMs});
            await setControls({isForeground: true, backgroundDurationMs: 0});
        },

        /** Clicks the `trigger` locator and answers the file chooser with paths or `{name, mimeType, buffer}` objects. */
        async chooseFiles(trigger, files) {
            const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);

            await fileChooser.setFiles(files);
        },

        /** Drags the first visible list down with the mouse. The test id `refresh-indicator` exists while it refreshes. */
        async pullToRefresh() {
            const list = page.getByTestId('refresh-control').filter({visible: true}).first();

            await list.hover({position: {x: 8, y: 8}});

            const {x, y} = await list.boundingBox();

            await page.mouse.down();
            await page.mouse.move(x + 8, y + 160, {steps: 5});
            await page.mouse.up();
        },

        // Of a notification's `fields`, only `type` is required.
        receiveNotification: (fields) => callStandIn('emitPushEvent', {notification: createNotification(fields), isOpened: false}),
        tapNotification: (fields) => callStandIn('emitPushEvent', {notification: createNotification(fields), isOpened: true}),
        /** Resolves to the notifications that the server has queued for this phone since the previous call. */
        fetchNotifications: () => callStandIn('fetchNotifications'),

        async launchFromNotification(fields) {
            await setControls({launchNotification: createNotification(fields)});
            await loadPath('/');
        },
    };
}
