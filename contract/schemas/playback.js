import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {idSchema, instantSchema, textSchema} from './fields.js';

const countSchema = z.int().min(0);

const failureReasonSchema = z.enum([
    // The network or the server failed. The player tries again.
    'download_failed',
    // The server responded with status 404.
    'file_missing',
    // The browser has no room for the file, even temporarily. The player tries again only after a restart.
    'storage_full',
    // The browser cannot decode the file, or did not in time.
    'decode_failed',
    // The video stopped advancing.
    'stalled',
    // A live web page does not load. Its last version or the server's picture is shown.
    'page_unreachable',
]);

export const playbackSchema = z.object({
    // `failing`: something should play and nothing of it can. Otherwise `downloading` while a file is awaited, whatever plays meanwhile.
    state: z.enum(['playing', 'downloading', 'idle', 'closed', 'failing']),
    failedMediaIds: z.array(idSchema).max(LIMITS.playbackFailures),
    // Both count the distinct media of all of the screen's playlists and its override.
    storedFileCount: countSchema,
    fileCount: countSchema,
    // The reason for each of failedMediaIds.
    failures: z
        .array(z.object({mediaId: idSchema, reason: failureReasonSchema}))
        .max(LIMITS.playbackFailures)
        .default([]),
    // The files exceed the browser's quota, so the player uses smaller renditions or keeps files only until it restarts.
    isStorageFull: z.boolean().default(false),
    // Present while a TV that ignores CSS rotation plays a video whose baked rendition has not arrived.
    isRotationPending: z.boolean().optional(),
});

export const playerDeviceSchema = z.object({
    userAgent: textSchema.max(LIMITS.userAgentLength),
    // When the page was loaded, by the server's clock.
    startedAt: instantSchema,
    // Each is null when the browser does not report it, or reports more quota than it grants.
    storageUsedBytes: countSchema.nullable(),
    storageQuotaBytes: countSchema.nullable(),
});

/** A Screen's `device`. `browser` is null when the server does not know the user agent. */
export const screenDeviceSchema = playerDeviceSchema
    .omit({userAgent: true})
    .extend({browser: z.string().nullable(), startedAt: z.string()});
