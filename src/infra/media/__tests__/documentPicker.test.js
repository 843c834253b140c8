import {randomUUID} from 'node:crypto';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {mediaPicker} from '../mediaPicker';
import {blobUtilMock, files, resetFileSystem} from './blobUtilMock';

jest.mock('@react-native-documents/picker', () => ({
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('react-native-blob-util', () => require('./blobUtilMock').blobUtilMock);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const UNREADABLE_URI = 'content://cloud/offline';

/** The result shapes of `FileOperations` in version 12. */
async function copyToCache({files: [{uri, fileName}]}) {
    const path = `/cache/${randomUUID()}/${fileName}`;

    if (uri === UNREADABLE_URI) {
        return [{status: 'error', sourceUri: uri, copyError: 'No data was copied to the destination file'}];
    }

    files.set(path, Buffer.from('12345'));

    return [{status: 'success', sourceUri: uri, localUri: `file://${path}`}];
}

function pickDocuments(...documents) {
    pick.mockResolvedValue(documents.map((document, index) => ({uri: `content://downloads/${index}`, size: null, ...document})));

    return mediaPicker.pickFiles({allowsMultiple: documents.length > 1});
}

beforeEach(() => {
    jest.clearAllMocks();
    keepLocalCopy.mockImplementation(copyToCache);
    resetFileSystem();
});

test('offers every file type, and returns one copy of each file with its name and its size on disk', async () => {
    const result = await pickDocuments(
        {name: 'Meniu 1/2 ș.pdf', type: 'application/pdf'},
        {name: '00012.MTS', type: 'application/octet-stream'},
        {name: null, type: 'image/svg+xml'},
    );

    expect(pick).toHaveBeenCalledWith({allowMultiSelection: true});
    expect(result).toMatchObject({
        status: 'picked',
        failedCount: 0,
        files: [
            {uri: expect.stringMatching(/\.pdf$/), name: 'Meniu 1/2 ș.pdf', type: 'document', mimeType: 'application/pdf', sizeBytes: 5},
            {uri: expect.stringMatching(/\.mts$/), name: '00012.MTS', type: 'video'},
            {name: null, type: 'image'},
        ],
    });
    expect([...files.keys()].map((path) => `file://${path}`)).toEqual(result.files.map(({uri}) => uri));
});

test('deletes the directory that the library created', async () => {
    const unlink = jest.spyOn(blobUtilMock.fs, 'unlink');

    await pickDocuments({name: 'a.png', type: 'image/png'});

    expect(unlink).toHaveBeenCalledWith(expect.stringMatching(/^\/cache\/[0-9a-f-]{36}$/));
});

test('counts a file that could not be copied', async () => {
    const unreadableDocument = {uri: UNREADABLE_URI, name: 'b.png', type: null};

    expect(await pickDocuments({name: 'a.png', type: null}, unreadableDocument)).toMatchObject({files: [{name: 'a.png'}], failedCount: 1});
    expect(await pickDocuments(unreadableDocument)).toEqual({status: 'failed'});
});

test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('converts the rejection %s to %s', async (code, status) => {
    pick.mockRejectedValue(Object.assign(new Error(code), {code}));

    expect(await mediaPicker.pickFiles({allowsMultiple: false})).toEqual({status});
});
