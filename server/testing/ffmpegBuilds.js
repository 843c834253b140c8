import path from 'node:path';
import {after, before, describe} from 'node:test';
import which from 'which';
import {VIDEO_TEST_OPTIONS} from './testMedia.js';
import {formatSkipReason, getBinaryDirectory} from './testPrograms.js';

// Neither of these conda-forge builds has the `zscale` filter.
const BUILD_VERSIONS = ['4.4', '7.1'];

/** Calls `defineTests(testOptions)` in one suite for each ffmpeg build, which is first on PATH while its suite runs. */
export function describeFfmpegBuilds(defineTests) {
    describe('the ffmpeg on PATH', () => defineTests(VIDEO_TEST_OPTIONS));

    for (const version of BUILD_VERSIONS) {
        const initialPath = process.env.PATH;
        const binaryDirectory = getBinaryDirectory(`ffmpeg-${version}`);
        const isInstalled = which.sync('ffmpeg', {path: binaryDirectory, nothrow: true}) !== null;

        describe(`ffmpeg ${version}`, () => {
            before(() => (process.env.PATH = binaryDirectory + path.delimiter + initialPath));
            after(() => (process.env.PATH = initialPath));
            defineTests({skip: !isInstalled && formatSkipReason(`ffmpeg-${version}`)});
        });
    }
}
