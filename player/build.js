import {createHash, randomUUID} from 'node:crypto';
import {mkdir, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {mapScreenSettings, PLAYER_SETTING_NAMES} from '@vitrina/contract';
import {build} from 'esbuild';

// esbuild lowers syntax to this target but adds no polyfill, so the player uses no newer API or CSS property.
const BROWSER_TARGET = 'chrome68';
const ASSET_BASE_URL = '/player/assets';

const sourceDirectory = path.dirname(fileURLToPath(import.meta.url));
const outputDirectory = path.join(sourceDirectory, 'dist');
const assetDirectory = path.join(outputDirectory, 'assets');

async function bundleFiles(options, constants) {
    const definitions = Object.entries({NODE_ENV: 'production', ...constants});
    const result = await build({
        absWorkingDir: sourceDirectory,
        bundle: true,
        minify: true,
        write: false,
        target: BROWSER_TARGET,
        define: Object.fromEntries(definitions.map(([name, value]) => [`process.env.${name}`, JSON.stringify(value)])),
        ...options,
    });

    return result.outputFiles;
}

/** Renames a complete file into position, so that a running server or a concurrent build never reads a partial one. */
async function writeOutputFile(filePath, contents) {
    const temporaryPath = path.join(outputDirectory, `.${randomUUID()}.tmp`);

    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, path.resolve(outputDirectory, filePath));
}

const {version} = JSON.parse(await readFile(path.join(sourceDirectory, 'package.json'), 'utf8'));
const outputFiles = await bundleFiles(
    {
        entryPoints: ['main.js', 'styles.css'],
        outdir: assetDirectory,
        entryNames: '[name]-[hash]',
        publicPath: ASSET_BASE_URL,
        loader: {'.ttf': 'file'},
    },
    // The defaults are inlined, because importing their module would add zod to the bundle.
    {PLAYER_VERSION: version, DEFAULT_SETTINGS: mapScreenSettings(({defaultValue}) => defaultValue, PLAYER_SETTING_NAMES)},
);
const styleSheet = outputFiles.find((file) => file.path.endsWith('.css'));
const assets = outputFiles.filter((file) => file !== styleSheet);
const assetNames = assets.map((asset) => path.basename(asset.path));
const assetUrls = assetNames.map((name) => `${ASSET_BASE_URL}/${name}`);

const template = await readFile(path.join(sourceDirectory, 'index.html'), 'utf8');
// With the styles inline, the script needs no second connection, which saves a round trip.
const html = template
    .replace(
        'main.js',
        assetUrls.find((url) => url.endsWith('.js')),
    )
    .replace('<link rel="stylesheet" href="styles.css" />', () => `<style>${styleSheet.text}</style>`);

const precacheManifest = [
    {url: '/player', revision: createHash('sha256').update(html).digest('hex')},
    ...assetUrls.map((url) => ({url, revision: null})),
];
const [serviceWorker] = await bundleFiles({entryPoints: ['offline/serviceWorker.js']}, {PRECACHE_MANIFEST: precacheManifest});

// Each file is written after the files that it refers to.
await mkdir(assetDirectory, {recursive: true});
await Promise.all(assets.map((asset) => writeOutputFile(asset.path, asset.contents)));
await writeOutputFile('index.html', html);
await writeOutputFile('service-worker.js', serviceWorker.contents);

const staleNames = (await readdir(assetDirectory)).filter((name) => !assetNames.includes(name));

await Promise.all(staleNames.map((name) => rm(path.join(assetDirectory, name), {force: true})));
