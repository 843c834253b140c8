import fs from 'node:fs/promises';
import {convertLargeImage} from './imageConverters.js';
import {probeImage} from './imageProbe.js';
import {readImageSize} from './imageRendering.js';
import {encodeForScreen} from './screenEncoding.js';

/**
 * Scales the page's primary rendition, which is already upright, in sRGB and of a bounded size.
 *
 * @type {import('../../renditions.js').RenditionRenderer}
 */
export const pictureRenderer = {
    renderRendition: ({primary, format: {width, height}, signal, withLocalFile, writeRenditions}) =>
        withLocalFile(primary.key, async (sourcePath) => {
            const image = await probeImage({sourcePath, rotation: 0});

            if (image.isAnimated) {
                const {renditions} = await convertLargeImage({sourcePath, rotation: 0, size: {width, height}, signal, writeRenditions});

                return [{...renditions.find(({kind}) => kind === 'primary'), kind: 'variant'}];
            }

            const {format, bytes} = await encodeForScreen(sourcePath, {width, height, isLossless: image.format === 'png'});

            return writeRenditions([{kind: 'variant', format, page: primary.page}], async ([{path}]) => {
                await fs.writeFile(path, bytes);

                return [{width, height}];
            });
        }),

    upgradePrimary: async ({primary, withLocalFile}) => [{...primary, ...(await withLocalFile(primary.key, readImageSize))}],
};
