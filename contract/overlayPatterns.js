const joinPatterns = (patterns) => new RegExp(patterns.map(({source}) => source).join('|'));

// The text patterns match lower-case text without accents.

/** The subject of a consent request. Ordinary content has these words too. */
export const TOPIC_PATTERN = joinPatterns([
    /cookie|gdpr|consent|privacy|personal data/,
    /consimtamant|confidentialitat|\bdate(le|lor)?( [\w.]+){0,3} personal/,
    /\bsuti|adat\w* ?vedel|adatkezel|szemelyes adat/,
]);

/** A site's statement that it uses cookies. The dialogs of IAB's consent framework say "store information on a device" instead. */
export const STATEMENT_PATTERN = joinPatterns([
    /\b(we use|uses|use of|using|folos(im|este|irea)|utiliz(am|eaza|area)|verwende[nt])( (?!in |for |on |to |la |pentru )[\w,-]+){0,5} cookie/,
    /\b(suti|cookie)(-?(ket|kat|k|t)\b[^.!?]{0,30}|[ -]?)(hasznal|alkalmaz)/,
    /\b(stor|stoc|acces)[^.!?]{0,40}informati[^.!?]{0,30}(device|dispozitiv)|informacio\w* tarol[^.!?]{0,40}eszkoz/,
]);

/** The label of a control that answers a consent request. */
export const ANSWER_PATTERN = joinPatterns([
    /\b(accept|agree|allow|reject|decline|deny|got it|understand|ok(ay)?\b)/,
    /only.* (necessary|essential)|(necessary|essential).* only/,
    /de acord|inteles|permite|refuz|resping|(doar|numai).* necesare/,
    /elfogad|elutasit|rendben|ertem|hozzajarul|engedelyez|csak.* szukseges/,
    /akzeptier|zustimm|ablehn|acepta|accett/,
]);

export const NEWSLETTER_PATTERN = /newsletter|subscri|\babon(ea|ez|ar)|hirlevel|iratkoz/;

// Hungarian "hirdetes" is absent, because it also names the listings of an estate agent or a car dealer.
const AD_NAMES = [
    ...['advert', 'advertisement', 'adsbygoogle', 'reclama', 'reklam', 'banner-ad', 'sticky-ad', 'anchor-ad'],
    ...['banner', 'container', 'wrapper', 'slot', 'unit'].map((suffix) => `ad-${suffix}`),
];
const AD_URL_PARTS = ['/adserver/', '/www/delivery/', '728x90'];

export const AD_SELECTOR = [
    ...AD_NAMES.flatMap((name) => [`.${name}`, `#${name}`]),
    ...AD_URL_PARTS.flatMap((part) => [`img[src*="${part}"]`, `iframe[src*="${part}"]`]),
    '[data-ad-slot], [data-ad-unit], [id^=div-gpt-ad], [id^=google_ads_], [id^=taboola-], .OUTBRAIN, [aria-label=advertisement i]',
].join();
