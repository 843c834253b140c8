import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

// Commonly used features that Chromium 68 lacks and that esbuild does not lower.
const NEWER_FEATURE_PATTERN =
    /\b(globalThis|structuredClone|queueMicrotask)\b|\.(at|flat|flatMap|findLast|toSorted|fromEntries|hasOwn|allSettled|any|matchAll|replaceAll|replaceChildren|randomUUID)\(|[{;](gap|aspect-ratio):|:(min|max|clamp)\(/g;

const readOutputFile = (name) => fs.readFileSync(path.join(__dirname, '../dist', name), 'utf8');

test('the page, its assets and the service worker use no feature newer than Chromium 68', () => {
    execFileSync(process.execPath, [path.join(__dirname, '../build.js')]);

    const assetNames = readOutputFile('index.html').match(/assets\/[\w-]+\.(js|css)/g);

    expect(assetNames.map((name) => path.extname(name))).toEqual(['.js']);
    expect([...assetNames, 'index.html', 'service-worker.js'].map(readOutputFile).join().match(NEWER_FEATURE_PATTERN)).toBeNull();
});
