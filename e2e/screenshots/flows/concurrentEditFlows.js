import {insertScreen} from '../../../server/testing/testRecords.js';
import {createPosterAccount} from '../posterAccount.js';

export async function captureDeletedRecords({openApp, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const screen = await insertScreen(harness.server.database, user);
    const app = await openApp({user});

    async function deleteOpenRecord(collectionName, {id}, testId) {
        await app.relaunchApp(`/${collectionName}?selectedId=${id}`);
        await app.getByTestId(testId).waitFor();
        await user.delete(`/${collectionName}/${id}`);
    }

    await deleteOpenRecord('screens', screen, 'screen-playlist');
    await app.captureState('screen-deleted', 'screen-missing');
    await app.relaunchApp(`/playlists?selectedId=${playlist.id}`);
    await app.getByTestId('item-duration').first().fill('20');
    await user.delete(`/media/${mediaItems[1].id}?force=true`);
    await app.captureState('playlist-media-deleted');
    await user.delete(`/playlists/${playlist.id}`);
    await app.captureState('edited-playlist-deleted', 'playlist-deleted-notice');
    await app.relaunchApp(`/playlists?selectedId=${playlist.id}`);
    await app.captureState('playlist-deleted', 'playlist-missing-close');
    await deleteOpenRecord('media', mediaItems[0], 'media-rename');
    await app.captureState('media-deleted', 'media-missing-close');
}

export async function capturePlaylistConflict({harness, openApp}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const app = await openApp({user, path: `/playlists?selectedId=${playlist.id}`});

    for (const [index, side] of ['left', 'right'].entries()) {
        await user.patch(`/media/${mediaItems[index].id}`, {name: `Ground floor restaurant menu board ${side}`});
    }

    await app.getByText(/right$/).waitFor();
    await app.captureState('playlist-long-names', 'playlist-editor');
    await app.getByTestId('playlist-name').fill('Café mornings');
    await app.getByTestId('item-duration').first().fill('20');
    await user.patch(`/playlists/${playlist.id}`, {name: 'Café specials', items: playlist.items.slice(1)});
    await app.captureState('playlist-conflict');
    await app.captureOverlay('conflict-choice', 'playlist-save', 'conflict-name-local');
}
