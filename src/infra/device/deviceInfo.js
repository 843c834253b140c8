import {getBrand, getBuildNumber, getModel, getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';

/** A phone with no region set reports an offset such as "GMT+02:00". IANA names only whole-hour offsets, with the sign inverted. */
function convertToIanaName(timeZone) {
    return timeZone.replace(/^GMT([+-])(\d\d):?\d\d$/, (_, sign, hours) => `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`);
}

/** Android's model often lacks the brand, which is often in lower case. */
function getModelName() {
    const [brand, model] = [getBrand(), getModel()];

    return brand === 'Apple' || model.toLowerCase().startsWith(brand.toLowerCase())
        ? model
        : `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
}

/** @type {DeviceInfo} */
export const deviceInfo = {
    getLanguageTag: () => getLocales()[0].languageTag,
    getTimeZone: () => convertToIanaName(getTimeZone()),
    getModelName,
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
};
