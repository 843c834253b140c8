/* eslint-env jest */
import {getServices} from 'app/composition/services';
import {createActions} from 'core/actions/actions';
import {createInMemoryServer} from '../inMemoryServer/index.js';
import {createFakeDevice} from './fakeDevice.js';

const stopFunctions = new Set();

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
    stopFunctions.forEach((stopServices) => stopServices());
    jest.useRealTimers();
});

/** Advances Jest's fake timers, which this module installs, and waits for the work that follows. */
export function advanceTime(durationMs = 0) {
    return jest.advanceTimersByTimeAsync(durationMs);
}

async function startProcess(server, device) {
    const services = getServices(device.createAdapters());
    const stopStartedServices = services.startServices();
    const getStore = services.serverData.currentStore.getValue;

    function stopServices() {
        stopFunctions.delete(stopServices);
        stopStartedServices();
    }

    stopFunctions.add(stopServices);
    services.notifications.setChannelName('Alerts');
    await advanceTime();

    return {
        ...services,
        server,
        device,
        getStore,
        getActions: () => createActions({store: getStore(), pushService: services.pushService}),
        async relaunchServices(whileClosed) {
            stopServices();
            await advanceTime();
            await whileClosed?.();

            return startProcess(server, device);
        },
    };
}

/** Like `renderApp`, with no UI. Resolves to the services, with `server`, `device`, `getStore`, `getActions` and `relaunchServices`. */
export function launchServices({data, server = createInMemoryServer(data), ...deviceOptions} = {}) {
    return startProcess(server, createFakeDevice(server, deviceOptions));
}
