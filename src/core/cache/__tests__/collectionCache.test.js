import fc from 'fast-check';
import {createCacheStorage} from 'core/cache/cacheStorage';
import {createCollectionCache} from 'core/cache/collectionCache';
import {createFakeDevice} from '../../../../dev/testing/fakeDevice';

const createFolder = (index, nameLength) => ({id: `id-${index}`, revision: 1, parentId: null, name: 'ș'.repeat(nameLength)});
const createFolders = (count) => Array.from({length: count}, (_, index) => createFolder(index, 120));
const createDevice = () => createFakeDevice(null, {isSignedIn: false});

/** Opens the stored folders as a launch does. */
async function openFolders({keyValueStore}) {
    const cache = createCacheStorage(keyValueStore).openUserCache('user');
    const collectionCache = createCollectionCache({name: 'folders', cache, getRecord: (id) => recordById.get(id)});
    const cached = await collectionCache.readCollection();
    const recordById = new Map(cached?.records.map((record) => [record.id, record]));

    function saveChanges(records, deletedIds = []) {
        records.forEach((record) => recordById.set(record.id, record));
        deletedIds.forEach((id) => recordById.delete(id));
        collectionCache.markDirty([...records.map(({id}) => id), ...deletedIds]);
        collectionCache.markLoaded(1);

        return cache.flushWrites();
    }

    return {cachedRecords: cached?.records, recordById, saveChanges};
}

test('a large collection is stored in small entries, and one change rewrites one of them', async () => {
    const device = createDevice();
    const {saveChanges} = await openFolders(device);

    await saveChanges(createFolders(10_000));
    await saveChanges([createFolder(5_000, 100)]);
    expect(device.keyValueStore.writeEntries.mock.lastCall[0]).toHaveLength(1);
    expect(Math.max(...[...device.state.storedEntries.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(200_000);
    expect((await openFolders(device)).cachedRecords).toHaveLength(10_000);
});

test('after a failed write, the outdated collection is not read', async () => {
    const device = createDevice();
    const {saveChanges} = await openFolders(device);

    await saveChanges(createFolders(2));
    device.keyValueStore.writeEntries.mockRejectedValueOnce(new Error('Disk is full'));
    await saveChanges([], ['id-0']);
    expect((await openFolders(device)).cachedRecords).toBeUndefined();
});

test('any sequence of changes and launches reads back each record once', async () => {
    const stepArbitrary = fc.record({
        records: fc.array(fc.tuple(fc.nat(9), fc.constantFrom(1, 30_000, 70_000, 140_000)), {maxLength: 5}),
        deletedIndexes: fc.array(fc.nat(9), {maxLength: 2}),
        shouldRelaunch: fc.boolean(),
    });
    const summarizeRecords = (records) => [...records].map(({id, name}) => `${id}:${name.length}`).sort();

    const property = fc.asyncProperty(fc.array(stepArbitrary, {minLength: 1, maxLength: 8}), async (steps) => {
        const device = createDevice();
        let folders = await openFolders(device);

        for (const {records, deletedIndexes, shouldRelaunch} of steps) {
            await folders.saveChanges(
                records.map(([index, nameLength]) => createFolder(index, nameLength)),
                deletedIndexes.map((index) => `id-${index}`),
            );

            const reopenedFolders = await openFolders(device);

            expect(summarizeRecords(reopenedFolders.cachedRecords)).toEqual(summarizeRecords(folders.recordById.values()));
            folders = shouldRelaunch ? reopenedFolders : folders;
        }
    });

    await fc.assert(property, {seed: 1, numRuns: 30});
});
