/* eslint-env jest */
import {createEmitter, createObservable} from 'core/primitives/observable';
import {createEventSocket} from 'infra/network/eventSocket';
import {createHttpClient} from 'infra/network/httpClient';
import {createId} from '../inMemoryServer/index.js';

function createStoragePorts(state) {
    const {storedEntries} = state;

    const getSecureKey = (namespace = '') => `secureValue${namespace}`;

    return {
        secureStore: {
            readValue: jest.fn(async (namespace) => state[getSecureKey(namespace)] ?? null),
            writeValue: jest.fn(async (value, namespace) => {
                state[getSecureKey(namespace)] = JSON.parse(JSON.stringify(value));
            }),
            clearValue: jest.fn(async (namespace) => {
                state[getSecureKey(namespace)] = null;
            }),
        },
        keyValueStore: {
            listKeys: jest.fn(async () => [...storedEntries.keys()]),
            readValues: jest.fn(async (keys) => keys.map((key) => storedEntries.get(key) ?? null)),
            writeEntries: jest.fn(async (entries) => entries.forEach(([key, value]) => storedEntries.set(key, value))),
            removeKeys: jest.fn(async (keys) => keys.forEach((key) => storedEntries.delete(key))),
        },
    };
}

function createMediaPorts(state, server) {
    const {files} = state;
    const createPicker = () => jest.fn(async () => ({status: 'cancelled'}));

    async function importFile(file) {
        const fileId = createId();

        files.set(fileId, file);

        if (file.uri === state.pendingCapture?.file.uri) {
            state.pendingCapture = null;
        }

        return fileId;
    }

    // Reports half of the body as sent until the server responds, so that `server.holdRequest` shows an upload in progress.
    async function sendFile({url, method, headers, fields, fileId, startOffset = 0, endOffset, onProgress, signal}) {
        const file = files.get(fileId);
        const totalBytes = (endOffset ?? file.sizeBytes) - startOffset;
        const {pathname, searchParams} = new URL(url);
        const request = {method, path: pathname, query: Object.fromEntries(searchParams), headers, body: fields ?? {endOffset}, file};

        onProgress({sentBytes: Math.floor(totalBytes / 2), totalBytes});

        const response = await server.sendRequest(request, signal);

        onProgress({sentBytes: totalBytes, totalBytes});

        return {status: response.status, headers: response.headers, bodyText: JSON.stringify(response.body) ?? ''};
    }

    return {
        mediaPicker: {
            takePhoto: createPicker(),
            recordVideo: createPicker(),
            pickFromLibrary: createPicker(),
            pickFiles: createPicker(),
            recoverCapture: jest.fn(async () => state.pendingCapture ?? null),
        },
        fileStore: {
            importFile: jest.fn(importFile),
            discardPickedFile: jest.fn(async () => {}),
            getFileUri: jest.fn(async (fileId) => files.get(fileId)?.uri ?? null),
            listFileIds: jest.fn(async () => [...files.keys()]),
            removeFile: jest.fn(async (fileId) => {
                files.delete(fileId);
            }),
        },
        fileUploader: {uploadFile: jest.fn(sendFile), uploadChunk: jest.fn(sendFile)},
        fileSharer: {shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    };
}

function createPushFake(state) {
    const pushEvents = createEmitter();
    let dependencies = null;

    const pushService = {
        getPermission: jest.fn(async () => state.pushPermission),
        requestPermission: jest.fn(async () => (state.pushPermission = state.pushPermission === 'denied' ? 'denied' : 'granted')),
        getToken: jest.fn(async () => 'push-token'),
        onNotification(callback) {
            if (state.launchNotification) {
                callback({notification: state.launchNotification, isOpened: true});
                state.launchNotification = null;
            }

            return pushEvents.subscribe(callback);
        },
        setPrefs: jest.fn((prefs) => dependencies.api.saveNotificationPrefs(prefs)),
        registerDevice: jest.fn(async () => {
            const device = {platform: 'ios', token: await pushService.getToken()};

            await dependencies.api.registerPushDevice(await dependencies.getInstallationId(), device);
        }),
        unregisterDevice: jest.fn(async () => {}),
        deliverPendingNotifications: jest.fn(async () => {
            await dependencies.api.listPendingNotifications(await dependencies.getInstallationId(), null);
        }),
    };

    function createPushService(newDependencies) {
        dependencies = newDependencies;

        return pushService;
    }

    return {pushService, createPushService, emitPushEvent: pushEvents.emit};
}

/**
 * A phone for Jest tests, whose storage outlasts a launch. Each port is a property whose functions are Jest mocks, as in
 * `device.mediaPicker.takePhoto.mockResolvedValueOnce(…)`. `device.state` holds the options below, and a test may change them.
 *
 * @param {object} server From `createInMemoryServer`.
 * @param {object} [options]
 * @param {boolean} [options.isSignedIn] Stores a session of the server's first user. Defaults to true.
 * @param {boolean} [options.biometricEnabled] Of that session.
 * @param {boolean} [options.isConnected]
 * @param {object} [options.preferences]
 * @param {?string} [options.sensorType]
 * @param {string} [options.languageTag]
 * @param {string} [options.timeZone]
 * @param {'granted' | 'denied' | 'undetermined'} [options.pushPermission]
 * @param {object} [options.pendingCapture] What `mediaPicker.recoverCapture` returns until its file is imported.
 * @param {Object<string, object>} [options.otherServers] By address. They get its API requests and sockets in place of `server`.
 * @param {object} [options.launchNotification] The tapped notification that causes the next launch.
 */
export function createFakeDevice(server, {isSignedIn = true, biometricEnabled = false, isConnected = true, preferences, ...options} = {}) {
    const session = isSignedIn ? {...server.createSession(), biometricEnabled} : null;
    const state = {
        sensorType: 'faceId',
        languageTag: 'en-GB',
        timeZone: 'Europe/Bucharest',
        pushPermission: 'granted',
        secureValue: session && {session, pendingRevocations: []},
        storedEntries: new Map(
            Object.entries({installationId: createId(), preferences: JSON.stringify({lastUserId: session?.userId, ...preferences})}),
        ),
        files: new Map(),
        ...options,
    };
    const connected = createObservable(isConnected);
    const foreground = createObservable(true);
    const {createPushService, ...pushControls} = createPushFake(state);

    const getServer = ({baseUrl}) => state.otherServers?.[baseUrl] ?? server;

    const ports = {
        ...createStoragePorts(state),
        ...createMediaPorts(state, server),
        apiUrl: 'https://vitrina.test',
        isCleartextAllowed: false,
        createHttpClient: (clientOptions) => createHttpClient({...clientOptions, adapter: getServer(clientOptions).axiosAdapter}),
        createEventSocket: (socketOptions) =>
            createEventSocket({...socketOptions, WebSocketClass: getServer(socketOptions).WebSocketClass}),
        createPushService,
        biometrics: {getSensorType: jest.fn(async () => state.sensorType), authenticateUser: jest.fn(async () => true)},
        connectivity: {
            subscribe(listener) {
                listener(connected.getValue());

                return connected.subscribe(listener);
            },
        },
        appLifecycle: {isForeground: foreground.getValue, subscribe: foreground.subscribe},
        haptics: {triggerFeedback: jest.fn()},
        wakeLock: {setActive: jest.fn()},
        deviceInfo: {
            getLanguageTag: () => state.languageTag,
            getTimeZone: () => state.timeZone,
            getModelName: () => 'iPhone 15',
            getAppVersion: () => '1.0.0 (1)',
        },
        systemAppearance: {setAppearance: jest.fn()},
        systemLinks: {openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {})},
    };

    return {
        ...ports,
        ...pushControls,
        state,
        setConnected: connected.setValue,
        setForeground: foreground.setValue,
        /** Returns the adapters of a new process. */
        createAdapters: (views) => ({...ports, views}),
    };
}
