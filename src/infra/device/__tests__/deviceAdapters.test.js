import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance, AppState, NativeModules} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getTimeZone} from 'react-native-localize';
import {appLifecycle} from '../appLifecycle';
import {biometrics} from '../biometrics';
import {connectivity} from '../connectivity';
import {deviceInfo} from '../deviceInfo';
import {haptics} from '../haptics';
import {systemAppearance} from '../systemAppearance';
import {wakeLock} from '../wakeLock';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()}));
jest.mock('react-native-device-info', () => ({
    getVersion: () => '1.0.0',
    getBuildNumber: () => '7',
    getBrand: jest.fn(),
    getModel: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({
    getLocales: () => [{languageTag: 'ro-RO'}, {languageTag: 'en-US'}],
    getTimeZone: jest.fn(),
}));
jest.mock('react-native-biometrics', () => {
    require('react-native').NativeModules.ReactNativeBiometrics = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};

    return jest.requireActual('react-native-biometrics');
});

describe('biometrics', () => {
    const {isSensorAvailable, simplePrompt} = NativeModules.ReactNativeBiometrics;

    test.each([
        [{available: true, biometryType: 'FaceID'}, 'faceId'],
        [{available: true, biometryType: 'TouchID'}, 'touchId'],
        [{available: true, biometryType: 'Biometrics'}, 'generic'],
        [{available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'}, null],
    ])('converts the sensor %j', async (response, expectedType) => {
        isSensorAvailable.mockResolvedValue(response);

        expect(await biometrics.getSensorType()).toBe(expectedType);
    });

    test('reports no sensor when the check fails', async () => {
        isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics availability'));

        expect(await biometrics.getSensorType()).toBeNull();
    });

    test.each([
        ['success', true, async () => ({success: true})],
        ['cancel', false, async () => ({success: false, error: 'User cancellation'})],
        ['lockout', false, () => Promise.reject(new Error('Too many attempts'))],
    ])('%s resolves to %s', async (_outcome, expectedResult, showPrompt) => {
        simplePrompt.mockImplementation(showPrompt);

        expect(await biometrics.authenticateUser({promptMessage: 'Feloldás', cancelLabel: 'Mégse'})).toBe(expectedResult);
        expect(simplePrompt.mock.lastCall[0]).toMatchObject({
            promptMessage: 'Feloldás',
            cancelButtonText: 'Mégse',
            allowDeviceCredentials: false,
        });
    });
});

test('appLifecycle reports no change for a system prompt', () => {
    const listener = jest.fn();
    const unsubscribe = appLifecycle.subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test('connectivity runs no reachability check and treats an unknown state as connected', () => {
    const listener = jest.fn();

    connectivity.subscribe(listener);
    [null, false, true].forEach((isConnected) => NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false}));

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('deviceInfo reports the first language and the version with its build number', () => {
    expect([deviceInfo.getLanguageTag(), deviceInfo.getAppVersion()]).toEqual(['ro-RO', '1.0.0 (7)']);
});

test.each([
    ['Europe/Bucharest', 'Europe/Bucharest'],
    ['GMT+02:00', 'Etc/GMT-2'],
    ['GMT-1000', 'Etc/GMT+10'],
])('deviceInfo reports the time zone %s as %s', (nativeName, expectedName) => {
    getTimeZone.mockReturnValue(nativeName);

    expect(deviceInfo.getTimeZone()).toBe(expectedName);
});

test("haptics uses the library's names", () => {
    ['selection', 'impact', 'success', 'warning'].forEach(haptics.triggerFeedback);

    expect(trigger.mock.calls.flat()).toEqual(['selection', 'impactMedium', 'notificationSuccess', 'notificationWarning']);
});

test('wakeLock acquires and releases the lock', () => {
    wakeLock.setActive(true);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    wakeLock.setActive(false);
    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('systemAppearance overrides the colour scheme, and "system" removes the override', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    ['dark', 'light', 'system'].forEach((appearance) => systemAppearance.setAppearance(appearance));

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['light'], ['unspecified']]);
});

test.each([
    ['Apple', 'iPhone 15 Pro', 'iPhone 15 Pro'],
    ['samsung', 'SM-S911B', 'Samsung SM-S911B'],
    ['google', 'Pixel 8', 'Google Pixel 8'],
    ['Redmi', 'Redmi Note 12', 'Redmi Note 12'],
])('the brand %s and the model %s are named %s', (brand, model, expectedName) => {
    const {getBrand, getModel} = jest.requireMock('react-native-device-info');

    getBrand.mockReturnValue(brand);
    getModel.mockReturnValue(model);

    expect(deviceInfo.getModelName()).toBe(expectedName);
});
