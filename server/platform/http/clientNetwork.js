import ipaddr from 'ipaddr.js';

// IPv6 ranges whose last four bytes are an IPv4 address: that of a dual-stack listener, and that of a NAT64 translator.
const EMBEDDED_IPV4_RANGES = new Set(['ipv4Mapped', 'rfc6052']);

/** Returns the key of the rate limits by address: the IPv4 address, or the /64 prefix, since an IPv6 host can use any address in its prefix. */
export function getClientNetwork({ip}) {
    if (!ipaddr.IPv6.isValid(ip)) {
        return ip;
    }

    const address = ipaddr.IPv6.parse(ip);

    return EMBEDDED_IPV4_RANGES.has(address.range())
        ? address.toByteArray().slice(-4).join('.')
        : `${ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`)}/64`;
}
