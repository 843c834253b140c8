import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/**
 * Resolves to the bytes of a PDF.
 *
 * @param {(pdf: PDFDocument) => void} drawPages
 * @param {object} [options] Those of pdfkit, such as `userPassword`.
 */
export function createDocument(drawPages, options) {
    const pdf = new PDFDocument({autoFirstPage: false, ...options});

    drawPages(pdf);
    pdf.end();

    return buffer(pdf);
}

/** Resolves to a PDF with one page of each colour. A page is a colour, or `{color, size}` with pdfkit's `size`. */
export function createTestDocument(pages, options) {
    return createDocument((pdf) => {
        for (const {color, size = [160, 90]} of pages.map((page) => (page.color ? page : {color: page}))) {
            pdf.addPage({size}).rect(0, 0, pdf.page.width, pdf.page.height).fill(color);
        }
    }, options);
}
