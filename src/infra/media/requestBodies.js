/* global TextEncoder -- Hermes implements it. */
import BlobUtil from 'react-native-blob-util';
import {getFileExtension, getFileSize} from './fileSystem';

const CRLF = '\r\n';
// With the `u` flag the range matches only surrogates that are not part of a pair.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

function formatPartHeader(boundary, dispositionParameters) {
    return `--${boundary}${CRLF}Content-Disposition: form-data; ${dispositionParameters}${CRLF}`;
}

/** Returns everything that precedes the file's bytes. The file name is ASCII; the user's name for the file is a field. */
function formatPreamble({boundary, fields, filePath}) {
    const fieldParts = Object.entries(fields).map(
        ([name, value]) => `${formatPartHeader(boundary, `name="${name}"`)}${CRLF}${value}${CRLF}`,
    );
    const fileHeader = formatPartHeader(boundary, `name="file"; filename="upload${getFileExtension(filePath)}"`);

    // A lone surrogate has no UTF-8 encoding, and each platform substitutes a different number of bytes for it.
    return `${fieldParts.join('')}${fileHeader}Content-Type: application/octet-stream${CRLF}${CRLF}`.replace(LONE_SURROGATES, '\ufffd');
}

/** Calls `writeBody()`, and resolves to `expectedBytes` when the file at `bodyPath` then has that size. */
async function writeCheckedBody(bodyPath, expectedBytes, writeBody) {
    try {
        await writeBody();

        // On iOS appendFile and slice ignore write errors, so a full disk truncates the body without a rejection.
        const actualBytes = await getFileSize(bodyPath);

        if (actualBytes !== expectedBytes) {
            throw new Error(`Request body ${bodyPath} must have ${expectedBytes} bytes, got ${actualBytes}`);
        }
    } catch (error) {
        // The library has no error code for a full disk, which is the usual cause of a failed write to the app's own directory.
        throw Object.assign(error, {isStorageFull: true});
    }

    return expectedBytes;
}

/** Writes a multipart/form-data body to `bodyPath` in constant memory, and resolves to its size in bytes. */
export async function writeMultipartBody({bodyPath, boundary, fields, filePath}) {
    const preamble = formatPreamble({boundary, fields, filePath});
    const closingDelimiter = `${CRLF}--${boundary}--${CRLF}`;
    const expectedBytes = new TextEncoder().encode(preamble + closingDelimiter).length + (await getFileSize(filePath));

    return writeCheckedBody(bodyPath, expectedBytes, async () => {
        await BlobUtil.fs.writeFile(bodyPath, preamble, 'utf8');
        await BlobUtil.fs.appendFile(bodyPath, filePath, 'uri');
        await BlobUtil.fs.appendFile(bodyPath, closingDelimiter, 'utf8');
    });
}

/** Writes the bytes of `filePath` from `startOffset` up to `endOffset` to `bodyPath`, and resolves to their count. */
export function writeChunkBody({bodyPath, filePath, startOffset, endOffset}) {
    return writeCheckedBody(bodyPath, endOffset - startOffset, () => BlobUtil.fs.slice(filePath, bodyPath, startOffset, endOffset));
}
