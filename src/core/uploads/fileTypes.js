// A phone reports no MIME type, or a generic one, for many of these.
const IMAGE_NAME_PATTERN = /\.(avif|bmp|gif|hei[cf]|jpe?g|png|svg|tiff?|webp)$/i;
const VIDEO_NAME_PATTERN = /\.(avi|m2ts|m4v|mkv|mov|mp4|mpe?g|mts|webm|wmv)$/i;
const OFFICE_NAME_PATTERN = /\.((doc|dot|pot|pps|ppt)[mx]?|odp|odt|rtf)$/i;
const OFFICE_MIME_TYPE_PATTERN = /ms-?word|ms-powerpoint|wordprocessingml|presentationml|opendocument\.(text|presentation)/;

/** The limits of a captured photo: the long side of a 4K panel, and a JPEG quality from 0 to 1 that looks the same on it. */
export const CAPTURE_LIMITS = Object.freeze({maxSidePixels: 3_840, jpegQuality: 0.85});

/** Returns a PickedFile's `type`, which selects its concurrency limit and its thumbnail in the queue. The server detects the format from the content. */
export function detectFileType({name, mimeType}) {
    if (mimeType?.startsWith('video/') || VIDEO_NAME_PATTERN.test(name)) {
        return 'video';
    }

    return mimeType?.startsWith('image/') || IMAGE_NAME_PATTERN.test(name) ? 'image' : 'document';
}

/** True for a presentation or a text document, which the server accepts only as a PDF. */
export function isOfficeFile({name, mimeType}) {
    return OFFICE_NAME_PATTERN.test(name) || OFFICE_MIME_TYPE_PATTERN.test(mimeType);
}
