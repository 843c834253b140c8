import {formatTimeOfDay} from '@vitrina/contract';
import fc from 'fast-check';
import {buildSchedule} from '../scheduleWindows';
import {ISO_WEEKDAYS} from '../weeklySchedule';

/** Half of its times fall in the hours in which daylight-saving time changes. */
const windowArbitrary = fc
    .record({
        days: fc.subarray(ISO_WEEKDAYS, {minLength: 1}),
        startTime: fc.oneof(fc.nat(1_439), fc.integer({min: 60, max: 270})).map(formatTimeOfDay),
        endTime: fc.oneof(fc.nat(1_440), fc.integer({min: 60, max: 270})).map(formatTimeOfDay),
    })
    .filter(({startTime, endTime}) => startTime !== endTime);

/** A valid Schedule with no dates. */
export const scheduleArbitrary = fc
    .array(windowArbitrary, {minLength: 1, maxLength: 3})
    .map((windows) => buildSchedule({startDate: null, endDate: null}, windows));
