import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {runNodeTestFile} from '../testProcesses.js';

async function runSource(context, source, timeoutMs = 120_000) {
    const directory = await mkdtemp(path.join(tmpdir(), 'vitrina-runner-'));
    const filePath = path.join(directory, 'sample.test.mjs');

    context.after(() => rm(directory, {recursive: true}));
    await writeFile(filePath, `import {after, describe, test} from 'node:test';\n${source}`);

    return runNodeTestFile(filePath, {timeoutMs});
}

const CASES = [
    ['tests but not their suite', "describe('s', () => { test('a', () => {}); test('b', () => {}); });", [2, 0, 0]],
    ['a failure once', "describe('s', () => { test('a', () => {}); test('b', () => { throw new Error(); }); });", [1, 1, 0]],
    ['a skipped test and a skipped suite', "test('a', {skip: 'reason'}); describe('s', {skip: true}, () => { test('b'); });", [0, 0, 2]],
    ['a crash at import as a failure', "throw new Error('crash');", [0, 1, 0]],
    ['an early exit as a failure', "test('a', () => process.exit(0));", [0, 1, 0]],
    ['a file with no test as a failure', '', [0, 1, 0]],
    [
        'a failed hook of a suite as a failure',
        "describe('s', () => { after(() => { throw new Error(); }); test('a', () => {}); });",
        [1, 1, 0],
    ],
];

for (const [description, source, expectedCounts] of CASES) {
    test(`counts ${description}`, async (context) => {
        const {passed, failed, skipped} = await runSource(context, source);

        assert.deepEqual([passed, failed, skipped], expectedCounts);
    });
}

test('kills a hung file and counts it as a failure', async (context) => {
    const {failed, output} = await runSource(context, "test('a', () => { setInterval(() => {}, 1000); });", 500);

    assert.equal(failed, 1);
    assert.match(output, /timeout of 500 ms/);
});
