import os from 'node:os';
import {Tinypool} from 'tinypool';

const THREAD_COUNT = Math.min(4, os.availableParallelism());
// Each thread loads a decoder of its own, which a smaller picture does not repay.
const MIN_PIXELS_PER_THREAD = 1_000_000;
const CROP_BOX_TYPE = 'clap';
// The threads end with their process.
const IDLE_TIMEOUT_MS = 2 ** 31 - 1;

let threadPool;

const allocateSharedBytes = (byteCount) => new Uint8Array(new SharedArrayBuffer(byteCount));

/** sharp has no HEVC decoder. A phone stores a photo as a grid of tiles, which these threads decode in parallel. The result is upright. */
export async function decodeHevc(buffer, {width, height, hasAlpha}) {
    const info = {width, height, channels: hasAlpha ? 4 : 3};
    const job = {
        file: allocateSharedBytes(buffer.length),
        target: {...info, pixels: allocateSharedBytes(width * height * info.channels)},
        isCropped: buffer.includes(CROP_BOX_TYPE),
        nextTileIndex: new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT)),
    };

    job.file.set(buffer);
    threadPool ??= new Tinypool({
        filename: new URL('hevcTileWorker.js', import.meta.url).href,
        execArgv: [],
        minThreads: 0,
        maxThreads: THREAD_COUNT,
        idleTimeout: IDLE_TIMEOUT_MS,
    });

    const runs = Array.from({length: Math.min(THREAD_COUNT, Math.ceil((width * height) / MIN_PIXELS_PER_THREAD))}, () =>
        threadPool.run(job),
    );

    await Promise.all(runs).finally(() => Promise.allSettled(runs));

    return {data: job.target.pixels, info};
}
