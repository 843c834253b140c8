import {setTimeout as delay} from 'node:timers/promises';
import {isLimitedToGroups} from '@vitrina/contract';
import {sendText} from '../http/sockets.js';

// Above this count the client fetches the list instead, in pages.
export const MAX_RECORDS_PER_EVENT = 500;
// The first change is sent at once; those that follow within this interval are combined.
const FLUSH_INTERVAL_MS = 10;
export const TRY_AGAIN_CLOSE_CODE = 1013;

/**
 * @typedef {object} RecordSource
 * @property {(scope: import('../database/scopedQuery.js').Scope & {userId: string, ids: string[]}) => Promise<object[]>} readRecords An id
 *     without a record is reported as deleted.
 * @property {boolean} [isPerUser] True when the records differ between users with equal groups.
 * @property {boolean} [isShared] True when every user reads every record. Otherwise a user who is limited to groups is not told of a
 *     missing one, which may be hidden.
 */

/**
 * A socket's session. That of a user who is limited to groups also has the Set `screenIds`.
 *
 * @typedef {import('../commands/actors.js').Actor & {expiresAt: Date, screenIds?: Set<string>}} Subscriber
 */

function sendMessage(sockets, message) {
    const text = JSON.stringify(message);

    sockets.forEach((socket) => sendText(socket, text));
}

/**
 * Sends an account's record changes, in order, to its `/events` sockets on this process.
 *
 * @param {(subscriber: Subscriber) => Promise<?Subscriber>} reloadSubscriber Resolves to undefined for a removed user.
 */
export function createAccountChannel(accountId, {recordSources, logger}, reloadSubscriber) {
    const sessionsBySocket = new Map();
    const pendingChangesByKey = new Map();
    const staleSockets = new Set();
    let isFlushing = false;

    const listSockets = (matchesSession) => [...sessionsBySocket].flatMap(([socket, session]) => (matchesSession(session) ? [socket] : []));

    async function sendRecords(sockets, {userId, groupIds, screenIds}, {collection, ids: changedIds}) {
        const {readRecords, isShared} = recordSources.get(collection);
        const ids = screenIds && collection === 'screens' ? changedIds.filter((id) => screenIds.has(id)) : changedIds;

        if (ids.length > MAX_RECORDS_PER_EVENT) {
            sendMessage(sockets, {type: 'invalidated', resource: collection});
        } else if (ids.length > 0) {
            const records = await readRecords({accountId, userId, groupIds, ids});
            const existingIds = new Set(records.map((record) => record.id));

            if (records.length > 0) {
                sendMessage(sockets, {type: 'changed', collection, records});
            }

            if (records.length < ids.length && (isShared || !groupIds)) {
                sendMessage(sockets, {type: 'deleted', collection, ids: ids.filter((id) => !existingIds.has(id))});
            }
        }
    }

    /** Reads the records once for all sockets that get the same ones. */
    async function sendChanges({collection, ids, isForLimitedUsers}) {
        const {isPerUser} = recordSources.get(collection);
        const audiencesByKey = new Map();

        for (const [socket, session] of sessionsBySocket) {
            const key = isPerUser ? session.userId : JSON.stringify(session.groupIds);

            if (!isForLimitedUsers || isLimitedToGroups(session)) {
                audiencesByKey.set(key, {session, sockets: [...(audiencesByKey.get(key)?.sockets ?? []), socket]});
            }
        }

        for (const {session, sockets} of audiencesByKey.values()) {
            await sendRecords(sockets, session, {collection, ids: [...ids]});
        }
    }

    async function applyCurrentAccess(socket) {
        const previousSession = sessionsBySocket.get(socket);
        const session = previousSession && (await reloadSubscriber(previousSession));

        if (session && sessionsBySocket.has(socket)) {
            const hiddenIds = [...(previousSession.screenIds ?? [])].filter((id) => session.screenIds && !session.screenIds.has(id));

            sessionsBySocket.set(socket, session);

            if (hiddenIds.length > 0) {
                sendMessage([socket], {type: 'deleted', collection: 'screens', ids: hiddenIds});
            }

            ['me', ...recordSources.keys()].forEach((resource) => sendMessage([socket], {type: 'invalidated', resource}));
        }
    }

    async function flushChanges() {
        isFlushing = true;

        try {
            // A changed access applies before any record that is still to be read.
            while (staleSockets.size + pendingChangesByKey.size > 0) {
                const [staleSocket] = staleSockets;
                const [key] = pendingChangesByKey.keys();

                if (staleSocket) {
                    staleSockets.delete(staleSocket);
                    await applyCurrentAccess(staleSocket);
                } else {
                    const changes = pendingChangesByKey.get(key);

                    pendingChangesByKey.delete(key);
                    await Promise.all([sendChanges(changes), delay(FLUSH_INTERVAL_MS)]);
                }
            }
        } catch (error) {
            // A client fetches everything again when it reconnects, so it misses nothing.
            logger.warn({err: error}, 'Could not read changed records');
            pendingChangesByKey.clear();
            staleSockets.clear();
            sessionsBySocket.forEach((_, socket) => socket.close(TRY_AGAIN_CLOSE_CODE));
        }

        isFlushing = false;
    }

    function startFlush() {
        if (!isFlushing) {
            flushChanges();
        }
    }

    return {
        sessionsBySocket,

        broadcastMessage(message, {userId, isForLimitedUsers} = {}) {
            const isRecipient = (session) => (!userId || session.userId === userId) && (!isForLimitedUsers || isLimitedToGroups(session));

            sendMessage(listSockets(isRecipient), message);
        },

        enqueueChanges({collection, ids, isForLimitedUsers}) {
            const key = `${collection} ${isForLimitedUsers}`;
            const changes = pendingChangesByKey.get(key) ?? {collection, isForLimitedUsers, ids: new Set()};

            ids.forEach((id) => changes.ids.add(id));
            pendingChangesByKey.set(key, changes);
            startFlush();
        },

        enqueueAccessChange(userIds) {
            listSockets(({userId}) => userIds.includes(userId)).forEach((socket) => staleSockets.add(socket));
            startFlush();
        },
    };
}
