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
const PROCESS_COUNT = Math.min(availableParallelism(), 4);

const totals = {passed: 0, failed: 0, skipped: 0};
const failedStepNames = [];

function formatCounts({passed, failed, skipped}) {
    return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}

function recordResult(stepName, result) {
    const hasFailed = result.failed > 0 || (result.skipped > 0 && process.env.CI === 'true');

    Object.keys(totals).forEach((countName) => (totals[countName] += result[countName]));
    console.log(`${hasFailed ? 'FAIL' : 'ok  '} ${stepName} (${result.passed}/${result.passed + result.failed + result.skipped})`);

    if (result.failed + result.skipped > 0) {
        console.log(`\n${result.output}`);
    }

    if (hasFailed) {
        failedStepNames.push(stepName);
    }
}

/** Resolves to whether `build` succeeded. A failed build counts as one failed test. */
async function runBuild(stepName, build) {
    console.log(`Running the ${stepName}`);

    try {
        await build();

        return true;
    } catch (error) {
        recordResult(stepName, {passed: 0, failed: 1, skipped: 0, output: error.message});

        return false;
    }
}

async function runNodeLevels(levels) {
    const patterns = levels.map((level) => `${level}/**/*.test.js`);
    const filePaths = await glob(patterns, {cwd: PROJECT_DIRECTORY, ignore: '**/node_modules/**'});
    const runFile = async (filePath) => recordResult(filePath, await runNodeTestFile(filePath, {timeoutMs: FILE_TIMEOUT_MS}));

    if (!levels.includes('e2e') || (await runBuild('preview build', buildPreview))) {
        await pMap(filePaths.sort(), runFile, {concurrency: PROCESS_COUNT});
    }
}

async function runLevels(levels) {
    const jestLevels = JEST_LEVELS.filter((level) => levels.includes(level));
    const nodeLevels = NODE_LEVELS.filter((level) => levels.includes(level));

    if (jestLevels.length > 0) {
        console.log('Running Jest');
        recordResult(jestLevels.join(', '), await runJest(jestLevels, {workerCount: PROCESS_COUNT, timeoutMs: JEST_TIMEOUT_MS}));
    }

    if (nodeLevels.length > 0 && (await runBuild('player build', buildPlayer))) {
        await runNodeLevels(nodeLevels);
    }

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
