import {isIPv6} from 'node:net';

/** Also takes a URL, a host with a port, and an IPv6 address with or without brackets. */
function normalizeHost(text) {
    const authority = isIPv6(text) ? `[${text}]` : text.replace(/^\w+:\/\//, '');

    return URL.parse(`https://${authority}`)?.hostname.replace(/\.$/, '') ?? text;
}

/**
 * Decides whether Chromium may connect to a resolved address.
 *
 * @param {{host: string, range: string}} target `host` is the name or address in the URL. `range` is request-filtering-agent's class of the
 *     resolved address, which is `unicast` only for a public one.
 * @param {string[]} allowedHosts
 */
export function isAddressAllowed({host, range}, allowedHosts) {
    return range === 'unicast' || allowedHosts.some((allowedHost) => normalizeHost(allowedHost) === normalizeHost(host));
}
