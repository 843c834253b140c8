import fs from 'node:fs/promises';
import {formatInput, formatOptions, runFfmpegCommand} from '../videos/ffmpeg.js';

// The OS/2 header has 16-bit sides, and every later one 32-bit sides.
const CORE_HEADER_BYTES = 12;
const OFFSETS = {headerSize: 14, width: 18, coreHeight: 20, height: 22, bitCount: 28};
const HEADER_PREFIX_BYTES = 30;

/** A negative height means that the rows run from the top. */
export async function readBmpHeader(sourcePath) {
    const file = await fs.open(sourcePath);
    const {buffer: header} = await file.read(Buffer.alloc(HEADER_PREFIX_BYTES)).finally(() => file.close());

    if (header.readUInt32LE(OFFSETS.headerSize) === CORE_HEADER_BYTES) {
        return {format: 'bmp', width: header.readUInt16LE(OFFSETS.width), height: header.readUInt16LE(OFFSETS.coreHeight), hasAlpha: false};
    }

    return {
        format: 'bmp',
        width: Math.abs(header.readInt32LE(OFFSETS.width)),
        height: Math.abs(header.readInt32LE(OFFSETS.height)),
        hasAlpha: header.readUInt16LE(OFFSETS.bitCount) === 32,
    };
}

/** sharp has no BMP decoder. Resolves to an uncompressed PNG. */
export async function decodeBmp(sourcePath) {
    const input = formatInput(sourcePath, {f: 'image2', pattern_type: 'none', 'c:v': 'bmp'});
    const output = formatOptions({'frames:v': 1, 'c:v': 'png', compression_level: 0, f: 'image2pipe'});
    const chunks = [];

    await runFfmpegCommand(['ffmpeg', ...input, ...output, '-'], undefined, {
        encoding: 'latin1',
        onStdout: (text) => chunks.push(Buffer.from(text, 'latin1')),
    });

    return Buffer.concat(chunks);
}
