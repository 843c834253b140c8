import {computeViewportSize} from '@vitrina/contract';
import {fetchWithTimeout} from '../connection/http.js';
import {createElement} from '../views/elements.js';
import {createImageRenderer} from './imageRenderer.js';
import {layOutElement} from './layout.js';

// TV browsers report viewports from 540 to 2160 CSS pixels high. A fixed layout size makes a page look the same on all of them.
const LAYOUT_SHORT_SIDE = 1_080;
const RELOAD_INTERVAL_MS = 300_000;
const RETRY_INTERVAL_MS = 30_000;
// An item shorter than RETRY_INTERVAL_MS counts as failed when it was shown this long and ended without its frame.
const MIN_FAILED_PLAY_MS = 2_500;

/** A frame fires `load` for the browser's error page too, so reachability is tested with a request of its own. */
function isPageReachable(url) {
    return fetchWithTimeout(url, {method: 'HEAD', mode: 'no-cors', cache: 'no-store'}).then(
        () => true,
        () => false,
    );
}

function createFrame(url, {isMuted}) {
    // With allow-same-origin, a page from the player's own origin could read the player's token.
    const sandbox = new URL(url).origin === location.origin ? 'allow-scripts' : 'allow-scripts allow-same-origin';
    const frame = createElement('iframe', {
        sandbox,
        allow: isMuted ? "autoplay 'none'" : 'autoplay',
        scrolling: 'no',
        tabIndex: -1,
        src: url,
    });

    frame.style.opacity = 0;

    return frame;
}

function layOutFrame(frame, settings, zoom) {
    const {width, height} = computeViewportSize(settings.panelSize, settings.rotation);

    layOutElement(frame, {x: 0, y: 0, width, height}, settings, {scale: (zoom * Math.min(width, height)) / LAYOUT_SHORT_SIDE});
}

/**
 * Shows a web page in a sandboxed frame above the server's picture, which is visible until the frame has loaded and while offline.
 *
 * @type {import('./renderers.js').RendererFactory}
 */
export function createLivePageRenderer(container, context) {
    const imageRenderer = createImageRenderer(container, context);
    let url;
    let zoom;
    let settings;
    let visibleFrame = null;
    let loadingFrame = null;
    let nextLoadAtMs = 0;
    let retryTimer;
    let playedAtMs = Infinity;

    function removeFrames() {
        clearTimeout(retryTimer);
        visibleFrame?.remove();
        loadingFrame?.remove();
        visibleFrame = null;
        loadingFrame = null;
        nextLoadAtMs = 0;
    }

    function showLoadedFrame() {
        clearTimeout(retryTimer);
        visibleFrame?.remove();
        visibleFrame = loadingFrame;
        loadingFrame = null;
        visibleFrame.style.opacity = 1;
        nextLoadAtMs = performance.now() + RELOAD_INTERVAL_MS;
        context.onPageResult(url, true);
    }

    function handleLoadTimeout() {
        context.onPageResult(url, false);
        loadingFrame.remove();
        loadFrame();
    }

    function loadFrameIfDue() {
        if (settings.isOnline && !loadingFrame && performance.now() >= nextLoadAtMs) {
            loadFrame();
        }
    }

    async function loadFrame() {
        const frame = createFrame(url, settings);

        loadingFrame = frame;
        retryTimer = setTimeout(handleLoadTimeout, RETRY_INTERVAL_MS);
        layOutFrame(frame, settings, zoom);

        if (!(await isPageReachable(url))) {
            context.onPageResult(url, false);
        } else if (loadingFrame === frame) {
            frame.addEventListener('load', showLoadedFrame, {once: true});
            container.append(frame);
        }
    }

    return {
        isLoading: imageRenderer.isLoading,
        getPicture: imageRenderer.getPicture,

        updateItem(item, nextSettings) {
            // A frame's autoplay permission is fixed when it loads.
            if (!nextSettings.isOnline || nextSettings.isMuted !== settings?.isMuted) {
                removeFrames();
            }

            url = item.url;
            zoom = item.zoom ?? 1;
            settings = nextSettings;
            imageRenderer.updateItem(item, settings);
            [visibleFrame, loadingFrame].filter(Boolean).forEach((frame) => layOutFrame(frame, settings, zoom));
            loadFrameIfDue();
        },

        playItem() {
            playedAtMs = Math.min(playedAtMs, performance.now());
            loadFrameIfDue();
        },

        dispose() {
            if (loadingFrame && !visibleFrame && performance.now() - playedAtMs >= MIN_FAILED_PLAY_MS) {
                context.onPageResult(url, false);
            }

            imageRenderer.dispose();
            removeFrames();
        },
    };
}
