import {getMediaType} from '@vitrina/contract';
import {createLayerView} from './layerView.js';
import {hasVideoPlane} from './panel.js';

/**
 * @typedef {object} DisplaySettings
 * @property {{width: number, height: number}} panelSize The panel without its insets, in CSS pixels.
 * @property {number} rotation
 * @property {string} resizeMode
 * @property {string} background
 * @property {string} transition
 * @property {boolean} isMuted
 * @property {boolean} isOnline
 */

const FADE_DURATION_MS = 400;
// An animation starts at the next frame, and fires no event in a background tab.
const FADE_TIMEOUT_MS = FADE_DURATION_MS + 100;

/** A hardware video plane ignores opacity. */
function isFadeSupported(item) {
    return !(hasVideoPlane() && getMediaType(item).hasOwnDuration);
}

/**
 * Owns the layers: one for the current item, and a transparent one for the preloaded item. They are outside the rotated viewport, which
 * holds the views, so that no ancestor of a video has a transform.
 *
 * In a fade the outgoing layer stays opaque under the incoming one, so no pixel is darker than in both. Preloading waits for its end, which
 * keeps the fade smooth and needs no third decoder.
 *
 * @param {Partial<import('./renderers.js').RendererContext>} sharedContext The members that are the same for every layer.
 */
export function createLayerStack(sharedContext) {
    const viewsByLayer = new Map();
    let currentLayer = null;
    // `{outgoingView, animation, timer}` during a fade.
    let fade = null;
    let settings;

    function renderLayers() {
        viewsByLayer.forEach((_, layer) => layer.updateItem(layer.item));
    }

    function finishFade() {
        if (fade) {
            clearTimeout(fade.timer);
            fade.animation.cancel();
            fade.outgoingView.dispose();
            fade = null;
            renderLayers();
        }
    }

    function startFade(outgoingView, incomingView) {
        delete outgoingView.element.dataset.testid;
        outgoingView.renderer.muteSound?.();
        fade = {
            outgoingView,
            animation: incomingView.element.animate([{opacity: 0.001}, {opacity: 1}], {duration: FADE_DURATION_MS, easing: 'ease-in-out'}),
            timer: setTimeout(finishFade, FADE_TIMEOUT_MS),
        };
    }

    function showLayer(layer) {
        const view = viewsByLayer.get(layer);

        finishFade();

        if (settings.transition === 'fade' && currentLayer && [currentLayer.item, layer.item].every(isFadeSupported)) {
            startFade(viewsByLayer.get(currentLayer), view);
        }

        currentLayer = layer;
        view.element.classList.add('layer-current');
        Object.assign(view.element.dataset, {testid: 'current-item', mediaId: layer.item.mediaId});
    }

    function createLayer(initialItem, events) {
        const view = createLayerView(initialItem, {...sharedContext, ...events});

        const layer = {
            item: initialItem,
            backdrop: view.backdrop,
            isLoading: () => view.renderer.isLoading() || view.backdrop.isLoading(),
            getPicture: view.renderer.getPicture,

            updateItem(item) {
                layer.item = item;

                if (!fade || layer === currentLayer) {
                    view.renderItem(item, settings);
                }
            },

            /** The caller then disposes the layer that was current. */
            playItem() {
                if (layer !== currentLayer) {
                    showLayer(layer);
                }

                view.renderer.playItem();
            },

            dispose() {
                viewsByLayer.delete(layer);

                if (view !== fade?.outgoingView) {
                    view.dispose();
                }

                if (layer === currentLayer) {
                    currentLayer = null;
                    finishFade();
                }
            },
        };

        viewsByLayer.set(layer, view);
        document.getElementById('layers').append(view.element);
        layer.updateItem(initialItem);

        return layer;
    }

    return {
        createLayer,
        getCurrentLayer: () => currentLayer,

        /** @param {DisplaySettings} nextSettings */
        setSettings(nextSettings) {
            settings = nextSettings;
            renderLayers();
        },
    };
}
