import {normalizeSearchText} from '@vitrina/contract';

/**
 * Returns the first of `records` whose name equals `name` apart from case, accents and extra whitespace.
 *
 * @param {Array<{id: string, name: string}>} records
 * @param {string} name
 * @param {string} [excludedId] The id of the record that is being renamed.
 */
export function findRecordByName(records, name, excludedId) {
    const normalizedName = normalizeSearchText(name);

    return records.find((record) => record.id !== excludedId && normalizeSearchText(record.name) === normalizedName);
}

/**
 * Keeps at most `maxLength` code points of `name`, half from each end, around an ellipsis. Each end is cut at a space where that keeps
 * at least half of it.
 */
export function truncateMiddle(name, maxLength) {
    const codePoints = Array.from(name);

    if (codePoints.length <= maxLength) {
        return name;
    }

    const [prefixEnd, suffixStart] = [Math.floor(maxLength / 2), codePoints.length - Math.ceil(maxLength / 2)];
    const [wordEnd, wordStart] = [codePoints.lastIndexOf(' ', prefixEnd), codePoints.indexOf(' ', suffixStart - 1)];
    const pickIndex = (spaceIndex, index) => (spaceIndex > 0 && Math.abs(spaceIndex - index) <= prefixEnd / 2 ? spaceIndex : index);
    const prefix = codePoints.slice(0, pickIndex(wordEnd, prefixEnd)).join('');
    const suffix = codePoints.slice(pickIndex(wordStart, suffixStart)).join('');

    return `${prefix.trimEnd()}…${suffix.trimStart()}`;
}
