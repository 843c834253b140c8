const {configs: ecmaScriptConfigs} = require('eslint-plugin-es-x');

const NATIVE_MODULES = [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-background-fetch',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-webview',
];
// From the lowest to the highest. A directory imports only from those before it.
const SERVER_PLATFORM = ['fonts', 'http', 'pages', 'database', 'jobs', 'mail', 'storage', 'events', 'commands'];
const SERVER_FEATURES = [
    'auth',
    'accounts',
    'emailAddresses',
    'folders',
    'media',
    'screens',
    'playlists',
    'groups',
    'users',
    'recovery',
    'webPages',
    'renditions',
    'signs',
    'players',
    'activity',
    'reports',
    'uptime',
    'alerts',
    'push',
    'alertMail',
    'dashboard',
    'signup',
    'deletion',
    'system',
];
const TEST_FILES = ['**/__tests__/**'];

/** Matches a directory by its import prefix, its workspace name or a relative path. */
function restrictDirectory(name) {
    return {group: [`/${name}/*`, `@vitrina/${name}`, `./${name}/*`, `**/../${name}/*`], message: `This layer must not import ${name}/.`};
}

const NO_TOOLING = ['dev', 'e2e', 'bench'].map(restrictDirectory);
const NOT_FOR_SERVER = ['src', 'app', 'core', 'infra', 'player'];
const NO_REACT = {group: ['/react', '/react-*', '@react-*/*'], message: 'This layer must not depend on React or React Native.'};
const NO_ADAPTER_LIBRARIES = {group: [...NATIVE_MODULES, '/axios'], message: 'Only src/infra imports this library. Use a port.'};
const NO_NAVIGATION = {group: ['@react-navigation/*'], message: 'Only src/app/navigation imports react-navigation.'};
const NO_RECOIL = {group: ['/recoil'], message: 'Only src/app/store imports recoil.'};
const NO_REACT_I18NEXT = {group: ['/react-i18next'], message: 'Import useTranslation from app/i18n.'};
const APP_RESTRICTIONS = [NO_ADAPTER_LIBRARIES, NO_NAVIGATION, NO_RECOIL, NO_REACT_I18NEXT];

const MISSING_ON_PHONES = 'Hermes or React Native lacks this API or implements only part of it.';
const PHONE_RUNTIME_RULES = {
    'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams', 'document', 'navigator', 'structuredClone', 'window'].map((name) => ({
            name,
            message: MISSING_ON_PHONES,
        })),
    ],
    'no-restricted-properties': [
        'error',
        ...[
            ...['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'].map((property) => ({property})),
            ...Object.entries({
                AbortSignal: ['abort', 'any', 'timeout'],
                Array: ['fromAsync'],
                Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
            }).flatMap(([object, properties]) => properties.map((property) => ({object, property}))),
        ].map((restriction) => ({...restriction, message: MISSING_ON_PHONES})),
    ],
};

// eslint-plugin-compat checks globals and most static members, but no method of an instance. esbuild lowers newer syntax.
const NEWER_METHOD_RULE_NAMES = [2019, 2020, 2021, 2022, 2023, 2024]
    .flatMap((year) => [`no-new-in-es${year}`, `no-new-in-es${year}-intl-api`])
    .flatMap((configName) => Object.keys(ecmaScriptConfigs[configName].rules))
    .filter((ruleName) => /-prototype-|global-this/.test(ruleName));
const NEWER_DOM_METHODS = [
    ...['getAnimations', 'replaceChildren', 'requestVideoFrameCallback', 'roundRect', 'throwIfAborted', 'toggleAttribute'].map(
        (property) => ({property}),
    ),
    ...['abort', 'any', 'timeout'].map((property) => ({object: 'AbortSignal', property})),
];
const TV_RUNTIME_CONFIG = {
    plugins: ['compat', 'es-x'],
    settings: {browsers: ['chrome 68'], lintAllEsApis: true, 'es-x': {aggressive: true}},
    rules: {
        'compat/compat': 'error',
        'no-restricted-properties': ['error', ...NEWER_DOM_METHODS.map((method) => ({...method, message: 'Chromium 68 lacks this API.'}))],
        ...Object.fromEntries(NEWER_METHOD_RULE_NAMES.map((ruleName) => [ruleName, 'error'])),
    },
};

// React Compiler skips or miscompiles code that breaks these rules.
const REACT_COMPILER_RULES = Object.fromEntries(
    ['globals', 'immutability', 'preserve-manual-memoization', 'set-state-in-render', 'static-components'].map((name) => [
        `react-hooks/${name}`,
        'error',
    ]),
);

function defineLayer(files, restrictedDirectories, restrictedLibraries = []) {
    const patterns = [...NO_TOOLING, ...restrictedDirectories.map(restrictDirectory), ...restrictedLibraries];

    return {files, excludedFiles: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function defineAppLayer(files, exemptRestriction) {
    const restrictedLibraries = APP_RESTRICTIONS.filter((restriction) => restriction !== exemptRestriction);

    return defineLayer(files, ['infra', 'server', 'player'], restrictedLibraries);
}

function defineServerLayers(parentDirectory, names, otherPatterns) {
    return names.map((name, index) =>
        defineLayer(
            [`server/${parentDirectory}/${name}/**`],
            [...NOT_FOR_SERVER, 'admin'],
            [
                ...otherPatterns,
                ...names
                    .slice(index + 1)
                    .map((higherName) => ({group: [`**/../${higherName}/*`], message: `${name}/ is below ${higherName}/.`})),
            ],
        ),
    );
}

module.exports = {
    root: true,
    extends: '@react-native',
    env: {es2022: true},
    ignorePatterns: ['/android/', '/ios/', '/data/', '/player/dist/', '/screenshots/', '!.eslintrc.js', '!.prettierrc.js'],
    overrides: [
        defineLayer(['./index.js'], ['server', 'player']),
        defineLayer(['contract/**'], ['src', 'app', 'core', 'infra', 'server', 'player'], [NO_REACT]),
        defineLayer(['server/**'], NOT_FOR_SERVER),
        defineLayer(['server/platform/**'], [...NOT_FOR_SERVER, 'admin', 'features']),
        ...defineServerLayers('platform', SERVER_PLATFORM, [restrictDirectory('features')]),
        ...defineServerLayers('features', SERVER_FEATURES, []),
        defineLayer(['player/**'], ['src', 'app', 'core', 'infra', 'server'], [NO_REACT]),
        defineLayer(['src/core/**'], ['app', 'infra', 'server', 'player'], [NO_REACT, NO_ADAPTER_LIBRARIES, NO_RECOIL]),
        defineLayer(['src/infra/**'], ['app', 'server', 'player'], [NO_NAVIGATION, NO_RECOIL]),
        defineAppLayer(['src/app/**']),
        defineAppLayer(['src/app/i18n/**'], NO_REACT_I18NEXT),
        defineAppLayer(['src/app/navigation/**'], NO_NAVIGATION),
        defineAppLayer(['src/app/store/**'], NO_RECOIL),
        {files: ['./index.js', 'src/**', 'contract/**'], excludedFiles: TEST_FILES, rules: PHONE_RUNTIME_RULES},
        {files: ['player/**'], excludedFiles: [...TEST_FILES, 'player/build.js'], ...TV_RUNTIME_CONFIG},
        {files: ['src/app/**'], excludedFiles: TEST_FILES, rules: REACT_COMPILER_RULES},
        {files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', './*.config.js', 'player/build.js', ...TEST_FILES], env: {node: true}},
        {files: ['player/**', 'dev/**', 'e2e/**', 'bench/**'], env: {browser: true}},
    ],
};
