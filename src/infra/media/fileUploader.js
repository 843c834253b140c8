import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {getQueuedFilePath} from './fileStore';
import {writeMultipartBody} from './multipartBody';
import {createTemporaryPath, removeTemporaryPath} from './temporaryFiles';

async function sendBody({url, method, headers, onProgress, signal}, {bodyPath, boundary, totalBytes}) {
    if (signal.aborted) {
        throw new Error(`${method} ${url} was aborted before it was sent`);
    }

    const requestHeaders = {
        ...headers,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        // Without this header iOS reads the whole body into memory. Android always streams it.
        ...(Platform.OS === 'ios' && {'Transfer-Encoding': 'chunked'}),
    };
    // A streamed body cannot be sent again to a redirect's target.
    const task = BlobUtil.config({followRedirect: false}).fetch(method, url, requestHeaders, BlobUtil.wrap(bodyPath));
    const cancelTask = () => task.cancel();

    signal.addEventListener('abort', cancelTask);
    // The library's own total is -1 for a chunked request.
    task.uploadProgress((sentBytes) => onProgress({sentBytes: Math.min(sentBytes, totalBytes), totalBytes}));
    onProgress({sentBytes: 0, totalBytes});

    try {
        const response = await task;
        const {status} = response.info();

        // On Android the task resolves after an IOException that has no message.
        if (!status) {
            throw new Error(`${method} ${url} ended without a response`);
        }

        return {status, bodyText: await response.text()};
    } finally {
        signal.removeEventListener('abort', cancelTask);
    }
}

/**
 * The body is assembled on disk, because on iOS the library builds its own multipart bodies in memory.
 *
 * @type {FileUploader}
 */
export const fileUploader = {
    async uploadFile(request) {
        const boundary = `vitrina-${createUuid()}`;
        const bodyPath = await createTemporaryPath(`${boundary}.multipart`);

        try {
            const totalBytes = await writeMultipartBody({
                bodyPath,
                boundary,
                fields: request.fields,
                filePath: getQueuedFilePath(request.fileId),
            });

            return await sendBody(request, {bodyPath, boundary, totalBytes});
        } finally {
            await removeTemporaryPath(bodyPath);
        }
    },
};
