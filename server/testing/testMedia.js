import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import fs from 'node:fs/promises';
import {promisify} from 'node:util';
import sharp from 'sharp';
import which from 'which';
import {formatOptions} from '../features/media/conversion/videos/ffmpeg.js';
import {runWithTemporaryPath} from './temporaryPath.js';
import {waitUntil} from './waitUntil.js';

export const HAS_FFMPEG = which.sync('ffmpeg', {nothrow: true}) !== null;

/** The options of a test that needs ffmpeg. Without it the test is skipped, except under CI=true, where it runs and fails. */
export const VIDEO_TEST_OPTIONS = {skip: process.env.CI !== 'true' && !HAS_FFMPEG && 'ffmpeg is not on PATH'};

export const runCommand = promisify(execFile);

/** Resolves to the bytes of an image of one colour. */
export function createTestImage({width = 64, height = 48, color = 'red', format = 'png'} = {}) {
    return sharp({create: {width, height, channels: 3, background: color}})
        .toFormat(format)
        .toBuffer();
}

/** Resolves to the bytes of a video of one colour, H.264 by default. `outputOptions` are ffmpeg's, such as `{'c:v': 'libx265'}`. */
export function createTestVideo({
    width = 64,
    height = 48,
    color = 'red',
    durationSec = 2,
    frameRate = 10,
    hasAudio = false,
    format = 'mp4',
    outputOptions,
} = {}) {
    const sources = [
        `color=${color}:${width}x${height}:rate=${frameRate}:duration=${durationSec}`,
        hasAudio && `sine=duration=${durationSec}`,
    ];

    return runWithTemporaryPath(`video.${format}`, async (outputPath) => {
        await runCommand('ffmpeg', [
            ...sources.filter(Boolean).flatMap((source) => formatOptions({f: 'lavfi', i: source})),
            ...formatOptions({loglevel: 'error', 'c:v': 'libx264', preset: 'ultrafast', pix_fmt: 'yuv420p', ...outputOptions}),
            outputPath,
        ]);

        return fs.readFile(outputPath);
    });
}

/** The body of `POST /media` and `PUT /media/{id}/file`. */
export function createUploadForm(bytes, {fileName = 'upload', name, folderId} = {}) {
    const form = new FormData();

    Object.entries({name, folderId}).forEach(([field, value]) => value !== undefined && form.append(field, value));
    form.append('file', new Blob([bytes]), fileName);

    return form;
}

/** Resolves to the item once it is ready or failed, with no update pending. */
export function waitUntilProcessed(client, {id}) {
    return waitUntil(async () => {
        const item = await client.get(`/media/${id}`);

        return item.status !== 'processing' && !item.updatePending && item;
    });
}

/** Uploads `bytes`, and resolves to the ready item. Takes the options of createUploadForm. */
export async function uploadTestFile(client, bytes, options) {
    const item = await waitUntilProcessed(client, await client.post('/media', createUploadForm(bytes, options)));

    assert.deepEqual([item.status, item.failureCode], ['ready', null]);

    return item;
}

/** Takes the options of createTestImage and createUploadForm. */
export async function uploadTestImage(client, options) {
    return uploadTestFile(client, await createTestImage(options), options);
}

/** Takes the options of createTestVideo and createUploadForm. */
export async function uploadTestVideo(client, options) {
    return uploadTestFile(client, await createTestVideo(options), options);
}
