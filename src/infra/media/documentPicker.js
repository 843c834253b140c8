import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {detectFileType} from 'core/uploads/fileTypes';
import {convertUriToPath, getFileExtension} from './fileSystem';
import {loadSelection, movePickedFile} from './pickedFiles';
import {removeTemporaryPath} from './temporaryFiles';

/** `uri` is a content URI on Android, and on iOS a copy that the system soon deletes. */
async function loadDocument({uri, name, type: mimeType}) {
    // `name` can be null or contain a slash.
    const fileName = `document${getFileExtension(name ?? '')}`;
    const [{status, localUri, copyError}] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});

    if (status !== 'success') {
        throw new Error(`Could not copy ${uri}: ${copyError}`);
    }

    try {
        return {...(await movePickedFile(localUri)), name, mimeType, type: detectFileType({name, mimeType})};
    } finally {
        // The library creates a directory for each call.
        await removeTemporaryPath(convertUriToPath(localUri).slice(0, -`/${fileName}`.length));
    }
}

/** Offers every file, because providers report a generic type for formats such as AVCHD. */
export async function selectDocuments({allowsMultiple}) {
    try {
        return await loadSelection(await pick({allowMultiSelection: allowsMultiple}), loadDocument);
    } catch (error) {
        return {status: error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed'};
    }
}
