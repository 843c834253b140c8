import {getFileKey} from '../offline/mediaPaths.js';
import {hasItemEnded, listDueItems} from './content.js';

/**
 * A config item with the `file`, `framePath` and `backdropPath` of its MediaState. One without a `file` keeps its index and is not shown.
 *
 * @typedef {{mediaId: string, durationSec: number, file?: import('../offline/mediaPaths.js').MediaFile, framePath: ?string}} PlayableItem
 */

/**
 * Returns `playingContent` without the files of the items that must not stay up for a download: those that have ended at `instant`, also by
 * a schedule that only `dueContent` has.
 */
export function disableEndedItems(playingContent, dueContent, instant, config) {
    const unscheduledKeys = new Set(dueContent.items.map(getFileKey));

    listDueItems(dueContent).forEach((item) => unscheduledKeys.delete(getFileKey(item)));

    const items = playingContent.items.map((item) =>
        unscheduledKeys.has(getFileKey(item)) || hasItemEnded(item, instant, config)
            ? {...item, file: undefined, framePath: null, backdropPath: null}
            : item,
    );

    return {...playingContent, items};
}

/**
 * Returns `dueContent` with PlayableItems, or null while `playingContent` has to stay because the first file is not downloaded.
 * Media whose new version is not downloaded plays in its previous version.
 */
export function resolvePlayableContent(dueContent, playingContent, library) {
    const playingItemsByKey = new Map(
        playingContent.items.filter(({file}) => library.hasFile(file?.path)).map((item) => [getFileKey(item), item]),
    );
    const getFailureReason = ({mediaId, page}) => library.getState(mediaId, page).failureReason;

    const items = dueContent.items.map((item) => {
        const {file, framePath, backdropPath} = library.getState(item.mediaId, item.page);
        const previousItem = playingItemsByKey.get(getFileKey(item));

        if (item.isOutOfSchedule) {
            return item;
        }

        if (!file && previousItem) {
            const {durationSec, expiresAt, overriddenPlaylistId, playlistSchedule, schedule} = item;

            return {...previousItem, durationSec, expiresAt, overriddenPlaylistId, playlistSchedule, schedule};
        }

        return {...item, file, framePath, backdropPath};
    });

    const dueItems = listDueItems({items});
    const firstItem = dueItems.find((item) => item.file || !getFailureReason(item));
    // A network failure is temporary, so it does not justify an empty panel.
    const canStart = firstItem ? Boolean(firstItem.file) : !dueItems.some((item) => getFailureReason(item) === 'download_failed');
    const canContinue = dueContent.id === playingContent.id && dueItems.some((item) => playingItemsByKey.has(getFileKey(item)));

    return canStart || canContinue || playingItemsByKey.size === 0 ? {id: dueContent.id, items} : null;
}

/** Returns the paths of the files that the PlayableItems of `content` use. */
export function listContentPaths(content) {
    return [].concat(...content.items.map(({file, framePath, backdropPath}) => [file?.path, framePath, backdropPath])).filter(Boolean);
}
