import {computeViewportSize} from '@vitrina/contract';
import {createElement, setElementRect} from '../views/elements.js';
import {selectRendererFactory} from './renderers.js';

/**
 * @typedef {object} DisplaySettings
 * @property {{width: number, height: number}} panelSize In CSS pixels.
 * @property {number} rotation
 * @property {string} resizeMode
 * @property {boolean} isMuted
 * @property {boolean} isOnline
 */

function layOutViewport({panelSize, rotation}) {
    const viewport = document.getElementById('viewport');
    const {width, height} = computeViewportSize(panelSize, rotation);

    setElementRect(viewport, {x: (panelSize.width - width) / 2, y: (panelSize.height - height) / 2, width, height});
    viewport.style.transform = `rotate(${rotation}deg)`;
}

/**
 * Owns the layers: one for the current item, and a transparent one for the preloaded item. They are outside the rotated viewport, which
 * holds the views, so that no ancestor of a video has a transform.
 *
 * @param {Partial<import('./renderers.js').RendererContext>} sharedContext The members that are the same for every layer.
 */
export function createLayerStack(sharedContext) {
    const layers = new Set();
    let currentLayer = null;
    let settings;

    function createLayer(initialItem, events) {
        const element = createElement('div', {className: `fill layer layer-${initialItem.type}`});
        const renderer = selectRendererFactory(initialItem)(element, {...sharedContext, ...events});

        const layer = {
            item: initialItem,
            isLoading: renderer.isLoading,
            getPicture: renderer.getPicture,

            updateItem(item) {
                layer.item = item;
                renderer.updateItem(item, settings);
            },

            playItem() {
                currentLayer = layer;
                element.classList.add('layer-current');
                Object.assign(element.dataset, {testid: 'current-item', mediaId: layer.item.mediaId});
                renderer.playItem();
            },

            dispose() {
                currentLayer = currentLayer === layer ? null : currentLayer;
                layers.delete(layer);
                element.remove();
                renderer.dispose();
            },
        };

        layers.add(layer);
        document.getElementById('layers').append(element);
        layer.updateItem(initialItem);

        return layer;
    }

    return {
        createLayer,
        getCurrentLayer: () => currentLayer,

        /** @param {DisplaySettings} nextSettings */
        setSettings(nextSettings) {
            settings = nextSettings;
            layOutViewport(settings);
            layers.forEach((layer) => layer.updateItem(layer.item));
        },
    };
}
