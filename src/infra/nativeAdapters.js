import {RefreshControl} from 'react-native';
import {apiUrl} from './apiUrl';
import {appLifecycle} from './device/appLifecycle';
import {biometrics} from './device/biometrics';
import {connectivity} from './device/connectivity';
import {deviceInfo} from './device/deviceInfo';
import {haptics} from './device/haptics';
import {systemAppearance} from './device/systemAppearance';
import {systemLinks} from './device/systemLinks';
import {wakeLock} from './device/wakeLock';
import {fileSharer} from './media/fileSharer';
import {fileStore} from './media/fileStore';
import {fileUploader} from './media/fileUploader';
import {mediaPicker} from './media/mediaPicker';
import {createEventSocket} from './network/eventSocket';
import {createHttpClient} from './network/httpClient';
import {createPushService} from './push/pushService';
import {keyValueStore} from './storage/keyValueStore';
import {secureStore} from './storage/secureStore';
import {DateTimePicker} from './views/DateTimePicker';
import {Video} from './views/Video';
import {WebView} from './views/WebView';

/** @type {Adapters} */
export const nativeAdapters = {
    apiUrl,
    isCleartextAllowed: __DEV__,
    createHttpClient,
    createEventSocket,
    createPushService,
    secureStore,
    keyValueStore,
    biometrics,
    mediaPicker,
    fileStore,
    fileUploader,
    fileSharer,
    connectivity,
    appLifecycle,
    haptics,
    wakeLock,
    deviceInfo,
    systemAppearance,
    systemLinks,
    views: {WebView, Video, DateTimePicker, RefreshControl},
};
