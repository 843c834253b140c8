import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {createIdListSchema, nameSchema, recordSchema} from './fields.js';

/** Its members and playlists are the screens and playlists that have its id in `groupIds`. */
export const groupSchema = recordSchema.extend({name: z.string()});

export const groupChangesSchema = z.object({name: nameSchema});

/** `screenIds` are the first members. */
export const groupRequestSchema = groupChangesSchema.extend({screenIds: createIdListSchema(LIMITS.screensPerAccount).optional()});
