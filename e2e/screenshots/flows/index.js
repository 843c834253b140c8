import {captureDashboard, captureSettings, captureSignIn} from './accountFlows.js';
import {captureMedia, captureUploads, captureWebPages} from './mediaFlows.js';
import {capturePlaylists, captureReports} from './playlistFlows.js';
import {capturePairing, captureScreenDetail, captureScreens} from './screenFlows.js';
import {captureEmptyStates, captureErrorStates, captureLoadingStates, captureOfflineStates} from './stateFlows.js';

/** A flow leaves the seed unchanged, so that every variant shows the same data. One that writes creates an account of its own. */
export const FLOWS = {
    'sign-in': captureSignIn,
    dashboard: captureDashboard,
    settings: captureSettings,
    screens: captureScreens,
    screen: captureScreenDetail,
    pairing: capturePairing,
    media: captureMedia,
    uploads: captureUploads,
    'web-pages': captureWebPages,
    playlists: capturePlaylists,
    reports: captureReports,
    empty: captureEmptyStates,
    loading: captureLoadingStates,
    error: captureErrorStates,
    offline: captureOfflineStates,
};
