import ReactNativeBiometrics, {BiometryTypes} from 'react-native-biometrics';

const SENSOR_TYPES = {[BiometryTypes.FaceID]: 'faceId', [BiometryTypes.TouchID]: 'touchId'};

// Everyone who uses a shared phone knows its passcode, so the passcode does not unlock a session.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

/** @type {Biometrics} */
export const biometrics = {
    async getSensorType() {
        const {available, biometryType} = await sensor.isSensorAvailable().catch(() => ({available: false}));

        return available ? (SENSOR_TYPES[biometryType] ?? 'generic') : null;
    },

    async authenticateUser({promptMessage, cancelLabel}) {
        const {success} = await sensor.simplePrompt({promptMessage, cancelButtonText: cancelLabel}).catch(() => ({success: false}));

        return success;
    },
};
