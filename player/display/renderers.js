import {createImageRenderer} from './imageRenderer.js';
import {createLivePageRenderer} from './livePageRenderer.js';
import {hasVideoPlane} from './panel.js';
import {createVideoPlaneRenderer} from './videoPlaneRenderer.js';
import {createVideoRenderer} from './videoRenderer.js';

/**
 * @typedef {object} Renderer
 * @property {(item: import('../playback/takeover.js').PlayableItem, settings: import('./layerStack.js').DisplaySettings) => void} updateItem
 *     Loads the item, or applies a change without restarting it.
 * @property {() => void} playItem Starts the item from its beginning, or from its position in a synchronized loop.
 * @property {() => void} [muteSound] Silences an item that is fading out.
 * @property {() => boolean} isLoading True while a change is not visible yet.
 * @property {() => ?import('./layout.js').Picture} getPicture What a screenshot draws.
 * @property {() => void} dispose
 *
 * @typedef {object} RendererContext
 * @property {(path: string) => Promise<string>} createFileUrl
 * @property {() => ?number} getSyncPositionSec Where the item has to be now in a synchronized loop, and otherwise null.
 * @property {() => void} onLoad
 * @property {() => void} onEnded
 * @property {(failureReason: string) => void} onError
 * @property {(isStalled: boolean) => void} onStallChange
 * @property {(path: string) => void} onFileError Gets the path of a file that failed to decode.
 * @property {(url: string, isReachable: boolean) => void} onPageResult Gets the outcome of each load of a live page.
 * @property {() => void} onSoundBlocked
 *
 * @typedef {(container: Element, context: RendererContext) => Renderer} RendererFactory
 */

const FACTORY_SELECTORS_BY_TYPE = {
    video: () => (hasVideoPlane() ? createVideoPlaneRenderer : createVideoRenderer),
    webpage: ({displayMode}) => (displayMode === 'live' ? createLivePageRenderer : createImageRenderer),
};

/** @returns {RendererFactory} The file of a media type without an entry is shown as a picture. */
export function selectRendererFactory(item) {
    return FACTORY_SELECTORS_BY_TYPE[item.type]?.(item) ?? createImageRenderer;
}
