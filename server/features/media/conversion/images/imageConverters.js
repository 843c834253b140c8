import {fileURLToPath} from 'node:url';
import {computeViewportSize} from '@vitrina/contract';
import {runChildProcess} from '../childProcess.js';
import {ConversionError} from '../conversionError.js';
import {probeImage} from './imageProbe.js';
import {readImageSize, renderImage} from './imageRendering.js';

// Above the 64-megapixel mode of phone cameras.
const LARGE_IMAGE_PIXELS = 65_000_000;
const RENDER_SCRIPT_PATH = fileURLToPath(new URL('imageProcess.js', import.meta.url));

async function renderInChildProcess(plan, signal) {
    const {exitCode, stdout, stderr} = await runChildProcess([process.execPath, RENDER_SCRIPT_PATH, JSON.stringify(plan)], signal);

    if (exitCode !== 0) {
        throw new Error(`The image process exited with code ${exitCode}: ${stderr}`);
    }

    // The HEIC decoder writes its own messages to standard output, before the result.
    const {failure} = JSON.parse(stdout.trimEnd().split('\n').at(-1));

    if (failure) {
        throw new ConversionError(failure.code, failure.message);
    }
}

/** Graphics stay lossless, and photos become JPEG. */
function selectRenditionFormat({format, isAnimated, hasAlpha}) {
    if (isAnimated) {
        return format;
    }

    return hasAlpha || format === 'png' || format === 'gif' ? 'png' : 'jpg';
}

async function writeOutputs({sourcePath, rotation, size, signal, writeRenditions}, image, renderPlan) {
    const outputs = [
        {kind: 'primary', format: selectRenditionFormat(image)},
        {kind: 'thumbnail', format: image.hasAlpha ? 'png' : 'jpg'},
    ];
    const renditions = await writeRenditions(outputs, async ([rendition, thumbnail]) => {
        await renderPlan({sourcePath, image, rotation, size, rendition, thumbnail}, signal);

        return Promise.all([readImageSize(rendition.path), readImageSize(thumbnail.path)]);
    });

    return {renditions, ...computeViewportSize(image, rotation)};
}

/** The Converter for still images of an ordinary size. */
export async function convertImage(input) {
    const image = await probeImage(input);

    if (image.isAnimated || image.width * image.height > LARGE_IMAGE_PIXELS) {
        return null;
    }

    return writeOutputs(input, image, image.format === 'heif' ? renderInChildProcess : (plan) => renderImage(plan.sourcePath, plan));
}

/** The Converter for any image. A child process can be cancelled, and returns its memory when it exits. */
export async function convertLargeImage(input) {
    return writeOutputs(input, await probeImage(input), renderInChildProcess);
}
