import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {mediaPicker} from '../mediaPicker';
import {files, resetFileSystem} from './blobUtilMock';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => require('./blobUtilMock').blobUtilMock);
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

function createAsset(path, fields) {
    files.set(path, Buffer.from('12345'));

    return {uri: `file://${encodeURI(path)}`, fileSize: 0, ...fields};
}

function pickAssets(...assets) {
    launchImageLibrary.mockResolvedValue({assets});

    return mediaPicker.pickFromLibrary({allowsMultiple: assets.length > 1});
}

function listFileUris() {
    return [...files.keys()].map((path) => `file://${path}`);
}

beforeEach(() => {
    jest.clearAllMocks();
    resetFileSystem();
});

test('returns the selection in order, with sizes read from disk', async () => {
    const result = await pickAssets(
        createAsset('/tmp/ședință 50%.MOV', {fileName: 'ședință 50%.MOV', duration: 0}),
        createAsset('/tmp/a.jpg', {fileName: 'Menu.heic', type: 'image/jpg'}),
    );

    expect(launchImageLibrary).toHaveBeenCalledWith({mediaType: 'mixed', selectionLimit: 0, assetRepresentationMode: 'current'});
    expect(result).toEqual({
        status: 'picked',
        failedCount: 0,
        files: [
            {uri: expect.stringMatching(/\.mov$/), name: 'ședință 50%.MOV', type: 'video', sizeBytes: 5},
            {uri: expect.stringMatching(/\.jpg$/), name: 'Menu.heic', type: 'image', sizeBytes: 5},
        ],
    });
});

test.each([`${UUID}.jpg`, `trim.${UUID}.MOV`, `rn_image_picker_lib_temp_${UUID.toLowerCase()}.jpg`, '1000012345.jpg', undefined])(
    'reports no name for the generated name %s',
    async (fileName) => {
        expect((await pickAssets(createAsset('/tmp/a.jpg', {fileName}))).files[0].name).toBeNull();
        expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({selectionLimit: 1}));
    },
);

test("deletes Android's orphaned copies, but not the files of an earlier pick", async () => {
    resetFileSystem({'/cache/unrelated': 'data', '/cache/rn_image_picker_lib_temp_copy.jpg': 'copy'});

    const firstResult = await pickAssets(createAsset('/cache/rn_image_picker_lib_temp_1.jpg'));
    const secondResult = await pickAssets(createAsset('/cache/rn_image_picker_lib_temp_2.jpg'));

    expect(listFileUris()).toEqual(['file:///cache/unrelated', firstResult.files[0].uri, secondResult.files[0].uri]);
});

test('fails when the library wrote no file, as for an iCloud photo with no network', async () => {
    expect(await pickAssets({uri: 'file:///tmp/missing.jpg'})).toEqual({status: 'failed'});
});

test('keeps the files that loaded, and counts those that did not', async () => {
    const result = await pickAssets(
        null,
        createAsset('/tmp/a.jpg', {fileName: 'a.jpg'}),
        {uri: 'file:///tmp/missing.jpg'},
        createAsset('/tmp/b.mov', {fileName: 'b.mov', duration: 3}),
    );

    expect(result).toMatchObject({status: 'picked', files: [{name: 'a.jpg'}, {name: 'b.mov'}], failedCount: 2});
    expect(listFileUris()).toEqual(result.files.map(({uri}) => uri));
    expect(await pickAssets(null, null)).toEqual({status: 'failed'});
});

test("refuses a second picker until the first has finished, and leaves the first one's file alone", async () => {
    const asset = createAsset('/cache/rn_image_picker_lib_temp_1.jpg');
    let secondResults;

    launchImageLibrary.mockImplementationOnce(async () => {
        secondResults = [await mediaPicker.takePhoto(), await mediaPicker.recordVideo(), await mediaPicker.pickFromLibrary({})];

        return {assets: [asset]};
    });

    expect(await Promise.all([mediaPicker.pickFromLibrary({}), mediaPicker.takePhoto()])).toMatchObject([
        {status: 'picked', files: [{sizeBytes: 5}]},
        {status: 'busy'},
    ]);
    expect(secondResults).toEqual(Array(3).fill({status: 'busy'}));
    expect(launchCamera).not.toHaveBeenCalled();
    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

test('opens a picker again after the library has thrown', async () => {
    launchImageLibrary.mockRejectedValueOnce(new Error('Activity error'));

    expect(await mediaPicker.pickFromLibrary({})).toEqual({status: 'failed'});
    expect(await pickAssets(createAsset('/tmp/a.jpg'))).toMatchObject({status: 'picked'});
});

test.each([
    [{didCancel: true}, {status: 'cancelled'}],
    [{errorCode: 'camera_unavailable'}, {status: 'unavailable'}],
    [{errorCode: 'permission'}, {status: 'denied', permission: 'camera'}],
    [{errorCode: 'others', errorMessage: 'Activity error'}, {status: 'failed'}],
])('converts %j and deletes the empty capture file', async (response, expectedResult) => {
    resetFileSystem({'/cache/rn_image_picker_lib_temp_1.mp4': ''});
    launchCamera.mockResolvedValue(response);

    expect(await mediaPicker.recordVideo()).toEqual(expectedResult);
    expect(listFileUris()).toEqual([]);
});

describe('on iOS', () => {
    test('a photo needs only the camera permission, and is limited to what a 4K panel shows', async () => {
        launchCamera.mockResolvedValue({assets: [createAsset('/tmp/a.jpg', {fileName: 'capture.jpg'})]});

        expect(await mediaPicker.takePhoto()).toMatchObject({status: 'picked', files: [{name: null, type: 'image'}]});
        expect(request.mock.calls).toEqual([['ios.permission.CAMERA']]);
        expect(launchCamera).toHaveBeenCalledWith({
            mediaType: 'photo',
            maxWidth: 3_840,
            maxHeight: 3_840,
            quality: 0.85,
            presentationStyle: 'fullScreen',
        });
    });

    test.each([
        [['blocked'], {status: 'denied', permission: 'camera'}],
        [['granted', 'blocked'], {status: 'denied', permission: 'microphone'}],
        [['unavailable'], {status: 'unavailable'}],
    ])('the camera stays closed after the permission results %j', async (statuses, expectedResult) => {
        statuses.forEach((status) => request.mockResolvedValueOnce(status));

        expect(await mediaPicker.recordVideo()).toEqual(expectedResult);
        expect(launchCamera).not.toHaveBeenCalled();
    });
});
