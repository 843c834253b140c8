import {screen} from '@testing-library/react-native';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {UNRESTRICTED_SCHEDULE} from 'core/schedule/weeklySchedule';
import {chooseItemAction, lunch, openEditor} from './playlistFixtures';

const listSchedules = (app) => app.server.getRecord('playlists', lunch.id).items.map(({schedule}) => schedule);

function openWithFirstSchedule(fields) {
    const items = [{...lunch.items[0], schedule: {...UNRESTRICTED_SCHEDULE, ...fields}}, ...lunch.items.slice(1)];

    return openEditor({playlists: [{...lunch, items}], screens: []});
}

// A Friday.
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'], now: Date.parse('2027-01-08T10:00Z')}));
afterEach(() => jest.useRealTimers());

test('Show until saves a last day, which a duplicate of the item keeps', async () => {
    const app = await openEditor();
    const schedule = {...UNRESTRICTED_SCHEDULE, endDate: '2027-01-12'};

    await chooseItemAction(0, 'endDate');
    await pressControls('item-date-weekday-2', 'item-date-done');
    expect(screen.getByTestId('item-schedule')).toHaveTextContent('Until Tuesday');

    await chooseItemAction(0, 'duplicate');
    await pressControl('playlist-save');
    expect(listSchedules(app)).toEqual([schedule, schedule, undefined, undefined]);
});

test('days and hours keep the chosen date', async () => {
    const app = await openEditor();

    await chooseItemAction(1, 'startDate');
    await pressControls('item-date-weekday-1', 'item-days-and-hours', 'schedule-preset-weekdays', 'schedule-done');
    expect(screen.getByTestId('item-schedule')).toHaveTextContent('Starts Monday');

    await pressControl('playlist-save');
    expect(listSchedules(app)[1]).toEqual({...UNRESTRICTED_SCHEDULE, startDate: '2027-01-11', days: [1, 2, 3, 4, 5]});
});

test('an ended item says so, and the preview skips it', async () => {
    await openWithFirstSchedule({endDate: '2027-01-07'});
    expect(screen.getByTestId('item-schedule')).toHaveTextContent('Ended');

    await pressControl('playlist-preview');
    expect(screen.getByTestId('preview-item-name')).toHaveTextContent('Cake');
});

test('a first day after the last one is refused, and clearing the dates removes the schedule', async () => {
    const app = await openWithFirstSchedule({endDate: '2027-01-09'});

    await chooseItemAction(0, 'startDate');
    await pressControl('item-date-weekday-1');
    expect(screen.getByTestId('item-dates-error')).toHaveTextContent('The end date must be on or after the start date.');
    expect(screen.getByTestId('item-date-done')).toBeDisabled();

    await pressControls('schedule-startDate-clear', 'schedule-endDate-clear', 'item-date-done', 'playlist-save');
    expect(listSchedules(app)).toEqual([undefined, undefined, undefined]);
});
