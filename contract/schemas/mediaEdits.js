import {z} from 'zod';
import {computeTrimDurationSec, MIN_TRIM_DURATION_SEC} from '../mediaEdits.js';

// A sum of fractions can exceed 1 in floating point.
const MAX_CROP_END = 1 + 1e-6;
const MIN_CROP_LENGTH = 0.001;
const MAX_POSITION_SEC = 1_000_000;

const positionSchema = z.number().min(0).max(MAX_POSITION_SEC);
const offsetSchema = z.number().min(0).max(1);
const lengthSchema = z.number().min(MIN_CROP_LENGTH).max(1);

function createEndCheck(offset, length) {
    return z.refine((crop) => crop[offset] + crop[length] <= MAX_CROP_END, {
        error: ({input}) => `${offset} and ${length} must sum to at most 1, got ${input[offset]} and ${input[length]}`,
    });
}

const cropSchema = z
    .object({x: offsetSchema, y: offsetSchema, width: lengthSchema, height: lengthSchema})
    .check(createEndCheck('x', 'width'), createEndCheck('y', 'height'));

const trimSchema = z
    .object({startSec: positionSchema, endSec: positionSchema})
    .refine((trim) => computeTrimDurationSec(trim) >= MIN_TRIM_DURATION_SEC, {
        error: ({input}) => `endSec must be at least ${MIN_TRIM_DURATION_SEC} after startSec, got ${input.startSec} and ${input.endSec}`,
    });

export const mediaEditsSchema = z.object({crop: cropSchema.nullable(), trim: trimSchema.nullable(), isMuted: z.boolean()});

/** The body of `PATCH /media/{id}/edits`. With `baseRevision`, it is refused when the file was edited, rotated or replaced since. */
export const mediaEditChangesSchema = mediaEditsSchema.extend({baseRevision: z.int32().min(0)}).partial();

/** The file without the edits. `width` and `height` apply after it is rotated clockwise by `rotation`. */
export const uneditedFileSchema = z.object({
    url: z.string(),
    rotation: z.number(),
    width: z.number(),
    height: z.number(),
    durationSec: z.number().nullable(),
});
