import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {composeText, idSchema, LIMITS, nameSchema, truncateText} from '@vitrina/contract';
import {fileTypeFromBuffer} from 'file-type';
import {z} from 'zod';
import {syncWhileWriting} from '../../../platform/storage/syncWhileWriting.js';
import {ApiError, createValidationError} from '../../../platform/http/apiError.js';
import {FILE_FORMATS} from '../fileFormats.js';

const SIGNATURE_BYTES = 512;
const WRITE_BUFFER_BYTES = 1_048_576;
// The allowance for boundaries, part headers and fields in a Content-Length.
const MAX_ENVELOPE_BYTES = 65_536;

export const MULTIPART_OPTIONS = {
    // The file name is only ever a display name.
    preservePath: true,
    isPartAFile: (fieldName) => fieldName === 'file',
    // The default is smaller than one network read, so each read would pause the socket.
    highWaterMark: WRITE_BUFFER_BYTES,
    // The parser's own fileSize limit reports only at the end of the body, so writeOriginal counts the bytes instead.
    limits: {fileSize: Infinity, files: 1, fields: 10, fieldSize: 4_096},
};

const fieldsSchema = z.object({
    name: z
        .string()
        .transform((name) => truncateText(composeText(name), LIMITS.nameLength))
        .pipe(nameSchema)
        .optional(),
    folderId: idSchema.optional(),
});

/** A blank field counts as absent. */
function parseFields({name, folderId, fileName}) {
    const {data, error} = fieldsSchema.safeParse({name: name || fileName || undefined, folderId: folderId || undefined});

    if (error) {
        throw createValidationError(error.issues.map(({path, message, params}) => ({field: path[0], message, reason: params?.reason})));
    }

    return data;
}

async function readSignature(chunkIterator) {
    let signature = Buffer.alloc(0);

    while (signature.length < SIGNATURE_BYTES) {
        const {done, value} = await chunkIterator.next();

        if (done) {
            break;
        }

        signature = Buffer.concat([signature, value]);
    }

    return signature;
}

async function detectExtension(signature) {
    const fileType = await fileTypeFromBuffer(signature);

    if (!FILE_FORMATS[fileType?.ext]) {
        const actualType = signature.length === 0 ? 'an empty file' : (fileType?.mime ?? 'unrecognized content');

        throw new ApiError('unsupported_media_type', `file must be JPEG, PNG, GIF, WebP, AVIF, HEIC, MP4, MOV or WebM, got ${actualType}`);
    }

    return fileType.ext;
}

async function writeOriginal(stream, {files, reserveFile, assertSizeAllowed}) {
    const chunkIterator = stream[Symbol.asyncIterator]();
    const signature = await readSignature(chunkIterator);
    const extension = await detectExtension(signature);
    const key = await reserveFile('originals', extension);
    const filePath = files.getFilePath(key);
    let sizeBytes = signature.length;

    async function* readChunks() {
        yield signature;

        for await (const chunk of chunkIterator) {
            sizeBytes += chunk.length;
            assertSizeAllowed(sizeBytes);
            yield chunk;
        }
    }

    // A pipeline can fail before its output opens. With `r+`, that late open cannot recreate the deleted file.
    await syncWhileWriting(filePath, () =>
        pipeline(readChunks, createWriteStream(filePath, {flags: 'r+', highWaterMark: WRITE_BUFFER_BYTES})),
    );

    return {key, sizeBytes, name: `upload.${extension}`};
}

/**
 * Streams the part `file` of a multipart request to a reserved original. The caller must flush it to disk.
 *
 * @param {object} options
 * @param {(sizeBytes: number) => void} options.assertQuota Called with a growing lower bound of the file's size.
 * @param {(fields: object) => Promise<unknown>} [options.checkFields] Called with the fields that precede the file, before it is read.
 * @returns {Promise<{key: string, sizeBytes: number, name: string, folderId?: string}>}
 */
export async function receiveUpload(request, {files, reserveFile, assertQuota, checkFields}) {
    const values = {};
    let fileName;
    let original;

    function assertSizeAllowed(sizeBytes) {
        if (sizeBytes > LIMITS.fileBytes) {
            throw new ApiError('file_too_large', `file must have at most ${LIMITS.fileBytes} bytes`);
        }

        assertQuota(sizeBytes);
    }

    if (!request.isMultipart()) {
        throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
    }

    assertSizeAllowed(Number(request.headers['content-length'] ?? 0) - MAX_ENVELOPE_BYTES);

    try {
        for await (const part of request.parts()) {
            if (part.type === 'field') {
                values[part.fieldname] = String(part.value).trim();
            } else {
                // Browsers and curl percent-encode a quotation mark in a file name.
                fileName = part.filename?.replaceAll('%22', '"').trim();
                await checkFields?.(parseFields({...values, fileName}));
                original = await writeOriginal(part.file, {files, reserveFile, assertSizeAllowed});
            }
        }
    } catch (error) {
        // The parser reports a malformed body with a plain Error.
        throw error instanceof ApiError || error.syscall ? error : createValidationError([{field: 'body', message: error.message}]);
    }

    if (!original) {
        throw createValidationError([{field: 'file', message: 'is required'}]);
    }

    const {name = original.name, folderId} = parseFields({...values, fileName});

    return {...original, name, folderId};
}
