import {documentModule} from './document.js';
import {imageModule} from './image.js';
import {signModule} from './sign.js';
import {videoModule} from './video.js';
import {webPageModule} from './webPage.js';

/**
 * The server's part of a media type. A type with `isFile` has the first two properties, and any other has `prepareCreation`.
 *
 * @typedef {object} TypeModule
 * @property {string[]} [extensions] The accepted formats, as the package file-type names them from a file's first bytes.
 * @property {import('../conversion/conversionJobs.js').ConversionTask[]} [conversionTasks] Tried in order.
 * @property {(command: object, request: object) => Promise<object>} [prepareCreation]
 *     Resolves to the columns of an item that a JSON request creates.
 * @property {(command: object, row: object, changes: object) => Promise<object>} [prepareChanges]
 *     Resolves to the columns that store the type's `editableFields`.
 * @property {(row: object, files: object) => object} [formatSource] The `mediaSourceSchema` fields that differ from those of a file.
 * @property {import('../renditions.js').RenditionRenderer} [renditionRenderer] Makes the files that screens need.
 */

/** @type {Object<string, TypeModule>} */
export const TYPE_MODULES = {image: imageModule, video: videoModule, document: documentModule, webpage: webPageModule, sign: signModule};

/** Returns the name of the type that accepts uploads with `extension`, or undefined. */
export function findTypeByExtension(extension) {
    return Object.keys(TYPE_MODULES).find((type) => TYPE_MODULES[type].extensions?.includes(extension));
}
