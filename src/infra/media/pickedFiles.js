import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {convertPathToUri, convertUriToPath, getFileExtension, getFileSize} from './fileSystem';
import {createTemporaryPath} from './temporaryFiles';

/**
 * Moves a picker's file to a unique path, where a later pick can neither overwrite it nor delete it as an orphan. Resolves to
 * `{uri, sizeBytes}`. The size is read from disk, because the pickers can omit it.
 */
export async function movePickedFile(uri) {
    const sourcePath = convertUriToPath(uri);
    const path = await createTemporaryPath(createUuid() + getFileExtension(sourcePath));

    await BlobUtil.fs.mv(sourcePath, path);

    return {uri: convertPathToUri(path), sizeBytes: await getFileSize(path)};
}

/** Resolves to the PickResult of `selection`. `loadFile(entry)` resolves to a PickedFile, or rejects. */
export async function loadSelection(selection, loadFile) {
    // The patched image picker reports a file that did not load as null.
    const results = await Promise.allSettled(selection.filter(Boolean).map(loadFile));
    const files = results.filter(({status}) => status === 'fulfilled').map(({value}) => value);

    return files.length > 0 ? {status: 'picked', files, failedCount: selection.length - files.length} : {status: 'failed'};
}
