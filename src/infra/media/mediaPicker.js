import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {ignoreError} from 'core/primitives/tasks';
import {CAPTURE_LIMITS} from 'core/uploads/fileTypes';
import {requestCapturePermissions} from './capturePermissions';
import {selectDocuments} from './documentPicker';
import {convertPathToUri} from './fileSystem';
import {clearPendingCapture, findPendingCapture, recordPendingCapture} from './pendingCapture';
import {loadSelection, movePickedFile} from './pickedFiles';
import {listPickerPaths} from './pickerFiles';
import {removeTemporaryPath} from './temporaryFiles';

// The library names files with a UUID, and Android's photo picker with a numeric media id.
const GENERATED_NAME_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|^\d+\.\w+$/i;
// iOS draws a scaled photo upright, and Android copies its EXIF orientation. Equal bounds give the same size in every orientation.
const PHOTO_OPTIONS = {
    mediaType: 'photo',
    maxWidth: CAPTURE_LIMITS.maxSidePixels,
    maxHeight: CAPTURE_LIMITS.maxSidePixels,
    quality: CAPTURE_LIMITS.jpegQuality,
};

let recovery;
let isPickerActive = false;

/** Reads the record once, before any pick of this process replaces it. */
function recoverCapture() {
    return (recovery ??= findPendingCapture().catch(() => null));
}

async function loadAsset({uri, fileName, duration}, source) {
    const hasOriginalName = source === 'photos' && fileName && !GENERATED_NAME_PATTERN.test(fileName);

    // The asset's `type` can be missing. Both platforms set `duration` on every video and on no image.
    return {...(await movePickedFile(uri)), name: hasOriginalName ? fileName : null, type: duration === undefined ? 'image' : 'video'};
}

/** On Android the library leaves the copy of a file that failed to load in the cache. */
async function removeOrphanedCopies() {
    const recoveredUri = (await recoverCapture())?.file.uri;
    const orphanedPaths = (await listPickerPaths()).filter((path) => convertPathToUri(path) !== recoveredUri);

    await Promise.all(orphanedPaths.map(removeTemporaryPath));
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

    return loadSelection(assets, (asset) => loadAsset(asset, source));
}

async function captureMedia(type, permissions, context) {
    const refusal = await requestCapturePermissions(permissions);

    if (refusal) {
        return refusal;
    }

    await recordPendingCapture(type, context).catch(ignoreError);

    const options = type === 'image' ? PHOTO_OPTIONS : {mediaType: 'video'};

    return createPickResult(await launchCamera({...options, presentationStyle: 'fullScreen'}), 'camera');
}

async function selectMedia({allowsMultiple}) {
    // In any other mode iOS can transcode a video, and Android converts HEIC to JPEG.
    const options = {mediaType: 'mixed', selectionLimit: allowsMultiple ? 0 : 1, assetRepresentationMode: 'current'};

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
        await Promise.allSettled([clearPendingCapture(), removeOrphanedCopies()]);
        isPickerActive = false;
    }
}

/** @type {MediaPicker} */
export const mediaPicker = {
    takePhoto: (context) => runPicker(() => captureMedia('image', ['camera'], context)),
    recordVideo: (context) => runPicker(() => captureMedia('video', ['camera', 'microphone'], context)),
    pickFromLibrary: (options) => runPicker(() => selectMedia(options)),
    pickFiles: (options) => runPicker(() => selectDocuments(options)),
    recoverCapture,
};
