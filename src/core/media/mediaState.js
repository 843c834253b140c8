/** Returns the item's `status`, or 'updating' for a ready item whose next version is being processed. */
export function getMediaState({status, updatePending}) {
    return status === 'ready' && updatePending ? 'updating' : status;
}
