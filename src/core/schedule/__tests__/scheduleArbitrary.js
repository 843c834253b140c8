import {formatTimeOfDay} from '@vitrina/contract';
import fc from 'fast-check';
import {ISO_WEEKDAYS} from '../weeklySchedule';

/** A valid Schedule with no dates. Half of its times fall in the hours in which daylight-saving time changes. */
export const scheduleArbitrary = fc
    .record({
        startDate: fc.constant(null),
        endDate: fc.constant(null),
        days: fc.subarray(ISO_WEEKDAYS, {minLength: 1}),
        startTime: fc.oneof(fc.nat(1_439), fc.integer({min: 60, max: 270})).map(formatTimeOfDay),
        endTime: fc.oneof(fc.nat(1_440), fc.integer({min: 60, max: 270})).map(formatTimeOfDay),
    })
    .filter(({startTime, endTime}) => startTime !== endTime);
