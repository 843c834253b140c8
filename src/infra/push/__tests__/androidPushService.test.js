// Runs react-native-notify-kit's own JavaScript, with its validators, on a mock of its native module.
import {collectEvents, createNotification, startPushService} from './pushFixtures';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-background-fetch', () => ({
    NETWORK_TYPE_ANY: 1,
    configure: jest.fn(async () => 2),
    stop: jest.fn(async () => true),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
}));

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;
const DISMISSED_EVENT_TYPE = 0;

let ReactNative;
let BackgroundFetch;
let nativeModule;
let api;
let service;
let onBackgroundPoll;

async function pollNotifications(...items) {
    api.listPendingNotifications.mockResolvedValueOnce({items});
    await service.deliverPendingNotifications();

    return nativeModule.displayNotification.mock.calls.flat();
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetModules();
    ReactNative = require('react-native');
    BackgroundFetch = require('react-native-background-fetch');

    const methodNames = [
        'addListener',
        'removeListeners',
        'createChannel',
        'displayNotification',
        'cancelDisplayedNotifications',
        'getInitialNotification',
        'getNotificationSettings',
        'requestPermission',
    ];

    nativeModule = Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => null)]));
    ReactNative.NativeModules.NotifeeApiModule = {...nativeModule, getConstants: () => ({ANDROID_API_LEVEL: 36})};
    ReactNative.Platform.OS = 'android';
    ReactNative.AppState.currentState = 'background';
    jest.spyOn(ReactNative, 'AppRegistry', 'get').mockReturnValue({registerHeadlessTask: jest.fn()});
    ({api, service, onBackgroundPoll} = startPushService(require('../pushService.android')));
});

test.each([
    [-1, 'undetermined', 'denied'],
    [0, 'denied', 'denied'],
    [1, 'granted', 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expectedPermission, expectedRequestResult) => {
    nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus});
    nativeModule.requestPermission.mockResolvedValue({authorizationStatus});

    expect(await service.getPermission()).toBe(expectedPermission);
    expect(await service.requestPermission()).toBe(expectedRequestResult);
});

test('registering creates the channel and schedules the poll, even when the request fails', async () => {
    api.registerPushDevice.mockRejectedValue(new Error('Network Error'));

    await expect(service.registerDevice({channelName: 'Alerte'})).rejects.toThrow('Network Error');

    expect(api.registerPushDevice).toHaveBeenCalledWith('installation-1', {platform: 'android', token: await service.getToken()});
    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({id: 'alerts', name: 'Alerte', importance: 4});
    expect(BackgroundFetch.configure.mock.lastCall[0]).toEqual({
        minimumFetchInterval: 15,
        requiredNetworkType: 1,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
    });
});

test('subscribing resumes the poll of a registered device only', async () => {
    await service.registerDevice({channelName: 'Alerts'});
    BackgroundFetch.configure.mockClear();
    await collectEvents(service);
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);

    await service.unregisterDevice();
    await collectEvents(service);
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

describe('a poll', () => {
    test('displays each notification as text and continues after the last one', async () => {
        const displayedNotifications = await pollNotifications(
            createNotification({title: '<b>Bar</b> & café'}),
            createNotification({id: '2'}),
        );

        await pollNotifications();

        expect(displayedNotifications).toMatchObject([
            {id: '1', title: '&lt;b&gt;Bar&lt;/b&gt; &amp; café', android: {channelId: 'alerts', smallIcon: 'ic_notification'}},
            {id: '2', body: 'Check its power.'},
        ]);
        expect(api.listPendingNotifications.mock.calls).toEqual([
            ['installation-1', null],
            ['installation-1', '2'],
        ]);
    });

    test('emits an event instead while the app is in the foreground', async () => {
        const events = await collectEvents(service);

        ReactNative.AppState.currentState = 'active';

        expect(await pollNotifications(createNotification())).toEqual([]);
        expect(events).toEqual([{notification: createNotification(), isOpened: false}]);
    });

    test('is shared by concurrent callers', async () => {
        await Promise.all([service.deliverPendingNotifications(), service.deliverPendingNotifications()]);

        expect(api.listPendingNotifications).toHaveBeenCalledTimes(1);
    });

    test('displays nothing when the user signs out during its request, and the next user starts with no cursor', async () => {
        await pollNotifications(createNotification());
        api.listPendingNotifications.mockImplementationOnce(async () => {
            await service.unregisterDevice();

            return {items: [createNotification({id: '2'})]};
        });
        await service.deliverPendingNotifications();

        expect(await pollNotifications()).toMatchObject([{id: '1'}]);
        expect(api.listPendingNotifications).toHaveBeenLastCalledWith('installation-1', null);
        expect(BackgroundFetch.stop).toHaveBeenCalled();
        expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalled();
    });
});

describe('the background job finishes after a success, a failure and a timeout', () => {
    afterEach(() => expect(BackgroundFetch.finish.mock.calls.flat()).toEqual(['success', 'failure', 'timeout']));

    test('with no activity', async () => {
        const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

        await runTask({taskId: 'success', timeout: false});
        onBackgroundPoll.mockRejectedValue(new Error('Network Error'));
        await runTask({taskId: 'failure', timeout: false});
        await runTask({taskId: 'timeout', timeout: true});

        expect(onBackgroundPoll).toHaveBeenCalledTimes(2);
    });

    test('with an activity', async () => {
        await service.registerDevice({channelName: 'Alerts'});

        const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;

        await onEvent('success');
        api.listPendingNotifications.mockRejectedValue(new Error('Network Error'));
        await onEvent('failure');
        onTimeout('timeout');

        expect(api.listPendingNotifications).toHaveBeenCalledTimes(2);
    });
});

describe('a tap is reported once', () => {
    const notification = createNotification({title: 'Bar & café', alertId: null, screenId: null});
    const tapSources = {
        launch: (detail) => nativeModule.getInitialNotification.mockResolvedValue(detail),
        foreground: (detail) => ReactNative.DeviceEventEmitter.emit(NOTIFICATION_EVENT, {type: PRESS_EVENT_TYPE, detail}),
        background(detail) {
            const getTask = new Map(ReactNative.AppRegistry.registerHeadlessTask.mock.calls).get(NOTIFICATION_EVENT);

            getTask()({type: PRESS_EVENT_TYPE, detail});
        },
    };

    test.each([[['launch']], [['foreground']], [['background']], [['background', 'launch']]])('from %j', async (sourceNames) => {
        const [displayedNotification] = await pollNotifications(notification);

        sourceNames.forEach((name) => tapSources[name]({notification: displayedNotification, pressAction: {id: 'default'}}));

        expect(await collectEvents(service)).toEqual([{notification, isOpened: true}]);
    });
});

test('a dismissal is not a tap', async () => {
    const [notification] = await pollNotifications(createNotification());

    ReactNative.DeviceEventEmitter.emit(NOTIFICATION_EVENT, {type: DISMISSED_EVENT_TYPE, detail: {notification}});

    expect(await collectEvents(service)).toEqual([]);
});
