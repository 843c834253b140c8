import {MS_PER_MINUTE} from '@vitrina/contract';
import {convertDocument} from '../conversion/documents/documentConverter.js';
import {pictureRenderer} from '../conversion/images/pictureRenditions.js';

/** @type {import('./index.js').TypeModule} */
export const documentModule = {
    extensions: ['pdf'],
    conversionTasks: [{name: 'convertDocument', convertFile: convertDocument, concurrency: 1, timeoutMs: 15 * MS_PER_MINUTE}],
    renditionRenderer: pictureRenderer,
    formatSource: (row) => ({pageCount: row.page_keys?.length ?? null}),
};
