import {z} from 'zod';
import {newEmailSchema, newPasswordSchema} from './auth.js';
import {nameSchema} from './fields.js';

/** The fields of the sign-up form. `POST /auth/signup` also takes a `locale`. */
export const signupFieldsSchema = z.object({displayName: nameSchema, email: newEmailSchema, password: newPasswordSchema});
