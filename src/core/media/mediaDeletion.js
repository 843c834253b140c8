const isInUseError = ({code}) => code === 'media_in_use';

/**
 * Deletes `mediaIds`, and never removes an item from a playlist that the user has not been shown. Resolves like `runBulkWrite`. An item
 * whose deletion was declined is in neither list.
 *
 * @param {object} dependencies
 * @param {(mediaIds: string[], serverPlaylists: object[]) => Promise<?string[]>} dependencies.confirmDeletion Resolves to the ids of the
 *     playlists that the user accepted, or to null. `serverPlaylists` is empty at the first call.
 * @param {(ids: string[], writeItem: Function) => Promise} dependencies.writeItems
 */
export async function deleteMediaItems(mediaIds, dependencies, serverPlaylists = []) {
    const {confirmDeletion, deleteMedia, writeItems} = dependencies;
    const playlistIds = await confirmDeletion(mediaIds, serverPlaylists);

    if (!playlistIds) {
        return {succeededIds: [], failures: []};
    }

    const confirmedIds = new Set(playlistIds);
    const isConfirmed = (error) => isInUseError(error) && error.details.playlists.every(({id}) => confirmedIds.has(id));
    const result = await writeItems(mediaIds, (id) =>
        deleteMedia(id).catch((error) => (isConfirmed(error) ? deleteMedia(id, {force: true}) : Promise.reject(error))),
    );
    const inUseFailures = result.failures.filter(({error}) => isInUseError(error));

    if (inUseFailures.length === 0) {
        return result;
    }

    const retryResult = await deleteMediaItems(
        inUseFailures.map(({id}) => id),
        dependencies,
        inUseFailures.flatMap(({error}) => error.details.playlists),
    );

    return {
        succeededIds: [...result.succeededIds, ...retryResult.succeededIds],
        failures: [...result.failures.filter(({error}) => !isInUseError(error)), ...retryResult.failures],
    };
}
