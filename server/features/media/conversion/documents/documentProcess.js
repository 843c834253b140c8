// The entry point of the child process that reads one PDF. Its argument and its last line of output are JSON.
import {ConversionError} from '../conversionError.js';
import {openDocument, renderPages} from './documentRendering.js';
import {startMemoryWatchdog} from './memoryWatchdog.js';

const {sourcePath, outputs, maxMemoryMb} = JSON.parse(process.argv[2]);

startMemoryWatchdog(maxMemoryMb);

try {
    const pdf = await openDocument(sourcePath);

    console.log(JSON.stringify({pageCount: pdf.numPages, sizes: await renderPages(pdf, outputs)}));
} catch (error) {
    if (!(error instanceof ConversionError)) {
        throw error;
    }

    console.log(JSON.stringify({failure: {code: error.code, message: error.message}}));
}
