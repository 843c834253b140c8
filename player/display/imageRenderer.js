import {createElement} from '../views/elements.js';
import {attachSource} from './fileSource.js';
import {layOutPicture} from './layout.js';

function disposeImage(image) {
    if (image) {
        // An empty `src` releases the pixels. Removing the attribute would make Chromium keep the element as a viewport listener.
        Object.assign(image.element, {onload: null, onerror: null, src: ''}).remove();
        image.detachSource();
    }
}

/**
 * Shows an image, or the server's picture of a web page. When the path changes, the previous picture stays until the new one has loaded,
 * and also if it fails to load.
 *
 * @type {import('./renderers.js').RendererFactory}
 */
export function createImageRenderer(container, {createFileUrl, onLoad, onError, onFileError}) {
    let settings;
    let requestedPath = null;
    // Each is `{path, element, detachSource}`.
    let visibleImage = null;
    let loadingImage = null;

    function getPicture() {
        const element = visibleImage?.element;

        return element ? {element, width: element.naturalWidth, height: element.naturalHeight, rotation: 0} : null;
    }

    function handleLoad() {
        disposeImage(visibleImage);
        visibleImage = loadingImage;
        loadingImage = null;
        container.prepend(visibleImage.element);
        layOutPicture(getPicture(), settings);
        onLoad();
    }

    function handleError() {
        disposeImage(loadingImage);
        loadingImage = null;
        onFileError(requestedPath);

        if (visibleImage) {
            onLoad();
        } else {
            onError('decode_failed');
        }
    }

    function loadImage(path) {
        // With synchronous decoding the browser presents no frame in which the image is still blank.
        const element = createElement('img', {alt: '', decoding: 'sync', onload: handleLoad, onerror: handleError});

        disposeImage(loadingImage);
        requestedPath = path;
        loadingImage = {path, element, detachSource: attachSource(element, createFileUrl(path))};
    }

    return {
        updateItem({file}, nextSettings) {
            settings = nextSettings;
            layOutPicture(getPicture(), settings);

            if (file.path !== requestedPath) {
                loadImage(file.path);
            }
        },

        // Lets the next update request a picture again that failed to load.
        playItem() {
            requestedPath = (loadingImage ?? visibleImage).path;
        },

        isLoading: () => loadingImage !== null,
        getPicture,
        dispose: () => [visibleImage, loadingImage].forEach(disposeImage),
    };
}
