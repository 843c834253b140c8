export function createNotification(overrides) {
    return {
        id: '1',
        type: 'screen_offline',
        title: 'Terrace is offline',
        body: 'Check its power.',
        alertId: 'a1',
        screenId: 's1',
        ...overrides,
    };
}

/** Does with `pushModule` what the entry point and the app do at launch. */
export function startPushService(pushModule) {
    const api = {
        registerPushDevice: jest.fn(async (_installationId, device) => device),
        listPendingNotifications: jest.fn(async () => ({items: []})),
        saveNotificationPrefs: jest.fn(async (prefs) => prefs),
    };
    const onBackgroundPoll = jest.fn(async () => {});

    pushModule.registerPushHandlers({onBackgroundPoll});

    return {api, onBackgroundPoll, service: pushModule.createPushService({api, getInstallationId: async () => 'installation-1'})};
}

/** Subscribes to `service`, and resolves to the list that collects its events once the initial notification is read. Needs fake timers. */
export async function collectEvents(service) {
    const events = [];

    service.onNotification((event) => events.push(event));
    await jest.advanceTimersByTimeAsync(0);

    return events;
}
