import {act, renderHook} from '@testing-library/react-native';
import {ServicesProvider} from 'app/providers/ServicesProvider';
import {
    useActions,
    useCollectionStatus,
    useConnection,
    useDerivedValue,
    useAlertAnnouncementListener,
    useLanguage,
    useLastUpdatedAt,
    useNotifications,
    usePlaylistScreenIds,
    usePreference,
    usePushRegistration,
    useRecord,
    useRecordGetter,
    useRecordIds,
    useRecords,
    useRefresh,
    useReportSummary,
    useRequestTimeoutListener,
    useResource,
    useSession,
} from 'app/store';
import {buildMedia, buildPlaylist, buildPlayRecord, buildScreen, createInMemoryServer} from '../../../../dev/inMemoryServer';
import {createFakeDevice} from '../../../../dev/testing/fakeDevice';

const till2 = buildScreen({name: 'Till 2'});
const till10 = buildScreen({name: 'till 10'});
const playlist = buildPlaylist();
const plays = [buildPlayRecord({date: '2026-03-02', screen: till2, media: buildMedia(), plays: 7})];

function runAndAdvance(action, durationMs = 0) {
    return act(async () => {
        action?.();
        await jest.advanceTimersByTimeAsync(durationMs);
    });
}

async function renderStoreHook(useValue, {initialProps, ...deviceOptions} = {}) {
    const server = createInMemoryServer({screens: [till10, till2], playlists: [playlist], plays});
    const device = createFakeDevice(server, deviceOptions);
    const adapters = device.createAdapters();
    const useCountedValue = jest.fn(useValue);
    const wrapper = ({children}) => <ServicesProvider adapters={adapters}>{children}</ServicesProvider>;
    const view = renderHook(useCountedValue, {wrapper, initialProps});

    await runAndAdvance();
    useCountedValue.mockClear();

    return {...view, server, device, countRenders: () => useCountedValue.mock.calls.length};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('data appears at sign-in and is gone at sign-out', async () => {
    const useValues = () => ({session: useSession(), screens: useRecords('screens'), user: useResource('me').data});
    const {result, server} = await renderStoreHook(useValues, {isSignedIn: false});
    const signedOutValues = {session: {status: 'signedOut'}, screens: [], user: null};

    expect(result.current).toMatchObject(signedOutValues);
    await runAndAdvance(() => result.current.session.signIn(server.users[0]));
    expect(result.current).toMatchObject({session: {status: 'signedIn'}, screens: [till2, till10], user: {id: server.users[0].id}});
    await runAndAdvance(() => result.current.session.signOut());
    expect(result.current).toMatchObject(signedOutValues);
});

test("a change renders its own record's hook and no other", async () => {
    const useValues = () => ({
        screen: useRecord('screens', till2.id),
        ids: useRecordIds('screens'),
        status: useCollectionStatus('screens'),
        onlineIds: useDerivedValue('screens', (screens) => screens.filter(({status}) => status === 'online').map(({id}) => id)),
    });
    const {result, server, countRenders} = await renderStoreHook(useValues);

    await runAndAdvance(() => server.updateRecord('screens', till10.id, {rotation: 90}), 1_000);
    expect(countRenders()).toBe(0);

    await runAndAdvance(() => server.updateRecord('screens', till2.id, {rotation: 90}), 1_000);
    expect(countRenders()).toBe(1);
    expect(result.current.screen.rotation).toBe(90);

    await runAndAdvance(() => server.updateRecord('screens', till10.id, {status: 'offline', name: 'Bar'}), 1_000);
    expect(result.current).toMatchObject({ids: [till10.id, till2.id], onlineIds: [till2.id]});
});

test('a derived value is computed once for a batch of events', async () => {
    const countScreens = jest.fn((screens) => screens.length);
    const {server} = await renderStoreHook(() => useDerivedValue('screens', countScreens));

    countScreens.mockClear();
    await runAndAdvance(() => [90, 180, 270].forEach((rotation) => server.updateRecord('screens', till2.id, {rotation})), 1_000);
    expect(countScreens).toHaveBeenCalledTimes(1);
});

test("a playlist's screens follow a change made on a screen", async () => {
    const {result} = await renderStoreHook(() => ({screenIds: usePlaylistScreenIds(playlist.id), ...useActions()}));

    await runAndAdvance(() => result.current.updateScreen(till2.id, {playlistId: playlist.id}));
    expect(result.current.screenIds).toEqual([till2.id]);
});

test('a refresh that gets no response ends after 15 s, with one timeout report', async () => {
    const onTimeout = jest.fn();
    const {result, server} = await renderStoreHook(() => {
        useRequestTimeoutListener(onTimeout);

        return useRefresh(['screens', 'dashboard']);
    });

    server.holdRequest('GET /screens');
    server.holdRequest('GET /dashboard');
    await runAndAdvance(result.current.refreshData, 14_999);
    expect(result.current.isRefreshing).toBe(true);
    await runAndAdvance(null, 1);
    expect(result.current.isRefreshing).toBe(false);
    expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('the last update time is given only while the data may be outdated', async () => {
    const {result, device} = await renderStoreHook(() => ({...useConnection(), lastUpdatedAt: useLastUpdatedAt()}));

    expect(result.current).toEqual({status: 'online', isOnline: true, lastUpdatedAt: null});
    await runAndAdvance(() => device.setConnected(false));
    expect(result.current).toEqual({status: 'offline', isOnline: false, lastUpdatedAt: Date.now()});
});

test("the language is the device's until a preference is set", async () => {
    const useValues = () => ({language: useLanguage(), setLanguage: usePreference('language')[1]});
    const {result} = await renderStoreHook(useValues, {languageTag: 'ro-RO'});

    expect(result.current.language).toBe('ro');
    await runAndAdvance(() => result.current.setLanguage('hu'));
    expect(result.current.language).toBe('hu');
});

test('a report summary follows its query', async () => {
    const {result, rerender} = await renderStoreHook((query) => useReportSummary(query), {
        initialProps: {from: '2026-03-01', to: '2026-03-03'},
    });

    await runAndAdvance();
    expect(result.current.data.days.map((day) => day.plays)).toEqual([0, 7, 0]);
    rerender({from: '2026-03-01', to: '2026-03-03', screenId: till10.id});
    expect(result.current).toMatchObject({isLoading: true, data: null});
    await runAndAdvance();
    expect(result.current.data.totals.plays).toBe(0);
});

test('the record getter reads the current record without a render', async () => {
    const {result, server, countRenders} = await renderStoreHook(useRecordGetter);

    await runAndAdvance(() => server.updateRecord('screens', till2.id, {rotation: 90}), 1_000);
    expect([result.current('screens', till2.id).rotation, countRenders()]).toEqual([90, 0]);
});

test('push events reach their hooks, and the device is registered with the channel name', async () => {
    const onNotification = jest.fn();
    const {result, device} = await renderStoreHook(() => {
        usePushRegistration('Alerte');
        useAlertAnnouncementListener(onNotification);

        return useNotifications();
    });

    await runAndAdvance(() => [true, false].forEach((isOpened) => device.emitPushEvent({notification: {id: String(isOpened)}, isOpened})));
    expect(result.current).toMatchObject({permission: 'granted', openedNotification: {id: 'true'}});
    expect(onNotification.mock.calls).toEqual([[[{id: 'false'}]]]);
    expect(device.pushService.registerDevice.mock.calls).toEqual([[{channelName: 'Alerte'}]]);
});
