import {computeRequiredRendition, getMediaType} from '@vitrina/contract';

// A picture within either limit costs little more than the rendition that is being made.
const MAX_PIXEL_RATIO = 1.5;
const MAX_SMALL_FILE_BYTES = 200_000;
const MAX_ASPECT_RATIO_ERROR = 0.05;

/** Returns the first of `files`, then each that is smaller than all before it. Another rotation would be shown sideways on a TV. */
function listFallbackFiles([firstFile, ...otherFiles]) {
    const smallerFiles = otherFiles.filter(({rotation, sizeBytes}) => rotation === firstFile.rotation && sizeBytes < firstFile.sizeBytes);

    return [firstFile, ...(smallerFiles.length > 0 ? listFallbackFiles(smallerFiles) : [])];
}

/**
 * Selects one file of each list: the first, unless the total exceeds `capacityBytes`. Then the step to a smaller file that saves most is
 * taken until it fits. A list of which no file fits gets its smallest, and takes no room from the others.
 *
 * @param {import('./mediaPaths.js').MediaFile[][]} fileLists Each in order of preference.
 * @param {number} capacityBytes
 */
export function selectFiles(fileLists, capacityBytes) {
    const fallbackLists = fileLists
        .map(listFallbackFiles)
        .map((files) => files.filter(({sizeBytes}, index) => sizeBytes <= capacityBytes || index === files.length - 1));
    const storableLists = fallbackLists.filter(([{sizeBytes}]) => sizeBytes <= capacityBytes);
    const computeSavedBytes = ([file, smallerFile = file]) => file.sizeBytes - smallerFile.sizeBytes;
    let totalBytes = storableLists.reduce((sum, [{sizeBytes}]) => sum + sizeBytes, 0);

    while (totalBytes > capacityBytes && storableLists.some((files) => files.length > 1)) {
        const files = storableLists.reduce((best, candidate) =>
            computeSavedBytes(candidate) > computeSavedBytes(best) ? candidate : best,
        );

        totalBytes -= computeSavedBytes(files);
        files.shift();
    }

    return fallbackLists.map(([file]) => file);
}

/** Returns true when `file` only stands in for a rendition that the server has yet to make for the RenditionTarget `target`. */
export function isProvisionalFile(file, item, target) {
    if (getMediaType(item).hasOwnDuration) {
        return file.rotation !== target.rotation;
    }

    const {width, height} = computeRequiredRendition(item, target);

    if (getMediaType(item).isLaidOutPerScreen) {
        return Math.abs((file.width * height) / (file.height * width) - 1) > MAX_ASPECT_RATIO_ERROR;
    }

    return file.sizeBytes > MAX_SMALL_FILE_BYTES && file.width * file.height > MAX_PIXEL_RATIO * width * height;
}
