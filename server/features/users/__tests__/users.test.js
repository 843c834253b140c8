import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {MS_PER_DAY} from '@vitrina/contract';
import {assertApiError, createApiClient} from '../../../testing/apiClient.js';
import {createTestPlaylists, insertScreen} from '../../../testing/testRecords.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();

after(() => server.stop());

const getUserPath = (client) => `/users/${client.session.userId}`;
const pickAccess = ({role, isOwner, groupIds}) => ({role, isOwner, groupIds});

function acceptInvitation({token}, fields) {
    const user = {email: `${randomUUID()}@example.com`, displayName: 'Dan', password: randomUUID(), ...fields};

    return server.anonymous.request('POST', '/auth/accept-invitation', {token, ...user});
}

test("an account's first user is its owner, and a later operator is not", async () => {
    const owner = await server.createOperator();
    const operator = await server.addUser(owner, 'operator');

    assert.deepEqual(pickAccess(await owner.get('/me')), {role: 'operator', isOwner: true, groupIds: null});
    assert.deepEqual(pickAccess(await operator.get('/me')), {role: 'operator', isOwner: false, groupIds: null});
    assert.deepEqual(
        (await owner.listAll('/users', 1)).map(({displayName}) => displayName),
        ['Ana Pop', 'Kovács Béla'],
    );
});

test('an invitation adds one user with its role and groups, also when two accept it at once', async () => {
    const owner = await server.createOperator();
    const {token, url, ...invitation} = await owner.post('/invitations', {role: 'editor', groupIds: [], label: ' Dan '});

    assert.equal(new URL(url).searchParams.get('token'), token);
    assert.equal(invitation.label, 'Dan');
    assert.deepEqual((await owner.get('/invitations')).items, [invitation]);
    assertApiError(await acceptInvitation({token}, {email: owner.credentials.email}), 409, 'email_taken');

    const responses = await Promise.all([acceptInvitation({token}), acceptInvitation({token})]);
    const [accepted, refused] = responses.sort((a, b) => a.status - b.status);
    const user = await createApiClient(server.url, accepted.body.accessToken).get('/me');

    assertApiError(refused, 400, 'invitation_invalid');
    assert.deepEqual(pickAccess(user), {role: 'editor', isOwner: false, groupIds: []});
    assert.deepEqual((await owner.get('/invitations')).items, []);
});

test('a repeated Idempotency-Key returns the same invitation and token', async () => {
    const owner = await server.createOperator();
    const createInvitation = () => owner.post('/invitations', {role: 'viewer'}, {headers: {'idempotency-key': 'first'}});

    assert.deepEqual(await createInvitation(), await createInvitation());
    assert.equal((await owner.get('/invitations')).items.length, 1);
});

test("an invitation is refused once it is revoked, or its creator's ownership has ended", async () => {
    const owner = await server.createOperator();
    const revocations = [
        (creator, {id}) => owner.delete(`/invitations/${id}`),
        (creator) => owner.patch(getUserPath(creator), {isOwner: false}),
        (creator) => owner.patch(getUserPath(creator), {role: 'editor'}),
        (creator) => owner.delete(getUserPath(creator)),
    ];

    for (const revokeInvitation of revocations) {
        const creator = await server.addUser(owner, 'viewer');

        await owner.patch(getUserPath(creator), {isOwner: true});

        const invitation = await creator.post('/invitations', {role: 'operator'});

        await revokeInvitation(creator, invitation);
        assertApiError(await acceptInvitation(invitation), 400, 'invitation_invalid');
    }
});

test('the last owner cannot be removed, demoted or limited', async () => {
    const owner = await server.createOperator();
    const path = getUserPath(owner);

    for (const changes of [{isOwner: false}, {role: 'viewer'}, {groupIds: []}]) {
        assertApiError(await owner.request('PATCH', path, changes), 409, 'last_owner');
    }

    assertApiError(await owner.request('DELETE', path), 409, 'last_owner');
    assertApiError(await owner.request('PATCH', path, {isOwner: true, role: 'editor'}), 400, 'validation_failed');
});

test('two owners who remove themselves at once leave one owner', async () => {
    const owner = await server.createOperator();
    const owners = [owner, await server.addUser(owner, 'operator')];

    await owner.patch(getUserPath(owners[1]), {isOwner: true});

    const responses = await Promise.all(
        owners.map((client) => client.request('DELETE', getUserPath(client), undefined, {headers: {'write-epoch': 1}})),
    );

    assert.deepEqual(responses.map(({status}) => status).sort(), [204, 409]);
});

test('an editor changes what a screen plays, and none of its settings', async () => {
    const owner = await server.createOperator();
    const editor = await server.addUser(owner, 'editor');
    const {id} = await insertScreen(server.database, owner);
    const [playlistId] = await createTestPlaylists(server.database, editor, 1);

    for (const changes of [{rotation: 90}, {name: 'Till'}, {playlistId, soundEnabled: true}]) {
        assert.deepEqual((await editor.request('PATCH', `/screens/${id}`, changes)).body.error.details, {reason: 'operator_required'});
    }

    assert.equal((await editor.patch(`/screens/${id}`, {playlistId})).playlistId, playlistId);
});

test('an invitation expires after 7 days', async () => {
    const startTime = Date.now();
    const owner = await server.createOperator();

    server.clock.setTime(new Date(startTime));

    const invitations = [await owner.post('/invitations', {role: 'viewer'}), await owner.post('/invitations', {role: 'viewer'})];

    server.clock.setTime(new Date(startTime + 7 * MS_PER_DAY - 1));
    assert.equal((await acceptInvitation(invitations[0])).status, 200);
    server.clock.setTime(new Date(startTime + 7 * MS_PER_DAY));
    assertApiError(await acceptInvitation(invitations[1]), 400, 'invitation_invalid');
    assert.deepEqual((await (await owner.signIn()).get('/invitations')).items, []);
});
