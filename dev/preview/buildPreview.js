import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {glob} from 'tinyglobby';
import {CACHE_DIRECTORY, PROJECT_DIRECTORY} from '../paths.js';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');
const INPUT_PATTERNS = ['{src,contract,patches,dev/devTools,dev/preview,dev/referenceApp,dev/standIns}/**', '*.json', 'babel.config.js'];
const INLINE_SCRIPT_OPTION_PATTERN = /^(-e|-p|-pe|--eval|--print)(=|$)/;

/** Metro's workers inherit `process.execArgv`, so each would run the inline script again and start workers of its own. */
function assertScriptFile() {
    const option = process.execArgv.map((argument) => INLINE_SCRIPT_OPTION_PATTERN.exec(argument)?.[1]).find(Boolean);

    if (option) {
        throw new Error(
            `buildPreview must run from a script file, got node ${option}: Metro's workers would inherit it and fork recursively`,
        );
    }
}

async function computeInputHash() {
    const filePaths = await glob(INPUT_PATTERNS, {cwd: PROJECT_DIRECTORY, ignore: ['**/__tests__/**', '**/node_modules/**']});
    const hash = createHash('sha256');

    for (const filePath of filePaths.sort()) {
        hash.update(`${filePath}\0`).update(readFileSync(path.join(PROJECT_DIRECTORY, filePath)));
    }

    return hash.digest('hex').slice(0, 16);
}

async function compileBundle(mode, entryName) {
    // Imported on demand, so that a cache hit does not pay for loading Metro.
    const {default: Metro} = await import('metro');
    const {BUNDLE_OPTIONS, createMetroConfig} = await import('./metroConfig.js');
    const {code} = await Metro.runBuild(createMetroConfig(), {
        ...BUNDLE_OPTIONS,
        entry: `dev/${entryName}/index.js`,
        dev: mode === 'development',
    });

    return code;
}

/**
 * Builds a web bundle, or reads it from .cache/preview when no input has changed.
 *
 * @param {'development' | 'production'} [mode] Development reports React's warnings; production is the one to time.
 * @param {'preview' | 'devTools' | 'referenceApp'} [entryName] The app, the dev tools page, or the benchmarks' reference.
 * @returns {Promise<Buffer>}
 */
export async function buildPreview(mode = 'development', entryName = 'preview') {
    assertScriptFile();

    const bundleName = `${entryName}-${mode}-${await computeInputHash()}.js`;
    const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);

    if (!existsSync(bundlePath)) {
        const temporaryPath = `${bundlePath}.${process.pid}`;

        await mkdir(OUTPUT_DIRECTORY, {recursive: true});
        await writeFile(temporaryPath, await compileBundle(mode, entryName));
        await rename(temporaryPath, bundlePath);

        const outdatedPaths = await glob(`${entryName}-${mode}-*.js`, {cwd: OUTPUT_DIRECTORY, ignore: bundleName, absolute: true});

        await Promise.all(outdatedPaths.map((outdatedPath) => rm(outdatedPath, {force: true})));
    }

    return readFile(bundlePath);
}
