import {getMediaPath} from '../offline/mediaPaths.js';
import {createElement} from '../views/elements.js';
import {waitForPaint} from './panel.js';

const PROGRESS_CHECK_INTERVAL_MS = 1_000;
const MAX_STALLED_CHECK_COUNT = 5;

/** @type {import('./stage.js').RendererFactory} */
export function createVideoRenderer(container, {onResize, onLoad, onEnded, onError, onFileError, onSoundBlocked}) {
    const video = createElement('video', {
        preload: 'auto',
        playsInline: true,
        disableRemotePlayback: true,
        onloadedmetadata: onResize,
        // The compositor asks for the first frame when it has drawn the element, and has it one paint later.
        onloadeddata: () => waitForPaint().then(waitForPaint).then(onLoad),
        onended: onEnded,
        onerror: handleError,
    });
    const progressTimer = setInterval(checkProgress, PROGRESS_CHECK_INTERVAL_MS);
    let isStarted = false;
    let isOnline = false;
    let lastPositionSec = 0;
    let stalledCheckCount = 0;

    function handleError() {
        // A busy hardware decoder also fails an intact file, which could not be downloaded again while offline.
        if (isOnline && video.src) {
            onFileError(video.getAttribute('src'));
        }

        onError();
    }

    // Other rejections need no handling: a decoding error fires `error`, and checkProgress resumes an interrupted video.
    function resumePlayback() {
        video.play().catch((error) => error.name === 'NotAllowedError' && !video.muted && onSoundBlocked());
    }

    function resumeIfPaused() {
        if (isStarted && video.paused && !video.ended) {
            resumePlayback();
        }
    }

    function checkProgress() {
        // Chromium defers loading and pauses silent video in a background tab. Neither is a fault of the item.
        if (document.hidden) {
            if (!isStarted) {
                onLoad();
            }

            return;
        }

        stalledCheckCount = isStarted && !video.ended && video.currentTime === lastPositionSec ? stalledCheckCount + 1 : 0;
        lastPositionSec = video.currentTime;
        resumeIfPaused();

        if (stalledCheckCount === MAX_STALLED_CHECK_COUNT) {
            onError();
        }
    }

    container.append(video);

    return {
        update(item, settings) {
            if (!video.src) {
                video.src = getMediaPath(item, settings);
            }

            isOnline = settings.isOnline;
            // Unmuting without permission pauses the video; resuming it then reports the block.
            video.muted = settings.isMuted;
            resumeIfPaused();
        },

        play() {
            if (video.currentTime > 0) {
                video.currentTime = 0;
                stalledCheckCount = 0;
            }

            isStarted = true;
            resumePlayback();
        },

        isLoading: () => false,
        getPicture: () => (video.videoWidth > 0 ? {element: video, width: video.videoWidth, height: video.videoHeight} : null),

        dispose() {
            clearInterval(progressTimer);
            // Releases the decoder and the connection now, not at garbage collection.
            video.removeAttribute('src');
            video.load();
        },
    };
}
