import {publishMessages} from '../../platform/database/changeBus.js';
import {createToken, hashToken} from '../../platform/http/tokens.js';
import {registerClone} from '../screens/registrations.js';
import {createSerialTask} from './serialTask.js';

const RETRY_INTERVAL_MS = 1_000;
// PostgreSQL refuses a payload of 8,000 bytes or more, and a marker takes up to 170.
const MARKERS_PER_NOTIFICATION = 40;

/**
 * @typedef {object} StorageMarker A random value that a player wrote to its storage for one connection.
 * @property {string} markerId
 * @property {string} tokenHash
 * @property {number} startedAtMs When the player's page was loaded.
 */

const compareStartTimes = (left, right) => left.startedAtMs - right.startedAtMs || (left.markerId < right.markerId ? -1 : 1);

/**
 * Finds devices that share a token, and gives the one that started later a token of its own.
 *
 * Copied storage has equal contents but no later writes. So each new connection writes a marker, and the token's other connections, in any
 * process, look for it. A tab of the same browser finds it, a dead socket never replies, and only another device reports it missing.
 */
export function createCloneDetector({bus, clock, database, logger, scheduler}, {registry, presence}) {
    const unpublishedMarkers = [];
    // Only a player that has sent a marker knows the other messages.
    const findMarkedConnections = (tokenHash) => registry.findConnections(tokenHash).filter(({marker}) => marker);

    const publishMarkers = createSerialTask(async () => {
        try {
            while (unpublishedMarkers.length > 0) {
                const markers = unpublishedMarkers.slice(0, MARKERS_PER_NOTIFICATION);

                await publishMessages(database, 'storageMarked', [markers]);
                unpublishedMarkers.splice(0, markers.length);
            }
        } catch (error) {
            logger.warn({err: error}, 'Could not publish storage markers');
        }
    });

    function requestMarkerChecks(marker) {
        for (const connection of findMarkedConnections(marker.tokenHash)) {
            if (connection.marker.markerId !== marker.markerId) {
                connection.uncheckedMarkersById ??= new Map();
                connection.uncheckedMarkersById.set(marker.markerId, marker);
                connection.sendMessage({type: 'checkMarker', markerId: marker.markerId});
            }
        }
    }

    async function separateClone(connection) {
        const {screenId, tokenHash} = connection;
        const playerToken = createToken();

        // Both devices can report the same pair.
        connection.marker = null;

        const isRegistered = await database
            .runTransaction((transaction) =>
                registerClone(transaction, {
                    screenId,
                    copiedTokenHash: Buffer.from(tokenHash, 'hex'),
                    tokenHash: hashToken(playerToken),
                    now: clock.now(),
                }),
            )
            .catch((error) => logger.warn({err: error, screenId}, 'Could not register a clone'));

        // Without a new token, the next connection repeats the detection.
        connection.requestReconnect(isRegistered ? playerToken : undefined);
        await presence.flushReports();
        await publishMessages(database, 'cloneSeparated', [{tokenHash}]);
    }

    bus.subscribe('storageMarked', (markers) => markers.forEach(requestMarkerChecks));
    bus.subscribe('cloneDetected', ({tokenHash, markerId}) => {
        const connection = findMarkedConnections(tokenHash).find(({marker}) => marker.markerId === markerId);

        return connection && separateClone(connection);
    });
    // The original's new reports replace those that the clone sent before it was detected.
    bus.subscribe('cloneSeparated', ({tokenHash}) => findMarkedConnections(tokenHash).forEach((other) => other.requestReconnect()));
    // A marker from either device is enough, so these replace the ones that this process has missed.
    bus.subscribe('reconnected', () => registry.connections.forEach(({marker}) => marker && unpublishedMarkers.push(marker)));
    scheduler.addTask('retryStorageMarkers', RETRY_INTERVAL_MS, publishMarkers);

    return {
        reportMarker(connection, {markerId, uptimeMs}) {
            if (connection.screenId && !connection.cloneCode && !connection.marker) {
                connection.marker = {markerId, tokenHash: connection.tokenHash, startedAtMs: clock.now() - uptimeMs};
                unpublishedMarkers.push(connection.marker);
                publishMarkers();
            }
        },

        reportMarkerCheck(connection, {markerId, isFound}) {
            const otherMarker = connection.uncheckedMarkersById?.get(markerId);

            connection.uncheckedMarkersById?.delete(markerId);

            if (otherMarker && connection.marker && !isFound) {
                const [, laterMarker] = [connection.marker, otherMarker].sort(compareStartTimes);

                publishMessages(database, 'cloneDetected', [laterMarker]).catch(() => unpublishedMarkers.push(otherMarker));
            }
        },
    };
}
