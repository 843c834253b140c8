import {lightFormat} from 'date-fns/lightFormat';

const PICKER_MODES = {
    // Local noon exists on every date. Android applies maximumDate in the device's time zone, so dates do not use UTC.
    date: {
        parseValue: (value) => new Date(`${value}T12:00:00`),
        formatValue: (date) => lightFormat(date, 'yyyy-MM-dd'),
    },
    // UTC has no daylight-saving gap, so every time exists.
    time: {
        timeZoneName: 'UTC',
        parseValue: (value) => new Date(`2000-01-01T${value}:00Z`),
        formatValue: (date) => date.toISOString().slice(11, 16),
    },
};

/** Converts the wall-clock strings of DateTimePickerProps to the options that the library takes on both platforms. */
export function createPickerOptions({mode, value, maximumDate, onChange}) {
    const {timeZoneName, parseValue, formatValue} = PICKER_MODES[mode];

    return {
        mode,
        timeZoneName,
        value: parseValue(value),
        maximumDate: maximumDate ? PICKER_MODES.date.parseValue(maximumDate) : undefined,
        onValueChange: (_event, date) => onChange(formatValue(date)),
    };
}
