import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {describe, test} from 'node:test';
import {findForbiddenModules} from '../bundleRules.js';
import {resolveProjectPath} from '../projectPaths.js';

const require = createRequire(import.meta.url);

function loadMetroConfig(apiUrl) {
    const configPath = resolveProjectPath('metro.config.js');

    process.env.VITRINA_API_URL = apiUrl;
    delete require.cache[configPath];

    return require(configPath);
}

function startBundle(apiUrl, options) {
    return loadMetroConfig(apiUrl).transformer.getTransformOptions(['index.js'], options);
}

describe('VITRINA_API_URL', () => {
    for (const apiUrl of [
        '',
        'signs.example.com',
        'http://signs.example.com',
        'https://',
        'https://a b',
        'https://a:b@c.example',
        'https://a.example?b',
    ]) {
        test(`a release bundle refuses "${apiUrl}"`, () =>
            assert.rejects(startBundle(apiUrl, {dev: false}), /VITRINA_API_URL must start with https:\/\/ in a release build/));
    }

    test("a release bundle accepts https and keeps React Native's transform options", async () => {
        const {transform} = await startBundle(' https://signs.example.com:8443/ ', {dev: false});

        assert.equal(transform.inlineRequires, true);
    });

    test('a debug bundle accepts http or no value, but not a value without a scheme', async () => {
        await startBundle('', {dev: true});
        await startBundle('http://localhost:3000', {dev: true});
        await assert.rejects(startBundle('localhost:3000', {dev: true}), /got "localhost:3000"/);
    });

    test("is part of Metro's cache key", () => {
        assert.notEqual(loadMetroConfig('https://a.example').cacheVersion, loadMetroConfig('https://b.example').cacheVersion);
    });
});

describe('findForbiddenModules', () => {
    test('finds tooling, tests and the web renderer', () => {
        const expectedPaths = [
            'dev/preview/index.js',
            'server/main.js',
            'src/app/__tests__/setup.js',
            'node_modules/react-native-web/index.js',
        ];
        const allowedPaths = ['index.js', 'contract/index.js', 'src/infra/device/haptics.js', 'node_modules/zod/dev/index.js'];

        assert.deepEqual(findForbiddenModules([...allowedPaths, ...expectedPaths], 'ios'), expectedPaths);
    });

    test("finds the other platform's push library", () => {
        const iosPath = 'node_modules/@react-native-community/push-notification-ios/js/index.js';
        const androidPath = 'node_modules/react-native-notify-kit/dist/index.js';

        assert.deepEqual(findForbiddenModules([iosPath, androidPath], 'ios'), [androidPath]);
        assert.deepEqual(findForbiddenModules([iosPath, androidPath], 'android'), [iosPath]);
    });
});
