import {Platform} from 'react-native';
import {fileStore} from '../fileStore';
import {blobUtilMock, files, resetFileSystem} from './blobUtilMock';

jest.mock('react-native-blob-util', () => require('./blobUtilMock').blobUtilMock);

const PICKED_FILE = {uri: 'file:///tmp/%C8%99%2050%25.MOV'};

beforeEach(() => {
    jest.clearAllMocks();
    resetFileSystem({'/tmp/ș 50%.MOV': 'video'});
});

test.each([
    ['ios', '/library/upload-queue', [['/library/upload-queue']]],
    ['android', '/documents/upload-queue', []],
])('on %s, moves a file under an ASCII name to %s, outside backups', async (platform, directory, expectedExclusions) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const fileId = await fileStore.importFile(PICKED_FILE);

    expect(fileId).toMatch(/^[0-9a-f-]{36}\.mov$/);
    expect([...files.keys()]).toEqual([`${directory}/${fileId}`]);
    expect(blobUtilMock.ios.excludeFromBackupKey.mock.calls).toEqual(expectedExclusions);
    expect(await fileStore.getFileUri(fileId)).toBe(`file://${directory}/${fileId}`);
});

test('lists nothing at first, then each of two concurrent imports', async () => {
    files.set('/tmp/b.jpg', Buffer.from('image'));

    expect(await fileStore.listFileIds()).toEqual([]);

    const fileIds = await Promise.all([fileStore.importFile(PICKED_FILE), fileStore.importFile({uri: 'file:///tmp/b.jpg'})]);

    expect((await fileStore.listFileIds()).sort()).toEqual(fileIds.sort());
});

test('removes a file, and accepts a second removal', async () => {
    const fileId = await fileStore.importFile(PICKED_FILE);

    await fileStore.removeFile(fileId);
    await fileStore.removeFile(fileId);

    expect(await fileStore.getFileUri(fileId)).toBeNull();
});

test('rejects when an existing file cannot be removed', async () => {
    jest.spyOn(blobUtilMock.fs, 'unlink').mockRejectedValueOnce(new Error('Failed to delete'));

    await expect(fileStore.removeFile(await fileStore.importFile(PICKED_FILE))).rejects.toThrow('Failed to delete');
});

test('discards a picked file', async () => {
    await fileStore.discardPickedFile(PICKED_FILE);

    expect(files.size).toBe(0);
});
