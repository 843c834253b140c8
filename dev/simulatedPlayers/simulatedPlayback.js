import {listDueItems, selectContent} from '../../player/playback/content.js';

const IDLE_CHECK_INTERVAL_SEC = 10;

/** Steps through the items of a config on a timer, and logs a play for each, without loading any media. */
export function createSimulatedPlayback(firstItemIndex) {
    const plays = [];
    let currentItem;
    let timeoutId;

    function playItem(config, itemIndex) {
        const startedAt = new Date();
        const items = listDueItems(selectContent(config, startedAt));

        function finishItem() {
            if (currentItem) {
                plays.push({mediaId: currentItem.mediaId, startedAt, durationMs: currentItem.durationSec * 1_000});
            }

            playItem(config, itemIndex + 1);
        }

        clearTimeout(timeoutId);
        currentItem = items[itemIndex % items.length];
        timeoutId = setTimeout(finishItem, (currentItem?.durationSec ?? IDLE_CHECK_INTERVAL_SEC) * 1_000);
    }

    return {
        applyConfig: (config) => playItem(config, firstItemIndex),
        /** Returns undefined while the screen is idle. */
        getCurrentItem: () => currentItem,
        takePlays: () => plays.splice(0),
        stop: () => clearTimeout(timeoutId),
    };
}
