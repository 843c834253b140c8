import {createApiClient} from 'core/api/apiClient';
import {createFencedClient} from 'core/api/fencedClient';
import {createConnectionMonitor} from 'core/connection/connectionMonitor';
import {createNotificationService} from 'core/notifications/notificationService';
import {observeLanguage} from 'core/preferences/language';
import {createPreferences} from 'core/preferences/preferences';
import {memoizeByReference} from 'core/primitives/memoizeByReference';
import {combineCleanups} from 'core/primitives/observable';
import {createServerSelection} from 'core/servers/serverSelection';
import {createSessionService} from 'core/session/sessionService';
import {createServerData} from 'core/sync/serverData';
import {createUploadQueue} from 'core/uploads/uploadQueue';

/** @param {Adapters} adapters */
function createServices(adapters) {
    const {apiUrl: baseUrl, appLifecycle, biometrics, connectivity, deviceInfo, keyValueStore, secureStore} = adapters;

    // The session sends its own requests through this client, so the client reaches the session lazily.
    const credentialSource = {
        getCredentials: () => session.getCredentials(),
        refreshCredentials: (rejectedCredentials) => session.refreshCredentials(rejectedCredentials),
    };
    const httpClient = adapters.createHttpClient({baseUrl, credentialSource});
    const openSocket = (options) => adapters.createEventSocket({baseUrl, ...options});

    const connection = createConnectionMonitor({httpClient, connectivity, appLifecycle});
    const api = createApiClient(createFencedClient({httpClient: connection, credentialSource, keyValueStore}));
    const preferences = createPreferences(keyValueStore);
    const language = observeLanguage({preferences, deviceInfo, appLifecycle});
    const signIn = (credentials) => api.signIn({...credentials, deviceName: deviceInfo.getModelName()});
    const session = createSessionService({
        api: {...api, signIn},
        connection,
        preferences,
        secureStore,
        keyValueStore,
        biometrics,
        appLifecycle,
    });
    const serverData = createServerData({api, session, connection, language, preferences, openSocket, keyValueStore, appLifecycle});
    const {currentStore} = serverData;
    // The server groups an outage for up to 70 s, so its notification can be queued after the toast was shown and the app was left.
    const listPendingNotifications = (installationId, afterId) =>
        api.listPendingNotifications(installationId, afterId, preferences.getPreference('alertsAnnouncedUntil'));
    const registerPushDevice = (installationId, device) => api.registerPushDevice(installationId, {...device, locale: language.getValue()});
    const pushService = adapters.createPushService({
        api: {...api, listPendingNotifications, registerPushDevice},
        getInstallationId: session.getInstallationId,
    });
    const notifications = createNotificationService({pushService, session, currentStore, preferences, language, appLifecycle});
    const uploadQueue = createUploadQueue({api, session, connection, serverData, adapters});

    const startFunctions = [
        connection.startMonitoring,
        session.startSession,
        serverData.startSync,
        notifications.startNotifications,
        uploadQueue.startUploads,
    ];

    /** Starts the work that needs the UI. Returns a function that stops it, in reverse order. */
    const startServices = () => combineCleanups(...startFunctions.map((startService) => startService()).reverse());

    return {adapters, api, connection, preferences, language, session, serverData, pushService, notifications, uploadQueue, startServices};
}

/** Returns one instance per `adapters` object, so that Android's headless task and the UI never spend a refresh token twice. */
export const getServices = memoizeByReference(createServices);

/** Returns one instance per entry point's `adapters`. */
export const getServerSelection = memoizeByReference((adapters) => createServerSelection(adapters, getServices));

/** Delivers the stored session's pending notifications, also while it is locked. Rejects with an ApiError when the request fails. */
export async function runBackgroundPoll(adapters) {
    const {session, pushService} = getServices(await getServerSelection(adapters).loadAdapters());

    await session.restoreSession();

    if (session.getCredentials()) {
        await pushService.deliverPendingNotifications();
    }
}
