import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {createElement, setElementRect} from '../views/elements.js';
import {createImageRenderer} from './imageRenderer.js';
import {createLivePageRenderer} from './livePageRenderer.js';
import {createVideoRenderer} from './videoRenderer.js';

/**
 * @typedef {object} DisplaySettings
 * @property {{width: number, height: number}} panelSize
 * @property {number} rotation
 * @property {string} resizeMode
 * @property {boolean} isMuted
 * @property {boolean} isOnline
 *
 * @typedef {object} Renderer
 * @property {(item: object, settings: DisplaySettings) => void} update Loads the item, or applies a change without restarting it.
 * @property {() => void} play Starts the item from its beginning.
 * @property {() => boolean} isLoading True while a change is not visible yet.
 * @property {() => ?{element: Element, width: number, height: number}} getPicture The drawable element and its intrinsic size.
 * @property {() => void} dispose
 *
 * @callback RendererFactory
 * @param {Element} container
 * @param {{onResize: Function, onLoad: Function, onEnded: Function, onError: Function, onFileError: Function, onSoundBlocked: Function}} events
 *     `onFileError` gets the path of a file that failed to load or decode.
 * @returns {Renderer}
 */

function selectRendererFactory({type, displayMode}) {
    if (type === 'video') {
        return createVideoRenderer;
    }

    return displayMode === 'live' ? createLivePageRenderer : createImageRenderer;
}

function layOutViewport({panelSize, rotation}) {
    const viewport = document.getElementById('viewport');
    const {width, height} = computeViewportSize(panelSize, rotation);

    setElementRect(viewport, {x: (panelSize.width - width) / 2, y: (panelSize.height - height) / 2, width, height});
    viewport.style.transform = `rotate(${rotation}deg)`;
}

/** Owns the rotated viewport and its layers: one for the current item, and a transparent one for the preloaded item. */
export function createStage({onFileError, onSoundBlocked}) {
    const layers = new Set();
    let currentLayer = null;
    let settings;

    function createLayer(initialItem, events) {
        const element = createElement('div', {className: `fill layer layer-${initialItem.type}`});
        const renderer = selectRendererFactory(initialItem)(element, {...events, onResize: layOutPicture, onFileError, onSoundBlocked});

        function layOutPicture() {
            const picture = renderer.getPicture();

            if (picture) {
                setElementRect(picture.element, computeContentRect({...settings, contentSize: picture}));
            }
        }

        const layer = {
            item: initialItem,
            isLoading: renderer.isLoading,
            getPicture: renderer.getPicture,

            update(item) {
                layer.item = item;
                renderer.update(item, settings);
                layOutPicture();
            },

            play() {
                currentLayer = layer;
                element.classList.add('layer-current');
                Object.assign(element.dataset, {testid: 'current-item', mediaId: layer.item.mediaId});
                renderer.play();
            },

            dispose() {
                currentLayer = currentLayer === layer ? null : currentLayer;
                layers.delete(layer);
                element.remove();
                renderer.dispose();
            },
        };

        layers.add(layer);
        document.getElementById('stage').append(element);
        layer.update(initialItem);

        return layer;
    }

    return {
        createLayer,
        getCurrentLayer: () => currentLayer,

        /** @param {DisplaySettings} nextSettings */
        setSettings(nextSettings) {
            settings = nextSettings;
            layOutViewport(settings);
            layers.forEach((layer) => layer.update(layer.item));
        },
    };
}
