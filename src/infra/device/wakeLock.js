import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

/** @type {WakeLock} */
export const wakeLock = {
    setActive: (isActive) => (isActive ? activateKeepAwake() : deactivateKeepAwake()),
};
