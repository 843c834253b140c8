import {getMediaPath} from '../offline/mediaPaths.js';
import {createElement} from '../views/elements.js';

/**
 * Shows an image, or the server's picture of a web page. When the path changes, the previous picture stays until the new one has loaded,
 * and also if it fails to load.
 *
 * @type {import('./stage.js').RendererFactory}
 */
export function createImageRenderer(container, {onResize, onLoad, onError, onFileError}) {
    let requestedPath = null;
    let visibleImage = null;
    let loadingImage = null;

    function cancelLoading() {
        if (loadingImage) {
            Object.assign(loadingImage, {onload: null, onerror: null}).removeAttribute('src');
            loadingImage = null;
        }
    }

    function handleLoad() {
        visibleImage?.remove();
        visibleImage = loadingImage;
        loadingImage = null;
        container.prepend(visibleImage);
        onResize();
        onLoad();
    }

    function handleError() {
        loadingImage = null;
        onFileError(requestedPath);

        if (visibleImage) {
            onLoad();
        } else {
            onError();
        }
    }

    return {
        update(item, settings) {
            const path = getMediaPath(item, settings);

            if (path !== requestedPath) {
                requestedPath = path;
                cancelLoading();
                // With synchronous decoding the browser presents no frame in which the image is still blank.
                loadingImage = createElement('img', {alt: '', decoding: 'sync', onload: handleLoad, onerror: handleError, src: path});
            }
        },

        // Lets the next update request a picture again that failed to load.
        play() {
            requestedPath = (loadingImage ?? visibleImage).getAttribute('src');
        },

        isLoading: () => loadingImage !== null,
        getPicture: () => visibleImage && {element: visibleImage, width: visibleImage.naturalWidth, height: visibleImage.naturalHeight},
        dispose: cancelLoading,
    };
}
