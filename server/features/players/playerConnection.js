import {createHash} from 'node:crypto';
import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {sendText} from '../../platform/http/sockets.js';
import {RESPONSE_TIMEOUT_MS} from '../screens/playerCommands.js';

/** Compares content and not configVersion, which a restored database can use again for another config. */
function createFirstConfigMessage(config, storedConfigDigest) {
    const {serverTime, ...content} = config;
    const digest = createHash('sha1').update(JSON.stringify(content)).digest('base64url');

    return digest === storedConfigDigest ? {type: 'configUnchanged', serverTime} : {...config, digest};
}

/** One player's socket. A class, so that thousands of instances share their methods. */
export class PlayerConnection {
    /** Hexadecimal; null until the hello. */
    tokenHash = null;
    /** Both are null until the token is known to belong to a screen. */
    screenId = null;
    accountId = null;
    /** The pairing code of a clone, whose screenId is that of the screen that it was copied from. */
    cloneCode = null;
    /** The player's own StorageMarker, and a Map of those that it has been asked to look for. */
    marker = null;
    uncheckedMarkersById = null;
    /** True once the token has been found among the unpaired registrations. */
    isRegistered = false;
    /** These three are from the hello. */
    confirmsCommands = false;
    acceptsConfigUpdates = false;
    storedConfigDigest = null;
    isStoringPlays = false;
    /** 0 until the first config. */
    sentConfigVersion = 0;
    /** When the latest message arrived; null when there is none to report. */
    seenAtMs = null;
    /** The `seenAtMs` of the latest report. */
    reportedAtMs = -Infinity;
    /** Values from the player's messages that have not been reported yet. */
    unreportedFields = null;
    unacknowledgedCount = 0;
    idleCheckCount = 0;

    #socket;
    #sentName = null;
    #configByteCount = 0;
    #pingCount = 0;
    #pendingProbes = [];

    constructor(socket) {
        this.#socket = socket;
    }

    /** A large config that is still in transit does not count as a backlog. */
    sendMessage(message) {
        sendText(this.#socket, JSON.stringify(message), {extraBufferedBytes: this.#configByteCount});
    }

    sendConfig(config) {
        const needsDigest = this.sentConfigVersion === 0 && this.storedConfigDigest !== null;
        const message = needsDigest ? createFirstConfigMessage(config, this.storedConfigDigest) : config;

        this.sendConfigText(JSON.stringify(message), config.configVersion);
        this.#sentName = config.name;
    }

    /** A `configUpdate` has no name, so it can only follow a config with the screen's current `name`. */
    canReceiveConfigUpdate(name) {
        return this.acceptsConfigUpdates && name === this.#sentName;
    }

    /** @param {string | Buffer} text The message that brings the player to `configVersion`. */
    sendConfigText(text, configVersion) {
        sendText(this.#socket, text, {extraBufferedBytes: this.#configByteCount});
        this.sentConfigVersion = configVersion;
        this.#configByteCount = Buffer.byteLength(text);
    }

    /** Waits for the token's lookup: a heartbeatAck before the first config signals to the player that it is not paired. */
    acknowledgeHeartbeats(now) {
        while (this.unacknowledgedCount > 0 && (this.isRegistered || this.sentConfigVersion > 0)) {
            this.unacknowledgedCount -= 1;
            this.sendMessage({type: 'heartbeatAck', serverTime: now.toISOString()});
        }
    }

    /**
     * Sends a ping, whose pong proves that every earlier message has arrived. Terminates the socket after RESPONSE_TIMEOUT_MS without one.
     *
     * @returns {Promise<'pong' | 'close' | 'timeout'>}
     */
    probeSocket() {
        return new Promise((resolve) => {
            const timeoutTimer = setTimeout(() => {
                resolve('timeout');
                this.terminate();
            }, RESPONSE_TIMEOUT_MS);

            this.#pingCount += 1;
            this.#pendingProbes.push({pingNumber: this.#pingCount, timeoutTimer, resolve});
            this.#socket.ping(this.#pingCount);
        });
    }

    /** Resolves the probes up to `lastPingNumber`, since a peer may respond only to the latest of several pings. */
    resolveProbes(result, lastPingNumber = Infinity) {
        while (this.#pendingProbes[0]?.pingNumber <= lastPingNumber) {
            const {timeoutTimer, resolve} = this.#pendingProbes.shift();

            clearTimeout(timeoutTimer);
            resolve(result);
        }
    }

    /** Ends the connection and ignores its further messages. The player connects again at once, with `playerToken` if one is given. */
    requestReconnect(playerToken) {
        this.sendMessage({type: 'reconnect', playerToken});
        this.#socket.removeAllListeners('message');
        this.#socket.close();
    }

    /** @param {'unpaired' | 'unknownToken'} type */
    refuseToken(type) {
        this.sendMessage({type});
        this.#socket.close(UNAUTHORIZED_CLOSE_CODE);
    }

    terminate() {
        this.#socket.terminate();
    }
}
