const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const TYPE_LONG = 4;
const TYPE_UNDEFINED = 7;
const TAGS = {
    width: 256,
    height: 257,
    bitsPerSample: 258,
    photometric: 262,
    stripOffset: 273,
    samplesPerPixel: 277,
    stripByteCount: 279,
    extraSamples: 338,
    iccProfile: 34_675,
};
const PHOTOMETRIC_RGB = 2;
const UNASSOCIATED_ALPHA = 2;

/**
 * Wraps 8-bit RGB or RGBA pixels in an uncompressed TIFF. sharp converts only from an embedded profile, and cannot assign one to pixels
 * without converting them.
 */
export function wrapInTiff({data, info: {width, height, channels}}, profile = Buffer.alloc(0)) {
    const entries = [
        [TAGS.width, width],
        [TAGS.height, height],
        [TAGS.bitsPerSample, 8],
        [TAGS.photometric, PHOTOMETRIC_RGB],
        [TAGS.stripOffset, HEADER_BYTES + profile.length],
        [TAGS.samplesPerPixel, channels],
        [TAGS.stripByteCount, data.length],
        channels === 4 && [TAGS.extraSamples, UNASSOCIATED_ALPHA],
        profile.length > 0 && [TAGS.iccProfile, HEADER_BYTES, TYPE_UNDEFINED, profile.length],
    ].filter(Boolean);
    const header = Buffer.from('II*\0\0\0\0\0');
    // The entry count, the entries, and the offset 0 for "no next directory".
    const directory = Buffer.alloc(2 + entries.length * ENTRY_BYTES + 4);

    header.writeUInt32LE(HEADER_BYTES + profile.length + data.length, 4);
    directory.writeUInt16LE(entries.length);
    entries.forEach(([tag, value, type = TYPE_LONG, count = 1], index) => {
        const entry = directory.subarray(2 + index * ENTRY_BYTES);

        entry.writeUInt16LE(tag, 0);
        entry.writeUInt16LE(type, 2);
        entry.writeUInt32LE(count, 4);
        entry.writeUInt32LE(value, 8);
    });

    return Buffer.concat([header, profile, data, directory]);
}
