import {parseResolution} from '@vitrina/contract';
import {getDisplayRect, layOutDisplayArea} from '../display/displayArea.js';
import {addGestureListener} from '../display/kiosk.js';
import {getResolution, waitForPaint} from '../display/panel.js';
import {captureScreenshot} from '../display/screenshot.js';
import {createLayerStack} from '../display/layerStack.js';
import {hideIdleView, showIdleView} from '../views/idleView.js';
import {CLOSED_CONTENT, IDLE_CONTENT, listConfigItems, listDueItems, selectContent} from './content.js';
import {expandDocuments} from './documentPages.js';
import {createPlaybackReport} from './playbackReport.js';
import {createSequencer} from './sequencer.js';
import {disableEndedItems, listContentPaths, resolvePlayableContent} from './takeover.js';

// Polling, unlike one long timer, stays correct when the clock is corrected or the TV resumes from standby.
const SCHEDULE_POLL_INTERVAL_MS = 1_000;

/** Distinguishes the loops of one config. An item's schedule, or the expiry of an override, can change only the items. */
function getLoopKey({id, items}) {
    return [id, ...items.map(({isOutOfSchedule, expiresAt}) => [Boolean(isOutOfSchedule), expiresAt])].join();
}

/**
 * Shows what a config asks for at each moment.
 *
 * @param {object} options
 * @param {Awaited<ReturnType<import('../offline/mediaLibrary.js').loadMediaLibrary>>} options.library
 * @param {(configVersion: number) => void} options.onApplied Called when a config, or a scheduled change of content, is on the panel.
 * @param {() => void} options.onStatusChange Called when the panel's size, or the result of isSoundBlocked or getReport, may have changed.
 */
export function createPlayback({clock, playLog, library, onApplied, onStatusChange}) {
    const unreachableUrls = new Set();
    const layerStack = createLayerStack({
        createFileUrl: library.createFileUrl,
        onFileError: library.reportDecodeError,
        onPageResult: handlePageResult,
        onSoundBlocked: () => setAutoplayBlocked(true),
    });
    const sequencer = createSequencer({createLayer: layerStack.createLayer, getTime: clock.getTime, playLog, onChange: handleLayerChange});
    let config = null;
    // Unsaved insets that replace those of `config` during a calibration.
    let previewInsets = null;
    let dueContent = IDLE_CONTENT;
    // What the sequencer has. It lags dueContent while isTakeoverPending.
    let playingContent = IDLE_CONTENT;
    let isTakeoverPending = false;
    let isOnline = false;
    let isAutoplayBlocked = false;
    let isApplying = false;

    function getSettings() {
        const {rotation = 0, resizeMode, background, transition, insets, soundEnabled} = config ?? {};
        const isMuted = !soundEnabled || isAutoplayBlocked;

        return {panelSize: getDisplayRect(previewInsets ?? insets), rotation, resizeMode, background, transition, isMuted, isOnline};
    }

    function applySettings() {
        const settings = getSettings();

        layOutDisplayArea(settings.panelSize, settings.rotation);
        layerStack.setSettings(settings);
        onStatusChange();
    }

    function setAutoplayBlocked(isBlocked) {
        isAutoplayBlocked = isBlocked;
        applySettings();
    }

    function handlePageResult(url, isReachable) {
        unreachableUrls[isReachable ? 'delete' : 'add'](url);
        onStatusChange();
    }

    function selectDueContent() {
        return config ? selectContent(config, clock.getTime()) : IDLE_CONTENT;
    }

    function applyFiles() {
        const remainingContent = config ? disableEndedItems(playingContent, dueContent, clock.getTime(), config) : IDLE_CONTENT;
        const nextContent = resolvePlayableContent(dueContent, remainingContent, library);
        const content = nextContent ?? remainingContent;

        if ((nextContent && isTakeoverPending) || String(listContentPaths(content)) !== String(listContentPaths(playingContent))) {
            playingContent = content;
            isTakeoverPending = !nextContent;
            sequencer.setContent({...content, isSynchronized: Boolean(config?.syncEnabled)});
            library.pinPaths(listContentPaths(content));
        }

        handleLayerChange();
    }

    function requestFiles() {
        library.setItems(listDueItems(dueContent), config ? listConfigItems(config) : [], {
            ...config,
            panelSize: parseResolution(getResolution()),
        });
        applyFiles();
    }

    function applyContent() {
        isApplying = config !== null;
        isTakeoverPending = true;
        dueContent = selectDueContent();
        requestFiles();
    }

    function renderIdleView() {
        if (config && dueContent !== CLOSED_CONTENT && !layerStack.getCurrentLayer()) {
            showIdleView(config, clock.getTime());
        } else {
            hideIdleView();
        }
    }

    /** False while the layer waits for another file of its media, unless that download has failed. */
    function isLayerUpToDate(layer) {
        const {file = layer.item.file, isPending} = library.getState(layer.item.mediaId, layer.item.page);

        return !layer.isLoading() && !isPending && file.path === layer.item.file.path;
    }

    function handleLayerChange() {
        const layer = layerStack.getCurrentLayer();

        renderIdleView();
        onStatusChange();

        if (isApplying && !isTakeoverPending && sequencer.isContentVisible() && (!layer || isLayerUpToDate(layer))) {
            const {configVersion} = config;

            isApplying = false;
            waitForPaint().then(() => onApplied(configVersion));
        }
    }

    function pollSchedule() {
        if (getLoopKey(selectDueContent()) !== getLoopKey(dueContent)) {
            applyContent();
        } else if (isTakeoverPending) {
            applyFiles();
        } else {
            handleLayerChange();
        }
    }

    function handleResize() {
        applySettings();

        if (config) {
            requestFiles();
        }
    }

    setInterval(pollSchedule, SCHEDULE_POLL_INTERVAL_MS);
    window.addEventListener('resize', handleResize);
    addGestureListener(() => setAutoplayBlocked(false));

    return {
        /** To be called when a MediaState of `library` has changed. */
        applyFiles,
        isSoundBlocked: () => Boolean(config?.soundEnabled) && isAutoplayBlocked,
        captureScreenshot: (format) => captureScreenshot(layerStack.getCurrentLayer(), getSettings(), format),
        /** Changes with what the panel shows, but not from one item of a loop to the next. */
        getContentKey: () => [config?.configVersion, getLoopKey(dueContent), isApplying, getResolution()].join(),

        getReport: () =>
            createPlaybackReport({
                dueItems: listDueItems(dueContent),
                isClosed: dueContent === CLOSED_CONTENT,
                mediaStates: library.listStates(),
                playFailureReasons: sequencer.getFailureReasons(),
                unreachableUrls,
                isStorageFull: library.isStorageFull(),
            }),

        /** A null `nextConfig` stops playback and erases the stored media. */
        setConfig(nextConfig) {
            config = nextConfig && expandDocuments(nextConfig);
            applySettings();
            applyContent();
        },

        setPreviewInsets(insets) {
            previewInsets = insets;
            applySettings();
        },

        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            applySettings();
        },
    };
}
