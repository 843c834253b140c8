// The entry point of the child process that renders one image. Its argument and its last line of output are JSON.
import {renderAnimation} from './animationRendering.js';
import {ConversionError} from '../conversionError.js';
import {decodeHeif} from './heifDecoding.js';
import {renderImage, throwCorruptImageError} from './imageRendering.js';

const plan = JSON.parse(process.argv[2]);
const {image, sourcePath} = plan;
let failure = null;

try {
    if (image.isAnimated) {
        await renderAnimation(plan);
    } else {
        await renderImage(image.format === 'heif' ? await decodeHeif(sourcePath).catch(throwCorruptImageError) : sourcePath, plan);
    }
} catch (error) {
    if (!(error instanceof ConversionError)) {
        throw error;
    }

    failure = {code: error.code, message: error.message};
}

console.log(JSON.stringify({failure}));
