import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {MS_PER_DAY} from '@vitrina/contract';

const NAME_PREFIX = 'vitrina-local-files-';
// Longer than the timeout of any job.
const MAX_AGE_MS = MS_PER_DAY;

const deleteDirectory = (directory) => fs.rm(directory, {recursive: true, force: true});

/** Calls `operation` with the path of a new directory, which is deleted afterwards. */
export async function runWithTemporaryDirectory(operation) {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), NAME_PREFIX));

    try {
        return await operation(directory);
    } finally {
        await deleteDirectory(directory);
    }
}

/** Deletes the directories that killed processes of this user left behind. */
export async function deleteStaleTemporaryDirectories() {
    for (const name of (await fs.readdir(os.tmpdir())).filter((entryName) => entryName.startsWith(NAME_PREFIX))) {
        const directory = path.join(os.tmpdir(), name);
        const statistics = await fs.lstat(directory).catch(() => null);

        if (statistics?.uid === os.userInfo().uid && statistics.mtimeMs < Date.now() - MAX_AGE_MS) {
            await deleteDirectory(directory);
        }
    }
}
