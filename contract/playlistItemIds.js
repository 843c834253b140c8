/**
 * Returns the `items` of a write, each with an `id` that is unique in its playlist. The first item that has an id keeps it. Any other
 * takes the id of a remaining one of `storedItems` with its media, preferably with its duration too, or else the result of `createId`.
 */
export function assignItemIds(items, storedItems, createId) {
    const usedIds = new Set();
    const ids = [];
    const findStoredId = (isMatch) => storedItems.find((stored) => isMatch(stored) && !usedIds.has(stored.id))?.id;
    const idResolvers = [
        ({id}) => (usedIds.has(id) ? undefined : id),
        ({mediaId, durationSec}) => findStoredId((stored) => stored.mediaId === mediaId && stored.durationSec === durationSec),
        ({mediaId}) => findStoredId((stored) => stored.mediaId === mediaId),
        () => createId(),
    ];

    for (const resolveId of idResolvers) {
        items.forEach((item, itemIndex) => {
            ids[itemIndex] ??= resolveId(item);
            usedIds.add(ids[itemIndex]);
        });
    }

    return items.map((item, itemIndex) => ({...item, id: ids[itemIndex]}));
}

/** Returns the schedule that a written item gets. Null removes the stored one, and an absent one keeps it. */
export function resolveItemSchedule({schedule}, storedItem) {
    return schedule === undefined ? (storedItem?.schedule ?? null) : schedule;
}
