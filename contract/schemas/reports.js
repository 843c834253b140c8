import {z} from 'zod';
import {countRangeDays} from '../calendarDate.js';
import {LIMITS} from '../limits.js';
import {dateSchema, describeIssue, idSchema, localeSchema} from './fields.js';

const rangeQuerySchema = z
    .object({from: dateSchema, to: dateSchema, screenId: idSchema.optional(), groupId: idSchema.optional()})
    .refine(({from, to}) => to >= from, describeIssue('end_date_before_start', 'must be on or after from', ['to']))
    .refine(
        ({from, to}) => !(countRangeDays(from, to) > LIMITS.reportRangeDays),
        describeIssue('range_too_long', `must give a range of at most ${LIMITS.reportRangeDays} days`, ['to']),
    );

export const reportQuerySchema = rangeQuerySchema.safeExtend({mediaId: idSchema.optional()});
export const uptimeQuerySchema = rangeQuerySchema;
export const uptimeExportQuerySchema = rangeQuerySchema.safeExtend({locale: localeSchema.optional()});

export const proofQuerySchema = rangeQuerySchema.safeExtend({
    mediaId: idSchema,
    // Defaults to the user's.
    locale: localeSchema.optional(),
    // For a client that handles only text.
    encoding: z.literal('base64').optional(),
});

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

/** The plays of one of the files that a media item has had. */
const versionTotalsSchema = playTotalsSchema.extend({
    fileRevision: z.number(),
    firstDate: z.string(),
    lastDate: z.string(),
    // Both are null for the current file. `thumbnailUrl` is a data URL.
    replacedAt: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
});

/** `topMedia` and `screens` are ordered by plays, highest first. Each of the three lists sums to `totals`. */
export const reportSummarySchema = z.object({
    days: z.array(playTotalsSchema.extend({date: z.string()})),
    // `replacedPlays` is the part of `plays` that belongs to the item's earlier files.
    topMedia: z.array(
        playTotalsSchema.extend({mediaId: z.string(), name: z.string(), deleted: z.boolean(), replacedPlays: z.number().optional()}),
    ),
    screens: z.array(playTotalsSchema.extend({screenId: z.string(), name: z.string(), deleted: z.boolean()})),
    totals: playTotalsSchema,
    // With the `mediaId` of an item whose file has been replaced. Newest first.
    versions: z.array(versionTotalsSchema).optional(),
});

const outageSchema = z.object({
    type: z.enum(['offline', 'failing']),
    startedAt: z.string(),
    // Null while the outage lasts.
    endedAt: z.string().nullable(),
    // The part that counts: within the range and the opening hours, and while the server ran.
    durationSec: z.number(),
});

const screenUptimeSchema = z.object({
    screenId: z.string(),
    name: z.string(),
    timeZone: z.string(),
    recordedSince: z.string(),
    openSec: z.number(),
    offlineSec: z.number(),
    outageCount: z.number(),
    // Online, but unable to play. Not part of `offlineSec` and `outageCount`.
    failingSec: z.number(),
    failureCount: z.number(),
    // The part of `openSec` in which the server did not run.
    serverDownSec: z.number(),
    // One string for each date, or one for a range of over 31. Each character is the TIMELINE_CODES entry of an equal slice of open time.
    timeline: z.array(z.string()),
    // Only with a `screenId`: the newest MAX_LISTED_OUTAGES.
    outages: z.array(outageSchema).optional(),
});

/** Always one page, ordered by `offlineSec` + `failingSec`, highest first. `recordedSince` is the earliest of the items'. */
export const uptimeReportSchema = z.object({
    items: z.array(screenUptimeSchema),
    nextCursor: z.null(),
    recordedSince: z.string().nullable(),
});
