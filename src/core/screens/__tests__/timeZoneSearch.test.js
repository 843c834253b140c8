import {LOCALES} from '@vitrina/contract';
import {createOptionSearch} from 'core/primitives/createOptionSearch';
import {listTimeZoneOptions} from '../timeZones';

describe.each(LOCALES)('in the locale %s', (locale) => {
    const options = listTimeZoneOptions(['America/New_York'], locale);
    const searchOptions = createOptionSearch(options);

    test.each([
        ['india', 'Asia/Kolkata'],
        [' UTC ', 'UTC'],
        ['indianapolis', 'America/New_York'],
        ['oman', 'Asia/Muscat'],
        ['america/los_angeles', 'America/Los_Angeles'],
        ['cluj-napoca', 'Europe/Bucharest'],
    ])('the first match of %j is %s', (query, expectedTimeZone) => {
        expect(searchOptions(query)[0].value).toBe(expectedTimeZone);
    });

    test('every option is found by its label', () => {
        expect(options.filter((option) => !searchOptions(option.label).includes(option))).toEqual([]);
    });
});
