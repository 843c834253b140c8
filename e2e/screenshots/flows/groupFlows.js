import {createPosterAccount} from '../posterAccount.js';

export async function captureGroups({openApp, openPlayer, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const offers = await user.post('/playlists', {name: 'Window offers', items: [{mediaId: mediaItems[1].id}]});
    const screens = [];

    for (const [name, playlistId] of [
        ['Counter, Cluj', playlist.id],
        ['Window, Cluj', playlist.id],
        ['Window, Sibiu', null],
    ]) {
        screens.push(await user.post('/screens/pair', {code: await (await openPlayer()).readPairingCode(), name, playlistId}));
    }

    const screenIds = screens.map(({id}) => id);
    const app = await openApp({user, path: '/screens'});

    await app.pressControls('screens-select', 'screens-select-all');
    await app.captureOverlay('group-first', 'screens-bulk-groups');

    const createGroup = (name, memberIds) => user.post('/groups', {name, screenIds: memberIds});
    const cluj = await createGroup('Cluj', screenIds.slice(0, 2));
    const windows = await createGroup('Windows', screenIds.slice(1));

    await createGroup('Târgu Mureș, shopping centre, ground floor', []);
    await app.getByTestId('group-filter').waitFor();
    await app.captureState('group-selection', 'screens-bulk-groups');
    await app.pressControls('screens-bulk-groups', `group-${cluj.id}`);
    await app.captureState('group-membership', 'groups-sheet');
    await app.relaunchApp('/screens');
    await app.pressControls('group-filter');
    await app.captureState('group-filter', `option-${cluj.id}`);
    await app.pressControls(`option-${cluj.id}`);
    await app.captureState('group-screens', `screen-row-${screenIds[0]}`);
    await app.relaunchApp(`/playlists/${offers.id}`);
    await app.pressControls('playlist-assign', `group-chip-${windows.id}`);
    await app.captureState('group-assignment', 'picker-confirm');
    await app.pressControls('picker-confirm', 'playlist-save');
    await app.captureState('group-clear-offer', 'action-keep');
    await app.pressControls('action-keep');
    await app.getByTestId('toast').waitFor();
    await app.relaunchApp(`/screens?selectedId=${screenIds[1]}`);
    await app.captureState('group-playlist-hidden', `group-playlist-${offers.id}`);
    await app.relaunchApp(`/screens?selectedId=${screenIds[2]}`);
    await app.captureState('group-playlist', `group-playlist-${offers.id}`);
    await app.relaunchApp('/screens/pair');
    await app.getByTestId('pair-groups').scrollIntoViewIfNeeded();
    await app.captureState('group-pairing', 'pair-groups');
    await app.relaunchApp('/alerts');
    await app.pressControls('group-filter', `option-${cluj.id}`);
    await app.captureState('group-alerts', 'group-filter');
}
