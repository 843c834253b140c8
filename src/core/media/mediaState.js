/** Returns the item's `status`, or 'updating' for a ready item whose next version is being processed. */
export function getMediaState({status, updatePending}) {
    return status === 'ready' && updatePending ? 'updating' : status;
}

/** True while the server processes the item or its next version. False for an unknown `status`. */
export function isMediaPending({status, updatePending}) {
    return status === 'uploading' || status === 'processing' || updatePending;
}
