// Media leaves this much of the quota to the page, the config and the plays that wait to be sent.
const RESERVED_BYTES = 1_000_000;
const RESERVED_RATIO = 0.02;

/** Resolves to `{usage, quota}` in bytes. navigator.storage exists only in a secure context. */
export async function estimateStorage() {
    return (
        navigator.storage?.estimate() ??
        new Promise((resolve, reject) =>
            navigator.webkitTemporaryStorage.queryUsageAndQuota((usage, quota) => resolve({usage, quota}), reject),
        )
    );
}

/** Tracks how much the browser stores. It can state more quota than it grants, so a refused write lowers the figure until a restart. */
export function createStorageQuota(readEstimate) {
    let usedBytes = null;
    let statedQuotaBytes = Infinity;
    let maxQuotaBytes = Infinity;

    const getQuotaBytes = () => Math.min(statedQuotaBytes, maxQuotaBytes);
    const getCapacityBytes = () => Math.max(0, getQuotaBytes() * (1 - RESERVED_RATIO) - RESERVED_BYTES);

    return {
        /** Returns the total size that media files may have. */
        getCapacityBytes,
        hasRoom: (sizeBytes) => (usedBytes ?? 0) + sizeBytes <= getQuotaBytes() * (1 - RESERVED_RATIO),
        /** Both values are null when the browser reports none. `quotaBytes` is also null after it refused a write below that figure. */
        getUsage: () => ({usedBytes, quotaBytes: usedBytes === null || maxQuotaBytes < statedQuotaBytes ? null : statedQuotaBytes}),

        async refreshEstimate() {
            const {usage = null, quota = Infinity} = await readEstimate().catch(() => ({}));

            usedBytes = usage;
            statedQuotaBytes = quota;
        },

        recordRefusal(sizeBytes) {
            maxQuotaBytes = Math.min(maxQuotaBytes, (usedBytes ?? Infinity) + sizeBytes);
        },
    };
}
