import fs from 'node:fs/promises';
import {openImage} from './imageRendering.js';

// The long side of a 4K panel.
const RASTER_SIZE = 3_840;
const XML_DECLARATION = /^(\xef\xbb\xbf)?(<\?xml[^>]*>)?/;

/** librsvg runs no script and has no network code. A buffer has no base URL, so it opens no file either, and loads only `data:` URLs. */
async function openSvg(sourcePath) {
    // libvips looks for "<svg" in the first 1,000 bytes only, which an editor's comments and entities can fill.
    const text = (await fs.readFile(sourcePath, 'latin1')).replace(XML_DECLARATION, '$&<!--<svg-->');

    // Without `unlimited`, an embedded photo of over 10 MB is an error. The process has a memory limit of its own.
    return openImage(Buffer.from(text, 'latin1'), {unlimited: true});
}

/** The size is that of the raster, whatever size the file declares. */
export async function readSvgHeader(sourcePath) {
    const {width, height} = await (await openSvg(sourcePath)).metadata();
    const scaleSide = (side) => Math.max(1, Math.round((side * RASTER_SIZE) / Math.max(width, height)));

    return {format: 'svg', width: scaleSide(width), height: scaleSide(height), hasAlpha: true};
}

/** Resolves to an uncompressed PNG. sharp draws the outlines at the new size, and scales no pixels. */
export async function rasterizeSvg(sourcePath, {width, height}) {
    return (await openSvg(sourcePath)).resize(width, height, {fit: 'fill'}).png({compressionLevel: 0}).toBuffer();
}
