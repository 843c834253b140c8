import {listDueItems} from './content.js';

/**
 * A config item with the `file` and `framePath` of its MediaState. One without a `file` keeps its index in the loop and is skipped.
 *
 * @typedef {{mediaId: string, durationSec: number, file?: import('../offline/mediaPaths.js').MediaFile, framePath: ?string}} PlayableItem
 */

/**
 * Returns `dueContent` with PlayableItems, or null while `playingContent` has to stay because the first file is not downloaded.
 * Media whose new version is not downloaded plays in its previous version.
 */
export function resolvePlayableContent(dueContent, playingContent, library) {
    const playingItemsById = new Map(
        playingContent.items.filter(({file}) => library.hasFile(file?.path)).map((item) => [item.mediaId, item]),
    );
    const getFailureReason = ({mediaId}) => library.getState(mediaId).failureReason;

    const items = dueContent.items.map((item) => {
        const {file, framePath} = library.getState(item.mediaId);
        const previousItem = playingItemsById.get(item.mediaId);

        if (item.isOutOfSchedule) {
            return item;
        }

        return !file && previousItem ? {...previousItem, durationSec: item.durationSec} : {...item, file, framePath};
    });

    const dueItems = listDueItems({items});
    const firstItem = dueItems.find((item) => item.file || !getFailureReason(item));
    // A network failure is temporary, so it does not justify an empty panel.
    const canStart = firstItem ? Boolean(firstItem.file) : !dueItems.some((item) => getFailureReason(item) === 'download_failed');
    const canContinue = dueContent.id === playingContent.id && dueItems.some(({mediaId}) => playingItemsById.has(mediaId));

    return canStart || canContinue || playingItemsById.size === 0 ? {id: dueContent.id, items} : null;
}

/** Returns the paths of the files that the PlayableItems of `content` use. */
export function listContentPaths(content) {
    return [...content.items.map(({file}) => file?.path), ...content.items.map(({framePath}) => framePath)].filter(Boolean);
}
