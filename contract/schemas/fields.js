import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {LOCALES} from '../locales.js';
import {composeText, countCodePoints} from '../text.js';
import {normalizeTimeZone} from '../zonedTime.js';

// Control characters other than tab and line breaks, and unpaired surrogates. PostgreSQL cannot store NUL or the latter.
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Describes a custom issue: the server reports `message`, and the app translates `reason`. */
export function describeIssue(reason, message, path) {
    return {message, params: {reason}, ...(path && {path})};
}

export const textSchema = z
    .string()
    .trim()
    .refine((text) => !INVALID_CHARACTERS.test(text), describeIssue('invalid_characters', 'must not contain control characters'));

export const nameSchema = textSchema
    .overwrite((name) => composeText(name).replace(/[\t\r\n]+/g, ' '))
    .refine((name) => name !== '', describeIssue('name_required', 'must not be empty'))
    .refine(
        (name) => countCodePoints(name) <= LIMITS.nameLength,
        describeIssue('name_too_long', `must have at most ${LIMITS.nameLength} characters`),
    );

export const idSchema = z.guid().toLowerCase();

export function createIdListSchema(maxCount) {
    return z
        .array(idSchema)
        .max(maxCount)
        .overwrite((ids) => [...new Set(ids)]);
}

const YEAR_RANGE_CHECK = z.refine(
    (value) => value >= '1970' && value < '3000',
    describeIssue('date_out_of_range', 'must be in the years 1970 to 2999'),
);

export const dateSchema = z.iso.date().check(YEAR_RANGE_CHECK);
export const instantSchema = z.iso.datetime({offset: true}).check(YEAR_RANGE_CHECK);
export const localeSchema = z.enum(LOCALES);

export const timeZoneSchema = z
    .string()
    .trim()
    .max(64)
    .refine(
        (timeZone) => normalizeTimeZone(timeZone) !== null,
        describeIssue('time_zone_unknown', 'must be an IANA time zone such as Europe/Bucharest'),
    )
    .overwrite((timeZone) => normalizeTimeZone(timeZone) ?? timeZone);

/** `revision` rises with each change of a record. Of two copies, the one with the higher revision is newer. */
export const recordSchema = z.object({id: z.string(), revision: z.number()});

/** A playlist, a media item or a folder. Only a user who is limited to groups gets the two fields, for `getRecordDenialReason`. */
export const sharedRecordSchema = recordSchema.extend({
    createdBy: z.string().nullable().optional(),
    isUsedOnOtherScreens: z.boolean().optional(),
});

export const idParamsSchema = z.object({id: idSchema});

export const pageQuerySchema = z.object({
    limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
    cursor: z.string().max(4_096).optional(),
});

export function createPageSchema(itemSchema) {
    return z.object({
        items: z.array(itemSchema),
        nextCursor: z.string().nullable(),
        // Only in a collection's response to the header Known-Digests.
        changedDigests: z.record(z.string(), z.string().nullable()).optional(),
    });
}

export const errorResponseSchema = z.object({
    error: z.object({code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional()}),
});
