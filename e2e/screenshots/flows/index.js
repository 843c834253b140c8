import {captureDashboard, captureSettings, captureSignIn, captureSignUp} from './accountFlows.js';
import {captureActivity} from './activityFlows.js';
import {captureProfile, captureRecovery} from './mailFlows.js';
import {captureDeletedRecords, capturePlaylistConflict} from './concurrentEditFlows.js';
import {captureDisplaySettings} from './displayFlows.js';
import {captureConversion} from './conversionFlows.js';
import {captureMediaEditors} from './mediaEditFlows.js';
import {captureGroups} from './groupFlows.js';
import {captureDocuments} from './documentFlows.js';
import {captureMedia, captureMediaWarnings, captureReplacement, captureUploads, captureWebPages} from './mediaFlows.js';
import {captureDeletion, captureLimitedUsers, capturePeople, captureViewer} from './peopleFlows.js';
import {capturePlayback, capturePlayerSetup} from './playerFlows.js';
import {captureAssignment, capturePlaylists, captureReports, captureUptime} from './playlistFlows.js';
import {captureScheduledPlaylists} from './scheduledPlaylistFlows.js';
import {capturePairing, captureScreenDetail, captureScreenProblems, captureScreens} from './screenFlows.js';
import {captureSignPlayback, captureSigns} from './signFlows.js';
import {captureEmptyStates, captureErrorStates, captureLoadingStates, captureOfflineStates} from './stateFlows.js';
import {captureClosedHours, captureItemDates} from './timedContentFlows.js';

/** A flow leaves the seed unchanged, so that every variant shows the same data. One that writes creates an account of its own. */
export const FLOWS = {
    'sign-in': captureSignIn,
    'sign-up': captureSignUp,
    recovery: captureRecovery,
    profile: captureProfile,
    dashboard: captureDashboard,
    settings: captureSettings,
    people: capturePeople,
    viewer: captureViewer,
    limited: captureLimitedUsers,
    deletion: captureDeletion,
    screens: captureScreens,
    screen: captureScreenDetail,
    'screen-problems': captureScreenProblems,
    scheduled: captureScheduledPlaylists,
    display: captureDisplaySettings,
    closed: captureClosedHours,
    groups: captureGroups,
    pairing: capturePairing,
    playback: capturePlayback,
    'player-setup': capturePlayerSetup,
    media: captureMedia,
    editors: captureMediaEditors,
    uploads: captureUploads,
    conversion: captureConversion,
    replacement: captureReplacement,
    'media-warnings': captureMediaWarnings,
    'web-pages': captureWebPages,
    signs: captureSigns,
    'sign-playback': captureSignPlayback,
    documents: captureDocuments,
    playlists: capturePlaylists,
    'item-dates': captureItemDates,
    assignment: captureAssignment,
    conflict: capturePlaylistConflict,
    deleted: captureDeletedRecords,
    reports: captureReports,
    uptime: captureUptime,
    activity: captureActivity,
    empty: captureEmptyStates,
    loading: captureLoadingStates,
    error: captureErrorStates,
    offline: captureOfflineStates,
};
