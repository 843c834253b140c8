import {addCalendarDays, getZonedTime} from '@vitrina/contract';
import {createPosterAccount} from '../posterAccount.js';

const ALL_DAY = {days: [1, 2, 3, 4, 5, 6, 7], startTime: '00:00', endTime: '24:00'};
const NAME_PREFIX = 'Ground floor restaurant, main entrance menu board';

export async function captureScheduledPlaylists({openApp, openPlayer, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const getDate = (dayOffset) => addCalendarDays(getZonedTime(Date.now(), 'UTC').date, dayOffset);
    const createPlaylist = (name, fields) =>
        user.post('/playlists', {name, items: [{mediaId: mediaItems[1].id}], schedule: {...ALL_DAY, ...fields}});
    const sale = await createPlaylist('Weekend sale', {endDate: getDate(2)});
    const lunch = await createPlaylist('Lunch', {startTime: '11:30', endTime: '15:00'});
    const opening = await createPlaylist('Grand opening', {endDate: getDate(-3)});

    async function pairScreen(name, additionalPlaylistIds) {
        const code = await (await openPlayer()).readPairingCode();
        const {id} = await user.post('/screens/pair', {code, name, playlistId: playlist.id});

        return user.patch(`/screens/${id}`, {additionalPlaylistIds});
    }

    const screen = await pairScreen(`${NAME_PREFIX} left`, [sale.id, opening.id]);

    await pairScreen(`${NAME_PREFIX} right`, []);

    const app = await openApp({user, path: '/screens'});

    await app.captureState('screens-long-names', `screen-row-${screen.id}`);
    await app.pressControls('screens-select', 'screens-select-all', 'screens-bulk-settings', 'rotation-90');
    await app.getByTestId('bulk-reset-rotation').scrollIntoViewIfNeeded();
    await app.captureState('bulk-leave-as-is', 'bulk-reset-rotation');
    await app.pressControls('setting-operating-hours', 'schedule-done', `additional-playlist-${opening.id}`, 'action-remove');
    await app.pressControls('additional-playlists-add', `option-${lunch.id}`);
    await app.getByTestId(`additional-playlist-${lunch.id}`).evaluate((element) => element.scrollIntoView({block: 'end'}));
    await app.captureState('bulk-playlists', `additional-playlist-${lunch.id}`);
    await app.relaunchApp(`/screens?selectedId=${screen.id}`);
    await app.captureState('scheduled-playlists', `additional-playlist-${sale.id}`);
    await app.captureOverlay('scheduled-playlist-menu', `additional-playlist-${opening.id}`);
    await app.pressControls('additional-playlists-add', `option-${lunch.id}`);
    await app.captureState('playlist-overlap', 'dialog');
    await app.pressControls('dialog-confirm');
    await app.captureState('play-it-now', 'toast-secondary-action');
    await app.pressControls(`additional-playlist-${lunch.id}`, 'action-play');
    await app.captureState('playlist-override', 'content-override');
    await harness.server.database.query("UPDATE players SET player_version = '1.0.0' WHERE screen_id = $1", [screen.id]);
    await user.patch(`/screens/${screen.id}`, {contentOverride: {mediaIds: mediaItems.map(({id}) => id), mode: 'append'}});
    await app.getByTestId('screen-player-version').filter({hasText: '1.0.0'}).waitFor();
    await app.getByTestId('screen-open-settings').scrollIntoViewIfNeeded();
    await app.captureState('restart-to-apply', 'apply-status');
}
