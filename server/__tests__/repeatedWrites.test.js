// A write that commits in one transaction survives a killed process whole or not at all, and one that changes no row when it is repeated
// survives a lost response. This checks both for every write in the route table.

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {parseConfig} from '../config.js';
import {startServer} from '../startServer.js';
import {createApiClient} from '../testing/apiClient.js';
import {assertFields} from '../testing/assertFields.js';
import {createAccountFixture, createRouteExamples, ROUTE_SERVER_ENVIRONMENT, sendRequest, startRouteServer} from './routeExamples.js';

const APPLICATION_NAME = 'audited';
// Rate limits and file reservations must outlast a rollback.
const UNAUDITED_TABLES = ['audit_log', 'rate_limits', 'unreferenced_files'];
// These change with no effect on a record's content.
const UNAUDITED_COLUMNS = ['revision', 'updated_at', 'lock_id', 'lock_expires_at'];
// The tables that a repeat changes by design: it issues a new secret or salt, or starts the work again.
const REPEAT_TABLES_BY_ROUTE = {
    'POST /auth/login': ['sessions'],
    'POST /auth/refresh': ['sessions'],
    'POST /me/password': ['users'],
    'POST /users/:id/password-reset-link': ['user_links'],
    'POST /media/:id/retry': ['_private_jobs', 'media'],
    'POST /player/screenshot': ['players'],
};
// The session follows the user, who can sign in without it.
const TRANSACTION_COUNT_BY_ROUTE = {'POST /auth/accept-invitation': 2};

const server = await startRouteServer();
const {database, storage, clock} = server;

clock.setTime(new Date());

// It runs no job and no periodic task, so each of its writes belongs to a request.
const auditedServer = await startAuditedServer();
// Each fixture is created while the previous route's test runs.
let nextFixturePromise;

after(async () => {
    await nextFixturePromise;
    await auditedServer.stop();
    await server.stop();
});

async function startAuditedServer() {
    const databaseUrl = new URL(storage.environment.DATABASE_URL);

    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);

    const environment = {...ROUTE_SERVER_ENVIRONMENT, DATABASE_URL: databaseUrl.href, JOBS_ENABLED: 'false', LOG_LEVEL: 'error'};
    const instance = await startServer({config: parseConfig({...storage.environment, ...environment}), clock});

    await instance.context.scheduler.stop();

    return instance;
}

async function createAuditTriggers() {
    await database.query(
        `CREATE TABLE audit_log (transaction_id bigint, table_name text);
         CREATE FUNCTION log_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
         DECLARE ignored_columns text[] = '{${UNAUDITED_COLUMNS}}';
         BEGIN
             IF current_setting('application_name') = '${APPLICATION_NAME}'
                 AND to_jsonb(OLD) - ignored_columns IS DISTINCT FROM to_jsonb(NEW) - ignored_columns THEN
                 INSERT INTO audit_log VALUES (txid_current(), TG_TABLE_NAME);
             END IF;
             RETURN NULL;
         END $$`,
    );

    const tables = await database.queryRows(
        `SELECT oid::regclass AS name FROM pg_class
         WHERE relkind = 'r' AND relname <> ALL($1) AND (relnamespace = 'public'::regnamespace OR relname = '_private_jobs')`,
        [UNAUDITED_TABLES],
    );

    for (const {name} of tables) {
        await database.query(
            `CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON ${name} FOR EACH ROW EXECUTE FUNCTION log_row_change()`,
        );
    }
}

/** Resolves to the response's `status` and `body`, and to the names of the changed tables of each committed transaction. */
async function sendAuditedRequest(token, request) {
    const {status, body} = await sendRequest(createApiClient(auditedServer.url, token), request);
    const rows = await database.queryRows(
        `WITH entries AS (DELETE FROM audit_log RETURNING *)
         SELECT array_agg(DISTINCT table_name) AS table_names FROM entries GROUP BY transaction_id ORDER BY transaction_id`,
    );

    return {status, body, transactions: rows.map((row) => row.table_names)};
}

await createAuditTriggers();

const writeRouteNames = [...server.routesByName.keys()].filter((routeName) => !/^(GET|HEAD|OPTIONS) /.test(routeName));

for (const routeName of writeRouteNames) {
    test(`${routeName} commits in one transaction, and a repeat changes nothing`, async () => {
        const {access, client, requests} = createRouteExamples(await (nextFixturePromise ?? createAccountFixture(server))).get(routeName);
        const token = access === 'public' ? undefined : client.token;

        nextFixturePromise = createAccountFixture(server);

        for (const [index, example] of requests.entries()) {
            const request = {...example, headers: {...example.headers, 'idempotency-key': `key ${index}`}};
            const first = await sendAuditedRequest(token, request);
            const repeated = await sendAuditedRequest(token, request);
            // A deleted record or a used link is gone for the repeat.
            const isConsumed = /^DELETE |^POST \/auth\//.test(routeName);

            assert.ok(first.status === example.expectedStatus || first.status < 400, JSON.stringify(first.body));
            assert.ok(first.transactions.length <= (TRANSACTION_COUNT_BY_ROUTE[routeName] ?? 1), JSON.stringify(first.transactions));
            assert.ok(repeated.status === first.status || (isConsumed && repeated.status < 500), JSON.stringify(repeated.body));
            assert.deepEqual(repeated.transactions.flat(), REPEAT_TABLES_BY_ROUTE[routeName] ?? []);
        }
    });
}

test('a user and an account are each deleted in one transaction, and a repeat changes nothing', async () => {
    const {operator} = await createAccountFixture(server);
    const viewer = await server.addUser(operator, 'viewer');

    for (const [routeName, {token, credentials}] of Object.entries({'POST /me/delete': viewer, 'POST /account/delete': operator})) {
        const request = {routeName, body: {password: credentials.password}};
        const {status, transactions} = await sendAuditedRequest(token, request);

        assert.deepEqual({status, transactionCount: transactions.length}, {status: 204, transactionCount: 1}, JSON.stringify(transactions));
        assertFields(await sendAuditedRequest(token, request), {status: 401, transactions: []});
    }
});
