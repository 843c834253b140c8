import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {HEARTBEAT_INTERVAL_MS} from '@vitrina/contract';
import WebSocket from 'ws';
import {LATEST_PLAYER_VERSION} from '../../server/features/screens/latestPlayerVersion.js';
import {createApiClient} from '../../server/testing/apiClient.js';
import {renderScreenshot} from './renderScreenshot.js';
import {createSimulatedPlayback} from './simulatedPlayback.js';
import {createSimulatedStatus} from './simulatedStatus.js';

const RECONNECT_DELAY_MS = 2_000;

/**
 * Runs a paired player over the real protocol, with no browser. Resolves when it has handled the server's first message.
 *
 * @param {{url: string, publicUrl?: string}} server
 * @param {object} player `onUpdate` is called with the new `playerVersion` after a restart, which also ends the `fault`.
 */
export async function startSimulatedPlayer(
    {url, publicUrl = url},
    {playerToken, playerVersion, resolution, firstItemIndex, fault, onUpdate},
) {
    const client = createApiClient(url, playerToken);
    const playback = createSimulatedPlayback(firstItemIndex);
    let taskQueue = Promise.resolve();
    let isStopped = false;
    let startedAt = new Date();
    let config;
    let socket;
    let reconnectTimeoutId;

    // PUBLIC_URL need not be reachable from the server's own machine.
    const convertToLocalUrl = (fileUrl) => fileUrl.replace(publicUrl, url);
    const sendMessage = (message) => socket.readyState === WebSocket.OPEN && socket.send(JSON.stringify(message));

    function enqueueTask(task) {
        taskQueue = taskQueue
            .then(() => isStopped || task())
            .catch((error) => console.error(`Simulated player "${config?.name}": ${error.message}`));
    }

    async function uploadScreenshot() {
        if (!config) {
            return;
        }

        const jpeg = await renderScreenshot({config, item: playback.getCurrentItem(), resolution, convertToLocalUrl});

        await client.post('/player/screenshot', jpeg, {headers: {'content-type': 'image/jpeg'}});
    }

    async function reportActivity() {
        const plays = playback.takePlays();

        sendMessage({type: 'heartbeat'});

        if (plays.length > 0) {
            await client.post('/player/plays', {batchId: randomUUID(), plays});
        }
    }

    async function handleMessage(message) {
        // A clone reports nothing and runs no command.
        if (message.cloneCode || (message.type === 'command' && !config)) {
            config = undefined;
            playback.stop();
            playback.takePlays();

            return;
        }

        if (message.commandId) {
            sendMessage({type: 'commandConfirmed', commandId: message.commandId});
        }

        if (message.type === 'config') {
            config = message;
            playback.applyConfig(fault === 'blockedDownloads' ? {...config, playlists: [], contentOverride: null} : config);
            sendMessage({type: 'configApplied', configVersion: config.configVersion});
            sendMessage(createSimulatedStatus({config, resolution, fault, startedAt}));
            await uploadScreenshot();
        } else if (message.type === 'unpaired') {
            disconnectPlayer();
        } else if (message.name === 'screenshot') {
            await uploadScreenshot();
        } else if (message.name === 'restart') {
            playerVersion = LATEST_PLAYER_VERSION;
            startedAt = new Date();
            fault = null;
            await onUpdate(playerVersion);
            socket.close();
        }
    }

    function connectPlayer() {
        socket = new WebSocket(`${url}/player/socket`);
        socket.on('open', () => sendMessage({type: 'hello', playerToken, playerVersion, resolution, confirmsCommands: true}));
        socket.on('message', (data) => enqueueTask(() => handleMessage(JSON.parse(data))));
        // Each error is followed by a close event.
        socket.on('error', () => {});
        socket.on('close', () => (reconnectTimeoutId = isStopped ? null : setTimeout(connectPlayer, RECONNECT_DELAY_MS)));
    }

    function disconnectPlayer() {
        isStopped = true;
        clearInterval(intervalId);
        clearTimeout(reconnectTimeoutId);
        playback.stop();
        socket.close();
    }

    const intervalId = setInterval(enqueueTask, HEARTBEAT_INTERVAL_MS, reportActivity);

    connectPlayer();
    await once(socket, 'message');
    await taskQueue;

    return {
        async stop() {
            disconnectPlayer();
            await taskQueue;
        },
    };
}
