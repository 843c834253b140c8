import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../server/testing/testServer.js';
import {startHarness} from './support/harness.js';

test('a pasted link selects another server, where sign-up ends on the Dashboard and outlasts a restart', async (context) => {
    const [harness, otherServer] = await Promise.all([startHarness(), startTestServer({SIGNUP_ENABLED: 'true'})]);

    context.after(() => Promise.all([harness.stop(), otherServer.stop()]));

    const app = await harness.openApp({controls: {biometricResult: 'unavailable'}});
    const credentials = {email: 'ioana@cafe.example', password: 'a long password'};
    const defaultServerUrls = [];

    await app.getByTestId('sign-in-server').click();
    await app.getByTestId('server-address').fill(` ${otherServer.url.toUpperCase()}/Player `);
    await app.getByTestId('server-submit').click();
    await app.page.getByText(`Sign in to ${otherServer.url}`).waitFor();
    app.page.on('request', (request) => request.url().startsWith(`${harness.server.url}/`) && defaultServerUrls.push(request.url()));

    await app.getByTestId('sign-up-link').click();
    await app.getByTestId('sign-up-name').fill('Ioana');
    await app.getByTestId('sign-up-email').fill(credentials.email);
    await app.getByTestId('sign-up-password').fill(credentials.password);
    await app.getByTestId('sign-up-submit').click();
    await app.getByTestId('dashboard').waitFor();
    await app.page.reload();
    await app.getByTestId('dashboard').waitFor();

    assert.equal((await otherServer.anonymous.request('POST', '/auth/login', credentials)).status, 200);
    assert.deepEqual(defaultServerUrls, []);
});
