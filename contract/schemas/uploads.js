import {z} from 'zod';

/** Required on each request to `/uploads`. */
export const TUS_HEADERS = Object.freeze({'Tus-Resumable': '1.0.0'});

/** The response of `POST /uploads`. `offset` is the number of bytes that the server has, and `mediaId` is null until it has all. */
export const uploadStateSchema = z.object({id: z.string(), offset: z.number(), mediaId: z.string().nullable()});
