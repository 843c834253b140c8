import {pairTestPlayer} from '../../../server/testing/testPlayer.js';
import {createPosterAccount} from '../posterAccount.js';

export async function capturePlaylists({openApp, users, ids}) {
    const app = await openApp({user: users.operator, path: '/playlists'});

    await app.captureState('playlists');
    await app.pressControls(`playlist-row-${ids.playlists.Lunch}`);
    await app.captureState('playlist-editor');
    await app.captureOverlay('schedule-editor', 'playlist-schedule');
    await app.captureOverlay('assign-screens', 'playlist-assign');
    await app.captureOverlay('media-picker', 'playlist-add-items');
    await app.captureOverlay('item-menu', 'item-menu');
    await app.captureOverlay('playlist-preview', 'playlist-preview');
    await app.pressControls('playlist-menu');
    await app.captureState('playlist-menu', 'action-delete');
    await app.captureOverlay('delete-playlist', 'action-delete');
    await app.getByTestId('item-duration').first().fill('7200');
    await app.captureState('invalid-duration', 'playlist-invalid-reason');
    await app.relaunchApp('/playlists?selectedId=new');
    await app.captureState('new-playlist', 'playlist-editor');
    await app.getByTestId('playlist-name').fill('Lunch');
    await app.pressControls('playlist-schedule', 'schedule-day-7', 'schedule-done');
    await app.pressControls('playlist-assign', 'picker-select-all', 'picker-confirm');
    await app.captureState('assignment-overlaps', 'playlist-affected');
    await app.pressControls('playlist-assign', 'assign-mode-replace');
    await app.captureState('assign-replace', 'picker-confirm');
    await app.pressControls('picker-confirm');
    await app.captureState('assignment-replaces', 'playlist-affected');
}

export async function captureAssignment({openApp, harness}) {
    const {user, playlist} = await createPosterAccount(harness);
    const {screen} = await pairTestPlayer(user, {name: 'Café counter', playlistId: playlist.id});
    const schedule = {startDate: '2999-01-01', days: [6], startTime: '10:00', endTime: '14:00'};
    const brunch = await user.post('/playlists', {name: 'Brunch', items: playlist.items, schedule});
    const app = await openApp({user, path: `/playlists?selectedId=${brunch.id}`});

    await app.pressControls('playlist-assign', `option-${screen.id}`, 'picker-confirm', 'playlist-save');
    await app.captureState('assigned-for-later', 'toast-secondary-action');
    await app.pressControls('toast-secondary-action');
    await app.captureState('assigned-and-started', 'toast-action');
}

export async function captureReports({openApp, users}) {
    const app = await openApp({user: users.operator, path: '/reports'});

    await app.captureState('reports', 'chart-bar');
    await app.captureOverlay('report-filter', 'report-filter-screens');
    await app.pressControls('report-range');
    await app.captureState('range-sheet');
    await app.pressControls('range-last30Days');
    await app.getByTestId('chart-bar').nth(29).waitFor();
    await app.pressControls('chart');
    await app.captureState('chart-details');
    await app.captureScrollEnd('reports-end', 'reports-scroll');
    await app.captureOverlay('report-ranking', 'report-all-media');
}

export async function captureUptime({openApp, users}) {
    const app = await openApp({user: users.operator, path: '/reports'});
    const pressFirst = (testIdPattern) => app.getByTestId(testIdPattern).first().click();

    await pressFirst(/^report-row-/);
    await app.getByTestId('report-proof').waitFor();
    await app.getByTestId('report-pending').waitFor({state: 'detached'});
    await app.getByTestId('report-proof').scrollIntoViewIfNeeded();
    await app.captureState('file-report', 'report-proof');
    await app.pressControls('report-view-uptime');
    await app.captureState('uptime', 'uptime-ranking');
    await app.captureOverlay('uptime-export', 'report-export');
    await pressFirst(/^uptime-row-/);
    await app.captureState('uptime-outages', 'uptime-outage');
}
