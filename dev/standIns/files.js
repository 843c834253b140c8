import {createStore, del, get, keys, set} from 'idb-keyval';
import {v4 as createUuid} from 'uuid';

const store = createStore('vitrina-files', 'files');
const pickedBlobsByUri = new Map();
const urisByFileId = new Map();

/** Returns the PickedFile for a blob from the camera or a file from the chooser. */
export function createPickedFile(blob, type) {
    const uri = URL.createObjectURL(blob);

    pickedBlobsByUri.set(uri, blob);

    return {uri, name: blob.name ?? null, type, mimeType: blob.type, sizeBytes: blob.size};
}

export const fileStore = {
    async importFile(file) {
        const fileId = createUuid();

        await set(fileId, pickedBlobsByUri.get(file.uri), store);
        pickedBlobsByUri.delete(file.uri);
        urisByFileId.set(fileId, file.uri);

        return fileId;
    },

    async discardPickedFile(file) {
        pickedBlobsByUri.delete(file.uri);
    },

    async getFileUri(fileId) {
        const blob = await get(fileId, store);

        if (blob && !urisByFileId.has(fileId)) {
            urisByFileId.set(fileId, URL.createObjectURL(blob));
        }

        return blob ? urisByFileId.get(fileId) : null;
    },

    listFileIds: () => keys(store),
    // The object URL stays valid until the page unloads, because an image may still be loading from it.
    removeFile: (fileId) => del(fileId, store),
};

/** `createBody(blob)` returns the request body for the stored file. */
async function sendStoredFile({url, method, headers, fileId, onProgress, signal}, createBody) {
    const blob = await get(fileId, store);

    signal.throwIfAborted();

    if (!blob) {
        throw new Error(`No stored file has fileId ${fileId}`);
    }

    const body = createBody(blob);
    const request = new XMLHttpRequest();
    const readHeaders = () =>
        Object.fromEntries(Array.from(request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm), (match) => match.slice(1)));

    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = (event) => onProgress({sentBytes: event.loaded, totalBytes: event.total});
    signal.addEventListener('abort', () => request.abort());

    return new Promise((resolve, reject) => {
        request.onload = () => resolve({status: request.status, headers: readHeaders(), bodyText: request.responseText});
        request.onerror = request.onabort = (event) => reject(new Error(`${method} ${url} ended with the event "${event.type}"`));
        request.send(body);
        onProgress({sentBytes: 0, totalBytes: body.size ?? blob.size});
    });
}

function createMultipartBody(fields, blob) {
    const body = new FormData();

    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', blob, 'upload');

    return body;
}

export const fileUploader = {
    uploadFile: (request) => sendStoredFile(request, (blob) => createMultipartBody(request.fields, blob)),
    uploadChunk: (request) => sendStoredFile(request, (blob) => blob.slice(request.startOffset, request.endOffset)),
};
