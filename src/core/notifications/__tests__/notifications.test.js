import {buildScreen, buildUser, createInMemoryServer} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const users = [buildUser(), buildUser({email: 'second@example.com'})];
const data = {users, screens: [buildScreen()]};
const notification = {id: '1', type: 'screen_offline', title: 'Window is offline', body: '', alertId: null, screenId: data.screens[0].id};

const isRegistered = (server) => [...server.sessions].some((session) => session.pushDevice);
const getOpenedNotification = ({notifications}) => notifications.state.getValue().openedNotification;

describe('permission and registration', () => {
    test('the prompt waits for the answer to the biometric offer, and registration follows', async () => {
        const {server, device, session} = await launchServices({data, isSignedIn: false, pushPermission: 'undetermined'});

        await session.signIn(users[0]);
        await advanceTime();
        expect(device.pushService.requestPermission).not.toHaveBeenCalled();
        await session.setBiometricEnabled(false);
        await advanceTime(120_000);
        expect(isRegistered(server)).toBe(true);
        expect(device.pushService.registerDevice.mock.calls).toEqual([[{channelName: 'Alerts'}]]);
    });

    test("the prompt waits for the account's first screen", async () => {
        const {server, device} = await launchServices({pushPermission: 'undetermined'});

        expect(device.pushService.requestPermission).not.toHaveBeenCalled();
        server.insertRecord('screens', buildScreen());
        await advanceTime();
        expect(device.pushService.requestPermission).toHaveBeenCalledTimes(1);
    });

    test("a permission granted in the system's settings takes effect on return", async () => {
        const {server, device, notifications} = await launchServices({data, pushPermission: 'denied'});

        expect([notifications.state.getValue().permission, isRegistered(server)]).toEqual(['denied', false]);
        device.setForeground(false);
        device.state.pushPermission = 'granted';
        device.setForeground(true);
        await advanceTime();
        expect([notifications.state.getValue().permission, isRegistered(server)]).toEqual(['granted', true]);
    });

    test('a launch with no network registers once it is online', async () => {
        const {server, device} = await launchServices({data, isConnected: false});

        device.setConnected(true);
        await advanceTime();
        expect(isRegistered(server)).toBe(true);
    });

    test('sign-out unregisters, and the next sign-in registers again', async () => {
        const {server, device, session} = await launchServices({data});

        await session.signOut();
        await advanceTime();
        expect([device.pushService.unregisterDevice.mock.calls.length, isRegistered(server)]).toEqual([1, false]);
        await session.signIn(users[0]);
        await advanceTime();
        expect(isRegistered(server)).toBe(true);
    });
});

describe('notifications under the lock', () => {
    const launchLocked = () => launchServices({data, biometricEnabled: true, launchNotification: notification});

    test('a tapped one is withheld until the unlock', async () => {
        const app = await launchLocked();

        expect(getOpenedNotification(app)).toBeNull();
        await app.session.unlockSession({});
        expect(getOpenedNotification(app)).toEqual(notification);
        app.notifications.clearOpenedNotification();
        expect(getOpenedNotification(app)).toBeNull();
    });

    test.each([
        ['kept for the same user', users[0], notification],
        ['dropped for another user', users[1], null],
    ])('after a sign-in with a password, a tapped one is %s', async (description, user, expectedNotification) => {
        const app = await launchLocked();

        await app.session.signIn(user);
        expect(getOpenedNotification(app)).toEqual(expectedNotification);
    });

    test("the same user's password at a later lock registers the device for the new session", async () => {
        const {server, device, session} = await launchServices({data});

        await session.setBiometricEnabled(true);
        device.setForeground(false);
        await advanceTime(300_000);
        device.setForeground(true);
        await session.signIn(users[0]);
        await advanceTime();
        expect([server.sessions.size, isRegistered(server)]).toEqual([1, true]);
    });

    test('one that arrives in the foreground is reported only after the unlock', async () => {
        const {device, session, notifications} = await launchLocked();
        const listener = jest.fn();

        notifications.subscribeToAnnouncements(listener);
        device.emitPushEvent({notification, isOpened: false});
        await session.unlockSession({});
        device.emitPushEvent({notification: {...notification, id: '2'}, isOpened: false});
        expect(listener.mock.calls.map(([[{id}]]) => id)).toEqual(['2']);
    });
});

describe('locale', () => {
    test("the server's locale follows the effective language, which outlasts a relaunch", async () => {
        const {server, preferences, relaunchServices} = await launchServices({data, languageTag: 'hu-HU'});

        expect(server.users[0].locale).toBe('hu');
        await preferences.setPreference('language', 'ro');
        await advanceTime();
        expect(server.users[0].locale).toBe('ro');
        expect((await relaunchServices()).language.getValue()).toBe('ro');
    });

    test("another device's change is not overwritten in a loop", async () => {
        const {server} = await launchServices({data});

        server.users[0].locale = 'ro';
        server.publishEvent({type: 'invalidated', resource: 'me'});
        await advanceTime();
        expect(server.listRequests('PATCH /me')).toEqual([]);
    });

    test('a failed update is repeated later, and not in a loop', async () => {
        const server = createInMemoryServer(data);

        server.failRequest('PATCH /me', {code: 'internal_error'});

        const {getStore} = await launchServices({server, languageTag: 'ro'});

        expect(server.listRequests('PATCH /me')).toHaveLength(1);
        await advanceTime(1_000);
        await getStore().resources.me.loader.refreshData();
        await advanceTime();
        expect(server.users[0].locale).toBe('ro');
    });
});
