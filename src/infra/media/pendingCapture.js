// Android can kill the app while the camera app is in front. The camera still writes its file, but the picker library drops the result.
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {convertPathToUri, getFileSize, removePath} from './fileSystem';
import {listPickerPaths} from './pickerFiles';

// MainActivity.kt deletes this file when the camera reports a cancellation.
const RECORD_PATH = `${BlobUtil.fs.dirs.DocumentDir}/pending-capture.json`;

/** Call it before the camera opens. On iOS the camera runs in the app's own process, so there is nothing to record. */
export async function recordPendingCapture(type, context) {
    if (Platform.OS === 'android') {
        await BlobUtil.fs.writeFile(RECORD_PATH, JSON.stringify({type, context, existingPaths: await listPickerPaths()}), 'utf8');
    }
}

export function clearPendingCapture() {
    return removePath(RECORD_PATH);
}

/** Resolves to `{file, context}`, or to null unless the camera has written a file since `recordPendingCapture`. */
export async function findPendingCapture() {
    if (!(await BlobUtil.fs.exists(RECORD_PATH))) {
        return null;
    }

    const {type, context, existingPaths} = JSON.parse(await BlobUtil.fs.readFile(RECORD_PATH, 'utf8'));
    const newPaths = (await listPickerPaths()).filter((pickerPath) => !existingPaths.includes(pickerPath));
    const sizes = await Promise.all(newPaths.map(getFileSize));
    // The library creates the file empty before it opens the camera. A kill while it scales a photo also leaves a partial, smaller copy.
    const sizeBytes = Math.max(0, ...sizes);
    const path = newPaths[sizes.indexOf(sizeBytes)];

    return sizeBytes > 0 ? {file: {uri: convertPathToUri(path), name: null, type, sizeBytes}, context} : null;
}
