import {z} from 'zod';
import {SIGN_LIMITS, SIGN_PALETTE_NAMES, SIGN_TEMPLATES} from '../signs.js';
import {composeText, countCodePoints} from '../text.js';
import {describeIssue, idSchema, nameSchema, textSchema} from './fields.js';

const REQUIRED_CHECK = z.refine((text) => text !== '', describeIssue('text_required', 'must not be empty'));

function describeLimitIssue(reason, limit, unit) {
    return {message: `must have at most ${limit} ${unit}`, params: {reason, limit}};
}

function createSignTextSchema(maxLength, maxLineCount = 1) {
    return textSchema
        .overwrite((text) => composeText(text).replace(/\r\n|[\r\n\u2028\u2029]/g, maxLineCount > 1 ? '\n' : ' '))
        .refine((text) => countCodePoints(text) <= maxLength, describeLimitIssue('text_too_long', maxLength, 'characters'))
        .refine((text) => text.split('\n').length <= maxLineCount, describeLimitIssue('too_many_lines', maxLineCount, 'lines'));
}

const priceSchema = createSignTextSchema(SIGN_LIMITS.priceLength);

const signRowSchema = z.object({
    label: createSignTextSchema(SIGN_LIMITS.rowLabelLength).check(REQUIRED_CHECK),
    price: priceSchema,
    isSoldOut: z.boolean().optional(),
});

/** A Sign in a request. */
export const signSchema = z.object({
    template: z.enum(SIGN_TEMPLATES),
    headline: createSignTextSchema(SIGN_LIMITS.headlineLength, SIGN_LIMITS.headlineLines).check(REQUIRED_CHECK),
    body: createSignTextSchema(SIGN_LIMITS.bodyLength, SIGN_LIMITS.bodyLines).nullish(),
    price: priceSchema.nullish(),
    rows: z.array(signRowSchema).max(SIGN_LIMITS.rows).nullish(),
    soldOutLabel: priceSchema.nullish(),
    photoMediaId: idSchema.nullish(),
    palette: z.enum(SIGN_PALETTE_NAMES).nullish(),
});

/** A Sign in a response. A later server may have more templates and palettes. */
export const storedSignSchema = z.object({
    template: z.string(),
    headline: z.string(),
    body: z.string().nullish(),
    price: z.string().nullish(),
    rows: z.array(z.object({label: z.string(), price: z.string(), isSoldOut: z.boolean().optional()})).nullish(),
    soldOutLabel: z.string().nullish(),
    photoMediaId: z.string().nullish(),
    palette: z.string().nullish(),
});

/** Without `name`, the item is named after its headline. */
export const signRequestSchema = z.object({
    type: z.literal('sign'),
    name: nameSchema.optional(),
    folderId: idSchema.nullish(),
    sign: signSchema,
});

const previewLengthSchema = z.number().int().min(SIGN_LIMITS.minPreviewLength).max(SIGN_LIMITS.maxPreviewLength);

export const signPreviewRequestSchema = z.object({
    sign: signSchema,
    sizes: z.array(z.object({width: previewLengthSchema, height: previewLengthSchema})).max(SIGN_LIMITS.previewSizes),
});

/** `pictureUrls` has a data URL for each of the request's `sizes`. The pictures omit `unsupportedCharacters`. */
export const signPreviewSchema = z.object({pictureUrls: z.array(z.string()), unsupportedCharacters: z.array(z.string())});
