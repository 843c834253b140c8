// Writes the icons, launch images and colour resources of both native projects. Usage: node dev/native/generateIcons.js
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {BRAND_MARK_PATH} from '@vitrina/contract';
import sharp from 'sharp';
import {PALETTES} from '../../src/app/theme/tokens.js';
import {ANDROID_MAIN_DIRECTORY, IOS_ASSET_CATALOG, resolveProjectPath} from './projectPaths.js';

const ACCENT = {light: PALETTES.light.accent, dark: PALETTES.dark.accent};
const BACKGROUND = {light: PALETTES.light.background, dark: PALETTES.dark.background};
const WHITE = '#FFFFFF';
const COLOR_SCHEMES = ['light', 'dark'];

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_ICON_SIZE_DP = 48;
const ANDROID_SPLASH_SIZE_DP = 288;
const LAUNCH_MARK_SIZE = 120;
const ROUNDED_CORNER_RADIUS = 22;
const IOS_ICON_GROUPS = [
    {idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3]},
    {idiom: 'ipad', sizes: [20, 29, 40], scales: [1, 2]},
    {idiom: 'ipad', sizes: [76, 83.5], scales: [2]},
    {idiom: 'ios-marketing', sizes: [1024], scales: [1]},
];

async function writeAsset(filePath, content) {
    await mkdir(path.dirname(resolveProjectPath(filePath)), {recursive: true});
    await writeFile(resolveProjectPath(filePath), content);
}

function createSvg(content) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>\n`;
}

function createMarkElement(color, scale) {
    return `<path transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}" fill-rule="evenodd" d="${BRAND_MARK_PATH}"/>`;
}

function createIconSvg(cornerRadius) {
    return createSvg(`<rect width="100" height="100" rx="${cornerRadius}" fill="${ACCENT.light}"/>${createMarkElement(WHITE, 0.7)}`);
}

function renderPng(svg, pixelSize) {
    return sharp(Buffer.from(svg)).resize(pixelSize, pixelSize).png({compressionLevel: 9});
}

function createVectorDrawable({sizeDp, scale, color}) {
    return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale.toFixed(3)}" android:scaleY="${scale.toFixed(3)}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${BRAND_MARK_PATH}" />
    </group>
</vector>
`;
}

function createColorResources(colors) {
    const elements = Object.entries(colors).map(([name, color]) => `    <color name="${name}">${color}</color>\n`);

    return `<resources>\n${elements.join('')}</resources>\n`;
}

async function writeAndroidAssets() {
    const resources = {
        // Launchers mask an adaptive icon, and only its central 66 dp circle is always visible.
        'drawable/ic_launcher_foreground.xml': createVectorDrawable({sizeDp: 108, scale: 0.46, color: WHITE}),
        'drawable/ic_notification.xml': createVectorDrawable({sizeDp: 24, scale: 1, color: WHITE}),
        'drawable/launch_mark.xml': createVectorDrawable({
            sizeDp: ANDROID_SPLASH_SIZE_DP,
            scale: LAUNCH_MARK_SIZE / ANDROID_SPLASH_SIZE_DP,
            color: '@color/accent',
        }),
        'values/colors.xml': createColorResources({
            accent: ACCENT.light,
            background: BACKGROUND.light,
            ic_launcher_background: ACCENT.light,
        }),
        'values-night/colors.xml': createColorResources({accent: ACCENT.dark, background: BACKGROUND.dark}),
    };

    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
        resources[`mipmap-${density}/ic_launcher.png`] = renderPng(createIconSvg(ROUNDED_CORNER_RADIUS), ANDROID_ICON_SIZE_DP * scale);
        resources[`mipmap-${density}/ic_launcher_round.png`] = renderPng(createIconSvg(50), ANDROID_ICON_SIZE_DP * scale);
    }

    for (const [filePath, content] of Object.entries(resources)) {
        await writeAsset(`${ANDROID_MAIN_DIRECTORY}/res/${filePath}`, content);
    }

    await writeAsset(`${ANDROID_MAIN_DIRECTORY}/ic_launcher-playstore.png`, renderPng(createIconSvg(0), 512));
}

function writeCatalogContents(setName, contents) {
    const json = JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2);

    return writeAsset(`${IOS_ASSET_CATALOG}/${setName}/Contents.json`, `${json}\n`);
}

async function writeImageSet(setName, images) {
    for (const {png, entry} of images) {
        await writeAsset(`${IOS_ASSET_CATALOG}/${setName}/${entry.filename}`, png);
    }

    await writeCatalogContents(setName, {images: images.map(({entry}) => entry)});
}

function createUniversalEntry(colorScheme) {
    return {idiom: 'universal', ...(colorScheme === 'dark' && {appearances: [{appearance: 'luminosity', value: 'dark'}]})};
}

function writeColorSet(name, colorsByScheme) {
    const colors = COLOR_SCHEMES.map((colorScheme) => {
        const [red, green, blue] = colorsByScheme[colorScheme].match(/\w\w/g).map((hexDigits) => `0x${hexDigits}`);

        return {...createUniversalEntry(colorScheme), color: {'color-space': 'srgb', components: {red, green, blue, alpha: '1.000'}}};
    });

    return writeCatalogContents(`${name}.colorset`, {colors});
}

function createAppIcon(idiom, size, scale) {
    return {
        // The App Store rejects an icon that has an alpha channel.
        png: renderPng(createIconSvg(0), size * scale).removeAlpha(),
        entry: {idiom, size: `${size}x${size}`, scale: `${scale}x`, filename: `icon-${size * scale}.png`},
    };
}

function createLaunchMark(colorScheme, scale) {
    return {
        png: renderPng(createSvg(createMarkElement(ACCENT[colorScheme], 1)), LAUNCH_MARK_SIZE * scale),
        entry: {...createUniversalEntry(colorScheme), scale: `${scale}x`, filename: `mark-${colorScheme}@${scale}x.png`},
    };
}

async function writeIosAssets() {
    const appIcons = IOS_ICON_GROUPS.flatMap(({idiom, sizes, scales}) =>
        sizes.flatMap((size) => scales.map((scale) => createAppIcon(idiom, size, scale))),
    );
    const launchMarks = COLOR_SCHEMES.flatMap((colorScheme) => [2, 3].map((scale) => createLaunchMark(colorScheme, scale)));

    await writeImageSet('AppIcon.appiconset', appIcons);
    await writeImageSet('LaunchMark.imageset', launchMarks);
    await writeColorSet('AccentColor', ACCENT);
    await writeColorSet('LaunchBackground', BACKGROUND);
}

await writeAsset('assets/icons/icon.svg', createIconSvg(ROUNDED_CORNER_RADIUS));
await writeAndroidAssets();
await writeIosAssets();
