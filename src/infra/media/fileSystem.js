import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function convertUriToPath(uri) {
    return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function convertPathToUri(path) {
    return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the ASCII extension of `path` in lower case, with its dot, or an empty string. */
export function getFileExtension(path) {
    return /\.[a-z0-9]+$/i.exec(path)?.[0].toLowerCase() ?? '';
}

/** Rejects when `path` does not exist. */
export async function getFileSize(path) {
    const {size} = await BlobUtil.fs.stat(path);

    return size;
}

/** Deletes a file or a directory tree. Android's unlink rejects for a missing path, which is not an error here. */
export async function removePath(path) {
    try {
        await BlobUtil.fs.unlink(path);
    } catch (error) {
        if (await BlobUtil.fs.exists(path)) {
            throw error;
        }
    }
}

export async function ensureDirectory(path) {
    try {
        await BlobUtil.fs.mkdir(path);
    } catch (error) {
        if (error.code !== 'EEXIST') {
            throw error;
        }
    }
}
