import fs from 'node:fs/promises';
import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const SYNC_THRESHOLD_BYTES = 16_000_000;

/** Creates `filePaths`, calls `writeFiles()`, and flushes them to disk as they grow, so that little is left for the final sync. */
export async function syncWhileWriting(filePaths, writeFiles) {
    const handles = [];
    let settlement;
    let syncedBytes = 0;

    try {
        for (const filePath of filePaths) {
            handles.push(await fs.open(filePath, 'w'));
        }

        const writePromise = writeFiles();

        settlement = Promise.allSettled([writePromise]);

        while (!(await Promise.race([settlement, delay(POLL_INTERVAL_MS)]))) {
            const statistics = await Promise.all(handles.map((handle) => handle.stat()));
            const writtenBytes = statistics.reduce((totalBytes, {size}) => totalBytes + size, 0);

            if (writtenBytes - syncedBytes >= SYNC_THRESHOLD_BYTES) {
                await Promise.all(handles.map((handle) => handle.datasync()));
                syncedBytes = writtenBytes;
            }
        }

        await writePromise;
    } finally {
        await settlement;
        await Promise.all(handles.map((handle) => handle.close()));
    }
}
