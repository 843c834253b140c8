import fc from 'fast-check';
import {buildFolder, buildMedia, buildPlaylist, buildScreen, buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const SCREEN_ROUTE = 'PATCH /screens/:id';
const REQUEST_TIMEOUT_MS = 15_000;

const screens = [buildScreen({name: 'Bar'}), buildScreen({name: 'Lobby'})];
const screenIds = screens.map(({id}) => id);
const [screenId] = screenIds;
const users = [buildUser(), buildUser({email: 'bela@example.com'})];
const photo = buildMedia();
const folder = buildFolder();
const [lunch, dinner] = ['Lunch', 'Dinner'].map((name) => buildPlaylist({name, items: [{mediaId: photo.id}]}));

async function launchApp() {
    const services = await launchServices({
        data: {users, screens, media: [photo], folders: [folder], playlists: [lunch, dinner]},
    });
    const {server, getActions, getStore} = services;
    const {collections} = getStore();

    return {
        ...services,
        collections,
        actions: getActions(),
        /** Lets the request of `startWrite` time out, and resolves to a function that delivers it to the server. */
        async delayPastTimeout(route, startWrite) {
            const releaseRequest = server.holdRequest(route);

            // Keeps the client from closing a silent socket.
            server.publishEvent({type: 'ping'});
            await Promise.all([expect(startWrite()).rejects.toMatchObject({code: 'timeout'}), advanceTime(REQUEST_TIMEOUT_MS)]);

            return () => {
                releaseRequest();

                return advanceTime();
            };
        },
        expectRecord: (name, id, fields) =>
            expect([server.getRecord(name, id), collections[name].recordSet.getRecord(id)]).toMatchObject([fields, fields]),
    };
}

test('a late request changes nothing, and is not repeated', async () => {
    const {server, actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {rotation: 90, resizeMode: 'fill'}));

    await actions.updateScreen(screenId, {rotation: 180});
    await deliverRequest();
    expectRecord('screens', screenId, {rotation: 180, resizeMode: 'fit'});
    expect(server.listRequests(SCREEN_ROUTE)).toHaveLength(2);
});

test('a late choice of a playlist does not end a later override', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const contentOverride = {mediaId: photo.id, expiresAt: null};
    const deliverRequest = await delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {playlistId: lunch.id}));

    await actions.updateScreens([screenId], {contentOverride});
    await deliverRequest();
    expectRecord('screens', screenId, {playlistId: null, contentOverride});
});

test('a late bulk request does not undo a later one', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout('PATCH /screens', () => actions.updateScreens(screenIds, {rotation: 90}));

    await actions.updateScreens(screenIds, {rotation: 180});
    await deliverRequest();
    screenIds.forEach((id) => expectRecord('screens', id, {rotation: 180}));
});

test('a late move does not undo a later one', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout('POST /media/move', () => actions.moveMedia([photo.id], folder.id));

    await actions.moveMedia([photo.id], null);
    await deliverRequest();
    expectRecord('media', photo.id, {folderId: null});
});

test('the server refuses a late save of a playlist', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const saveName = (name) => actions.updatePlaylist(lunch.id, {name, updatedAt: lunch.updatedAt});
    const deliverRequest = await delayPastTimeout('PATCH /playlists/:id', () => saveName('Brunch'));

    await saveName('Supper');
    await deliverRequest();
    expectRecord('playlists', lunch.id, {name: 'Supper'});
});

test("a late request does not undo another operator's later change", async () => {
    const {server, actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {rotation: 90}));

    await actions.updateScreen(screenId, {rotation: 180});
    server.updateRecord('screens', screenId, {rotation: 270});
    await advanceTime();
    await deliverRequest();
    expectRecord('screens', screenId, {rotation: 270});
});

describe('the value of a failed request stays when it is set', () => {
    test.each([
        ['on the screen', ({actions}) => actions.updateScreen(screenId, {playlistId: lunch.id})],
        ['by saving the playlist', ({actions}) => actions.updatePlaylist(lunch.id, {screenIds: [screenId]})],
        ['by another operator', ({server}) => server.updateRecord('screens', screenId, {playlistId: lunch.id})],
    ])('%s', async (_, assignLunch) => {
        const app = await launchApp();

        await app.delayPastTimeout(SCREEN_ROUTE, () => app.actions.updateScreen(screenId, {playlistId: lunch.id}));
        await app.actions.updateScreen(screenId, {playlistId: dinner.id});
        await assignLunch(app);
        await advanceTime();
        app.expectRecord('screens', screenId, {playlistId: lunch.id});
    });
});

test('the late first copy of a request that the platform repeated is refused', async () => {
    const {server, actions, expectRecord} = await launchApp();

    await actions.updateScreen(screenId, {rotation: 90});
    await actions.updateScreen(screenId, {rotation: 180});
    expect(await server.sendRequest(server.listRequests(SCREEN_ROUTE)[0])).toMatchObject({status: 409});
    expectRecord('screens', screenId, {rotation: 180});
});

test('an awaited write that a later one overtakes is repeated with its Idempotency-Key', async () => {
    const {server, actions} = await launchApp();
    const releaseRequest = server.holdRequest('POST /folders');
    const pendingFolder = actions.createFolder({name: 'Drinks'}, 'key');

    await actions.updateScreen(screenId, {rotation: 90});
    await actions.updateScreen(screenId, {rotation: 180});
    releaseRequest();
    expect(await pendingFolder).toMatchObject({name: 'Drinks'});
    expect(server.listRequests('POST /folders').map(({headers}) => headers['idempotency-key'])).toEqual(['key', 'key']);
    expect(server.listRecords('folders')).toHaveLength(2);
});

test('a refused write is not repeated for the next user', async () => {
    const {server, api, session} = await launchApp();
    const releaseResponse = server.holdResponse('PATCH /me');

    server.sessions.forEach((serverSession) => (serverSession.writeEpoch = 50));

    const pendingWrite = api.updateUser({displayName: 'Ana'});

    await advanceTime();
    await session.signIn(users[1]);
    releaseResponse();
    await expect(pendingWrite).rejects.toMatchObject({code: 'unauthorized'});
    expect(server.listRequests('PATCH /me').filter(({body}) => body.displayName)).toHaveLength(1);
});

describe('late requests of the previous launch are refused', () => {
    test.each([
        ['with the clock set back', () => jest.setSystemTime(0), []],
        ['when the stored epoch is lost', (device) => device.state.storedEntries.delete('writeEpochLimit'), ['Door', 'Hall']],
    ])('%s', async (_, changeDevice, savedNames) => {
        const {server, device, actions, delayPastTimeout, relaunchServices} = await launchApp();
        const delayRotation = (rotation) => delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {rotation}));

        for (const name of savedNames) {
            await actions.updateScreen(screenId, {name});
        }

        const deliverFunctions = [await delayRotation(90), await delayRotation(270)];
        const {getActions} = await relaunchServices(() => changeDevice(device));

        await getActions().updateScreen(screenId, {rotation: 180});
        await Promise.all(deliverFunctions.map((deliverRequest) => deliverRequest()));
        expect(server.getRecord('screens', screenId).rotation).toBe(180);
    });
});

test('a write succeeds when its epoch cannot be read or stored', async () => {
    const {server, device, actions, expectRecord} = await launchApp();

    server.sessions.forEach((serverSession) => (serverSession.writeEpoch = 5_000));
    device.keyValueStore.readValues.mockRejectedValue(new Error('Storage is unreadable'));
    device.keyValueStore.writeEntries.mockRejectedValue(new Error('Storage is full'));
    await actions.updateScreen(screenId, {rotation: 90});
    expectRecord('screens', screenId, {rotation: 90});
});

test('any order of arrival ends with the last choice', async () => {
    const stepArbitrary = fc.record({rotation: fc.constantFrom(0, 90, 180), isDelayed: fc.boolean(), deliveredIndex: fc.nat(3)});

    async function runSteps(steps) {
        const {session, actions, delayPastTimeout, expectRecord} = await launchApp();
        const deliverFunctions = [];

        for (const {rotation, isDelayed, deliveredIndex} of steps) {
            const startWrite = () => actions.updateScreen(screenId, {rotation});

            if (isDelayed) {
                deliverFunctions.push(await delayPastTimeout(SCREEN_ROUTE, startWrite));
            } else {
                await startWrite();
            }

            await deliverFunctions.splice(deliveredIndex, 1)[0]?.();
        }

        for (const deliverRequest of deliverFunctions.reverse()) {
            await deliverRequest();
        }

        expectRecord('screens', screenId, {rotation: steps.at(-1).rotation});
        await session.signOut();
    }

    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 2, maxLength: 6}), runSteps), {seed: 3, numRuns: 60});
});
