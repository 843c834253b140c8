// Every route of the server's route table, against every role and scope. access.test.js fails for a route without an example.

import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {COLLECTION_SCHEMAS} from '@vitrina/contract';
import {publishRecordChanges} from '../platform/database/changeBus.js';
import {openEventSocket} from '../testing/socketClient.js';
import {waitUntilProcessed} from '../testing/testMedia.js';
import {insertScreen} from '../testing/testRecords.js';
import {createAccountFixture, createRouteExamples, listFields, replaceField, sendRequest, startRouteServer} from './routeExamples.js';

const ROLES = ['viewer', 'editor', 'operator'];
const HIDDEN_NAME = 'Hidden name';

// The least access that each restricted route needs, stated apart from contract/permissions.js. The first match applies.
const REQUIREMENTS = [
    [/ \/(users|invitations|account)\b/, {role: 'operator', needsOwner: true}],
    [/ \/groups\b/, {role: 'operator', needsAllScreens: true}],
    [/ \/(media|uploads|folders|playlists|activity)\b/, {role: 'editor'}],
    [/^PATCH \/screens|\/(stop-overrides|identify|stop-identify|screenshot)$/, {role: 'editor'}],
    [/^DELETE \/screens|\/(pair|restart|calibrate|stop-calibrate)$/, {role: 'operator'}],
];
const CONTENT_FIELD_PATTERN = /^(playlistId|\w+PlaylistIds|contentOverride)$/;

const server = await startRouteServer();

after(() => server.stop());
server.clock.setTime(new Date());

const listUserRequests = (fixture) =>
    [...createRouteExamples(fixture).values()].flatMap(({access, requests}) =>
        ['public', 'player'].includes(access) ? [] : requests.map((request) => ({...request, access})),
    );

function getRequirement({routeName, access, body}) {
    const requirement = access === 'user' ? {role: 'viewer'} : REQUIREMENTS.find(([pattern]) => pattern.test(routeName))?.[1];
    const screenFields = routeName.startsWith('PATCH /screens') ? Object.keys(body.changes ?? body) : [];

    assert.ok(requirement, `${routeName} matches none of REQUIREMENTS`);

    return screenFields.every((field) => CONTENT_FIELD_PATTERN.test(field)) ? requirement : {role: 'operator'};
}

function isAllowed(request, {role, groupIds}) {
    const requirement = getRequirement(request);

    return ROLES.indexOf(role) >= ROLES.indexOf(requirement.role) && !requirement.needsOwner && !(requirement.needsAllScreens && groupIds);
}

const formatBody = (body) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body));

/** The fixture's screen is outside the member's group, and shows all of the fixture's content. */
async function createHiddenScreenFixture() {
    const fixture = await createAccountFixture(server);
    const {operator, ids} = fixture;
    const {id: ownScreenId} = await insertScreen(server.database, operator);
    const {id: ownGroupId} = await operator.post('/groups', {name: 'Own', screenIds: [ownScreenId]});

    await Promise.all([ids.webPageId, ids.signId].map((id) => waitUntilProcessed(operator, {id})));
    await operator.patch(`/groups/${ids.groupId}`, {name: HIDDEN_NAME});
    await operator.patch(`/screens/${ownScreenId}`, {addGroupIds: [ids.groupId]});
    await operator.patch(`/playlists/${ids.playlistId}`, {groupIds: [ids.groupId]});
    await operator.patch(`/screens/${ids.screenId}`, {
        name: HIDDEN_NAME,
        groupIds: [ids.groupId],
        playlistId: ids.playlistId,
        contentOverride: {mediaIds: [ids.webPageId, ids.signId]},
    });

    const {id: hiddenAlertId} = await server.database.queryRow(
        "INSERT INTO alerts (account_id, screen_id, screen_name, type, created_at) VALUES ($1, $2, $3, 'player_update', now()) RETURNING id",
        [operator.accountId, ids.screenId, HIDDEN_NAME],
    );

    return {...fixture, ids: {...ids, alertId: hiddenAlertId}, ownScreenId, ownGroupId};
}

const hiddenFixture = await createHiddenScreenFixture();
const member = await server.addUser(hiddenFixture.operator, 'viewer');
const setMemberAccess = (access) => hiddenFixture.operator.patch(`/users/${member.session.userId}`, access);

for (const role of ROLES) {
    test(`a limited ${role} neither reads nor changes a hidden screen through any route or event`, async () => {
        const {operator, ids, ownScreenId, ownGroupId} = hiddenFixture;
        const hiddenIds = [ids.screenId, ids.groupId, ids.alertId];
        const readHiddenState = async () => {
            const {name, configVersion, groupIds, playlistId, contentOverride} = await operator.get(`/screens/${ids.screenId}`);
            const {items, schedule} = await operator.get(`/playlists/${ids.playlistId}`);

            return {name, configVersion, groupIds, playlistId, contentOverride, items, schedule};
        };
        const assertNothingHidden = (text, source) =>
            [...hiddenIds, HIDDEN_NAME].forEach((value) => assert.ok(!text.includes(value), `${source} has ${value}: ${text}`));

        await setMemberAccess({role, groupIds: [ownGroupId]});

        const initialState = await readHiddenState();
        const events = await openEventSocket(member);

        for (const request of listUserRequests(hiddenFixture)) {
            const {status, body} = await sendRequest(member, request);

            if (listFields(request).some(({value}) => hiddenIds.includes(value))) {
                assert.ok([403, 404].includes(status), `${request.routeName} with a hidden id returned ${status}`);
            } else {
                assert.ok(status < 500, `${request.routeName} returned ${status}`);
                assertNothingHidden(formatBody(body), request.routeName);
            }
        }

        for (const collection of Object.keys(COLLECTION_SCHEMAS)) {
            const recordIds = (await operator.listAll(`/${collection}`)).map(({id}) => id);

            await publishRecordChanges(server.database, {accountId: operator.accountId, collection, ids: recordIds});
        }

        const {id: lastId} = await operator.post('/folders', {name: 'Last'});

        await events.takeMessage(({records}) => records?.some(({id}) => id === lastId));
        await operator.patch(`/screens/${ownScreenId}`, {name: lastId});
        await events.takeMessage(({records}) => records?.some(({name}) => name === lastId));
        assertNothingHidden(JSON.stringify(events.messages), '/events');
        assert.deepEqual(await readHiddenState(), initialState);
        events.socket.close();
    });
}

for (const role of ROLES) {
    for (const [scopeName, groupIds] of Object.entries({'all screens': null, 'one group': [hiddenFixture.ownGroupId], 'no group': []})) {
        test(`a non-owner ${role} with ${scopeName} is refused exactly the routes that need more`, async () => {
            const fixtureIds = Object.values(hiddenFixture.ids);

            await setMemberAccess({role, groupIds});

            for (const example of listUserRequests(hiddenFixture).filter(({expectedStatus}) => expectedStatus !== 400)) {
                // With unknown ids, an allowed request changes no record of the fixture.
                const request = listFields(example)
                    .filter(({value}) => fixtureIds.includes(value))
                    .reduce((result, {path}) => replaceField(result, path, randomUUID()), example);
                const {status} = await sendRequest(member, request);

                assert.equal(status !== 403, isAllowed(request, {role, groupIds}), `${request.routeName} returned ${status}`);
                assert.ok(status < 500, `${request.routeName} returned ${status}`);
            }
        });
    }
}

describe('a limited operator can use each route on their own screen and records', {concurrency: 4}, async () => {
    async function createOwnFixture() {
        const fixture = await createAccountFixture(server);
        const {operator, ids} = fixture;

        await operator.patch(`/screens/${ids.screenId}`, {groupIds: [ids.groupId]});
        await server.database.query('UPDATE users SET is_owner = false, group_ids = $2 WHERE id = $1', [
            operator.session.userId,
            [ids.groupId],
        ]);

        return fixture;
    }

    const readOnlyFixture = await createOwnFixture();
    const allowedRequests = listUserRequests(readOnlyFixture).filter((request) => isAllowed(request, {role: 'operator', groupIds: []}));

    for (const routeName of new Set(allowedRequests.map((request) => request.routeName))) {
        test(routeName, async () => {
            const fixture = routeName.startsWith('GET ') ? readOnlyFixture : await createOwnFixture();

            for (const request of createRouteExamples(fixture).get(routeName).requests) {
                const {status, body} = await sendRequest(fixture.operator, request);
                const isExpected = request.expectedStatus ? status === request.expectedStatus : status < 400;

                assert.ok(isExpected, `The example returned ${status}: ${formatBody(body)}`);
            }
        });
    }
});
