const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SORT_KEY_DIGIT_COUNT = 12;
const MAX_COMPOSED_LENGTH = 4_096;

/** Returns `text` in NFC. Text far beyond every length limit stays as it is, since NFC takes quadratic time on a run of combining marks. */
export function composeText(text) {
    return text.length > MAX_COMPOSED_LENGTH ? text : text.normalize('NFC');
}

/** Returns `text` in lower case, without accents and with single spaces. */
export function normalizeSearchText(text) {
    return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns a predicate that is true for normalized text that contains every word of `query`. */
export function createSearchMatcher(query) {
    const words = normalizeSearchText(query).split(' ');

    return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/**
 * Returns a key whose code point order is the natural order of names: "Till 2" precedes "till 10".
 * A precomputed key replaces Intl.Collator, which crosses into native code on every comparison under Hermes.
 */
export function createNameSortKey(name) {
    return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function countCodePoints(text) {
    return Array.from(text).length;
}

export function truncateText(text, maxCodePointCount) {
    return Array.from(text).slice(0, maxCodePointCount).join('');
}
