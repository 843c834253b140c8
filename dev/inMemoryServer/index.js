import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {createDatabase} from './database.js';
import {createEventHub} from './eventHub.js';
import {createRouter} from './router.js';
import {issueTokens} from './routes/auth.js';
import {createTransport} from './transport.js';

export {
    buildAlert,
    buildFolder,
    buildGroup,
    buildMedia,
    buildPlaylist,
    buildPlayRecord,
    buildScreen,
    buildUser,
    createId,
} from './factories.js';

/**
 * A stand-in for the operator API with one account, for tests. It has no timers and runs no player or media job: a test makes those
 * changes with `insertRecord`, `updateRecord` and `deleteRecord`, which also send the events.
 *
 * @param {object} [data] Arrays of records from the factories: `users`, `screens`, `playlists`, `groups`, `folders`, `media`, `alerts` and `plays`;
 *     `outages`; and the dashboard's `playsPerHour`.
 */
export function createInMemoryServer({playsPerHour = Array(24).fill(0), ...data} = {}) {
    const sessions = new Set();
    const pairingCodes = new Map();
    const notifications = [];
    const mails = [];
    const serverInfo = {
        product: 'vitrina',
        version: '1.1.0',
        isSignupEnabled: true,
        isMailEnabled: false,
        supportUrl: null,
        privacyUrl: 'https://vitrina.test/privacy',
    };
    const findSession = (accessToken) => [...sessions].find((session) => session.accessToken === accessToken);
    let isReachable = true;

    const eventHub = createEventHub({findSession, isReachable: () => isReachable});
    const database = createDatabase(data, eventHub.publishEvent);
    const handleRequest = createRouter({database, sessions, findSession, pairingCodes, notifications, playsPerHour, serverInfo, mails});

    return {
        ...database,
        ...eventHub,
        ...createTransport({handleRequest, isReachable: () => isReachable}),
        /** Each has `user`, its tokens and, once registered, `pushDevice`. */
        sessions,
        /** What `GET /server-info` returns. A test may change it. */
        serverInfo,
        /** The `{type, to}` of each mail that was sent. */
        mails,
        /** What Android's poll returns. */
        notifications,
        addPairingCode(code, {isExpired = false} = {}) {
            pairingCodes.set(code, {isExpired});
        },
        /** Returns the response of a sign-in by `user`, without a request. */
        createSession(user = database.users[0]) {
            const session = {user};

            sessions.add(session);

            return issueTokens(session);
        },
        expireAccessTokens() {
            sessions.forEach((session) => (session.accessToken = null));
        },
        revokeSessions() {
            sessions.clear();
            eventHub.closeSockets(UNAUTHORIZED_CLOSE_CODE);
        },
        setReachable(value) {
            isReachable = value;

            if (!isReachable) {
                eventHub.closeSockets();
            }
        },
    };
}
