import {v4 as createUuid} from 'uuid';

/**
 * A Sign in the editor: no text is absent, and each row has a `key`.
 *
 * @typedef {import('@vitrina/contract').Sign} SignDraft
 */

const EMPTY_DRAFT = {template: 'notice', headline: '', body: '', price: '', rows: [], soldOutLabel: '', photoMediaId: null, palette: null};

const omitEmptyValues = (record) => Object.fromEntries(Object.entries(record).filter(([, value]) => value && value.length !== 0));

export function createDraftRow(row) {
    return {label: '', price: '', isSoldOut: false, ...row, key: createUuid()};
}

export function isBlankRow({label, price}) {
    return `${label}${price}`.trim() === '';
}

/** @returns {SignDraft} Equal signs give equal drafts. */
export function createSignDraft(sign) {
    const rows = (sign.rows ?? []).map((row, index) => ({isSoldOut: false, ...row, key: String(index)}));

    return {...EMPTY_DRAFT, ...omitEmptyValues({...sign, rows})};
}

/** Returns the Sign of `draft`, without blank rows and empty optional fields. */
export function convertDraftToSign(draft) {
    const rows = draft.rows
        .filter((row) => !isBlankRow(row))
        .map(({label, price, isSoldOut}) => ({label, price, ...(isSoldOut && {isSoldOut})}));

    return {...omitEmptyValues({...draft, rows}), headline: draft.headline};
}

/** Converts a dotted `path` in the Sign of `draft` to the id of its input: "rows.<key>.label" in place of "rows.<index>.label". */
export function getDraftFieldId(draft, path) {
    return path.replace(/^rows\.(\d+)/, (_, index) => `rows.${draft.rows.filter((row) => !isBlankRow(row))[index].key}`);
}
