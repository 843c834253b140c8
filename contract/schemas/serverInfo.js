import {z} from 'zod';

export const serverInfoSchema = z.object({
    product: z.literal('vitrina'),
    version: z.string(),
    isSignupEnabled: z.boolean(),
    isMailEnabled: z.boolean(),
    supportUrl: z.string().nullable(),
    privacyUrl: z.string(),
});
