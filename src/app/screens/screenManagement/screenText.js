export const STATUS_TONES = {online: 'success', offline: 'error', pending: 'warning'};

/** A screen stays pending until its player connects, however long that takes. */
export function formatStatus(t, status, applyState) {
    return status === 'pending' && applyState === 'unconfirmed' ? t('screens.status.notConnected') : t(`screens.status.${status}`);
}

/** "1920 × 1080" */
export function formatSize({width, height}) {
    return `${width} × ${height}`;
}

/** "90°" */
export function formatRotation(rotation) {
    return `${rotation}°`;
}
