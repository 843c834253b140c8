import BackgroundFetch from 'react-native-background-fetch';

// The shortest period that Android's JobScheduler allows.
const POLL_INTERVAL_MINUTES = 15;

/** Android throttles an app whose jobs do not finish, so `taskId` is finished on every path. */
async function runPollTask(taskId, onPoll) {
    try {
        await onPoll();
    } catch {
        // The next poll requests the same notifications again.
    } finally {
        BackgroundFetch.finish(taskId);
    }
}

/** `onPoll` handles the polls that are due while the app has no activity: after it is closed, and after a reboot. */
export function registerHeadlessPoll(onPoll) {
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? BackgroundFetch.finish(taskId) : runPollTask(taskId, onPoll),
    );
}

/** Schedules the periodic job. `onPoll` handles the polls that are due while the app has an activity. */
export async function startPolling(onPoll) {
    await BackgroundFetch.configure(
        {
            minimumFetchInterval: POLL_INTERVAL_MINUTES,
            requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
            stopOnTerminate: false,
            startOnBoot: true,
            enableHeadless: true,
        },
        (taskId) => runPollTask(taskId, onPoll),
        (taskId) => BackgroundFetch.finish(taskId),
    );
}

export async function stopPolling() {
    await BackgroundFetch.stop();
}
