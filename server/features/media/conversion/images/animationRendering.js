import fs from 'node:fs/promises';
import {cropImage} from '../../editing/imageCropping.js';
import {ConversionError} from '../conversionError.js';
import {decodePixels, encodeOutputs, limitSize, openImage, RENDITION_SIZE, THUMBNAIL_SIZE} from './imageRendering.js';

const GIF_HEADER_BYTES = 13;
const GIF_EXTENSION_INTRODUCER = 0x21;
const GIF_IMAGE_SEPARATOR = 0x2c;

const countColorTableBytes = (flags) => (flags >= 0x80 ? 3 * 2 ** ((flags % 8) + 1) : 0);

/** True when the file ends inside a block. The decoder drops an incomplete frame without an error. */
function isGifTruncated(bytes) {
    let offset = GIF_HEADER_BYTES + countColorTableBytes(bytes[10]);

    while (bytes[offset] === GIF_EXTENSION_INTRODUCER || bytes[offset] === GIF_IMAGE_SEPARATOR) {
        offset += bytes[offset] === GIF_EXTENSION_INTRODUCER ? 2 : 11 + countColorTableBytes(bytes[offset + 9]);

        // Each sub-block starts with its length, and the last is empty.
        while (bytes[offset] > 0) {
            offset += bytes[offset] + 1;
        }

        offset += 1;
    }

    return offset > bytes.length;
}

/** sharp holds an animation as one column of frames and cannot rotate them individually. */
async function rotateFrames(pipeline, {frameCount, rotation}) {
    const {data, info} = await decodePixels(pipeline);
    const {width, channels} = info;
    const frameBytes = data.length / frameCount;
    let rotatedFrame;

    for (let offset = 0; offset < data.length; offset += frameBytes) {
        const frame = openImage(data.subarray(offset, offset + frameBytes), {raw: {width, height: info.height / frameCount, channels}});

        rotatedFrame = await decodePixels(frame.rotate(rotation));
        rotatedFrame.data.copy(data, offset);
    }

    const pageHeight = rotatedFrame.info.height;

    return openImage(data, {animated: true, raw: {width: rotatedFrame.info.width, height: pageHeight * frameCount, channels, pageHeight}});
}

/** Writes an animated rendition with the source's timing, and a still thumbnail. `plan.size` sets the frames' size before rotation. */
export async function renderAnimation(plan) {
    const {sourcePath, rotation, crop, size} = plan;

    if (plan.image.format === 'gif' && isGifTruncated(await fs.readFile(sourcePath))) {
        throw new ConversionError('file_corrupt', 'The GIF ends inside a block');
    }

    const {pages: frameCount, delay, loop} = await openImage(sourcePath).metadata();
    const frames = await cropImage(openImage(sourcePath, {animated: true, autoOrient: false}), crop);
    const animation = size ? frames.resize(size.width, size.height, {fit: 'fill'}) : limitSize(frames, RENDITION_SIZE);
    // An animation often starts with an empty frame.
    const middleFrame = await cropImage(openImage(sourcePath, {page: Math.floor(frameCount / 2), autoOrient: false}), crop);

    await encodeOutputs(plan, {
        renditionPipeline: rotation === 0 ? animation : await rotateFrames(animation, {frameCount, rotation}),
        thumbnailPipeline: limitSize(middleFrame, THUMBNAIL_SIZE).rotate(rotation),
        encoderOptions: {delay, loop},
    });
}
