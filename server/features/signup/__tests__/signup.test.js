import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createAccount} from '../../accounts/accounts.js';
import {createSignedInClient} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';
import {FORM_MESSAGES} from '../../../platform/pages/messages.js';
import {MESSAGES} from '../messages.js';

const FIELDS = {displayName: 'Kovács Ștefan', email: 'stefan@example.com', password: 'correct horse'};
const server = await startTestServer({SIGNUP_ENABLED: 'true'});

after(() => server.stop());

async function submitForm(fields, {client = server.anonymous, language = 'en'} = {}) {
    const {body, ...response} = await client.request('POST', '/signup', new URLSearchParams(fields), {
        headers: {'accept-language': language},
    });

    return {...response, html: String(body)};
}

const readFieldNotes = (html) => Array.from(html.matchAll(/-note" class="note">(.*)<\/p>/g), (match) => match[1]);

test('sign-up is closed by default', async (context) => {
    const closedServer = await startTestServer();

    context.after(() => closedServer.stop());

    const html = String(await closedServer.anonymous.get('/signup'));

    assert.match(html, /for an invitation link/);
    assert.doesNotMatch(html, /<form/);
    assert.equal((await submitForm(FIELDS, {client: closedServer.anonymous})).status, 403);
    assert.deepEqual(await closedServer.database.queryRows('SELECT FROM accounts'), []);
});

test("it creates an operator in the page's language, and refuses the email with another password", async () => {
    const response = await submitForm({...FIELDS, email: ' Stefan@Example.com '}, {language: 'hu-HU'});
    const {displayName, locale, role} = await (await createSignedInClient(server.url, FIELDS)).get('/me');
    const repeatResponse = await submitForm({...FIELDS, password: 'another password'});

    assert.match(String(await server.anonymous.get(response.headers.get('location'))), /<h1>Your account is ready/);
    assert.deepEqual([displayName, locale, role], [FIELDS.displayName, 'hu', 'operator']);
    assert.deepEqual([repeatResponse.status, readFieldNotes(repeatResponse.html)[1]], [409, FORM_MESSAGES.en.errors.email_taken]);
});

test('a double submit creates one account and succeeds twice, and another name is no repeat', async () => {
    const fields = {...FIELDS, email: 'double@example.com'};
    const countAccounts = async () => (await server.database.queryRows('SELECT FROM accounts')).length;
    const initialCount = await countAccounts();
    const responses = [...(await Promise.all([submitForm(fields), submitForm(fields)])), await submitForm({...fields, displayName: 'Ana'})];

    assert.deepEqual(
        responses.map(({status}) => status),
        [303, 303, 409],
    );
    assert.equal(await countAccounts(), initialCount + 1);
});

test('the form confirms no password of an email whose sign-in is rate limited', async () => {
    const {credentials} = await server.createOperator();

    await Promise.all(
        Array.from({length: 10}, () => server.anonymous.request('POST', '/auth/login', {...credentials, password: 'incorrect'})),
    );

    assert.equal((await submitForm({...credentials, displayName: 'Ana Pop'})).status, 409);
});

test('a mistyped domain is refused, and an existing user with one still signs in', async () => {
    for (const email of ['name@example,com', 'name@example']) {
        assert.equal(readFieldNotes((await submitForm({...FIELDS, email})).html)[1], FORM_MESSAGES.en.errors.email_invalid);

        await createAccount(server.database, {...FIELDS, email});
        assert.equal((await (await createSignedInClient(server.url, {...FIELDS, email})).get('/me')).email, email);
    }
});

test('the language is the best match for Accept-Language', async () => {
    for (const [header, expectedLocale] of Object.entries({'ro-RO': 'ro', 'de,en;q=0.5,hu;q=0.8': 'hu', 'fr-FR': 'en', '*': 'en'})) {
        const html = await server.anonymous.get('/signup', undefined, {headers: {'accept-language': header}});

        assert.ok(html.includes(`<h1>${MESSAGES[expectedLocale].form.title}</h1>`), header);
    }
});

test("the query's lang precedes Accept-Language, also after the redirect", async () => {
    const form = new URLSearchParams({...FIELDS, email: 'lang@example.com'});
    const {headers} = await server.anonymous.request('POST', '/signup?lang=ro', form, {headers: {'accept-language': 'hu'}});

    assert.match(String(await server.anonymous.get(headers.get('location'))), /<html lang="ro">/);
});

test('each language has every text', () => {
    const serializeKeys = (messages) => JSON.stringify(messages, (_key, value) => (typeof value === 'string' ? '' : value));

    [MESSAGES, FORM_MESSAGES].forEach((messages) => assert.equal(new Set(Object.values(messages).map(serializeKeys)).size, 1));
});

test('errors appear beside their fields, typed text comes back escaped, and the password does not come back', async () => {
    const {status, html} = await submitForm({displayName: '"><b>Ana & Co', email: 'ana.example.com', password: 'sesame'});
    const errors = {...FORM_MESSAGES.en.errors, ...MESSAGES.en.errors};

    assert.equal(status, 400);
    assert.deepEqual(readFieldNotes(html), ['', errors.email_invalid, errors.password_too_short]);
    assert.match(html, /value="&quot;&gt;&lt;b&gt;Ana &amp; Co".*value="ana.example.com"/s);
    assert.doesNotMatch(html, /sesame|<b>/);
    assert.deepEqual(readFieldNotes((await submitForm('email=a&email=b')).html), [
        errors.name_required,
        errors.email_invalid,
        errors.password_required,
    ]);
    assert.equal(readFieldNotes((await submitForm({...FIELDS, displayName: 'A\0'})).html)[0], errors.invalid_characters);
});

test("the page's fonts are served", async () => {
    const fontPaths = String(await server.anonymous.get('/signup')).match(/\/pages\/fonts\/[^)]+/g);
    const responses = await Promise.all(fontPaths.map((fontPath) => server.anonymous.request('GET', fontPath)));

    assert.deepEqual(
        responses.map(({headers}) => headers.get('content-type')),
        Array(3).fill('font/ttf'),
    );
});

test('an address gets 10 attempts an hour', async () => {
    await server.database.query('DELETE FROM rate_limits');
    await Promise.all(Array.from({length: 9}, () => submitForm(FIELDS)));
    assert.equal((await submitForm({...FIELDS, email: 'tenth@example.com'})).status, 303);

    const {status, html} = await submitForm({...FIELDS, email: 'eleventh@example.com'});

    assert.equal(status, 429);
    assert.match(html, /role="alert">There have been too many sign-ups.*value="eleventh@example.com"/s);
});
