import {createDraftItem, moveItem} from 'core/playlists/draftItems';
import {createAssignment} from 'core/playlists/playlistDraft';
import {createPlaylistEditor} from 'core/playlists/playlistEditor';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../../dev/testing/launchServices';

const LATER_INSTANT = '2999-01-01T00:00:00.000Z';
const [poster, menu] = [buildMedia(), buildMedia()];
const video = buildMedia({type: 'video', status: 'processing', durationSec: null});
const playlist = buildPlaylist({items: [poster, menu, video].map(({id}) => ({mediaId: id}))});
const screens = [buildScreen(), buildScreen()];

async function openEditor({isNew} = {}) {
    const {server, getStore, getActions} = await launchServices({data: {media: [poster, menu, video], playlists: [playlist], screens}});
    const options = isNew ? {suggestedName: 'Playlist 1'} : {playlistId: playlist.id, suggestedName: ''};
    const editor = createPlaylistEditor({store: getStore(), actions: getActions(), idempotencyKey: 'create-key', ...options});

    return {server, editor, getLastPatch: () => server.listRequests('PATCH /playlists/:id').at(-1)?.body};
}

function moveLastItemToStart(editor) {
    editor.updateItems((items) => moveItem(items, items.at(-1).key, 0));
}

test('sends only the changed fields with updatedAt, and nothing for a reverted edit', async () => {
    const {editor, getLastPatch} = await openEditor();

    moveLastItemToStart(editor);
    editor.updateItems((items) => moveItem(items, items[0].key, 2));
    await editor.saveDraft();
    expect(getLastPatch()).toBeUndefined();

    editor.applyEdits({name: ' Brunch '});
    await editor.saveDraft();
    expect(getLastPatch()).toEqual({name: 'Brunch', updatedAt: playlist.updatedAt});
});

test('a video keeps its own length when it finishes processing and when it is replaced', async () => {
    const {server, editor} = await openEditor();

    moveLastItemToStart(editor);
    expect(editor.getDraft().content.items[0]).toEqual({id: playlist.items[2].id, mediaId: video.id, schedule: null});

    for (const durationSec of [24, 40]) {
        server.updateRecord('media', video.id, {status: 'ready', durationSec});
        await advanceTime();
        expect(editor.getDraft().content.items[0]).toMatchObject({mediaId: video.id, durationSec});
    }
});

test('keeps a screen that was assigned elsewhere, also when its event was missed', async () => {
    const {server, editor} = await openEditor();

    editor.applyEdits({assignment: createAssignment([], [screens[0].id], true)});
    server.dropSockets();
    server.updateRecord('screens', screens[1].id, {playlistId: playlist.id});

    expect((await editor.saveDraft()).screenIds).toEqual(screens.map(({id}) => id));
});

test('a missed edit by someone else is a conflict that is saved only after a choice', async () => {
    const {server, editor} = await openEditor();

    editor.applyEdits({name: 'Mine'});
    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {name: 'Theirs', updatedAt: LATER_INSTANT});

    expect(await editor.saveDraft()).toBeNull();
    expect(editor.getDraft()).toMatchObject({name: 'Mine', conflicts: [{local: 'Mine', remote: 'Theirs'}]});
    editor.resolveConflicts([{conflict: editor.getDraft().conflicts[0], side: 'local'}]);
    expect(await editor.saveDraft()).toMatchObject({name: 'Mine'});
});

test('a newer updatedAt with the same content is no conflict', async () => {
    const {server, editor} = await openEditor();

    moveLastItemToStart(editor);
    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {updatedAt: LATER_INSTANT});

    expect((await editor.saveDraft()).items[0].mediaId).toBe(video.id);
});

test('a missed media deletion interrupts one save, and the next saves the remaining draft', async () => {
    const {server, editor} = await openEditor();

    moveLastItemToStart(editor);
    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {items: playlist.items.slice(1), updatedAt: LATER_INSTANT});
    server.deleteRecord('media', poster.id);

    expect(await editor.saveDraft()).toBeNull();
    expect(editor.getDraft()).toMatchObject({deletedItemCount: 1, conflicts: []});
    expect((await editor.saveDraft()).items.map(({mediaId}) => mediaId)).toEqual([video.id, menu.id]);
});

test('an update whose response was lost is no conflict with the edits made since, and keeps what it had merged', async () => {
    const {server, editor} = await openEditor();
    const addedItem = createDraftItem({mediaId: poster.id});

    editor.applyEdits({name: 'First', items: [...editor.getDraft().items, addedItem]});
    server.updateRecord('playlists', playlist.id, {items: playlist.items.slice(1), updatedAt: LATER_INSTANT});
    await advanceTime();
    server.dropSockets();
    server.dropResponse('PATCH /playlists/:id');
    await expect(editor.saveDraft()).rejects.toMatchObject({code: 'network_unavailable'});
    editor.applyEdits({name: 'Second'});
    editor.removeItem(addedItem.key);

    expect(await editor.saveDraft()).toMatchObject({name: 'Second', items: [{mediaId: menu.id}, {mediaId: video.id}]});
});

test('removals that together empty the playlist are not saved', async () => {
    const {server, editor} = await openEditor();

    editor.removeItem(playlist.items[0].id);
    server.dropSockets();
    server.updateRecord('playlists', playlist.id, {items: playlist.items.slice(0, 1), updatedAt: LATER_INSTANT});

    expect(await editor.saveDraft()).toBeNull();
    expect(editor.getDraft().items).toEqual([]);
});

test('a create whose response was lost makes one playlist, with the edits made since', async () => {
    const {server, editor} = await openEditor({isNew: true});

    editor.updateItems(() => [createDraftItem({mediaId: poster.id})]);
    server.dropResponse('POST /playlists');
    await expect(editor.saveDraft()).rejects.toMatchObject({code: 'network_unavailable'});
    editor.applyEdits({name: 'Brunch'});
    await editor.saveDraft();

    expect(server.listRecords('playlists').map(({name}) => name)).toEqual([playlist.name, 'Brunch']);
});
