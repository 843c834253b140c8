import {BRAND_MARK_PATH} from '@vitrina/contract';
import {loadClock} from './connection/clock.js';
import {postFinalPlayBatch, postPlayBatch, postScreenshot} from './connection/http.js';
import {createSession} from './connection/session.js';
import {enterFullScreenOnGesture, holdWakeLock} from './display/kiosk.js';
import {getResolution, hasVideoPlane} from './display/panel.js';
import {fetchResumable} from './offline/fetchResumable.js';
import {openFileStore} from './offline/fileStore.js';
import {loadMediaLibrary} from './offline/mediaLibrary.js';
import {createOfflineSupport} from './offline/offlineSupport.js';
import {createStorageQuota, estimateStorage} from './offline/storageQuota.js';
import {openStore} from './offline/store.js';
import {createPlayback} from './playback/playback.js';
import {createDeviceReporter} from './reporting/deviceReport.js';
import {loadPlayLog} from './reporting/playLog.js';
import {createPlaySender} from './reporting/playSender.js';
import {createScreenshotReporter} from './reporting/screenshotReporter.js';
import {createStatusReporter} from './reporting/statusReporter.js';
import {createCalibrationView} from './views/calibrationView.js';
import {createIcon, setPageTitle} from './views/elements.js';
import {createIdentifyView} from './views/identifyView.js';
import {hidePairingView, renderCornerCode, showPairingView} from './views/pairingView.js';

async function startPlayer() {
    const stateStore = openStore('state');
    const quota = createStorageQuota(estimateStorage);
    const [clock, library] = await Promise.all([
        loadClock(stateStore),
        loadMediaLibrary({
            fileStore: openFileStore(),
            quota,
            fetchFile: fetchResumable,
            hasVideoPlane: hasVideoPlane(),
            onChange: () => playback.applyFiles(),
        }),
    ]);
    const session = createSession({
        store: stateStore,
        clock,
        getPlayerInfo: () => ({playerVersion: process.env.PLAYER_VERSION, resolution: getResolution()}),
        onPairingChange: showPairingView,
        onRecoveryCodeChange: (pairingCode) => renderCornerCode(pairingCode, 'recoveryTitle'),
        onCloneCodeChange: (pairingCode) => renderCornerCode(pairingCode, 'pairingTitle'),
        onUnpaired: (playerToken) => playLog.drainPlays((batch) => postFinalPlayBatch(playerToken, batch)),
        // A stored config can be older than a setting.
        onConfig: (config) => handleConfig(config && {...process.env.DEFAULT_SETTINGS, ...config, pairedAtMs: session.getPairedAtMs()}),
        onOnlineChange: handleOnlineChange,
        onCommand: (name, command) => commandHandlers[name]?.(command),
        onPlaysAck: (batchId) => playSender.acknowledgeBatch(batchId),
    });
    const playSender = createPlaySender({session, postBatch: postPlayBatch});
    const playLog = await loadPlayLog({
        store: openStore('plays'),
        clock,
        isOnline: session.isOnline,
        sendBatch: playSender.sendBatch,
    });
    const getDeviceReport = createDeviceReporter({clock, quota});
    const statusReporter = createStatusReporter({
        isOnline: session.isOnline,
        getStatus: () => ({
            resolution: getResolution(),
            soundBlocked: playback.isSoundBlocked(),
            offlineCapable: offlineSupport.isCapable() && library.canStoreAll(),
            playback: playback.getReport(),
            device: getDeviceReport(),
        }),
        sendMessage: sendStatus,
    });
    const offlineSupport = createOfflineSupport({onCapabilityChange: statusReporter.reportChange});
    const playback = createPlayback({
        clock,
        playLog,
        library,
        onApplied: handleApplied,
        onStatusChange: statusReporter.reportChange,
    });
    const screenshotReporter = createScreenshotReporter({
        isOnline: session.isOnline,
        getContentKey: () => [session.getPlayerToken(), playback.getContentKey(), isFailing].join(),
        captureScreenshot: playback.captureScreenshot,
        sendScreenshot: (jpegBlob) => postScreenshot(session.getPlayerToken(), jpegBlob),
    });
    const identifyView = createIdentifyView();
    const calibrationView = createCalibrationView({onInsetsChange: playback.setPreviewInsets});
    const commandHandlers = {
        restart: () => playLog.saveProgress().then(() => location.reload()),
        calibrate: calibrationView.showView,
        'stop-calibrate': calibrationView.hideView,
        identify: identifyView.showView,
        'stop-identify': identifyView.hideView,
        screenshot: screenshotReporter.requestFullScreenshot,
    };
    let isFailing = false;

    function handleConfig(config) {
        playback.setConfig(config);
        identifyView.setConfig(config);
        calibrationView.setConfig(config);

        if (config) {
            document.documentElement.lang = config.locale;
            setPageTitle(config.name);
            hidePairingView();
        } else {
            playLog.clearPlays();
        }
    }

    function handleOnlineChange(isOnline) {
        statusReporter.resetStatus();
        playback.setOnline(isOnline);
    }

    function handleApplied(configVersion) {
        session.sendMessage({type: 'configApplied', configVersion});
        screenshotReporter.reportChange();
    }

    function sendStatus(status) {
        session.sendMessage(status);

        if (isFailing !== (status.playback.state === 'failing')) {
            isFailing = !isFailing;
            screenshotReporter.reportChange();
        }
    }

    // Not `click`: any passer-by can tap a touch screen.
    document.addEventListener('keydown', session.revealRecoveryCode);
    window.addEventListener('resize', screenshotReporter.reportChange);
    window.addEventListener('pagehide', playLog.saveProgress);
    await session.startSession();
    // Last, so that the request for a pairing code gets the connection that is already open.
    offlineSupport.registerWorker();
}

document.querySelectorAll('.brand-mark').forEach((element) => element.append(createIcon(BRAND_MARK_PATH)));
holdWakeLock();
enterFullScreenOnGesture();
startPlayer();
