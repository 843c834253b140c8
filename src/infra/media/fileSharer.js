import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {convertPathToUri} from './fileSystem';
import {createTemporaryPath} from './temporaryFiles';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

/** @type {FileSharer} */
export const fileSharer = {
    async shareText(message) {
        await Share.open({message, failOnCancel: false});
    },

    async shareFile({fileName, mimeType, encoding, content}) {
        // The file stays until the next launch: on Android, open() resolves before the receiving app has read it.
        const path = await createTemporaryPath(fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));

        await BlobUtil.fs.writeFile(path, content, encoding);
        await Share.open({url: convertPathToUri(path), type: mimeType, failOnCancel: false});
    },
};
