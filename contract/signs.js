/**
 * @typedef {object} SignRow
 * @property {string} label
 * @property {string} price Empty in a row that is a section heading.
 * @property {boolean} [isSoldOut]
 *
 * @typedef {object} Sign
 * @property {'offer'|'notice'|'priceList'|'caption'} template
 * @property {string} headline
 * @property {?string} [body]
 * @property {?string} [price] Drawn by every template but `priceList`.
 * @property {?SignRow[]} [rows] Drawn by `priceList` only.
 * @property {?string} [soldOutLabel] Replaces the price of a sold-out row. Without it, the price is struck through.
 * @property {?string} [photoMediaId]
 * @property {?string} [palette] A key of SIGN_PALETTES.
 *
 * @typedef {object} SignPalette Each text colour has a contrast of 4.5 or more on `background`, and `onAccent` has on `accent`.
 * @property {string} background
 * @property {string} headline
 * @property {string} text
 * @property {string} secondaryText
 * @property {string} accent
 * @property {string} onAccent
 */

/** The lengths of texts count code points, and those of a preview pixels. */
export const SIGN_LIMITS = Object.freeze({
    headlineLength: 120,
    headlineLines: 4,
    bodyLength: 400,
    bodyLines: 12,
    priceLength: 24,
    rowLabelLength: 60,
    rows: 40,
    previewSizes: 4,
    minPreviewLength: 16,
    maxPreviewLength: 1_280,
});

/** @type {Record<string, SignPalette>} */
export const SIGN_PALETTES = {
    forest: {background: '#12403A', headline: '#FBF5E6', text: '#FBF5E6', secondaryText: '#BFD3C8', accent: '#F7B845', onAccent: '#231703'},
    cherry: {background: '#961B24', headline: '#FFFFFF', text: '#FFF4EC', secondaryText: '#F3C9C4', accent: '#FFD88F', onAccent: '#6B0F17'},
    navy: {background: '#182252', headline: '#FFFFFF', text: '#F3F5FF', secondaryText: '#B9C2EA', accent: '#FF9F80', onAccent: '#182252'},
    cream: {background: '#FBF2E0', headline: '#9C3D14', text: '#2E1B10', secondaryText: '#6E5849', accent: '#9C3D14', onAccent: '#FFF8EB'},
    honey: {background: '#F8BC48', headline: '#211603', text: '#211603', secondaryText: '#5A3F0C', accent: '#211603', onAccent: '#FFD980'},
    ink: {background: '#15171C', headline: '#FFFFFF', text: '#F4F2EC', secondaryText: '#B4B7BF', accent: '#E9C77B', onAccent: '#15171C'},
    sky: {background: '#F1F7FB', headline: '#0C2F4A', text: '#0C2F4A', secondaryText: '#48637A', accent: '#0A66A0', onAccent: '#FFFFFF'},
    rose: {background: '#FBE3E1', headline: '#55122F', text: '#55122F', secondaryText: '#7F4A5C', accent: '#AD1F52', onAccent: '#FFFFFF'},
};

const DEFAULT_PALETTE_NAMES = {offer: 'forest', notice: 'cherry', priceList: 'cream', caption: 'ink'};

export const SIGN_TEMPLATES = Object.keys(DEFAULT_PALETTE_NAMES);
export const SIGN_PALETTE_NAMES = Object.keys(SIGN_PALETTES);

/** @param {Sign} sign */
export function getSignPaletteName(sign) {
    return sign.palette ?? DEFAULT_PALETTE_NAMES[sign.template];
}

/** Returns each text of `sign` as `{field, text}`, where `field` is a dotted path such as "rows.0.label". */
export function listSignTexts(sign) {
    return [
        ...['headline', 'body', 'price', 'soldOutLabel'].map((field) => ({field, text: sign[field] ?? ''})),
        ...(sign.rows ?? []).flatMap((row, index) =>
            ['label', 'price'].map((field) => ({field: `rows.${index}.${field}`, text: row[field]})),
        ),
    ];
}

/** Returns the name of the item `media`, undefined for a new one, once it has `sign`. It follows the headline until the item is renamed. */
export function deriveSignName(sign, media) {
    return media && media.name !== deriveSignName(media.sign) ? media.name : sign.headline.replace(/\s+/g, ' ');
}
