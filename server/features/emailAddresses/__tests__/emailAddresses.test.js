import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError, createSignedInClient} from '../../../testing/apiClient.js';
import {assertFields} from '../../../testing/assertFields.js';
import {startTestMailbox, waitUntilMailQueueIsEmpty} from '../../../testing/testMailbox.js';
import {startTestServer} from '../../../testing/testServer.js';

const PASSWORD = 'a long password';

const mailbox = await startTestMailbox();
const environment = {...mailbox.environment, SIGNUP_ENABLED: 'true'};
const server = await startTestServer(environment);

after(() => Promise.all([server.stop(), mailbox.stop()]));

const changeEmail = (client, email) => client.request('POST', '/me/email', {email, password: client.credentials.password});
const submitLink = (link) => server.anonymous.request('POST', link);

async function requestChange(client, email) {
    const index = mailbox.listMessages(email).length;

    await changeEmail(client, email);

    return (await mailbox.waitForMessage(email, index)).link;
}

async function signUp(email) {
    await server.anonymous.post('/signup?lang=ro', new URLSearchParams({displayName: 'Win a prize', email, password: PASSWORD}));

    return createSignedInClient(server.url, {email, password: PASSWORD});
}

test("a sign-up is confirmed by the page's button, and not by opening the link", async () => {
    const user = await signUp('new@example.com');
    const {subject, text, link} = await mailbox.waitForMessage('new@example.com');

    assert.equal(subject, 'Confirmă-ți adresa de e-mail');
    assert.doesNotMatch(text, /prize/);
    assert.match(String(await server.anonymous.get(link)), /<form/);
    assertFields(await user.get('/me'), {isEmailConfirmed: false});

    for (const {body} of await Promise.all([submitLink(link), submitLink(link)])) {
        assert.match(String(body), /Adresa este confirmată/);
    }

    assertFields(await user.get('/me'), {isEmailConfirmed: true});
    assertApiError(
        await server.anonymous.request('POST', '/auth/reset-password', {token: link.split('token=')[1], newPassword: PASSWORD}),
        400,
        'reset_token_invalid',
    );
});

test('an invited user gets a confirmation mail, and one from the admin command gets none', async () => {
    const owner = await server.createOperator();
    const {token} = await owner.post('/invitations', {role: 'viewer'});

    await server.anonymous.post('/auth/accept-invitation', {token, email: 'invited@example.com', displayName: 'Ion', password: PASSWORD});
    await owner.post('/me/email-confirmation');
    await waitUntilMailQueueIsEmpty(server.database);

    assert.deepEqual([mailbox.listMessages('invited@example.com').length, mailbox.listMessages(owner.credentials.email).length], [1, 0]);
    assertFields(await owner.get('/me'), {isEmailConfirmed: true});
});

test('an address changes when it is confirmed, and the previous one is told and loses its reset link', async () => {
    const user = await server.createOperator();
    const {email: previousEmail, password} = user.credentials;

    await server.anonymous.post('/auth/request-password-reset', {email: previousEmail});

    const {link: resetLink} = await mailbox.waitForMessage(previousEmail);

    assertFields((await changeEmail(user, ' Next@Example.com ')).body, {email: previousEmail, pendingEmail: 'next@example.com'});
    await user.post('/me/email-confirmation');
    await submitLink((await mailbox.waitForMessage('next@example.com', 1)).link);

    assertFields(await user.get('/me'), {email: 'next@example.com', pendingEmail: null, isEmailConfirmed: true});
    assert.match((await mailbox.waitForMessage(previousEmail, 1)).text, /You now sign in to Vitrina with next@example.com/);
    assert.equal((await server.anonymous.request('GET', resetLink)).status, 404);
    await createSignedInClient(server.url, {email: 'next@example.com', password});
});

test('a mistyped address is corrected without telling its holder, whose link then ends', async () => {
    const user = await signUp('typo@example.com');
    const {link} = await mailbox.waitForMessage('typo@example.com');

    await submitLink(await requestChange(user, 'correct@example.com'));
    await waitUntilMailQueueIsEmpty(server.database);

    assert.equal((await submitLink(link)).status, 404);
    assert.equal(mailbox.listMessages('typo@example.com').length, 1);
});

test('a pending change ends when it is cancelled or replaced, and when the password changes', async () => {
    const user = await server.createOperator();
    const {email, password} = user.credentials;

    for (const endChange of [
        () => user.delete('/me/pending-email'),
        () => changeEmail(user, email),
        () => changeEmail(user, 'replacement@example.com'),
        () => user.post('/me/password', {currentPassword: password, newPassword: password}),
    ]) {
        const link = await requestChange(user, 'pending@example.com');

        await endChange();
        assert.equal((await submitLink(link)).status, 404);
        assertFields(await user.get('/me'), {email});
    }
});

test('a change needs the password and a free, deliverable address, also at its confirmation', async () => {
    const [user, otherUser] = await Promise.all([server.createOperator(), server.createOperator()]);

    assertApiError(await user.request('POST', '/me/email', {email: 'free@example.com', password: 'incorrect'}), 400, 'password_incorrect');
    assertApiError(await changeEmail(user, 'ana@example,com'), 400, 'validation_failed');
    assertApiError(await changeEmail(user, otherUser.credentials.email), 409, 'email_taken');

    const links = [await requestChange(user, 'contested@example.com'), await requestChange(otherUser, 'contested@example.com')];

    assert.deepEqual((await Promise.all(links.map(submitLink))).map(({status}) => status).sort(), [200, 409]);
});

test('a user can ask for 10 confirmation mails an hour', async () => {
    const user = await server.createOperator();
    const responses = await Promise.all(Array.from({length: 11}, () => user.request('POST', '/me/email-confirmation')));

    assert.equal(responses.filter(({status}) => status === 429).length, 1);
});

test('without mail, the address changes at once and stays unconfirmed', async () => {
    const user = await server.createOperator();

    // A server without SMTP_URL leaves the mail of the previous test in the queue.
    await waitUntilMailQueueIsEmpty(server.database);
    await server.restart(() => (environment.SMTP_URL = ''));

    assertFields((await changeEmail(user, 'direct@example.com')).body, {
        email: 'direct@example.com',
        pendingEmail: null,
        isEmailConfirmed: false,
    });
    assert.equal((await server.anonymous.request('POST', '/auth/request-password-reset', {email: 'direct@example.com'})).status, 204);
    await waitUntilMailQueueIsEmpty(server.database);
});
