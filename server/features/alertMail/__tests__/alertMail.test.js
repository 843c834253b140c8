import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {LOCALES, PREFERENCE_BY_ALERT_TYPE} from '@vitrina/contract';
import {createAlertScenario} from '../../../testing/alertScenario.js';
import {startTestMailbox, waitUntilMailQueueIsEmpty} from '../../../testing/testMailbox.js';
import {startTestServer} from '../../../testing/testServer.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {MESSAGES as EMAIL_MESSAGES} from '../../emailAddresses/messages.js';
import {MESSAGES as RECOVERY_MESSAGES} from '../../recovery/messages.js';
import {MESSAGES} from '../messages.js';

const OUTAGE_MS = 300_000;

const mailbox = await startTestMailbox();
const server = await startTestServer(mailbox.environment);
const {database} = server;

after(() => Promise.all([server.stop(), mailbox.stop()]));

const listMails = ({credentials}) => mailbox.listMessages(credentials.email);

async function createSubscribedScenario(options) {
    const scenario = await createAlertScenario(server, options);

    await scenario.operator.patch('/me', {isAlertMailEnabled: true});

    async function causeOutage(names) {
        for (const name of names) {
            await scenario.addScreen({name});
        }

        await scenario.checkAlerts(OUTAGE_MS);
    }

    return {...scenario, causeOutage};
}

test("an outage is one mail in the user's language, and is not repeated", async () => {
    const {operator, causeOutage, checkAlerts} = await createSubscribedScenario({locale: 'ro'});

    await causeOutage(Array.from({length: 22}, (_, index) => `Casa ${index + 10}`));
    await checkAlerts(OUTAGE_MS);
    await waitUntilMailQueueIsEmpty(database);

    assert.deepEqual(
        listMails(operator).map(({subject}) => subject),
        ['22 de ecrane sunt offline'],
    );
    assert.match(listMails(operator)[0].text, /- Casa 10\n[^]*- Casa 29\n- și încă 2\n/);
});

test('only a user who chose mail and the alert type, and has a confirmed address, gets one', async () => {
    const {operator, causeOutage} = await createSubscribedScenario();
    const [defaultUser, mutedUser, unconfirmedUser] = await Promise.all(Array.from({length: 3}, () => server.addUser(operator, 'viewer')));

    await Promise.all([mutedUser, unconfirmedUser].map((user) => user.patch('/me', {isAlertMailEnabled: true})));
    await mutedUser.put('/me/notification-prefs', {offline: false, playerUpdate: true, storageLow: true});
    await database.query('UPDATE users SET is_email_confirmed = false WHERE id = $1', [unconfirmedUser.session.userId]);
    await causeOutage(['Lobby']);
    await waitUntilMailQueueIsEmpty(database);

    assert.deepEqual(
        [operator, defaultUser, mutedUser, unconfirmedUser].map((user) => listMails(user).map(({subject}) => subject)),
        [['Lobby is offline'], [], [], []],
    );
});

test('a user who is limited to groups hears only of their screens', async () => {
    const {operator, addScreen, causeOutage} = await createSubscribedScenario();
    const [barUser, screenlessUser] = await Promise.all([server.addUser(operator, 'viewer'), server.addUser(operator, 'viewer')]);
    const group = await operator.post('/groups', {name: 'Bar', screenIds: [(await addScreen({name: 'Bar'})).id]});

    await operator.patch(`/users/${barUser.session.userId}`, {groupIds: [group.id]});
    await operator.patch(`/users/${screenlessUser.session.userId}`, {groupIds: []});
    await Promise.all([barUser, screenlessUser].map((user) => user.patch('/me', {isAlertMailEnabled: true})));
    await causeOutage(['Lobby']);
    await waitUntilMailQueueIsEmpty(database);

    assert.deepEqual(
        [operator, barUser, screenlessUser].map((user) => listMails(user).map(({subject}) => subject)),
        [['2 screens are offline'], ['Bar is offline'], []],
    );
});

test('a delayed mail is dropped once its alert is resolved', async () => {
    const {operator, adjustStorage, checkAlerts} = await createSubscribedScenario();

    mailbox.refusalCodes.push(451);
    await adjustStorage(950);
    await checkAlerts();

    const {id} = await waitUntil(() =>
        database.queryRow('SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND locked_at IS NULL'),
    );

    await adjustStorage(-950);
    await database.query('SELECT graphile_worker.reschedule_jobs(ARRAY[$1::bigint], run_at => now())', [id]);
    await waitUntilMailQueueIsEmpty(database);

    assert.deepEqual(listMails(operator), []);
});

test("a mail program's one-click POST stops the mails, and opening the link does not", async () => {
    const {operator, causeOutage} = await createSubscribedScenario();
    const multipartBody = new FormData();

    multipartBody.set('List-Unsubscribe', 'One-Click');
    await causeOutage(['Lobby']);

    const {headers, link} = await mailbox.waitForMessage(operator.credentials.email);
    const getHeader = (name) => headers.find(({key}) => key === name).value;

    assert.deepEqual([getHeader('list-unsubscribe'), getHeader('list-unsubscribe-post')], [`<${link}>`, 'List-Unsubscribe=One-Click']);

    for (const body of [multipartBody, new URLSearchParams(multipartBody)]) {
        await operator.patch('/me', {isAlertMailEnabled: true});
        assert.match(String(await server.anonymous.get(link)), /Stop alert emails\?/);
        assert.equal((await operator.get('/me')).isAlertMailEnabled, true);
        assert.equal((await server.anonymous.request('POST', link, body)).status, 200);
        assert.equal((await operator.get('/me')).isAlertMailEnabled, false);
    }

    await causeOutage(['Bar']);
    await waitUntilMailQueueIsEmpty(database);
    assert.equal(listMails(operator).length, 1);
});

test('each language has every text of the mails and their pages', () => {
    const serializeKeys = (messages) => JSON.stringify(messages, (_key, value) => (typeof value === 'object' ? value : typeof value));

    for (const messages of [MESSAGES, EMAIL_MESSAGES, RECOVERY_MESSAGES]) {
        LOCALES.forEach((locale) => assert.equal(serializeKeys(messages[locale]), serializeKeys(messages.en)));
    }

    assert.deepEqual(Object.keys(MESSAGES.en.adviceByType), Object.keys(PREFERENCE_BY_ALERT_TYPE));
});
