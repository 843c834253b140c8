import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {convertPathToUri, convertUriToPath, ensureDirectory, getFileExtension, removePath} from './fileSystem';
import {removeTemporaryPath} from './temporaryFiles';

function getQueueDirectory() {
    // Not "Application Support": excludeFromBackupKey parses the path as a URL without encoding its space.
    return `${Platform.OS === 'ios' ? BlobUtil.fs.dirs.LibraryDir : BlobUtil.fs.dirs.DocumentDir}/upload-queue`;
}

async function prepareQueueDirectory() {
    await ensureDirectory(getQueueDirectory());

    // Android's manifest excludes all of the app's data from backups.
    if (Platform.OS === 'ios') {
        await BlobUtil.ios.excludeFromBackupKey(getQueueDirectory());
    }
}

export function getQueuedFilePath(fileId) {
    return `${getQueueDirectory()}/${fileId}`;
}

/** @type {FileStore} */
export const fileStore = {
    async importFile({uri}) {
        const sourcePath = convertUriToPath(uri);
        // AVPlayer takes a local file's container format from its extension.
        const fileId = createUuid() + getFileExtension(sourcePath);

        await prepareQueueDirectory();
        await BlobUtil.fs.mv(sourcePath, getQueuedFilePath(fileId));

        return fileId;
    },

    discardPickedFile: ({uri}) => removeTemporaryPath(convertUriToPath(uri)),

    async getFileUri(fileId) {
        const path = getQueuedFilePath(fileId);

        return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
    },

    async listFileIds() {
        await prepareQueueDirectory();

        return BlobUtil.fs.ls(getQueueDirectory());
    },

    removeFile: (fileId) => removePath(getQueuedFilePath(fileId)),
};
