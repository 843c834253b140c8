// Jest's fake timers do not replace this setImmediate.
import {setImmediate as flushPromises} from 'node:timers/promises';
import {act, render} from '@testing-library/react-native';
import {Linking, RefreshControl, View} from 'react-native';
import {App} from 'app/App';
import {getServerSelection, getServices} from 'app/composition/services';
import {createInMemoryServer} from '../inMemoryServer/index.js';
import {createFakeDevice} from './fakeDevice.js';

// A test reads their props, and calls their handlers with `fireEvent(element, 'change', value)`.
const FakeView = (props) => <View {...props} />;
export const VIEWS = {WebView: FakeView, Video: FakeView, DateTimePicker: FakeView, RefreshControl};

/** Runs `action` inside `act`, and waits for the requests, events and renders that follow from it without a timer. */
export function runAndFlush(action) {
    return act(async () => {
        await action?.();
        await flushPromises();
    });
}

/** Makes the deep link to `path` cause the next launch. */
export function setLaunchPath(path) {
    Linking.getInitialURL.mockResolvedValueOnce(`vitrina://${path}`);
}

async function launchApp(server, device) {
    const adapters = device.createAdapters(VIEWS);
    const {unmount} = render(<App adapters={adapters} />);

    await runAndFlush();

    async function relaunchApp(whileClosed) {
        unmount();
        await flushPromises();
        await whileClosed?.();

        return launchApp(server, device);
    }

    return {server, device, services: getServices(getServerSelection(adapters).currentAdapters.getValue()), relaunchApp};
}

/**
 * Renders the app on a fake device against the in-memory server, and resolves once its data has loaded. Query it with `screen`.
 *
 * @param {object} [options] The options of `createFakeDevice`, and:
 * @param {string} [options.path] The deep link that launches the app, without its scheme.
 * @param {object} [options.data] The argument of `createInMemoryServer`.
 * @param {object} [options.server] A server that the test has prepared, in place of `data`.
 * @returns {Promise<{server: object, device: object, services: object, relaunchApp: Function}>} `relaunchApp(whileClosed)` closes the app,
 *     runs the optional callback, and launches a new process on the same storage.
 */
export function renderApp({path, data, server = createInMemoryServer(data), ...deviceOptions} = {}) {
    if (path) {
        setLaunchPath(path);
    }

    return launchApp(server, createFakeDevice(server, deviceOptions));
}
