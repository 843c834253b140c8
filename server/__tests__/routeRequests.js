// A valid request for every route of the server.

import {randomUUID} from 'node:crypto';
import {DEFAULT_SCREEN_SETTINGS, TUS_HEADERS} from '@vitrina/contract';
import {createTestImage} from '../testing/testMedia.js';

export const JPEG = await createTestImage({format: 'jpeg'});
export const CREATION_HEADERS = {...TUS_HEADERS, 'upload-length': JPEG.length};
const CHUNK_HEADERS = {...TUS_HEADERS, 'upload-offset': 0, 'content-type': 'application/offset+octet-stream'};
export const PAGE_URL = 'https://127.0.0.1/menu';
const UNKNOWN_PLAYER_TOKEN = 'A'.repeat(43);
const PAGE_QUERY = {limit: 5, cursor: ''};
const SCHEDULE = {
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    days: [1],
    startTime: '08:00',
    endTime: '20:00',
    additionalWindows: [{days: [6], startTime: '22:00', endTime: '02:00'}],
};
export const NOTICE = {template: 'notice', headline: 'Closed'};
// The correct password would delete the fixture that later requests need. deletion.test.js sends it.
const REFUSED_DELETION = {body: {password: 'incorrect'}, expectedStatus: 400};
const PAGE_PATHS = ['/', '/signup', '/signup/complete', '/player', '/player/', '/Player', '/Player/', '/PLAYER', '/PLAYER/'];
// Without a token, each shows that the link has expired.
const LINK_PAGE_ROUTES = ['/reset-password', '/confirm-email', '/unsubscribe'].flatMap((path) => [`GET ${path}`, `POST ${path}`]);

/**
 * Returns the requests of each route, grouped by who may send them: anyone, a paired player, any user, or only an operator. A request has
 * `params`, `query`, and one of `body` (JSON), `form` (URL-encoded), `upload` (the fields beside a file) and `jpeg`.
 */
export function createRequestsByAccess({operator, ids, image, plays, invitationToken, resetToken, pairingCode: code}) {
    const {imageId: mediaId, screenId, installationId, alertId, folderId, parentId, webPageId, playlistId, groupId} = ids;
    const {credentials} = operator;
    const {refreshToken} = operator.session;
    const name = 'Menu';
    const screenIds = [screenId];
    const date = plays[0].startedAt.slice(0, 10);
    const uptimeQuery = {from: date, to: date, screenId, groupId};
    const reportQuery = {...uptimeQuery, mediaId};
    const playlist = {
        name,
        items: [{id: randomUUID(), mediaId, durationSec: 5, schedule: SCHEDULE}],
        schedule: SCHEDULE,
        screenIds,
        keepExisting: true,
        replacedPlaylistIds: [randomUUID()],
        groupIds: [groupId],
        clearedPlaylistIds: [randomUUID()],
    };
    const rows = [{label: name, price: '9 lei', isSoldOut: true}];
    const sign = {...NOTICE, body: name, price: '9 lei', rows, soldOutLabel: 'Sold out', photoMediaId: mediaId, palette: 'ink'};
    const contentChanges = [
        {addPlaylistIds: [playlistId], removePlaylistIds: [randomUUID()], contentOverride: {mediaIds: [mediaId], mode: 'append'}},
        {contentOverride: {playlistId, showWhenClosed: true}},
    ];
    const screenChanges = {
        ...DEFAULT_SCREEN_SETTINGS,
        name,
        playlistId,
        rotation: 90,
        resizeMode: 'fill',
        soundEnabled: true,
        timeZone: 'Europe/Bucharest',
        additionalPlaylistIds: [playlistId],
        groupIds: [groupId],
        addGroupIds: [groupId],
        removeGroupIds: [randomUUID()],
        contentOverride: {mediaId, expiresAt: '2999-01-01T00:00:00Z'},
        operatingHours: SCHEDULE,
    };

    return {
        public: {
            ...Object.fromEntries(PAGE_PATHS.map((path) => [`GET ${path}`, {}])),
            'GET /health': {},
            'GET /openapi.json': {},
            'GET /files/:name': {params: {name: image.url.split('/').at(-1)}},
            'GET /player/service-worker.js': {},
            'GET /player/assets/:name': {params: {name: 'missing.js'}, expectedStatus: 404},
            'GET /server-info': {},
            'GET /pages/revealPassword.js': {},
            'GET /pages/fonts/:name': {params: {name: 'Manrope-Bold.ttf'}},
            // Both sockets authenticate by their first message.
            'GET /events': {expectedStatus: 404},
            'GET /player/socket': {expectedStatus: 404},
            'OPTIONS /uploads': {},
            'OPTIONS *': {headers: {origin: 'http://localhost', 'access-control-request-method': 'GET'}},
            'POST /signup': {form: {displayName: name, email: `new-${credentials.email}`, password: credentials.password}},
            'GET /privacy': {},
            'POST /auth/signup': {
                body: {displayName: name, email: `app-${credentials.email}`, password: credentials.password, locale: 'ro'},
            },
            'POST /auth/login': {body: {...credentials, deviceName: name}},
            'POST /auth/request-password-reset': {body: {email: credentials.email}},
            'POST /auth/reset-password': {body: {token: resetToken, newPassword: credentials.password}},
            'GET /reset-password/complete': {},
            'GET /invitation': {expectedStatus: 404},
            'POST /invitation': {form: {}, expectedStatus: 404},
            'GET /invitation/complete': {},
            ...Object.fromEntries(
                ['/delete-user', '/delete-account'].flatMap((path) => [
                    [`GET ${path}`, {}],
                    [`POST ${path}`, {form: {}, expectedStatus: 400}],
                    [`GET ${path}/complete`, {}],
                ]),
            ),
            ...Object.fromEntries(
                LINK_PAGE_ROUTES.map((routeName) => [routeName, {expectedStatus: 404, ...(routeName.startsWith('POST ') && {form: {}})}]),
            ),
            'POST /auth/accept-invitation': {
                body: {
                    token: invitationToken,
                    displayName: name,
                    email: `invited-${credentials.email}`,
                    password: credentials.password,
                    locale: 'ro',
                },
            },
            'POST /auth/refresh': {body: {refreshToken}},
            'GET /auth/deletions/:id': {params: {id: randomUUID()}},
            'POST /auth/logout': {body: {refreshToken}},
            'POST /player/register': {body: {playerVersion: '1.0.0', resolution: '1920x1080', playerToken: UNKNOWN_PLAYER_TOKEN}},
            'POST /player/final-plays': {body: {playerToken: UNKNOWN_PLAYER_TOKEN, batchId: 'last', plays}, expectedStatus: 401},
        },
        player: {
            'POST /player/plays': {body: {batchId: 'second', plays}, ignoresUnknownIds: true},
            'POST /player/screenshot': {jpeg: JPEG, headers: {'content-type': 'image/jpeg'}},
        },
        user: {
            'GET /me': {},
            'PATCH /me': {body: {displayName: name, locale: 'hu', isAlertMailEnabled: true}},
            'POST /me/email': {body: {email: `changed-${credentials.email}`, password: credentials.password}},
            'POST /me/email-confirmation': {},
            'POST /me/delete': REFUSED_DELETION,
            'DELETE /me/pending-email': {},
            'GET /me/sessions': {},
            'DELETE /me/sessions/:id': {params: {id: ids.sessionId}},
            'POST /me/password': {body: {currentPassword: credentials.password, newPassword: credentials.password}},
            'GET /me/notification-prefs': {},
            'PUT /me/notification-prefs': {body: {offline: true, playerUpdate: false, storageLow: true}},
            'PUT /push/devices/:installationId': {
                params: {installationId: randomUUID()},
                body: {platform: 'ios', token: randomUUID(), locale: 'ro'},
            },
            'DELETE /push/devices/:installationId': {params: {installationId}},
            'GET /push/devices/:installationId/notifications': {
                params: {installationId},
                query: {after: randomUUID(), announcedUntil: '2020-03-05T09:30:00.000Z'},
            },
            'GET /dashboard': {},
            'GET /activity': [{query: {...PAGE_QUERY, screenId}}, {query: {userId: randomUUID()}}],
            'GET /activity/users': {},
            'GET /alerts': [{query: PAGE_QUERY}, {query: {groupId}}],
            'PATCH /alerts/:id': {params: {id: alertId}, body: {read: true}},
            'POST /alerts/read-all': {},
            'GET /screens': {query: PAGE_QUERY},
            'GET /screens/:id': {params: {id: screenId}},
            'GET /groups': {query: PAGE_QUERY},
            'GET /folders': {query: PAGE_QUERY},
            'GET /media': [{query: PAGE_QUERY}, {query: {folderId, type: 'image'}}],
            'GET /media/:id': {params: {id: mediaId}},
            'POST /signs/preview': {body: {sign, sizes: [{width: 32, height: 18}]}},
            'GET /playlists': {query: PAGE_QUERY},
            'GET /playlists/:id': {params: {id: playlistId}},
            'GET /reports/plays': [{query: reportQuery}, {query: {from: date, to: date, ...PAGE_QUERY}}],
            'GET /reports/proof.pdf': {query: {...reportQuery, locale: 'hu', encoding: 'base64'}},
            'GET /reports/uptime': [{query: uptimeQuery}, {query: {from: date, to: date}}],
            'GET /reports/uptime.csv': [{query: {...uptimeQuery, locale: 'ro'}}, {query: {from: date, to: date}}],
            'GET /reports/outages.csv': [{query: {...uptimeQuery, locale: 'ro'}}, {query: {from: date, to: date}}],
            'GET /reports/summary': [{query: reportQuery}, {query: {from: date, to: date}}],
            'GET /reports/plays.csv': [{query: {...reportQuery, locale: 'ro', bounded: 'true'}}, {query: {from: date, to: date}}],
        },
        operator: {
            'POST /activity/:id/revert': {params: {id: ids.activityId}, query: {names: true}},
            'PATCH /screens': [
                {body: {screenIds, changes: {...screenChanges, name: undefined}}},
                ...contentChanges.map((changes) => ({body: {screenIds, changes}})),
                {body: {changes: {name}}, expectedStatus: 400},
            ],
            'POST /screens/pair': [
                {body: {...DEFAULT_SCREEN_SETTINGS, code, name, playlistId, groupIds: [groupId], operatingHours: SCHEDULE}},
                // The first request has used up the code.
                {body: {code, screenId}, expectedStatus: 400},
            ],
            'POST /screens/stop-overrides': [screenChanges, ...contentChanges].map(({contentOverride}) => ({
                body: {contentOverrides: [contentOverride]},
            })),
            'POST /screens/restart': {query: {confirm: false}, body: {screenIds}},
            'PATCH /screens/:id': [screenChanges, ...contentChanges].map((body) => ({params: {id: screenId}, body})),
            'DELETE /screens/:id': {params: {id: screenId}},
            'POST /screens/:id/restart': {params: {id: screenId}, query: {confirm: false}},
            'POST /screens/:id/identify': {params: {id: screenId}, query: {confirm: false}},
            'POST /screens/:id/stop-identify': {params: {id: screenId}, query: {confirm: false}},
            'POST /screens/:id/calibrate': {
                params: {id: screenId},
                query: {confirm: false},
                body: {insets: {top: 0.1, right: 0, bottom: 0, left: 0}},
            },
            'POST /screens/:id/stop-calibrate': {params: {id: screenId}, query: {confirm: false}},
            'POST /screens/:id/screenshot': {params: {id: screenId}, query: {confirm: false}},
            'POST /groups': {body: {name, screenIds}},
            'PATCH /groups/:id': {params: {id: groupId}, body: {name}},
            'DELETE /groups/:id': {params: {id: groupId}},
            'POST /folders': {body: {name, parentId}},
            'PATCH /folders/:id': {params: {id: folderId}, body: {name, parentId}},
            'DELETE /folders/:id': {params: {id: folderId}},
            'POST /media': [
                {body: {type: 'webpage', url: PAGE_URL, name, folderId, hideOverlays: true, zoom: 1.5}},
                {body: {type: 'sign', name, folderId, sign}},
                {upload: {name, folderId}},
            ],
            'DELETE /media/uploads/:idempotencyKey': {params: {idempotencyKey: randomUUID()}, expectedStatus: 404},
            'POST /media/move': {body: {mediaIds: [mediaId, webPageId], folderId}},
            'POST /media/delete': {
                body: {mediaIds: [webPageId], confirmedPlaylistIds: [playlistId], confirmedSignIds: [ids.signId]},
                ignoresUnknownIds: true,
            },
            'PATCH /media/:id': [
                {params: {id: webPageId}, body: {url: PAGE_URL, name, folderId, hideOverlays: true, zoom: 1.5, failureCode: null}},
                {params: {id: mediaId}, body: {cropAllowed: false, focalPoint: {x: 0.25, y: 0.75}}},
                {params: {id: ids.signId}, body: {sign}},
                {params: {id: ids.signId}, body: {baseSign: {...sign, photoMediaId: randomUUID()}}},
            ],
            'PUT /media/:id/file': {params: {id: mediaId}, query: {baseRevision: '1000000'}, upload: {}},
            'POST /media/:id/rotate': {params: {id: mediaId}, body: {degrees: 90}},
            'PATCH /media/:id/edits': [
                {params: {id: mediaId}, body: {crop: {x: 0.25, y: 0, width: 0.5, height: 1}, isMuted: false, baseRevision: 1_000_000}},
                {params: {id: mediaId}, body: {trim: {startSec: 1, endSec: 3}}, expectedStatus: 400},
            ],
            'POST /media/:id/frame-strip': {params: {id: mediaId}},
            'POST /media/:id/retry': {params: {id: webPageId}},
            'DELETE /media/:id': {params: {id: mediaId}, query: {force: true}},
            'POST /uploads': {headers: CREATION_HEADERS},
            'HEAD /uploads/:id': {params: {id: ids.uploadId}, headers: TUS_HEADERS},
            'PATCH /uploads/:id': {params: {id: ids.uploadId}, headers: CHUNK_HEADERS},
            'DELETE /uploads/:id': {params: {id: ids.uploadId}, headers: TUS_HEADERS},
            'POST /playlists': {body: playlist},
            'PATCH /playlists/:id': [
                {params: {id: playlistId}, body: playlist},
                {params: {id: playlistId}, body: {updatedAt: '2020-01-01T00:00:00Z'}, expectedStatus: 409},
            ],
            'DELETE /playlists/:id': {params: {id: playlistId}},
            'GET /users': {query: PAGE_QUERY},
            'PATCH /users/:id': {params: {id: ids.userId}, body: {role: 'editor', isOwner: false, groupIds: [groupId]}},
            'DELETE /users/:id': {params: {id: ids.userId}},
            'POST /users/:id/password-reset-link': {params: {id: ids.userId}},
            'POST /account/delete': REFUSED_DELETION,
            'GET /invitations': {},
            'POST /invitations': {body: {role: 'editor', groupIds: [groupId], label: name}},
            'DELETE /invitations/:id': {params: {id: ids.invitationId}},
        },
    };
}
