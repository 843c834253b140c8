import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {publishRecordChanges} from '../../database/changeBus.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const EXISTING_ID = randomUUID();

server.context.recordSources.set('samples', {readRecords: async ({ids}) => ids.filter((id) => id === EXISTING_ID).map((id) => ({id}))});
after(() => server.stop());

test('changed and deleted records reach their own account only', async () => {
    const [operator, otherOperator] = await Promise.all([server.createOperator(), server.createOperator()]);
    const [events, otherEvents] = await Promise.all([openEventSocket(operator), openEventSocket(otherOperator)]);
    const deletedId = randomUUID();

    await publishRecordChanges(server.database, {accountId: operator.accountId, collection: 'samples', ids: [EXISTING_ID, deletedId]});

    assert.deepEqual((await events.takeMessage(({type}) => type === 'changed')).records, [{id: EXISTING_ID}]);
    assert.deepEqual((await events.takeMessage(({type}) => type === 'deleted')).ids, [deletedId]);

    assert.equal((await otherOperator.patch('/me', {locale: 'hu'})).locale, 'hu');
    await otherEvents.takeMessage(({resource}) => resource === 'me');
    assert.deepEqual(
        otherEvents.messages.filter(({type}) => type !== 'ping'),
        [],
    );
});

test('a lost listening connection closes the sockets, so that clients fetch again', async () => {
    const events = await openEventSocket(await server.createOperator());

    await server.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_locks
         WHERE locktype = 'advisory' AND mode = 'ShareLock' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
    );

    assert.equal(await events.waitForClose(), 1013);
});
