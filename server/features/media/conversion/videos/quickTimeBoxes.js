import fs from 'node:fs/promises';

const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
// The value of the 32-bit size field when a 64-bit size follows the type.
const LONG_SIZE_MARKER = 1;
const MAX_BOX_COUNT = 100;

async function readBoxHeader(handle, position) {
    const {buffer} = await handle.read({buffer: Buffer.alloc(LONG_HEADER_BYTES), position});
    const shortSize = buffer.readUInt32BE(0);

    return {
        type: buffer.toString('latin1', 4, SHORT_HEADER_BYTES),
        sizeBytes: shortSize === LONG_SIZE_MARKER ? Number(buffer.readBigUInt64BE(SHORT_HEADER_BYTES)) : shortSize,
    };
}

/** True when the first `mdat` box of an MP4 or MOV file extends past its end. ffmpeg logs no error when the cut packet is the last it reads. */
export async function isMediaDataTruncated(filePath) {
    const handle = await fs.open(filePath);

    try {
        const {size: fileBytes} = await handle.stat();

        for (let boxIndex = 0, position = 0; boxIndex < MAX_BOX_COUNT; boxIndex += 1) {
            const {type, sizeBytes} = await readBoxHeader(handle, position);
            const isPastEnd = position + sizeBytes > fileBytes;

            if (type === 'mdat' || isPastEnd || sizeBytes < SHORT_HEADER_BYTES) {
                return type === 'mdat' && isPastEnd;
            }

            position += sizeBytes;
        }

        return false;
    } finally {
        await handle.close();
    }
}
