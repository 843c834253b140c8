import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {BRAND_MARK_PATH, LOCALES} from '@vitrina/contract';
import {XMLParser} from 'fast-xml-parser';
import {ANDROID_MAIN_DIRECTORY, readProjectFile, resolveProjectPath} from '../projectPaths.js';
import {APP_NAME, PACKAGE_MANIFEST} from './projectMetadata.js';

const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tagName) => tagName === 'uses-permission',
});

function parseXmlFile(filePath) {
    return xmlParser.parse(readProjectFile(filePath), true);
}

const {manifest} = parseXmlFile(MANIFEST_PATH);
const buildScript = readProjectFile('android/app/build.gradle');

test('the app requests only the permissions that its adapters use', () => {
    const actualNames = manifest['uses-permission'].filter(({node}) => node !== 'remove').map(({name}) => name.split('.').at(-1));

    assert.deepEqual(actualNames, [
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        'WAKE_LOCK',
    ]);
});

test('the manifest either requests or removes every permission that a package declares', () => {
    const listedNames = manifest['uses-permission'].map(({name}) => name);
    const packagePermissions = Object.keys(PACKAGE_MANIFEST.dependencies)
        .map((packageName) => resolveProjectPath('node_modules', packageName, 'android/src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .flatMap((manifestPath) => parseXmlFile(manifestPath).manifest['uses-permission'] ?? []);

    assert.ok(packagePermissions.length > 0);
    assert.deepEqual(
        packagePermissions.filter(({name}) => !listedNames.includes(name)),
        [],
    );
});

test('no backup or device transfer includes app data', () => {
    const rules = parseXmlFile(`${RESOURCE_DIRECTORY}/${manifest.application.dataExtractionRules.slice(1)}.xml`)['data-extraction-rules'];

    assert.equal(manifest.application.allowBackup, 'false');

    for (const transferType of ['cloud-backup', 'device-transfer']) {
        assert.deepEqual(
            rules[transferType].exclude.map(({domain}) => domain),
            ['root', 'file', 'database', 'sharedpref', 'external'],
        );
    }
});

test('a release build has neither cleartext traffic nor the debug key', () => {
    assert.match(manifest.application.usesCleartextTraffic, /^\$\{usesCleartextTraffic\}$/);
    assert.match(buildScript, /release \{\s+signingConfig signingConfigs\.release/);
});

test('the activity starts the registered component, opens vitrina:// links and sets up react-native-screens', () => {
    const activitySource = readProjectFile(ANDROID_MAIN_DIRECTORY, 'java/com/vitrina/app/MainActivity.kt');

    assert.ok(activitySource.includes(`getMainComponentName(): String = "${APP_NAME}"`));
    assert.ok(manifest.application.activity['intent-filter'].some(({data}) => data?.scheme === 'vitrina'));
    assert.match(activitySource, /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

test('every referenced resource exists', () => {
    const resourcePaths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), {recursive: true}).filter(path.extname);
    const xmlPaths = resourcePaths.filter((filePath) => filePath.endsWith('.xml')).map((filePath) => `${RESOURCE_DIRECTORY}/${filePath}`);
    const xmlText = [MANIFEST_PATH, ...xmlPaths].map((filePath) => readProjectFile(filePath)).join('');
    const definedReferences = [
        ...resourcePaths.map((filePath) => `@${filePath.split(/[-/]/)[0]}/${path.parse(filePath).name}`),
        ...Array.from(xmlText.matchAll(/<(color|string|style) name="(\w+)"/g), ([, type, name]) => `@${type}/${name}`),
    ];
    // AppCompat defines the abc_ resources.
    const references = xmlText.match(/@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g);

    assert.doesNotThrow(() => xmlPaths.forEach(parseXmlFile));
    assert.deepEqual(
        references.filter((reference) => !definedReferences.includes(reference)),
        [],
    );
});

test('the launcher, notification and launch icons show the current mark', () => {
    for (const name of ['ic_launcher_foreground', 'ic_notification', 'launch_mark']) {
        assert.equal(parseXmlFile(`${RESOURCE_DIRECTORY}/drawable/${name}.xml`).vector.group.path.pathData, BRAND_MARK_PATH);
    }
});

test('the locales and the version match the app', () => {
    const {locale} = parseXmlFile(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`)['locale-config'];

    assert.deepEqual(
        locale.map(({name}) => name),
        LOCALES,
    );
    assert.equal(/versionName "(.+)"/.exec(buildScript)[1], PACKAGE_MANIFEST.version);
});

test('the asset directory holds the fonts', () => {
    const [, assetDirectory] = /assets\.srcDir "(.+)"/.exec(buildScript);

    assert.equal(resolveProjectPath('android/app', assetDirectory, 'fonts'), resolveProjectPath('assets/fonts'));
});

test("the Fresco decoders have React Native's Fresco version", () => {
    const [, expectedVersion] = /^fresco = "(.+)"/m.exec(readProjectFile('node_modules/react-native/gradle/libs.versions.toml'));

    assert.equal(/frescoVersion = "(.+)"/.exec(buildScript)[1], expectedVersion);
});

test('capture recovery uses the names that the image picker and MainActivity use', () => {
    const readPickerSource = (name) =>
        readProjectFile(`node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/${name}.java`);
    const activitySource = readProjectFile(`${ANDROID_MAIN_DIRECTORY}/java/com/vitrina/app/MainActivity.kt`);
    const [, recordName] = /File\(filesDir, "(.+)"\)/.exec(activitySource);
    const [, fileNamePrefix] = /fileNamePrefix = "(.+)"/.exec(readPickerSource('Utils'));

    assert.match(readPickerSource('Utils'), /File fileDir = reactContext\.getCacheDir\(\)/);
    assert.ok(readProjectFile('src/infra/media/pickerFiles.js').includes(`'${fileNamePrefix}'`));
    assert.ok(readProjectFile('src/infra/media/pendingCapture.js').includes(`DocumentDir}/${recordName}`));
    assert.deepEqual(
        activitySource.match(/REQUEST_\w+/g),
        readPickerSource('ImagePickerModuleImpl').match(/(?<=public static final int )\w+_CAPTURE/g),
    );
});
