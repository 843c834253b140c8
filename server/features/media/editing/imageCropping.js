import {computeCropRegion, rotateCrop} from '@vitrina/contract';

/** Returns the Crop of a Converter's input in the original, which is cropped before it is rotated. */
export function computeSourceCrop({rotation, edits}) {
    return rotateCrop(edits?.crop, (360 - rotation) % 360);
}

/** Restricts each frame of a sharp `pipeline` to `crop`. It must precede a resize or a rotation. */
export async function cropImage(pipeline, crop) {
    if (!crop) {
        return pipeline;
    }

    const {autoOrient, width, height, pageHeight = height, pages, format} = await pipeline.metadata();
    // An animation is rendered without its orientation.
    const isAnimated = pages > 1 && ['gif', 'webp'].includes(format);

    return pipeline.extract(computeCropRegion(crop, isAnimated ? {width, height: pageHeight} : autoOrient));
}
