import {MS_PER_HOUR, parseResolution, UPRIGHT_FULL_HD_TARGET} from '@vitrina/contract';
import {loadMediaLibrary} from '../mediaLibrary.js';
import {createStorageQuota} from '../storageQuota.js';

const MB = 1_000_000;
// Resolution, size and baked rotation by path.
const FILES = {
    '/photo-12mp': ['4032x3024', 3 * MB],
    '/photo-fhd': ['1440x1080', MB],
    '/poster': ['1920x1080', MB],
    '/clip-uhd': ['3840x2160', 300 * MB],
    '/clip-fhd': ['1920x1080', 60 * MB],
    '/clip-90': ['608x1080', 30 * MB, 90],
    '/clip-270': ['608x1080', 30 * MB, 270],
};

function createItem(mediaId, paths) {
    const renditions = paths.map((path) => {
        const [resolution, sizeBytes, rotation = 0] = FILES[path];

        return {url: `https://signs.example.com${path}`, ...parseResolution(resolution), sizeBytes, rotation};
    });

    return {...renditions[0], mediaId, type: mediaId === 'clip' ? 'video' : 'image', renditions};
}

const POSTER = createItem('poster', ['/poster']);
const CLIP = createItem('clip', ['/clip-fhd', '/clip-uhd']);
const createQuotaError = () => Object.assign(new Error('No room'), {name: 'QuotaExceededError'});

/** A download takes 10 ms per MB, unless `errorsByPath` has its path. The browser states `statedQuotaBytes` and grants `quotaBytes`. */
async function createHarness({quotaBytes = 1_000 * MB, statedQuotaBytes = quotaBytes, storedPaths = [], errorsByPath = {}} = {}) {
    const blobsByPath = new Map(storedPaths.map((path) => [path, {size: FILES[path][1]}]));
    const getUsedBytes = () => [...blobsByPath.values()].reduce((sum, {size}) => sum + size, 0);
    const quota = createStorageQuota(async () => ({usage: getUsedBytes(), quota: statedQuotaBytes}));
    const requestedPaths = [];

    const library = await loadMediaLibrary({
        fileStore: {
            listPaths: async () => [...blobsByPath.keys()],
            deleteFile: async (path) => blobsByPath.delete(path),
            writeFile: async (path, blob) =>
                getUsedBytes() + blob.size > quotaBytes ? Promise.reject(createQuotaError()) : blobsByPath.set(path, blob),
        },
        quota,
        fetchFile: (path, {signal}) =>
            new Promise((resolve, reject) => {
                const size = FILES[path][1];

                requestedPaths.push(path);
                signal.addEventListener('abort', () => reject(signal.reason));
                setTimeout(() => (errorsByPath[path] ? reject(errorsByPath[path]) : resolve({size})), (10 * size) / MB);
            }),
        hasVideoPlane: true,
        onChange() {},
    });

    return {
        library,
        quota,
        requestedPaths,
        listStoredPaths: () => [...blobsByPath.keys()].sort(),

        requestItems(items, {durationMs = 60_000, ...settings} = {}) {
            library.setItems(items, items, {...UPRIGHT_FULL_HD_TARGET, ...settings});

            return jest.advanceTimersByTimeAsync(durationMs);
        },
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('downloads the first item, then pictures, then videos, each once', async () => {
    const {requestItems, requestedPaths} = await createHarness();
    const items = [POSTER, CLIP, createItem('photo', ['/photo-12mp', '/photo-fhd']), CLIP];

    await requestItems(items, {durationMs: 100});
    await requestItems(items);

    expect(requestedPaths).toEqual(['/poster', '/photo-fhd', '/clip-fhd']);
});

test('a new first item does not wait for the download in progress, and does not restart it', async () => {
    const {requestItems, requestedPaths, listStoredPaths} = await createHarness();

    await requestItems([CLIP], {durationMs: 100});
    await requestItems([POSTER, CLIP], {durationMs: 20});
    expect(listStoredPaths()).toEqual(['/poster']);
    await jest.advanceTimersByTimeAsync(500);
    expect([listStoredPaths(), requestedPaths]).toEqual(Array(2).fill(['/clip-fhd', '/poster']));
});

test.each([
    [9_000, ['/photo-fhd']],
    [11_000, ['/photo-12mp', '/photo-fhd']],
])('when the rendition of a photo takes %d ms, it downloads %j', async (durationMs, expectedPaths) => {
    const {requestItems, requestedPaths, listStoredPaths} = await createHarness();

    await requestItems([createItem('photo', ['/photo-12mp'])], {durationMs});
    await requestItems([createItem('photo', ['/photo-12mp', '/photo-fhd'])]);

    expect([requestedPaths, listStoredPaths()]).toEqual([expectedPaths, ['/photo-fhd']]);
});

test('plays the stored rotation of a video until the new one is stored', async () => {
    const {library, requestItems, requestedPaths, listStoredPaths} = await createHarness({storedPaths: ['/clip-90']});

    await requestItems([createItem('clip', ['/clip-fhd', '/clip-90'])], {rotation: 270});
    await requestItems([createItem('clip', ['/clip-fhd', '/clip-90', '/clip-270'])], {rotation: 270, durationMs: 200});
    expect(library.getState('clip')).toMatchObject({file: {rotation: 90}, isPending: true, isRotationPending: true});
    await jest.advanceTimersByTimeAsync(200);
    expect([library.getState('clip').file.rotation, requestedPaths, listStoredPaths()]).toEqual([270, ['/clip-270'], ['/clip-270']]);
    expect(library.getState('clip').isRotationPending).toBe(false);
});

test('deletes a pinned file only when it is unpinned', async () => {
    const {library, requestItems, listStoredPaths} = await createHarness({storedPaths: ['/poster']});

    library.pinPaths(['/poster']);
    await requestItems([CLIP]);
    expect(listStoredPaths()).toEqual(['/clip-fhd', '/poster']);
    library.pinPaths([]);
    await jest.advanceTimersByTimeAsync(0);
    expect(listStoredPaths()).toEqual(['/clip-fhd']);
});

test.each([
    [100, ['/clip-fhd'], 100 * MB],
    [10_000, ['/clip-uhd', '/clip-fhd'], null],
])('falls back to Full HD under a quota of 100 MB that is stated as %d MB', async (statedQuotaMb, expectedPaths, expectedQuotaBytes) => {
    const harness = await createHarness({quotaBytes: 100 * MB, statedQuotaBytes: statedQuotaMb * MB});

    await harness.requestItems([CLIP], {uhdVideoEnabled: true, durationMs: MS_PER_HOUR});

    expect([harness.requestedPaths, harness.listStoredPaths()]).toEqual([expectedPaths, ['/clip-fhd']]);
    expect([harness.library.isStorageFull(), harness.library.canStoreAll()]).toEqual([true, true]);
    expect(harness.quota.getUsage()).toEqual({usedBytes: 60 * MB, quotaBytes: expectedQuotaBytes});
});

test('plays a file that does not fit from its one download, and stores it when there is room', async () => {
    const {library, requestItems, requestedPaths} = await createHarness({quotaBytes: 80 * MB, storedPaths: ['/clip-90']});

    library.pinPaths(['/clip-90']);
    await requestItems([CLIP]);
    expect([library.getState('clip'), library.canStoreAll()]).toMatchObject([{file: {path: '/clip-fhd'}, isStored: false}, false]);
    library.pinPaths([]);
    await jest.advanceTimersByTimeAsync(0);
    expect([library.getState('clip').isStored, library.isStorageFull(), requestedPaths]).toEqual([true, false, ['/clip-fhd']]);
});

test.each([
    ['storage_full', createQuotaError(), false],
    ['file_missing', Object.assign(new Error('Not found'), {status: 404}), true],
    ['download_failed', new TypeError('Network error'), true],
])('reports %s, goes on to the next file, and retries only what can succeed', async (expectedReason, error, isRetried) => {
    const errorsByPath = {'/clip-fhd': error};
    const {library, requestItems, listStoredPaths} = await createHarness({errorsByPath});

    await requestItems([CLIP, POSTER]);
    expect([library.getState('clip').failureReason, listStoredPaths()]).toEqual([expectedReason, ['/poster']]);
    delete errorsByPath['/clip-fhd'];
    await requestItems([CLIP, POSTER]);
    expect(library.getState('clip').isStored).toBe(isRetried);
});

test('downloads a file that fails to decode once more, and then plays another rendition', async () => {
    const {library, requestItems, requestedPaths} = await createHarness({storedPaths: ['/clip-uhd']});

    await requestItems([CLIP], {uhdVideoEnabled: true});

    for (let errorIndex = 0; errorIndex < 3; errorIndex++) {
        library.reportDecodeError('/clip-uhd');
        await jest.advanceTimersByTimeAsync(10_000);
    }

    expect([library.getState('clip').file.path, requestedPaths]).toEqual(['/clip-fhd', ['/clip-uhd', '/clip-fhd']]);
});
