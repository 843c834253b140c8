import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {buffer as readBuffer} from 'node:stream/consumers';
import {TUS_HEADERS} from '@vitrina/contract';
import sharp from 'sharp';
import {Upload} from 'tus-js-client';
import {waitUntilProcessed} from '../../../testing/testMedia.js';

/** About 1 MB. */
export const NOISE_PNG = await sharp(randomBytes(600 * 600 * 3), {raw: {width: 600, height: 600, channels: 3}})
    .png()
    .toBuffer();

export const readUsedBytes = async (operator) => (await operator.get('/me')).storageUsedBytes;

/** Single tus requests of an API client. By default they upload NOISE_PNG. */
export function createTusClient(client) {
    function requestCreation({sizeBytes = NOISE_PNG.length, metadata = {}, idempotencyKey, headers} = {}) {
        const pairs = Object.entries(metadata).map(([name, value]) => `${name} ${Buffer.from(String(value)).toString('base64')}`);

        return client.request('POST', '/uploads', undefined, {
            headers: {
                ...TUS_HEADERS,
                'Upload-Length': sizeBytes,
                'Upload-Metadata': pairs.join(','),
                ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
                ...headers,
            },
        });
    }

    function sendBody(url, offset, body, signal) {
        const headers = {...TUS_HEADERS, 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream'};

        return client.request('PATCH', url, body, {headers, signal});
    }

    return {
        requestCreation,
        /** Resolves to the upload's URL. */
        createUpload: async (options) => (await requestCreation(options)).headers.get('location'),
        sendBody,
        sendChunk: (url, startOffset, endOffset) => sendBody(url, startOffset, NOISE_PNG.subarray(startOffset, endOffset)),
        terminateUpload: (url) => client.request('DELETE', url, undefined, {headers: TUS_HEADERS}),

        async readState(url) {
            const {status, headers} = await client.request('HEAD', url, undefined, {headers: TUS_HEADERS});

            return {status, offset: Number(headers.get('upload-offset')), mediaId: headers.get('media-id')};
        },
    };
}

/** Uploads `bytes` with tus-js-client, and resolves to `{url, mediaId}`. */
export function uploadWithStockClient({baseUrl, token}, bytes, options) {
    return new Promise((resolve, reject) => {
        const upload = new Upload(bytes, {
            ...options,
            endpoint: `${baseUrl}/uploads`,
            headers: {Authorization: `Bearer ${token}`},
            onError: reject,
            onSuccess: ({lastResponse}) => resolve({url: upload.url, mediaId: lastResponse.getHeader('Media-Id')}),
        });

        upload.start();
    });
}

/** Asserts that the account's only item is `mediaId`, that its original is NOISE_PNG, and that nothing else uses storage. */
export async function assertStoredOnce({database, context}, operator, mediaId) {
    await waitUntilProcessed(operator, {id: mediaId});

    const {key} = await database.queryRow("SELECT key FROM renditions WHERE media_id = $1 AND kind = 'original'", [mediaId]);

    assert.ok(NOISE_PNG.equals(await readBuffer(context.mediaStore.readStream(key))));
    assert.deepEqual([(await operator.get('/media')).items.length, await readUsedBytes(operator)], [1, NOISE_PNG.length]);
}
