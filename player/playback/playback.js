import {addGestureListener} from '../display/kiosk.js';
import {getPanelSize, waitForPaint} from '../display/panel.js';
import {captureScreenshot} from '../display/screenshot.js';
import {createStage} from '../display/stage.js';
import {hideIdleView, showIdleView} from '../views/idleView.js';
import {IDLE_CONTENT, selectContent} from './content.js';
import {createSequencer} from './sequencer.js';

// Polling, unlike one long timer, stays correct when the clock is corrected or the TV resumes from standby.
const SCHEDULE_POLL_INTERVAL_MS = 1_000;

/**
 * Shows what a config asks for at each moment.
 *
 * @param {object} options
 * @param {(configVersion: number) => void} options.onApplied Called when a config, or a scheduled change of content, is on the panel.
 * @param {() => void} options.onSettingsChange Called when the panel's size or the result of isSoundBlocked may have changed.
 * @param {(path: string) => void} options.onFileError Called when a file fails to load or decode.
 */
export function createPlayback({clock, playLog, onApplied, onSettingsChange, onFileError}) {
    const stage = createStage({onFileError, onSoundBlocked: () => setAutoplayBlocked(true)});
    const sequencer = createSequencer({createLayer: stage.createLayer, playLog, onChange: handleStageChange});
    let config = null;
    let content = IDLE_CONTENT;
    let isOnline = false;
    let isAutoplayBlocked = false;
    let isApplying = false;

    function getSettings() {
        const {rotation = 0, resizeMode, soundEnabled} = config ?? {};

        return {panelSize: getPanelSize(), rotation, resizeMode, isMuted: !soundEnabled || isAutoplayBlocked, isOnline};
    }

    function applySettings() {
        stage.setSettings(getSettings());
        onSettingsChange();
    }

    function setAutoplayBlocked(isBlocked) {
        isAutoplayBlocked = isBlocked;
        applySettings();
    }

    function selectCurrentContent() {
        return config ? selectContent(config, clock.getTime()) : IDLE_CONTENT;
    }

    function applyContent() {
        isApplying = config !== null;
        content = selectCurrentContent();
        sequencer.setContent(content);
    }

    function renderIdleView() {
        if (config && !stage.getCurrentLayer()) {
            showIdleView(config, clock.getTime());
        } else {
            hideIdleView();
        }
    }

    function handleStageChange() {
        renderIdleView();

        if (isApplying && sequencer.isContentVisible() && !stage.getCurrentLayer()?.isLoading()) {
            const {configVersion} = config;

            isApplying = false;
            waitForPaint().then(() => onApplied(configVersion));
        }
    }

    function pollSchedule() {
        const {id, items} = selectCurrentContent();

        // The expiry of an appended override changes only the items.
        if (id !== content.id || items.length !== content.items.length) {
            applyContent();
        }

        renderIdleView();
    }

    setInterval(pollSchedule, SCHEDULE_POLL_INTERVAL_MS);
    window.addEventListener('resize', applySettings);
    addGestureListener(() => setAutoplayBlocked(false));

    return {
        isSoundBlocked: () => Boolean(config?.soundEnabled) && isAutoplayBlocked,
        captureScreenshot: () => captureScreenshot(stage.getCurrentLayer(), getSettings()),

        /** A null `nextConfig` stops playback. */
        setConfig(nextConfig) {
            config = nextConfig;
            applySettings();
            applyContent();
        },

        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            applySettings();
        },
    };
}
