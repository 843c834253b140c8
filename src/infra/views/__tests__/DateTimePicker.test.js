import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimePicker as AndroidPicker} from '../DateTimePicker.android';
import {DateTimePicker as IosPicker} from '../DateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'RNDateTimePicker',
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const onChange = jest.fn();

function renderPicker(Picker, props) {
    render(<Picker mode="time" value="03:30" locale="hu" colorScheme="dark" accessibilityLabel="Start" onChange={onChange} {...props} />);

    return screen.getByLabelText('Start');
}

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
    test('exchanges calendar dates in the local time zone', () => {
        const {props} = renderPicker(IosPicker, {mode: 'date', value: '2027-03-28', maximumDate: '2027-03-31'});

        props.onValueChange({}, new Date(2027, 2, 1, 0, 0));
        props.onValueChange({}, new Date(2027, 2, 1, 23, 59));

        expect(props).toMatchObject({
            value: new Date(2027, 2, 28, 12),
            maximumDate: new Date(2027, 2, 31, 12),
            locale: 'hu',
            themeVariant: 'dark',
        });
        expect(onChange.mock.calls.flat()).toEqual(['2027-03-01', '2027-03-01']);
    });

    test.each([
        ['00:00', '00:00'],
        ['03:30', '03:30'],
        ['23:59', '23:59'],
        ['24:00', '00:00'],
    ])('shows the time %s as %s in UTC', (value, expectedTime) => {
        const {props} = renderPicker(IosPicker, {value});

        props.onValueChange({}, props.value);

        expect(props).toMatchObject({timeZoneName: 'UTC', locale: 'en-GB'});
        expect(onChange).toHaveBeenCalledWith(expectedTime);
    });
});

describe('Android', () => {
    test('opens a 24-hour dialog on a press and reports the selection', () => {
        fireEvent.press(renderPicker(AndroidPicker));

        const [options] = DateTimePickerAndroid.open.mock.lastCall;

        options.onValueChange({}, new Date('2000-01-01T18:05:00Z'));
        screen.unmount();

        expect(options).toMatchObject({mode: 'time', is24Hour: true, timeZoneName: 'UTC', value: new Date('2000-01-01T03:30:00Z')});
        expect(onChange).toHaveBeenCalledWith('18:05');
        expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
    });

    test('closes an open dialog when it unmounts', () => {
        fireEvent.press(renderPicker(AndroidPicker));
        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });

    test('opens nothing while disabled', () => {
        fireEvent.press(renderPicker(AndroidPicker, {disabled: true}));

        expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
    });
});
