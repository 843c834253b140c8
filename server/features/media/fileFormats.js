import path from 'node:path';

const IMAGE_FORMAT = {type: 'image'};
const QUICKTIME_FORMAT = {type: 'video', demuxer: 'mov'};
const MATROSKA_FORMAT = {type: 'video', demuxer: 'matroska'};

/** The accepted formats, by the extension that file-type derives from a file's first bytes. */
export const FILE_FORMATS = Object.freeze({
    jpg: IMAGE_FORMAT,
    png: IMAGE_FORMAT,
    apng: IMAGE_FORMAT,
    gif: IMAGE_FORMAT,
    webp: IMAGE_FORMAT,
    avif: IMAGE_FORMAT,
    heic: IMAGE_FORMAT,
    mp4: QUICKTIME_FORMAT,
    m4v: QUICKTIME_FORMAT,
    mov: QUICKTIME_FORMAT,
    // Some Android cameras give their MP4 files a 3GPP brand.
    '3gp': QUICKTIME_FORMAT,
    webm: MATROSKA_FORMAT,
    // Chromium records H.264 "WebM" files with the Matroska document type.
    mkv: MATROSKA_FORMAT,
});

export function getFileFormat(originalPath) {
    return FILE_FORMATS[path.extname(originalPath).slice(1)];
}
