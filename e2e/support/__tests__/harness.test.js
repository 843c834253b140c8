import assert from 'node:assert/strict';
import {test} from 'node:test';
import {waitUntil} from '../../../server/testing/waitUntil.js';
import {setUpHarness} from '../setUpHarness.js';

const harness = await setUpHarness();
const operator = await harness.server.createOperator();
const app = await harness.openApp({user: operator});
const {page} = app;

/** Resolves to the type of the first event of a request and of a socket. */
function probeTransports() {
    return page.evaluate(() => {
        const {apiUrl} = window.standIns.adapters;
        const request = new XMLHttpRequest();
        const waitForEvent = (target) =>
            new Promise((resolve) => ['load', 'open', 'error'].forEach((type) => target.addEventListener(type, () => resolve(type))));

        request.open('GET', `${apiUrl}/health`);
        request.send();

        return Promise.all([request, new WebSocket(`${apiUrl}/events`)].map(waitForEvent));
    });
}

test('opens the app already signed in', async () => {
    await app.getByTestId('dashboard').waitFor();
});

test('airplane mode cuts requests and sockets, also after a relaunch', async () => {
    await app.setControls({isAirplaneMode: true});
    await app.relaunchApp();
    assert.deepEqual(await probeTransports(), ['error', 'error']);
    await app.setControls({isAirplaneMode: false});
    assert.deepEqual(await probeTransports(), ['load', 'open']);
});

test('the camera returns a photo, a video or a cancellation', async () => {
    async function operateCamera(methodName, buttonNames) {
        const resultPromise = page.evaluate((name) => window.standIns.adapters.mediaPicker[name](), methodName);

        for (const name of buttonNames) {
            await page.getByRole('dialog', {name: 'Camera'}).getByRole('button', {name}).click();
        }

        const {status, files} = await resultPromise;

        return [status, files?.[0].type];
    }

    assert.deepEqual(await operateCamera('takePhoto', ['Take photo']), ['picked', 'image']);
    assert.deepEqual(await operateCamera('recordVideo', ['Start recording', 'Stop recording']), ['picked', 'video']);
    assert.deepEqual(await operateCamera('takePhoto', ['Cancel']), ['cancelled', undefined]);
});

test('a list refreshes when it is pulled down by mouse and by touch', async () => {
    const phone = await harness.openApp({user: operator, hasTouch: true});
    const cdpSession = await phone.context.newCDPSession(phone.page);
    const indicator = phone.getByTestId('refresh-indicator');

    async function pullByTouch() {
        await cdpSession.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [{x: 8, y: 200}]});
        await cdpSession.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [{x: 8, y: 360}]});
        await indicator.waitFor();
        await cdpSession.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    }

    await phone.getByTestId('refresh-control').waitFor();
    await phone.page.waitForLoadState('networkidle');

    for (const pullList of [phone.pullToRefresh, pullByTouch]) {
        await Promise.all([phone.page.waitForRequest('**/dashboard'), pullList()]);
        await indicator.waitFor({state: 'detached'});
    }
});

test('collects console errors and uncaught exceptions, but not refused requests', async () => {
    const errors = [];

    await page.evaluate(async () => {
        await fetch(`${window.standIns.adapters.apiUrl}/me`);
        console.error('logged error');
        window.reportError(new Error('uncaught error'));
    });
    await waitUntil(() => errors.push(...app.takeErrors()) >= 2);
    assert.deepEqual(errors.map((error) => /\w+ error/.exec(error)?.[0]).sort(), ['logged error', 'uncaught error']);
});

test('checkScreen reports overflow and accessibility violations', async () => {
    await page.goto('about:blank');
    await page.setContent('<p style="width: 500px">Too wide</p><button></button>');
    await assert.rejects(app.checkScreen(), /"Too wide" spans 8 to 508.+button-name/s);
});
