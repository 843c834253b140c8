import {createSearchMatcher, normalizeSearchText} from '@vitrina/contract';

/** Returns normalized `text` with a space on both sides of each word. */
function delimitWords(text) {
    return ` ${normalizeSearchText(text.replace(/[/_,()-]/g, ' '))} `;
}

/**
 * Returns `searchOptions(query)`, which lists the options whose `label` and `searchText` contain every word of `query`. Whole words precede
 * word prefixes, which precede other matches. Within each kind, a match in the visible text comes first.
 *
 * @param {Array<{label: string, description?: string, searchText?: string}>} options
 */
export function createOptionSearch(options) {
    const entries = options.map((option) => ({
        option,
        visibleText: delimitWords(`${option.label} ${option.description ?? ''}`),
        searchText: delimitWords(`${option.label} ${option.searchText ?? ''}`),
    }));

    return function searchOptions(query) {
        const normalizedQuery = delimitWords(query).trim();
        const words = normalizedQuery.split(' ');
        const matchesQuery = createSearchMatcher(normalizedQuery);
        const matches = entries.filter(({searchText}) => matchesQuery(searchText));
        const rankedMatches = [words.map((word) => ` ${word} `), words.map((word) => ` ${word}`)].flatMap((patterns) =>
            ['visibleText', 'searchText'].flatMap((field) =>
                matches.filter((entry) => patterns.every((pattern) => entry[field].includes(pattern))),
            ),
        );

        return [...new Set([...rankedMatches, ...matches])].map(({option}) => option);
    };
}
