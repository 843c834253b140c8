// `npm test [-- level ...]`: runs every test level, or the named ones, and ends with one line of totals.

import {availableParallelism} from 'node:os';
import pMap from 'p-map';
import {glob} from 'tinyglobby';
import jestConfig from '../../jest.config.js';
import {buildPlayer} from '../buildPlayer.js';
import {PROJECT_DIRECTORY} from '../paths.js';
import {buildPreview} from '../preview/buildPreview.js';
import {runJest, runNodeTestFile} from './testProcesses.js';

const JEST_LEVELS = jestConfig.projects.map((project) => project.displayName);
const NODE_LEVELS = ['server', 'dev', 'e2e'];
const LEVELS = [...JEST_LEVELS, ...NODE_LEVELS];

const JEST_TIMEOUT_MS = 30 * 60_000;
const FILE_TIMEOUT_MS = 10 * 60_000;
// A test file holds about 10 database connections for each of its servers, and PostgreSQL allows 100 by default.
const FILE_CONCURRENCY = Math.min(availableParallelism(), 4);
// With a cold cache, every worker compiles React Native itself.
const JEST_WORKER_COUNT = Math.min(Math.ceil(availableParallelism() / 2), 4);

const totals = {passed: 0, failed: 0, skipped: 0};
const failedStepNames = [];

function formatCounts({passed, failed, skipped}) {
    return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}

function recordResult(stepName, result) {
    const hasFailed = result.failed > 0 || (result.skipped > 0 && process.env.CI === 'true');
    const testCount = result.passed + result.failed + result.skipped;

    Object.keys(totals).forEach((countName) => (totals[countName] += result[countName]));
    console.log(`${hasFailed ? 'FAIL' : 'ok  '} ${stepName} (${result.passed}/${testCount}, ${Math.round(result.durationMs / 1_000)} s)`);

    if (result.failed + result.skipped > 0) {
        console.log(`\n${result.output}`);
    }

    if (hasFailed) {
        failedStepNames.push(stepName);
    }
}

/** Resolves to whether `build` succeeded. A failed build counts as one failed test. */
async function runBuild(stepName, build) {
    const startMs = performance.now();

    console.log(`Running the ${stepName}`);

    try {
        await build();

        return true;
    } catch (error) {
        recordResult(stepName, {passed: 0, failed: 1, skipped: 0, output: error.message, durationMs: performance.now() - startMs});

        return false;
    }
}

async function runJestLevels(levels) {
    if (levels.length > 0) {
        console.log('Running Jest');
        recordResult(levels.join(', '), await runJest(levels, {workerCount: JEST_WORKER_COUNT, timeoutMs: JEST_TIMEOUT_MS}));
    }
}

async function runNodeLevels(levels) {
    const patterns = levels.map((level) => `${level}/**/*.test.js`);
    const filePaths = await glob(patterns, {cwd: PROJECT_DIRECTORY, ignore: '**/node_modules/**'});
    const runFile = async (filePath) => recordResult(filePath, await runNodeTestFile(filePath, {timeoutMs: FILE_TIMEOUT_MS}));
    const isPlayerBuilt = levels.length > 0 && (await runBuild('player build', buildPlayer));

    if (isPlayerBuilt && (!levels.includes('e2e') || (await runBuild('preview build', buildPreview)))) {
        await pMap(filePaths.sort(), runFile, {concurrency: FILE_CONCURRENCY});
    }
}

async function runLevels(levels) {
    const selectLevels = (availableLevels) => availableLevels.filter((level) => levels.includes(level));

    // Jest needs no database connection, and uses the processor while the other tests wait for timers and playback.
    await Promise.all([runJestLevels(selectLevels(JEST_LEVELS)), runNodeLevels(selectLevels(NODE_LEVELS))]);

    console.log(['', ...failedStepNames.map((stepName) => `FAIL ${stepName}`), formatCounts(totals)].join('\n'));
    process.exitCode = failedStepNames.length > 0 ? 1 : 0;
}

const requestedLevels = process.argv.slice(2);
const unknownLevel = requestedLevels.find((level) => !LEVELS.includes(level));

// Exiting ends the running test processes, which a terminal's signal does not reach.
['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => process.exit(1)));

if (unknownLevel) {
    console.error(`Unknown test level "${unknownLevel}", expected any of: ${LEVELS.join(', ')}`);
    process.exitCode = 2;
} else {
    runLevels(requestedLevels.length > 0 ? requestedLevels : LEVELS);
}
