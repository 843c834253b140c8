/** The Vitrina mark, a screen under a shop awning, as SVG path data in a 100 × 100 box. Fill it with the `evenodd` rule. */
export const BRAND_MARK_PATH =
    'M21 12H79Q83 12 84.5 15.5L92 32A10.5 9 0 0 1 71 32A10.5 9 0 0 1 50 32A10.5 9 0 0 1 29 32A10.5 9 0 0 1 8 32L15.5 15.5Q17 12 21 12Z' +
    'M15 47H85V80Q85 88 77 88H23Q15 88 15 80ZM43 56V79L62 67.5Z';
