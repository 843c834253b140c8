const TEST_FILES = '**/*.test.js';

/** The import prefixes of babel.config.js. */
function createLayerPaths(sourceDirectory) {
    return Object.fromEntries(['app', 'core', 'infra'].map((layer) => [`${layer}/*`, [`${sourceDirectory}/${layer}/*`]]));
}

// Knip finds the entry points that a package.json names. `entry` lists the others.
module.exports = {
    treatConfigHintsAsErrors: true,
    workspaces: {
        '.': {
            // Metro selects a platform's file by its suffix, and the ports hold only JSDoc types.
            entry: ['src/infra/**/*.{android,ios}.js', 'src/core/ports/*.js'],
            project: ['*.js', 'src/**/*.js'],
            paths: {...createLayerPaths('./src'), 'infra/push/pushService': ['./src/infra/push/pushService.ios.js']},
            ignoreUnresolved: ['./capturePermissions', './push/pushService', './views/DateTimePicker'],
        },
        contract: {entry: ['records.js', TEST_FILES], includeEntryExports: true},
        server: {entry: ['platform/pages/assets/*.js', TEST_FILES]},
        player: {entry: ['main.js', 'offline/serviceWorker.js', TEST_FILES]},
        dev: {
            entry: [
                '{devTools,preview,referenceApp}/index.js',
                'native/{checkReleaseBundles,generateIcons,generateLicenses}.js',
                'preview/public/serviceWorker.js',
                'testing/countingReporter.js',
                TEST_FILES,
            ],
            paths: createLayerPaths('../src'),
            // preview/metroConfig.js resolves `react-native` to it.
            ignoreDependencies: ['react-native-web'],
        },
        e2e: {entry: [TEST_FILES]},
        bench: {entry: ['suites/*.js']},
    },
};
