import {createTestVideo} from '../../../testing/testMedia.js';

export function findBox(bytes, type) {
    const offset = bytes.indexOf(type) - 4;

    return bytes.subarray(offset, offset + bytes.readUInt32BE(offset));
}

const encodeUint32 = (value) => value.toString(16).padStart(8, '0');

/** Each part is a buffer or a hexadecimal string. */
function createBox(type, ...parts) {
    const content = Buffer.concat(parts.map((part) => Buffer.from(part, 'hex')));

    return Buffer.concat([Buffer.from(encodeUint32(content.length + 8), 'hex'), Buffer.from(type), content]);
}

const encodeUint16 = (value) => value.toString(16).padStart(4, '0');

/** `items` are `{type, data, properties}`. The first is the primary one, and any others are its tiles. */
function createHeifContainer(items) {
    const formatId = (index) => encodeUint16(index + 1);
    const sumPrevious = (index, getValue) => items.slice(0, index).reduce((sum, item) => sum + getValue(item), 0);
    const tileIds = items.map((_, index) => formatId(index)).slice(1);
    const itemCount = encodeUint16(items.length);
    const createAssociation = ({properties}, index) => {
        const firstIndex = 1 + sumPrevious(index, (item) => item.properties.length);

        return [formatId(index), Buffer.of(properties.length, ...properties.map((_, offset) => firstIndex + offset))];
    };
    const createHeader = (dataOffset) =>
        Buffer.concat([
            createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic')),
            createBox(
                'meta',
                '00000000',
                createBox('hdlr', Buffer.alloc(8), Buffer.from('pict'), Buffer.alloc(13)),
                createBox('pitm', '000000000001'),
                createBox(
                    'iloc',
                    `000000004400${itemCount}`,
                    ...items.flatMap(({data}, index) => [
                        `${formatId(index)}00000001`,
                        ...[dataOffset + sumPrevious(index, (item) => item.data.length), data.length].map(encodeUint32),
                    ]),
                ),
                createBox(
                    'iinf',
                    `00000000${itemCount}`,
                    ...items.map(({type}, index) => createBox('infe', `02000000${formatId(index)}0000`, Buffer.from(`${type}\0`))),
                ),
                tileIds.length > 0
                    ? createBox('iref', '00000000', createBox('dimg', '0001', encodeUint16(tileIds.length), ...tileIds))
                    : '',
                createBox(
                    'iprp',
                    createBox('ipco', ...items.flatMap(({properties}) => properties)),
                    createBox('ipma', `000000000000${itemCount}`, ...items.flatMap(createAssociation)),
                ),
            ),
        ]);

    return Buffer.concat([createHeader(createHeader(0).length + 8), createBox('mdat', ...items.map(({data}) => data))]);
}

const createSizeBox = (width, height) => createBox('ispe', ...[0, width, height].map(encodeUint32));
const createRotationBox = (clockwiseDegrees) => createBox('irot', Buffer.of(((360 - clockwiseDegrees) / 90) % 4));

/** Resolves to the HEIF item of one HEVC frame, drawn by the ffmpeg filter `filter`. */
export async function createHevcItem(filter, {width = 128, height = 64} = {}) {
    const outputOptions = {'c:v': 'libx265', vf: filter, pix_fmt: 'yuvj420p', colorspace: 'smpte170m', 'frames:v': 1};
    const video = await createTestVideo({width, height, outputOptions});

    return {type: 'hvc1', data: findBox(video, 'mdat').subarray(8), properties: [findBox(video, 'hvcC'), createSizeBox(width, height)]};
}

/** A HEIC file of one frame. `colorInformation` is a colr box's content. */
export async function createHeic({filter, clockwiseDegrees = 0, colorInformation}) {
    const item = await createHevcItem(filter);

    item.properties.push(
        colorInformation ? createBox('colr', colorInformation) : createBox('pixi', '0000000003080808'),
        createRotationBox(clockwiseDegrees),
    );

    return createHeifContainer([item]);
}

/** A HEIC file that shows the top left `width` × `height` pixels of the rows of `tiles`, as a phone stores a photo. */
export function createGridHeic(tiles, {width, height, columnCount = 2, clockwiseDegrees, profile}) {
    const counts = Buffer.of(tiles.length / columnCount - 1, columnCount - 1).toString('hex');
    const data = Buffer.from(`0000${counts}${encodeUint16(width)}${encodeUint16(height)}`, 'hex');
    const colorBoxes = profile ? [createBox('colr', Buffer.from('prof'), profile)] : [];

    return createHeifContainer([
        {type: 'grid', data, properties: [createSizeBox(width, height), ...colorBoxes, createRotationBox(clockwiseDegrees)]},
        ...tiles,
    ]);
}
