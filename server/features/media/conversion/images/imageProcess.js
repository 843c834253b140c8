// The entry point of the child processes of imageProcessPool.js.
import os from 'node:os';
import sharp from 'sharp';
import {ConversionError} from '../conversionError.js';
import {renderAnimation} from './animationRendering.js';
import {decodeSource, readImageHeader} from './imageDecoding.js';
import {encodeJpegCopies, readImageSize, renderImage} from './imageRendering.js';
import {encodeForScreen} from './screenEncoding.js';

const MEMORY_CHECK_INTERVAL_MS = 20;
const MAX_THREAD_COUNT = 4;
const MAX_UNCOLLECTED_MB = 32;

const TASKS = {
    readImageHeader,
    encodeForScreen,
    encodeJpegCopies,

    /** Resolves to the sizes of the plan's two outputs. */
    async renderPlan(plan) {
        await (plan.image.isAnimated ? renderAnimation(plan) : renderImage(await decodeSource(plan), plan));

        return Promise.all([readImageSize(plan.rendition.path), readImageSize(plan.thumbnail.path)]);
    },
};

const readMemoryMb = () => Math.round(process.memoryUsage.rss() / 2 ** 20);

let collectedMemoryMb = readMemoryMb();

/** The garbage collector does not count the pixel buffers of sharp. A collection delays the reply, so it waits until they add up. */
function collectGarbage() {
    if (readMemoryMb() - collectedMemoryMb > MAX_UNCOLLECTED_MB) {
        globalThis.gc();
        collectedMemoryMb = readMemoryMb();
    }
}

/** Every decoder runs on another thread, so this timer keeps firing. The pool then kills the process. */
function watchMemory(maxMemoryMb) {
    const timer = setInterval(() => {
        const memoryMb = readMemoryMb();

        if (memoryMb > maxMemoryMb) {
            clearInterval(timer);
            process.send({
                error: {failureCode: 'file_too_complex', message: `Decoding must take at most ${maxMemoryMb} MB, got ${memoryMb}`},
            });
        }
    }, MEMORY_CHECK_INTERVAL_MS);

    return () => clearInterval(timer);
}

async function executeTask({taskName, taskArguments}) {
    try {
        return {result: await TASKS[taskName](...taskArguments)};
    } catch (error) {
        return {error: error instanceof ConversionError ? {failureCode: error.code, message: error.message} : {message: error.stack}};
    }
}

// sharp defaults to one thread on glibc, against a fragmentation that replacing the process undoes.
sharp.concurrency(Math.min(MAX_THREAD_COUNT, os.availableParallelism()));

// process.exit would wait for the decoders' threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.on('message', async (request) => {
    const stopWatching = watchMemory(request.maxMemoryMb);
    const reply = await executeTask(request);

    stopWatching();
    collectGarbage();
    process.send({...reply, memoryMb: readMemoryMb()});
});
