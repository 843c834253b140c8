import {z} from 'zod';
import {idSchema, pageQuerySchema} from './fields.js';

const valuesSchema = z.record(z.string(), z.unknown()).nullable();

/** Both are null for the administrator. Only `userName` is null for a user who has deleted themselves. */
const authorShape = {userId: z.string().nullable(), userName: z.string().nullable()};

export const activityEntrySchema = z.object({
    id: z.string(),
    createdAt: z.string(),
    ...authorShape,
    action: z.string(),
    targetCount: z.number(),
    isRevertible: z.boolean(),
    changes: z.array(
        z.object({
            resource: z.string(),
            targetCount: z.number(),
            targetIds: z.array(z.string()),
            before: valuesSchema,
            after: valuesSchema,
        }),
    ),
    /** The number of targets of each resource, also of the changes that are not listed. */
    targetCounts: z.record(z.string(), z.number()),
    /** The name of each record that `changes` mention, by id. */
    names: z.record(z.string(), z.string()),
    revertedBy: z.object(authorShape).nullable(),
});

export const activityQuerySchema = pageQuerySchema.extend({screenId: idSchema.optional(), userId: idSchema.optional()});

export const activityUsersSchema = z.object({items: z.array(z.object({id: z.string(), name: z.string()}))});

/** With `names`, the result has the names of the first skipped records. */
export const revertQuerySchema = z.object({names: z.stringbool().optional()});

export const revertResultSchema = z.object({
    revertedCount: z.number(),
    skippedCount: z.number(),
    skippedNames: z.array(z.string()).optional(),
});
