import {MS_PER_MINUTE} from '@vitrina/contract';
import fc from 'fast-check';
import {buildFolder, buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const SCREEN_ROUTE = 'PATCH /screens/:id';
const REQUEST_TIMEOUT_MS = 15_000;

const screens = [buildScreen({name: 'Bar'}), buildScreen({name: 'Lobby'})];
const screenIds = screens.map(({id}) => id);
const [screenId] = screenIds;
const photo = buildMedia();
const folder = buildFolder();
const [lunch, dinner] = ['Lunch', 'Dinner'].map((name) => buildPlaylist({name, items: [{mediaId: photo.id}]}));

async function launchApp() {
    const {server, session, getActions, getStore} = await launchServices({
        data: {screens, media: [photo], folders: [folder], playlists: [lunch, dinner]},
    });
    const {collections} = getStore();

    return {
        server,
        session,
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
            expect([server.getRecord(name, id), collections[name].getRecord(id)]).toMatchObject([fields, fields]),
    };
}

test('a late request keeps only the fields that no later write has set', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {rotation: 90, resizeMode: 'fill'}));

    await actions.updateScreen(screenId, {rotation: 180});
    await deliverRequest();
    expectRecord('screens', screenId, {rotation: 180, resizeMode: 'fill'});
});

test('a late choice of a playlist does not end a later override', async () => {
    const {actions, delayPastTimeout, expectRecord} = await launchApp();
    const contentOverride = {mediaId: photo.id, expiresAt: null};
    const deliverRequest = await delayPastTimeout(SCREEN_ROUTE, () => actions.updateScreen(screenId, {playlistId: lunch.id}));

    await actions.updateScreens([screenId], {contentOverride});
    await deliverRequest();
    expectRecord('screens', screenId, {playlistId: lunch.id, contentOverride});
});

test('a late bulk request is corrected by one request', async () => {
    const {server, collections, actions, delayPastTimeout, expectRecord} = await launchApp();
    const deliverRequest = await delayPastTimeout('PATCH /screens', () => actions.updateScreens(screenIds, {rotation: 90}));

    await actions.updateScreens(screenIds, {rotation: 180});
    // The in-memory server sends one event for each record.
    server.dropSockets();
    await deliverRequest();
    await collections.screens.refresh();
    await advanceTime();
    screenIds.forEach((id) => expectRecord('screens', id, {rotation: 180}));
    expect(server.listRequests().filter(({method, path}) => method === 'PATCH' && path.startsWith('/screens'))).toHaveLength(3);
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
        [
            'by another operator after 2 minutes',
            ({server}) => advanceTime(2 * MS_PER_MINUTE).then(() => server.updateRecord('screens', screenId, {playlistId: lunch.id})),
        ],
    ])('%s', async (_, assignLunch) => {
        const app = await launchApp();

        await app.delayPastTimeout(SCREEN_ROUTE, () => app.actions.updateScreen(screenId, {playlistId: lunch.id}));
        await app.actions.updateScreen(screenId, {playlistId: dinner.id});
        await assignLunch(app);
        await advanceTime();
        app.expectRecord('screens', screenId, {playlistId: lunch.id});
    });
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
