import {z} from 'zod';
import {alertSchema} from './alerts.js';
import {groupSchema} from './groups.js';
import {folderSchema, mediaItemSchema} from './media.js';
import {playlistSchema} from './playlists.js';
import {screenSchema} from './screens.js';

/** The record schema of each collection. A collection's list is at `GET /<name>`. */
export const COLLECTION_SCHEMAS = Object.freeze({
    screens: screenSchema,
    playlists: playlistSchema,
    groups: groupSchema,
    folders: folderSchema,
    media: mediaItemSchema,
    alerts: alertSchema,
});

/** The first and only message that a client sends on `/events`. */
export const eventAuthenticationSchema = z.object({accessToken: z.string().max(512)});

/** The messages that the server sends on `/events`. */
export const eventMessageSchema = z.discriminatedUnion('type', [
    // The token was accepted, and every change from now on is delivered.
    z.object({type: z.literal('ready')}),
    // Sent every EVENT_PING_INTERVAL_MS, so that a client can detect a dead connection.
    z.object({type: z.literal('ping')}),
    z.discriminatedUnion(
        'collection',
        Object.entries(COLLECTION_SCHEMAS).map(([name, schema]) =>
            z.object({type: z.literal('changed'), collection: z.literal(name), records: z.array(schema)}),
        ),
    ),
    z.object({type: z.literal('deleted'), collection: z.enum(Object.keys(COLLECTION_SCHEMAS)), ids: z.array(z.string())}),
    // The client must fetch `resource` again: a collection, "me" or "notificationPrefs".
    z.object({type: z.literal('invalidated'), resource: z.string()}),
]);
