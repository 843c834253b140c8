import {z} from 'zod';
import {countRangeDays} from '../calendarDate.js';
import {LIMITS} from '../limits.js';
import {dateSchema, describeIssue, idSchema, localeSchema} from './fields.js';

export const reportQuerySchema = z
    .object({from: dateSchema, to: dateSchema, screenId: idSchema.optional(), groupId: idSchema.optional(), mediaId: idSchema.optional()})
    .refine(({from, to}) => to >= from, describeIssue('end_date_before_start', 'must be on or after from', ['to']))
    .refine(
        ({from, to}) => !(countRangeDays(from, to) > LIMITS.reportRangeDays),
        describeIssue('range_too_long', `must give a range of at most ${LIMITS.reportRangeDays} days`, ['to']),
    );

export const reportExportQuerySchema = reportQuerySchema.safeExtend({
    // Sets readable headings and the region's delimiter. Without it, the headings are PlayRecord's field names.
    locale: localeSchema.optional(),
    // For a client that holds the file in memory: refuses more than LIMITS.reportExportRows rows.
    bounded: z.stringbool().default(false),
});

const playTotalsSchema = z.object({plays: z.number(), secondsPlayed: z.number()});

export const playRecordSchema = playTotalsSchema.extend({
    date: z.string(),
    screenId: z.string(),
    screenName: z.string(),
    mediaId: z.string(),
    mediaName: z.string(),
});

/** `topMedia` and `screens` are ordered by plays, highest first. Each of the three lists sums to `totals`. */
export const reportSummarySchema = z.object({
    days: z.array(playTotalsSchema.extend({date: z.string()})),
    topMedia: z.array(playTotalsSchema.extend({mediaId: z.string(), name: z.string(), deleted: z.boolean()})),
    screens: z.array(playTotalsSchema.extend({screenId: z.string(), name: z.string(), deleted: z.boolean()})),
    totals: playTotalsSchema,
});
