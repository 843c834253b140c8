import {createProcessPool} from '../../../platform/processPool.js';

/**
 * @typedef {{path: string, focalPoint?: ?{x: number, y: number}}} SignPhoto
 * @typedef {{sign: import('@vitrina/contract').Sign, size: {width: number, height: number}, photo?: SignPhoto}} PictureRequest
 */

/**
 * Draws the pictures of both previews and TVs in a child process, which starts with the first one. A long price list takes a few hundred
 * milliseconds of JavaScript, and the libraries over 100 MB.
 */
export function createSignRenderer(logger) {
    const processPool = createProcessPool(new URL('./signPicture.js', import.meta.url), logger);

    return {
        /**
         * @param {PictureRequest} request
         * @returns {Promise<{data: Buffer, format: 'jpg' | 'png'}>} A JPEG when there is a photo; flat colours are exact as a PNG.
         */
        async renderPicture(request) {
            const format = request.photo ? 'jpg' : 'png';

            return {format, data: Buffer.from(await processPool.run({...request, format}))};
        },
        close: () => processPool.destroy(),
    };
}
