import {getSignPaletteName, SIGN_PALETTES} from '@vitrina/contract';
import {createCanvas} from './canvas.js';
import {layOutCaption} from './caption.js';
import {layOutNotice} from './notice.js';
import {layOutOffer} from './offer.js';
import {layOutPriceList} from './priceList.js';

/**
 * What to draw, from back to front, in pixels.
 *
 * @typedef {object} SignLayout
 * @property {string} background
 * @property {import('./textBlocks.js').Rect} [photoRect]
 * @property {{tag: string}[]} shapes SVG elements: a tag and its attributes.
 * @property {import('./textBlocks.js').TextLine[]} lines
 */

const TEMPLATE_LAYOUTS = {offer: layOutOffer, notice: layOutNotice, priceList: layOutPriceList, caption: layOutCaption};

/**
 * Every length is proportional to `size`, so a small preview has the layout of a TV with the same aspect ratio.
 *
 * @param {import('@vitrina/contract').Sign} sign
 * @param {{width: number, height: number}} size
 * @returns {SignLayout}
 */
export function layOutSign(sign, size) {
    const palette = SIGN_PALETTES[getSignPaletteName(sign)];

    return {background: palette.background, ...TEMPLATE_LAYOUTS[sign.template](sign, createCanvas(size, palette))};
}
