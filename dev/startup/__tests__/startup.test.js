import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {test} from 'node:test';
import pg from 'pg';
import {createTestDatabase, queryMaintenanceDatabase} from '../../../server/testing/testDatabase.js';
import {assertPortIsFree, parseDevConfig} from '../devConfig.js';
import {describeDatabaseError, ensureDatabase} from '../ensureDatabase.js';

/** Resolves to the port of a server that drops every connection. */
async function occupyPort(context) {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');

    context.after(() => server.close());
    await once(server, 'listening');

    return server.address().port;
}

test('ensureDatabase creates a missing database and keeps an existing one', async (context) => {
    const database = await createTestDatabase();
    const readOids = () => queryMaintenanceDatabase('SELECT oid FROM pg_database WHERE datname = $1', [database.name]);

    await database.drop();
    await ensureDatabase(database.url);
    context.after(database.drop);

    const initialOids = await readOids();

    await ensureDatabase(database.url);
    assert.equal(initialOids.length, 1);
    assert.deepEqual(await readOids(), initialOids);
});

test('ensureDatabase names the address at which no server answers', async (context) => {
    const port = await occupyPort(context);

    await assert.rejects(
        ensureDatabase(`postgres://127.0.0.1:${port}/shop`),
        new RegExp(`No PostgreSQL server answers at 127.0.0.1:${port}`),
    );
});

// The errors are constructed, because which of them a server can produce depends on its pg_hba.conf.
const REFUSALS = [
    ['a wrong password', {code: '28P01'}, /password of the role "ana"/],
    ['a missing password', {message: 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string'}, /password of the role "ana"/],
    ['a missing role', {code: '28000', routine: 'InitializeSessionUserId'}, /createuser --createdb ana/],
    ['a missing CREATEDB right', {code: '42501', routine: 'createdb'}, /ALTER ROLE "ana" CREATEDB/],
    ['another refusal', {code: '53300', message: 'too many clients'}, /"shop": too many clients/],
];

for (const [description, errorFields, expectedPattern] of REFUSALS) {
    test(`describes ${description} without the password`, () => {
        const message = describeDatabaseError(Object.assign(new pg.DatabaseError(''), errorFields), 'postgres://ana:secret@127.0.0.1/shop');

        assert.match(message, expectedPattern);
        assert.doesNotMatch(message, /secret/);
    });
}

test('a port in use is reported with the variable that changes it', async (context) => {
    const port = await occupyPort(context);

    await assert.rejects(assertPortIsFree('127.0.0.1', port, 'PREVIEW_PORT'), new RegExp(`Port ${port} is in use.+PREVIEW_PORT=`, 's'));
});

test('the defaults bind to loopback', () => {
    const {host, port, previewPort, databaseUrl} = parseDevConfig({});

    assert.deepEqual([host, port, previewPort, databaseUrl], ['127.0.0.1', 3000, 8080, 'postgres://127.0.0.1:5432/vitrina_dev']);
});

test('PREVIEW_PORT must be a port other than PORT', () => {
    for (const PREVIEW_PORT of ['web', '70000', '3000']) {
        assert.throws(() => parseDevConfig({PREVIEW_PORT}), new RegExp(`PREVIEW_PORT .+ got ${PREVIEW_PORT}`));
    }
});
