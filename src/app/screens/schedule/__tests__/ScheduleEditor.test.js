import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {renderWithProviders} from 'app/__tests__/renderWithProviders';
import {Text} from 'app/components';
import {DEFAULT_SCHEDULE} from 'core/schedule/weeklySchedule';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {ScheduleEditor} from '../ScheduleEditor';
import {useScheduleText} from '../useScheduleText';

async function openEditor(schedule = null) {
    const {overlays} = await renderWithProviders();
    const onResult = jest.fn();

    await runAndFlush(() => {
        overlays.showOverlay(ScheduleEditor, {schedule, purpose: 'playlist'}).then(onResult);
    });

    return onResult;
}

function pickValue(fieldName, value) {
    return runAndFlush(() => fireEvent(screen.getByTestId(`schedule-${fieldName}`), 'change', value));
}

function ScheduleText({schedule}) {
    return <Text>{useScheduleText(schedule)}</Text>;
}

test.each([
    [null, 'Always'],
    [{days: [1, 2, 3, 4, 5], startTime: '11:30', endTime: '15:00'}, 'Mon–Fri, 11:30–15:00'],
    [{days: [1, 6, 7], startTime: '00:00', endTime: '24:00'}, 'Mon, Sat, Sun, all day'],
    [{startDate: '2999-01-05'}, 'Every day, 09:00–17:00, from 5 Jan 2999'],
    [{endDate: '2001-01-05'}, 'Ended 5 Jan 2001'],
])('useScheduleText for %j is "%s"', async (fields, expectedText) => {
    await renderWithProviders(<ScheduleText schedule={fields && {...DEFAULT_SCHEDULE, ...fields}} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('describes and returns a window that runs past midnight', async () => {
    const onResult = await openEditor({...DEFAULT_SCHEDULE, days: [5]});

    await pickValue('startTime', '22:00');
    await pickValue('endTime', '02:00');
    expect(screen.getByText('Plays Fri 22:00 until Sat 02:00.')).toBeOnTheScreen();

    await pressControl('schedule-done');
    expect(onResult).toHaveBeenCalledWith({...DEFAULT_SCHEDULE, days: [5], startTime: '22:00', endTime: '02:00'});
});

test('shows each invalid field inline and disables Done', async () => {
    await openEditor({...DEFAULT_SCHEDULE, days: [5], startDate: '2999-01-10', endDate: '2999-01-20'});
    await pickValue('endTime', '09:00');
    await pickValue('endDate', '2999-01-09');
    await pressControl('schedule-day-5');

    expect(screen.getByTestId('schedule-hours-error')).toHaveTextContent('The end time must differ from the start time.');
    expect(screen.getByTestId('schedule-dates-error')).toHaveTextContent('The end date must be on or after the start date.');
    expect(screen.getByTestId('schedule-days-error')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByTestId('schedule-done')).toBeDisabled();
});

test('warns when the dates contain none of the days', async () => {
    await openEditor({...DEFAULT_SCHEDULE, startDate: '2027-01-04', endDate: '2027-01-08'});
    await pressControl('schedule-preset-weekend');

    expect(screen.getByTestId('schedule-sentence')).toHaveTextContent(/^None of the chosen days/);
});

test('a new schedule starts as all day', async () => {
    const onResult = await openEditor();

    await pressControl('schedule-preset-weekend');
    await pressControl('schedule-done');

    expect(onResult).toHaveBeenCalledWith({startDate: null, endDate: null, days: [6, 7], startTime: '00:00', endTime: '24:00'});
});

test('every day, all day returns no schedule', async () => {
    const onResult = await openEditor(DEFAULT_SCHEDULE);

    await pressControl('schedule-all-day');
    await pressControl('schedule-done');

    expect(onResult).toHaveBeenCalledWith(null);
});

test('adds a lunch break and other hours for the weekend', async () => {
    const onResult = await openEditor(DEFAULT_SCHEDULE);
    const days = [1, 2, 3, 4, 5];

    expect(screen.queryByTestId('schedule-window-0')).toBeNull();
    await pressControls('schedule-add-break', 'schedule-add-window', 'schedule-day-7');
    await pickValue('endTime', '14:00');
    expect(screen.getByTestId('schedule-sentence')).toHaveTextContent('Mon–Fri, 09:00–12:00, 13:00–17:00; Sat, 09:00–14:00');

    await pressControl('schedule-done');
    expect(onResult).toHaveBeenCalledWith({
        ...DEFAULT_SCHEDULE,
        days,
        endTime: '12:00',
        additionalWindows: [
            {days, startTime: '13:00', endTime: '17:00'},
            {days: [6], startTime: '09:00', endTime: '14:00'},
        ],
    });
});

test('an invalid window that is not selected blocks Done until it is removed', async () => {
    const schedule = {...DEFAULT_SCHEDULE, days: [1]};
    const onResult = await openEditor(schedule);

    await pressControls('schedule-add-window', 'schedule-day-2', 'schedule-window-0');
    expect(screen.getByTestId('schedule-window-1')).toHaveTextContent(/Choose at least one day/);
    expect(screen.getByTestId('schedule-done')).toBeDisabled();

    await pressControls('schedule-window-1-remove', 'schedule-done');
    expect(onResult.mock.lastCall).toStrictEqual([schedule]);
});
