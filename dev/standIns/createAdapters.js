import {createEventSocket} from 'infra/network/eventSocket';
import {createHttpClient} from 'infra/network/httpClient';
import {createAppLifecycle} from './appLifecycle.js';
import {biometrics} from './biometrics.js';
import {createConnectivity} from './connectivity.js';
import {deviceInfo, fileSharer, haptics, systemAppearance, systemLinks, wakeLock} from './device.js';
import {fileStore, fileUploader} from './files.js';
import {mediaPicker} from './mediaPicker.js';
import {createPushService} from './pushService.js';
import {keyValueStore, secureStore} from './storage.js';
import {DateTimePicker} from './views/DateTimePicker.js';
import {RefreshControl} from './views/RefreshControl.js';
import {Video} from './views/Video.js';
import {WebView} from './views/WebView.js';

/** Returns the Adapters for a browser: the app's own network clients, and a stand-in for each native module. */
export function createAdapters(apiUrl) {
    return {
        apiUrl,
        appLifecycle: createAppLifecycle(),
        biometrics,
        connectivity: createConnectivity(),
        createEventSocket,
        createHttpClient,
        createPushService,
        deviceInfo,
        fileSharer,
        fileStore,
        fileUploader,
        haptics,
        isCleartextAllowed: true,
        keyValueStore,
        mediaPicker,
        secureStore,
        systemAppearance,
        systemLinks,
        views: {DateTimePicker, RefreshControl, Video, WebView},
        wakeLock,
    };
}
