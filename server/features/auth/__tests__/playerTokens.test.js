import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {hashToken} from '../../../platform/http/tokens.js';
import {insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createPlayerFinder} from '../playerTokens.js';

const server = await startTestServer();

after(() => server.stop());

test('each of many concurrent lookups resolves to the player of its own token', async () => {
    const {accountId} = await server.createOperator();
    const screenIds = await insertScreens(server.database, {accountId, count: 90});
    const tokens = screenIds.flatMap((screenId) => [screenId, `unknown-${screenId}`, screenId]);

    assert.deepEqual(
        await Promise.all(tokens.map((token) => hashToken(token)).map(createPlayerFinder(server.database))),
        screenIds.flatMap((screenId) => [{screenId, accountId}, null, {screenId, accountId}]),
    );
});
