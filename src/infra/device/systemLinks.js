import {Linking} from 'react-native';

/** @type {SystemLinks} */
export const systemLinks = {
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
};
