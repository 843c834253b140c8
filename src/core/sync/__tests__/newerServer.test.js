import {buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const lobby = buildScreen({name: 'Lobby'});
const invalidScreen = buildScreen({name: 'Terrace', rotation: 45});
const listIds = ({getStore}, name) => getStore().collections[name].recordSet.getIds();

test('a list and the dashboard skip an invalid record, and the list is requested again without digests', async () => {
    const app = await launchServices({data: {screens: [lobby, invalidScreen]}});

    expect(await app.getStore().collections.screens.loader.refreshData()).toBeNull();
    expect(listIds(app, 'screens')).toEqual([lobby.id]);
    expect(app.getStore().resources.dashboard.loader.state.getValue().data.screens).toEqual([lobby]);
    expect(app.server.listRequests('GET /screens').map(({headers}) => headers['known-digests'])).toEqual(['none', 'none']);
});

test('a playlist with an invalid item is skipped whole, so that no save removes that item', async () => {
    const media = buildMedia();
    const [playlist, invalidPlaylist] = ['Lunch', 'Dinner'].map((name) => buildPlaylist({name, items: [{mediaId: media.id}]}));

    invalidPlaylist.items.push({id: 'item', position: 1, futureField: true});

    expect(listIds(await launchServices({data: {media: [media], playlists: [playlist, invalidPlaylist]}}), 'playlists')).toEqual([
        playlist.id,
    ]);
});

test('an event delivers its valid records, and unknown messages change nothing', async () => {
    const app = await launchServices();

    [
        {type: 'futureMessage'},
        {type: 'changed', collection: 'screens', records: [invalidScreen, lobby]},
        {type: 'changed', collection: 'futureCollection', records: [lobby]},
        {type: 'deleted', collection: 'futureCollection', ids: [lobby.id]},
        {type: 'invalidated', resource: 'futureResource'},
    ].forEach((message) => app.server.publishEvent(message));
    await advanceTime();

    expect([listIds(app, 'screens'), app.getStore().isLive.getValue()]).toEqual([[lobby.id], true]);
});

test('the cache keeps unknown enum values, and skips an invalid record', async () => {
    const screens = [{...lobby, resizeMode: 'future_mode'}, buildScreen({rotation: 90})];
    const {device, relaunchServices} = await launchServices({data: {screens}});
    const {getStore} = await relaunchServices(() => {
        device.setConnected(false);
        device.state.storedEntries.forEach((text, key, entries) => entries.set(key, text.replace('"rotation":90', '"rotation":45')));
    });

    expect(getStore().collections.screens.loader.state.getValue()).toMatchObject({hasData: true, isFromCache: true});
    expect(getStore().collections.screens.recordSet.getRecords()).toEqual([screens[0]]);
});
