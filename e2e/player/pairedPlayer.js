import {isDeepStrictEqual} from 'node:util';
import {MEDIA_CACHE_NAME} from '../../player/offline/mediaPaths.js';
import {waitForScreen} from '../../server/testing/testPlayer.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {readPixels} from './pixels.js';

/** Runs in the page. */
async function listCachedUrls(cacheName) {
    const requests = await (await caches.open(cacheName)).keys();

    return navigator.serviceWorker.controller && requests.map(({url}) => url).sort();
}

/** Returns playlist items. By default an image or web page stays for an hour and a video for its length. */
export function createItems(mediaItems, stillDurationSec = 3_600) {
    return mediaItems.map(({id, type}) => ({mediaId: id, ...(type !== 'video' && {durationSec: stillDurationSec})}));
}

/**
 * Opens the real player, pairs it to the account of `operator` and waits until it has applied its config. Other options go to
 * `harness.openPlayer`.
 *
 * @param {object} [options]
 * @param {object[]} [options.items] The items of a new playlist for the screen.
 */
export async function openPairedPlayer(harness, operator, {items, ...playerOptions} = {}) {
    const playlist = items && (await operator.post('/playlists', {name: 'Lobby loop', items}));
    const player = await harness.openPlayer(playerOptions);
    const screen = await player.pairScreen(operator, {playlistId: playlist?.id});
    const screenPath = `/screens/${screen.id}`;

    async function applyChanges(path, changes) {
        await operator.patch(path, changes);

        return waitUntilApplied();
    }

    function waitUntilApplied() {
        return waitForScreen(operator, screen.id, ({configVersion, appliedConfigVersion}) => appliedConfigVersion === configVersion);
    }

    const readCenterColor = async () => (await readPixels(await player.page.screenshot())).getColor(0.5, 0.5);

    await waitUntilApplied();

    return Object.assign(player, {
        screen,
        playlist,
        waitForScreen: (matchesScreen) => waitForScreen(operator, screen.id, matchesScreen),
        waitUntilApplied,
        readCenterColor,
        waitForCenterColor: (color) => waitUntil(async () => (await readCenterColor()) === color),
        /** Both resolve to the Screen once the player has applied the change. */
        updateScreen: (changes) => applyChanges(screenPath, changes),
        updatePlaylist: (changes) => applyChanges(`/playlists/${playlist.id}`, changes),
        sendCommand: (name) => operator.post(`${screenPath}/${name}?confirm=true`),

        /** Waits until a service worker controls the page and the media cache holds the files of `mediaItems` and no others. */
        waitForCachedMedia(mediaItems) {
            const expectedUrls = mediaItems.map(({url}) => url).sort();

            return waitUntil(async () => isDeepStrictEqual(await player.page.evaluate(listCachedUrls, MEDIA_CACHE_NAME), expectedUrls));
        },

        /** Waits for an uploaded screenshot whose bytes pass `assertScreenshot`, and otherwise fails with its last error. */
        async waitForScreenshot(assertScreenshot) {
            let checkedUrl = null;
            let lastError;

            do {
                const previousUrl = checkedUrl;

                try {
                    checkedUrl = (await waitForScreen(operator, screen.id, ({screenshotUrl}) => screenshotUrl !== previousUrl))
                        .screenshotUrl;
                } catch (timeoutError) {
                    throw lastError ?? timeoutError;
                }

                lastError = await assertScreenshot(await operator.get(checkedUrl)).then(
                    () => null,
                    (error) => error,
                );
            } while (lastError);
        },
    });
}
