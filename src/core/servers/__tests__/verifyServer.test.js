import fc from 'fast-check';
import {parseServerAddress} from 'core/servers/serverAddress';
import {verifyServer} from 'core/servers/verifyServer';
import {createHttpClient} from 'infra/network/httpClient';
import {createInMemoryServer} from '../../../../dev/inMemoryServer';

const ORIGIN = 'https://signs.example.com';
const {serverInfo} = createInMemoryServer();

function verifyWithAdapter(adapter, {address = ORIGIN, isCleartextAllowed = false} = {}) {
    return verifyServer(address, {isCleartextAllowed, createHttpClient: (options) => createHttpClient({...options, adapter})});
}

const createResponder = (response) => jest.fn(async (config) => ({status: 200, data: serverInfo, config, ...response}));

test.each([
    ['signs.example.com', ORIGIN],
    [' Signs. Example.COM/ \n', ORIGIN],
    ['\u200eHTTPS://signs.example.com.:443/player', ORIGIN],
    ['https//signs.example.com', ORIGIN],
    ['https:/signs.example.com?lang=ro', ORIGIN],
    ['Join us: https://signs.example.com/invitation?token=A_b-c It works once.', ORIGIN],
    ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
    ['httpserver:8443', 'https://httpserver:8443'],
    ['[::1]:3000', 'https://[::1]:3000'],
    ['Kávézó.example', 'https://kávézó.example'],
    ...['', 'https://', 'ana@example.com', 'ftp://example.com', 'example..com', 'example,com', 'example.com:70000'].map((text) => [
        text,
        null,
    ]),
])('parses %j as %s', (text, expectedOrigin) => {
    expect(parseServerAddress(text)).toBe(expectedOrigin);
});

test('the path, query, case and padding of a URL do not change its origin', () => {
    fc.assert(
        fc.property(fc.webUrl({validSchemes: ['https'], withQueryParameters: true, withFragments: true}), (url) => {
            expect(parseServerAddress(` ${url.toUpperCase()} `)).toBe(new URL(url).origin);
        }),
        {seed: 1},
    );
});

test('sends neither the pasted token nor credentials, and returns the origin after redirects', async () => {
    const adapter = createResponder({request: {responseURL: 'https://www.example.com/server-info'}});

    expect(await verifyWithAdapter(adapter, {address: `${ORIGIN}/invitation?token=secret`})).toEqual({
        apiUrl: 'https://www.example.com',
        serverInfo,
    });
    expect(adapter.mock.calls).toMatchObject([[{baseURL: ORIGIN, url: '/server-info', sessionCredentials: null}]]);
});

test('only a debug build requests an http address', async () => {
    const adapter = createResponder();
    const address = 'http://localhost:3000';

    await expect(verifyWithAdapter(adapter, {address})).rejects.toMatchObject({code: 'server_not_https'});
    expect(adapter).not.toHaveBeenCalled();
    await expect(verifyWithAdapter(adapter, {address, isCleartextAllowed: true})).resolves.toMatchObject({apiUrl: address});
});

test.each([
    [{data: '<html>'}, 'server_not_vitrina'],
    [{data: {...serverInfo, product: 'other'}}, 'server_not_vitrina'],
    [{status: 404}, 'server_not_vitrina'],
    [{status: 401}, 'server_not_vitrina'],
    [{status: 502}, 'server_unavailable'],
])('the response %j is %s', async (response, code) => {
    await expect(verifyWithAdapter(createResponder(response))).rejects.toMatchObject({code});
});

test.each([
    ['java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.', 'server_tls_failed'],
    ['Chain validation failed', 'server_tls_failed'],
    ['Hostname signs.example.com not verified:\n    certificate: sha256/AAAA', 'server_tls_failed'],
    ['Unable to parse TLS packet header', 'server_tls_failed'],
    ['The certificate for this server is invalid.', 'server_tls_failed'],
    ['An SSL error has occurred and a secure connection to the server cannot be made.', 'server_tls_failed'],
    ['A TLS error caused the secure connection to fail.', 'server_tls_failed'],
    ['SSL handshake aborted: ssl=0x7b1c: Failure in SSL library, usually a protocol error', 'server_tls_failed'],
    ['SSL-hiba történt, és nem hozható létre biztonságos kapcsolat a kiszolgálóval.', 'server_tls_failed'],
    ['Certificatul acestui server nu este valid.', 'server_tls_failed'],
    ['A szerver tanúsítványa érvénytelen.', 'server_tls_failed'],
    ['Unable to resolve host "ssl.example.com": No address associated with hostname', 'server_unreachable'],
    ['Failed to connect to certified.example.com/192.0.2.1:443', 'server_unreachable'],
    ['Read error: ssl=0x7b1c: I/O error during system call, Connection reset by peer', 'server_unreachable'],
    ['SSL handshake timed out', 'server_unreachable'],
    ['SSL handshake aborted: ssl=0x7b1c: I/O error during system call, Connection reset by peer', 'server_unreachable'],
    ['unexpected end of stream on https://ssl.example.com/...', 'server_unreachable'],
    ['Could not connect to the server.', 'server_unreachable'],
    ['', 'server_unreachable'],
])('the native error %j is %s', async (responseText, code) => {
    const adapter = () => Promise.reject(Object.assign(new Error('Network Error'), {request: {response: '', responseText}}));

    await expect(verifyWithAdapter(adapter)).rejects.toMatchObject({code});
});
