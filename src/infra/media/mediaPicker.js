import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import {requestCapturePermissions} from './capturePermissions';
import {convertPathToUri, convertUriToPath, getFileExtension, getFileSize} from './fileSystem';
import {createTemporaryPath, removeTemporaryPath} from './temporaryFiles';

const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';
// The library names files with a UUID, and Android's photo picker with a numeric media id.
const GENERATED_NAME_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|^\d+\.\w+$/i;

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
    const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
    const fileNames = await BlobUtil.fs.ls(cacheDirectory).catch(() => []);
    const leftoverNames = fileNames.filter((fileName) => fileName.startsWith(PICKER_COPY_PREFIX));

    await Promise.all(leftoverNames.map((fileName) => removeTemporaryPath(`${cacheDirectory}/${fileName}`)));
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

    return {status: 'picked', files: await Promise.all(assets.map((asset) => createPickedFile(asset, source)))};
}

async function captureMedia(mediaType, permissions) {
    const refusal = await requestCapturePermissions(permissions);

    return refusal ?? createPickResult(await launchCamera({mediaType, presentationStyle: 'fullScreen'}), 'camera');
}

async function selectMedia({allowsMultiple}) {
    const options = {mediaType: 'mixed', selectionLimit: allowsMultiple ? 0 : 1, assetRepresentationMode: 'compatible'};

    return createPickResult(await launchImageLibrary(options), 'photos');
}

function finalizePick(pendingResult) {
    return pendingResult.catch(() => ({status: 'failed'})).finally(removeLeftoverCopies);
}

/** @type {MediaPicker} */
export const mediaPicker = {
    takePhoto: () => finalizePick(captureMedia('photo', ['camera'])),
    recordVideo: () => finalizePick(captureMedia('video', ['camera', 'microphone'])),
    pickFromLibrary: (options) => finalizePick(selectMedia(options)),
};
