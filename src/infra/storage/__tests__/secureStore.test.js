import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStore} from '../secureStore';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
}));

const service = 'com.vitrina.app.session';

test('stores one JSON item that stays on this device', async () => {
    setGenericPassword.mockResolvedValue({service, storage: 'keychain'});

    await secureStore.writeValue({accessToken: 'token'});

    expect(setGenericPassword).toHaveBeenCalledWith('session', '{"accessToken":"token"}', {
        service,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
});

test('rejects when the item was not stored', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(secureStore.writeValue({})).rejects.toThrow('returned false');
});

test('distinguishes a stored item, no item and a failed read', async () => {
    getGenericPassword
        .mockResolvedValueOnce({service, username: 'session', password: '{"userId":"1"}', storage: 'keychain'})
        .mockResolvedValueOnce(false)
        .mockRejectedValueOnce(new Error('Keystore unavailable'));

    expect(await secureStore.readValue()).toEqual({userId: '1'});
    expect(await secureStore.readValue()).toBeNull();
    await expect(secureStore.readValue()).rejects.toThrow('Keystore unavailable');
    expect(getGenericPassword).toHaveBeenCalledWith({service});
});

test('clears the item', async () => {
    await secureStore.clearValue();

    expect(resetGenericPassword).toHaveBeenCalledWith({service});
});

test('each namespace has its own item', async () => {
    setGenericPassword.mockResolvedValue({});

    await Promise.all([secureStore.readValue('other'), secureStore.writeValue({}, 'other'), secureStore.clearValue('other')]);

    for (const mock of [getGenericPassword, setGenericPassword, resetGenericPassword]) {
        expect(mock.mock.lastCall.at(-1).service).toBe(`${service}.other`);
    }
});
