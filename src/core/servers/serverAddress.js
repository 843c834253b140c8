const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u2060]/g;
const EMBEDDED_URL_PATTERN = /\S\s+["<(]?(https?:\/\/[^\s">)]+)/;
// The scheme may lack its colon or a slash. React Native's URL class neither validates nor normalizes.
const ADDRESS_PATTERN =
    /^(?:(https?)(?::\/*|\/\/))?(\[[\da-f:.]+\]|[\w\u00c0-\u1fff-]+(?:\.[\w\u00c0-\u1fff-]+)*)\.?(?::(\d{1,5}))?(?:[/?#].*)?$/;
const DEFAULT_PORTS = {http: 80, https: 443};
const MAX_PORT = 65_535;

/** Returns the origin of a typed or pasted address, or null when `text` has none. The default scheme is https. */
export function parseServerAddress(text) {
    const lowerCaseText = text.normalize('NFKC').toLowerCase();
    const address = (EMBEDDED_URL_PATTERN.exec(lowerCaseText)?.[1] ?? lowerCaseText).replace(INVISIBLE_CHARACTERS, '');
    const [, scheme = 'https', host, portText] = ADDRESS_PATTERN.exec(address) ?? [];
    const port = Number(portText ?? DEFAULT_PORTS[scheme]);

    if (!host || port < 1 || port > MAX_PORT) {
        return null;
    }

    return `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}`;
}

export function formatServerAddress(apiUrl) {
    return apiUrl.replace(/^https:\/\//, '');
}
