import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import path from 'node:path';
import {test} from 'node:test';
import {createTestImage} from '../server/testing/testMedia.js';
import {waitUntil} from '../server/testing/waitUntil.js';
import {setUpHarness} from './support/setUpHarness.js';
import {waitForText} from './support/waiting.js';

const harness = await setUpHarness();

const TUS_CLIENT_PATH = path.resolve(createRequire(import.meta.url).resolve('tus-js-client'), '../../../dist/tus.js');
// A decoder ignores the bytes after a PNG's last chunk.
const LARGE_PNG = Buffer.concat([await createTestImage()], 9_000_000);

async function assertUploadedOnce(operator, expectedName) {
    const {items} = await operator.get('/media');

    assert.deepEqual([items.map(({name}) => name), (await operator.get('/me')).storageUsedBytes], [[expectedName], LARGE_PNG.length]);

    return items[0];
}

/** Runs in the page. Resolves to the Media-Id. */
function uploadWithStockClient({endpoint, token, bytes, sizeBytes}) {
    return new Promise((resolve, reject) => {
        new window.tus.Upload(new Blob([new Uint8Array(bytes), new Uint8Array(sizeBytes - bytes.length)]), {
            endpoint,
            headers: {Authorization: `Bearer ${token}`},
            metadata: {name: 'Poster'},
            onError: reject,
            onSuccess: ({lastResponse}) => resolve(lastResponse.getHeader('Media-Id')),
        }).start();
    });
}

test('a large file from "Choose a file" continues after a lost network, an expired token and a restart of the app', async () => {
    const operator = await harness.server.createOperator();
    const app = await harness.openApp({user: operator, path: '/media'});
    const offsets = [];

    // The second request stays in flight.
    await app.page.route(
        `${harness.server.url}/uploads/*`,
        (route) => offsets.push(Number(route.request().headers()['upload-offset'])) === 2 || route.continue(),
    );
    await app.getByTestId('media-upload').click();
    await app.chooseFiles(app.getByTestId('action-file'), [{name: 'ședință ő.png', mimeType: 'image/png', buffer: LARGE_PNG}]);
    await waitUntil(() => offsets.length === 2);
    await app.setControls({isAirplaneMode: true});
    await harness.server.database.query("UPDATE sessions SET access_expires_at = 'epoch' WHERE user_id = $1", [operator.session.userId]);
    await app.relaunchApp('/media');
    await waitForText(app, 'upload-status', 'Waiting for a connection');
    assert.equal(await app.getByTestId('upload-progress').getAttribute('aria-valuenow'), '44');

    await app.setControls({isAirplaneMode: false});
    await waitForText(app, 'upload-status', 'Ready');
    assert.deepEqual(offsets, [0, 4_000_000, 4_000_000, 8_000_000]);
    await assertUploadedOnce(await operator.signIn(), 'ședință ő.png');
});

test('tus-js-client uploads from a page of another origin', async () => {
    const operator = await harness.server.createOperator();
    const {page} = await harness.openApp();

    await page.addScriptTag({path: TUS_CLIENT_PATH});

    const mediaId = await page.evaluate(uploadWithStockClient, {
        endpoint: `${harness.server.url}/uploads`,
        token: operator.token,
        bytes: [...LARGE_PNG.subarray(0, 1_000)],
        sizeBytes: LARGE_PNG.length,
    });

    assert.equal((await assertUploadedOnce(operator, 'Poster')).id, mediaId);
});
