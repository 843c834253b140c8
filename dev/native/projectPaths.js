import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../paths.js';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const IOS_ASSET_CATALOG = 'ios/Vitrina/Images.xcassets';

export function resolveProjectPath(...segments) {
    return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments) {
    return readFileSync(resolveProjectPath(...segments), 'utf8');
}
