export function isScreenUnpaired({type, screenId}) {
    return type !== 'storage_low' && screenId === null;
}

/** Returns the time from the player's last heartbeat until its return, for a resolved `screen_offline` alert. */
export function computeOutageDurationSec({offlineSince, createdAt, resolvedAt}) {
    return (Date.parse(resolvedAt) - Date.parse(offlineSince ?? createdAt)) / 1000;
}
