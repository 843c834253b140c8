import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {newEmailSchema, newPasswordSchema, roleSchema, userSchema} from './auth.js';
import {createIdListSchema, localeSchema, nameSchema, textSchema} from './fields.js';

const groupLimitSchema = createIdListSchema(LIMITS.groupsPerUser).nullable();

/** An item of `GET /users`. */
export const accountUserSchema = userSchema.pick({
    id: true,
    revision: true,
    email: true,
    displayName: true,
    role: true,
    isOwner: true,
    groupIds: true,
});

/** The body of `PATCH /users/{id}`. */
export const accessChangesSchema = z
    .object({role: roleSchema, isOwner: z.boolean(), groupIds: groupLimitSchema})
    .partial()
    .refine(({isOwner, role = 'operator', groupIds = null}) => !isOwner || (role === 'operator' && groupIds === null), {
        message: 'must be false unless role is operator and groupIds is null',
        path: ['isOwner'],
    });

export const invitationRequestSchema = z.object({
    role: roleSchema,
    groupIds: groupLimitSchema.default(null),
    label: textSchema
        .transform((label) => label || null)
        .pipe(nameSchema.nullable())
        .nullable()
        .default(null),
});

export const invitationSchema = z.object({
    id: z.string(),
    role: roleSchema,
    groupIds: z.array(z.string()).nullable(),
    label: z.string().nullable(),
    createdAt: z.string(),
    expiresAt: z.string(),
});

/** Only the response to `POST /invitations` has the token. */
export const createdInvitationSchema = invitationSchema.extend({token: z.string(), url: z.string()});

export const invitationAcceptanceSchema = z.object({
    token: textSchema.min(1).max(512),
    email: newEmailSchema,
    displayName: nameSchema,
    password: newPasswordSchema,
    locale: localeSchema.optional(),
});
