import fs from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {LIMITS} from '@vitrina/contract';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {ConversionError} from '../conversionError.js';
import {ENCODER_OPTIONS, limitSize, openImage, THUMBNAIL_SIZE} from '../images/imageRendering.js';

// A page fits a 4K panel of its own orientation, so that no screen enlarges it.
const LONG_SIDE_PIXELS = 3_840;
const SHORT_SIDE_PIXELS = 2_160;
const ALLOCATION_ERROR = /Create skia surface failed|allocation failed|Invalid (typed )?array length/;
const PACKAGE_DIRECTORY = fileURLToPath(new URL('.', import.meta.resolve('pdfjs-dist/package.json')));

function throwDocumentError(error) {
    if (ALLOCATION_ERROR.test(error.message)) {
        throw new ConversionError('file_too_complex', error.message);
    }

    throw new ConversionError(error.name === 'PasswordException' ? 'document_encrypted' : 'file_corrupt', error.message);
}

/** Rejects with a ConversionError for a PDF that is encrypted, damaged, empty or too long. */
export async function openDocument(sourcePath) {
    const {buffer, byteOffset, length} = await fs.readFile(sourcePath);
    const pdf = await getDocument({
        data: new Uint8Array(buffer, byteOffset, length),
        standardFontDataUrl: `${PACKAGE_DIRECTORY}standard_fonts/`,
        cMapUrl: `${PACKAGE_DIRECTORY}cmaps/`,
        wasmUrl: `${PACKAGE_DIRECTORY}wasm/`,
        iccUrl: `${PACKAGE_DIRECTORY}iccs/`,
        isEvalSupported: false,
        verbosity: VerbosityLevel.ERRORS,
    }).promise.catch(throwDocumentError);

    if (pdf.numPages > LIMITS.documentPages) {
        throw new ConversionError('document_too_long', `The PDF must have at most ${LIMITS.documentPages} pages, got ${pdf.numPages}`);
    }

    if (pdf.numPages === 0) {
        throw new ConversionError('file_corrupt', 'The PDF has no pages');
    }

    return pdf;
}

/** Draws the page's crop box, upright and on white. Resolves to a sharp pipeline. */
async function drawPage(pdf, pageNumber, surface) {
    const page = await pdf.getPage(pageNumber);
    const pageSize = page.getViewport({scale: 1});
    const [shortSide, longSide] = [pageSize.width, pageSize.height].sort((left, right) => left - right);
    const viewport = page.getViewport({scale: Math.min(LONG_SIDE_PIXELS / longSide, SHORT_SIDE_PIXELS / shortSide)});
    const [width, height] = [viewport.width, viewport.height].map((length) => Math.max(1, Math.round(length)));

    pdf.canvasFactory.reset(surface, width, height);
    await page.render({canvas: surface.canvas, viewport}).promise;
    page.cleanup();

    return openImage(surface.canvas.data(), {raw: {width, height, channels: 4}});
}

/**
 * Writes each output as JPEG, and resolves to their sizes in pixels.
 *
 * @param {{kind: 'primary' | 'thumbnail', page: number, path: string}[]} outputs Those of one page are adjacent.
 */
export async function renderPages(pdf, outputs) {
    const surface = pdf.canvasFactory.create(1, 1);
    const sizes = [];
    let pipeline;

    for (const [index, {kind, page, path}] of outputs.entries()) {
        if (page !== outputs[index - 1]?.page) {
            pipeline = await drawPage(pdf, page, surface).catch(throwDocumentError);
        }

        const scaledPipeline = limitSize(pipeline, kind === 'thumbnail' ? THUMBNAIL_SIZE : LONG_SIDE_PIXELS);
        const {width, height} = await scaledPipeline.jpeg(ENCODER_OPTIONS.jpg).toFile(path);

        sizes.push({width, height});
    }

    return sizes;
}
