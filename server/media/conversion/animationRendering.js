import {decodePixels, encodeOutputs, limitSize, openImage, RENDITION_SIZE, THUMBNAIL_SIZE} from './imageRendering.js';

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

/** Writes an animated rendition with the source's timing, and a still thumbnail. */
export async function renderAnimation(plan) {
    const {sourcePath, rotation} = plan;
    const {pages: frameCount, delay, loop} = await openImage(sourcePath).metadata();
    const animation = limitSize(openImage(sourcePath, {animated: true, autoOrient: false}), RENDITION_SIZE);
    // An animation often starts with an empty frame.
    const middleFrame = openImage(sourcePath, {page: Math.floor(frameCount / 2), autoOrient: false});

    await encodeOutputs(plan, {
        renditionPipeline: rotation === 0 ? animation : await rotateFrames(animation, {frameCount, rotation}),
        thumbnailPipeline: limitSize(middleFrame, THUMBNAIL_SIZE).rotate(rotation),
        animationOptions: {delay, loop},
    });
}
