import {applyVideoEdits} from '../../editing/videoTrimming.js';
import {measureGainDb} from './loudness.js';
import {verifyRemuxable} from './peakBitrate.js';
import {computePrimaryFormat, getEncoderCommand, transcodeVideo, writeVideo} from './videoConverters.js';
import {createRemuxOptions, createTranscodeOptions} from './videoEncoding.js';
import {probeVideo} from './videoProbe.js';
import {writeFirstFrame} from './videoThumbnail.js';

const LOUDNESS_TOLERANCE_DB = 1;

/**
 * Encodes each rendition from the original, so that a rotated one loses no resolution.
 *
 * @type {import('../../renditions.js').RenditionRenderer}
 */
export const videoRenderer = {
    renderRendition: ({row, originalKey, format, signal, withLocalFile, writeRenditions}) =>
        withLocalFile(originalKey, async (sourcePath) => {
            const video = applyVideoEdits(await probeVideo(sourcePath, signal), row.edits);
            const isRemuxable = await verifyRemuxable({sourcePath, signal}, video, format);
            const options = isRemuxable ? createRemuxOptions(video) : createTranscodeOptions(video, format);

            return writeRenditions([{kind: 'variant', format: 'mp4', bakedRotation: format.rotation}], async ([{path}]) => {
                await writeVideo({sourcePath, signal}, {command: getEncoderCommand(video), video, options, outputPath: path});

                return [format];
            });
        }),

    /** A primary that a Full HD decoder accepts stays the item's `url`. Unless its sound is level, it gets no size, so screens get a copy. */
    upgradePrimary: ({primary, originalKey, signal, withLocalFile, writeRenditions}) =>
        withLocalFile(primary.key, async (sourcePath) => {
            const video = await probeVideo(sourcePath, signal);

            if (!(await verifyRemuxable({sourcePath, signal}, video, computePrimaryFormat(video)))) {
                const {renditions} = await withLocalFile(originalKey, (path) =>
                    transcodeVideo({sourcePath: path, signal, writeRenditions}),
                );

                return renditions.filter(({kind}) => kind !== 'thumbnail');
            }

            const isLevel = Math.abs(await measureGainDb({sourcePath, signal}, video)) <= LOUDNESS_TOLERANCE_DB;
            const frames = await writeRenditions([{kind: 'frame', format: 'jpg'}], async ([{path}]) => [
                await writeFirstFrame({sourcePath, video, outputPath: path, signal}),
            ]);

            return [{...primary, width: video.width, height: video.height, sizeBytes: isLevel ? primary.sizeBytes : null}, ...frames];
        }),
};
