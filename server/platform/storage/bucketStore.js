import {createReadStream, createWriteStream} from 'node:fs';
import path from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {
    AbortMultipartUploadCommand,
    DeleteObjectCommand,
    GetObjectCommand,
    HeadObjectCommand,
    ListMultipartUploadsCommand,
    paginateListObjectsV2,
    S3Client,
} from '@aws-sdk/client-s3';
import {Upload} from '@aws-sdk/lib-storage';
import pLimit from 'p-limit';
import {ApiError} from '../http/apiError.js';
import {runWithTemporaryDirectory} from './temporaryDirectories.js';

// The minimum that S3 accepts. A write holds about PART_CONCURRENCY + 1 parts in memory.
const PART_BYTES = 5 * 1024 * 1024;
const PART_CONCURRENCY = 2;
const DELETION_CONCURRENCY = 16;
const MAX_ATTEMPTS = 2;

// The pinned SDK supports Node 20. Its notice about later versions would precede the output of every process and admin command.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';

function createClient({endpoint, region, credentials}, timeouts) {
    // Each download to a screen occupies a socket, so any limit would let slow screens block other requests.
    const agentOptions = {maxSockets: Infinity};

    return new S3Client({
        endpoint,
        region,
        credentials,
        forcePathStyle: Boolean(endpoint),
        maxAttempts: MAX_ATTEMPTS,
        // Many S3-compatible stores refuse the optional checksums. The signature of a write covers the SHA-256 of its body.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        requestHandler: {httpAgent: agentOptions, httpsAgent: agentOptions, ...timeouts},
    });
}

/** The message is sent to clients, so only `cause` names the endpoint. */
function throwUnavailableError(cause) {
    throw new ApiError('storage_unavailable', `S3_BUCKET cannot be accessed (${cause.code ?? cause.name})`, undefined, {cause});
}

const ignoreError = (expectedName) => (error) => (error.name === expectedName ? null : throwUnavailableError(error));

/**
 * @param {{bucket: string, endpoint?: string, region: string, credentials?: object, timeoutMs: number}} options
 *     `timeoutMs` limits the time without any transfer, not the duration of a request.
 * @returns {import('./fileStore.js').FileStore}
 */
export function openBucketStore(options) {
    const {bucket: Bucket, timeoutMs} = options;
    const location = `S3_BUCKET (${Bucket})`;
    const client = createClient(options, {connectionTimeout: timeoutMs, socketTimeout: timeoutMs});
    // A socket timeout would also end a download whose consumer pauses, so readChunks has its own.
    const downloadClient = createClient(options);

    async function* readChunks(key, range) {
        const controller = new AbortController();
        const abortRead = () =>
            controller.abort(Object.assign(new Error(`No data of ${key} arrived for ${timeoutMs} ms`), {name: 'TimeoutError'}));
        const startTimer = () => setTimeout(abortRead, timeoutMs);
        let timer = startTimer();

        try {
            const command = new GetObjectCommand({Bucket, Key: key, Range: range && `bytes=${range.start}-${range.end}`});

            for await (const chunk of (await downloadClient.send(command, {abortSignal: controller.signal})).Body) {
                clearTimeout(timer);
                yield chunk;
                timer = startTimer();
            }
        } catch (error) {
            // Jobs wait for an unavailable store without limit, which would not bring a missing file back.
            if (error.name === 'NoSuchKey') {
                throw new Error(`${key} is missing from ${location}`);
            }

            throwUnavailableError(controller.signal.reason ?? error);
        } finally {
            clearTimeout(timer);
        }
    }

    async function readMetadata(key) {
        try {
            const {ContentLength, LastModified} = await client.send(new HeadObjectCommand({Bucket, Key: key}));

            return {sizeBytes: ContentLength, modifiedAt: LastModified};
        } catch (error) {
            // A response to HEAD has no error code. Only a GET distinguishes a missing key from a missing bucket or wrong credentials.
            if (error.$metadata?.httpStatusCode < 500) {
                const response = await client.send(new GetObjectCommand({Bucket, Key: key})).catch(ignoreError('NoSuchKey'));

                response?.Body.destroy();
            }

            return ignoreError('NotFound')(error);
        }
    }

    /** A store keeps the parts of an interrupted multipart upload until it is aborted, and lists them with no object. */
    async function abortMultipartUploads(keys) {
        const keySet = new Set(keys);
        const uploads = [];
        let page = {};

        do {
            const markers = {KeyMarker: page.NextKeyMarker, UploadIdMarker: page.NextUploadIdMarker};

            page = await client.send(new ListMultipartUploadsCommand({Bucket, ...markers})).catch(throwUnavailableError);
            uploads.push(...(page.Uploads ?? []).filter(({Key}) => keySet.has(Key)));
        } while (page.IsTruncated);

        for (const {Key, UploadId} of uploads) {
            await client.send(new AbortMultipartUploadCommand({Bucket, Key, UploadId})).catch(ignoreError('NoSuchUpload'));
        }
    }

    async function writeStream(key, content) {
        let sizeBytes = 0;
        let contentError;

        async function* countChunks() {
            try {
                for await (const chunk of content) {
                    sizeBytes += chunk.length;
                    yield chunk;
                }
            } catch (error) {
                contentError = error;
                throw error;
            }
        }

        const upload = new Upload({
            client,
            params: {Bucket, Key: key, Body: Readable.from(countChunks(), {objectMode: false})},
            partSize: PART_BYTES,
            queueSize: PART_CONCURRENCY,
            // Aborting would wait for an unavailable store again. deleteFiles aborts, and so does the next write of `key`.
            leavePartsOnError: true,
        });

        await upload.done().catch((error) => (error === contentError ? Promise.reject(error) : throwUnavailableError(error)));

        if (sizeBytes > PART_BYTES) {
            await abortMultipartUploads([key]);
        }

        return {key, sizeBytes};
    }

    return {
        location,
        readMetadata,
        writeStream,

        writeLocalFiles: (keys, writeFiles) =>
            runWithTemporaryDirectory(async (directory) => {
                const filePaths = keys.map((key, index) => path.join(directory, `${index}${path.extname(key)}`));
                const storedFiles = [];

                await writeFiles(filePaths);

                for (const [index, key] of keys.entries()) {
                    storedFiles.push(await writeStream(key, createReadStream(filePaths[index])));
                }

                return storedFiles;
            }),

        readStream: (key, range) => Readable.from(readChunks(key, range), {objectMode: false}),

        withLocalFile: (key, readFile) =>
            runWithTemporaryDirectory(async (directory) => {
                const filePath = path.join(directory, path.basename(key));

                await pipeline(readChunks(key), createWriteStream(filePath));

                return readFile(filePath);
            }),

        async deleteFiles(keys) {
            if (keys.length === 0) {
                return;
            }

            const runLimited = pLimit(DELETION_CONCURRENCY);
            // DeleteObjects requires a checksum, and stores differ in the algorithms that they accept.
            const deleteObject = (Key) => client.send(new DeleteObjectCommand({Bucket, Key})).catch(ignoreError('NoSuchKey'));

            await Promise.all(keys.map((key) => runLimited(deleteObject, key))).finally(runLimited.clearQueue);
            await abortMultipartUploads(keys);
        },

        async listKeys() {
            const keys = [];

            try {
                for await (const {Contents = []} of paginateListObjectsV2({client}, {Bucket})) {
                    keys.push(...Contents.map(({Key}) => Key));
                }
            } catch (error) {
                throwUnavailableError(error);
            }

            return keys;
        },
    };
}
