const STORE_KEY = 'markerIds';
// A suspended tab can look for a marker long after its connection has ended.
const MAX_MARKER_COUNT = 100;

/** Lets the server tell another tab of this browser, which sees this storage's new writes, from a device that has a copy of it. */
export function createStorageMarkers({store, sendMessage}) {
    let ownMarkerId = null;

    return {
        /** Writes a new marker and reports it. Sends nothing when the write fails, since no tab could find that marker. */
        async markStorage() {
            const markerId = crypto.getRandomValues(new Uint32Array(2)).join('-');

            ownMarkerId = markerId;
            await store.updateValue(STORE_KEY, (markerIds = []) => [...markerIds, markerId].slice(-MAX_MARKER_COUNT));

            if ((await store.getValue(STORE_KEY))?.includes(markerId) && markerId === ownMarkerId) {
                sendMessage({type: 'storageMarked', markerId, uptimeMs: Math.round(performance.now())});
            }
        },

        /** Sends nothing when the storage is unreadable or has been cleared. */
        async checkMarker(markerId) {
            const markerIds = await store.getValue(STORE_KEY);

            if (markerIds?.includes(ownMarkerId)) {
                sendMessage({type: 'markerChecked', markerId, isFound: markerIds.includes(markerId)});
            }
        },
    };
}
