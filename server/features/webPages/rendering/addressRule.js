import {isIPv6} from 'node:net';
import ipaddr from 'ipaddr.js';

// ipaddr.js also calls an unallocated IPv6 address "unicast".
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

function isPublicAddress(address) {
    const parsedAddress = ipaddr.process(address);

    return parsedAddress.range() === 'unicast' && (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE));
}

/** Also takes a URL, a host with a port, and an IPv6 address with or without brackets. */
function normalizeHost(text) {
    const authority = isIPv6(text) ? `[${text}]` : text.replace(/^\w+:\/\//, '');

    return URL.parse(`https://${authority}`)?.hostname.replace(/\.$/, '') ?? text;
}

/**
 * Decides whether Chromium may connect to a resolved address.
 *
 * @param {{host: string, address: string}} target `host` is the name or address in the URL, and `address` the IP address that it resolves to.
 * @param {string[]} allowedHosts
 */
export function isAddressAllowed({host, address}, allowedHosts) {
    return isPublicAddress(address) || allowedHosts.some((allowedHost) => normalizeHost(allowedHost) === normalizeHost(host));
}
