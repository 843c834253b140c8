import assert from 'node:assert/strict';
import {playerServerMessageSchema} from '@vitrina/contract';
import {LATEST_PLAYER_VERSION} from '../features/screens/latestPlayerVersion.js';
import {createApiClient} from './apiClient.js';
import {openSocket} from './socketClient.js';
import {waitUntil} from './waitUntil.js';

/**
 * Registers a protocol-level player, which has the registration's fields and `client`, an API client with its token. After `connect` it
 * also has the members of openSocket's result.
 */
export async function registerTestPlayer(baseUrl, {playerVersion = LATEST_PLAYER_VERSION, resolution = '1920x1080'} = {}) {
    const registration = await createApiClient(baseUrl).post('/player/register', {playerVersion, resolution});
    const {playerToken} = registration;
    const player = {
        ...registration,
        client: createApiClient(baseUrl, playerToken),

        /** Opens a new socket to `url` and sends the hello, without waiting for a reply. */
        async connect({url = baseUrl, ...helloFields} = {}) {
            Object.assign(player, await openSocket(url, '/player/socket'));
            player.sendMessage({type: 'hello', playerToken, playerVersion, resolution, ...helloFields});
        },

        async disconnect() {
            player.socket.close();
            await player.waitForClose();
        },

        /** Resolves to the acknowledgement, so everything that the server sent earlier has arrived. */
        sendHeartbeat() {
            player.sendMessage({type: 'heartbeat'});

            return player.takeMessage(({type}) => type === 'heartbeatAck');
        },

        /** Takes the first config that matches, and checks it against the contract. */
        async takeConfig(matchesConfig = () => true) {
            const config = await player.takeMessage((message) => message.type === 'config' && matchesConfig(message));

            assert.deepEqual(config, playerServerMessageSchema.parse(config));

            return config;
        },
    };

    return player;
}

/**
 * Resolves to a connected player whose `screen` is online and has applied its first `config`. `url` selects the process that the player
 * uses; the remaining options are fields of the pairing request.
 */
export async function pairTestPlayer(operator, {url = operator.baseUrl, playerVersion, resolution, ...pairing} = {}) {
    const player = await registerTestPlayer(url, {playerVersion, resolution});
    const {id} = await operator.post('/screens/pair', {code: player.pairingCode, name: 'Window', ...pairing});

    await player.connect();
    player.config = await player.takeConfig();
    player.sendMessage({type: 'configApplied', configVersion: player.config.configVersion});
    player.screen = await waitForScreen(operator, id, (screen) => screen.appliedConfigVersion === player.config.configVersion);

    return player;
}

/** Resolves to the Screen once it matches. */
export function waitForScreen(operator, screenId, matchesScreen) {
    return waitUntil(async () => {
        const screen = await operator.get(`/screens/${screenId}`);

        return matchesScreen(screen) && screen;
    });
}
