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

/** Keeps at most `maxLength` code points of `name`, half from each end, around an ellipsis. */
export function truncateMiddle(name, maxLength) {
    const codePoints = Array.from(name);

    if (codePoints.length <= maxLength) {
        return name;
    }

    const prefix = codePoints.slice(0, Math.floor(maxLength / 2)).join('');
    const suffix = codePoints.slice(-Math.ceil(maxLength / 2)).join('');

    return `${prefix.trimEnd()}…${suffix.trimStart()}`;
}
