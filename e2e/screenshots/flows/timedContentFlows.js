import {addCalendarDays, getIsoWeekday, getZonedTime} from '@vitrina/contract';
import {createPosterAccount} from '../posterAccount.js';

const ALL_DAY = {days: [1, 2, 3, 4, 5, 6, 7], startTime: '00:00', endTime: '24:00'};

const getDate = (dayOffset) => addCalendarDays(getZonedTime(Date.now(), 'UTC').date, dayOffset);

export async function captureClosedHours({openApp, openPlayer, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const code = await (await openPlayer()).readPairingCode();
    const operatingHours = {...ALL_DAY, startDate: getDate(1), startTime: '08:00', endTime: '18:00'};
    const screen = await user.post('/screens/pair', {
        code,
        name: 'Shop window',
        playlistId: playlist.id,
        operatingHours,
        closedBehavior: 'black',
    });
    const app = await openApp({user, path: '/media'});

    await app.pressControls('media-select', ...mediaItems.map(({id}) => `media-item-${id}`));
    await app.captureState('show-selection', 'selection-show-on-screen');
    await app.pressControls('selection-show-on-screen', 'show-mode-append', 'duration-date');
    await app.captureState('show-options', 'show-when-closed');
    await app.pressControls('picker-confirm');
    await app.captureState('show-while-closed', 'toast-secondary-action');
    await app.relaunchApp('/');
    await app.captureState('dashboard-override', 'override-banner');
    await app.relaunchApp('/screens');
    await app.captureState('screens-override', 'override-banner');
    await app.pressControls(`screen-row-${screen.id}`);
    await app.captureState('screen-closed');
    await app.getByTestId('today-timeline').scrollIntoViewIfNeeded();
    await app.captureState('today-closed', 'today-timeline');
    await app.pressControls('screen-open-settings');
    await app.getByTestId('setting-operating-hours').scrollIntoViewIfNeeded();
    await app.captureState('dark-when-closed', 'setting-operating-hours');
    await app.pressControls('setting-operating-hours');
    await app.captureState('opening-hours-dark', 'schedule-editor');
    await app.pressControls('schedule-add-break', 'schedule-add-window');
    await app.captureState('opening-hours-windows', 'schedule-window-2');
}

export async function captureItemDates({openApp, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const schedules = [{endDate: getDate(-2)}, {endDate: getDate(5)}, {startDate: getDate(20)}, {days: [6, 7]}, null];
    const items = schedules.map((fields, index) => ({mediaId: mediaItems[index % 2].id, schedule: fields && {...ALL_DAY, ...fields}}));

    await user.patch(`/playlists/${playlist.id}`, {items});

    const app = await openApp({user, path: `/playlists/${playlist.id}`});

    await app.pressControls('item-menu');
    await app.captureState('item-date-menu', 'action-endDate');
    await app.pressControls('action-endDate', `item-date-weekday-${getIsoWeekday(getDate(4))}`);
    await app.captureState('item-date-sheet');
    await app.pressControls('item-date-done');
    await app.getByTestId('item-date-sheet').waitFor({state: 'hidden'});
    await app.captureState('item-dates', 'item-schedule');
}
