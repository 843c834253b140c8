import fs from 'node:fs/promises';
import {probeImage} from './imageProbe.js';
import {readImageSize} from './imageRendering.js';
import {encodeForScreen} from './screenEncoding.js';

/**
 * Scales the page's primary rendition, which is already upright, in sRGB and of a bounded size. An animation keeps its one file.
 *
 * @type {import('../../renditions.js').RenditionRenderer}
 */
export const pictureRenderer = {
    renderRendition: ({primary, format: {width, height}, withLocalFile, writeRenditions}) =>
        withLocalFile(primary.key, async (sourcePath) => {
            const image = await probeImage({sourcePath, rotation: 0});

            if (image.isAnimated) {
                return [];
            }

            const {format, bytes} = await encodeForScreen(sourcePath, {width, height, isLossless: image.format === 'png'});

            return writeRenditions([{kind: 'variant', format, page: primary.page}], async ([{path}]) => {
                await fs.writeFile(path, bytes);

                return [{width, height}];
            });
        }),

    upgradePrimary: async ({primary, withLocalFile}) => [{...primary, ...(await withLocalFile(primary.key, readImageSize))}],
};
