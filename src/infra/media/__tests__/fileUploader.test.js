import fc from 'fast-check';
import {fileUploader} from '../fileUploader';
import {blobUtilMock, files, resetFileSystem} from './blobUtilMock';

jest.mock('react-native-blob-util', () => require('./blobUtilMock').blobUtilMock);

const FILE_BYTES = Buffer.from([0xff, 0xd8, 0x00, 0x0d, 0x0a, 0x2d, 0x2d, 0x80]);
const QUEUED_FILES = {'/library/upload-queue/photo.jpg': FILE_BYTES, '/documents/upload-queue/photo.jpg': FILE_BYTES};

/** Resolves when the adapter sends its next request, to that request and the controls of its task. */
function interceptRequest() {
    return new Promise((resolveRequest) => {
        blobUtilMock.fetch.mockImplementation((method, url, headers, wrappedPath) => {
            const taskState = {};
            const task = new Promise((resolve, reject) => Object.assign(taskState, {resolve, reject}));

            task.uploadProgress = (onProgress) => Object.assign(taskState, {onProgress});
            task.cancel = () => taskState.reject(Object.assign(new Error('canceled'), {name: 'ReactNativeBlobUtilCanceledFetch'}));
            resolveRequest({
                method,
                url,
                headers,
                body: files.get(wrappedPath.replace(blobUtilMock.wrap(''), '')),
                sendResponse: (status, text) =>
                    taskState.resolve({info: () => ({status, headers: {'Upload-Offset': '6'}}), text: () => text}),
                reportProgress: (sentBytes) => taskState.onProgress(sentBytes, -1),
                reportError: taskState.reject,
            });

            return task;
        });
    });
}

function startUpload(overrides, functionName = 'uploadFile') {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const pendingRequest = interceptRequest();
    const pendingResult = fileUploader[functionName]({
        url: 'https://server.test/media',
        method: 'POST',
        headers: {'Idempotency-Key': 'key'},
        fields: {},
        fileId: 'photo.jpg',
        signal: controller.signal,
        onProgress,
        ...overrides,
    });

    return {controller, onProgress, pendingRequest, pendingResult};
}

async function completeUpload(overrides, status = 201) {
    const {pendingRequest, pendingResult} = startUpload(overrides);
    const request = await pendingRequest;

    request.sendResponse(status, '{"name":"ședință"}');

    return {...request, result: await pendingResult};
}

function parseForm({headers, body}) {
    return new Response(body, {headers}).formData();
}

beforeEach(() => {
    jest.restoreAllMocks();
    blobUtilMock.fetch.mockReset();
    resetFileSystem(QUEUED_FILES);
});

// Every outcome must delete the request body and keep the queued file.
afterEach(() => expect([...files.keys()]).toEqual(Object.keys(QUEUED_FILES)));

test('sends the exact multipart bytes, with the fields before the file', async () => {
    const {headers, body} = await completeUpload({fields: {name: 'ședință ő 🥐.png'}});
    const [, boundary] = /^multipart\/form-data; boundary=([\w-]{1,70})$/.exec(headers['Content-Type']);
    const expectedPreamble =
        `--${boundary}\r\nContent-Disposition: form-data; name="name"\r\n\r\nședință ő 🥐.png\r\n` +
        `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="upload.jpg"\r\nContent-Type: application/octet-stream\r\n\r\n`;

    expect(body).toEqual(Buffer.concat([Buffer.from(expectedPreamble), FILE_BYTES, Buffer.from(`\r\n--${boundary}--\r\n`)]));
});

test('a multipart parser reads back any name and the file', () =>
    fc.assert(
        fc.asyncProperty(fc.string({unit: 'grapheme', minLength: 1}), async (name) => {
            const form = await parseForm(await completeUpload({fields: {name, folderId: 'folder-1'}}));

            expect([form.get('name'), form.get('folderId')]).toEqual([name, 'folder-1']);
            expect(Buffer.from(await form.get('file').arrayBuffer())).toEqual(FILE_BYTES);
        }),
        {seed: 1, numRuns: 40, examples: [['50% off #1?.JPG'], ['../a.png'], ['a"\r\n\r\n--b']]},
    ));

test('replaces a lone surrogate before the native module encodes it', async () => {
    const writeFile = jest.spyOn(blobUtilMock.fs, 'writeFile');

    await completeUpload({fields: {name: '🥐\ud83e'}});

    expect(writeFile.mock.calls[0][1]).toContain('🥐\ufffd\r\n');
});

test('sets the method and the request headers', async () => {
    const {method, url, headers} = await completeUpload({method: 'PUT'});

    expect([method, url]).toEqual(['PUT', 'https://server.test/media']);
    expect(headers).toEqual({'Idempotency-Key': 'key', 'Content-Type': expect.any(String)});
});

test.each([201, 401, 503])('resolves for status %i', async (status) => {
    expect((await completeUpload({}, status)).result).toEqual({status, headers: {'upload-offset': '6'}, bodyText: '{"name":"ședință"}'});
});

test("reports progress against the body's size, then rejects on a network failure", async () => {
    const {onProgress, pendingRequest, pendingResult} = startUpload();
    const {body, reportProgress, reportError} = await pendingRequest;

    reportProgress(10);
    reportProgress(body.length + 5);
    reportError(new Error('The network connection was lost.'));

    await expect(pendingResult).rejects.toThrow('connection was lost');
    expect(onProgress.mock.calls.flat()).toEqual([0, 10, body.length].map((sentBytes) => ({sentBytes, totalBytes: body.length})));
});

test('sends only the bytes of a chunk, with the given headers', async () => {
    const headers = {'Content-Type': 'application/offset+octet-stream'};
    const {onProgress, pendingRequest, pendingResult} = startUpload(
        {method: 'PATCH', headers, startOffset: 2, endOffset: 6},
        'uploadChunk',
    );
    const request = await pendingRequest;

    request.sendResponse(204, '');

    expect([request.method, request.headers, request.body]).toEqual(['PATCH', headers, FILE_BYTES.subarray(2, 6)]);
    expect(onProgress).toHaveBeenCalledWith({sentBytes: 0, totalBytes: 4});
    expect(await pendingResult).toEqual({status: 204, headers: {'upload-offset': '6'}, bodyText: ''});
});

test('rejects when the task resolves without a status', () => expect(completeUpload({}, null)).rejects.toThrow('without a response'));

test('an abort cancels the request', async () => {
    const {controller, pendingRequest, pendingResult} = startUpload();

    await pendingRequest;
    controller.abort();

    await expect(pendingResult).rejects.toThrow('canceled');
});

describe('sends no request', () => {
    afterEach(() => expect(blobUtilMock.fetch).not.toHaveBeenCalled());

    test('after an abort while the body is written', async () => {
        const {controller, pendingResult} = startUpload();

        controller.abort();

        await expect(pendingResult).rejects.toThrow('aborted');
    });

    test('for a missing file', () => expect(startUpload({fileId: 'missing.jpg'}).pendingResult).rejects.toThrow('does not exist'));

    test('for a chunk that a full disk truncated', async () => {
        jest.spyOn(blobUtilMock.fs, 'slice').mockImplementationOnce(async (_, targetPath) => files.set(targetPath, Buffer.alloc(1)));

        await expect(startUpload({startOffset: 0, endOffset: 4}, 'uploadChunk').pendingResult).rejects.toMatchObject({isStorageFull: true});
    });

    test('for a body that a full disk truncated', async () => {
        jest.spyOn(blobUtilMock.fs, 'appendFile').mockResolvedValueOnce(FILE_BYTES.length);

        await expect(startUpload().pendingResult).rejects.toMatchObject({
            message: expect.stringMatching(/must have \d+ bytes/),
            isStorageFull: true,
        });
    });
});
