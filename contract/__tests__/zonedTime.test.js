import {getZonedTime} from '../index.js';

const INSTANT = new Date('2027-01-07T10:00Z');

afterEach(() => jest.restoreAllMocks());

test('getZonedTime uses the former name of a zone on a runtime with older time zone data', () => {
    const {DateTimeFormat} = Intl;

    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
        if (options.timeZone === 'Europe/Kyiv') {
            throw new RangeError('Invalid timezone name!');
        }

        return new DateTimeFormat(locale, options);
    });

    expect(getZonedTime(INSTANT, 'Europe/Kyiv')).toEqual({date: '2027-01-07', minuteOfDay: 12 * 60});
});

test("getZonedTime uses the runtime's zone in place of an unknown one", () => {
    expect(getZonedTime(INSTANT, 'Europe/Atlantis').minuteOfDay).toBe(INSTANT.getHours() * 60 + INSTANT.getMinutes());
});
