// TV platforms precede the browsers whose tokens they also send. User-agent libraries report a Tizen web view as Safari.
const PLATFORM_PATTERNS = {
    'Samsung Tizen': /Tizen[ /]?(\d+\.\d+)?/,
    'LG webOS': /Web[0O]S/i,
    Hisense: /Hisense|VIDAA/i,
    Vizio: /VIZIO/i,
    'Fire TV': /\bAFT\w+/,
    Android: /Android/,
};
const BROWSER_PATTERNS = {
    Edge: /Edg\/(\d+)/,
    Firefox: /Firefox\/(\d+)/,
    // A Tizen web view sends Chromium's version without its name.
    Chromium: /(?:Chr[o0]me\/|like Gecko\) )(\d+)\./,
    Safari: /Version\/(\d+).*Safari/,
};

function findVersionedName(patternsByName, userAgent) {
    const [name, pattern] = Object.entries(patternsByName).find((entry) => entry[1].test(userAgent)) ?? [];

    return name && [name, pattern.exec(userAgent)[1]].filter(Boolean).join(' ');
}

/** Returns a name such as "Samsung Tizen 6.0 · Chromium 76", or null for an unknown `userAgent`. */
export function getBrowserName(userAgent) {
    return [PLATFORM_PATTERNS, BROWSER_PATTERNS].flatMap((patterns) => findVersionedName(patterns, userAgent) ?? []).join(' · ') || null;
}
