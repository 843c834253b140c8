import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isAdRequest} from '../rendering/adBlocking.js';
import {isAddressAllowed} from '../rendering/addressRule.js';
import {isFramingAllowed} from '../rendering/framing.js';

test('allows only public addresses by default', () => {
    const ranges = ['unicast', 'loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat', 'unspecified', 'rfc6052', 'reserved'];

    assert.deepEqual(
        ranges.filter((range) => isAddressAllowed({host: 'example.com', range}, [])),
        ['unicast'],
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
        assert.equal(isAddressAllowed({host, range: 'private'}, [allowedHost]), expected, `${host} with ${allowedHost}`);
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
