import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
