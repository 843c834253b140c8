import {HEARTBEAT_INTERVAL_MS, playerMessageSchema} from '@vitrina/contract';
import {hashToken} from '../../platform/http/tokens.js';
import {parseMessage} from '../../platform/http/sockets.js';
import {getBrowserName} from './browserName.js';
import {createCloneDetector} from './cloneDetection.js';
import {trackClonePresence} from './clonePresence.js';
import {createCommandDelivery} from './commandDelivery.js';
import {createConfigDelivery} from './configDelivery.js';
import {createConnectionRegistry} from './connectionRegistry.js';
import {PlayerConnection} from './playerConnection.js';
import {createPresenceTracker} from './presence.js';
import {receivePlays} from './socketPlays.js';

const IDLE_CHECK_INTERVAL_MS = 10_000;
const HELLO_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const convertDevice = ({userAgent, ...device}) => ({...device, browser: getBrowserName(userAgent)});

/** Holds this process's player sockets, and delivers configs and commands to them. */
export function createPlayerHub(context) {
    const {bus, clock, localEvents, scheduler} = context;
    const registry = createConnectionRegistry();
    const presence = createPresenceTracker(context, {registry});
    const commandDelivery = createCommandDelivery(context, {registry});
    const cloneDetector = createCloneDetector(context, {registry, presence});
    const {refreshConnections} = createConfigDelivery(context, {registry, presence});

    /** `ids` are screen ids and token hashes. Without them, every player of `accountId` is refreshed. */
    async function refreshPlayers({ids, accountId}) {
        const connections =
            ids?.flatMap(registry.findConnections) ?? [...registry.connections].filter((other) => other.accountId === accountId);

        if (connections.length > 0) {
            await refreshConnections(connections);
        }
    }

    function handleMessage(connection, message) {
        const {type, playerToken, confirmsCommands = false, acceptsConfigUpdates = false, configDigest = null, device, ...fields} = message;
        const now = clock.now();

        if (type === 'hello' && !connection.tokenHash) {
            connection.tokenHash = hashToken(playerToken).toString('hex');
            connection.confirmsCommands = confirmsCommands;
            connection.acceptsConfigUpdates = acceptsConfigUpdates;
            connection.storedConfigDigest = configDigest;
            registry.indexConnection(connection, connection.tokenHash);
            commandDelivery.reportNewConnection(connection);
            refreshConnections([connection]);
        } else if (type === 'hello' || !connection.tokenHash) {
            return;
        }

        if (type === 'heartbeat') {
            connection.unacknowledgedCount += 1;
            connection.acknowledgeHeartbeats(now);
        } else if (type === 'plays') {
            receivePlays(context, connection, fields);
        } else if (type === 'commandConfirmed') {
            commandDelivery.reportConfirmation(connection, fields.commandId);
        } else if (type === 'storageMarked') {
            cloneDetector.reportMarker(connection, fields);
        } else if (type === 'markerChecked') {
            cloneDetector.reportMarkerCheck(connection, fields);
        } else {
            connection.unreportedFields = {...connection.unreportedFields, ...fields, ...(device && {device: convertDevice(device)})};
        }

        connection.seenAtMs = now.getTime();
        connection.idleCheckCount = 0;
        presence.reportConnection(connection);
    }

    trackClonePresence(context, {registry});
    // A screen whose player has had this process's reply must already be online, and accept commands.
    localEvents.addListener('screensRequested', presence.waitForStatusChanges);
    localEvents.addListener('playersChanged', refreshPlayers);
    bus.subscribe('playersChanged', refreshPlayers);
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

        /** Ignores invalid messages after the hello, so that a newer player can send types that this server does not know. */
        acceptSocket(socket) {
            const connection = new PlayerConnection(socket);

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
    };
}
