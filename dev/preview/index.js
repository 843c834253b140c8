import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {name as appName} from '../../app.json';
import {setControls} from '../standIns/controls.js';
import {createAdapters} from '../standIns/createAdapters.js';
import {emitPushEvent, fetchNotifications} from '../standIns/pushService.js';
import {emulateNativeGestures} from './emulateNativeGestures.js';

const adapters = createAdapters(window.previewConfig.apiUrl);

// The dev tools page and e2e/support reach the stand-ins through this object.
window.standIns = {adapters, setControls, emitPushEvent, fetchNotifications};

emulateNativeGestures();

// A phone has its fonts before the first frame, so text is never measured in a fallback face.
Promise.allSettled(Array.from(document.fonts, (fontFace) => fontFace.load())).then(() => {
    AppRegistry.registerComponent(appName, () => App);
    AppRegistry.runApplication(appName, {rootTag: document.getElementById('root'), initialProps: {adapters}});

    // Undefined on a plain-http address other than loopback.
    navigator.serviceWorker?.register('/serviceWorker.js');
});
