import {MS_PER_MINUTE} from '@vitrina/contract';
import {getServerSelection, getServices, runBackgroundPoll} from 'app/composition/services';
import {buildScreen, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const firstUser = buildUser();
const secondUser = buildUser({email: 'second@example.com'});
const screen = buildScreen();
const data = {users: [firstUser, secondUser], screens: [screen]};
const LABELS = {promptMessage: 'Unlock', cancelLabel: 'Cancel'};

const getStatus = (app) => app.session.state.getValue().status;
const listCacheKeys = ({device}) => [...device.state.storedEntries.keys()].filter((key) => key.startsWith('cache:'));

describe('sign-in', () => {
    test('a wrong password rejects with its code and triggers no refresh', async () => {
        const app = await launchServices({data, biometricEnabled: true});

        await expect(app.session.signIn({...firstUser, password: 'wrong'})).rejects.toMatchObject({
            code: 'invalid_credentials',
            status: 401,
        });
        expect(app.server.listRequests().map(({route}) => route)).toEqual(['POST /auth/login']);
    });

    test("biometric unlock is offered once per user, and the user's choice is kept", async () => {
        const {session} = await launchServices({data, isSignedIn: false});

        await session.signIn(firstUser);
        expect(session.state.getValue()).toMatchObject({status: 'signedIn', isBiometricOfferPending: true, biometricEnabled: false});
        await session.setBiometricEnabled(true);
        await session.signOut();
        await session.signIn(firstUser);
        expect(session.state.getValue()).toMatchObject({isBiometricOfferPending: false, biometricEnabled: true});
        await session.signOut();
        await session.signIn(secondUser);
        expect(session.state.getValue()).toMatchObject({isBiometricOfferPending: true, biometricEnabled: false});
    });

    test('biometric unlock is not offered without a sensor', async () => {
        const {session} = await launchServices({data, isSignedIn: false, sensorType: null});

        await session.signIn(firstUser);
        expect(session.state.getValue().isBiometricOfferPending).toBe(false);
    });

    test("another user's sign-in revokes the previous session and erases its cache", async () => {
        const firstLaunch = await launchServices({data});

        await firstLaunch.session.setBiometricEnabled(true);

        const app = await firstLaunch.relaunchServices();
        const onSessionEnd = jest.fn();

        expect(listCacheKeys(app).join()).toContain(firstUser.id);
        app.session.subscribeToSessionEnd(onSessionEnd);
        await app.session.signIn(secondUser);
        await advanceTime(2_000);
        expect([...app.server.sessions].map(({user}) => user.id)).toEqual([secondUser.id]);
        expect(listCacheKeys(app).join()).not.toContain(firstUser.id);
        expect(app.device.pushService.unregisterDevice).toHaveBeenCalledTimes(1);
        expect(onSessionEnd.mock.calls).toEqual([[{userId: firstUser.id, reason: 'replaced'}]]);
    });

    test("a write queued by one user is not sent with the next user's token", async () => {
        const {server, session, getActions} = await launchServices({data});
        const releaseRequest = server.holdRequest('PATCH /screens/:id');
        const results = Promise.allSettled([90, 180].map((rotation) => getActions().updateScreen(screen.id, {rotation})));

        await advanceTime();
        await session.signOut();
        await session.signIn(secondUser);
        await advanceTime();
        releaseRequest();
        expect((await results).map(({reason}) => reason.code)).toEqual(['unauthorized', 'unauthorized']);
        expect(server.getRecord('screens', screen.id).rotation).toBe(0);
    });
});

describe('token refresh', () => {
    async function launchWithExpiredToken() {
        const app = await launchServices({data});

        app.server.expireAccessTokens();

        return app;
    }

    test('concurrent 401s share one refresh', async () => {
        const {api, server} = await launchWithExpiredToken();

        await Promise.all([api.getUser(), api.getDashboard(), api.updateRecord('screens', screen.id, {rotation: 90})]);
        expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
        expect(server.getRecord('screens', screen.id).rotation).toBe(90);
    });

    test('a 401 that arrives after the refresh reuses its token', async () => {
        const {api, server} = await launchWithExpiredToken();
        const releaseResponse = server.holdResponse('GET /me');
        const pendingUser = api.getUser();

        await api.getDashboard();
        releaseResponse();
        await expect(pendingUser).resolves.toMatchObject({id: firstUser.id});
        expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    });

    test('a request is repeated only once', async () => {
        const {api, server} = await launchServices({data});

        server.failRequest('GET /me', {code: 'unauthorized', count: Infinity});
        await expect(api.getUser()).rejects.toMatchObject({code: 'unauthorized'});
        expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    });

    test('a refused refresh clears the session and the cache', async () => {
        const app = await launchServices({data});

        await advanceTime(2_000);
        app.server.revokeSessions();
        await advanceTime(2_000);
        expect(app.session.state.getValue()).toMatchObject({status: 'signedOut', isExpired: true});
        expect(app.device.state.secureValue).toBeNull();
        expect(listCacheKeys(app)).toEqual([]);
    });

    test.each([undefined, 'internal_error', 'service_unavailable', 'rate_limited'])(
        'a refresh that fails with %s keeps the session',
        async (code) => {
            const {api, server} = await launchWithExpiredToken();

            server.failRequest('POST /auth/refresh', {code});
            await expect(api.getUser()).rejects.toMatchObject({code: code ?? 'network_unavailable'});
            await expect(api.getUser()).resolves.toMatchObject({id: firstUser.id});
        },
    );

    test('a refresh whose response was lost succeeds after a relaunch', async () => {
        const {api, server, relaunchServices} = await launchWithExpiredToken();

        server.dropResponse('POST /auth/refresh');
        await expect(api.getUser()).rejects.toMatchObject({code: 'network_unavailable'});

        const app = await relaunchServices();

        await expect(app.api.getUser()).resolves.toMatchObject({id: firstUser.id});
        expect(getStatus(app)).toBe('signedIn');
    });

    test('the background poll refreshes a locked session and exposes no data', async () => {
        const {server, device} = await launchServices({data, biometricEnabled: true});
        const adapters = device.createAdapters();

        server.expireAccessTokens();
        await runBackgroundPoll(adapters);
        expect(server.listRequests('GET /push/devices/:id/notifications')).toHaveLength(2);
        expect(getStatus(getServices(await getServerSelection(adapters).loadAdapters()))).toBe('locked');
        expect(server.listRequests('GET /dashboard')).toEqual([]);
    });
});

describe('lock', () => {
    test('cached data is read only after the unlock, which works offline', async () => {
        const {session, device, relaunchServices} = await launchServices({data});

        await session.setBiometricEnabled(true);

        const app = await relaunchServices(() => device.setConnected(false));

        expect(getStatus(app)).toBe('locked');
        expect(app.getStore().collections.screens.recordSet.getRecords()).toEqual([]);
        expect(app.getStore().resources.dashboard.loader.state.getValue().data).toBeNull();
        await app.session.unlockSession(LABELS);
        await advanceTime();
        expect(app.getStore().collections.screens.recordSet.getRecords()).toEqual([screen]);
    });

    test('a failed prompt leaves the session locked, also at the next launch', async () => {
        const app = await launchServices({data, biometricEnabled: true});

        app.device.biometrics.authenticateUser.mockResolvedValueOnce(false);
        expect(await app.session.unlockSession(LABELS)).toBe(false);
        app.device.setForeground(false);
        app.device.setForeground(true);
        await advanceTime();
        expect(getStatus(app)).toBe('locked');
        expect(getStatus(await app.relaunchServices())).toBe('locked');
    });

    test.each([false, true])('a sign-in while the sensor is unavailable keeps the lock, with isSignedOut %s', async (isSignedOut) => {
        const {session, device, relaunchServices} = await launchServices({data});

        await session.setBiometricEnabled(true);
        await (isSignedOut && session.signOut());
        jest.spyOn(device.biometrics, 'getSensorType').mockResolvedValue(null);
        await session.signIn(firstUser);
        expect(session.state.getValue()).toMatchObject({sensorType: null, biometricEnabled: true});
        expect(getStatus(await relaunchServices())).toBe('locked');
    });

    test("another user's sign-in at a later lock leaves none of the open store's cache", async () => {
        const app = await launchServices({data});

        await app.session.setBiometricEnabled(true);
        await app.getActions().updateScreen(screen.id, {rotation: 90});
        app.device.setForeground(false);
        jest.setSystemTime(Date.now() + 5 * MS_PER_MINUTE);
        app.device.setForeground(true);
        await app.getActions().updateScreen(screen.id, {rotation: 180});
        await app.session.signIn(secondUser);
        await advanceTime(MS_PER_MINUTE);
        expect(app.getStore().userId).toBe(secondUser.id);
        expect(listCacheKeys(app).join()).not.toContain(firstUser.id);
    });

    test.each([
        [true, 5 * MS_PER_MINUTE - 1, 'signedIn'],
        [true, 5 * MS_PER_MINUTE, 'locked'],
        [true, -MS_PER_MINUTE, 'locked'],
        [false, 60 * MS_PER_MINUTE, 'signedIn'],
    ])('with biometricEnabled %s, %d ms in the background leads to %s', async (biometricEnabled, durationMs, expectedStatus) => {
        const app = await launchServices({data});

        await app.session.setBiometricEnabled(biometricEnabled);
        app.device.setForeground(false);
        jest.setSystemTime(Date.now() + durationMs);
        app.device.setForeground(true);
        expect(getStatus(app)).toBe(expectedStatus);
    });
});

describe('stored session', () => {
    test('a sign-out while offline is sent to the server later', async () => {
        const {session, server, device, relaunchServices} = await launchServices({data});

        device.setConnected(false);
        await session.signOut();

        const app = await relaunchServices(server.expireAccessTokens);

        expect([getStatus(app), listCacheKeys(app), server.sessions.size]).toEqual(['signedOut', [], 1]);
        device.setConnected(true);
        await advanceTime();
        expect([server.sessions.size, device.state.secureValue]).toEqual([0, null]);
    });

    test("an earlier installation's keychain item is erased", async () => {
        const {device, relaunchServices} = await launchServices({data});

        expect(getStatus(await relaunchServices(() => device.state.storedEntries.clear()))).toBe('signedOut');
        expect(device.state.secureValue).toBeNull();
    });

    test('a rejected keychain read erases nothing, and is repeated in the foreground', async () => {
        const {device, relaunchServices} = await launchServices({data});
        const app = await relaunchServices(() => device.secureStore.readValue.mockRejectedValueOnce(new Error('Keystore is busy')));

        expect(getStatus(app)).toBe('signedOut');
        expect(listCacheKeys(app)).not.toEqual([]);
        device.setForeground(false);
        device.setForeground(true);
        await advanceTime();
        expect(getStatus(app)).toBe('signedIn');
    });
});
