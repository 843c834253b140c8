import {createElement} from '../views/elements.js';
import {createBackdrop} from './backdrop.js';
import {getItemSettings} from './layout.js';
import {selectRendererFactory} from './renderers.js';

/**
 * Creates the opaque element that holds an item and its backdrop. Nothing loads before the first `renderItem`.
 *
 * @param {import('./renderers.js').RendererContext} context Its `onLoad` is called only when the backdrop has loaded too.
 */
export function createLayerView(initialItem, context) {
    const element = createElement('div', {className: `fill layer layer-${initialItem.type}`});
    const backdrop = createBackdrop(element, {...context, onLoad: reportLoad});
    const renderer = selectRendererFactory(initialItem)(element, {...context, onLoad: handleItemLoad});
    let hasItemLoaded = false;

    function reportLoad() {
        if (hasItemLoaded && !backdrop.isLoading()) {
            context.onLoad();
        }
    }

    function handleItemLoad() {
        hasItemLoaded = true;
        reportLoad();
    }

    return {
        element,
        backdrop,
        renderer,

        renderItem(item, settings) {
            const wasBackdropLoading = backdrop.isLoading();

            backdrop.updateItem(item, settings);
            renderer.updateItem(item, getItemSettings(item, settings));

            // A backdrop that is removed while it loads fires no event.
            if (wasBackdropLoading && !backdrop.isLoading()) {
                Promise.resolve().then(reportLoad);
            }
        },

        dispose() {
            element.remove();
            backdrop.dispose();
            renderer.dispose();
        },
    };
}
