import {getBuildNumber, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';

/** A phone with no region set reports an offset such as "GMT+02:00". IANA names only whole-hour offsets, with the sign inverted. */
function convertToIanaName(timeZone) {
    return timeZone.replace(/^GMT([+-])(\d\d):?\d\d$/, (_, sign, hours) => `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`);
}

/** @type {DeviceInfo} */
export const deviceInfo = {
    getLanguageTag: () => getLocales()[0].languageTag,
    getTimeZone: () => convertToIanaName(getTimeZone()),
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
};
