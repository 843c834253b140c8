import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildPreview} from '../buildPreview.js';

// A Symbol cannot be part of the bundle's name, so a call that passes the guard fails with a TypeError before Metro loads.
const INVALID_MODE = Symbol('mode');

for (const [execArgv, expectedError] of [
    [['-e', 'run()'], /script file, got node -e:/],
    [['--input-type=module', '--eval', 'run()'], /got node --eval:/],
    [['--eval=run()'], /got node --eval:/],
    [['-p', 'run()'], /got node -p:/],
    [['-pe', 'run()'], /got node -pe:/],
    [['--print', 'run()'], /got node --print:/],
    [['--env-file=.env', '--preserve-symlinks', '--print-bytecode'], TypeError],
]) {
    test(`the guard ${expectedError === TypeError ? 'accepts' : 'refuses'} node ${execArgv.join(' ')}`, async (testContext) => {
        const originalArguments = process.execArgv;

        testContext.after(() => (process.execArgv = originalArguments));
        process.execArgv = execArgv;
        await assert.rejects(buildPreview(INVALID_MODE), expectedError);
    });
}
