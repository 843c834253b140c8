import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {parseConfig} from '../../../config.js';
import {assertApiError} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());

test('sessions survive a restart', async () => {
    const operator = await server.createOperator();

    await server.restart();

    assert.deepEqual(await server.anonymous.get('/health'), {status: 'ok'});
    assert.equal((await operator.get('/me')).email, operator.credentials.email);
});

test('/server-info has the default privacy page, or the addresses that the administrator set', async (t) => {
    const urls = {SUPPORT_URL: 'mailto:help@example.com', PRIVACY_URL: 'https://example.com/privacy'};
    const configuredServer = await startTestServer({...urls, SIGNUP_ENABLED: 'true'});
    const defaults = {product: 'vitrina', version: '1.1.0', isSignupEnabled: false, isMailEnabled: false, supportUrl: null};

    t.after(() => configuredServer.stop());
    assert.deepEqual(await server.anonymous.get('/server-info'), {...defaults, privacyUrl: `${server.url}/privacy`});
    assert.deepEqual(await configuredServer.anonymous.get('/server-info'), {
        ...defaults,
        isSignupEnabled: true,
        supportUrl: urls.SUPPORT_URL,
        privacyUrl: urls.PRIVACY_URL,
    });
    assert.throws(() => parseConfig({DATABASE_URL: 'postgres://', SUPPORT_URL: 'help@example.com'}), /SUPPORT_URL: .*mailto/);
});

test('every kind of malformed request gets the error format', async () => {
    const postLogin = (body, contentType) =>
        server.anonymous.request('POST', '/auth/login', body, {headers: {'content-type': contentType}});

    assertApiError(await server.anonymous.request('GET', '/unknown'), 404, 'not_found');
    assertApiError(await server.anonymous.request('GET', '/files/%zz'), 400, 'validation_failed');
    assertApiError(await server.anonymous.request('GET', `/screens?cursor=${'a'.repeat(17_000)}`), 400, 'validation_failed');
    assertApiError(await postLogin('{', 'application/json'), 400, 'validation_failed');
    assertApiError(await postLogin('<a/>', 'application/xml'), 415, 'unsupported_media_type');
    assert.equal(
        (await postLogin({email: 'ana', password: 'a'}, 'application/json')).body.error.message,
        'email: must be an email address',
    );
});

test('an offer to upgrade to HTTP/2 is ignored', async () => {
    const {token} = await server.createOperator();
    const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json', connection: 'Upgrade', upgrade: 'h2c'};

    for (const name of ['On a new connection', 'On a reused connection']) {
        const [response] = await once(
            http.request(`${server.url}/folders`, {method: 'POST', headers}).end(JSON.stringify({name})),
            'response',
        );

        assert.equal((await readJson(response)).name, name);
    }
});

test('a refusal carries the CORS header, so that a browser can read it', async () => {
    const response = await server.anonymous.request('GET', '/me', undefined, {headers: {origin: 'http://localhost:8080'}});

    assert.deepEqual([response.status, response.headers.get('access-control-allow-origin')], [401, '*']);
});

test('the OpenAPI document describes bodies and security', async () => {
    const {paths} = await server.anonymous.get('/openapi.json');

    assert.deepEqual(paths['/auth/login'].post.requestBody.content['application/json'].schema.required, ['email', 'password']);
    assert.deepEqual(paths['/me'].get.security, [{accessToken: []}]);
});

test('an invalid configuration names its variable', () => {
    assert.throws(() => parseConfig({}), /^Error: DATABASE_URL: is required/);
    assert.throws(() => parseConfig({DATABASE_URL: 'postgres:///a', TRUSTED_PROXIES: 'true'}), /^Error: TRUSTED_PROXIES: must list IP/);
    assert.throws(
        () => parseConfig({DATABASE_URL: 'postgres:///a', PUBLIC_URL: 'signs.example.com'}),
        /^Error: PUBLIC_URL: must be an http/,
    );
});
