import fs from 'node:fs/promises';
import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Calls `writeFile()`, and flushes `filePath` to disk as it grows, so that little is left for the final sync. Resolves to the result. */
export async function syncWhileWriting(filePath, writeFile, {thresholdBytes = 16_000_000} = {}) {
    const handle = await fs.open(filePath, 'w');
    const writePromise = writeFile();
    const settlement = Promise.allSettled([writePromise]);
    let syncedBytes = 0;

    try {
        while (!(await Promise.race([settlement, delay(POLL_INTERVAL_MS)]))) {
            const {size} = await handle.stat();

            if (size - syncedBytes >= thresholdBytes) {
                await handle.datasync();
                syncedBytes = size;
            }
        }
    } finally {
        await settlement;
        await handle.close();
    }

    return writePromise;
}
