import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {blobUtilMock as mockBlobUtil, files, resetFileSystem} from './blobUtilMock';

const mockLaunchPicker = jest.fn();

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => mockBlobUtil);
jest.mock('react-native-image-picker', () => ({launchCamera: mockLaunchPicker, launchImageLibrary: mockLaunchPicker}));
// Jest resolves platform-specific imports for iOS.
jest.mock('../capturePermissions.ios', () => jest.requireActual('../capturePermissions.android'));

const CONTEXT = {userId: 'user-1', name: 'Fotó 7 ian.'};

// The path that `Utils.createFile` of react-native-image-picker 8.3 gives to captures and to copies of library files.
const createPickerPath = (extension) => `/cache/rn_image_picker_lib_temp_${randomUUID()}.${extension}`;

function startProcess() {
    let mediaPicker;

    jest.isolateModules(() => ({mediaPicker} = require('../mediaPicker')));

    return mediaPicker;
}

/** Calls `methodName` in a process that gets no result, and resolves once the library's file at `path` has `content`. */
function interruptPick(methodName, path, content, mediaPicker = startProcess()) {
    return new Promise((resolve) => {
        mockLaunchPicker.mockImplementationOnce(() => {
            files.set(path, Buffer.from(content));
            resolve();

            return new Promise(() => {});
        });
        mediaPicker[methodName](CONTEXT);
    });
}

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockLaunchPicker.mockResolvedValue({didCancel: true});
    resetFileSystem({[createPickerPath('jpg')]: 'copy of an earlier library pick'});
});

test.each([
    ['takePhoto', 'jpg', 'image'],
    ['recordVideo', 'mp4', 'video'],
])('recovers the file of an interrupted %s until it has been moved', async (methodName, extension, type) => {
    const path = createPickerPath(extension);
    const expectedCapture = {file: {uri: `file://${path}`, name: null, type, sizeBytes: 5}, context: CONTEXT};

    await interruptPick(methodName, path, '12345');
    expect(await startProcess().recoverCapture()).toEqual(expectedCapture);
    expect(await startProcess().recoverCapture()).toEqual(expectedCapture);
    files.delete(path);
    expect(await startProcess().recoverCapture()).toBeNull();
});

test('recovers the original, not the partial copy, of a photo that was being scaled', async () => {
    const originalPath = createPickerPath('jpg');

    await interruptPick('takePhoto', createPickerPath('jpg'), '12');
    files.set(originalPath, Buffer.from('12345'));
    expect(await startProcess().recoverCapture()).toMatchObject({file: {uri: `file://${originalPath}`, sizeBytes: 5}});
});

test('ignores the empty file of a cancelled capture, and the copy of a later library pick', async () => {
    await interruptPick('takePhoto', createPickerPath('jpg'), '');
    expect(await startProcess().recoverCapture()).toBeNull();
    await interruptPick('pickFromLibrary', createPickerPath('jpg'), 'library photo');
    expect(await startProcess().recoverCapture()).toBeNull();
});

test('a capture that returns leaves only its picked file', async () => {
    const path = createPickerPath('jpg');

    mockLaunchPicker.mockImplementationOnce(async () => {
        files.set(path, Buffer.from('12345'));

        return {assets: [{uri: `file://${path}`}]};
    });

    const result = await startProcess().takePhoto(CONTEXT);

    expect([...files.keys()].map((filePath) => `file://${filePath}`)).toEqual([result.files[0].uri]);
});

test('a later pick does not delete a recovered file that is not imported yet', async () => {
    const path = createPickerPath('jpg');

    await interruptPick('takePhoto', path, '12345');

    const mediaPicker = startProcess();

    await mediaPicker.pickFromLibrary({allowsMultiple: true});
    expect([...files.keys()]).toEqual([path]);
    expect(await mediaPicker.recoverCapture()).toMatchObject({file: {uri: `file://${path}`}});
});

test('does not recover a capture for which its own process is waiting', async () => {
    const mediaPicker = startProcess();

    await interruptPick('recordVideo', createPickerPath('mp4'), 'first frames', mediaPicker);
    expect(await mediaPicker.recoverCapture()).toBeNull();
});

test('opens the camera when the record is damaged or cannot be written', async () => {
    files.set('/documents/pending-capture.json', Buffer.from('{"type":'));
    jest.spyOn(mockBlobUtil.fs, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    expect(await startProcess().takePhoto(CONTEXT)).toEqual({status: 'cancelled'});
});
