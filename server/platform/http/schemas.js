import {textSchema} from '@vitrina/contract';
import {z} from 'zod';

export const NO_CONTENT_RESPONSE = {204: z.null().describe('No content')};

export const idempotencyHeadersSchema = z.looseObject({'idempotency-key': textSchema.min(1).max(255).optional()});
