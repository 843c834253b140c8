export const LOCALES = Object.freeze(['en', 'ro', 'hu']);

/** Returns the locale for a BCP 47 `languageTag` such as "ro-RO", and "en" for any other language. */
export function resolveLocale(languageTag = '') {
    const [language] = languageTag.toLowerCase().split(/[^a-z]/, 1);

    return LOCALES.includes(language) ? language : 'en';
}
