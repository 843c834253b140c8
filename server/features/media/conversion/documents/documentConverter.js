import {fileURLToPath} from 'node:url';
import {runChildProcess} from '../childProcess.js';
import {ConversionError} from '../conversionError.js';
import {MEMORY_LIMIT_SIGNAL} from './memoryWatchdog.js';

const SCRIPT_PATH = fileURLToPath(new URL('documentProcess.js', import.meta.url));
const MAX_MEMORY_MB = 2_048;
const BASE_TIMEOUT_MS = 60_000;
const TIMEOUT_PER_OUTPUT_MS = 8_000;

/**
 * pdf.js blocks the event loop, and a small PDF can demand any amount of time and memory. The process is ended at its memory limit, since
 * pdf.js silently omits a picture whose allocation fails.
 *
 * @param {{maxMemoryMb?: number, timeoutMs?: number}} [limits] Beyond either, the call rejects with `file_too_complex`.
 */
export async function runDocumentProcess(
    {sourcePath, signal},
    outputs,
    {maxMemoryMb = MAX_MEMORY_MB, timeoutMs = BASE_TIMEOUT_MS + outputs.length * TIMEOUT_PER_OUTPUT_MS} = {},
) {
    const {exitCode, stdout, stderr} = await runChildProcess(
        [process.execPath, `--max-old-space-size=${maxMemoryMb}`, SCRIPT_PATH, JSON.stringify({sourcePath, outputs, maxMemoryMb})],
        signal,
        {timeoutMs},
    ).catch((error) => {
        throw error.signalName === MEMORY_LIMIT_SIGNAL
            ? new ConversionError('file_too_complex', `Rendering must take at most ${maxMemoryMb} MB`)
            : error;
    });

    if (exitCode !== 0) {
        throw new Error(`The document process exited with code ${exitCode}: ${stderr}`);
    }

    const {failure, ...result} = JSON.parse(stdout.trimEnd().split('\n').at(-1));

    if (failure) {
        throw new ConversionError(failure.code, failure.message);
    }

    return result;
}

/** The Converter for a PDF. Each page becomes a primary rendition, and the item has the size of the first. */
export async function convertDocument(input) {
    const {pageCount} = await runDocumentProcess(input, []);
    const pageOutputs = Array.from({length: pageCount}, (_, index) => ({kind: 'primary', format: 'jpg', page: index + 1}));
    const renditions = await input.writeRenditions(
        [{kind: 'thumbnail', format: 'jpg', page: 1}, ...pageOutputs],
        async (outputs) => (await runDocumentProcess(input, outputs)).sizes,
    );
    const pages = renditions.filter(({kind}) => kind === 'primary');

    return {renditions, width: pages[0].width, height: pages[0].height, pageKeys: pages.map(({key}) => key)};
}
