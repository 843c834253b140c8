import {HEARTBEAT_INTERVAL_MS, PAIRING_CODE_TTL_MS, playerMessageSchema} from '@vitrina/contract';
import {createMemoryStore} from '../../__tests__/memoryStore.js';
import {loadClock} from '../clock.js';
import {createSession} from '../session.js';

const ONE_YEAR_MS = 365 * 86_400_000;

let server;

const getServerTime = (delayMs = 0) => new Date(Date.now() + server.clockOffsetMs + delayMs).toISOString();
const createConfig = () => ({type: 'config', configVersion: 1, playlists: [], overrideItem: null, serverTime: getServerTime()});

/** While `server.isReachable` is false, packets are lost and no event fires. */
class FakeWebSocket {
    static OPEN = 1;

    constructor() {
        server.sockets.push(this);
        setTimeout(() => server.isReachable && Object.assign(this, {readyState: FakeWebSocket.OPEN}).onopen?.(), 10);
    }

    emitMessage(message) {
        setTimeout(() => server.isReachable && this.onmessage?.({data: JSON.stringify(message)}), 10);
    }

    send(data) {
        const message = playerMessageSchema.parse(JSON.parse(data));

        if (message.playerToken === server.unknownToken) {
            this.readyState = null;
            this.emitMessage({type: 'unknownToken'});
            setTimeout(() => this.onclose?.(), 11);
        } else if (message.type === 'heartbeat') {
            this.emitMessage({type: 'heartbeatAck', serverTime: getServerTime()});
        } else if (message.playerToken === server.pairedToken) {
            this.emitMessage(createConfig());
        }
    }

    close() {}
}

async function handleRegistration(_path, {body}) {
    if (!server.isReachable) {
        throw new TypeError('Failed to fetch');
    }

    const number = ++server.registrationCount;
    const {playerToken} = JSON.parse(body);
    const registration = {
        playerToken: playerToken ?? `token-${number}`,
        pairingCode: playerToken ? 'WXYZ' : `ABC${number}`,
        expiresAt: getServerTime(PAIRING_CODE_TTL_MS),
    };

    if (playerToken) {
        server.unknownToken = null;
    }

    return {status: 201, text: async () => JSON.stringify(registration)};
}

async function startPlayer(store = createMemoryStore()) {
    const player = {store, recoveryCode: null, commandNames: []};
    const session = createSession({
        store,
        clock: await loadClock(store),
        getPlayerInfo: () => ({playerVersion: '1.0.0', resolution: '1920x1080'}),
        onPairingChange: (state) => Object.assign(player, state),
        onRecoveryCodeChange: (recoveryCode) => Object.assign(player, {recoveryCode}),
        onUnpaired: (revokedToken) => Object.assign(player, {revokedToken}),
        onConfig: (config) => Object.assign(player, {config}),
        onOnlineChange: (isOnline) => Object.assign(player, {isOnline}),
        onCommand: (name) => player.commandNames.push(name),
    });

    await session.startSession();
    await jest.advanceTimersByTimeAsync(100);

    return Object.assign(player, {pressKey: session.revealRecoveryCode});
}

function reloadPlayer({store}, downtimeMs = 0) {
    const nowMs = Date.now();

    jest.clearAllTimers();
    jest.setSystemTime(nowMs + downtimeMs);

    return startPlayer(store);
}

function startPairedPlayer() {
    server.pairedToken = 'token-1';

    return startPlayer();
}

beforeEach(() => {
    jest.useFakeTimers({now: Date.parse('2027-01-04T08:00:00Z')});
    server = {isReachable: true, clockOffsetMs: 0, registrationCount: 0, pairedToken: null, unknownToken: null, sockets: []};
    Object.assign(global, {
        WebSocket: FakeWebSocket,
        fetch: handleRegistration,
        window: new EventTarget(),
        location: {origin: 'https://a.test'},
    });
});

test.each([0, ONE_YEAR_MS, -ONE_YEAR_MS])('renews the code at its expiry when the TV clock is off by %d ms', async (clockOffsetMs) => {
    server.clockOffsetMs = clockOffsetMs;

    const player = await startPlayer();

    await jest.advanceTimersByTimeAsync(PAIRING_CODE_TTL_MS - 1_000);
    expect(player.pairingCode).toBe('ABC1');
    await jest.advanceTimersByTimeAsync(2_000);
    expect(player.pairingCode).toBeNull();
    await jest.advanceTimersByTimeAsync(4_000);
    expect(player.pairingCode).toBe('ABC2');
});

test('keeps a token that was paired while the TV was off, although its code has expired', async () => {
    const player = await startPlayer();

    server.pairedToken = 'token-1';

    const reloadedPlayer = await reloadPlayer(player, 2 * PAIRING_CODE_TTL_MS);

    await jest.advanceTimersByTimeAsync(60_000);
    expect(reloadedPlayer.config.configVersion).toBe(1);
    expect(server.registrationCount).toBe(1);
});

test('a configUpdate keeps the name, adds its step to the version and replaces every other field', async () => {
    const player = await startPairedPlayer();
    const {configVersion, ...sharedFields} = createConfig();

    server.sockets[0].emitMessage({...createConfig(), name: 'Till', configVersion: 4, digest: 'a', overrideItems: []});
    server.sockets[0].emitMessage({...sharedFields, type: 'configUpdate', versionStep: 2, rotation: 90});
    await jest.advanceTimersByTimeAsync(100);
    expect(player.config).toEqual({...sharedFields, name: 'Till', configVersion: 6, rotation: 90});

    server.isReachable = false;
    expect((await reloadPlayer(player)).config).toEqual(player.config);
});

test('two tabs of one browser settle on one code', async () => {
    const store = createMemoryStore();
    const players = await Promise.all([startPlayer(store), startPlayer(store)]);

    expect(players.map(({pairingCode}) => pairingCode)).toEqual(['ABC1', 'ABC1']);
});

test('reports an unreachable server, and shows a code once it responds', async () => {
    server.isReachable = false;

    const player = await startPlayer();

    expect(player).toMatchObject({pairingCode: null, isUnreachable: true});
    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(player).toMatchObject({pairingCode: 'ABC1', isUnreachable: false});
});

test('starts from the stored config without a network', async () => {
    const player = await startPairedPlayer();

    server.isReachable = false;

    expect((await reloadPlayer(player)).config).toEqual(player.config);
});

test('erases the config and gets a new code when unpaired', async () => {
    const player = await startPairedPlayer();

    server.sockets[0].emitMessage({type: 'unpaired'});
    await jest.advanceTimersByTimeAsync(100);

    expect(player).toMatchObject({config: null, pairingCode: 'ABC2', isOnline: false, revokedToken: 'token-1'});
    expect(await reloadPlayer(player)).toMatchObject({config: null, pairingCode: 'ABC2'});
});

describe('with a token that the server does not know', () => {
    const loseDatabase = () => Object.assign(server, {pairedToken: null, unknownToken: 'token-1'});

    test('keeps its config, shows no code, retries with backoff and returns when the database is restored', async () => {
        const player = await startPairedPlayer();
        const {config} = player;

        await jest.advanceTimersByTimeAsync(120_000);
        loseDatabase().sockets[0].onclose();
        await jest.advanceTimersByTimeAsync(600_000);
        expect(player).toMatchObject({config, recoveryCode: null, isOnline: false});
        expect(server.registrationCount).toBe(1);
        expect(server.sockets.length).toBeLessThan(66);

        Object.assign(server, {pairedToken: 'token-1', unknownToken: null});
        await jest.advanceTimersByTimeAsync(21_000);
        expect(player.isOnline).toBe(true);
    });

    test('shows a code for 2 minutes after a page load or a key press, and keeps trying the token', async () => {
        const pairedPlayer = await startPairedPlayer();

        loseDatabase();

        const player = await reloadPlayer(pairedPlayer);

        for (let revealCount = 0; revealCount < 2; revealCount += 1) {
            await jest.advanceTimersByTimeAsync(119_000);
            expect(player).toMatchObject({config: pairedPlayer.config, recoveryCode: 'WXYZ'});
            await jest.advanceTimersByTimeAsync(1_000);
            expect(player.recoveryCode).toBeNull();
            await jest.advanceTimersByTimeAsync(PAIRING_CODE_TTL_MS);
            expect(player.recoveryCode).toBeNull();
            player.pressKey();
        }

        server.pairedToken = 'token-1';
        await jest.advanceTimersByTimeAsync(16_000);
        expect(player).toMatchObject({isOnline: true, recoveryCode: null});
    });

    test('a player that was never paired registers again', async () => {
        const player = await startPlayer();

        loseDatabase();

        expect(await reloadPlayer(player)).toMatchObject({pairingCode: 'ABC2', recoveryCode: null});
    });
});

test('keeps one connection while heartbeats are acknowledged', async () => {
    await startPairedPlayer();
    await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

    expect(server.sockets).toHaveLength(1);
});

test('detects a connection that died without a close frame, and reconnects with backoff', async () => {
    const player = await startPairedPlayer();

    server.isReachable = false;
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + 10_000);
    expect(player.isOnline).toBe(false);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(server.sockets.length).toBeLessThan(36);
    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(31_000);
    expect(player.isOnline).toBe(true);
});

test('ignores an unknown message, and confirms only the commands that it knows', async () => {
    const player = await startPairedPlayer();
    const socket = server.sockets.at(-1);
    const sendSpy = jest.spyOn(socket, 'send');
    const commandId = '00000000-0000-4000-8000-000000000001';

    socket.emitMessage({type: 'futureMessage'});
    socket.emitMessage({type: 'command', name: 'future-command', commandId: '00000000-0000-4000-8000-000000000002'});
    socket.emitMessage({type: 'command', name: 'identify', commandId});
    await jest.advanceTimersByTimeAsync(100);

    expect(sendSpy.mock.calls.map(([text]) => JSON.parse(text))).toEqual([{type: 'commandConfirmed', commandId}]);
    expect(player.commandNames).toEqual(['identify']);
    expect(player).toMatchObject({isOnline: true, config: {configVersion: 1}});
});
