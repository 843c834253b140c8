import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isAdRequest} from '../rendering/adBlocking.js';
import {isAddressAllowed} from '../rendering/addressRule.js';
import {isFramingAllowed} from '../rendering/framing.js';

test('allows only public addresses by default', () => {
    const publicAddresses = ['93.184.215.14', '172.15.255.255', '172.32.0.0', '2a00:1450::1', '::ffff:93.184.215.14'];
    const refusedAddressesByRange = {
        loopback: ['127.0.0.1', '127.255.0.3', '::1'],
        private: ['10.0.0.1', '172.16.0.0', '172.31.255.255', '192.168.1.1', '100.64.0.1', 'fd00::1'],
        linkLocal: ['169.254.1.1', 'fe80::1', 'fe80::1%eth0'],
        mapped: ['::ffff:127.0.0.1', '::ffff:a00:1', '::ffff:169.254.1.1'],
        embedded: ['::7f00:1', '64:ff9b::a00:1', '2002:a00:1::'],
        reserved: ['0.0.0.0', '::', '224.0.0.1', 'ff02::1', '255.255.255.255', '4000::1'],
    };
    const addresses = [...publicAddresses, ...Object.values(refusedAddressesByRange).flat()];

    assert.deepEqual(
        addresses.filter((address) => isAddressAllowed({host: 'menu.test', address}, [])),
        publicAddresses,
    );
});

test('allows a private address for exactly the hosts that the administrator names', () => {
    for (const [host, allowedHost, expected] of [
        ['menu.hotel.test', 'Menu.Hotel.test', true],
        ['menu.hotel.test.', 'https://menu.hotel.test:8443/today', true],
        ['xn--tlap-9oa.test', 'étlap.test', true],
        ['[fd00::1]', 'FD00:0::1', true],
        ['admin.menu.hotel.test', 'menu.hotel.test', false],
        ['menu.hotel.test.example.com', 'menu.hotel.test', false],
        ['10.0.0.11', '10.0.0.1', false],
        ['menu.hotel.test', '*', false],
    ]) {
        assert.equal(isAddressAllowed({host, address: '10.0.0.11'}, [allowedHost]), expected, `${host} with ${allowedHost}`);
    }
});

test('allows framing only when neither header restricts it', () => {
    for (const [frameOptions, policy, expected] of [
        [undefined, undefined, true],
        ['ALLOWALL', "default-src 'self'; frame-src 'none'", true],
        [undefined, "frame-ancestors 'self' *", true],
        ['deny', undefined, false],
        ['SAMEORIGIN', 'frame-ancestors *', false],
        [undefined, "img-src *; Frame-Ancestors 'none'", false],
        [undefined, 'frame-ancestors https://*.example.com', false],
        [undefined, "frame-ancestors *, frame-ancestors 'self'", false],
        [undefined, 'frame-ancestors', false],
    ]) {
        assert.equal(
            isFramingAllowed({'x-frame-options': frameOptions, 'content-security-policy': policy}),
            expected,
            `${frameOptions}; ${policy}`,
        );
    }
});

test('classifies requests to ad hosts, except from their own sites', () => {
    for (const [url, sourceUrl, expected] of [
        ['https://securepubads.g.doubleclick.net/tag/js/gpt.js', 'https://example.com/', true],
        ['https://pagead2.googlesyndication.com/pagead/js/adsbygoogle.js', 'https://example.com/', true],
        ['https://fonts.googleapis.com/css2', 'https://example.com/', false],
        ['https://example.com/salads.js', 'https://example.com/', false],
        ['https://s.aolcdn.com/main.js', 'https://www.aol.com/', false],
    ]) {
        assert.equal(isAdRequest({url, sourceUrl, type: 'script'}), expected, url);
    }
});
