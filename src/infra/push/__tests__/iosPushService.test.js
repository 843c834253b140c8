// Runs the library's own JavaScript on a mock of its native module.
import {collectEvents, createNotification, startPushService} from './pushFixtures';

let nativeModule;
let emitter;
let api;
let service;

function createApnsPayload({title, body, ...fields}) {
    return {aps: {alert: {title, body}, sound: 'default'}, ...fields};
}

function emitTap(notification) {
    const {title, body} = notification;

    emitter.emit('localNotificationReceived', {title, body, userInfo: {...createApnsPayload(notification), userInteraction: 1}});
}

function respondToRegistration(eventName, payload) {
    nativeModule.requestPermissions.mockImplementation(async () => {
        emitter.emit(eventName, payload);

        return {authorizationStatus: 2};
    });
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetModules();

    const {DeviceEventEmitter, NativeModules} = require('react-native');

    emitter = DeviceEventEmitter;
    nativeModule = {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        checkPermissions: jest.fn(),
        requestPermissions: jest.fn(async () => ({authorizationStatus: 2})),
        getInitialNotification: jest.fn(async () => null),
        abandonPermissions: jest.fn(),
        removeAllDeliveredNotifications: jest.fn(),
    };
    NativeModules.RNCPushNotificationIOS = nativeModule;
    ({api, service} = startPushService(require('../pushService.ios')));
});

test.each([
    [0, 'undetermined', 'denied'],
    [1, 'denied', 'denied'],
    [2, 'granted', 'granted'],
    [3, 'granted', 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expectedPermission, expectedRequestResult) => {
    nativeModule.checkPermissions.mockImplementation((callback) => callback({alert: false, authorizationStatus}));
    nativeModule.requestPermissions.mockResolvedValue({alert: false, authorizationStatus});

    expect([await service.getPermission(), await service.requestPermission()]).toEqual([expectedPermission, expectedRequestResult]);
});

test('registers the APNs token with the server', async () => {
    respondToRegistration('remoteNotificationsRegistered', {deviceToken: 'ab12'});

    await service.registerDevice({channelName: 'Alerts'});

    expect(api.registerPushDevice).toHaveBeenCalledWith('installation-1', {platform: 'ios', token: 'ab12'});
});

test('concurrent token requests share one registration and leave no listener or timer', async () => {
    respondToRegistration('remoteNotificationsRegistered', {deviceToken: 'ab12'});

    expect(await Promise.all([service.getToken(), service.getToken()])).toEqual(['ab12', 'ab12']);
    expect(nativeModule.requestPermissions).toHaveBeenCalledTimes(1);
    expect([emitter.listenerCount('remoteNotificationsRegistered'), jest.getTimerCount()]).toEqual([0, 0]);
});

test('a token request rejects on a timeout, and the next one on a registration error', async () => {
    await Promise.all([expect(service.getToken()).rejects.toThrow('within 15000 ms'), jest.runAllTimersAsync()]);

    respondToRegistration('remoteNotificationRegistrationError', {code: 3000, message: 'no aps-environment', details: {}});
    await expect(service.getToken()).rejects.toThrow('code 3000: no aps-environment');
});

test('reports a foreground notification and a tap, and ignores an unknown payload', async () => {
    const events = await collectEvents(service);
    const groupedNotification = createNotification({id: '2', alertId: undefined, screenId: undefined});

    emitter.emit('remoteNotificationReceived', {aps: {alert: 'Unknown'}, remote: true});
    emitter.emit('remoteNotificationReceived', {...createApnsPayload(groupedNotification), remote: true, notificationId: 'uuid'});
    emitTap(createNotification());

    expect(events).toEqual([
        {notification: {...groupedNotification, alertId: null, screenId: null}, isOpened: false},
        {notification: createNotification(), isOpened: true},
    ]);
});

test.each([false, true])('reports the launching notification once (also sent as an event: %s)', async (isAlsoEmitted) => {
    const notification = createNotification();

    nativeModule.getInitialNotification.mockResolvedValue({...createApnsPayload(notification), remote: true, userInteraction: 1});

    if (isAlsoEmitted) {
        emitTap(notification);
    }

    expect(await collectEvents(service)).toEqual([{notification, isOpened: true}]);
    expect(await collectEvents(service)).toEqual([]);
});

test("unregistering stops delivery and drops the previous user's notifications", async () => {
    emitTap(createNotification());
    await service.unregisterDevice();

    expect(nativeModule.abandonPermissions).toHaveBeenCalled();
    expect(nativeModule.removeAllDeliveredNotifications).toHaveBeenCalled();
    expect(await collectEvents(service)).toEqual([]);
});
