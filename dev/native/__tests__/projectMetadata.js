import {readdirSync} from 'node:fs';
import {readProjectFile, resolveProjectPath} from '../projectPaths.js';

export const PACKAGE_MANIFEST = JSON.parse(readProjectFile('package.json'));
export const APP_NAME = JSON.parse(readProjectFile('app.json')).name;
export const FONT_FILE_NAMES = readdirSync(resolveProjectPath('assets/fonts')).filter((fileName) => fileName.endsWith('.ttf'));
