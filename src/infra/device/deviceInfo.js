import {getBuildNumber, getModel, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';

/** @type {DeviceInfo} */
export const deviceInfo = {
    getLanguageTag: () => getLocales()[0].languageTag,
    getTimeZone,
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
    getModel,
};
