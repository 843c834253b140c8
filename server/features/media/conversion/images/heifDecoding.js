import fs from 'node:fs/promises';
import {decodeHevc} from './hevcDecoding.js';
import {decodePixels, limitSize, openImage, RENDITION_SIZE} from './imageRendering.js';
import {wrapInTiff} from './tiffContainer.js';

// A colour box that names the Display P3 primaries (code 12 of ITU-T H.273) instead of holding a profile.
const DISPLAY_P3_COLOR_BOX = Buffer.from('colrnclx\x00\x0c', 'latin1');

async function readDisplayP3Profile() {
    const pixel = openImage(Buffer.alloc(3), {raw: {width: 1, height: 1, channels: 3}});

    return (await openImage(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

async function decodeHevcWithin(buffer, metadata, maxSize) {
    const {data, info} = await decodeHevc(buffer, metadata);

    return Math.max(info.width, info.height) > maxSize ? decodePixels(limitSize(openImage(data, {raw: info}), maxSize)) : {data, info};
}

/** Decodes a HEIC or AVIF file to an upright, uncompressed TIFF of at most `maxSize` pixels a side, with the source's colour profile. */
export async function decodeHeif(sourcePath, maxSize = RENDITION_SIZE) {
    const buffer = await fs.readFile(sourcePath);
    const metadata = await openImage(buffer).metadata();
    const pixels = await (metadata.compression === 'hevc'
        ? decodeHevcWithin(buffer, metadata, maxSize)
        : decodePixels(limitSize(openImage(buffer, {ignoreIcc: true}), maxSize)));

    return wrapInTiff(pixels, metadata.icc ?? (buffer.includes(DISPLAY_P3_COLOR_BOX) ? await readDisplayP3Profile() : undefined));
}
