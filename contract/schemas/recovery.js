import {z} from 'zod';
import {emailSchema, newPasswordSchema} from './auth.js';
import {textSchema} from './fields.js';

export const passwordResetRequestSchema = z.object({email: emailSchema});
export const passwordResetSchema = z.object({token: textSchema.min(1).max(512), newPassword: newPasswordSchema});

/** The response of `POST /users/{id}/password-reset-link`. */
export const resetLinkSchema = z.object({url: z.string(), expiresAt: z.string()});
