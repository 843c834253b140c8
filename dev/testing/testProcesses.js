import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {runWithTemporaryPath} from '../../server/testing/temporaryPath.js';
import {PROJECT_DIRECTORY} from '../paths.js';

const NO_COUNTS = {passed: 0, failed: 0, skipped: 0};

/** @typedef {{passed: number, failed: number, skipped: number, output: string, durationMs: number}} TestResult */

function killProcessGroup(processId) {
    try {
        process.kill(-processId, 'SIGKILL');
    } catch {
        // No process of the group is left.
    }
}

/** Runs Node in its own process group, so that the servers of a crashed or hung test end with it. */
async function runNode(nodeArguments, timeoutMs) {
    // NODE_TEST_CONTEXT would make the child report to a parent test runner and ignore its reporters.
    const env = {...process.env, NODE_TEST_CONTEXT: undefined};
    const child = spawn(process.execPath, nodeArguments, {cwd: PROJECT_DIRECTORY, env, detached: true, stdio: ['ignore', 'pipe', 'pipe']});
    const killChild = () => killProcessGroup(child.pid);
    const outputChunks = [];
    const timeoutId = setTimeout(() => {
        outputChunks.push(`\nThe process was killed after the timeout of ${timeoutMs} ms.\n`);
        killChild();
    }, timeoutMs);

    [child.stdout, child.stderr].forEach((stream) => stream.setEncoding('utf8').on('data', (chunk) => outputChunks.push(chunk)));
    child.on('exit', killChild);
    process.on('exit', killChild);

    const [exitCode] = await once(child, 'close');

    clearTimeout(timeoutId);
    process.off('exit', killChild);

    return {exitCode, output: outputChunks.join('')};
}

/** A process that crashes, hangs or runs no test counts as at least one failure. */
function runTestProcess({createArguments, readCounts, timeoutMs}) {
    return runWithTemporaryPath('report.json', async (reportPath) => {
        const startMs = performance.now();
        const {exitCode, output} = await runNode(createArguments(reportPath), timeoutMs);
        const report = await readFile(reportPath, 'utf8').catch(() => '');
        const {passed, failed, skipped} = report ? readCounts(JSON.parse(report)) : NO_COUNTS;
        const isComplete = exitCode === 0 && passed + skipped > 0;

        return {passed, failed: isComplete ? failed : Math.max(failed, 1), skipped, output, durationMs: performance.now() - startMs};
    });
}

/** @returns {Promise<TestResult>} */
export function runNodeTestFile(filePath, {timeoutMs}) {
    return runTestProcess({
        createArguments: (reportPath) => [
            '--test-reporter=spec',
            '--test-reporter-destination=stdout',
            `--test-reporter=${import.meta.resolve('./countingReporter.js')}`,
            `--test-reporter-destination=${reportPath}`,
            filePath,
        ],
        readCounts: (counts) => counts,
        timeoutMs,
    });
}

/** @returns {Promise<TestResult>} */
export function runJest(projectNames, {workerCount, timeoutMs}) {
    return runTestProcess({
        createArguments: (reportPath) => [
            fileURLToPath(import.meta.resolve('jest/bin/jest')),
            '--json',
            `--outputFile=${reportPath}`,
            `--maxWorkers=${workerCount}`,
            '--selectProjects',
            ...projectNames,
        ],
        readCounts: (report) => ({
            passed: report.numPassedTests,
            failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
            skipped: report.numPendingTests + report.numTodoTests,
        }),
        timeoutMs,
    });
}
