import reactNativeConfig from '../../react-native.config.js';

const NON_APP_MODULE_PATTERN = /^(dev|e2e|bench|server|player)\/|^src\/.*__tests__\/|node_modules\/(react-native-web|react-dom)\//;

/** Returns the entries of `modulePaths`, which are relative to the project directory, that a release bundle for `platform` must not contain. */
export function findForbiddenModules(modulePaths, platform) {
    const unlinkedPackageNames = Object.entries(reactNativeConfig.dependencies)
        .filter(([, {platforms}]) => platforms[platform] === null)
        .map(([packageName]) => packageName);

    return modulePaths.filter(
        (modulePath) =>
            NON_APP_MODULE_PATTERN.test(modulePath) ||
            unlinkedPackageNames.some((packageName) => modulePath.includes(`node_modules/${packageName}/`)),
    );
}
