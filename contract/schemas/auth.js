import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {composeText} from '../text.js';
import {describeIssue, localeSchema, nameSchema, recordSchema, textSchema} from './fields.js';

// Excludes the punctuation and the invisible characters that come with a pasted address.
const LOCAL_PART_ATOM = /^[^\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069,;:<>()[\]\\]+$/;
const DOMAIN_LABEL = /^(?!-)[a-z0-9\u00c0-\u1fff\u3040-\ud7ff-]+$/;
const EMAIL_ISSUE = describeIssue('email_invalid', 'must be an email address');

function isDeliverableEmail(email) {
    const [localPart, domain = ''] = email.split('@');
    const labels = domain.split('.');

    return (
        localPart.split('.').every((atom) => LOCAL_PART_ATOM.test(atom)) &&
        labels.length > 1 &&
        labels.every((label) => DOMAIN_LABEL.test(label))
    );
}

export const roleSchema = z.enum(['operator', 'editor', 'viewer']);

export const emailSchema = textSchema
    .toLowerCase()
    .overwrite(composeText)
    .refine((email) => z.regexes.unicodeEmail.test(email), EMAIL_ISSUE);

/** The email of a new user. `emailSchema` also accepts every address that an existing user can have. */
export const newEmailSchema = emailSchema.pipe(z.string().refine(isDeliverableEmail, EMAIL_ISSUE));

const passwordSchema = z
    .string()
    .overwrite(composeText)
    .refine((password) => password !== '', describeIssue('password_required', 'must not be empty'))
    .refine(
        (password) => password.length <= LIMITS.maxPasswordLength,
        describeIssue('password_too_long', `must have at most ${LIMITS.maxPasswordLength} characters`),
    );

export const newPasswordSchema = passwordSchema.refine(
    (password) => password.length >= LIMITS.minPasswordLength,
    describeIssue('password_too_short', `must have at least ${LIMITS.minPasswordLength} characters`),
);

export const loginRequestSchema = z.object({email: emailSchema, password: passwordSchema, deviceName: nameSchema.optional()});
export const refreshRequestSchema = z.object({refreshToken: z.string().min(1).max(512)});
export const passwordChangeSchema = z.object({currentPassword: passwordSchema, newPassword: newPasswordSchema});
export const deletionRequestSchema = z.object({password: passwordSchema});
export const emailChangeSchema = z.object({email: newEmailSchema, password: passwordSchema});
export const userChangesSchema = z.object({displayName: nameSchema, locale: localeSchema, isAlertMailEnabled: z.boolean()}).partial();

export const sessionSchema = z.object({accessToken: z.string(), refreshToken: z.string(), expiresAt: z.string(), userId: z.string()});

/** An item of `GET /me/sessions`. */
export const userSessionSchema = z.object({
    id: z.string(),
    deviceName: z.string().nullable(),
    createdAt: z.string().nullable(),
    // The sign-in or the latest refresh, so up to an hour before the last request.
    lastActiveAt: z.string(),
    isCurrent: z.boolean(),
});

export const userSchema = recordSchema.extend({
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    role: roleSchema,
    // The defaults are for the record that a 1.0 app cached.
    isOwner: z.boolean().default(false),
    // Null for all screens.
    groupIds: z.array(z.string()).nullable().default(null),
    isEmailConfirmed: z.boolean().default(true),
    // The address that replaces `email` once it is confirmed.
    pendingEmail: z.string().nullable().default(null),
    isAlertMailEnabled: z.boolean().default(false),
    storageQuotaBytes: z.number(),
    storageUsedBytes: z.number(),
});

export const userDeletionSchema = z.object({isDeleted: z.boolean()});
