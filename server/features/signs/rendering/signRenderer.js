import {MS_PER_MINUTE} from '@vitrina/contract';
import {Piscina} from 'piscina';
import sharp from 'sharp';

/**
 * @typedef {{path: string, focalPoint?: ?{x: number, y: number}}} SignPhoto
 * @typedef {{data: Buffer, extension: 'jpg' | 'png'}} SignPicture A JPEG when there is a photo; flat colours are exact as a PNG.
 */

const THREAD_IDLE_TIMEOUT_MS = 10 * MS_PER_MINUTE;
// Chroma subsampling would smear coloured text.
const JPEG_OPTIONS = {quality: 88, chromaSubsampling: '4:4:4'};
const CENTER = {x: 0.5, y: 0.5};

/** Returns the offset of a crop of `cropLength` whose middle is as near `focus`, a fraction of `length`, as it can be. */
function computeCropOffset(length, cropLength, focus) {
    return Math.round(Math.min(Math.max(focus * length - cropLength / 2, 0), length - cropLength));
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

/** Draws the pictures of both previews and TVs. Its thread starts with the first one. */
export function createSignRenderer() {
    const threadPool = new Piscina({
        filename: new URL('./signSvg.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    });

    /**
     * @param {{sign: import('@vitrina/contract').Sign, size: {width: number, height: number}, photo?: SignPhoto}} request
     * @returns {Promise<SignPicture>}
     */
    async function renderPicture({sign, size, photo}) {
        const {background, photoRect, svg} = await threadPool.run({sign: photo ? sign : {...sign, photoMediaId: null}, size});
        const input = Buffer.from(svg);

        if (!photoRect) {
            return {data: await sharp(input).flatten({background}).png().toBuffer(), extension: 'png'};
        }

        const canvas = sharp({create: {width: size.width, height: size.height, channels: 3, background}});

        return {
            data: await canvas
                .composite([await createPhotoLayer(photo, photoRect), {input}])
                .jpeg(JPEG_OPTIONS)
                .toBuffer(),
            extension: 'jpg',
        };
    }

    return {renderPicture, close: () => threadPool.destroy()};
}
