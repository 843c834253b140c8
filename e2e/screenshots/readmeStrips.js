import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from '../../dev/paths.js';
import {CAFE_PRICE_LIST} from '../../dev/seed/seedSigns.js';
import {takeScreenshot, waitForContent} from './capture.js';
import {HEIGHT_BY_WIDTH} from './options.js';

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');
const SCALE = 2;
const HEIGHT = HEIGHT_BY_WIDTH[390] * SCALE;
const GAP = 20 * SCALE;
const TV_BEZEL = 12 * SCALE;

async function roundCorners(picture, radius) {
    const {width, height} = await sharp(picture).metadata();
    const renderFrame = (attributes) =>
        Buffer.from(`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" ${attributes}/></svg>`);

    return sharp(picture)
        .composite([{input: renderFrame('fill="none" stroke="#C9C6BD" stroke-width="6"')}, {input: renderFrame(''), blend: 'dest-in'}])
        .toBuffer({resolveWithObject: true});
}

async function capturePhone({harness, users}, {appPath, testId}) {
    const app = await harness.openApp({user: users.operator, path: appPath, deviceScaleFactor: SCALE});

    await waitForContent(app, testId);
    await app.page.waitForLoadState('networkidle');
    await app.getByTestId('sign-preview-loading').first().waitFor({state: 'detached'});

    const screenshot = await takeScreenshot(app.page);

    await harness.closeDevices([app]);

    return roundCorners(screenshot, 24 * SCALE);
}

/** Pairs a 4K player and captures it while it shows `mediaId`. */
async function captureTv({harness, users}, mediaId) {
    const playlist = await users.operator.post('/playlists', {name: 'Café prices', items: [{mediaId}]});
    const player = await harness.openPlayer({width: 1920, height: 1080, deviceScaleFactor: SCALE});

    await player.pairScreen(users.operator, {name: 'Café counter', playlistId: playlist.id});
    await player.page.getByTestId('current-item').waitFor();

    const framedScreenshot = await sharp(await takeScreenshot(player.page))
        .resize({height: HEIGHT - 2 * TV_BEZEL})
        .extend({top: TV_BEZEL, right: TV_BEZEL, bottom: TV_BEZEL, left: TV_BEZEL, background: '#161616'})
        .toBuffer();

    return roundCorners(framedScreenshot, TV_BEZEL);
}

/** Writes `pictures` side by side on a transparent background. */
async function writeStrip(fileName, pictures) {
    const layers = [];
    let left = 0;

    for (const {data, info} of pictures) {
        layers.push({input: data, left, top: 0});
        left += info.width + GAP;
    }

    await sharp({create: {width: left - GAP, height: HEIGHT, channels: 4, background: '#0000'}})
        .composite(layers)
        .webp({quality: 88, smartSubsample: true})
        .toFile(path.join(IMAGE_DIRECTORY, fileName));
}

/** Writes the README's two pictures, and resolves to their directory. */
export async function writeReadmeStrips(fixture) {
    const {ids} = fixture;
    const signId = ids.media[CAFE_PRICE_LIST.headline];
    const pages = [
        {testId: 'dashboard', appPath: '/'},
        {testId: 'sign-editor', appPath: `/media/${signId}/sign`},
        {testId: 'screens', appPath: '/screens'},
        {testId: 'screen-settings', appPath: `/screens/${ids.screens['Shop window']}/settings`},
        {testId: 'media-library', appPath: `/media?folderId=${ids.folders['Café']}`},
        {testId: 'playlist-editor', appPath: `/playlists/${ids.playlists.Lunch}`},
        {testId: 'activity-list', appPath: '/activity'},
    ];
    const pictures = [];

    for (const page of pages) {
        pictures.push(await capturePhone(fixture, page));
    }

    await writeStrip('screenshots.webp', pictures.slice(2));
    await writeStrip('phones-and-tv.webp', [...pictures.slice(0, 2), await captureTv(fixture, signId)]);

    return IMAGE_DIRECTORY;
}
