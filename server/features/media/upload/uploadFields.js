import {composeText, idSchema, LIMITS, nameSchema, replacementQuerySchema, truncateText} from '@vitrina/contract';
import {z} from 'zod';
import {ApiError, createValidationError} from '../../../platform/http/apiError.js';

const fieldsSchema = z.object({
    name: z
        .string()
        .transform((name) => truncateText(composeText(name), LIMITS.nameLength))
        .pipe(nameSchema)
        .optional(),
    folderId: idSchema.optional(),
});
const metadataSchema = fieldsSchema.extend({mediaId: idSchema.optional(), ...replacementQuerySchema.shape});

/** A blank value counts as absent. `filename` is the default of `name`. */
function parseValues(schema, rawValues) {
    const values = Object.fromEntries(Object.entries(rawValues).flatMap(([key, value]) => (value?.trim() ? [[key, value.trim()]] : [])));
    const {data, error} = schema.safeParse({name: values.filename, ...values});

    if (error) {
        throw createValidationError(error.issues.map(({path, message, params}) => ({field: path[0], message, reason: params?.reason})));
    }

    return data;
}

export const parseMultipartFields = (values) => parseValues(fieldsSchema, values);

/** Returns the Destination in the decoded values of Upload-Metadata. */
export const parseUploadMetadata = (metadata = {}) => parseValues(metadataSchema, metadata);

export function assertFileSize(sizeBytes) {
    if (sizeBytes > LIMITS.fileBytes) {
        throw new ApiError('file_too_large', `file must have at most ${LIMITS.fileBytes} bytes`);
    }
}
