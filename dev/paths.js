import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
