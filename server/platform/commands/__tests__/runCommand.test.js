import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {openEventSocket} from '../../../testing/socketClient.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertMediaRow, insertScreens} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';
import {runCommand} from '../runCommand.js';

const server = await startTestServer({LOG_LEVEL: 'silent'});
const {database} = server;

after(() => server.stop());

/** Passes each command of a user to `reaction`, after the features' reactions, until the test ends. */
function addUserReaction(testContext, reaction) {
    server.context.reactions.push((command) => command.actor.type === 'user' && reaction(command));
    testContext.after(() => server.context.reactions.pop());
}

test('a command has its user, its action and one change for each set of equal screens', async (testContext) => {
    const operator = await server.createOperator();
    const screenIds = await insertScreens(database, {accountId: operator.accountId, count: 600});
    const commands = [];

    await operator.patch(`/screens/${screenIds[0]}`, {rotation: 180});
    await operator.patch(`/screens/${screenIds[1]}`, {rotation: 90});

    const events = await openEventSocket(operator);

    addUserReaction(testContext, (command) => commands.push(command));
    await operator.patch('/screens', {screenIds, changes: {rotation: 90, resizeMode: 'fit'}});

    const [{actor, action, changes}] = commands;

    assert.deepEqual([actor.userId, action], [operator.session.userId, 'screens.update']);
    assert.deepEqual(changes.map((change) => [change.ids.length, change.before, change.after]).sort(), [
        [1, {rotation: 180}, {rotation: 90}],
        [598, {rotation: 0}, {rotation: 90}],
    ]);
    await events.takeMessage(({type, resource}) => type === 'invalidated' && resource === 'screens');
});

test('a reaction that fails rolls the write back', async (testContext) => {
    const operator = await server.createOperator();

    addUserReaction(testContext, () => Promise.reject(new Error('The reaction failed')));

    assert.equal((await operator.request('POST', '/folders', {name: 'Menus'})).status, 500);
    assert.deepEqual(await operator.listAll('/folders'), []);
});

test('a role without the action is refused also outside a route', async () => {
    const options = {actor: {type: 'user', role: 'viewer'}, action: 'screens.update'};

    await assert.rejects(runCommand(server.context, options, assert.fail), {code: 'forbidden'});
});

test('deleting media that is in the playlist and the override of a screen raises its configVersion once', async () => {
    const operator = await server.createOperator();
    const mediaId = await insertMediaRow(database, operator);
    const [screenId] = await insertScreens(database, {accountId: operator.accountId, count: 1});
    const {id: playlistId} = await operator.post('/playlists', {name: 'Menu', items: [{mediaId}]});
    const {configVersion} = await operator.patch(`/screens/${screenId}`, {playlistId, contentOverride: {mediaId}});

    await operator.delete(`/media/${mediaId}?force=true`);

    assert.equal((await operator.get(`/screens/${screenId}`)).configVersion, configVersion + 1);
});

test('an Idempotency-Key lasts as long as its record, and is ignored by a route that does not declare it', async () => {
    const operator = await server.createOperator();
    const options = {headers: {'idempotency-key': 'key'}};
    const {id} = await operator.post('/folders', {name: 'Menus'}, options);

    await operator.patch(`/folders/${id}`, {name: 'First'}, options);
    await operator.patch(`/folders/${id}`, {name: 'Second'}, options);
    assert.equal((await operator.post('/folders', {name: 'Menus'}, options)).name, 'Second');

    await operator.delete(`/folders/${id}`);
    assert.equal((await operator.post('/folders', {name: 'Menus'}, options)).name, 'Menus');
});

test('a screen remembers only the key of its latest restart', async () => {
    const operator = await server.createOperator();
    const player = await pairTestPlayer(operator);
    const path = `/screens/${player.screen.id}`;

    for (const key of ['first', 'first', 'second', 'first']) {
        await operator.post(`${path}/restart`, {}, {headers: {'idempotency-key': key}});
    }

    await operator.post(`${path}/identify`);
    await player.takeMessage(({name}) => name === 'identify');

    assert.equal(player.messages.filter(({name}) => name === 'restart').length, 3);
});
