import {MS_PER_MINUTE} from '@vitrina/contract';
import {Tinypool} from 'tinypool';

/**
 * @typedef {{path: string, focalPoint?: ?{x: number, y: number}}} SignPhoto
 * @typedef {{sign: import('@vitrina/contract').Sign, size: {width: number, height: number}, photo?: SignPhoto}} PictureRequest
 */

const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;

/**
 * Draws the pictures of both previews and TVs in a child process, which starts with the first one. A long price list takes a few hundred
 * milliseconds of JavaScript, and the libraries over 100 MB.
 */
export function createSignRenderer(logger) {
    const processPool = new Tinypool({
        filename: new URL('./signPicture.js', import.meta.url).href,
        runtime: 'child_process',
        serialization: 'advanced',
        execArgv: [],
        minThreads: 0,
        maxThreads: 1,
        concurrentTasksPerWorker: 3,
        idleTimeout: IDLE_TIMEOUT_MS,
    });

    processPool.on('error', (error) => logger.warn({err: error}, 'The process that draws signs has exited'));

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
