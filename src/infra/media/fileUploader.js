import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {getQueuedFilePath} from './fileStore';
import {writeChunkBody, writeMultipartBody} from './requestBodies';
import {createTemporaryPath, removeTemporaryPath} from './temporaryFiles';

async function sendBody({url, method, headers, onProgress, signal}, bodyPath, totalBytes) {
    if (signal.aborted) {
        throw new Error(`${method} ${url} was aborted before it was sent`);
    }

    // A followed redirect can become a GET, whose 200 would pass for a stored upload.
    const task = BlobUtil.config({followRedirect: false}).fetch(method, url, headers, BlobUtil.wrap(bodyPath));
    const cancelTask = () => task.cancel();

    signal.addEventListener('abort', cancelTask);
    task.uploadProgress((sentBytes) => onProgress({sentBytes: Math.min(sentBytes, totalBytes), totalBytes}));
    onProgress({sentBytes: 0, totalBytes});

    try {
        const response = await task;
        const {status, headers: responseHeaders} = response.info();

        // On Android the task resolves after an IOException that has no message.
        if (!status) {
            throw new Error(`${method} ${url} ended without a response`);
        }

        return {
            status,
            headers: Object.fromEntries(Object.entries(responseHeaders).map(([name, value]) => [name.toLowerCase(), value])),
            bodyText: await response.text(),
        };
    } finally {
        signal.removeEventListener('abort', cancelTask);
    }
}

/** `writeBody({bodyPath, filePath})` resolves to the body's size in bytes. */
async function sendTemporaryBody(request, writeBody) {
    const bodyPath = await createTemporaryPath(`${createUuid()}.body`);

    try {
        return await sendBody(request, bodyPath, await writeBody({bodyPath, filePath: getQueuedFilePath(request.fileId)}));
    } finally {
        await removeTemporaryPath(bodyPath);
    }
}

/**
 * Each body is a temporary file, because the library sends only whole files. No file data passes through JavaScript.
 * iOS reads a body into memory, so callers send a file above CHUNK_BYTES with `uploadChunk`.
 *
 * @type {FileUploader}
 */
export const fileUploader = {
    uploadFile({fields, ...request}) {
        const boundary = `vitrina-${createUuid()}`;
        const headers = {...request.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}`};

        return sendTemporaryBody({...request, headers}, (paths) => writeMultipartBody({...paths, boundary, fields}));
    },

    uploadChunk: ({startOffset, endOffset, ...request}) =>
        sendTemporaryBody(request, (paths) => writeChunkBody({...paths, startOffset, endOffset})),
};
