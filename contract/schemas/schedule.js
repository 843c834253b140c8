import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {dateSchema, describeIssue} from './fields.js';

const windowShape = {
    days: z
        .array(z.int().min(1).max(7))
        .overwrite((days) => [...new Set(days)].sort())
        .refine((days) => days.length > 0, describeIssue('days_required', 'must contain at least one day')),
    startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm from 00:00 to 23:59'),
    endTime: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be HH:mm from 00:00 to 24:00'),
};

function createWindowSchema(shape) {
    return z
        .object(shape)
        .refine(
            ({startTime, endTime}) => startTime !== endTime,
            describeIssue('end_time_equals_start', 'must differ from startTime', ['endTime']),
        );
}

export const scheduleSchema = createWindowSchema({
    startDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
    ...windowShape,
    additionalWindows: z.array(createWindowSchema(windowShape)).max(LIMITS.additionalWindows).optional(),
}).refine(
    ({startDate, endDate}) => !startDate || !endDate || endDate >= startDate,
    describeIssue('end_date_before_start', 'must be on or after startDate', ['endDate']),
);
