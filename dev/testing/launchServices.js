/* eslint-env jest */
import {getServices} from 'app/composition/services';
import {createActions} from 'core/actions/actions';
import {createInMemoryServer} from '../inMemoryServer/index.js';
import {createFakeDevice} from './fakeDevice.js';
import {flushPromises} from './flushPromises.js';

const stopFunctions = new Set();

afterEach(() => stopFunctions.forEach((stopServices) => stopServices()));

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
    await flushPromises();

    return {
        ...services,
        server,
        device,
        getStore,
        getActions: () => createActions({store: getStore(), pushService: services.pushService}),
        async relaunchServices(whileClosed) {
            stopServices();
            await flushPromises();
            await whileClosed?.();

            return startProcess(server, device);
        },
    };
}

/** Like `renderApp`, with no UI. Resolves to the services, with `server`, `device`, `getStore`, `getActions` and `relaunchServices`. */
export function launchServices({data, server = createInMemoryServer(data), ...deviceOptions} = {}) {
    return startProcess(server, createFakeDevice(server, deviceOptions));
}
