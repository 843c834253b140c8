const MAX_SAMPLE_COUNT = 100_000;
const MIN_OPAQUE_ALPHA = 128;
const MAX_DARK_VALUE = 64;
const MIN_DARK_RATIO = 0.95;

/** True for decoded pixels that are mostly transparent and otherwise nearly black, such as text. The player's background would hide them. */
export function isDarkArtwork({data, info: {width, height, channels}}) {
    if (channels !== 4) {
        return false;
    }

    const strideBytes = Math.ceil((width * height) / MAX_SAMPLE_COUNT) * channels;
    let opaqueCount = 0;
    let darkCount = 0;

    for (let offset = 0; offset < data.length; offset += strideBytes) {
        if (data[offset + 3] >= MIN_OPAQUE_ALPHA) {
            opaqueCount += 1;
            darkCount += Math.max(data[offset], data[offset + 1], data[offset + 2]) <= MAX_DARK_VALUE ? 1 : 0;
        }
    }

    return opaqueCount < data.length / strideBytes / 2 && darkCount > opaqueCount * MIN_DARK_RATIO;
}
