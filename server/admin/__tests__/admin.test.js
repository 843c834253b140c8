import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {runAdminProcess} from '../../testing/adminCommand.js';
import {createSignedInClient} from '../../testing/apiClient.js';
import {startServerProcess} from '../../testing/serverProcess.js';
import {openEventSocket} from '../../testing/socketClient.js';
import {createTestStorage} from '../../testing/testStorage.js';

const storage = await createTestStorage();
const server = await startServerProcess(storage);

after(async () => {
    assert.equal(await server.stop(), 0);
    await storage.destroy();
});

function runAdminCommand(commandLine, password = '') {
    return runAdminProcess(storage, commandLine.split(' '), password);
}

test('create-account, add-user, set-quota and remove-user manage an account', async () => {
    const password = ' with spaces ';

    await runAdminCommand('create-account --email Owner@Example.com --name Ștefan --quota-bytes 1000', password);
    await runAdminCommand('add-user --account-email owner@example.com --email viewer@example.com --name Béla --role viewer', password);
    await runAdminCommand('set-quota --email owner@example.com --quota-bytes 2000');

    const viewer = await createSignedInClient(server.url, {email: 'viewer@example.com', password});
    const {displayName, role, storageQuotaBytes} = await viewer.get('/me');

    assert.deepEqual({displayName, role, storageQuotaBytes}, {displayName: 'Béla', role: 'viewer', storageQuotaBytes: 2_000});

    await runAdminCommand('remove-user --email viewer@example.com');
    assert.equal((await viewer.request('GET', '/me')).status, 401);
});

test("reset-password revokes the user's sessions on a running server", async () => {
    const operator = await server.createOperator();
    const {email} = operator.credentials;
    const events = await openEventSocket(operator);

    await runAdminCommand(`reset-password --email ${email}`, 'replacement');

    assert.equal(await events.waitForClose(), UNAUTHORIZED_CLOSE_CODE);
    assert.equal((await createSignedInClient(server.url, {email, password: 'replacement'})).session.userId, operator.session.userId);
});

test("removing an account's last user keeps its data for a later user", async () => {
    const operator = await server.createOperator();
    const folder = await operator.post('/folders', {name: 'Menus'});
    const credentials = {email: 'successor@example.com', password: 'long enough'};
    const {stdout} = await runAdminCommand(`remove-user --email ${operator.credentials.email}`);

    assert.equal((await operator.request('GET', '/me')).status, 401);

    await runAdminCommand(
        `${/add-user \S+ \S+/.exec(stdout)} --email ${credentials.email} --name Ana --role operator`,
        credentials.password,
    );
    assert.deepEqual(await (await createSignedInClient(server.url, credentials)).listAll('/folders'), [folder]);
});

test('each refusal names its cause', async () => {
    const {email} = (await server.createOperator()).credentials;

    for (const [commandLine, password, expectedMessage] of [
        ['help', '', /^Usage:/],
        ['create-account --name Ana', '', /^--email: is required/],
        ['create-account --email new@example,com --name Ana', 'long enough', /^--email: must be an email address/],
        [`add-user --account-email ${email} --email new@example --name Ana --role viewer`, 'long enough', /^--email: must be an email/],
        ['create-account --email new@example.com --name Ana', 'short', /at least 8 characters/],
        [`create-account --email ${email} --name Ana`, 'long enough', /already exists/],
        [`set-quota --email ${email} --quota-bytes 5GB`, '', /whole number of bytes/],
        ['add-user --email new@example.com --name Ana --role viewer', '', /one of --account-email and --account-id/],
    ]) {
        await assert.rejects(runAdminCommand(commandLine, password), {code: 1, stderr: expectedMessage});
    }
});
