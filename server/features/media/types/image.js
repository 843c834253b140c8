import {MS_PER_MINUTE} from '@vitrina/contract';
import {convertImage, convertLargeImage} from '../conversion/images/imageConverters.js';
import {pictureRenderer} from '../conversion/images/pictureRenditions.js';

/** @type {import('./index.js').TypeModule} */
export const imageModule = {
    extensions: ['jpg', 'png', 'apng', 'gif', 'webp', 'avif', 'heic', 'bmp', 'tif', 'svg'],
    conversionTasks: [
        {name: 'convertImage', convertFile: convertImage, concurrency: 2, timeoutMs: 10 * MS_PER_MINUTE},
        {name: 'convertLargeImage', convertFile: convertLargeImage, concurrency: 1, timeoutMs: 15 * MS_PER_MINUTE},
    ],
    renditionRenderer: pictureRenderer,
};
