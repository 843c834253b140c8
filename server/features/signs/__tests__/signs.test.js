import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {SIGN_LIMITS, SIGN_TEMPLATES} from '@vitrina/contract';
import {assertApiError} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {decodeImage, readColorName} from '../../../testing/pixels.js';
import {createTestImage, createUploadForm, uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {startTestServer} from '../../../testing/testServer.js';

const OFFER = {template: 'offer', headline: 'Plăcintă <b>&amp; 🥧', price: '12 lei'};
const SIZES = [{width: 320, height: 180}];

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

const createSign = async (sign, client = operator) => waitUntilProcessed(client, await client.post('/media', {type: 'sign', sign}));
const downloadFile = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const readTopColor = async (url) => readColorName(await downloadFile(url), 0.9, 0.1);

async function readRefusedFields(sign) {
    const response = await operator.request('POST', '/media', {type: 'sign', sign});

    assertApiError(response, 400, 'validation_failed');

    return response.body.error.details.issues.map(({field, characters = []}) => [field, ...characters].join(' '));
}

test('a new sign is ready, and its url is a landscape picture', async () => {
    const item = await createSign(OFFER);

    assertFields(item, {type: 'sign', status: 'ready', name: OFFER.headline, sign: OFFER, width: 1_920, height: 1_080});
    assertFields(await decodeImage(await downloadFile(item.url)), {width: 1_920, height: 1_080});
    assertFields(await decodeImage(await downloadFile(item.thumbnailUrl)), {width: 480, height: 270});
    assert.deepEqual(await operator.get(`/media/${item.id}`), item);
});

test('the name follows the headline until the item is renamed', async () => {
    const path = `/media/${(await createSign(OFFER)).id}`;

    assert.equal((await operator.patch(path, {sign: {...OFFER, headline: 'Apple\npie'}})).name, 'Apple pie');
    await operator.patch(path, {name: 'Window'});
    assert.equal((await operator.patch(path, {sign: OFFER})).name, 'Window');
});

test("a player gets a picture of its screen's shape, and after an edit in the first config", async () => {
    const stripSize = {width: 1_920, height: 360};
    const client = await server.createOperator();
    const {id} = await createSign(OFFER, client);
    const playlist = await client.post('/playlists', {name: 'Counter', items: [{mediaId: id}]});
    const player = await pairTestPlayer(client, {playlistId: playlist.id, resolution: '1920x360'});
    const getItem = (config) => config.playlists[0].items[0];
    const findStrip = (config) => getItem(config).renditions.find(({height}) => height === stripSize.height);
    let {config} = player;

    while (!findStrip(config)) {
        config = await player.takeConfig();
    }

    const {url} = await waitUntilProcessed(client, await client.patch(`/media/${id}`, {sign: {...OFFER, price: '13 lei'}}));

    while (getItem(config).url !== url) {
        config = await player.takeConfig();
    }

    assert.notEqual(url, getItem(player.config).url);
    assertFields(await decodeImage(await downloadFile(findStrip(config).url)), stripSize);
    await player.disconnect();
});

test('with baseSign, an edit of a sign that has changed is refused, and a repeated edit succeeds', async () => {
    const path = `/media/${(await createSign(OFFER)).id}`;
    const edit = {baseSign: OFFER, sign: {...OFFER, price: '13 lei'}};
    const {url} = await operator.patch(path, edit);
    const response = await operator.request('PATCH', path, {baseSign: OFFER, sign: {...OFFER, body: 'Warm'}});

    assertApiError(response, 409, 'sign_conflict');
    assert.deepEqual(response.body.error.details, {sign: edit.sign});
    assertFields(await operator.patch(path, edit), {url, sign: edit.sign});
});

test('text beyond a limit and characters without a glyph are refused at their field', async () => {
    const row = {label: 'Tea', price: '7'};

    assert.deepEqual(await readRefusedFields({...OFFER, headline: ' '}), ['sign.headline']);
    assert.deepEqual(await readRefusedFields({...OFFER, body: 'a'.repeat(SIGN_LIMITS.bodyLength + 1)}), ['sign.body']);
    assert.deepEqual(await readRefusedFields({...OFFER, rows: Array(SIGN_LIMITS.rows + 1).fill(row)}), ['sign.rows']);
    assert.deepEqual(await readRefusedFields({...OFFER, rows: [row, {...row, label: 'Sushi 寿司'}]}), ['sign.rows.1.label 寿 司']);
});

test('a preview equals a screen picture of its size, and omits and lists unsupported characters', async () => {
    const size = {width: 1_280, height: 720};
    const playlist = await operator.post('/playlists', {name: 'Counter', items: [{mediaId: (await createSign(OFFER)).id}]});
    const player = await pairTestPlayer(operator, {playlistId: playlist.id, resolution: '1280x720'});
    const findPicture = ({playlists}) => playlists[0].items[0].renditions.find(({width}) => width === size.width);
    const {url} = findPicture(player.config) ?? findPicture(await player.takeConfig(findPicture));
    const preview = await operator.post('/signs/preview', {sign: {...OFFER, price: '12 lei茶'}, sizes: [size]});

    assert.deepEqual(preview.unsupportedCharacters, ['茶']);
    assert.ok((await downloadFile(preview.pictureUrls[0])).equals(await downloadFile(url)));
    await player.disconnect();
});

test('an emoji is drawn in colour', async () => {
    const {pictureUrls} = await operator.post('/signs/preview', {sign: {template: 'notice', headline: '🟩'}, sizes: SIZES});

    assert.deepEqual((await decodeImage(await downloadFile(pictureUrls[0]))).getPixel(0.5, 0.5), [0x78, 0xb1, 0x59]);
});

test('every template is drawn at extreme aspect ratios', async () => {
    const {id: photoMediaId} = await uploadTestImage(operator);
    const {minPreviewLength, maxPreviewLength} = SIGN_LIMITS;
    const sizes = [
        {width: minPreviewLength, height: maxPreviewLength},
        {width: maxPreviewLength, height: minPreviewLength},
    ];

    for (const template of SIGN_TEMPLATES) {
        const sign = {...OFFER, template, photoMediaId, body: '\u200b', rows: [{label: '\u200b', price: '7'}]};
        const {pictureUrls} = await operator.post('/signs/preview', {sign, sizes});

        assertFields(await decodeImage(await downloadFile(pictureUrls[1])), sizes[1]);
    }
});

test('a sign follows a replacement of its photo, and outlives its confirmed deletion', async () => {
    const photo = await uploadTestImage(operator, {color: 'red'});
    const item = await createSign({...OFFER, photoMediaId: photo.id});

    assert.equal(await readTopColor(item.url), 'red');
    await waitUntilProcessed(
        operator,
        await operator.put(`/media/${photo.id}/file`, createUploadForm(await createTestImage({color: 'blue'}))),
    );
    assert.equal(await readTopColor((await waitUntilProcessed(operator, item)).url), 'blue');

    const response = await operator.request('DELETE', `/media/${photo.id}`);

    assertApiError(response, 409, 'media_in_use');
    assert.deepEqual(response.body.error.details.signs, [{id: item.id, name: item.name}]);
    await operator.post('/media/delete', {mediaIds: [photo.id], confirmedSignIds: [item.id]});

    const {sign, url} = await waitUntilProcessed(operator, item);

    assert.deepEqual(sign, {...OFFER, photoMediaId: null});
    assert.ok((await downloadFile(url)).equals(await downloadFile((await createSign(OFFER)).url)));
});

test("a photo must be an image of the sign's own account", async () => {
    const sign = {...OFFER, photoMediaId: (await uploadTestImage(await server.createOperator(), {color: 'red'})).id};

    assertApiError(await operator.request('POST', '/media', {type: 'sign', sign}), 404, 'not_found');
    assertApiError(await operator.request('POST', '/signs/preview', {sign, sizes: SIZES}), 404, 'not_found');
    assert.deepEqual(await readRefusedFields({...OFFER, photoMediaId: (await createSign(OFFER)).id}), ['sign.photoMediaId']);
});
