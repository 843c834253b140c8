import sharp from 'sharp';
import {createTestVideo} from '../../../testing/testMedia.js';

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];
export const WHITE = [255, 255, 255];
/** Clockwise from the top left. */
export const QUADRANT_COLORS = [RED, GREEN, BLUE, WHITE];
/** Draws QUADRANT_COLORS over a red video. */
export const QUADRANT_FILTER =
    'drawbox=iw/2:0:iw/2:ih/2:lime:fill,drawbox=iw/2:ih/2:iw/2:ih/2:blue:fill,drawbox=0:ih/2:iw/2:ih/2:white:fill';
// One colour in both spaces.
export const SRGB_COLOR = [20, 180, 60];
export const DISPLAY_P3_HEX_COLOR = '#53b14e';

export function rotateQuadrantColors(degrees) {
    return QUADRANT_COLORS.map((_, index) => QUADRANT_COLORS.at(index - degrees / 90));
}

/** Returns a sharp pipeline whose pixels are `getPixel(x, y)`. */
export function drawImage({width, height, pageHeight}, getPixel) {
    const samples = Array.from({length: width * height}, (_, index) => getPixel(index % width, Math.floor(index / width))).flat();

    return sharp(Buffer.from(samples), {animated: Boolean(pageHeight), raw: {width, height, pageHeight, channels: getPixel(0, 0).length}});
}

/** 64 × 32 pixels. */
export function drawQuadrants() {
    return drawImage({width: 64, height: 32}, (x, y) => (y < 16 ? [RED, GREEN] : [WHITE, BLUE])[Math.floor(x / 32)]);
}

export function drawTexture(size) {
    return drawImage(size, (x, y) => [(x * y) % 251, (x * 37 + y * y) % 241, (x * x + y * 11) % 239]);
}

/** A valid JPEG of exactly `sizeBytes`. */
export async function createPaddedJpeg(sizeBytes) {
    return Buffer.concat([await drawQuadrants().jpeg().toBuffer()], sizeBytes);
}

export function truncateToHalf(bytes) {
    return bytes.subarray(0, Math.floor(bytes.length / 2));
}

const encodeUint32 = (value) => value.toString(16).padStart(8, '0');

/** Each part is a buffer or a hexadecimal string. */
function createBox(type, ...parts) {
    const content = Buffer.concat(parts.map((part) => Buffer.from(part, 'hex')));

    return Buffer.concat([Buffer.from(encodeUint32(content.length + 8), 'hex'), Buffer.from(type), content]);
}

export function findBox(bytes, type) {
    const offset = bytes.indexOf(type) - 4;

    return bytes.subarray(offset, offset + bytes.readUInt32BE(offset));
}

/** Wraps one 128 × 64 HEVC frame, drawn by the ffmpeg filter `filter`, in a HEIF container. `colorInformation` is a colr box's content. */
export async function createHeic({filter, clockwiseDegrees = 0, colorInformation}) {
    const outputOptions = {'c:v': 'libx265', vf: filter, pix_fmt: 'yuvj420p', colorspace: 'smpte170m', 'frames:v': 1};
    const video = await createTestVideo({width: 128, height: 64, outputOptions});
    const dataBox = findBox(video, 'mdat');
    const properties = [
        findBox(video, 'hvcC'),
        createBox('ispe', ...[0, 128, 64].map(encodeUint32)),
        colorInformation ? createBox('colr', colorInformation) : createBox('pixi', '0000000003080808'),
        createBox('irot', Buffer.of(((360 - clockwiseDegrees) / 90) % 4)),
    ];
    const createHeader = (dataOffset) =>
        Buffer.concat([
            createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic')),
            createBox(
                'meta',
                '00000000',
                createBox('hdlr', Buffer.alloc(8), Buffer.from('pict'), Buffer.alloc(13)),
                createBox('pitm', '000000000001'),
                createBox('iloc', '0000000044000001000100000001', encodeUint32(dataOffset), encodeUint32(dataBox.length - 8)),
                createBox('iinf', '000000000001', createBox('infe', '0200000000010000', Buffer.from('hvc1\0'))),
                createBox('iprp', createBox('ipco', ...properties), createBox('ipma', '000000000000000100010481020384')),
            ),
        ]);

    return Buffer.concat([createHeader(createHeader(0).length + 8), dataBox]);
}

/** Sets the first track's display matrix to 90° clockwise, as a phone held upright does. ffmpeg's option for it differs between versions. */
export function setPortraitMatrix(video) {
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => findBox(video, 'tkhd').writeInt32BE(value, 48 + index * 4));

    return video;
}
