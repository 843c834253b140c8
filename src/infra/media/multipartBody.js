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

async function writeParts(bodyPath, {preamble, filePath, closingDelimiter, expectedBytes}) {
    await BlobUtil.fs.writeFile(bodyPath, preamble, 'utf8');
    await BlobUtil.fs.appendFile(bodyPath, filePath, 'uri');
    await BlobUtil.fs.appendFile(bodyPath, closingDelimiter, 'utf8');

    // On iOS appendFile ignores write errors, so a full disk truncates the body without a rejection.
    const actualBytes = await getFileSize(bodyPath);

    if (actualBytes !== expectedBytes) {
        throw new Error(`Multipart body ${bodyPath} must have ${expectedBytes} bytes, got ${actualBytes}`);
    }
}

/** Writes a multipart/form-data body to `bodyPath` in constant memory, and resolves to its size in bytes. */
export async function writeMultipartBody({bodyPath, boundary, fields, filePath}) {
    const preamble = formatPreamble({boundary, fields, filePath});
    const closingDelimiter = `${CRLF}--${boundary}--${CRLF}`;
    const expectedBytes = new TextEncoder().encode(preamble + closingDelimiter).length + (await getFileSize(filePath));

    await writeParts(bodyPath, {preamble, filePath, closingDelimiter, expectedBytes}).catch((error) => {
        // The library has no error code for a full disk, which is the usual cause of a failed write to the app's own directory.
        throw Object.assign(error, {isStorageFull: true});
    });

    return expectedBytes;
}
