import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Calls `operation` with a path in a temporary directory, which is removed afterwards. */
export async function runWithTemporaryPath(fileName, operation) {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-'));

    return operation(path.join(directory, fileName)).finally(() => fs.rm(directory, {recursive: true}));
}
