// Builds, inspects and compiles the iOS and Android release bundles. Needs no SDK. Usage: node dev/native/checkReleaseBundles.js
import {execFileSync} from 'node:child_process';
import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {runWithTemporaryPath} from '../../server/testing/temporaryPath.js';
import {PROJECT_DIRECTORY} from '../paths.js';
import {findForbiddenModules} from './bundleRules.js';
import {resolveProjectPath} from './projectPaths.js';
import {buildReleaseBundle} from './reactNativeCli.js';
import {findUnlistedPackages} from './shippedPackages.js';

// Only inlined in the bundles, which are never run.
const API_URL = 'https://release-check.invalid';
const HERMESC_BINARIES = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc'};

async function listModulePaths(bundlePath) {
    const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

    return sources.map((source) => path.relative(PROJECT_DIRECTORY, resolveProjectPath(source)));
}

/** Resolves to the size of the bytecode in bytes. */
async function compileBundle(bundlePath) {
    const hermescPath = resolveProjectPath('node_modules/hermes-compiler/hermesc', HERMESC_BINARIES[process.platform]);
    const bytecodePath = `${bundlePath}.hbc`;

    execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], {stdio: 'inherit'});

    return (await stat(bytecodePath)).size;
}

async function checkBundle(platform, bundlePath) {
    await buildReleaseBundle({platform, apiUrl: API_URL, bundlePath});

    const modulePaths = await listModulePaths(bundlePath);
    const forbiddenPaths = findForbiddenModules(modulePaths, platform);
    const unlistedNames = findUnlistedPackages(modulePaths);

    if (forbiddenPaths.length > 0) {
        throw new Error(`The ${platform} release bundle must not contain these modules:\n${forbiddenPaths.join('\n')}`);
    }

    if (unlistedNames.length > 0) {
        throw new Error(`licenses.json lacks these packages of the ${platform} release bundle: ${unlistedNames.join(', ')}`);
    }

    if (!(await readFile(bundlePath, 'utf8')).includes(API_URL)) {
        throw new Error(`The ${platform} release bundle does not contain VITRINA_API_URL=${API_URL}`);
    }

    const megabytes = (await compileBundle(bundlePath)) / BYTES_PER_MEGABYTE;

    console.log(`${platform}: ${modulePaths.length} modules, ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

try {
    for (const platform of ['ios', 'android']) {
        await runWithTemporaryPath(`${platform}.js`, (bundlePath) => checkBundle(platform, bundlePath));
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
