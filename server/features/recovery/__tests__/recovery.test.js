import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {after, beforeEach, test} from 'node:test';
import {MS_PER_DAY, MS_PER_HOUR} from '@vitrina/contract';
import {assertApiError, createSignedInClient} from '../../../testing/apiClient.js';
import {startTestMailbox, waitUntilMailQueueIsEmpty} from '../../../testing/testMailbox.js';
import {startTestServer} from '../../../testing/testServer.js';

const PUBLIC_URL = 'https://signs.example.com';
const NEW_PASSWORD = 'a new long password';

const mailbox = await startTestMailbox();
const [server, serverWithoutMail] = await Promise.all([startTestServer({...mailbox.environment, PUBLIC_URL}), startTestServer()]);

after(() => Promise.all([server.stop(), serverWithoutMail.stop(), mailbox.stop()]));
beforeEach(() => server.database.query('DELETE FROM rate_limits'));

const getToken = (link) => new URL(link).searchParams.get('token');
const requestReset = (email) => server.anonymous.request('POST', '/auth/request-password-reset', {email});

function resetPassword(link, {anonymous} = server) {
    return anonymous.request('POST', '/auth/reset-password', {token: getToken(link), newPassword: NEW_PASSWORD});
}

async function requestLink({credentials: {email}}) {
    const index = mailbox.listMessages(email).length;

    await requestReset(email);

    return (await mailbox.waitForMessage(email, index)).link;
}

test("the mail is in the user's language, and its link ignores the request's Host", async () => {
    const {email} = (await server.createOperator({locale: 'hu'})).credentials;
    const headers = {host: 'other.example', 'x-forwarded-host': 'other.example', 'content-type': 'application/json'};
    const request = http.request(`${server.url}/auth/request-password-reset`, {method: 'POST', headers});

    (await once(request.end(JSON.stringify({email: ` ${email.toUpperCase()} `})), 'response'))[0].resume();

    const {subject, link} = await mailbox.waitForMessage(email);
    const storedRows = await server.database.queryRows('SELECT user_links::text FROM user_links');

    assert.equal(subject, 'Állíts be új Vitrina-jelszót');
    assert.ok(link.startsWith(`${PUBLIC_URL}/reset-password?lang=hu&token=`), link);
    assert.ok(storedRows.length > 0 && !JSON.stringify(storedRows).includes(getToken(link)));
});

test('a reset works once, and ends every session, other link and sign-in block', async () => {
    const operator = await server.createOperator();
    const {email} = operator.credentials;
    const [link, otherLink] = [await requestLink(operator), await requestLink(operator)];

    await Promise.all(Array.from({length: 10}, () => server.anonymous.request('POST', '/auth/login', {email, password: 'forgotten'})));

    const responses = await Promise.all([resetPassword(link), resetPassword(link)]);

    assert.deepEqual(responses.map(({status}) => status).sort(), [204, 400]);
    assertApiError(await resetPassword(otherLink), 400, 'reset_token_invalid');
    assertApiError(await operator.request('GET', '/me'), 401, 'unauthorized');
    assertApiError(await server.anonymous.request('POST', '/auth/login', operator.credentials), 401, 'invalid_credentials');
    await createSignedInClient(server.url, {email, password: NEW_PASSWORD});
});

test('a link ends after an hour, and at a change of the password', async (t) => {
    const operator = await server.createOperator();
    const earlierLink = await requestLink(operator);

    t.after(server.clock.resetTime);
    await operator.post('/me/password', {currentPassword: operator.credentials.password, newPassword: 'remembered after all'});
    assertApiError(await resetPassword(earlierLink), 400, 'reset_token_invalid');

    const link = await requestLink(operator);

    server.clock.advanceTime(MS_PER_HOUR);
    assertApiError(await resetPassword(link), 400, 'reset_token_invalid');
    server.clock.advanceTime(-60_000);
    assert.equal((await resetPassword(link)).status, 204);
});

test('a request reads no user, and a known and an unknown address get the same responses', async () => {
    const {email} = (await server.createOperator()).credentials;
    const statusesByEmail = {[email]: [], 'nobody@example.com': []};

    // A request that read the table would wait for this lock.
    await server.database.runTransaction(async (transaction) => {
        await transaction.query('LOCK TABLE users');

        for (const [address, statuses] of Object.entries(statusesByEmail)) {
            while (statuses.length < 6) {
                statuses.push((await requestReset(address)).status);
            }
        }
    });
    await waitUntilMailQueueIsEmpty(server.database);

    assert.deepEqual(Object.values(statusesByEmail), Array(2).fill([204, 204, 204, 204, 204, 429]));
    assert.deepEqual([mailbox.listMessages(email).length, mailbox.listMessages('nobody@example.com').length], [5, 0]);
});

test('one network can make 20 requests an hour', async () => {
    const responses = await Promise.all(Array.from({length: 21}, (_, index) => requestReset(`nobody${index}@example.com`)));

    assert.equal(responses.filter(({status}) => status === 429).length, 1);
});

test('the page survives being opened, names a short password, and then sets one', async () => {
    const operator = await server.createOperator({locale: 'ro'});
    const pagePath = (await requestLink(operator)).replace(PUBLIC_URL, '');
    const submitForm = (newPassword) => server.anonymous.request('POST', pagePath, new URLSearchParams({newPassword}));
    const {body, headers} = await server.anonymous.request('GET', pagePath);

    assert.ok(String(body).includes(`Pentru ${operator.credentials.email}.`));
    assert.deepEqual([headers.get('referrer-policy'), headers.get('cache-control')], ['no-referrer', 'no-store']);
    assert.match(String((await submitForm('short')).body), /Folosește cel puțin 8 caractere/);
    assert.match(String(await server.anonymous.get((await submitForm(NEW_PASSWORD)).headers.get('location'))), /Parola a fost schimbată/);
    assert.match(String((await submitForm('another long password')).body), /Linkul nu mai este valabil/);
    await createSignedInClient(server.url, {...operator.credentials, password: NEW_PASSWORD});
});

test("without mail, an owner's link resets a non-owner's password for a day, until the next link", async (t) => {
    const owner = await serverWithoutMail.createOperator();
    const viewer = await serverWithoutMail.addUser(owner, 'viewer');
    const createLink = () => owner.post(`/users/${viewer.session.userId}/password-reset-link`);

    t.after(serverWithoutMail.clock.resetTime);
    serverWithoutMail.clock.setTime(new Date());

    const [firstLink, {url, expiresAt}] = [await createLink(), await createLink()];

    assert.equal(Date.parse(expiresAt) - serverWithoutMail.clock.now(), MS_PER_DAY);
    assertApiError(await resetPassword(firstLink.url, serverWithoutMail), 400, 'reset_token_invalid');
    assert.equal((await resetPassword(url, serverWithoutMail)).status, 204);
    await createSignedInClient(serverWithoutMail.url, {...viewer.credentials, password: NEW_PASSWORD});
});

test('no link is shared for an owner, by a non-owner, or on a server with mail', async () => {
    const [owner, mailOwner] = await Promise.all([serverWithoutMail.createOperator(), server.createOperator()]);
    const [operator, mailViewer] = await Promise.all([serverWithoutMail.addUser(owner, 'operator'), server.addUser(mailOwner, 'viewer')]);

    for (const [client, {session}] of [
        [owner, owner],
        [operator, operator],
        [mailOwner, mailViewer],
    ]) {
        assertApiError(await client.request('POST', `/users/${session.userId}/password-reset-link`), 403, 'forbidden');
    }
});

test('a shared link ends for good when its creator loses ownership, or its user gains it', async () => {
    const owner = await serverWithoutMail.createOperator();
    const [otherOwner, viewer] = await Promise.all(['operator', 'viewer'].map((role) => serverWithoutMail.addUser(owner, role)));
    const setOwnership = ({session}, isOwner) => owner.patch(`/users/${session.userId}`, {isOwner});

    await setOwnership(otherOwner, true);

    for (const user of [otherOwner, viewer]) {
        const {url} = await otherOwner.post(`/users/${viewer.session.userId}/password-reset-link`);

        await setOwnership(user, user === viewer);
        await setOwnership(user, user !== viewer);
        assertApiError(await resetPassword(url, serverWithoutMail), 400, 'reset_token_invalid');
    }
});
