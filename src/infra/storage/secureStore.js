import {ACCESSIBLE, STORAGE_TYPE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const SERVICE = 'com.vitrina.app.session';
const ACCOUNT_NAME = 'session';

const getService = (namespace) => (namespace ? `${SERVICE}.${namespace}` : SERVICE);

/** @type {SecureStore} */
export const secureStore = {
    async readValue(namespace) {
        const credentials = await getGenericPassword({service: getService(namespace)});

        return credentials ? JSON.parse(credentials.password) : null;
    },

    async writeValue(value, namespace) {
        // The item needs no user authentication, because Android's background poll reads it while the phone is locked.
        const result = await setGenericPassword(ACCOUNT_NAME, JSON.stringify(value), {
            service: getService(namespace),
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });

        if (!result) {
            throw new Error(`setGenericPassword returned false for service ${getService(namespace)}`);
        }
    },

    async clearValue(namespace) {
        await resetGenericPassword({service: getService(namespace)});
    },
};
