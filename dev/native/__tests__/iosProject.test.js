import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {LOCALES} from '@vitrina/contract';
import {XMLValidator} from 'fast-xml-parser';
import {openSync as openFont} from 'fontkit';
import plist from 'plist';
import sharp from 'sharp';
import {IOS_ASSET_CATALOG, readProjectFile, resolveProjectPath} from '../projectPaths.js';
import {APP_NAME, FONT_FILE_NAMES, PACKAGE_MANIFEST} from './projectMetadata.js';

const USAGE_KEYS = ['Camera', 'FaceID', 'LocalNetwork', 'Microphone', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`);

const projectText = readProjectFile('ios/Vitrina.xcodeproj/project.pbxproj');
const {objects} = parseXcodeProject(projectText);
const infoPlist = plist.parse(readProjectFile('ios/Vitrina/Info.plist'));

function listObjects(type) {
    return Object.values(objects).filter(({isa}) => isa === type);
}

function listBuildPhaseFileNames(type) {
    return listObjects(type)[0]
        .files.map((id) => objects[objects[id].fileRef].name)
        .sort();
}

function readUsageDescriptions(locale) {
    const lines = readProjectFile(`ios/Vitrina/${locale}.lproj/InfoPlist.strings`).trim().split('\n');

    return Object.fromEntries(lines.map((line) => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)));
}

test('every object id in the Xcode project is defined', () => {
    assert.deepEqual(
        projectText.match(/\b[0-9A-F]{24}\b/g).filter((id) => !objects[id]),
        [],
    );
});

test('every file that the Xcode project references exists', () => {
    // CocoaPods generates the xcconfig files.
    const references = listObjects('PBXFileReference').filter(
        ({sourceTree, path}) => sourceTree === '<group>' && !path.endsWith('.xcconfig'),
    );

    assert.ok(references.length > 0);
    assert.deepEqual(
        references.filter(({path}) => !existsSync(resolveProjectPath('ios', path))),
        [],
    );
});

test('the target compiles every Swift file and copies every resource', () => {
    const swiftFileNames = readdirSync(resolveProjectPath('ios/Vitrina')).filter((fileName) => fileName.endsWith('.swift'));
    const resourceNames = ['Images.xcassets', 'InfoPlist.strings', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy', ...FONT_FILE_NAMES];

    assert.deepEqual(listBuildPhaseFileNames('PBXSourcesBuildPhase'), swiftFileNames.sort());
    assert.deepEqual(listBuildPhaseFileNames('PBXResourcesBuildPhase'), resourceNames.sort());
});

for (const configurationId of objects[listObjects('PBXNativeTarget')[0].buildConfigurationList].buildConfigurations) {
    const {name, buildSettings} = objects[configurationId];

    test(`${name} has the identifier, the version, iPad support and the push entitlement`, () => {
        assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, 'com.vitrina.app');
        assert.equal(buildSettings.MARKETING_VERSION, PACKAGE_MANIFEST.version);
        assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, '1,2');
        assert.deepEqual(plist.parse(readProjectFile('ios', buildSettings.CODE_SIGN_ENTITLEMENTS)), {'aps-environment': 'development'});
        assert.match(readProjectFile('ios', buildSettings.SWIFT_OBJC_BRIDGING_HEADER), /RNCPushNotificationIOS\.h/);
    });
}

test('each font is registered, and its PostScript name is its file name as on Android', () => {
    assert.deepEqual(infoPlist.UIAppFonts, FONT_FILE_NAMES);

    for (const fileName of FONT_FILE_NAMES) {
        assert.equal(`${openFont(resolveProjectPath('assets/fonts', fileName)).postscriptName}.ttf`, fileName);
    }
});

test('each usage description exists in every language', () => {
    const baseDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    assert.deepEqual(Object.fromEntries(baseDescriptions), readUsageDescriptions('en'));
    assert.deepEqual(infoPlist.CFBundleLocalizations, LOCALES);
    assert.deepEqual(
        listObjects('PBXVariantGroup')[0].children.map((id) => objects[id].name),
        LOCALES,
    );

    for (const locale of LOCALES) {
        assert.deepEqual(Object.keys(readUsageDescriptions(locale)), USAGE_KEYS);
    }
});

test('the Podfile compiles the permission handlers that the media picker requests', () => {
    assert.match(readProjectFile('ios/Podfile'), /setup_permissions\(\['Camera', 'Microphone'\]\)/);
});

test('Info.plist allows no cleartext traffic and no backup of the cache', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false});
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test('the scene delegate starts the registered component and forwards vitrina:// links', () => {
    const [sceneConfiguration] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const source = readProjectFile('ios/Vitrina/SceneDelegate.swift');

    assert.equal(sceneConfiguration.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
    assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, ['vitrina']);
    assert.ok(source.includes(`withModuleName: "${APP_NAME}"`));
    assert.match(source, /RCTLinkingManager\.application/);
});

test('the app delegate forwards the push callbacks', () => {
    assert.deepEqual(readProjectFile('ios/Vitrina/AppDelegate.swift').match(/(?<=RNCPushNotificationIOS\.)\w+/g), [
        'didRegisterForRemoteNotifications',
        'didFailToRegisterForRemoteNotificationsWithError',
        'didReceiveRemoteNotification',
        'didReceive',
    ]);
});

test('the privacy manifest declares no tracking and each required-reason API', () => {
    const {NSPrivacyTracking, NSPrivacyAccessedAPITypes} = plist.parse(readProjectFile('ios/Vitrina/PrivacyInfo.xcprivacy'));
    const categories = NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''));

    assert.equal(NSPrivacyTracking, false);
    assert.deepEqual(categories.sort(), ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']);
});

test('each app icon has its declared size and no alpha channel', async () => {
    const iconDirectory = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;
    const {images} = JSON.parse(readProjectFile(iconDirectory, 'Contents.json'));

    assert.deepEqual(new Set(images.map(({idiom}) => idiom)), new Set(['iphone', 'ipad', 'ios-marketing']));

    for (const {filename, size, scale} of images) {
        const {width, height, hasAlpha} = await sharp(resolveProjectPath(iconDirectory, filename)).metadata();
        const expectedSize = parseFloat(size) * parseFloat(scale);

        assert.deepEqual({width, height, hasAlpha}, {width: expectedSize, height: expectedSize, hasAlpha: false});
    }
});

test("the launch screen's image and colour exist in light and dark", () => {
    const storyboard = readProjectFile(`ios/Vitrina/${infoPlist.UILaunchStoryboardName}.storyboard`);
    const setNames = [
        `${/<image name="(\w+)"/.exec(storyboard)[1]}.imageset`,
        `${/<namedColor name="(\w+)"/.exec(storyboard)[1]}.colorset`,
    ];

    assert.equal(XMLValidator.validate(storyboard), true);

    for (const setName of setNames) {
        assert.match(readProjectFile(IOS_ASSET_CATALOG, setName, 'Contents.json'), /"value" ?: "dark"/);
    }
});
