import {readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import {PROJECT_DIRECTORY} from '../paths.js';

const MAX_WORKER_COUNT = 6;
const UNWATCHED_DIRECTORIES = ['.cache', 'android', 'data', 'ios', 'screenshots'];

/** The transform profile is the one that phones get. Unminified code keeps stack traces readable. */
export const BUNDLE_OPTIONS = {platform: 'web', minify: false, unstable_transformProfile: 'hermes-stable'};

function createDirectoryPattern(directoryName) {
    return new RegExp(`^${path.join(PROJECT_DIRECTORY, directoryName).replace(/\W/g, '\\$&')}([/\\\\]|$)`);
}

function resolveRequest(context, moduleName, platform) {
    return context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
    );
}

/** @param {(event: object) => void} [onEvent] Receives Metro's reporter events. */
export function createMetroConfig(onEvent = () => {}) {
    return mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
        // Metro's cache key does not cover the Babel configuration.
        cacheVersion: readFileSync(path.join(PROJECT_DIRECTORY, 'babel.config.js'), 'utf8'),
        maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
        reporter: {update: onEvent},
        watchFolders: [PROJECT_DIRECTORY],
        resolver: {
            blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
            platforms: ['web'],
            resolveRequest,
            resolverMainFields: ['browser', 'module', 'main'],
            unstable_conditionNames: ['browser'],
        },
        transformer: {
            assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
            // The default is an absolute path, which enters the cache key and stops checkouts from sharing the transform cache.
            asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
        },
    });
}
