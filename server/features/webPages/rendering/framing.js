const ANY_ANCESTOR = '*';

/**
 * Returns whether a response lets a page of any origin frame it. TV browsers differ in which of the two headers takes precedence, so both
 * must allow it.
 *
 * @param {Object<string, string>} headers By lower-case name. Commas or line breaks separate the values of a repeated header.
 */
export function isFramingAllowed(headers) {
    const directives = (headers['content-security-policy'] ?? '').split(/[;,\n]/).map((text) => text.trim().toLowerCase().split(/\s+/));
    const isRefusedByPolicy = directives.some(([name, ...sources]) => name === 'frame-ancestors' && !sources.includes(ANY_ANCESTOR));

    return !isRefusedByPolicy && !/deny|sameorigin|allow-from/i.test(headers['x-frame-options'] ?? '');
}
