export const STATUS_TONES = {online: 'success', offline: 'error', pending: 'warning'};

/** "1920 × 1080" */
export function formatSize({width, height}) {
    return `${width} × ${height}`;
}

/** "90°" */
export function formatRotation(rotation) {
    return `${rotation}°`;
}
