import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {test} from 'node:test';
import {MEDIA_CACHE_NAME} from '../../player/offline/mediaPaths.js';
import {runAdminProcess} from '../../server/testing/adminCommand.js';
import {runWithTemporaryPath} from '../../server/testing/temporaryPath.js';
import {uploadTestImage} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {setUpHarness} from '../support/setUpHarness.js';
import {createItems, openPairedPlayer} from './pairedPlayer.js';

const harness = await setUpHarness();
const {server} = harness;

/** Resolves to a player that has stored, and is showing, one red picture of 3,600 s. */
async function openPlayer() {
    const operator = await server.createOperator();
    const picture = await uploadTestImage(operator, {color: 'red'});
    const player = await openPairedPlayer(harness, operator, {items: createItems([picture])});

    // A screenshot or a batch of plays can be in flight when the token stops working.
    player.allowError(/status of 401/);
    await player.waitForCachedMedia([picture]);

    return Object.assign(player, {operator, picture});
}

async function readPlayCount(screen) {
    return (await server.database.queryRow('SELECT sum(plays) FROM daily_plays WHERE screen_id = $1', [screen.id])).sum;
}

// TRUNCATE fires no row trigger, so it revokes no token.
const restartOnEmptyDatabase = () => server.restart(() => server.database.query('TRUNCATE accounts CASCADE'));

test('plays on while the database is empty, can be paired by its corner code, and returns to its screen after a restore', async () => {
    const player = await openPlayer();
    const {page} = player;

    await runWithTemporaryPath('backup', async (directory) => {
        await runAdminProcess(server.storage, ['backup', '--directory', directory]);
        await restartOnEmptyDatabase();
        await page.keyboard.press('Escape');
        await player.readPairingCode();
        assert.equal(await player.readCenterColor(), 'red');
        await player.waitForCachedMedia([player.picture]);

        await player.pairScreen(await server.createOperator(), {name: 'Interim'});
        await page.getByRole('heading', {name: 'Interim'}).waitFor();
        assert.equal(await page.getByTestId('pairing-code').count(), 0);

        await restartOnEmptyDatabase();
        await server.restart(() => runAdminProcess(server.storage, ['restore', '--directory', directory]));
    });
    // Skips the reconnection backoff.
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await player.waitForCenterColor('red');

    assert.equal(await page.getByTestId('pairing-code').count(), 0);
});

test("a portal's page replaces neither the player nor a picture, and a stored file that fails to decode is replaced", async () => {
    const player = await openPlayer();
    const {page, picture} = player;
    const downloadRequests = [];
    const portal = http.createServer((request, response) => {
        if (picture.url.endsWith(request.url) && request.headers['cache-control'] === 'no-cache') {
            downloadRequests.push(request);
        }

        response.writeHead(200, {'content-type': 'text/html', connection: 'close'}).end('<h1>Guest Wi-Fi</h1>');
    });

    player.allowError(/WebSocket|MIME type/);
    await server.restart(async () => {
        await once(portal.listen(new URL(server.url).port, '127.0.0.1'), 'listening');

        try {
            await page.reload();
            await player.waitForCenterColor('red');
            await page.evaluate(
                async ([cacheName, url]) => (await caches.open(cacheName)).put(url, new Response('Damaged')),
                [MEDIA_CACHE_NAME, picture.url],
            );
            await (await player.context.newCDPSession(page)).send('Network.clearBrowserCache');
            await page.reload();
            await waitUntil(() => downloadRequests.length > 0);
            await player.waitForCachedMedia([]);
        } finally {
            portal.close().closeAllConnections();
        }
    });
    await page.reload();

    await player.waitForCenterColor('red');
    await player.waitForCachedMedia([picture]);
});

test('the play that a reload interrupts is kept', async () => {
    const {operator, page, screen} = await openPlayer();

    await page.reload();
    await page.getByTestId('current-item').waitFor();
    await operator.delete(`/screens/${screen.id}`);
    await waitUntil(async () => (await readPlayCount(screen)) > 1);

    assert.equal(await readPlayCount(screen), 2);
});

test('the play that is in progress at unpairing is in the report, once', async () => {
    const {operator, screen, readPairingCode} = await openPlayer();

    await operator.delete(`/screens/${screen.id}`);
    await readPairingCode();
    await waitUntil(async () => (await readPlayCount(screen)) > 0);

    assert.equal(await readPlayCount(screen), 1);
});
