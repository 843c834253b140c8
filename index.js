// Must stay first: it defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {runBackgroundPoll} from 'app/composition/services';
import {nativeAdapters} from 'infra/nativeAdapters';
import {registerPushHandlers} from 'infra/push/pushService';
import {name as appName} from './app.json';

function NativeApp() {
    return <App adapters={nativeAdapters} />;
}

registerPushHandlers({onBackgroundPoll: () => runBackgroundPoll(nativeAdapters)});
AppRegistry.registerComponent(appName, () => NativeApp);
