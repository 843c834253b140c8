import {MS_PER_MINUTE} from '@vitrina/contract';
import {DEMUXERS_BY_EXTENSION} from '../conversion/videos/demuxers.js';
import {remuxVideo, transcodeShortVideo, transcodeVideo} from '../conversion/videos/videoConverters.js';
import {videoRenderer} from '../conversion/videos/videoRenditions.js';

/** @type {import('./index.js').TypeModule} */
export const videoModule = {
    extensions: Object.keys(DEMUXERS_BY_EXTENSION),
    conversionTasks: [
        {name: 'remuxVideo', convertFile: remuxVideo, concurrency: 2, timeoutMs: 30 * MS_PER_MINUTE},
        {name: 'transcodeShortVideo', convertFile: transcodeShortVideo, concurrency: 1, timeoutMs: 30 * MS_PER_MINUTE},
        {name: 'transcodeVideo', convertFile: transcodeVideo, concurrency: 1, timeoutMs: 240 * MS_PER_MINUTE},
    ],
    renditionRenderer: videoRenderer,
};
