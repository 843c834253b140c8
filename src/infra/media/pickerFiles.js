// On Android, react-native-image-picker writes each capture, and its copies of each picked file, to the cache under a random name.
import BlobUtil from 'react-native-blob-util';

const FILE_NAME_PREFIX = 'rn_image_picker_lib_temp_';

export async function listPickerPaths() {
    const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
    const fileNames = await BlobUtil.fs.ls(cacheDirectory);

    return fileNames.filter((fileName) => fileName.startsWith(FILE_NAME_PREFIX)).map((fileName) => `${cacheDirectory}/${fileName}`);
}
