import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createScreenshotReceiver} from '../screenshots.js';

const server = await startTestServer();
const operator = await server.createOperator();
const createImage = (width, height) => sharp({create: {width, height, channels: 3, background: 'teal'}});

after(() => server.stop());

function postScreenshot(player, body, contentType = 'image/jpeg') {
    return player.client.request('POST', '/player/screenshot', body, {headers: {'content-type': contentType}});
}

async function readImageMetadata(url) {
    return sharp(await server.anonymous.get(url)).metadata();
}

async function readHeaders(path) {
    const {status, headers} = await server.anonymous.request('GET', path);

    return {status, ...Object.fromEntries(headers)};
}

test('a body that is not a complete JPEG of bounded size is refused and stores nothing', async () => {
    const player = await pairTestPlayer(operator);
    const jpeg = await createImage(640, 480).jpeg().toBuffer();

    assertApiError(await postScreenshot(player, await createImage(8, 8).png().toBuffer()), 415, 'unsupported_media_type');
    assertApiError(await postScreenshot(player, Buffer.alloc(0)), 415, 'unsupported_media_type');
    assertApiError(await postScreenshot(player, {}, 'application/json'), 415, 'unsupported_media_type');
    assertApiError(await postScreenshot(player, jpeg.subarray(0, jpeg.length / 2)), 400, 'validation_failed');
    assertApiError(
        await postScreenshot(player, await createImage(6_001, 6_000).jpeg({optimiseCoding: false}).toBuffer()),
        400,
        'validation_failed',
    );
    assert.deepEqual(await server.storage.listFileKeys(), []);
});

test('each screenshot gets new URLs and a thumbnail without metadata, and its files are released later', async () => {
    const player = await pairTestPlayer(operator);
    const path = `/screens/${player.screen.id}`;
    const jpeg = await createImage(2_160, 3_840)
        .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '46/1 46/1 0/1'}})
        .jpeg()
        .toBuffer();

    assert.equal((await postScreenshot(player, jpeg)).status, 204);

    const firstScreen = await operator.get(path);

    await postScreenshot(player, await createImage(640, 360).jpeg().toBuffer());

    const secondScreen = await operator.get(path);

    assert.equal(secondScreen.revision, player.screen.revision + 2);
    assertFields(await readImageMetadata(firstScreen.screenshotUrl), {width: 1_080, height: 1_920, exif: undefined});
    assertFields(await readImageMetadata(firstScreen.screenshotThumbnailUrl), {width: 270, height: 480, exif: undefined});
    assertFields(await readImageMetadata(secondScreen.screenshotUrl), {width: 640, height: 360});

    await server.database.query('UPDATE unreferenced_files SET delete_after = now()');
    await server.context.scheduler.runTask('deleteUnreferencedFiles');
    assertFields(await readHeaders(firstScreen.screenshotUrl), {status: 404});
    assertFields(await readHeaders(secondScreen.screenshotThumbnailUrl), {status: 200});

    await operator.delete(path);
    await server.context.scheduler.runTask('deleteUnreferencedFiles');
    assert.deepEqual(await server.storage.listFileKeys(), []);
});

test('a full HD screenshot is served unchanged, unless it has metadata or trailing data', async () => {
    const player = await pairTestPlayer(operator);
    const location = '46.77N 23.59E';
    const jpeg = await createImage(1_920, 1_080).withIccProfile('srgb').jpeg().toBuffer();
    const createSegment = (marker) => Buffer.from([0xff, marker, 0, location.length + 2, ...Buffer.from(location)]);
    const insertSegment = (marker) => Buffer.concat([jpeg.subarray(0, 2), createSegment(marker), jpeg.subarray(2)]);

    async function readServedBytes(body) {
        assert.equal((await postScreenshot(player, body)).status, 204);

        return server.anonymous.get((await operator.get(`/screens/${player.screen.id}`)).screenshotUrl);
    }

    assert.deepEqual(await readServedBytes(jpeg), jpeg);

    for (const body of [...[0xe1, 0xed, 0xfe].map(insertSegment), Buffer.concat([jpeg, Buffer.from(location)])]) {
        assert.equal((await readServedBytes(body)).includes(location), false);
    }

    assertApiError(await postScreenshot(player, jpeg.subarray(0, -20)), 400, 'validation_failed');
});

test('screenshots beyond a queue of 200 are refused', async () => {
    const receiveScreenshot = createScreenshotReceiver(server.context);
    const errorCodes = await Promise.all(
        Array.from({length: 203}, (_, index) => receiveScreenshot({screenId: String(index)}, null).catch(({code}) => code)),
    );

    assert.deepEqual(errorCodes.slice(0, 200), Array(200).fill('unsupported_media_type'));
    assert.equal(errorCodes.at(-1), 'rate_limited');
});

test('the page and its service worker are revalidated, and its assets are immutable', async () => {
    const [scriptPath] = /\/player\/assets\/[\w-]+\.js/.exec(await server.anonymous.get('/player'));

    for (const path of ['/player', '/player/']) {
        const headers = await readHeaders(path);

        assertFields(headers, {status: 200, 'cache-control': 'no-cache', 'x-frame-options': undefined});
        assert.match(headers['content-security-policy'], /^default-src 'self';.*frame-src https:/);
    }

    assertFields(await readHeaders('/Player'), {status: 301, location: '/player'});
    assertFields(await readHeaders('/player/service-worker.js'), {
        status: 200,
        'cache-control': 'no-cache',
        'service-worker-allowed': '/player',
    });
    assertFields(await readHeaders(scriptPath), {status: 200, 'cache-control': 'public, max-age=31536000, immutable'});
    assertFields(await readHeaders('/player/assets/missing.js'), {status: 404});
    assertFields(await readHeaders('/player/assets/..%2Findex.html'), {status: 404});
});
