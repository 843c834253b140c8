import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {registerRenderJobs} from '../renderJobs.js';

const ROOT_USER_ID = 0;
const ORDINARY_USER_ID = 1_000;

/** Adds a page on a server whose Chromium records its arguments and exits. Resolves to those, or to null if it never ran. */
function recordChromiumArguments(context, {userId, environment}) {
    context.mock.method(process, 'getuid', () => userId);

    return runWithTemporaryPath('chromium', async (chromiumPath) => {
        await fs.writeFile(chromiumPath, '#!/bin/sh\nprintf "%s\\n" "$@" > "$0.log"\n', {mode: 0o755});
        await fs.writeFile(`${chromiumPath}.log`, '');

        const server = await startTestServer({CHROMIUM_PATH: chromiumPath, WEB_PAGE_ALLOW_UNSANDBOXED: '', ...environment});

        context.after(server.stop);

        const client = await server.createOperator();
        const item = await waitUntilProcessed(
            client,
            await client.post('/media', {type: 'webpage', name: 'Menu', url: 'https://menu.test'}),
        );
        const output = await fs.readFile(`${chromiumPath}.log`, 'utf8');

        assert.deepEqual([item.status, item.failureCode], ['failed', 'renderer_unavailable']);

        return output ? output.split('\n') : null;
    });
}

test('as root, Chromium is not launched by default', async (context) => {
    assert.equal(await recordChromiumArguments(context, {userId: ROOT_USER_ID}), null);
});

for (const [userId, settingValue, isSandboxExpected] of [
    [ROOT_USER_ID, 'true', false],
    [ORDINARY_USER_ID, '', true],
    [ORDINARY_USER_ID, 'true', true],
]) {
    test(`user ${userId} with WEB_PAGE_ALLOW_UNSANDBOXED=${settingValue} has ${isSandboxExpected ? 'the' : 'no'} sandbox`, async (context) => {
        const chromiumArguments = await recordChromiumArguments(context, {userId, environment: {WEB_PAGE_ALLOW_UNSANDBOXED: settingValue}});

        assert.equal(chromiumArguments.includes('--no-sandbox'), !isSandboxExpected);
    });
}

test('logs the refusal at start, and only when it applies', (context) => {
    for (const [userId, isUnsandboxedRenderingAllowed, expectedCount] of [
        [ROOT_USER_ID, false, 1],
        [ROOT_USER_ID, true, 0],
        [ORDINARY_USER_ID, false, 0],
    ]) {
        const warnings = [];
        const {mock} = context.mock.method(process, 'getuid', () => userId);

        registerRenderJobs({
            config: {isUnsandboxedRenderingAllowed},
            logger: {warn: (message) => warnings.push(message)},
            jobs: {addQueue() {}},
            scheduler: {addTask() {}},
        });
        mock.restore();
        assert.equal(warnings.filter((message) => /root.*WEB_PAGE_ALLOW_UNSANDBOXED/.test(message)).length, expectedCount);
    }
});
