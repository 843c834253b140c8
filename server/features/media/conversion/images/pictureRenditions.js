import fs from 'node:fs/promises';
import {convertLargeImage} from './imageConverters.js';
import {probeImage} from './imageProbe.js';
import {runImageTask} from './imageProcessPool.js';

/**
 * Scales the page's primary rendition, which is already upright, in sRGB and of a bounded size.
 *
 * @type {import('../../renditions.js').RenditionRenderer}
 */
export const pictureRenderer = {
    renderRendition: ({primary, format: {width, height}, signal, withLocalFile, writeRenditions}) =>
        withLocalFile(primary.key, async (sourcePath) => {
            const image = await probeImage({sourcePath, rotation: 0, signal});

            if (image.isAnimated) {
                const {renditions} = await convertLargeImage({sourcePath, rotation: 0, size: {width, height}, signal, writeRenditions});

                return [{...renditions.find(({kind}) => kind === 'primary'), kind: 'variant'}];
            }

            const options = {width, height, isLossless: image.format === 'png'};
            const {format, bytes} = await runImageTask('encodeForScreen', [sourcePath, options], {signal});

            return writeRenditions([{kind: 'variant', format, page: primary.page}], async ([{path}]) => {
                await fs.writeFile(path, bytes);

                return [{width, height}];
            });
        }),

    async upgradePrimary({primary, signal, withLocalFile}) {
        const {width, height} = await withLocalFile(primary.key, (sourcePath) => probeImage({sourcePath, rotation: 0, signal}));

        return [{...primary, width, height}];
    },
};
