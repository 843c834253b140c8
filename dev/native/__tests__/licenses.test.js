import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {resolveProjectPath} from '../projectPaths.js';
import {findUnlistedPackages, LICENSES_PATH, listShippedPackages} from '../shippedPackages.js';

const {works, texts} = JSON.parse(readFileSync(LICENSES_PATH, 'utf8'));

test('licenses.json lists the locked version of each shipped package; `node dev/native/generateLicenses.js` updates it', () => {
    assert.deepEqual(
        works.filter(({version}) => version).map(({name, version}) => `${name}@${version}`),
        listShippedPackages(),
    );
    assert.ok(works.every(({textIndex}) => texts[textIndex]));
});

test('licenses.json lists each font family of the app', () => {
    for (const fileName of readdirSync(resolveProjectPath('assets/fonts')).filter((name) => name.endsWith('.ttf'))) {
        assert.ok(
            works.some(({name}) => fileName.startsWith(`${name}-`)),
            fileName,
        );
    }
});

test('finds a bundled package that is not listed', () => {
    const modulePaths = ['src/app/App.js', 'node_modules/axios/index.js', 'node_modules/axios/node_modules/@scope/unlisted/lib/index.js'];

    assert.deepEqual(findUnlistedPackages(modulePaths), ['@scope/unlisted']);
});
