import {EVENT_PING_INTERVAL_MS, isLimitedToGroups, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {listScreenIdsInScope} from '../database/scopedQuery.js';
import {reloadUserAccess} from '../database/userAccess.js';
import {sendText} from '../http/sockets.js';
import {createAccountChannel, TRY_AGAIN_CLOSE_CODE} from './accountChannel.js';

/** Tracks this process's authenticated `/events` sockets by account. */
export function createEventHub(context, findSession) {
    const {bus, clock, database, scheduler} = context;
    const channelsByAccountId = new Map();
    let revocationCount = 0;

    async function addScreenIds(session) {
        const screenIds = session && isLimitedToGroups(session) ? new Set(await listScreenIdsInScope(database, session)) : undefined;

        return session && {...session, screenIds};
    }

    const reloadSubscriber = async (session) => addScreenIds(await reloadUserAccess(database, session));

    function closeSockets(closeCode, matchesSession) {
        for (const {sessionsBySocket} of channelsByAccountId.values()) {
            sessionsBySocket.forEach((session, socket) => matchesSession(session) && socket.close(closeCode));
        }
    }

    function subscribeSocket(socket, session) {
        const {accountId} = session;
        const channel = channelsByAccountId.get(accountId) ?? createAccountChannel(accountId, context, reloadSubscriber);

        channelsByAccountId.set(accountId, channel);
        channel.sessionsBySocket.set(socket, session);
        socket.once('close', () => {
            channel.sessionsBySocket.delete(socket);

            if (channel.sessionsBySocket.size === 0) {
                channelsByAccountId.delete(accountId);
            }
        });
        sendText(socket, JSON.stringify({type: 'ready'}));
    }

    /** Repeats the lookup when a revocation or a change of access arrived meanwhile, since that could not yet reach this socket. */
    async function findCurrentSession(accessToken) {
        const initialRevocationCount = revocationCount;
        const session = await addScreenIds(await findSession(accessToken));

        return revocationCount === initialRevocationCount ? session : findCurrentSession(accessToken);
    }

    bus.subscribe('recordsChanged', ({accountId, ...changes}) => channelsByAccountId.get(accountId)?.enqueueChanges(changes));
    bus.subscribe('resourceInvalidated', ({accountId, resource, ...audience}) =>
        channelsByAccountId.get(accountId)?.broadcastMessage({type: 'invalidated', resource}, audience),
    );
    bus.subscribe('accessChanged', ({accountId, ids}) => {
        revocationCount += 1;
        channelsByAccountId.get(accountId)?.enqueueAccessChange(ids);
    });
    bus.subscribe('sessionsRevoked', ({ids}) => {
        revocationCount += 1;
        closeSockets(UNAUTHORIZED_CLOSE_CODE, (session) => ids.includes(session.id));
    });
    bus.subscribe('reconnected', () => closeSockets(TRY_AGAIN_CLOSE_CODE, () => true));

    scheduler.addTask('pingEventSockets', EVENT_PING_INTERVAL_MS, () => {
        closeSockets(UNAUTHORIZED_CLOSE_CODE, (session) => session.expiresAt <= clock.now());
        channelsByAccountId.forEach((channel) => channel.broadcastMessage({type: 'ping'}));
    });

    return {
        async authenticateSocket(socket, accessToken) {
            try {
                const session = await findCurrentSession(accessToken);

                if (!session) {
                    socket.close(UNAUTHORIZED_CLOSE_CODE);
                } else if (socket.readyState === socket.OPEN) {
                    subscribeSocket(socket, session);
                }
            } catch {
                socket.close(TRY_AGAIN_CLOSE_CODE);
            }
        },
    };
}
