// An in-memory react-native-blob-util with the result and error shapes of version 0.25.
import path from 'node:path';

export const files = new Map();
const directories = new Set();

function createError(code, message) {
    return Object.assign(new Error(message), {code});
}

function readFile(filePath) {
    if (!files.has(filePath)) {
        throw createError('EUNSPECIFIED', `${filePath} does not exist`);
    }

    return files.get(filePath);
}

export function resetFileSystem(initialFiles = {}) {
    files.clear();
    directories.clear();
    directories.add('/cache');
    Object.entries(initialFiles).forEach(([filePath, content]) => files.set(filePath, Buffer.from(content)));
}

const fs = {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents', LibraryDir: '/library'},
    exists: async (filePath) => files.has(filePath) || directories.has(filePath),
    stat: async (filePath) => ({path: filePath, type: 'file', size: readFile(filePath).length}),
    readFile: async (filePath, encoding) => readFile(filePath).toString(encoding),

    async mkdir(directory) {
        if (directories.has(directory)) {
            throw createError('EEXIST', `${directory} already exists`);
        }

        directories.add(directory);
    },

    async ls(directory) {
        if (!directories.has(directory)) {
            throw createError('ENOENT', `${directory} does not exist`);
        }

        return [...files.keys()].filter((filePath) => path.dirname(filePath) === directory).map((filePath) => path.basename(filePath));
    },

    async mv(sourcePath, targetPath) {
        if (!directories.has(path.dirname(targetPath))) {
            throw createError('EUNSPECIFIED', `The directory of ${targetPath} does not exist`);
        }

        files.set(targetPath, readFile(sourcePath));
        files.delete(sourcePath);
    },

    async unlink(targetPath) {
        const filePaths = [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${targetPath}/`));

        if (!directories.delete(targetPath) && filePaths.length === 0) {
            throw createError('EUNSPECIFIED', `Failed to delete ${targetPath}`);
        }

        filePaths.forEach((filePath) => files.delete(filePath));
    },

    async writeFile(filePath, text, encoding) {
        files.set(filePath, Buffer.from(text, encoding));
    },

    async slice(sourcePath, targetPath, startOffset, endOffset) {
        files.set(targetPath, readFile(sourcePath).subarray(startOffset, endOffset));
    },

    async appendFile(filePath, data, encoding) {
        files.set(filePath, Buffer.concat([readFile(filePath), encoding === 'uri' ? readFile(data) : Buffer.from(data, encoding)]));
    },
};

export const blobUtilMock = {
    fs,
    ios: {excludeFromBackupKey: jest.fn(async () => [null])},
    wrap: (filePath) => `ReactNativeBlobUtil-file://${filePath}`,
    config: () => ({fetch: blobUtilMock.fetch}),
    fetch: jest.fn(),
};
