// The entry point of the child process that draws signs.
import {clampValue} from '@vitrina/contract';
import sharp from 'sharp';
import {layOutSign} from '../layout/signLayout.js';
import {createSignSvg} from './signSvg.js';

// Chroma subsampling would smear coloured text.
const ENCODER_OPTIONS = {jpg: {quality: 88, chromaSubsampling: '4:4:4'}};
const CENTER = {x: 0.5, y: 0.5};

// No two pictures are equal, so the operation cache would only keep memory.
sharp.cache(false);

/** Returns the offset of a crop of `cropLength` whose middle is as near `focus`, a fraction of `length`, as it can be. */
function computeCropOffset(length, cropLength, focus) {
    return Math.round(clampValue(focus * length - cropLength / 2, 0, length - cropLength));
}

async function createPhotoLayer({path, focalPoint}, rect) {
    const [left, top] = [Math.floor(rect.x), Math.floor(rect.y)];
    const width = Math.max(Math.round(rect.x + rect.width) - left, 1);
    const height = Math.max(Math.round(rect.y + rect.height) - top, 1);
    const photo = sharp(path);
    const metadata = await photo.metadata();
    const scale = Math.max(width / metadata.width, height / metadata.height);
    const [scaledWidth, scaledHeight] = [Math.ceil(metadata.width * scale), Math.ceil(metadata.height * scale)];
    const {x, y} = focalPoint ?? CENTER;
    const {data, info} = await photo
        .resize(scaledWidth, scaledHeight, {fit: 'fill'})
        .extract({left: computeCropOffset(scaledWidth, width, x), top: computeCropOffset(scaledHeight, height, y), width, height})
        .raw()
        .toBuffer({resolveWithObject: true});

    return {input: data, raw: {width, height, channels: info.channels}, left, top};
}

/** @param {import('./signRenderer.js').PictureRequest & {format: 'jpg' | 'png'}} request */
export default async function encodeSignPicture({sign, size: {width, height}, photo, format}) {
    const layout = layOutSign(photo ? sign : {...sign, photoMediaId: null}, {width, height});
    const {background, photoRect} = layout;
    const [photoLayer, svg] = await Promise.all([photoRect && createPhotoLayer(photo, photoRect), createSignSvg(layout, {width, height})]);
    const picture = photoLayer
        ? sharp({create: {width, height, channels: 3, background}}).composite([photoLayer, {input: Buffer.from(svg)}])
        : sharp(Buffer.from(svg)).flatten({background});

    return picture.toFormat(format, ENCODER_OPTIONS[format]).toBuffer();
}
