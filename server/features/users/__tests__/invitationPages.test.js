import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {LIMITS, LOCALES, MS_PER_DAY} from '@vitrina/contract';
import {createSignedInClient} from '../../../testing/apiClient.js';
import {startTestServer} from '../../../testing/testServer.js';
import {INVITATION_MESSAGES} from '../invitationMessages.js';

const server = await startTestServer();
const owner = await server.createOperator({displayName: 'Ana <b>'});

after(() => server.stop());

const createFields = () => ({displayName: 'Réka Tóth', email: `${randomUUID()}@example.com`, password: 'correct horse'});

async function createInvitationPath() {
    const {pathname, search} = new URL((await owner.post('/invitations', {role: 'editor'})).url);

    return pathname + search;
}

async function requestPage(path, fields, language = 'en') {
    const {status, headers, body} = await server.anonymous.request(fields ? 'POST' : 'GET', path, fields && new URLSearchParams(fields), {
        headers: {'accept-language': language},
    });

    return {status, location: headers.get('location'), html: String(body)};
}

test('the page names the inviter and the role in each language, and leaves the invitation open', async () => {
    const path = await createInvitationPath();

    for (const locale of LOCALES) {
        const {status, html} = await requestPage(path, undefined, locale);

        assert.equal(status, 200);
        assert.ok(html.includes(INVITATION_MESSAGES[locale].formatTitle('Ana &lt;b&gt;')));
        assert.ok(html.includes(INVITATION_MESSAGES[locale].roles.editor));
    }
});

test('a double submit creates one user in the language of the page, and ends with the steps to sign in', async () => {
    const path = await createInvitationPath();
    const fields = createFields();
    const responses = await Promise.all([requestPage(path, fields, 'hu'), requestPage(path, fields, 'hu')]);
    const {role, locale, displayName} = await (await createSignedInClient(server.url, fields)).get('/me');

    assert.deepEqual([responses[0].status, responses[1].status], [303, 303]);
    assert.deepEqual({role, locale, displayName}, {role: 'editor', locale: 'hu', displayName: fields.displayName});
    assert.match((await requestPage(responses[0].location)).html, new RegExp(`Install Vitrina[^]*${new URL(server.url).host}`));
    assert.match((await requestPage(path)).html, /no longer works/);
    assert.equal((await requestPage(path, createFields())).status, 404);
});

test('a refused form keeps its values and the invitation', async () => {
    const path = await createInvitationPath();
    const shortPasswordPage = await requestPage(path, {...createFields(), password: 'short'});
    const takenEmailPage = await requestPage(path, {...createFields(), email: (await owner.get('/me')).email});

    assert.match(shortPasswordPage.html, /value="Réka Tóth"[^]*Use at least 8 characters/);
    assert.match(takenEmailPage.html, /This email is already in use/);
    assert.equal((await requestPage(path, createFields())).status, 303);
});

test('an expired link shows no form and says whom to ask', async (context) => {
    const path = await createInvitationPath();

    context.after(() => server.clock.resetTime());
    server.clock.advanceTime(LIMITS.invitationDays * MS_PER_DAY);

    const {status, html} = await requestPage(path);

    assert.equal(status, 404);
    assert.match(html, /for a new link/);
    assert.doesNotMatch(html, /<form/);
});
