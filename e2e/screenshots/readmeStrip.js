import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from '../../dev/paths.js';
import {takeScreenshot, waitForContent} from './capture.js';
import {HEIGHT_BY_WIDTH} from './options.js';

const STRIP_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screenshots.webp');
const SCALE = 2;
const WIDTH = 390 * SCALE;
const HEIGHT = HEIGHT_BY_WIDTH[390] * SCALE;
const GAP = 20 * SCALE;

function renderFrame(attributes) {
    return Buffer.from(
        `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${24 * SCALE}" ${attributes}/></svg>`,
    );
}

function roundCorners(screenshot) {
    return sharp(screenshot)
        .composite([{input: renderFrame('fill="none" stroke="#C9C6BD" stroke-width="6"')}, {input: renderFrame(''), blend: 'dest-in'}])
        .toBuffer();
}

/** Writes the README's five phone screenshots as one picture with a transparent background. Resolves to its path. */
export async function writeReadmeStrip({harness, users, ids}) {
    const pathByTestId = {
        dashboard: '/',
        screens: '/screens',
        'screen-settings': `/screens/${ids.screens['Shop window']}/settings`,
        'media-library': `/media?folderId=${ids.folders['Café']}`,
        'playlist-editor': `/playlists/${ids.playlists.Lunch}`,
    };
    const layers = [];

    for (const [testId, appPath] of Object.entries(pathByTestId)) {
        const app = await harness.openApp({user: users.operator, path: appPath, deviceScaleFactor: SCALE});

        await waitForContent(app, testId);
        await app.page.waitForLoadState('networkidle');
        layers.push({input: await roundCorners(await takeScreenshot(app.page)), left: layers.length * (WIDTH + GAP), top: 0});
        await harness.closeDevices([app]);
    }

    await sharp({create: {width: layers.length * (WIDTH + GAP) - GAP, height: HEIGHT, channels: 4, background: '#0000'}})
        .composite(layers)
        .webp({quality: 92, smartSubsample: true})
        .toFile(STRIP_PATH);

    return STRIP_PATH;
}
