import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {createIdListSchema, describeIssue, idSchema, instantSchema, nameSchema, sharedRecordSchema} from './fields.js';
import {scheduleSchema} from './schedule.js';

export const playlistSchema = sharedRecordSchema.extend({
    name: z.string(),
    updatedAt: z.string(),
    /** The id of the user who last changed it. */
    updatedBy: z.string().nullish(),
    items: z.array(
        z.object({id: z.string(), mediaId: z.string(), position: z.number(), durationSec: z.number(), schedule: scheduleSchema.optional()}),
    ),
    schedule: scheduleSchema.nullable(),
    // Derived from the screens. A change made on a screen sends no playlist event, so live clients derive it too.
    screenIds: z.array(z.string()),
    // The members of these groups have the playlist too, without being in `screenIds`.
    groupIds: z.array(z.string()).default([]),
});

export const playlistRequestSchema = z.object({
    name: nameSchema,
    items: z
        // The maximum and the default of durationSec depend on the media: see getItemDurationRange.
        .array(
            z.object({
                id: idSchema.optional(),
                mediaId: idSchema,
                durationSec: z.int().min(1).optional(),
                schedule: scheduleSchema.nullish(),
            }),
        )
        .refine((items) => items.length > 0, describeIssue('playlist_empty', 'must contain at least one item'))
        .refine(
            (items) => items.length <= LIMITS.playlistItems,
            describeIssue('playlist_too_long', `must contain at most ${LIMITS.playlistItems} items`),
        ),
    schedule: scheduleSchema.nullish(),
    screenIds: createIdListSchema(LIMITS.screensPerAccount).optional(),
    keepExisting: z.boolean().optional(),
    replacedPlaylistIds: createIdListSchema(LIMITS.playlistsPerAccount).optional(),
    groupIds: createIdListSchema(LIMITS.groupsPerAccount).optional(),
    // The members of the groups that this write adds lose these playlists of their own.
    clearedPlaylistIds: createIdListSchema(LIMITS.playlistsPerAccount).optional(),
});

export const playlistChangesSchema = playlistRequestSchema.extend({updatedAt: instantSchema}).partial();
