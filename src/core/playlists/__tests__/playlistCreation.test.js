import {createDraftItem} from 'core/playlists/draftItems';
import {createAssignment} from 'core/playlists/playlistDraft';
import {createPlaylistEditor} from 'core/playlists/playlistEditor';
import {buildMedia, buildScreen} from '../../../../dev/inMemoryServer';
import {launchServices} from '../../../../dev/testing/launchServices';

const photo = buildMedia();
const screens = [buildScreen(), buildScreen(), buildScreen()];

/** Creates the playlist "Lunch" for the first screen, with a request whose response is lost. */
async function createWithLostResponse() {
    const {server, getStore, getActions} = await launchServices({data: {media: [photo], screens}});
    const editor = createPlaylistEditor({store: getStore(), actions: getActions(), suggestedName: 'Lunch', idempotencyKey: 'key'});

    editor.applyEdits({items: [createDraftItem({mediaId: photo.id})], assignment: createAssignment([], [screens[0].id], false)});
    server.dropResponse('POST /playlists');
    await expect(editor.saveDraft()).rejects.toMatchObject({code: 'network_unavailable'});

    return {server, editor, playlistId: server.listRecords('playlists')[0].id};
}

test("an edited retry overwrites another operator's change only when told to", async () => {
    const {server, editor, playlistId} = await createWithLostResponse();

    server.updateRecord('playlists', playlistId, {name: 'Dinner', updatedAt: '2999-01-01T00:00:00.000Z'});
    editor.applyEdits({name: 'Brunch'});
    expect(await editor.saveDraft()).toBeNull();
    expect(editor.getDraft()).toMatchObject({name: 'Brunch', conflicts: [{local: 'Brunch', remote: 'Dinner'}]});
    expect(server.listRecords('playlists')).toMatchObject([{name: 'Dinner'}]);
    editor.resolveConflicts([{conflict: editor.getDraft().conflicts[0], side: 'local'}]);
    await editor.saveDraft();
    expect(server.listRecords('playlists')).toMatchObject([{name: 'Brunch'}]);
});

test('an edited retry changes its own screens, and keeps one that another operator assigned', async () => {
    const {server, editor, playlistId} = await createWithLostResponse();

    server.updateRecord('screens', screens[2].id, {playlistId});
    editor.applyEdits({assignment: createAssignment([], [screens[1].id], false)});
    await editor.saveDraft();
    expect(screens.map(({id}) => server.getRecord('screens', id).playlistId)).toEqual([null, playlistId, playlistId]);
});
