import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';
import {resolveProjectPath} from '../projectPaths.js';
import {runReactNativeCli} from '../reactNativeCli.js';
import {PACKAGE_MANIFEST} from './projectMetadata.js';

const UNLINKED_PACKAGE_NAMES = {
    ios: ['react-native-background-fetch', 'react-native-notify-kit'],
    android: ['@react-native-community/push-notification-ios', 'react-native-permissions'],
};

const config = JSON.parse(await runReactNativeCli(['config']));
const nativePackageNames = Object.keys(PACKAGE_MANIFEST.dependencies).filter(
    (name) =>
        name !== 'react-native' && readdirSync(resolveProjectPath('node_modules', name)).some((fileName) => fileName.endsWith('.podspec')),
);

test('the CLI finds both native projects', () => {
    assert.equal(config.project.android.applicationId, 'com.vitrina.app');
    assert.equal(config.project.android.mainActivity, '.MainActivity');
    assert.match(config.project.ios.xcodeProject.name, /^Vitrina\./);
});

for (const [platform, unlinkedNames] of Object.entries(UNLINKED_PACKAGE_NAMES)) {
    test(`${platform} links every native dependency except the other platform's`, () => {
        const actualNames = Object.keys(config.dependencies).filter((name) => config.dependencies[name].platforms[platform]);
        const expectedNames = nativePackageNames.filter((name) => !unlinkedNames.includes(name));

        assert.ok(expectedNames.includes('react-native-keychain'));
        assert.deepEqual(actualNames.sort(), expectedNames.sort());
    });
}
