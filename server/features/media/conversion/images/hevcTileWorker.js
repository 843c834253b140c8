// The entry point of the worker threads of hevcDecoding.js. It calls libheif's C API, because the JavaScript one cannot decode a tile.
import libheif from 'libheif-js/wasm-bundle.js';

const COLORSPACE_RGB = 1;
const CHANNEL_INTERLEAVED = 10;
const CHROMA_BY_CHANNEL_COUNT = {3: 10, 4: 11};
// Holds the largest struct that a call writes, heif_image_tiling.
const STRUCT_BYTES = 128;

const errorPointer = libheif._malloc(STRUCT_BYTES);
const outputPointer = libheif._malloc(STRUCT_BYTES);

const readField = (structPointer, fieldIndex) => libheif.HEAPU32[structPointer / Uint32Array.BYTES_PER_ELEMENT + fieldIndex];

/** Calls a function that returns a heif_error. Returns the first field of what it wrote to `outputPointer`. */
function callLibheif(functionName, ...functionArguments) {
    libheif[`_${functionName}`](errorPointer, ...functionArguments);

    if (readField(errorPointer, 0) !== 0) {
        throw new Error(`${functionName} failed with code ${readField(errorPointer, 0)}.${readField(errorPointer, 1)}`);
    }

    return readField(outputPointer, 0);
}

/** The grid is usually larger than the picture. The orientation can move that excess to the top or the left. */
function readTiling(handle, {width, height}) {
    callLibheif('heif_image_handle_get_image_tiling', handle, 1, outputPointer);

    const [columnCount, rowCount, tileWidth, tileHeight, topOffset, leftOffset] = [1, 2, 3, 4, 7, 8].map((fieldIndex) =>
        readField(outputPointer, fieldIndex),
    );

    // libheif 1.23 reports the visible part of the first tile as its offset, so only the side is taken from it.
    return {
        columnCount,
        tileCount: columnCount * rowCount,
        getPosition: (column, row) => ({
            left: column * tileWidth - (leftOffset > 0 ? columnCount * tileWidth - width : 0),
            top: row * tileHeight - (topOffset > 0 ? rowCount * tileHeight - height : 0),
        }),
    };
}

function copyPixels(image, {pixels, width, height, channels}, {left, top}) {
    const planePointer = libheif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, outputPointer);
    const strideBytes = readField(outputPointer, 0);
    const [startX, endX] = [Math.max(0, left), Math.min(width, left + libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED))];
    const endY = Math.min(height, top + libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED));

    for (let y = Math.max(0, top); y < endY && startX < endX; y += 1) {
        const rowPointer = planePointer + (y - top) * strideBytes + (startX - left) * channels;

        pixels.set(libheif.HEAPU8.subarray(rowPointer, rowPointer + (endX - startX) * channels), (y * width + startX) * channels);
    }

    libheif._heif_image_release(image);
}

function decodeTiles(handle, {target, isCropped, nextTileIndex}) {
    const {columnCount, tileCount, getPosition} = readTiling(handle, target);
    const decodeArguments = [handle, outputPointer, COLORSPACE_RGB, CHROMA_BY_CHANNEL_COUNT[target.channels], 0];
    const takeTileIndex = () => Atomics.add(nextTileIndex, 0, 1);

    // libheif applies a crop only to a whole picture.
    if (isCropped || tileCount === 1) {
        if (takeTileIndex() === 0) {
            copyPixels(callLibheif('heif_decode_image', ...decodeArguments), target, {left: 0, top: 0});
        }

        return;
    }

    for (let index = takeTileIndex(); index < tileCount; index = takeTileIndex()) {
        const [column, row] = [index % columnCount, Math.floor(index / columnCount)];

        copyPixels(callLibheif('heif_image_handle_decode_image_tile', ...decodeArguments, column, row), target, getPosition(column, row));
    }
}

/** Decodes tiles of the primary image of `file` to `target`, until the counter that all threads share has passed the last one. */
export default function decodeRemainingTiles({file, ...job}) {
    const context = libheif._heif_context_alloc();
    const filePointer = libheif._malloc(file.length);
    let handle;

    try {
        libheif.HEAPU8.set(file, filePointer);
        callLibheif('heif_context_read_from_memory_without_copy', context, filePointer, file.length, 0);
        handle = callLibheif('heif_context_get_primary_image_handle', context, outputPointer);
        decodeTiles(handle, job);
    } finally {
        libheif._heif_image_handle_release(handle);
        libheif._heif_context_free(context);
        libheif._free(filePointer);
    }
}
