import {computeBackoffMs} from '@vitrina/contract';
import {ApiError} from 'core/api/ApiError';
import {combineCleanups, createEmitter, createObservable} from 'core/primitives/observable';
import {deduplicateCalls} from 'core/primitives/tasks';

const MAX_PROBE_DELAY_MS = 10_000;
// Requests that were sent together time out together, and are reported as one timeout.
const TIMEOUT_GROUPING_MS = 5_000;

/**
 * Wraps `httpClient`, and derives `status` ('online', 'offline' or 'unreachable') from the device's connectivity and from the outcome of
 * each request. A failed request starts a probe of `/health`; only a failed probe makes the server unreachable.
 */
export function createConnectionMonitor({httpClient, connectivity, appLifecycle}) {
    const status = createObservable('online');
    const timeouts = createEmitter();
    let isStarted = false;
    let probeTimer = null;
    let failedProbeCount = 0;
    let successCount = 0;
    let lastTimeoutAt = -Infinity;

    function setReachable(isReachable) {
        if (status.getValue() !== 'offline') {
            status.setValue(isReachable ? 'online' : 'unreachable');
        }
    }

    function handleSuccess() {
        clearTimeout(probeTimer);
        failedProbeCount = 0;
        successCount += 1;
        setReachable(true);
    }

    const canProbe = () => isStarted && status.getValue() !== 'offline' && appLifecycle.isForeground();

    const probeServer = deduplicateCalls(async () => {
        const initialSuccessCount = successCount;

        try {
            await httpClient.sendRequest({method: 'GET', path: '/health', isAnonymous: true});
            handleSuccess();
        } catch {
            if (canProbe() && successCount === initialSuccessCount) {
                probeTimer = setTimeout(startProbe, computeBackoffMs(failedProbeCount++, {maxMs: MAX_PROBE_DELAY_MS}));
                setReachable(false);
            }
        }
    });

    function startProbe() {
        clearTimeout(probeTimer);

        if (canProbe()) {
            probeServer();
        }
    }

    function handleFailure(error) {
        if (error.code === 'timeout' && Math.abs(Date.now() - lastTimeoutAt) >= TIMEOUT_GROUPING_MS) {
            lastTimeoutAt = Date.now();
            timeouts.emit(error);
        }

        if (!error.status || error.code === 'service_unavailable') {
            startProbe();
        }
    }

    async function sendRequest(request) {
        if (status.getValue() === 'offline') {
            throw new ApiError({code: 'network_unavailable', message: `${request.method} ${request.path} was not sent: device is offline`});
        }

        try {
            const response = await httpClient.sendRequest(request);

            handleSuccess();

            return response;
        } catch (error) {
            handleFailure(error);
            throw error;
        }
    }

    function handleConnectivity(isConnected) {
        if (status.getValue() === 'unreachable' && isConnected) {
            startProbe();
        } else {
            status.setValue(isConnected ? 'online' : 'offline');
        }
    }

    /** Returns a function that stops monitoring. */
    function startMonitoring() {
        isStarted = true;

        return combineCleanups(
            connectivity.subscribe(handleConnectivity),
            appLifecycle.subscribe(() => status.getValue() === 'unreachable' && startProbe()),
            () => {
                isStarted = false;
                clearTimeout(probeTimer);
                // A background poll in the same process must not be refused because of a status that is no longer updated.
                status.setValue('online');
            },
        );
    }

    return {
        status,
        isOnline: () => status.getValue() === 'online',
        subscribeToTimeouts: timeouts.subscribe,
        sendRequest,
        startMonitoring,
    };
}
