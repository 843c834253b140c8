/** Matches lower-case text without accents. */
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
