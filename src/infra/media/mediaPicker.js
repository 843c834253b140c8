import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import {ignoreError} from 'core/primitives/tasks';
import {requestCapturePermissions} from './capturePermissions';
import {convertPathToUri, convertUriToPath, getFileExtension, getFileSize} from './fileSystem';
import {clearPendingCapture, findPendingCapture, recordPendingCapture} from './pendingCapture';
import {listPickerPaths} from './pickerFiles';
import {createTemporaryPath, removeTemporaryPath} from './temporaryFiles';

// The library names files with a UUID, and Android's photo picker with a numeric media id.
const GENERATED_NAME_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|^\d+\.\w+$/i;

let recovery;
let isPickerActive = false;

/** Reads the record once, before any pick of this process replaces it. */
function recoverCapture() {
    return (recovery ??= findPendingCapture().catch(() => null));
}

/** Moves the asset to a unique path, where a later pick can neither overwrite it nor delete it as a leftover. */
async function createPickedFile({uri, fileName, duration}, source) {
    const sourcePath = convertUriToPath(uri);
    const path = await createTemporaryPath(createUuid() + getFileExtension(sourcePath));
    const hasOriginalName = source === 'photos' && fileName && !GENERATED_NAME_PATTERN.test(fileName);

    await BlobUtil.fs.mv(sourcePath, path);

    // The asset's `type` and `fileSize` can be missing. Both platforms set `duration` on every video and on no image.
    return {
        uri: convertPathToUri(path),
        name: hasOriginalName ? fileName : null,
        type: duration === undefined ? 'image' : 'video',
        sizeBytes: await getFileSize(path),
    };
}

/** On Android the library leaves one extra copy of each picked photo in the cache, and two of each video. */
async function removeLeftoverCopies() {
    const recoveredUri = (await recoverCapture())?.file.uri;
    const leftoverPaths = (await listPickerPaths()).filter((path) => convertPathToUri(path) !== recoveredUri);

    await Promise.all(leftoverPaths.map(removeTemporaryPath));
}

/** @param {'camera' | 'photos'} source */
async function createPickResult({didCancel, errorCode, assets}, source) {
    if (didCancel) {
        return {status: 'cancelled'};
    }

    if (errorCode === 'permission') {
        return {status: 'denied', permission: source};
    }

    if (errorCode) {
        return {status: errorCode === 'camera_unavailable' ? 'unavailable' : 'failed'};
    }

    // The patched library reports a file that did not load as null.
    const results = await Promise.allSettled(assets.filter(Boolean).map((asset) => createPickedFile(asset, source)));
    const files = results.filter(({status}) => status === 'fulfilled').map(({value}) => value);

    return files.length > 0 ? {status: 'picked', files, failedCount: assets.length - files.length} : {status: 'failed'};
}

async function captureMedia(type, permissions, context) {
    const refusal = await requestCapturePermissions(permissions);

    if (refusal) {
        return refusal;
    }

    await recordPendingCapture(type, context).catch(ignoreError);

    return createPickResult(
        await launchCamera({mediaType: type === 'image' ? 'photo' : 'video', presentationStyle: 'fullScreen'}),
        'camera',
    );
}

async function selectMedia({allowsMultiple}) {
    const options = {mediaType: 'mixed', selectionLimit: allowsMultiple ? 0 : 1, assetRepresentationMode: 'compatible'};

    return createPickResult(await launchImageLibrary(options), 'photos');
}

/** The library keeps one callback, and goes on loading files after its picker has closed. A second picker would take their result. */
async function runPicker(openPicker) {
    if (isPickerActive) {
        return {status: 'busy'};
    }

    isPickerActive = true;
    await recoverCapture();

    try {
        // With an earlier record in place, a copy of a library file could be taken for its capture.
        await clearPendingCapture();

        return await openPicker();
    } catch {
        return {status: 'failed'};
    } finally {
        await Promise.allSettled([clearPendingCapture(), removeLeftoverCopies()]);
        isPickerActive = false;
    }
}

/** @type {MediaPicker} */
export const mediaPicker = {
    takePhoto: (context) => runPicker(() => captureMedia('image', ['camera'], context)),
    recordVideo: (context) => runPicker(() => captureMedia('video', ['camera', 'microphone'], context)),
    pickFromLibrary: (options) => runPicker(() => selectMedia(options)),
    recoverCapture,
};
