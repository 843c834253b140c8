const MAX_MEMOIZED_TEXT_COUNT = 2_000;

/** Returns `t` with a cache of its results, since the rows of a list repeat the same few texts. `options` must be JSON values. */
export function memoizeTranslations(t) {
    const textByArguments = new Map();

    return (key, options) => {
        const cacheKey = JSON.stringify([key, options]);

        if (!textByArguments.has(cacheKey)) {
            if (textByArguments.size >= MAX_MEMOIZED_TEXT_COUNT) {
                textByArguments.clear();
            }

            textByArguments.set(cacheKey, t(key, options));
        }

        return textByArguments.get(cacheKey);
    };
}
