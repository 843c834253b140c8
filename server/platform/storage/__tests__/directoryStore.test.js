import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {describeFileStore} from '../../../testing/fileStoreSuite.js';
import {openDirectoryStore} from '../directoryStore.js';

describeFileStore('the directory store', async (context) => {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-store-'));

    context.after(() => fs.rm(directory, {recursive: true}));

    return openDirectoryStore(directory);
});
