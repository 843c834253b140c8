/**
 * @callback RenditionWriter
 * @param {{kind: string, format: string, page?: number, bakedRotation?: number}[]} outputs `format` is a file extension.
 * @param {(outputs: object[]) => Promise<{width: number, height: number}[]>} writeFiles
 *     Receives `outputs`, each with the `path` to write, and resolves to their sizes in pixels.
 * @returns {Promise<import('../renditions.js').Rendition[]>}
 */

/** @returns {RenditionWriter} */
export function createRenditionWriter(fileWriter) {
    return async (outputs, writeFiles) => {
        const formats = outputs.map(({format}) => format);
        let sizes;

        const storedFiles = await fileWriter.writeLocalFiles('public', formats, async (paths) => {
            sizes = await writeFiles(outputs.map((output, index) => ({...output, path: paths[index]})));
        });

        return sizes.map(({width, height}, index) => ({...outputs[index], ...storedFiles[index], width, height}));
    };
}
