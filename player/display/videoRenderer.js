import {createElement} from '../views/elements.js';
import {attachSource} from './fileSource.js';
import {layOutPicture} from './layout.js';
import {hasVideoPlane, waitForPaint} from './panel.js';
import {startStallMonitor} from './stallMonitor.js';
import {startVideoSync} from './videoSync.js';

const RESUME_INTERVAL_MS = 1_000;

function copyPicture(picture) {
    const canvas = createElement('canvas', {width: picture.width, height: picture.height});

    canvas.getContext('2d').drawImage(picture.element, 0, 0);

    return {...picture, element: canvas};
}

/**
 * Plays a video. When its file changes to another rendition, it continues from the same position.
 *
 * @type {import('./renderers.js').RendererFactory}
 */
export function createVideoRenderer(container, context) {
    const {createFileUrl, getSyncPositionSec, onLoad, onEnded, onError, onStallChange, onFileError, onSoundBlocked} = context;
    const video = createElement('video', {
        preload: 'auto',
        playsInline: true,
        disableRemotePlayback: true,
        onloadedmetadata: handleMetadata,
        onloadeddata: () => !isStarted() && finishLoadingAfterPaint(),
        onended: onEnded,
        onerror: handleError,
    });
    const resumeTimer = setInterval(handleResumeTimer, RESUME_INTERVAL_MS);
    const videoSync = startVideoSync(video, getSyncPositionSec);
    let file = null;
    let settings;
    let detachSource;
    let stopStallMonitor = null;
    let startPositionSec = 0;
    let isLoading = true;
    // The last frame of the previous rendition, which is shown while the next one loads.
    let frozenPicture = null;

    function isStarted() {
        return stopStallMonitor !== null;
    }

    function getVideoPicture() {
        return video.videoWidth > 0 ? {element: video, width: video.videoWidth, height: video.videoHeight, rotation: file.rotation} : null;
    }

    function seekToStart() {
        const positionSec = videoSync.getStartPositionSec(startPositionSec);

        if (video.readyState >= video.HAVE_METADATA && video.currentTime !== positionSec) {
            video.currentTime = positionSec;
        }
    }

    function handleMetadata() {
        seekToStart();
        layOutPicture(getVideoPicture(), settings);
        resumeIfPaused();
    }

    function finishLoading() {
        if (isLoading) {
            isLoading = false;
            frozenPicture?.element.remove();
            frozenPicture = null;
            onLoad();
        }
    }

    // The compositor asks for the first frame when it has drawn the element, and has it one paint later.
    async function finishLoadingAfterPaint() {
        const loadedFile = file;

        await waitForPaint().then(waitForPaint);

        if (file === loadedFile) {
            finishLoading();
        }
    }

    function handleError() {
        // A busy hardware decoder also fails an intact file, which could not be downloaded again while offline.
        if (settings.isOnline && video.src) {
            onFileError(file.path);
        }

        onError('decode_failed');
    }

    // Other rejections need no handling: a decoding error fires `error`, and resumeTimer resumes an interrupted video.
    function resumePlayback() {
        if (video.src) {
            video.play().catch((error) => error.name === 'NotAllowedError' && !video.muted && onSoundBlocked());
        }
    }

    function resumeIfPaused() {
        if (isStarted() && video.paused && !video.ended) {
            resumePlayback();
        }
    }

    // Chromium defers loading in a background tab, which is no fault of the item.
    function handleResumeTimer() {
        (document.hidden ? finishLoading : resumeIfPaused)();
    }

    /** Releases the decoder now, not at garbage collection. */
    function unloadFile() {
        detachSource?.();
        video.removeAttribute('src');
        video.load();
    }

    function loadFile(nextFile) {
        if (getVideoPicture()) {
            startPositionSec = video.currentTime;

            if (!frozenPicture && !hasVideoPlane()) {
                frozenPicture = copyPicture(getVideoPicture());
                container.append(frozenPicture.element);
            }
        }

        if (file) {
            unloadFile();
        }

        const urlPromise = createFileUrl(nextFile.path);

        file = nextFile;
        isLoading = true;
        detachSource = attachSource(video, urlPromise);
        urlPromise.then(resumeIfPaused);
    }

    video.addEventListener('playing', () => isLoading && finishLoadingAfterPaint());
    video.addEventListener('seeked', resumeIfPaused);
    container.append(video);

    return {
        updateItem(item, nextSettings) {
            settings = nextSettings;

            if (item.file.path !== file?.path) {
                loadFile(item.file);
            }

            [getVideoPicture(), frozenPicture].forEach((picture) => layOutPicture(picture, settings));
            // Unmuting without permission pauses the video; resuming it then reports the block.
            video.muted = settings.isMuted;
            resumeIfPaused();
        },

        playItem() {
            startPositionSec = 0;
            seekToStart();
            stopStallMonitor ??= startStallMonitor(video, {onStallChange, onTimeout: () => onError('stalled')});
            resumePlayback();
        },

        muteSound: () => (video.muted = true),
        isLoading: () => isLoading,
        getPicture: () => frozenPicture ?? (isLoading ? null : getVideoPicture()),

        dispose() {
            isLoading = false;
            clearInterval(resumeTimer);
            videoSync.stopSync();
            stopStallMonitor?.();
            video.remove();
            unloadFile();
        },
    };
}
