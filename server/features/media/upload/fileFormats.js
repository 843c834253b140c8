import {fileTypeFromBuffer} from 'file-type';
import {ApiError} from '../../../platform/http/apiError.js';
import {findTypeByExtension} from '../types/index.js';

/** The length of a file's start from which its format is detected. */
export const SIGNATURE_BYTES = 8_192;

const FORMAT_NAMES = 'JPEG, PNG, GIF, WebP, AVIF, HEIC, BMP, TIFF, SVG, MP4, MOV, WebM, AVI, WMV, MPEG or AVCHD';
// `cfb` is the container of .doc and .ppt files.
const OFFICE_EXTENSION_PATTERN = /^((doc|dot|pot|pps|ppt)[mx]|odp|odt|rtf|cfb)$/;
// A zip file names its type in an entry that can lie beyond the signature.
const OFFICE_ENTRY_PATTERN = /^PK.*(word|ppt)\/|^PK.{28}\[Content_Types\]\.xml/s;
const SVG_ROOT_PATTERN = /^(\xef\xbb\xbf)?\s*(<[?!].*>\s*)?<svg[\s>]/s;
const HTML_PATTERN = /<(!doctype\s+)?html/i;

function detectSvg(text) {
    return SVG_ROOT_PATTERN.test(text) && !HTML_PATTERN.test(text.slice(0, text.indexOf('<svg')));
}

/** Adds what the package file-type cannot tell from a file's start. */
async function detectFileType(signature) {
    const text = signature.toString('latin1');
    const fileType = await fileTypeFromBuffer(signature);

    if ((!fileType || fileType.ext === 'xml') && detectSvg(text)) {
        return {ext: 'svg'};
    }

    // Many programs write a TIFF file's directory after its pixels.
    if (!fileType && ['II*\0', 'MM\0*'].includes(text.slice(0, 4))) {
        return {ext: 'tif'};
    }

    if (fileType?.ext === 'mpg' && text.startsWith('\0\0\x01\xb3')) {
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
