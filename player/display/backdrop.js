import {createElement} from '../views/elements.js';
import {createImageRenderer} from './imageRenderer.js';

/** Returns the DisplaySettings under which the picture of a backdrop covers the viewport. */
export function getBackdropSettings(settings) {
    return {...settings, resizeMode: 'fill'};
}

/** Shows an item's `backdrop` behind the other children of `container`. A picture that fails to load leaves black, and calls `onLoad`. */
export function createBackdrop(container, {createFileUrl, onFileError, onLoad}) {
    const element = container.appendChild(createElement('div', {className: 'fill backdrop'}));
    let imageRenderer = null;

    function disposeImage() {
        imageRenderer?.dispose();
        imageRenderer = null;
    }

    return {
        updateItem({backdrop, backdropPath, cropAllowed}, settings) {
            const isVisible = settings.background === 'auto' && (settings.resizeMode === 'fit' || cropAllowed === false);

            element.style.backgroundColor = (isVisible && backdrop?.color) || '';

            if (isVisible && backdropPath) {
                imageRenderer ??= createImageRenderer(element, {createFileUrl, onFileError, onLoad, onError: onLoad});
                imageRenderer.updateItem({file: {path: backdropPath}}, getBackdropSettings(settings));
            } else {
                disposeImage();
            }
        },

        isLoading: () => Boolean(imageRenderer?.isLoading()),
        getColor: () => element.style.backgroundColor,
        getPicture: () => imageRenderer?.getPicture(),
        dispose: disposeImage,
    };
}
