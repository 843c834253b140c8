import {fileTypeFromBuffer} from 'file-type';
import {ApiError} from '../../../platform/http/apiError.js';
import {findTypeByExtension} from '../types/index.js';

// A format is detected from the start of a file, its signature. An SVG can have a long prolog.
const MIN_SIGNATURE_BYTES = 512;
export const MAX_SIGNATURE_BYTES = 8_192;

const FORMAT_NAMES = 'JPEG, PNG, GIF, WebP, AVIF, HEIC, BMP, TIFF, SVG, MP4, MOV, WebM, AVI, WMV, MPEG, AVCHD or PDF';
// `cfb` is the container of .doc and .ppt files.
const OFFICE_EXTENSION_PATTERN = /^((doc|dot|pot|pps|ppt)[mx]|odp|odt|rtf|cfb)$/;
// A zip file names its type in an entry that can lie beyond the signature.
const OFFICE_ENTRY_PATTERN = /^PK.{28}(word\/|ppt\/|docProps\/|_rels\/|\[Content_Types\]\.xml)/s;
// The header of a TIFF or ASF file can point beyond the signature, and then file-type reports nothing.
const EXTENSION_BY_MAGIC_NUMBER = {'49492a00': 'tif', '4d4d002a': 'tif', '3026b275': 'asf'};
const MPEG_SEQUENCE_HEADER = '000001b3';
const MARKUP_PATTERN = /^(\xef\xbb\xbf)?\s*</;
const SVG_ROOT_PATTERN = /^(\xef\xbb\xbf)?\s*(<[?!].*>\s*)?<svg[\s>]/s;
const HTML_PATTERN = /<(!doctype\s+)?html/i;

export function isSignatureComplete(signature) {
    return (
        signature.length >=
        (MARKUP_PATTERN.test(signature.toString('latin1', 0, MIN_SIGNATURE_BYTES)) ? MAX_SIGNATURE_BYTES : MIN_SIGNATURE_BYTES)
    );
}

function detectSvg(text) {
    return SVG_ROOT_PATTERN.test(text) && !HTML_PATTERN.test(text.slice(0, text.indexOf('<svg')));
}

/** Adds what the package file-type cannot tell from a file's start. */
async function detectFileType(signature) {
    const text = signature.toString('latin1', 0, MAX_SIGNATURE_BYTES);
    const magicNumber = signature.toString('hex', 0, 4);
    const fileType = await fileTypeFromBuffer(signature);

    if ((!fileType || fileType.ext === 'xml') && detectSvg(text)) {
        return {ext: 'svg'};
    }

    if (!fileType && magicNumber in EXTENSION_BY_MAGIC_NUMBER) {
        return {ext: EXTENSION_BY_MAGIC_NUMBER[magicNumber]};
    }

    if (fileType?.ext === 'mpg' && magicNumber === MPEG_SEQUENCE_HEADER) {
        return {ext: 'm2v'};
    }

    return {...fileType, isOfficeFile: OFFICE_EXTENSION_PATTERN.test(fileType?.ext) || OFFICE_ENTRY_PATTERN.test(text)};
}

/** Resolves to the extension of the format that starts with `signature`. Throws `unsupported_media_type` unless a media type accepts it. */
export async function detectExtension(signature) {
    const {ext: extension, mime, isOfficeFile} = await detectFileType(signature);

    if (isOfficeFile) {
        throw new ApiError(
            'unsupported_media_type',
            'file is a PowerPoint, Word or other office document; save it as a PDF and upload that',
            {
                reason: 'office_file',
            },
        );
    }

    if (!findTypeByExtension(extension)) {
        const actualType = signature.length === 0 ? 'an empty file' : (mime ?? 'unrecognized content');

        throw new ApiError('unsupported_media_type', `file must be ${FORMAT_NAMES}, got ${actualType}`);
    }

    return extension;
}
