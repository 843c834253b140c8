function countByMediaId(items) {
    return items.reduce((counts, {mediaId}) => counts.set(mediaId, (counts.get(mediaId) ?? 0) + 1), new Map());
}

/** True when `items` has each of `mediaIds` more often than `initialItems` has. */
export function hasAppendedItems(items, initialItems, mediaIds) {
    const [counts, initialCounts] = [items, initialItems].map(countByMediaId);

    return mediaIds.every((mediaId) => counts.get(mediaId) > (initialCounts.get(mediaId) ?? 0));
}
