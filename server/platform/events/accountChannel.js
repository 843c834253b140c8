import {setTimeout as delay} from 'node:timers/promises';
import {sendText} from '../http/sockets.js';

// Above this count the client fetches the list instead, in pages.
export const MAX_RECORDS_PER_EVENT = 500;
// The first change is sent at once; those that follow within this interval are combined.
const FLUSH_INTERVAL_MS = 10;
export const TRY_AGAIN_CLOSE_CODE = 1013;

/**
 * @typedef {object} RecordSource
 * @property {(scope: {accountId: string, userId?: string, ids: string[]}) => Promise<object[]>} readRecords An id without a record is reported
 *     as deleted.
 * @property {boolean} [isPerUser] True when the records differ between the users of an account; `userId` is set only then.
 */

/** Sends an account's record changes, in order, to its `/events` sockets on this process. */
export function createAccountChannel(accountId, {recordSources, logger}) {
    const sessionsBySocket = new Map();
    const pendingIdsByCollection = new Map();
    let isFlushing = false;

    function broadcastMessage(message, userId) {
        const text = JSON.stringify(message);

        for (const [socket, session] of sessionsBySocket) {
            if (!userId || session.userId === userId) {
                sendText(socket, text);
            }
        }
    }

    async function sendRecords(collection, ids) {
        if (ids.length > MAX_RECORDS_PER_EVENT) {
            broadcastMessage({type: 'invalidated', resource: collection});
            return;
        }

        const {readRecords, isPerUser} = recordSources.get(collection);
        const userIds = isPerUser ? new Set([...sessionsBySocket.values()].map((session) => session.userId)) : [undefined];

        for (const userId of userIds) {
            const records = await readRecords({accountId, userId, ids});
            const existingIds = new Set(records.map((record) => record.id));

            if (records.length > 0) {
                broadcastMessage({type: 'changed', collection, records}, userId);
            }

            if (records.length < ids.length) {
                broadcastMessage({type: 'deleted', collection, ids: ids.filter((id) => !existingIds.has(id))}, userId);
            }
        }
    }

    async function flushChanges() {
        isFlushing = true;

        try {
            // A Map iterator also visits the entries that are added while it runs.
            for (const [collection, ids] of pendingIdsByCollection) {
                pendingIdsByCollection.delete(collection);
                await Promise.all([sendRecords(collection, [...ids]), delay(FLUSH_INTERVAL_MS)]);
            }
        } catch (error) {
            // A client fetches everything again when it reconnects, so it misses nothing.
            logger.warn({err: error}, 'Could not read changed records');
            pendingIdsByCollection.clear();
            sessionsBySocket.forEach((_, socket) => socket.close(TRY_AGAIN_CLOSE_CODE));
        }

        isFlushing = false;
    }

    return {
        sessionsBySocket,
        broadcastMessage,

        enqueueChanges(collection, ids) {
            const pendingIds = pendingIdsByCollection.get(collection) ?? new Set();

            ids.forEach((id) => pendingIds.add(id));
            pendingIdsByCollection.set(collection, pendingIds);

            if (!isFlushing) {
                flushChanges();
            }
        },
    };
}
