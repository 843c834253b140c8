import {LIMITS} from '@vitrina/contract';

const BYTES_PER_MB = 1_000_000;

/** Rounds up to a megabyte and then to two digits, so that a stored play or a change of free disk space causes no status message. */
function roundBytes(byteCount) {
    return byteCount === null ? null : Number(Math.ceil(byteCount / BYTES_PER_MB).toPrecision(2)) * BYTES_PER_MB;
}

/** Returns a function that returns the `device` of the status message. Its first call needs a `clock` that has the server's time. */
export function createDeviceReporter({clock, quota}) {
    let startedAt;

    return function getDeviceReport() {
        const {usedBytes, quotaBytes} = quota.getUsage();

        startedAt ??= new Date(clock.getTime() - performance.now()).toISOString();

        return {
            userAgent: navigator.userAgent.slice(0, LIMITS.userAgentLength),
            startedAt,
            storageUsedBytes: roundBytes(usedBytes),
            storageQuotaBytes: roundBytes(quotaBytes),
        };
    };
}
