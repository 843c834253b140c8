import {reportQuerySchema} from '@vitrina/contract';
import fc from 'fast-check';
import {DEFAULT_RANGE_SELECTION, RANGE_PRESETS, resolveRange} from 'core/reports/reportRange';

const NOW_MS = new Date(2028, 2, 3, 0, 30).getTime();
const screens = ['Asia/Tokyo', 'America/Los_Angeles', 'Europe/Bucharest'].map((timeZone) => ({timeZone}));

test.each([
    ['today', '2028-03-03', '2028-03-03'],
    ['yesterday', '2028-03-02', '2028-03-02'],
    [DEFAULT_RANGE_SELECTION.preset, '2028-02-26', '2028-03-03'],
    ['last30Days', '2028-02-03', '2028-03-03'],
    ['last90Days', '2027-12-05', '2028-03-03'],
    ['last365Days', '2027-03-05', '2028-03-03'],
    ['thisMonth', '2028-03-01', '2028-03-03'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
])('at 00:30 local time on 3 March 2028, %s is %s to %s', (preset, from, to) => {
    expect(resolveRange({preset}, NOW_MS, [])).toEqual({from, to});
});

test.each([
    ['today', '2028-02-29', '2028-03-01'],
    ['yesterday', '2028-02-28', '2028-02-28'],
    ['last7Days', '2028-02-24', '2028-03-01'],
    ['thisMonth', '2028-02-01', '2028-03-01'],
    ['lastMonth', '2028-01-01', '2028-01-31'],
])('while only one screen has reached 1 March, %s is %s to %s', (preset, from, to) => {
    expect(resolveRange({preset}, Date.parse('2028-02-29T18:00:00Z'), screens)).toEqual({from, to});
});

test('every preset is a valid query on every date', () => {
    const dateArbitrary = fc.date({min: new Date(2020, 0), max: new Date(2100, 0), noInvalidDate: true});
    const isValidQuery = (preset, date) => reportQuerySchema.safeParse(resolveRange({preset}, date.getTime(), screens)).success;

    fc.assert(fc.property(fc.constantFrom(...RANGE_PRESETS), dateArbitrary, isValidQuery), {seed: 1});
});
