import {randomUUID} from 'node:crypto';
import {HEARTBEAT_INTERVAL_MS, playerMessageSchema} from '@vitrina/contract';
import {hashToken} from '../auth/tokens.js';
import {publishIds} from '../../platform/database/changeBus.js';
import {parseMessage} from '../../platform/http/sockets.js';
import {publishScreenConfigs} from '../screens/screenConfigs.js';
import {createCommandDelivery} from './commandDelivery.js';
import {createConfigDelivery} from './configDelivery.js';
import {createConnectionRegistry} from './connectionRegistry.js';
import {loadConfigSerializer} from './playerConfigs.js';
import {PlayerConnection} from './playerConnection.js';
import {createPresenceTracker} from './presence.js';

const IDLE_CHECK_INTERVAL_MS = 10_000;
const HELLO_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Holds this process's player sockets, and delivers configs and commands to them. */
export function createPlayerHub(context) {
    const {bus, clock, database, files, scheduler} = context;
    const registry = createConnectionRegistry();
    const presence = createPresenceTracker(context, {registry});
    const commandDelivery = createCommandDelivery(context, {registry});
    const {sendConfigs, refreshConnections} = createConfigDelivery(context, {registry, presence});
    const findConnections = (keys) => keys.flatMap(registry.findConnections);
    // Marks the notifications whose configs this hub sends straight from the transaction.
    let localOriginId = randomUUID();

    function handleMessage(connection, {type, playerToken, confirmsCommands = false, ...fields}) {
        const now = clock.now();

        if (type === 'hello' && !connection.tokenHash) {
            connection.tokenHash = hashToken(playerToken).toString('hex');
            connection.confirmsCommands = confirmsCommands;
            registry.indexConnection(connection, connection.tokenHash);
            commandDelivery.reportNewConnection(connection);
            refreshConnections([connection]);
        } else if (type === 'hello' || !connection.tokenHash) {
            return;
        }

        if (type === 'heartbeat') {
            connection.unacknowledgedCount += 1;
            connection.acknowledgeHeartbeats(now);
        } else if (type === 'commandConfirmed') {
            commandDelivery.reportConfirmation(connection, fields.commandId);
        } else {
            connection.unreportedFields = {...connection.unreportedFields, ...fields};
        }

        connection.seenAtMs = now.getTime();
        connection.idleCheckCount = 0;
        presence.reportConnection(connection);
    }

    // A message names either screen ids and token hashes, or a whole account.
    bus.subscribe('playersChanged', ({originId, ids, accountId}) => {
        if (originId !== localOriginId) {
            refreshConnections(ids ? findConnections(ids) : [...registry.connections].filter((other) => other.accountId === accountId));
        }
    });
    bus.subscribe('reconnected', () => refreshConnections(registry.connections));

    scheduler.addTask('closeIdlePlayerSockets', IDLE_CHECK_INTERVAL_MS, () => {
        for (const connection of registry.connections) {
            if (connection.idleCheckCount * IDLE_CHECK_INTERVAL_MS >= (connection.tokenHash ? IDLE_TIMEOUT_MS : HELLO_TIMEOUT_MS)) {
                connection.terminate();
            } else if (connection.idleCheckCount * IDLE_CHECK_INTERVAL_MS >= HEARTBEAT_INTERVAL_MS) {
                // A TV that loses power does not close its socket. Only a player whose heartbeat is overdue costs a ping.
                connection.probeSocket();
            }

            connection.idleCheckCount += 1;
        }
    });

    return {
        flushReports: presence.flushReports,
        waitForStatusChanges: presence.waitForStatusChanges,

        /** Ignores invalid messages after the hello, so that a newer player can send types that this server does not know. */
        acceptSocket(socket, tcpSocket) {
            const connection = new PlayerConnection(socket, tcpSocket);

            registry.connections.add(connection);
            socket.on('close', () => {
                registry.removeConnection(connection);
                connection.resolveProbes('close');
                presence.reportDisconnection(connection);
            });
            socket.on('pong', (data) => connection.resolveProbes('pong', Number(data)));
            socket.on('message', (data) => {
                const {data: message, error} = parseMessage(data, playerMessageSchema);

                if (message) {
                    handleMessage(connection, message);
                } else if (!connection.tokenHash) {
                    socket.close(POLICY_VIOLATION_CLOSE_CODE, `hello has an invalid ${error.issues[0].path[0] ?? 'format'}`);
                }
            });
        },

        /** Makes every process look up the players with these screen ids or token hashes again. This one does so before the commit resolves. */
        publishPairingChange(transaction, keys) {
            transaction.afterCommit(() => refreshConnections(findConnections(keys)));

            return publishIds(transaction, 'playersChanged', {ids: keys});
        },

        /**
         * An account transaction whose `operation` resolves to the result of updateScreenConfigs. Publishes those configs, and sends them to
         * this process's players right after the commit.
         */
        async runConfigTransaction(accountId, operation) {
            let screenConfigs;

            try {
                await database.runAccountTransaction(accountId, async (transaction) => {
                    screenConfigs = await operation(transaction);

                    const [localConfigs, otherConfigs] = [[], []];

                    screenConfigs.forEach((config) =>
                        (registry.findConnections(config.id).length > 0 ? localConfigs : otherConfigs).push(config),
                    );

                    const serializeConfigs = await loadConfigSerializer(transaction, files, localConfigs);

                    await publishScreenConfigs(transaction, {accountId, screenConfigs, originId: localOriginId});

                    let configMessages;

                    transaction.duringCommit(() => (configMessages = serializeConfigs(clock.now())));
                    transaction.afterCommit(() => {
                        sendConfigs(configMessages);
                        // These players connected during the transaction.
                        refreshConnections(findConnections(otherConfigs.map(({id}) => id)));
                    });
                });
            } catch (error) {
                // A commit can succeed although its reply was lost. Its notification was ignored, or with a new origin id will not be.
                if (screenConfigs) {
                    localOriginId = randomUUID();
                    refreshConnections(findConnections(screenConfigs.map(({id}) => id)));
                }

                throw error;
            }
        },
    };
}
