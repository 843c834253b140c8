import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import {test} from 'node:test';
import sharp from 'sharp';
import {runWithTemporaryPath} from '../../../testing/temporaryPath.js';
import {createTestImage} from '../../../testing/testMedia.js';
import {runImageTask} from '../conversion/images/imageProcessPool.js';

// Its decoder holds 6 bytes a pixel: 216 MB.
const progressiveJpeg = await sharp({create: {width: 6_000, height: 6_000, channels: 3, background: 'red'}})
    .jpeg({progressive: true, chromaSubsampling: '4:4:4'})
    .toBuffer();

async function assertPoolWorks() {
    const [copy] = await runImageTask('encodeJpegCopies', [await createTestImage(), [32]]);

    assert.equal((await sharp(copy).metadata()).width, 32);
}

test('a task that exceeds maxMemoryMb fails as file_too_complex, and the next one runs', async () => {
    await assert.rejects(runImageTask('encodeJpegCopies', [progressiveJpeg, [480]], {maxMemoryMb: 180}), {code: 'file_too_complex'});
    await assertPoolWorks();
});

test('an aborted task rejects with the reason, and the next one runs', async () => {
    const controller = new AbortController();
    const task = runImageTask('encodeJpegCopies', [progressiveJpeg, [480]], {signal: controller.signal});

    controller.abort(new Error('Cancelled'));
    await assert.rejects(task, {message: 'Cancelled'});
    await assertPoolWorks();
});

test('a ConversionError keeps its code, and any other error has none', () =>
    runWithTemporaryPath('image.png', async (sourcePath) => {
        await fs.writeFile(sourcePath, 'Soup of the day');
        await assert.rejects(runImageTask('readImageHeader', [sourcePath]), {code: 'file_corrupt'});
        await assert.rejects(runImageTask('encodeJpegCopies', [sourcePath, [32]]), (error) => error.code === undefined);
    }));
