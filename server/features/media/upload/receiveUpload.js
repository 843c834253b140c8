import {ApiError, createValidationError} from '../../../platform/http/apiError.js';
import {detectExtension, isSignatureComplete} from './fileFormats.js';
import {assertFileSize, parseMultipartFields} from './uploadFields.js';

const BUFFER_BYTES = 1_048_576;
// The allowance for boundaries, part headers and fields in a Content-Length.
const MAX_ENVELOPE_BYTES = 65_536;

export const MULTIPART_OPTIONS = {
    // The file name is only ever a display name.
    preservePath: true,
    isPartAFile: (fieldName) => fieldName === 'file',
    // The default is smaller than one network read, so each read would pause the socket.
    highWaterMark: BUFFER_BYTES,
    // The parser's own fileSize limit reports only at the end of the body, so writeOriginal counts the bytes instead.
    limits: {fileSize: Infinity, files: 1, fields: 10, fieldSize: 4_096},
};

async function readSignature(chunkIterator) {
    let signature = Buffer.alloc(0);

    while (!isSignatureComplete(signature)) {
        const {done, value} = await chunkIterator.next();

        if (done) {
            break;
        }

        signature = Buffer.concat([signature, value]);
    }

    return signature;
}

/** Reads the start of a file, and throws `unsupported_media_type` unless it has an accepted format. */
export async function readFileFormat(chunkIterator) {
    const signature = await readSignature(chunkIterator);

    return {signature, extension: await detectExtension(signature)};
}

export async function writeOriginal(stream, {fileWriter, assertSizeAllowed}) {
    const chunkIterator = stream[Symbol.asyncIterator]();
    const {signature, extension} = await readFileFormat(chunkIterator);
    let sizeBytes = signature.length;

    async function* readChunks() {
        yield signature;

        for await (const chunk of chunkIterator) {
            sizeBytes += chunk.length;
            assertSizeAllowed?.(sizeBytes);
            yield chunk;
        }
    }

    return {original: await fileWriter.writeStream('originals', extension, readChunks()), defaultName: `upload.${extension}`};
}

/**
 * Streams the part `file` of a multipart request to a new original.
 *
 * @param {object} options
 * @param {import('../../../platform/storage/fileStorage.js').FileWriter} options.fileWriter
 * @param {(sizeBytes: number) => void} options.assertQuota Called with a growing lower bound of the file's size.
 * @param {(fields: object) => Promise<unknown>} [options.checkFields] Called with the fields that precede the file, before it is read.
 * @returns {Promise<{original: {key: string, sizeBytes: number}, name: string, folderId?: string}>}
 */
export async function receiveUpload(request, {fileWriter, assertQuota, checkFields}) {
    const values = {};
    let file;

    function assertSizeAllowed(sizeBytes) {
        assertFileSize(sizeBytes);
        assertQuota(sizeBytes);
    }

    if (!request.isMultipart()) {
        throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
    }

    assertSizeAllowed(Number(request.headers['content-length'] ?? 0) - MAX_ENVELOPE_BYTES);

    try {
        for await (const part of request.parts()) {
            if (part.type === 'field') {
                values[part.fieldname] = String(part.value);
            } else {
                // Browsers and curl percent-encode a quotation mark in a file name.
                values.filename = part.filename?.replaceAll('%22', '"');
                await checkFields?.(parseMultipartFields(values));
                file = await writeOriginal(part.file, {fileWriter, assertSizeAllowed});
            }
        }
    } catch (error) {
        // The parser reports a malformed body with a plain Error.
        throw error instanceof ApiError || error.syscall ? error : createValidationError([{field: 'body', message: error.message}]);
    }

    if (!file) {
        throw createValidationError([{field: 'file', message: 'is required'}]);
    }

    const {name = file.defaultName, folderId} = parseMultipartFields(values);

    return {original: file.original, name, folderId};
}
