const STORAGE_LOW_PERCENT = 90;

export function isStorageLow({storageUsedBytes, storageQuotaBytes}) {
    return storageUsedBytes * 100 >= storageQuotaBytes * STORAGE_LOW_PERCENT;
}

export function computeFreeBytes({storageUsedBytes, storageQuotaBytes}) {
    return Math.max(0, storageQuotaBytes - storageUsedBytes);
}
