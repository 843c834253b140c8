import Metro from 'metro';
import {BUNDLE_OPTIONS, createMetroConfig} from './metroConfig.js';

/**
 * Starts Metro in watch mode, so that each page load gets the current sources.
 *
 * @param {object} options
 * @param {'development' | 'production'} options.mode
 * @param {(progress: {transformedFileCount: number, totalFileCount: number}) => void} options.onProgress
 * @param {(error: Error) => void} options.onError
 */
export async function startBundler({mode, onProgress, onError}) {
    const config = createMetroConfig((event) => {
        if (event.type === 'bundle_transform_progressed') {
            onProgress(event);
        } else if (event.type === 'bundling_error') {
            onError(event.error);
        }
    });
    const {middleware, end} = await Metro.createConnectMiddleware(config, {watch: true});
    const query = new URLSearchParams({...BUNDLE_OPTIONS, dev: mode === 'development'});

    function serveBundle(request, reply) {
        request.raw.url = `${request.routeOptions.url}?${query}`;
        reply.hijack();
        reply.raw.setHeader('cache-control', 'no-cache');
        middleware(request.raw, reply.raw, (error) => reply.raw.destroy(error));
    }

    return {serveBundle, close: end};
}
