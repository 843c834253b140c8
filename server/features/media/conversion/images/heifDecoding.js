import fs from 'node:fs/promises';
import {crc32, deflateSync} from 'node:zlib';
import decodeHeic from 'heic-decode';
import {limitSize, openImage, RENDITION_SIZE} from './imageRendering.js';

// The PNG signature and the IHDR chunk.
const PNG_HEADER_BYTES = 33;
// A colour box that names the Display P3 primaries (code 12 of ITU-T H.273) instead of holding a profile.
const DISPLAY_P3_COLOR_BOX = Buffer.from('colrnclx\x00\x0c', 'latin1');

function encodeUint32(value) {
    const bytes = Buffer.alloc(4);

    bytes.writeUInt32BE(value);

    return bytes;
}

/** Inserts an iCCP chunk. sharp converts only from an embedded profile, and cannot assign one to pixels without converting them. */
function embedIccProfile(png, profile) {
    const data = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]);
    const chunk = Buffer.concat([Buffer.from('iCCP'), data]);

    return Buffer.concat([
        png.subarray(0, PNG_HEADER_BYTES),
        encodeUint32(data.length),
        chunk,
        encodeUint32(crc32(chunk)),
        png.subarray(PNG_HEADER_BYTES),
    ]);
}

async function readDisplayP3Profile() {
    const pixel = openImage(Buffer.alloc(3), {raw: {width: 1, height: 1, channels: 3}});

    return (await openImage(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp has no HEVC decoder. This one applies the orientation, and blocks the event loop for seconds. */
async function openHevcImage(buffer, {pagePrimary, hasAlpha}) {
    const images = await decodeHeic.all({buffer});
    const {data, width, height} = await images[pagePrimary].decode();
    const pipeline = openImage(data, {raw: {width, height, channels: 4}});

    return hasAlpha ? pipeline : pipeline.flatten();
}

/** Decodes a HEIC or AVIF file to an upright, uncompressed PNG of the rendition's size, with the source's colour profile. */
export async function decodeHeif(sourcePath) {
    const buffer = await fs.readFile(sourcePath);
    const metadata = await openImage(buffer).metadata();
    const pipeline = metadata.compression === 'hevc' ? await openHevcImage(buffer, metadata) : openImage(buffer, {ignoreIcc: true});
    const png = await limitSize(pipeline, RENDITION_SIZE).png({compressionLevel: 0}).toBuffer();
    const profile = metadata.icc ?? (buffer.includes(DISPLAY_P3_COLOR_BOX) && (await readDisplayP3Profile()));

    return profile ? embedIccProfile(png, profile) : png;
}
