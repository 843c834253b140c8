import BlobUtil from 'react-native-blob-util';
import {ensureDirectory, removePath} from './fileSystem';

const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/vitrina-temporary`;

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export function removeTemporaryPath(path) {
    return removePath(path).catch(() => {});
}

// Deletes what the previous process left, such as the request body of an upload during which it was killed.
const launchCleanup = removeTemporaryPath(TEMPORARY_DIRECTORY);

/** Returns a path for a file that lasts until the next launch at most. */
export async function createTemporaryPath(fileName) {
    await launchCleanup;
    await ensureDirectory(TEMPORARY_DIRECTORY);

    return `${TEMPORARY_DIRECTORY}/${fileName}`;
}
