import path from 'node:path';

export const DEMUXERS_BY_EXTENSION = Object.freeze({
    mp4: 'mov',
    m4v: 'mov',
    mov: 'mov',
    // Some Android cameras give their MP4 files a 3GPP brand.
    '3gp': 'mov',
    webm: 'matroska',
    // Chromium records H.264 "WebM" files with the Matroska document type.
    mkv: 'matroska',
    avi: 'avi',
    // The container of WMV.
    asf: 'asf',
    mpg: 'mpeg',
    // MPEG video without a container.
    m2v: 'mpegvideo',
    // AVCHD's .mts and .m2ts, and any other transport stream.
    mts: 'mpegts',
});

export function getDemuxer(videoPath) {
    return DEMUXERS_BY_EXTENSION[path.extname(videoPath).slice(1)];
}
