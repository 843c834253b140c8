import {createImageRenderer} from './imageRenderer.js';
import {createVideoRenderer} from './videoRenderer.js';

// Disposes the one video element that holds a source.
let releaseDecoder = null;

/**
 * Plays a video on a TV that has one decoder. Only the server's picture of the first frame is preloaded. It covers the video until that
 * plays, and takes its place in screenshots.
 *
 * @type {import('./renderers.js').RendererFactory}
 */
export function createVideoPlaneRenderer(container, context) {
    // The video also plays without its frame.
    const frameRenderer = createImageRenderer(container, {...context, onError: context.onLoad});
    let videoRenderer = null;
    let item;
    let settings;

    function renderFrameVisibility() {
        container.classList.toggle('layer-frame-hidden', videoRenderer !== null && !videoRenderer.isLoading());
    }

    function handleVideoLoad() {
        renderFrameVisibility();
        context.onLoad();
    }

    function disposeVideo() {
        videoRenderer?.dispose();
        videoRenderer = null;
        renderFrameVisibility();
    }

    return {
        updateItem(nextItem, nextSettings) {
            if (nextItem.framePath) {
                frameRenderer.updateItem({file: {path: nextItem.framePath}}, nextSettings);
            } else if (!item) {
                Promise.resolve().then(context.onLoad);
            }

            item = nextItem;
            settings = nextSettings;
            videoRenderer?.updateItem(item, settings);
            renderFrameVisibility();
        },

        playItem() {
            if (!videoRenderer) {
                releaseDecoder?.();
                releaseDecoder = disposeVideo;
                videoRenderer = createVideoRenderer(container, {...context, onLoad: handleVideoLoad});
                videoRenderer.updateItem(item, settings);
            }

            videoRenderer.playItem();
        },

        isLoading: () => Boolean(videoRenderer?.isLoading()),
        getPicture: frameRenderer.getPicture,

        dispose() {
            disposeVideo();
            frameRenderer.dispose();
        },
    };
}
