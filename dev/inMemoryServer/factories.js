// Each factory returns a complete record that matches its contract schema. `fields` overrides the defaults.

import {DEFAULT_SCREEN_SETTINGS, getMediaType} from '@vitrina/contract';

let idCount = 0;

/** Returns a new UUID. Later ids sort after earlier ones. */
export function createId() {
    return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export const getCurrentInstant = () => new Date().toISOString();

const buildRecord = (defaults, fields) => ({id: createId(), revision: 1, ...defaults, ...fields});

/** Also holds `password` and `notificationPrefs`, which `GET /me` omits. */
export function buildUser(fields) {
    const defaults = {
        email: 'operator@example.com',
        password: 'correct-password',
        displayName: 'Ana Pop',
        locale: 'en',
        role: 'operator',
        isOwner: (fields?.role ?? 'operator') === 'operator' && !fields?.groupIds,
        groupIds: null,
        isEmailConfirmed: true,
        pendingEmail: null,
        isAlertMailEnabled: false,
        storageQuotaBytes: 1_000_000_000,
        // The server adds the size of its media to this.
        storageUsedBytes: 0,
        notificationPrefs: {offline: true, playerUpdate: true, storageLow: true},
    };

    return buildRecord(defaults, fields);
}

export function buildScreen(fields) {
    const defaults = {
        name: 'Window',
        status: 'online',
        isConnected: (fields?.status ?? 'online') === 'online',
        lastSeenAt: getCurrentInstant(),
        ...DEFAULT_SCREEN_SETTINGS,
        timeZone: 'Europe/Bucharest',
        playlistId: null,
        additionalPlaylistIds: [],
        contentOverride: null,
        groupIds: [],
        groupPlaylistIds: [],
        configVersion: 1,
        appliedConfigVersion: 1,
        configChangedAt: getCurrentInstant(),
        playerVersion: '1.1.0',
        updateAvailable: false,
        resolution: '1920x1080',
        soundBlocked: false,
        offlineCapable: true,
        device: null,
        playback: null,
        cloneCodes: [],
        screenshotUrl: null,
        screenshotThumbnailUrl: null,
        screenshotAt: null,
    };

    return buildRecord(defaults, fields);
}

export function buildGroup(fields) {
    return buildRecord({name: 'Windows'}, fields);
}

export function buildFolder(fields) {
    return buildRecord({name: 'Menus', parentId: null}, fields);
}

const PAGE_URL = 'https://vitrina.test/files/page.jpg';
const MEDIA_DEFAULTS_BY_TYPE = {
    image: {name: 'Poster.jpg', url: 'https://vitrina.test/files/poster.jpg'},
    video: {name: 'Promo.mp4', url: 'https://vitrina.test/files/promo.mp4', durationSec: 30},
    document: {name: 'Menu.pdf', url: PAGE_URL, pageCount: 1, pageUrls: [PAGE_URL]},
    sign: {name: 'Closed', url: 'https://vitrina.test/files/sign.png', sizeBytes: 0, sign: {template: 'notice', headline: 'Closed'}},
    webpage: {name: 'Home page', url: 'https://example.com', sizeBytes: 0, width: null, height: null, displayMode: 'live', zoom: 1},
};

export function buildMedia({type = 'image', ...fields} = {}) {
    const defaults = {
        type,
        folderId: null,
        thumbnailUrl: 'https://vitrina.test/files/thumbnail.jpg',
        sizeBytes: 1_000_000,
        width: 1920,
        height: 1080,
        durationSec: null,
        hideOverlays: false,
        cropAllowed: getMediaType({type}).isCropAllowedByDefault,
        focalPoint: null,
        uploadedAt: getCurrentInstant(),
        status: 'ready',
        updatePending: false,
        failureCode: null,
        ...MEDIA_DEFAULTS_BY_TYPE[type],
    };

    return buildRecord(defaults, fields);
}

export function buildPlaylistItems(items) {
    return items.map((item, position) => ({id: createId(), position, durationSec: 10, ...item}));
}

/** Each of `items` needs only `mediaId`. The server derives `screenIds` from the screens. */
export function buildPlaylist({items = [], ...fields} = {}) {
    const defaults = {
        name: 'Breakfast',
        updatedAt: getCurrentInstant(),
        items: buildPlaylistItems(items),
        schedule: null,
        screenIds: [],
        groupIds: [],
    };

    return buildRecord(defaults, fields);
}

export function buildAlert(fields) {
    const defaults = {
        type: 'screen_offline',
        screenId: null,
        screenName: 'Window',
        offlineSince: null,
        storagePercent: null,
        message: 'Window is offline',
        createdAt: getCurrentInstant(),
        resolvedAt: null,
        read: false,
    };

    return buildRecord(defaults, fields);
}

export function buildPlayRecord({date, screen, media, plays = 1, secondsPlayed = plays * 10}) {
    return {date, screenId: screen.id, screenName: screen.name, mediaId: media.id, mediaName: media.name, plays, secondsPlayed};
}
