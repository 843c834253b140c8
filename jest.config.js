const UNTRANSPILED_PACKAGES = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@shopify/flash-list',
    '@fortawesome/react-native-fontawesome',
    '@sayem314',
    'gifted-charts-core',
    'uuid',
];

const REACT_NATIVE_PROJECT = {
    preset: '@react-native/jest-preset',
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

function defineProject(displayName, directory, options = {}) {
    return {displayName, testMatch: [`<rootDir>/${directory}/**/*.test.js`], ...options};
}

module.exports = {
    // A screen's first render compiles React Native when the transform cache is cold.
    testTimeout: 120_000,
    projects: [
        defineProject('contract', 'contract'),
        defineProject('player', 'player'),
        defineProject('core', 'src/core'),
        defineProject('infra', 'src/infra', REACT_NATIVE_PROJECT),
        defineProject('app', 'src/app', {
            ...REACT_NATIVE_PROJECT,
            resolver: 'react-native-reanimated/jest/resolver',
            // The entry that phones get, with its patch.
            moduleNameMapper: {'^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src'},
            setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/src/app/__tests__/setup.js'],
        }),
    ],
};
