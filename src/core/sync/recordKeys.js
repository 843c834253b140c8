import {createNameSortKey, createSearchMatcher, normalizeSearchText} from '@vitrina/contract';

// Above the number of names in the largest account.
const MAX_MEMOIZED_NAME_COUNT = 100_000;

/** The key is the name and not the record, so a result outlasts the record's other changes. */
function memoizeByName(computeValue) {
    const valueByName = new Map();

    return ({name}) => {
        let value = valueByName.get(name);

        if (value === undefined) {
            if (valueByName.size >= MAX_MEMOIZED_NAME_COUNT) {
                valueByName.clear();
            }

            value = computeValue(name);
            valueByName.set(name, value);
        }

        return value;
    };
}

/** @type {(record: {name: string}) => string} */
export const getNameSortKey = memoizeByName(createNameSortKey);

const getSearchText = memoizeByName(normalizeSearchText);

/** Returns a predicate that is true for a record whose name matches `query`. A blank one matches all, and normalizes no name. */
export function createNameMatcher(query) {
    const matchesText = createSearchMatcher(query);

    return query.trim() ? (record) => matchesText(getSearchText(record)) : () => true;
}
