import {groupByBucket, KNOWN_DIGESTS_HEADER, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {buildAlert, buildFolder, buildMedia, buildPlaylist, buildScreen, createInMemoryServer} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const screen = buildScreen();
const data = {screens: [screen], playlists: [buildPlaylist()], folders: [buildFolder()], media: [buildMedia()], alerts: [buildAlert()]};

const getRotation = ({getStore}) => getStore().collections.screens.recordSet.getRecord(screen.id).rotation;
const getLoadState = ({getStore}, name) => getStore().getSource(name).loader.state.getValue();
const countDigests = ({headers}) => headers[KNOWN_DIGESTS_HEADER].split('=').length - 1;
const countBuckets = (records) => groupByBucket(records).size;
const rotateScreen = ({server}) => server.updateRecord('screens', screen.id, {rotation: 90});

describe('live updates', () => {
    test('a launch fetches each collection once, in pages, and a refresh sends their digests', async () => {
        const serverFolders = Array.from({length: 1_001}, () => buildFolder());
        const {server, getStore} = await launchServices({data: {folders: serverFolders}});
        const {folders} = getStore().collections;
        const records = folders.recordSet.getRecords();

        await folders.loader.refreshData();
        expect(records).toHaveLength(1_001);
        expect(folders.recordSet.getRecords()).toBe(records);
        expect(server.listRequests('GET /folders').map(countDigests)).toEqual([0, 0, countBuckets(serverFolders.slice(0, 1_000)), 1]);
    });

    test('a record that moves to an earlier page during a refresh is kept', async () => {
        const folders = Array.from({length: 1_002}, () => buildFolder());
        const {server, getStore} = await launchServices({data: {folders}});
        const releaseResponse = server.holdResponse('GET /folders');
        const pendingRefresh = getStore().collections.folders.loader.refreshData();

        await advanceTime();
        server.deleteRecord('folders', folders[0].id);
        releaseResponse();
        await pendingRefresh;
        expect(getStore().collections.folders.recordSet.getIds()).toEqual(folders.slice(1).map(({id}) => id));
    });

    test.each([
        ['closes', (server) => server.closeSockets(), 1_000],
        ['dies with no close event', (server) => server.dropSockets(), 31_000],
        ['is refused', (server) => server.setSocketsEnabled(false), 15_000],
    ])('a change arrives after the socket %s', async (description, breakSocket, durationMs) => {
        const app = await launchServices({data});

        breakSocket(app.server);
        await advanceTime();
        rotateScreen(app);
        await advanceTime(durationMs);
        expect(getRotation(app)).toBe(90);
    });

    test('close code 4401 leads to a refresh and a new socket', async () => {
        const {server} = await launchServices({data});

        server.expireAccessTokens();
        server.closeSockets(UNAUTHORIZED_CLOSE_CODE);
        await advanceTime(1_000);
        expect([server.listRequests('POST /auth/refresh').length, server.countSockets()]).toEqual([1, 1]);
    });

    test('nothing is requested in the background, and a return refetches', async () => {
        const app = await launchServices({data});
        const requestCount = app.server.listRequests().length;

        app.device.setForeground(false);
        rotateScreen(app);
        app.server.deleteRecord('folders', data.folders[0].id);
        await advanceTime(120_000);
        expect([app.server.listRequests().length, app.server.countSockets()]).toEqual([requestCount, 0]);
        app.device.setForeground(true);
        await advanceTime();
        expect([getRotation(app), app.getStore().collections.folders.recordSet.getIds()]).toEqual([90, []]);
    });

    test.each([
        ['a lower revision, as after a restore', {revision: 2, rotation: 90}],
        ['the same revision and other content', {revision: 5, rotation: 90}],
    ])('a launch accepts a record with %s', async (description, fields) => {
        const {server, relaunchServices} = await launchServices({data: {screens: [{...screen, revision: 5}]}});
        const app = await relaunchServices(() => {
            server.deleteRecord('screens', screen.id);
            server.insertRecord('screens', {...screen, ...fields});
        });

        expect(app.getStore().collections.screens.recordSet.getRecord(screen.id)).toMatchObject(fields);
    });

    test('a record that leaves the view by an event and returns unchanged without one is fetched again', async () => {
        const app = await launchServices({data});

        app.server.publishEvent({type: 'deleted', collection: 'screens', ids: [screen.id]});
        await advanceTime();
        await app.getStore().collections.screens.loader.refreshData();
        expect(getRotation(app)).toBe(0);
    });

    test.each([{status: 'processing'}, {updatePending: true}])('media with %o is polled until it is done', async (fields) => {
        const item = buildMedia(fields);
        const {server, getStore} = await launchServices({data: {media: [item]}});

        server.dropSockets();
        server.updateRecord('media', item.id, {status: 'ready', updatePending: false});
        await advanceTime(10_000);
        expect(getStore().collections.media.recordSet.getRecord(item.id).revision).toBe(2);
        expect(server.listRequests('GET /media/:id')).toHaveLength(1);
    });

    test('a burst of events refetches the dashboard and the storage figures twice', async () => {
        const app = await launchServices({data: {}});
        const requestCount = app.server.listRequests('GET /dashboard').length;

        for (let itemIndex = 0; itemIndex < 20; itemIndex++) {
            app.server.insertRecord('media', buildMedia({sizeBytes: 5}));
            await advanceTime(10);
        }

        await advanceTime(5_000);
        expect(app.server.listRequests('GET /dashboard')).toHaveLength(requestCount + 2);
        expect([getLoadState(app, 'dashboard').data.mediaCount, getLoadState(app, 'me').data.storageUsedBytes]).toEqual([20, 100]);
    });

    test("a resource's delayed response does not replace a newer one", async () => {
        const app = await launchServices({data});
        const releaseResponse = app.server.holdResponse('GET /me');

        app.server.publishEvent({type: 'invalidated', resource: 'me'});
        await advanceTime();
        await app.getActions().updateUser({displayName: 'Ioana'});
        await advanceTime();
        releaseResponse();
        await advanceTime();
        expect(getLoadState(app, 'me').data.displayName).toBe('Ioana');
    });

    test('an event of a later server version is ignored', async () => {
        const app = await launchServices({data});

        app.server.publishEvent({type: 'renamed'});
        app.server.publishEvent({type: 'invalidated', resource: 'invoices'});
        rotateScreen(app);
        await advanceTime();
        expect(getRotation(app)).toBe(90);
    });

    test('alerts load the newest 200, and more on request', async () => {
        const newestFirst = Array.from({length: 250}, (_, index) => buildAlert({createdAt: new Date(1e12 - index * 1_000).toISOString()}));
        const {alerts} = (await launchServices({data: {alerts: newestFirst}})).getStore().collections;

        expect([alerts.recordSet.getRecords(), alerts.loader.state.getValue().hasMore]).toEqual([newestFirst.slice(0, 200), true]);
        await alerts.loadMore();
        await alerts.loader.refreshData();
        expect([alerts.recordSet.getRecords(), alerts.loader.state.getValue().hasMore]).toEqual([newestFirst, false]);
    });
});

describe('connection', () => {
    test('an unreachable server is told apart from being offline, and the app recovers by itself', async () => {
        const app = await launchServices({data});

        app.server.setReachable(false);
        await advanceTime(60_000);
        expect(app.connection.status.getValue()).toBe('unreachable');
        rotateScreen(app);
        app.server.setReachable(true);
        await advanceTime(10_000);
        expect([app.connection.status.getValue(), getRotation(app), getLoadState(app, 'screens').error]).toEqual(['online', 90, null]);
    });

    test('one failed request leaves the app online, and is retried', async () => {
        const server = createInMemoryServer(data);

        server.failRequest('GET /folders');

        const app = await launchServices({server});

        expect(app.connection.status.getValue()).toBe('online');
        expect(getLoadState(app, 'folders')).toMatchObject({isLoading: false, error: {code: 'network_unavailable'}});
        await advanceTime(3_000);
        expect(getLoadState(app, 'folders')).toMatchObject({hasData: true, error: null});
    });

    test('offline with no cache, loading ends in an error', async () => {
        const {getStore} = await launchServices({data, isConnected: false});

        for (const source of getStore().listSources()) {
            expect(source.loader.state.getValue()).toMatchObject({isLoading: false, error: {code: 'network_unavailable'}});
        }
    });

    test('a response that does not match its schema is an error and changes nothing', async () => {
        const app = await launchServices({data});

        app.server.updateRecord('screens', screen.id, {rotation: 45});
        expect(await app.getStore().collections.screens.loader.refreshData()).toMatchObject({code: 'invalid_response'});
        expect(getRotation(app)).toBe(0);
    });
});

describe('cache', () => {
    const relaunchOffline = ({device, relaunchServices}, editEntries) =>
        relaunchServices(() => {
            device.setConnected(false);
            editEntries?.(device.state.storedEntries);
        });

    test('after one online session, everything is available offline', async () => {
        const app = await relaunchOffline(await launchServices({data}));

        for (const [name, records] of Object.entries(data)) {
            expect(app.getStore().collections[name].recordSet.getRecords()).toEqual(records);
        }

        for (const source of app.getStore().listSources()) {
            expect(source.loader.state.getValue()).toMatchObject({hasData: true, isFromCache: true, error: null, updatedAt: Date.now()});
        }
    });

    test('a collection of several chunks is hydrated in full and in order', async () => {
        const folders = Array.from({length: 2_500}, (_, index) => buildFolder({name: `Folder ${2_500 - index}`}));
        const app = await relaunchOffline(await launchServices({data: {folders}}));

        await advanceTime(100);
        expect(app.getStore().collections.folders.recordSet.getIds()).toEqual(folders.map(({id}) => id).reverse());
    });

    test('the dashboard waits for no request and no collection', async () => {
        const {server, device, relaunchServices} = await launchServices({data});
        const readValues = device.keyValueStore.readValues.getMockImplementation();

        server.holdRequest('GET /dashboard');
        device.keyValueStore.readValues.mockImplementation((keys) =>
            keys[0].endsWith('manifest') ? new Promise(() => {}) : readValues(keys),
        );

        const app = await relaunchServices();

        expect(getLoadState(app, 'dashboard')).toMatchObject({isFromCache: true, data: {screensTotal: 1}});
        expect(getRotation(app)).toBe(0);
    });

    test.each([
        ['intact', ':folders:0', (text) => text, 1],
        ['without the records of an entry', ':folders:0', () => '[]', 0],
        ['from 1.0', ':folders:response:0', () => JSON.stringify({cursor: null, nextCursor: null, etag: '"1"', ids: []}), 0],
    ])('a launch with a cache that is %s sends only the digests of records that it has', async (_, suffix, editText, expectedCount) => {
        const {server, device, relaunchServices} = await launchServices({data});
        const app = await relaunchServices(() =>
            device.state.storedEntries.forEach((text, key, entries) => key.endsWith(suffix) && entries.set(key, editText(text))),
        );

        expect(server.listRequests('GET /folders').map(countDigests)).toEqual([0, expectedCount]);
        expect(app.getStore().collections.folders.recordSet.getRecords()).toEqual(data.folders);
    });

    test('a record that an event added is removed when the list returns to its cached digests', async () => {
        const {server, relaunchServices} = await launchServices({data});
        const folder = buildFolder();

        server.insertRecord('folders', folder);
        await advanceTime();

        const app = await relaunchServices(() => server.deleteRecord('folders', folder.id));

        expect(app.getStore().collections.folders.recordSet.getRecords()).toEqual(data.folders);
    });

    test('a record deleted while the app was closed leaves the store and the cache', async () => {
        const {server, relaunchServices} = await launchServices({data});
        const app = await relaunchOffline(await relaunchServices(() => server.deleteRecord('screens', screen.id)));

        expect(app.getStore().collections.screens.recordSet.getRecords()).toEqual([]);
    });

    test.each(['{"cut', 'null', '[{"id":1}]', ''])('an entry that holds %p is dropped', async (text) => {
        const isDamaged = (key) => /:(media:0|me)$/.test(key);
        const app = await relaunchOffline(await launchServices({data}), (entries) =>
            [...entries.keys()].filter(isDamaged).forEach((key) => entries.set(key, text)),
        );

        expect(['media', 'me', 'screens'].map((name) => getLoadState(app, name).hasData)).toEqual([false, false, true]);
        expect([...app.device.state.storedEntries.keys()].filter(isDamaged)).toEqual([]);
    });

    test('full storage does not affect the live data', async () => {
        const app = await launchServices({data});

        app.device.keyValueStore.writeEntries.mockRejectedValue(new Error('Disk is full'));
        rotateScreen(app);
        await advanceTime(2_000);
        expect(getRotation(app)).toBe(90);
    });

    test('the last six reports open offline', async () => {
        const queries = Array.from({length: 7}, (_, index) => ({from: '2026-03-01', to: `2026-03-0${index + 1}`}));

        async function openReports({getStore}, queryList) {
            const dayCounts = [];

            for (const query of queryList) {
                const report = getStore().getReport(query);
                const stopWatching = report.watchReport();

                await advanceTime();
                dayCounts.push(report.loader.state.getValue().data?.days.length);
                stopWatching();
            }

            return dayCounts;
        }

        const app = await launchServices({data});

        await openReports(app, queries);
        expect(await openReports(await relaunchOffline(app), queries.reverse())).toEqual([7, 6, 5, 4, 3, 2, undefined]);
    });
});
