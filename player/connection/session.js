import {computeBackoffMs, PLAYER_COMMAND_NAMES} from '@vitrina/contract';
import {postRegistration} from './http.js';
import {omitUnknownItems} from './omitUnknownItems.js';
import {createRecoveryCode} from './recoveryCode.js';
import {openPlayerSocket} from './socket.js';
import {createStorageMarkers} from './storageMarkers.js';

const STORE_KEY = 'session';
// Time for the config of a last-moment pairing to reach the player, also from another server process.
const EXPIRY_GRACE_MS = 3_000;
// The server looks a token up once per connection, and a new connection may reach a server that knows it.
const TOKEN_RETRY_INTERVAL_MS = 15_000;

/** Returns the config that follows the previous one of the connection. */
function applyConfigUpdate({name, cloneCode, configVersion}, {versionStep, ...update}) {
    return {...update, type: 'config', name, cloneCode, configVersion: configVersion + versionStep};
}

/**
 * Owns the player's identity: it registers, renews an expired pairing code, stores each config and starts again when unpaired. Only
 * the message `unpaired` erases a config: under an unknown token the player keeps both, so that a restored database recognizes it.
 *
 * A clone, whose config has a `cloneCode`, plays another device's screen. It runs no command, and `isOnline` is false so that it reports nothing.
 *
 * @param {object} options
 * @param {() => {playerVersion: string, resolution: string}} options.getPlayerInfo
 * @param {(state: {pairingCode: ?string, isUnreachable: boolean}) => void} options.onPairingChange Called only while unpaired.
 * @param {(pairingCode: ?string) => void} options.onRecoveryCodeChange The code to show over the content while the token is unknown.
 * @param {(pairingCode: ?string) => void} options.onCloneCodeChange The code to show over the content of a connected clone.
 * @param {(playerToken: string) => void} options.onUnpaired Gets the revoked token, before `onConfig` gets null.
 * @param {(config: ?object) => void} options.onConfig Gets the stored config, each new one, and null when the player is not paired.
 * @param {(isOnline: boolean) => void} options.onOnlineChange The player is online from the first config of a connection to its end.
 * @param {(name: string, command: object) => void} options.onCommand One outside PLAYER_COMMAND_NAMES is neither run nor confirmed.
 * @param {(batchId: string) => void} options.onPlaysAck
 */
export function createSession({
    store,
    clock,
    getPlayerInfo,
    onPairingChange,
    onRecoveryCodeChange,
    onCloneCodeChange,
    onUnpaired,
    onConfig,
    onOnlineChange,
    onCommand,
    onPlaysAck,
}) {
    // {playerToken, pairingCode, expiresAt}, and `config` and `pairedAtMs` once paired.
    let registration = null;
    let socket = null;
    let isOnline = false;
    let isRegistering = false;
    let cloneCode = null;
    let pairingTimer;

    const canReport = () => isOnline && !registration.config?.cloneCode;
    const sendMessage = (message) => canReport() && socket.sendMessage(message);
    const storageMarkers = createStorageMarkers({store, sendMessage});
    const recoveryCode = createRecoveryCode({
        requestCode: async () => (await postRegistration({...getPlayerInfo(), playerToken: registration.playerToken})).pairingCode,
        onChange(pairingCode) {
            onRecoveryCodeChange(pairingCode);

            // The server now keeps the connection open, and sends the config on it at pairing.
            if (pairingCode) {
                socket.reconnectSocket();
            }
        },
    });

    function setOnline(nextIsOnline) {
        if (isOnline !== nextIsOnline) {
            isOnline = nextIsOnline;
            onOnlineChange(isOnline);

            if (canReport()) {
                storageMarkers.markStorage();
            }
        }
    }

    function setCloneCode(nextCloneCode) {
        if (cloneCode !== nextCloneCode) {
            cloneCode = nextCloneCode;
            onCloneCodeChange(cloneCode);
        }
    }

    function getCodeLifetimeMs() {
        return registration ? Date.parse(registration.expiresAt) - clock.getTime() : 0;
    }

    function reportPairingState({isUnreachable}) {
        if (!registration?.config) {
            onPairingChange({pairingCode: !isUnreachable && getCodeLifetimeMs() > 0 ? registration.pairingCode : null, isUnreachable});
        }
    }

    /** Stores and activates `replacement`, unless another tab of this browser has already stored a registration of its own. */
    async function replaceRegistration(replacement) {
        const previous = registration;
        let selected = replacement;

        await store.updateValue(STORE_KEY, (stored) => {
            selected = stored && stored.playerToken !== previous?.playerToken ? stored : replacement;

            return selected;
        });

        // A config that arrived during the update has been stored after it, and stays.
        if (registration === previous) {
            activateRegistration(selected);
        }
    }

    async function registerPlayer(retryCount = 0) {
        isRegistering = true;

        const response = await postRegistration(getPlayerInfo()).catch(() => null);

        if (response && !registration?.config) {
            await replaceRegistration(response);
        } else if (!registration) {
            pairingTimer = setTimeout(() => registerPlayer(retryCount + 1), computeBackoffMs(retryCount));
        }

        isRegistering = false;
        reportPairingState({isUnreachable: !response});
    }

    /**
     * Runs at each heartbeatAck of an unpaired player. The server sends a paired player's config before its first heartbeatAck, so only
     * one that arrives after the expiry proves that the token can be given up.
     */
    function checkCodeExpiry() {
        const lifetimeMs = getCodeLifetimeMs();

        clearTimeout(pairingTimer);
        reportPairingState({isUnreachable: false});

        if (lifetimeMs > -EXPIRY_GRACE_MS) {
            pairingTimer = setTimeout(socket.sendHeartbeat, lifetimeMs > 0 ? lifetimeMs : EXPIRY_GRACE_MS);
        } else if (!isRegistering) {
            registerPlayer();
        }
    }

    function runCommand(command) {
        const {name, commandId} = command;

        onCommand(name, command);

        if (commandId) {
            socket.sendMessage({type: 'commandConfirmed', commandId});
        }
    }

    function discardRegistration() {
        socket.close();
        replaceRegistration(null);
    }

    /** A clone gets its own `playerToken`, and keeps its config. */
    function reconnectPlayer({playerToken}) {
        setOnline(false);

        if (playerToken) {
            socket.close();
            replaceRegistration({...registration, playerToken});
        } else {
            socket.reconnectSocket();
        }
    }

    function retryUnknownToken() {
        clearTimeout(pairingTimer);
        pairingTimer = setTimeout(socket.reconnectSocket, TOKEN_RETRY_INTERVAL_MS);
        recoveryCode.setTokenUnknown(true);
    }

    function handleMessage(message, roundTripMs) {
        if (message.serverTime) {
            clock.setServerTime(message.serverTime, roundTripMs);
        }

        if (message.type === 'config') {
            registration = {...registration, ...(!registration.config && {pairedAtMs: clock.getTime()}), config: message};
            store.setEntries([[STORE_KEY, registration]]);
            clearTimeout(pairingTimer);
            recoveryCode.setTokenUnknown(false);
            setOnline(true);
            onConfig(omitUnknownItems(message));
            setCloneCode(message.cloneCode ?? null);

            if (message.syncEnabled) {
                socket.probeClock();
            }
        } else if (message.type === 'configUnchanged') {
            handleMessage({...registration.config, serverTime: message.serverTime});
        } else if (message.type === 'configUpdate') {
            handleMessage(applyConfigUpdate(registration.config, message));
        } else if (message.type === 'playsAck') {
            onPlaysAck(message.batchId);
        } else if (message.type === 'heartbeatAck' && !isOnline) {
            (registration.config ? retryUnknownToken : checkCodeExpiry)();
        } else if (message.type === 'unknownToken') {
            (registration.config ? retryUnknownToken : discardRegistration)();
        } else if (message.type === 'command' && canReport() && PLAYER_COMMAND_NAMES.includes(message.name)) {
            runCommand(message);
        } else if (message.type === 'checkMarker') {
            storageMarkers.checkMarker(message.markerId);
        } else if (message.type === 'reconnect') {
            reconnectPlayer(message);
        } else if (message.type === 'unpaired') {
            recoveryCode.setTokenUnknown(false);
            onUnpaired(registration.playerToken);
            discardRegistration();
        }
    }

    function resetConnectionState({isUnreachable}) {
        clearTimeout(pairingTimer);
        setOnline(false);
        setCloneCode(null);
        reportPairingState({isUnreachable});
    }

    function activateRegistration(nextRegistration) {
        socket?.close();
        registration = nextRegistration;
        resetConnectionState({isUnreachable: false});
        onConfig(registration?.config ? omitUnknownItems(registration.config) : null);

        if (registration) {
            socket = openPlayerSocket({
                createHello: () => ({
                    type: 'hello',
                    playerToken: registration.playerToken,
                    confirmsCommands: true,
                    acceptsConfigUpdates: true,
                    configDigest: registration.config?.digest ?? '',
                    ...getPlayerInfo(),
                }),
                onMessage: handleMessage,
                onDisconnect: () => resetConnectionState({isUnreachable: true}),
            });
        } else {
            registerPlayer();
        }
    }

    return {
        async startSession() {
            recoveryCode.revealCode();
            activateRegistration(await store.getValue(STORE_KEY));
        },

        revealRecoveryCode: recoveryCode.revealCode,
        isOnline: canReport,
        getPairedAtMs: () => registration.pairedAtMs,
        getPlayerToken: () => registration.playerToken,
        sendMessage,
    };
}
