import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LOCALES} from '@vitrina/contract';
import {startTestServer} from '../../../testing/testServer.js';

const FIELDS = {displayName: 'Kovács Ștefan', email: 'stefan@example.com', password: 'correct horse', locale: 'hu'};
const [server, closedServer] = await Promise.all([
    startTestServer({SIGNUP_ENABLED: 'true'}),
    startTestServer({SUPPORT_URL: 'mailto:help@example.com', PRIVACY_URL: 'https://example.com/policy'}),
]);

after(() => Promise.all([server.stop(), closedServer.stop()]));

const postSignup = (fields, {anonymous} = server) => anonymous.request('POST', '/auth/signup', fields);
const readPage = async ({anonymous}, pagePath) =>
    String(await anonymous.get(pagePath))
        .replaceAll('&#x2F;', '/')
        .replaceAll('&#x3D;', '=');

test('creates an owner in the given language once, also when the request is repeated', async () => {
    assert.equal((await postSignup({...FIELDS, email: ' Stefan@Example.com '})).status, 204);
    assert.equal((await postSignup(FIELDS)).status, 204);
    assert.equal((await postSignup({...FIELDS, password: 'another password'})).body.error.code, 'email_taken');

    const {accessToken} = await server.anonymous.post('/auth/login', FIELDS);
    const {body: user} = await server.anonymous.request('GET', '/me', undefined, {headers: {authorization: `Bearer ${accessToken}`}});

    assert.deepEqual([user.displayName, user.locale, user.isOwner], [FIELDS.displayName, 'hu', true]);
});

test('a closed server refuses it with a reason', async () => {
    const {status, body} = await postSignup(FIELDS, closedServer);

    assert.deepEqual([status, body.error.details], [403, {reason: 'signup_closed'}]);
});

test('the sign-up page links to the default or the configured addresses', async () => {
    assert.match(await readPage(server, '/signup?lang=ro'), /href="\/privacy\?lang=ro"/);
    assert.match(
        await readPage(closedServer, '/signup'),
        /invitation.*href="https:\/\/example.com\/policy".*href="mailto:help@example.com"/s,
    );
});

test('the privacy page states the same retention periods in each language', async () => {
    for (const locale of LOCALES) {
        const html = await readPage(server, `/privacy?lang=${locale}`);
        const items = html.match(/<li>.*?<\/li>/g).map((item) => item.replace(/&#\d+;/g, ''));

        assert.match(html, new RegExp(`<html lang="${locale}"`));
        assert.equal(items.length, 11);
        assert.deepEqual(items.join().match(/\d+/g), ['90', '7', '3', '12', '90']);
    }
});
